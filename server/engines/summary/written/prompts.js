// What the model is asked. It answers in the language that it is asked in.

const NOTE_TASKS =
  'After each sentence, note the task that it is about, as "task | who does it now | deadline".';

export const CHINESE_PROMPTS = {
  points: count =>
    `用${count}个要点总结以上录音，每点一句，写出具体的人名、数字和日期。`,
  highlights: count => `写出以上录音最重要的${count}个结论，每点一句。`,
  paragraph: count => `用一段话总结以上录音，不超过${count}句。`,
  qa: count => `根据以上录音写${count}组简短的问答。`,
  decisions: '以上录音最后作出了哪些决定？每点一句，没有就写“无”。',
  tasks: NOTE_TASKS,
  tasksExample: `组长: 今天谈年报。
→ 无
组长: 年报本来由阿明写，现在改由小芳写，星期四之前交。
→ 写年报 | 小芳 | 星期四之前
组长: 海报阿明你明天去印好吗？
→ 印海报 | 阿明 | 明天
阿明: 不行，阿明下星期要考试。
→ 印海报 | 无 | 明天
大伟: 那大伟来印。
→ 印海报 | 大伟 | 明天
组长: 明天太急，你九号才印。
→ 印海报 | 大伟 | 九号`,
  request: text => `读者的要求：${text}`,
  keep: subject => `必须提到：${subject}`,
  question: '问：',
  answer: '答：',
  none: /^(?:無|沒有|未[有定知提]|暫|不[詳明])/,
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
  tasks: NOTE_TASKS,
  tasksExample: `Ann: Today is about the report.
→ none
Ann: The report was Bob’s, but now Cara will write it, by Thursday.
→ Write the report | Cara | by Thursday
Ann: Bob, can you print the posters tomorrow?
→ Print the posters | Bob | tomorrow
Bob: No, I have exams next week.
→ Print the posters | none | tomorrow
Dan: I’ll do it.
→ Print the posters | Dan | tomorrow
Ann: Tomorrow is too soon, so make it the 9th.
→ Print the posters | Dan | the 9th`,
  request: text => `The reader asks: ${text}`,
  keep: subject => `Be sure to mention: ${subject}`,
  question: 'Q:',
  answer: 'A:',
  none: /^(?:none|no\b|n\/a|unknown)/i,
};
