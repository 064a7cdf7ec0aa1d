const job = id => `/jobs/${id}`;
const speech = refKey => `/tts/speeches/${refKey}`;

export const endpoints = {
  health: '/health',

  signUp: '/auth/signup',
  signIn: '/auth/signin',
  signOut: '/auth/signout',
  password: '/auth/password',
  reset: '/auth/reset',
  eraseAccount: '/account/erase',

  credits: '/credits',
  receipts: '/credits/receipts',
  requests: '/requests',
  packs: '/packs',
  purchases: '/purchases',
  purchase: id => `/purchases/${id}`,

  backup: '/backup',

  linkJobs: '/jobs/link',
  segments: '/segments',
  job,
  jobStream: id => `${job(id)}/stream`,
  jobSegments: id => `${job(id)}/segments`,
  jobRetry: id => `${job(id)}/retry`,
  jobStop: id => `${job(id)}/stop`,
  jobSpeakers: id => `${job(id)}/speakers`,
  jobBackup: id => `${job(id)}/backup`,
  segmentAudio: (id, index) => `${job(id)}/segments/${index}/audio`,

  voices: '/voices',
  voicePreview: voiceId => `/voices/${voiceId}/preview`,
  reading: '/tts/reading',
  readingSample: '/tts/sample',
  speeches: '/tts/speeches',
  speech,
  speechPart: (refKey, index) => `${speech(refKey)}/parts/${index}`,
  speechClip: (refKey, speed) => `${speech(refKey)}/clip?speed=${speed}`,

  summaries: '/summaries',
  summary: refKey => `/summaries/${refKey}`,

  languages: '/translate/languages',
  translate: '/translate',
  watch: '/watch',
  watchMedia: ticket => `/watch/media?ticket=${ticket}`,
  watchTranslate: '/watch/translate',
};
