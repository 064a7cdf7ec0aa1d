import { distance } from 'fastest-levenshtein';
import { readingsOf, soundGap } from '../script/sounds.js';
import {
  bodyOf,
  isUnspaced,
  partsOfWord,
  rewrite,
  wordsOfPieces,
} from '../words.js';

const LETTERS_PER_SLIP = 7;
const LEAST_LETTERS = 4;
const NUMERAL = /[零一二兩三四五六七八九十]/;
const segmenter = new Intl.Segmenter('zh-HK', { granularity: 'word' });

// Two syllables must sound the same, and each further one allows more difference.
const allowance = syllables => Math.min(4, syllables - 2);

const spelling = units => units.map(unit => unit.body).join('');

function unitsOf(words) {
  const characters = words.map(word =>
    isUnspaced(word.w) ? [...bodyOf(word)][0] : '·',
  );
  const readings = readingsOf(characters.join(''));
  const starts = [...segmenter.segment(characters.join(''))].flatMap(
    ({ segment }) => [...segment].map((_, i) => i === 0),
  );
  return words.map((word, i) => ({
    body: bodyOf(word).toLowerCase(),
    readings: readings[i],
    startsWord: starts[i],
    endsWord: starts[i + 1] ?? true,
    endsPhrase: partsOfWord(word).after !== '',
  }));
}

function unitGap(heard, listed) {
  if (heard.body === listed.body) {
    return 0;
  }
  const areNumbers = NUMERAL.test(heard.body) && NUMERAL.test(listed.body);
  return areNumbers ? Infinity : soundGap(heard.readings, listed.readings);
}

function soundMiss(heard, listed) {
  // Two syllables often match by chance: 大家明白 does not hold the name 嘉明.
  if (heard.length === 2 && !(heard[0].startsWord && heard[1].endsWord)) {
    return Infinity;
  }
  const gaps = heard.map((unit, i) => unitGap(unit, listed[i]));
  // Nor does a short term bend the sound of a known word: 唔可以 is not 吳可兒.
  const bendsWord = heard.some(
    (unit, i) => gaps[i] && !(unit.startsWord && unit.endsWord),
  );
  const miss = gaps.reduce((sum, gap) => sum + gap);
  return miss > allowance(heard.length) || (bendsWord && heard.length <= 3)
    ? Infinity
    : miss;
}

// Case and spaces do not count, so "power bank" is found as "Powerbank".
function spellingMiss(heard, listed) {
  const [said, wanted] = [spelling(heard), spelling(listed)];
  const slips = /\d/.test(wanted)
    ? 0
    : Math.floor(wanted.length / LETTERS_PER_SLIP);
  const miss = distance(said, wanted);
  // A plural or a tense is no slip, and "us" is not "US".
  const isOtherWord = miss
    ? said.startsWith(wanted) || wanted.startsWith(said)
    : wanted.length < LEAST_LETTERS;
  return miss <= slips && !isOtherWord && !isUnspaced(said) ? miss : Infinity;
}

function termOf(entry) {
  const text = entry.normalize().trim();
  return { text, listed: unitsOf(wordsOfPieces([{ text, start: 0, end: 0 }])) };
}

function matchesOf(heard, { text, listed }) {
  const size = listed.length;
  const [missOf, lengths] = isUnspaced(text)
    ? [soundMiss, [size]]
    : [spellingMiss, [size - 1, size, size + 1]];
  const matches = [];
  for (const length of lengths.filter(count => count > 0)) {
    for (let from = 0; from + length <= heard.length; from++) {
      const units = heard.slice(from, from + length);
      const miss = units.slice(0, -1).some(unit => unit.endsPhrase)
        ? Infinity
        : missOf(units, listed);
      if (miss < Infinity) {
        const isExact = spelling(units) === spelling(listed);
        matches.push({
          text,
          size,
          from,
          to: from + length,
          miss: isExact ? -1 : miss,
        });
      }
    }
  }
  return matches;
}

// The longest term wins, then the nearest.
function withTerms(words, terms) {
  const heard = unitsOf(words);
  const matches = terms
    .flatMap(term => matchesOf(heard, term))
    .sort((a, b) => b.size - a.size || a.miss - b.miss);
  const chosen = [];
  for (const match of matches) {
    if (!chosen.some(other => other.from < match.to && match.from < other.to)) {
      chosen.push(match);
    }
  }
  const result = [...words];
  for (const { from, to, text } of chosen.sort((a, b) => b.from - a.from)) {
    // The list settles what the recogniser was unsure of.
    const replaced = words.slice(from, to).map(({ risk, ...word }) => word);
    result.splice(from, to - from, ...rewrite(replaced, text));
  }
  return result;
}

/** A function that writes each listed name or term wherever words sound like it. */
export function preferring(vocabulary) {
  const terms = vocabulary.map(termOf);
  return words => (terms.length ? withTerms(words, terms) : words);
}
