import { isSaid } from '../../words.js';

// Whisper learnt this from subtitles, and writes it for speech that it cannot make out.
const SIGN_OFF = /^\W*thank(s| you)\b[\w ]* for (watching|listening)\W*$/i;
const UNTHANKFUL_CHINESE = /^(?!.*([謝谢]|唔該|ありがと)).*\p{sc=Han}/u;

const asSentence = text =>
  text
    .trim()
    .replace(/^\p{Ll}(?!\p{Lu})/u, letter => letter.toUpperCase())
    .replace(/(?<=[\p{L}\p{N}]),?$/u, '.');

/** The translations of the phrases of what was `said`, as one text. Whisper often leaves their ends unmarked. */
export const captionOf = (texts, said = '') =>
  texts
    .filter(text => !(SIGN_OFF.test(text) && UNTHANKFUL_CHINESE.test(said)))
    .filter(isSaid)
    .map(asSentence)
    .join(' ');
