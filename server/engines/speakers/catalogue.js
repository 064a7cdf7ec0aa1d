export const CAM_PLUS = {
  id: 'csukuangfj/speaker-embedding-models',
  kind: 'camplusplus',
  revision: '0743f301363dec56491a490f6d6cbc9d67f9a3bf',
  licence: 'Apache-2.0',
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
  licence: 'MIT',
  files: [],
};
