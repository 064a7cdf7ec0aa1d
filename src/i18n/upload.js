export const en = {
  title: 'Upload',
  gallery: 'Video from the gallery',
  files: 'Video or audio from Files',
  filesDetail: 'MP4, MOV, M4A, MP3, WAV, voice messages and more',
  terms:
    'Up to 2 GB and 3 hours, at 1 credit for each started minute. The file stays on this device: only its audio is sent.',
  checking: 'Checking the file…',
  untitled: 'Upload',
  errors: {
    file_too_large: 'This file is over the 2 GB limit.',
    file_too_long:
      'This file lasts {{length}}, which is over the 3-hour limit.',
    file_no_audio: 'This file has no audio track.',
    file_unreadable:
      'This file cannot be read. It is damaged, or it is not video or audio.',
    file_cut_short:
      'The end of this file is missing. Copy or download it again.',
    file_silent: 'This file has no sound.',
  },
};

export const zhHant = {
  title: '上載',
  gallery: '從相簿選擇影片',
  files: '從檔案選擇影片或音訊',
  filesDetail: 'MP4、MOV、M4A、MP3、WAV、語音訊息等',
  terms:
    '上限為 2 GB 及 3 小時，每分鐘 1 點，不足一分鐘亦作一分鐘計。檔案會留在此裝置，只傳送音訊。',
  checking: '正在檢查檔案…',
  untitled: '上載',
  errors: {
    file_too_large: '此檔案超過 2 GB 上限。',
    file_too_long: '此檔案長 {{length}}，超過 3 小時上限。',
    file_no_audio: '此檔案沒有音軌。',
    file_unreadable: '無法讀取此檔案：檔案已損壞，或並非影片或音訊。',
    file_cut_short: '此檔案的結尾部分缺失，請重新複製或下載。',
    file_silent: '此檔案沒有聲音。',
  },
};
