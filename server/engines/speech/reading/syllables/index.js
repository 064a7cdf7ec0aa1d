import { remembered } from '../remembered.js';
import { cantonese } from './cantonese.js';
import { mandarin } from './mandarin.js';
import { taiwanese } from './taiwanese.js';

/**
 * Each has `read(characters, places)`, a reading or null per character;
 * `alternatives(character)`; and optionally `joins(a, b)` for words that ICU lacks.
 */
const READERS = { yue: cantonese, cmn: mandarin, 'cmn-TW': taiwanese };

const segmenter = new Intl.Segmenter('zh', { granularity: 'word' });

function findWords(said, { joins }) {
  const words = [];
  for (const { segment } of segmenter.segment(said)) {
    if (words.length && joins?.(words.at(-1), segment)) {
      words[words.length - 1] += segment;
    } else {
      words.push(segment);
    }
  }
  return words;
}

const ALTERNATIVES = Object.fromEntries(
  Object.entries(READERS).map(([language, reader]) => [
    language,
    remembered(reader.alternatives),
  ]),
);

export const alternativesOf = (character, language) =>
  /^\p{Script=Han}$/u.test(character) ? ALTERNATIVES[language](character) : [];

// A choice for a longer word holds wherever that word is written. A choice for a
// lone character holds only where it stands alone, or 行 would change 銀行.
function applyChoices(syllables, said, choices, language) {
  for (const { word, at, reading } of choices) {
    const characters = Array.from(word);
    if (
      !said.includes(word) ||
      !characters[at] ||
      !alternativesOf(characters[at], language).includes(reading)
    ) {
      continue;
    }
    syllables.forEach((syllable, i) => {
      const isThere =
        characters.length === 1
          ? syllable?.word === word
          : characters.every((c, k) => syllables[i - at + k]?.text === c);
      if (isThere) {
        Object.assign(syllable, { reading, chosen: true });
      }
    });
  }
}

/** A syllable token for each code point of `said` that has a reading, else null. */
export function readSyllables(said, { language, choices }) {
  const reader = READERS[language];
  if (!reader || !/\p{Script=Han}/u.test(said)) {
    return [];
  }
  const characters = Array.from(said);
  const places = [];
  for (const word of findWords(said, reader)) {
    [...word].forEach((_, at) => places.push({ word, at }));
  }
  const syllables = reader.read(characters, places).map((reading, i) =>
    reading
      ? {
          kind: 'syllable',
          text: characters[i],
          reading,
          wordStart: places[i].at === 0,
          word: places[i].word,
          at: places[i].at,
        }
      : null,
  );
  applyChoices(syllables, said, choices, language);
  return syllables;
}
