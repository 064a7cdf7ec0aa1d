import { readFileSync } from 'node:fs';
import path from 'node:path';
import { getJyutpingCandidates, getJyutpingText } from 'to-jyutping';
import { listedForm } from '../../server/engines/speech/reading/cantonese/lexicon.js';

const LONGEST_WORD = 5;
// A rarer word is kept only if it changes a reading.
const COMMON = 20;
const ADDED_COUNT = 3000;
// The older edition is trusted only for these.
const READ_BY_SENSE =
  '會長處上為率量行重轉調應相將好傳種數假樂位返藏朝降難分易';
const UNCOUNTED = 3;
// The counts are a keyboard's, which favour single characters: 愛好 would be 愛 and 好.
const wordCount = count => 4 * count + 300;
const IS_CHINESE = /^\p{Script=Han}+$/u;
const OFTEN_HEARD = 5;

export const inListedForms = text => Array.from(text, listedForm).join('');

// 啱 without its ng and 粒 with an l are accents, which a voice should not take up.
export const withoutAccent = reading =>
  reading.replace(/^ng(?=[a-z])/, '').replace(/^n(?!g)/, 'l');

const rowsOf = file =>
  readFileSync(file, 'utf8')
    .split('\n')
    .map(line => line.split('\t'))
    .filter(([word, value]) => value && IS_CHINESE.test(word));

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

/** Whether ToJyutping reads a word as its parts would not be read, and so lists it. */
function isListed(word) {
  const characters = [...word];
  const said = getJyutpingText(word);
  const inTwo = at =>
    [characters.slice(0, at), characters.slice(at)]
      .map(part => getJyutpingText(part.join('')))
      .join(' ');
  return characters.every((_, at) => at === 0 || inTwo(at) !== said);
}

/**
 * Each word's reading. Both editions of rime-cantonese have slips, so ToJyutping's
 * stands if any of them agrees. The older only adds words that change a reading.
 */
function wordReadings({ rime, olderRime }, counted) {
  const ballots = new Map();
  const vote = (word, said) => {
    const form = inListedForms(word);
    const syllables = said.match(/[a-z]+\d/g) ?? [];
    if (syllables.length > 1 && syllables.length === [...word].length) {
      const ballot = ballots.get(form) ?? { word, votes: [] };
      ballots.set(form, ballot);
      ballot.votes.push(syllables.join(' '));
    }
  };
  const listed = rowsOf(path.join(rime, 'jyut6ping3.words.dict.yaml'));
  for (const [word] of [...listed, ...counted]) {
    if (!ballots.has(inListedForms(word)) && isListed(word)) {
      vote(word, getJyutpingText(word));
    }
  }
  listed.forEach(([word, said]) => vote(word, said));
  const isCurrent = new Set(ballots.keys());
  Object.entries(JSON.parse(readFileSync(olderRime, 'utf8')))
    .filter(([word]) => IS_CHINESE.test(word))
    .forEach(([word, said]) => vote(word, said));

  const readings = new Map();
  for (const [form, { word, votes }] of ballots) {
    const pieced = getJyutpingText(word);
    const best = (votes.includes(pieced) ? pieced : votes[0]).split(' ');
    const characters = [...form];
    const changed = best.flatMap((said, at) =>
      said === pieced.split(' ')[at] ? [] : at,
    );
    // A long entry that rereads a word inside it, as 感興趣 does 興趣, is a slip.
    const isSlip = at =>
      !readingsOf([...word][at]).includes(best[at]) ||
      (!isCurrent.has(form) && !READ_BY_SENSE.includes(characters[at])) ||
      (characters.length > 2 &&
        [at - 1, at].some(
          from =>
            from >= 0 &&
            isCurrent.has(characters.slice(from, from + 2).join('')),
        ));
    if (!changed.some(isSlip) && (isCurrent.has(form) || changed.length)) {
      readings.set(form, best);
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
export function lexiconRows(sources, utterances) {
  const counts = new Map();
  const counted = rowsOf(path.join(sources.rime, 'essay-cantonese.txt'));
  for (const [word, count] of counted) {
    const form = inListedForms(word);
    counts.set(form, (counts.get(form) ?? 0) + Number(count));
  }
  const tags = commonestTags(utterances);
  const characters = characterReadings(utterances);
  const words = wordReadings(sources, counted);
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
      // 我哋 is counted only as 我 and 哋.
      const least = word.endsWith('哋') ? counts.get('哋') / 4 : ADDED_COUNT;
      counts.set(word, Math.max(counts.get(word) ?? 0, least));
    }
  }

  const row = (word, said) => {
    // Two figures are as good as more, and compress better.
    const met = counts.get(word) || UNCOUNTED;
    const count = (characters.has(word) ? met : wordCount(met)).toPrecision(2);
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
