// The few fixed words of a summary.

export const CHINESE = {
  colon: '：',
  list: '、',
  space: '',
  aside: text => `（${text}）`,
  question: '問',
  answer: '答',
  speakers: '發言者',
  discussion: '討論',
  decisions: '決定',
  actions: '待辦事項',
  due: '期限',
  noOwner: '未指定負責人',
  noDecisions: '沒有找到明確的決定。',
  noActions: '沒有找到這類待辦事項。',
  noQuestions: '沒有找到一問一答的內容。',
  label: '以上句子摘錄自原文，未經改寫。',
};

export const ENGLISH = {
  colon: ': ',
  list: ', ',
  space: ' ',
  aside: text => ` (${text})`,
  question: 'Q',
  answer: 'A',
  speakers: 'Speakers',
  discussion: 'Discussion',
  decisions: 'Decisions',
  actions: 'Actions',
  due: 'due',
  noOwner: 'No owner named',
  noDecisions: 'No clear decision was found.',
  noActions: 'No such task was found.',
  noQuestions: 'No answered question was found.',
  label: 'These sentences are quoted from the transcript.',
};
