import { readFileSync } from 'node:fs';
import path from 'node:path';
import { getJyutpingCandidates, getJyutpingText } from 'to-jyutping';
import { listedForm } from '../../server/engines/speech/reading/cantonese/lexicon.js';

const LONGEST_WORD = 6;
// A rarer word is kept only if it changes a reading.
const COMMON = 30;
const ADDED_COUNT = 3000;
const UNCOUNTED = 3;
const OFTEN_HEARD = 5;

export const inListedForms = text => Array.from(text, listedForm).join('');

// 啱 without its ng and 粒 with an l are accents, which a voice should not take up.
export const withoutAccent = reading =>
  reading.replace(/^ng(?=[a-z])/, '').replace(/^n(?!g)/, 'l');

const rowsOf = file =>
  readFileSync(file, 'utf8')
    .split('\n')
    .map(line => line.split('\t'))
    .filter(([word, value]) => value && /^\p{Script=Han}+$/u.test(word));

function commonestTags(utterances) {
  const met = Map.groupBy(utterances.flat(), ({ text }) => inListedForms(text));
  return new Map(
    [...met].map(([word, uses]) => {
      const byTag = Map.groupBy(uses, ({ tag }) => tag[0]);
      return [word, [...byTag].sort((a, b) => b[1].length - a[1].length)[0][0]];
    }),
  );
}

// A few characters, such as 卅 and 瓩, also have a reading of two syllables.
const readingsOf = character =>
  getJyutpingCandidates(character)[0][1].filter(said => !said.includes(' '));

/** ToJyutping's readings of every character, then those that the conversations often add. */
function characterReadings(utterances) {
  const readings = new Map();
  const add = (character, said) => {
    const form = listedForm(character);
    const known = readings.get(form) ?? readingsOf(form);
    readings.set(form, [...new Set([...known, ...said])]);
  };
  for (let code = 0x3007; code < 0x32400; code++) {
    const character = String.fromCodePoint(code);
    if (/\p{Script=Han}/u.test(character) && readingsOf(character).length) {
      add(character, readingsOf(character));
    }
  }
  const heard = utterances
    .flat()
    .flatMap(({ text, readings: said }) =>
      said.map((one, i) => [[...text][i], one]),
    );
  for (const uses of Map.groupBy(heard, String).values()) {
    const [character, said] = uses[0];
    const known = readingsOf(character).map(withoutAccent);
    if (uses.length >= OFTEN_HEARD && !known.includes(withoutAccent(said))) {
      add(character, [said]);
    }
  }
  return readings;
}

/** Each word's reading. Where rime-cantonese has several, ToJyutping knows the usual one. */
export function wordReadings(rime) {
  const readings = new Map();
  const listed = rowsOf(path.join(rime, 'jyut6ping3.words.dict.yaml'));
  for (const [word, said] of listed) {
    const form = inListedForms(word);
    const syllables = said.split(' ');
    if (
      syllables.length === [...word].length &&
      (!readings.has(form) || said === getJyutpingText(word))
    ) {
      readings.set(form, syllables);
    }
  }
  return readings;
}

/** Entries of words.txt: `word`, `word:jyut6,_` where `_` is the usual reading, or `-word` to drop. */
const amendments = () =>
  readFileSync(new URL('words.txt', import.meta.url), 'utf8')
    .replace(/^#.*/gm, '')
    .trim()
    .split(/\s+/)
    .map(entry => inListedForms(entry).split(':'));

/** The rows that `createLexicon` reads. */
export function lexiconRows(rime, utterances) {
  const counts = new Map();
  for (const [word, count] of rowsOf(path.join(rime, 'essay-cantonese.txt'))) {
    const form = inListedForms(word);
    counts.set(form, (counts.get(form) ?? 0) + Number(count));
  }
  const tags = commonestTags(utterances);
  const characters = characterReadings(utterances);
  const words = wordReadings(rime);
  const usual = word => Array.from(word, one => characters.get(one)?.[0]);
  for (const [word, said] of amendments()) {
    if (word.startsWith('-')) {
      words.delete(word.slice(1));
    } else if (characters.has(word)) {
      const first = said.split(',');
      characters.set(word, [...new Set([...first, ...characters.get(word)])]);
    } else {
      const given = said?.split(',') ?? [];
      const known = words.get(word) ?? usual(word);
      words.set(
        word,
        known.map((one, i) => (given[i]?.length > 1 ? given[i] : one)),
      );
      counts.set(word, Math.max(counts.get(word) ?? 0, ADDED_COUNT));
    }
  }

  const row = (word, said) => {
    // Two figures are as good as more, and compress better.
    const count = Math.max(counts.get(word) ?? 0, UNCOUNTED).toPrecision(2);
    return [word, Number(count), tags.get(word), said.join('')].join('\t');
  };
  return [
    ...[...characters].map(([character, said]) => row(character, said)),
    ...[...words].flatMap(([word, said]) => {
      const isUsual = said.join() === usual(word).join();
      return said.length > LONGEST_WORD ||
        (isUsual && !(counts.get(word) >= COMMON))
        ? []
        : row(word, isUsual ? [] : said);
    }),
  ].sort();
}
