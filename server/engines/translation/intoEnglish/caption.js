import { isSaid } from '../../recognition/words.js';

const asSentence = text =>
  text
    .trim()
    .replace(/^\p{Ll}(?!\p{Lu})/u, letter => letter.toUpperCase())
    .replace(/(?<=[\p{L}\p{N}]),?$/u, '.');

/** The phrases' translations as one text. Whisper often leaves their ends unmarked. */
export const captionOf = texts =>
  texts.filter(isSaid).map(asSentence).join(' ');
