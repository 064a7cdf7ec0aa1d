import { LINK_PROBLEMS } from '../../core/links';

export const en = {
  heroTitle: 'Paste a link, read it in Cantonese',
  heroDetail:
    'YouTube and Instagram, Shorts and Reels too.\n1 credit a minute.',
  link: 'Video link',
  paste: 'Paste',
  transcribe: 'Transcribe',
  existing: 'You already have this video, so nothing was charged.',
  sample: {
    title: 'Try a sample transcript',
    detail:
      'Hear two speakers, and read them as spoken or in written Chinese. Free.',
    opening: 'Opening…',
    name: 'Why Ferrari?',
    credit:
      'From the Hong Kong Cantonese Corpus (Luke and Wong, 2015), CC BY 4.0, shortened and respelt. The text is the corpus’s own.',
  },
  upload: 'Upload',
  record: 'Record',
  watch: 'Watch & Translate',
  recent: 'Recent',
  offline:
    'You are offline. You can still record, and read or edit what you have.',
  serverStarting:
    'The server is not ready to transcribe yet. Account shows its progress.',
  linkProblems: LINK_PROBLEMS,
  errors: {
    paste_refused:
      'The clipboard could not be read. Paste into the field instead.',
    unsupported_link: 'That is not a link to a YouTube or Instagram video.',
    video_inaccessible: "This video can't be accessed.",
    video_live:
      'This video is live or has not started. Try again once it has finished.',
    video_too_long: 'This video is longer than 3 hours.',
    no_audio: 'This video has no sound.',
    no_video_in_post: 'This post has no video.',
    platform_busy:
      'The platform is limiting requests. This is temporary and costs nothing: try later, or upload the file.',
    platform_blocked:
      'The platform is checking for bots. This is temporary and costs nothing: try later, or upload the file.',
    platform_fault:
      'The platform could not be read just now. This is temporary and costs nothing: retry, or upload the file.',
    download_cut:
      'The download stopped early. Retry to fetch the rest; you pay only for what is transcribed.',
    too_many_links:
      'Too many links are running. Try again when one has finished.',
  },
};

export const zhHant = {
  heroTitle: '貼上連結，轉錄粵語',
  heroDetail:
    '支援 YouTube 和 Instagram，包括 Shorts 及 Reels。\n每分鐘 1 點。',
  link: '影片連結',
  paste: '貼上',
  transcribe: '開始轉錄',
  existing: '你已轉錄過這段影片，沒有扣點。',
  sample: {
    title: '試看逐字稿示例',
    detail: '聽兩位講者對話，閱讀口語或書面語。完全免費。',
    opening: '正在開啟…',
    name: '點解鍾意法拉利？',
    credit:
      '節錄自香港粵語語料庫（Luke and Wong, 2015），CC BY 4.0，部分用字經修改。文字為語料庫原有的轉寫。',
  },
  upload: '上載',
  record: '錄音',
  watch: '邊看邊譯',
  recent: '最近項目',
  offline: '目前離線。你仍可錄音，以及閱讀和編輯已有的內容。',
  serverStarting: '伺服器尚未準備好轉錄，進度可在「帳戶」查看。',
  linkProblems: {
    empty: '請貼上 YouTube 或 Instagram 連結。',
    not_a_link: '這不是連結。請在影片的「分享」中複製連結。',
    unsupported_site:
      '只支援 YouTube 和 Instagram 連結。其他影片請用「上載」。',
    short_link: '這是短網址。請先開啟，再複製影片本身的連結。',
    playlist: '這是播放清單。請貼上其中一段影片的連結。',
    channel: '這是頻道或個人檔案。請貼上其中一段影片的連結。',
    clip: '這是剪輯片段。請貼上完整影片的連結。',
    story: '限時動態須登入才能觀看，因此無法轉錄。',
    incomplete: '連結不完整或有誤，請重新複製。',
    not_a_video: '這個連結並非指向影片。',
  },
  errors: {
    paste_refused: '無法讀取剪貼簿，請直接在欄位貼上。',
    unsupported_link: '這不是 YouTube 或 Instagram 影片的連結。',
    video_inaccessible: '無法存取這段影片。',
    video_live: '影片正在直播或尚未開始，請在結束後再試。',
    video_too_long: '影片長度超過 3 小時。',
    no_audio: '這段影片沒有聲音。',
    no_video_in_post: '這個帖子沒有影片。',
    platform_busy:
      '平台正在限制存取。這只是暫時情況，不會扣點：請稍後再試，或改為上載檔案。',
    platform_blocked:
      '平台正在進行機械人驗證。這只是暫時情況，不會扣點：請稍後再試，或改為上載檔案。',
    platform_fault: '暫時無法讀取平台內容，不會扣點：請重試，或改為上載檔案。',
    download_cut:
      '下載中途停止。重試即可取得餘下部分，只有已轉錄的部分會扣點。',
    too_many_links: '同時處理的連結太多，請待其中一個完成後再試。',
  },
};
