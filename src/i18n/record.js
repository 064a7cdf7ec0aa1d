export const en = {
  title: 'Record',
  jobTitle: 'Recording, {{moment}}',
  start: 'Start recording',
  stop: 'Stop',
  pause: 'Pause',
  resume: 'Resume',
  tapToOpen: 'Tap to open',
  openTranscript: 'Open transcript',
  level: 'Input level',
  state: {
    idle: 'Ready to record',
    starting: 'Starting…',
    recording: 'Recording',
    saving: 'Saving…',
    paused: 'Paused',
    interrupted: 'Interrupted',
    lost: 'Microphone lost',
    silent: 'No input detected',
  },
  advice: {
    interrupted:
      'A call or another app has the microphone. Everything so far is saved, and recording carries on when it is free.',
    lost: 'The microphone stopped. Everything so far is saved.',
    silent:
      'Check that the microphone is not muted or covered. Recording carries on.',
  },
  about: {
    title: 'How it works',
    text: 'Text appears every 30 seconds while you record.',
    saved: 'Audio is saved on this device as you go, also when offline.',
    price: '1 credit for each started minute, up to 3 hours.',
  },
  microphone: {
    unaskedTitle: 'The microphone is needed',
    unasked:
      'You will be asked for it when you start. It is on only while you record, and the audio goes only to your server.',
    deniedTitle: 'The microphone is turned off for this app',
    denied:
      'Recording needs it. Allow the microphone in Settings, then come back.',
    deniedInBrowser:
      'Recording needs it. Open the site settings beside the address bar, allow the microphone, then start again.',
    settings: 'Open Settings',
  },
  waiting: {
    offline: 'You are offline. The audio is kept and sent when you are back.',
    signedOut:
      'You are signed out. The audio is kept and sent once you sign in.',
  },
  segments: 'Segments',
  chip: '{{number}} · {{status}}',
  status: { pending: 'Pending', sent: 'Sent', done: 'Done', failed: 'Failed' },
  liveText: 'Live text',
  noTextYet: 'Text appears here as each 30 seconds is transcribed.',
  nothingRecorded: 'Nothing was recorded.',
  gap: {
    interrupted: '{{at}} · Interrupted for {{length}}',
    paused: '{{at}} · Paused for {{length}}',
    lost: '{{at}} · Microphone lost for {{length}}',
    silent: '{{at}} · No input for {{length}}',
    damaged: '{{at}} · The file’s audio breaks off here',
    tooLong: '{{at}} · The rest is past the 3-hour limit',
  },
  recovery: {
    title: 'Recover your recording?',
    message: '“{{title}}” was cut off when the app closed. Its audio is saved.',
    recover: 'Recover and transcribe',
    discard: 'Discard',
    discardTitle: 'Discard this recording?',
    discardMessage: 'Its audio and any text are deleted for good.',
  },
  errors: {
    microphone_denied: 'The microphone is turned off for this app.',
    microphone_unavailable:
      'The microphone could not be opened. Check that one is connected and that no call is using it.',
    recording_limit: 'The recording reached 3 hours and was saved.',
    no_room_for_audio:
      'This device is almost full. Free {{megabytes}} MB or more; what was saved is kept.',
  },
};

export const zhHant = {
  title: '錄音',
  jobTitle: '錄音 {{moment}}',
  start: '開始錄音',
  stop: '停止',
  pause: '暫停',
  resume: '繼續',
  tapToOpen: '點按以開啟',
  openTranscript: '開啟逐字稿',
  level: '輸入音量',
  state: {
    idle: '準備錄音',
    starting: '正在開始…',
    recording: '錄音中',
    saving: '儲存中…',
    paused: '已暫停',
    interrupted: '錄音被中斷',
    lost: '咪高風已斷開',
    silent: '偵測不到聲音',
  },
  advice: {
    interrupted:
      '通話或其他應用程式正在使用咪高風。已錄的內容已儲存，咪高風可用時會繼續錄音。',
    lost: '咪高風已停止運作。已錄的內容已儲存。',
    silent: '請檢查咪高風有否被靜音或遮蓋。錄音仍在繼續。',
  },
  about: {
    title: '運作方式',
    text: '錄音期間，每 30 秒會顯示新的文字。',
    saved: '音訊會即時儲存在此裝置，離線亦可錄音。',
    price: '每分鐘 1 點，不足一分鐘亦作一分鐘計；最長 3 小時。',
  },
  microphone: {
    unaskedTitle: '需要使用咪高風',
    unasked:
      '開始時系統會要求權限。咪高風只在錄音時開啟，音訊只會傳送到你的伺服器。',
    deniedTitle: '此應用程式的咪高風權限已關閉',
    denied: '錄音需要咪高風。請在「設定」中允許，然後返回。',
    deniedInBrowser:
      '錄音需要咪高風。請開啟網址列旁的網站設定，允許使用咪高風，然後再開始。',
    settings: '開啟設定',
  },
  waiting: {
    offline: '目前離線。音訊會保留，連線後自動傳送。',
    signedOut: '尚未登入。音訊會保留，登入後自動傳送。',
  },
  segments: '分段',
  chip: '{{number}} · {{status}}',
  status: { pending: '等候中', sent: '已傳送', done: '完成', failed: '失敗' },
  liveText: '即時文字',
  noTextYet: '每轉錄好 30 秒，文字便會在此顯示。',
  nothingRecorded: '沒有錄到任何內容。',
  gap: {
    interrupted: '{{at}} · 中斷了 {{length}}',
    paused: '{{at}} · 暫停了 {{length}}',
    lost: '{{at}} · 咪高風斷開了 {{length}}',
    silent: '{{at}} · {{length}} 沒有聲音輸入',
    damaged: '{{at}} · 檔案的音訊到此中斷',
    tooLong: '{{at}} · 其餘部分超出 3 小時上限',
  },
  recovery: {
    title: '要復原錄音嗎？',
    message: '「{{title}}」因應用程式關閉而中斷，音訊已儲存。',
    recover: '復原並轉錄',
    discard: '捨棄',
    discardTitle: '要捨棄這段錄音嗎？',
    discardMessage: '音訊和文字會被永久刪除。',
  },
  errors: {
    microphone_denied: '此應用程式的咪高風權限已關閉。',
    microphone_unavailable:
      '無法開啟咪高風。請檢查是否已連接咪高風，以及是否正在通話。',
    recording_limit: '錄音已達 3 小時上限，並已儲存。',
    no_room_for_audio:
      '裝置空間不足。請騰出最少 {{megabytes}} MB；已儲存的內容會保留。',
  },
};
