export const VOICE_LANGUAGES = ['yue', 'cmn', 'cmn-TW', 'en'];

export const VOICES = [
  { id: 'yue-female', language: 'yue', name: 'Ka Yan', gender: 'female' },
  { id: 'yue-male', language: 'yue', name: 'Chi Ho', gender: 'male' },
  { id: 'cmn-female', language: 'cmn', name: 'Xiaoyu', gender: 'female' },
  { id: 'cmn-male', language: 'cmn', name: 'Haoran', gender: 'male' },
  { id: 'tw-female', language: 'cmn-TW', name: 'Yi-ting', gender: 'female' },
  { id: 'tw-male', language: 'cmn-TW', name: 'Kuan-yu', gender: 'male' },
  { id: 'en-female', language: 'en', name: 'Grace', gender: 'female' },
  { id: 'en-male', language: 'en', name: 'Oliver', gender: 'male' },
];

export const DEFAULT_VOICE_ID = VOICES[0].id;

export const MIN_SPEED = 0.5;
export const MAX_SPEED = 2;

export const findVoice = id => VOICES.find(voice => voice.id === id);

/** Of every voice, in hertz. */
export const VOICE_SAMPLE_RATE = 24000;
