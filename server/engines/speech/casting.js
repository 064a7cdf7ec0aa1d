import { CANTONESE } from './prosody/cantonese.js';
import { MANDARIN, TAIWANESE_MANDARIN } from './prosody/mandarin.js';

/**
 * How each voice of core/voices.js is made: the Kokoro voices that it is the
 * mean of, its accent and base pitch when its tones are drawn, and the gain that
 * brings it to the common loudness (the speech benchmark measures that).
 */
export const CASTING = {
  'yue-female': {
    styles: ['hf_alpha', 'af_heart'],
    accent: CANTONESE,
    baseHz: 209,
    gainDb: -1,
  },
  'yue-male': {
    styles: ['zm_yunyang', 'am_michael'],
    accent: CANTONESE,
    baseHz: 112,
    gainDb: 3.5,
  },
  'cmn-female': {
    styles: ['zf_xiaoxiao'],
    accent: MANDARIN,
    baseHz: 225,
    gainDb: -4,
  },
  'cmn-male': {
    styles: ['zm_yunjian'],
    accent: MANDARIN,
    baseHz: 118,
    gainDb: 0.3,
  },
  'tw-female': {
    styles: ['zf_xiaoyi'],
    accent: TAIWANESE_MANDARIN,
    baseHz: 250,
    gainDb: -0.8,
  },
  'tw-male': {
    styles: ['zm_yunxi'],
    accent: TAIWANESE_MANDARIN,
    baseHz: 140,
    gainDb: 2.2,
  },
  'en-female': { styles: ['af_heart'], gainDb: 1.6 },
  'en-male': { styles: ['am_fenrir'], gainDb: -1.8 },
};
