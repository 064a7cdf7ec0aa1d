export const en = {
  title: 'Summary',
  another: 'New',
  format: 'Format',
  formats: {
    highlights: 'Highlights',
    paragraph: 'Paragraph',
    bullets: 'Bullet points',
    qa: 'Q&A',
    minutes: 'Meeting minutes',
    actions: 'Action list',
  },
  request: 'Special request (optional)',
  requestExample: 'For example: owners only',
  requestTooLong: 'That is {{used}} characters. Shorten it to {{most}}.',
  summarise: 'Summarise · {{price}}',
  regenerate: 'Regenerate · {{price}}',
  unfinished:
    'The transcript is not complete. The summary covers the text so far.',
  none: 'Choose a format, and the summary will appear here.',
  jobGone: 'This transcript was deleted, with its summaries.',
  notFinished: 'Not finished',
  asked: 'Request: {{request}}',
  quoted: 'Quoted',
  willQuote:
    'This server has no language model, so the summary will be sentences quoted from the transcript. A request can only choose subjects and length.',
  mayErr: 'Written by a language model. Tap a time to check a point.',
  hearAt: 'Hear it at {{time}}',
  deleteSummary: 'Delete this summary',
  stages: {
    download:
      'The server is fetching its language model, this first time only…',
    prepare:
      'The server is preparing its language model, this first time only…',
    read: 'Reading the transcript…',
    write: 'Writing the summary…',
  },
  mayLeave: 'You can leave this screen. The summary will be saved in Library.',
  errors: {
    empty_transcript:
      'The transcript is empty, so there is nothing to summarise. Nothing was charged.',
    model_unreachable:
      'The server could not fetch its model. Any charge was refunded; try again later.',
  },
};

export const zhHant = {
  title: '摘要',
  another: '新摘要',
  format: '格式',
  formats: {
    highlights: '精華',
    paragraph: '段落',
    bullets: '要點',
    qa: '問答',
    minutes: '會議記錄',
    actions: '待辦清單',
  },
  request: '特別要求（可不填）',
  requestExample: '例如：只列出有負責人的事項',
  requestTooLong: '現有 {{used}} 字，請縮短至 {{most}} 字以內。',
  summarise: '製作摘要 · {{price}}',
  regenerate: '重新製作 · {{price}}',
  unfinished: '逐字稿尚未完成，摘要只涵蓋現有的文字。',
  none: '選擇格式後，摘要會在這裏顯示。',
  jobGone: '這份逐字稿及其摘要已被刪除。',
  notFinished: '未完成',
  asked: '要求：{{request}}',
  quoted: '原文摘錄',
  willQuote:
    '這個伺服器沒有語言模型，摘要只會摘錄逐字稿的原句。特別要求只可指定主題和長短。',
  mayErr: '由語言模型撰寫，按時間可核對原話。',
  hearAt: '收聽 {{time}} 的原話',
  deleteSummary: '刪除這份摘要',
  stages: {
    download: '伺服器正在下載語言模型，只需下載一次…',
    prepare: '伺服器正在準備語言模型，只需準備一次…',
    read: '正在閱讀逐字稿…',
    write: '正在撰寫摘要…',
  },
  mayLeave: '你可以離開此頁，摘要會儲存在資料庫。',
  errors: {
    empty_transcript: '逐字稿沒有內容，無法製作摘要，沒有扣點。',
    model_unreachable: '伺服器未能下載模型，已扣的點數已退回，請稍後再試。',
  },
};
