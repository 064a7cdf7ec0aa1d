import { cantonese } from '../cantonese/index.js';
import { remembered } from '../remembered.js';
import { mandarin } from './mandarin.js';
import { taiwanese } from './taiwanese.js';

/**
 * Each has `alternatives(character)`, and `read(characters, inFigure)`, which gives
 * `{readings, lengths}`: a reading or null for each character, and each word's length.
 */
const READERS = { yue: cantonese, cmn: mandarin, 'cmn-TW': taiwanese };

const ALTERNATIVES = Object.fromEntries(
  Object.entries(READERS).map(([language, reader]) => [
    language,
    remembered(reader.alternatives),
  ]),
);

export const alternativesOf = (character, language) =>
  READERS[language] && /^\p{Script=Han}$/u.test(character)
    ? ALTERNATIVES[language](character)
    : [];

/**
 * A syllable token for each code point of `said` that has a reading, else null.
 * `origins` has an entry for each unit that was written out from a figure.
 */
export function readSyllables(said, language, origins = []) {
  const reader = READERS[language];
  if (!reader || !/\p{Script=Han}/u.test(said)) {
    return [];
  }
  const characters = Array.from(said);
  let end = 0;
  const inFigure = characters.map(
    ({ length }) => origins[(end += length) - 1] !== undefined,
  );
  const { readings, lengths } = reader.read(characters, inFigure);
  const syllables = [];
  for (const length of lengths) {
    const own = characters.slice(syllables.length, syllables.length + length);
    const word = own.join('');
    own.forEach((text, at) => {
      const reading = readings[syllables.length];
      syllables.push(
        reading
          ? { kind: 'syllable', text, reading, wordStart: at === 0, word, at }
          : null,
      );
    });
  }
  return syllables;
}
