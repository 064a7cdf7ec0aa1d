// What each way of translating can do. In a target, `from` lists the spoken
// languages that reach it, and null means all of them.
import { ApiError } from '../../plumbing/errors.js';

export const HY_MT = {
  id: 'tencent/Hy-MT2-1.8B-GGUF',
  revision: 'a0c709d9fac510f2c807aa3af52872340dc37a4a',
  licence: 'Apache-2.0',
  files: [
    {
      path: 'Hy-MT2-1.8B-Q4_K_M.gguf',
      bytes: 1133080448,
      sha256:
        'dc5f44fcf1fa496ee7ad725982c0c8c553a4de00259b53af84c4b89fb0c06699',
    },
  ],
};

// Hy-MT2's prompts name a language in full.
export const TARGET_NAMES = {
  yue: 'Cantonese',
  'zh-Hant': 'Traditional Chinese',
  'zh-Hans': 'Chinese',
  en: 'English',
  ja: 'Japanese',
  ko: 'Korean',
  fr: 'French',
  de: 'German',
  es: 'Spanish',
  id: 'Indonesian',
  tl: 'Filipino',
  th: 'Thai',
  vi: 'Vietnamese',
};

// The commonest of the languages that Whisper hears and both ways translate.
const SPOKEN = [
  'yue',
  'cmn',
  'en',
  'ja',
  'ko',
  'fr',
  'de',
  'es',
  'id',
  'th',
  'vi',
];

export const TEXT_MODEL_OFFER = {
  spoken: SPOKEN,
  targets: Object.keys(TARGET_NAMES).map(id => ({ id, from: null })),
  missingModel: null,
};

const CHINESE = ['yue', 'cmn'];

export const WHISPER_OFFER = {
  spoken: SPOKEN,
  targets: [
    { id: 'en', from: null },
    { id: 'zh-Hant', from: CHINESE },
    { id: 'zh-Hans', from: CHINESE },
  ],
  missingModel: HY_MT.id,
};

/** Refuses a pair that is not offered. With no `spoken` language, it checks the target alone. */
export function assertOffered({ targets, missingModel }, target, spoken) {
  const offered = targets.find(({ id }) => id === target);
  if (offered && (!spoken || !offered.from || offered.from.includes(spoken))) {
    return;
  }
  const pair = `Translating ${offered ? `${spoken} ` : ''}into ${target}`;
  if (missingModel && Object.hasOwn(TARGET_NAMES, target)) {
    const message = `${pair} needs the model ${missingModel}, which this server does not have.`;
    throw new ApiError(422, 'pair_unsupported', message, { missingModel });
  }
  const known = targets.map(({ id }) => id).join(', ');
  throw new ApiError(
    422,
    'unknown_target',
    `${pair} is not offered. The targets are ${known}.`,
  );
}
