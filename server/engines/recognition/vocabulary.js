import { distance } from 'fastest-levenshtein';
import ToJyutping from 'to-jyutping';
import {
  bodyOf,
  isUnspaced,
  partsOfWord,
  rewrite,
  wordsOfPieces,
} from './words.js';

// What separates two syllables: nothing, something that Hong Kong speakers or
// the recogniser often confuse, or more.
const SAME = 0;
const NEAR = 1;
const OTHER = 3;
// How much difference a term of 2, 3, 4 and more syllables may absorb.
const allowance = syllables => [0, 0, 0, 2, 3, 3][syllables] ?? 4;
const LETTERS_PER_SLIP = 7;

const withoutTone = syllable => syllable.slice(0, -1);
// n and l, ng and nothing, and gwo and go have merged for most speakers.
const merged = syllable =>
  syllable
    .replace(/^ng(?=[aeiou])/, '')
    .replace(/^n(?=[aeiouy])/, 'l')
    .replace(/^([gk])wo/, '$1o');
const loosely = syllable =>
  withoutTone(syllable)
    .replace(/aa/, 'a')
    .replace(/ng$/, 'n')
    .replace(/k$/, 't');

function readingsOf(words) {
  const text = words
    .map(word => (isUnspaced(word.w) ? [...bodyOf(word)][0] : '·'))
    .join('');
  return ToJyutping.getJyutpingCandidates(text).map(([, readings]) =>
    readings.slice(0, 2).map(merged),
  );
}

function gap(heard, listed) {
  if (heard.body === listed.body) {
    return SAME;
  }
  const share = fold =>
    heard.readings.some(one =>
      listed.readings.some(other => fold(one) === fold(other)),
    );
  if (share(syllable => syllable)) {
    return SAME;
  }
  return share(loosely) ? NEAR : OTHER;
}

function describe(words) {
  const readings = readingsOf(words);
  return words.map((word, i) => ({
    body: bodyOf(word).toLowerCase(),
    readings: readings[i],
    endsPhrase: partsOfWord(word).after !== '',
  }));
}

const spelling = units => units.map(unit => unit.body).join('');

function chineseMiss(heard, term) {
  if (heard.length !== term.units.length || heard.length < 2) {
    return Infinity;
  }
  const miss = heard.reduce(
    (sum, unit, i) => sum + gap(unit, term.units[i]),
    0,
  );
  return miss <= allowance(heard.length) ? miss : Infinity;
}

// Case and spaces do not count, so "power bank" finds "Powerbank".
function spelledMiss(heard, term) {
  const [said, listed] = [spelling(heard), spelling(term.units)];
  const slips = /\d/.test(listed)
    ? 0
    : Math.floor(listed.length / LETTERS_PER_SLIP);
  const miss = distance(said, listed);
  // A plural or a tense is no slip, and "us" is not "US".
  const isOtherWord = miss
    ? said.startsWith(listed) || listed.startsWith(said)
    : listed.length < 4;
  return miss <= slips && !isOtherWord && !isUnspaced(said) ? miss : Infinity;
}

function matchesOf(heard, term) {
  const size = term.units.length;
  const lengths = term.isChinese
    ? [size]
    : [size - 1, size, size + 1].filter(Boolean);
  return heard.flatMap((_, from) =>
    lengths.flatMap(length => {
      const units = heard.slice(from, from + length);
      const isWhole =
        units.length === length &&
        !units.slice(0, -1).some(unit => unit.endsPhrase);
      const miss = isWhole
        ? (term.isChinese ? chineseMiss : spelledMiss)(units, term)
        : Infinity;
      const isExact = spelling(units) === spelling(term.units);
      return miss < Infinity
        ? [{ from, length, miss: isExact ? -1 : miss, text: term.text }]
        : [];
    }),
  );
}

/** Writes each listed name or term wherever the words sound like it. */
export function preferVocabulary(words, vocabulary) {
  const heard = describe(words);
  const terms = vocabulary.map(entry => {
    const text = entry.normalize().trim();
    const units = describe(wordsOfPieces([{ text, start: 0, end: 0 }]));
    return { text, units, isChinese: isUnspaced(text) };
  });
  const chosen = [];
  const matches = terms
    .flatMap(term => matchesOf(heard, term))
    .sort((a, b) => a.miss - b.miss || b.length - a.length);
  for (const match of matches) {
    const overlaps = other =>
      other.from < match.from + match.length &&
      match.from < other.from + other.length;
    if (!chosen.some(overlaps)) {
      chosen.push(match);
    }
  }
  const result = [...words];
  for (const { from, length, text } of chosen.sort((a, b) => b.from - a.from)) {
    result.splice(
      from,
      length,
      ...rewrite(words.slice(from, from + length), text),
    );
  }
  return result;
}
