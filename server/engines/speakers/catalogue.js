// A model's `scale` is in squared distances between its points:
//   noise                        how far one second of speech strays from its voice
//   sameDistance, mostDistance   how far two long stretches of one voice may differ, on one
//                                microphone and on several
//   stretch                      how fast that limit follows the spread of all the voices
//   voiceSize                    how many numbers the model gives
//   timbreWeight                 the factor for the numbers of timbre that follow them

export const CAM_PLUS = {
  id: 'csukuangfj/speaker-embedding-models',
  kind: 'camplusplus',
  revision: '0743f301363dec56491a490f6d6cbc9d67f9a3bf',
  licence: 'Apache-2.0',
  scale: {
    noise: 0.6,
    sameDistance: 0.3,
    mostDistance: 0.65,
    stretch: 0.4,
    voiceSize: 192,
    timbreWeight: 0.5,
  },
  files: [
    {
      path: '3dspeaker_speech_campplus_sv_zh_en_16k-common_advanced.onnx',
      bytes: 28281164,
      sha256:
        'aa3cfc16963a10586a9393f5035d6d6b57e98d358b347f80c2a30bf4f00ceba2',
    },
  ],
};

/** Reads the recogniser's own states, so it has nothing to download. */
export const ENCODER_VOICES = {
  id: 'whisper-large-v3-turbo-encoder',
  scale: {
    noise: 1.5,
    sameDistance: 1.1,
    mostDistance: 3.2,
    stretch: 0.7,
    voiceSize: 32,
    timbreWeight: 0.7,
  },
};

/** For the voiceprints that the app matches. They have length 1, so its cosine of 0.75 is 0.5. */
export const VOICEPRINT_SCALE = {
  noise: 0.25,
  sameDistance: 0.35,
  mostDistance: 0.5,
  stretch: 0.7,
};
