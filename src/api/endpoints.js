const job = id => `/jobs/${id}`;

export const endpoints = {
  health: '/health',
  signUp: '/auth/signup',
  signIn: '/auth/signin',
  signOut: '/auth/signout',
  credits: '/credits',
  packs: '/packs',
  purchases: '/purchases',
  linkJobs: '/jobs/link',
  segments: '/segments',
  job,
  jobStream: id => `${job(id)}/stream`,
  jobSegments: id => `${job(id)}/segments`,
  jobRetry: id => `${job(id)}/retry`,
  jobStop: id => `${job(id)}/stop`,
  segmentAudio: (id, index) => `${job(id)}/segments/${index}/audio`,
};
