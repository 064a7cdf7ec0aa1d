export const en = {
  search: 'Search titles and text',
  empty: 'Nothing yet. Paste a link or record.',
  goHome: 'Start on Home',
  noMatch: 'Nothing matches. Try other words, or All.',
  fetching: 'Fetching it from your account. This is free.',
  titlesOnly_one:
    'One transcript has not been opened on this device, so only its title is searched.',
  titlesOnly_other:
    '{{count, number}} transcripts have not been opened on this device, so only their titles are searched.',
  deleted: {
    item: 'Deleted “{{title}}”',
    summary: 'Deleted a summary of “{{title}}”',
    withSummaries_one: 'Deleted “{{title}}” and its summary',
    withSummaries_other: 'Deleted “{{title}}” and its {{count}} summaries',
  },
  groups: {
    all: 'All',
    job: 'Transcripts',
    summary: 'Summaries',
    clip: 'Clips',
    project: 'Projects',
  },
  kinds: {
    link: 'Link',
    upload: 'Upload',
    record: 'Recording',
    sample: 'Sample',
    summary: 'Summary',
    clip: 'Voice clip',
    project: 'Project',
  },
  states: {
    recording: 'Live',
    needsCredit: 'Needs credit',
    stopped: 'Stopped',
    running: 'Working',
    partial: 'Partial',
    done: 'Done',
    failed: 'Failed',
  },
};

export const zhHant = {
  search: '搜尋標題和內容',
  empty: '尚未有內容。貼上連結或開始錄音吧。',
  goHome: '前往主頁',
  noMatch: '找不到結果。請試其他字詞，或選「全部」。',
  fetching: '正在從你的帳戶取回，不會扣點。',
  titlesOnly_other:
    '有 {{count, number}} 份逐字稿未在這部裝置開啟過，因此只會搜尋其標題。',
  deleted: {
    item: '已刪除「{{title}}」',
    summary: '已刪除「{{title}}」的一份摘要',
    withSummaries_other: '已刪除「{{title}}」及其 {{count}} 份摘要',
  },
  groups: {
    all: '全部',
    job: '逐字稿',
    summary: '摘要',
    clip: '語音',
    project: '專案',
  },
  kinds: {
    link: '連結',
    upload: '上載',
    record: '錄音',
    sample: '示例',
    summary: '摘要',
    clip: '語音片段',
    project: '專案',
  },
  states: {
    recording: '錄音中',
    needsCredit: '點數不足',
    stopped: '已停止',
    running: '處理中',
    partial: '部分完成',
    done: '已完成',
    failed: '失敗',
  },
};
