// What the model is asked. It answers in the language that it is asked in.

export const CHINESE_PROMPTS = {
  points: count =>
    `用${count}个要点总结以上录音，每点一句，写出具体的人名、数字和日期。`,
  highlights: count => `写出以上录音最重要的${count}个结论，每点一句。`,
  paragraph: count => `用一段话总结以上录音，不超过${count}句。`,
  qa: count => `根据以上录音写${count}组简短的问答。`,
  decisions: '以上录音最后作出了哪些决定？每点一句，没有就写“无”。',
  tasks: '列出所有还要做的任务，每项一次。',
  tasksExample: [
    '组长: 今天开会谈年报。年报本来由阿明写，现在改由小芳写，星期四之前交。阿明，你去印海报好吗？\n阿明: 不行，我没有时间。\n大伟: 那我来印。纸价涨了两成。\n组长: 会议室已经订了。我明天问问餐厅价钱。',
    '- 写年报\n- 印海报\n- 问餐厅价钱',
  ],
  request: text => `读者的要求：${text}`,
  keep: subject => `必须提到：${subject}`,
  question: '问：',
  answer: '答：',
  none: /^(?:無|沒有|未[有定知提]|暫|不[詳明])/,
  settle: '读每段对话，写出任务最后由谁做，以及最后定下的期限。没有就写“无”。',
  task: '任务：',
  settled: '负责人 | 期限：',
  examples: [
    [
      '组长: 年报本来由阿明写，现在改由小芳写，星期四之前交。',
      '写年报',
      '小芳 | 星期四之前',
    ],
    [
      '组长: 阿明，你明天去印海报好吗？\n阿明: 不行，阿明没有时间。\n大伟: 那大伟来印。\n组长: 明天太急，你九号印好就可以。',
      '印海报',
      '大伟 | 九号',
    ],
    ['组长: 小芳说她不能订午餐。', '订午餐', '无 | 无'],
  ],
};

export const ENGLISH_PROMPTS = {
  points: count =>
    `Summarise this recording in ${count} points of one sentence each, in its own language, with its names, figures and dates.`,
  highlights: count =>
    `Give the ${count} most important conclusions of this recording, one sentence each, in its own language.`,
  paragraph: count =>
    `Summarise this recording in one paragraph of at most ${count} sentences, in its own language.`,
  qa: count =>
    `Write ${count} short questions and answers on this recording, in its own language.`,
  decisions:
    'What was finally decided? Give one sentence for each decision, or "None".',
  tasks: 'List every task that is still to be done, once each.',
  tasksExample: [
    'Ann: The report was Bob’s, but now Cara will write it. Bob, can you print the posters?\nBob: No, I have no time.\nDan: I’ll do it. Paper costs more now.\nAnn: The room is booked. I’ll call the caterer tomorrow.',
    '- Write the report\n- Print the posters\n- Call the caterer',
  ],
  request: text => `The reader asks: ${text}`,
  keep: subject => `Be sure to mention: ${subject}`,
  question: 'Q:',
  answer: 'A:',
  none: /^(?:none|no\b|n\/a|unknown)/i,
  settle:
    'Read each conversation. Say who finally does the task, and its final deadline, or "none".',
  task: 'Task: ',
  settled: 'Owner | deadline:',
  examples: [
    [
      'Ann: The report was Bob’s, but now Cara will write it, by Thursday.',
      'Write the report',
      ' Cara | by Thursday',
    ],
    [
      'Ann: Bob, can you print the posters tomorrow?\nBob: No, I have no time.\nDan: I’ll print them.\nAnn: Tomorrow is too soon. The 9th will do.',
      'Print the posters',
      ' Dan | the 9th',
    ],
    ['Ann: Cara says she can’t order lunch.', 'Order lunch', ' none | none'],
  ],
};
