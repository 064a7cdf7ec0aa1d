import { fileURLToPath } from 'node:url';

/** The code of the error for speech that another recogniser must hear. */
export const OTHER_LANGUAGE = 'other_language';

const file = (path, bytes, sha256) => ({ path, bytes, sha256 });

export const SENSE_VOICE = {
  id: 'csukuangfj/sherpa-onnx-sense-voice-zh-en-ja-ko-yue-2024-07-17',
  kind: 'sensevoice',
  revision: '6a65851692da9706cbddfac66ea9b96ebb1dee21',
  licence: 'FunASR Model Open Source License',
  files: [
    file(
      'tokens.txt',
      315894,
      'f449eb28dc567533d7fa59be34e2abca8784f771850c78a47fb731a31429a1dc',
    ),
    file(
      'model.int8.onnx',
      239233841,
      'c71f0ce00bec95b07744e116345e33d8cbbe08cef896382cf907bf4b51a2cd51',
    ),
  ],
};

export const WHISPER_TURBO = {
  id: 'openai/whisper-large-v3-turbo',
  kind: 'whisper',
  adapterPath: fileURLToPath(
    new URL('./adapter/cantonese.safetensors', import.meta.url),
  ),
  revision: '41f01f3fe87f28c78e2fbf8b568835947dd65ed9',
  licence: 'MIT',
  files: [
    file(
      'config.json',
      1256,
      'c5b526b3e3cd64cd8940dabb45e8ba726629e22d8ed389c29b552f9140daf04a',
    ),
    file(
      'generation_config.json',
      3772,
      'cce11bfe3aaa6ae9e072ea2637caaec8795e68d9b67e655a5af16ee509681a4c',
    ),
    file(
      'model.safetensors',
      1617824864,
      '542566a422ae4f3fd23f1ba11add198fca01bbf82e66e6a2857b3f608b1eb9d1',
    ),
    file(
      'tokenizer.json',
      2710337,
      '297b13372ac43916285644fb9687add3cc62ee2a1adb60da3dc25cc94c1871fd',
    ),
    file(
      'tokenizer_config.json',
      282843,
      '844b642c73a91359722f47b35705f7174686df33d252695d8572cf9ac03a6389',
    ),
  ],
};

/** Tells SenseVoice when speech is in none of its languages. */
export const WHISPER_TINY = {
  id: 'openai/whisper-tiny',
  kind: 'whisper',
  revision: '169d4a4341b33bc18d8881c4b69c2e104e1cc0af',
  licence: 'Apache-2.0',
  files: [
    file(
      'config.json',
      1983,
      'ffdccec4f3211f4c63310f2b7098f309fe70f3952cedc5e4d11e43f5b2379b98',
    ),
    file(
      'generation_config.json',
      3747,
      'a5d5325911f16e74001a72fa13d6e208eee51548f994646de1f4b4cc8b35b512',
    ),
    file(
      'model.safetensors',
      151061672,
      '7ebd0e69e78190ffe1438491fa05cc1f5c1aa3a4c4db3bc1723adbb551ea2395',
    ),
    file(
      'tokenizer.json',
      2480466,
      '27fc476bfe7f17299480be2273fc0608e4d5a99aba2ab5dec5374b4482d1a566',
    ),
    file(
      'tokenizer_config.json',
      282683,
      '2a4c4281cf9f51ac6ccc406fdc711a087afe6530f671fa7b80953edc498275ce',
    ),
  ],
};
