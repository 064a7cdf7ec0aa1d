import { wordCounts } from './words/index.js';

const LONGEST_WORD = 4;
const MOST_OFFERED = 10;
// A longer word that fits the sound is far less likely to do so by chance.
const SCORE = { extraCharacter: 5, otherTone: -2.5, lazySound: -3.5 };
// Rarer characters are mostly variants and Simplified forms.
const LEAST_CHARACTER_COUNT = 2 ** 11;
const OWN_TERM_COUNT = 2 ** 30;

const toneless = syllable => syllable.slice(0, -1);

// Hong Kong speech merges n with l, ng with nothing, gw with g, and -ng, -k with -n, -t.
const merged = syllable =>
  toneless(syllable)
    .replace(/^ng(?=[aeiou])/, '')
    .replace(/^n(?!g)/, 'l')
    .replace(/^([gk])w(?=o)/, '$1')
    .replace(/([ao])ng$/, '$1n')
    .replace(/([ao])k$/, '$1t');
const lazySounds = new Map();
const lazy = syllable =>
  lazySounds.get(syllable) ??
  lazySounds.set(syllable, merged(syllable)).get(syllable);

/**
 * `jyutping` is the to-jyutping module. The finder takes a text, a range of it and the person's own
 * terms, and gives the words that sound like it, alone or with its neighbours: `[{from, to, text}]`.
 */
export function createHomophoneFinder(jyutping) {
  const sounds = new Map();
  const soundsOf = character => {
    if (!sounds.has(character)) {
      const [[, readings]] = jyutping.getJyutpingCandidates(character);
      sounds.set(character, new Set(readings.map(lazy)));
    }
    return sounds.get(character);
  };
  const byFirstSound = new Map();
  for (const [word, count] of wordCounts()) {
    if (word.length === 1 && count < LEAST_CHARACTER_COUNT) {
      continue;
    }
    for (const sound of soundsOf(String.fromCodePoint(word.codePointAt(0)))) {
      (byFirstSound.get(sound) ?? byFirstSound.set(sound, []).get(sound)).push(
        word,
      );
    }
  }

  function likeness(word, heard) {
    const characters = [...word];
    if (
      characters.length !== heard.length ||
      !characters.every((character, i) =>
        soundsOf(character).has(lazy(heard[i])),
      )
    ) {
      return -Infinity;
    }
    return jyutping.getJyutpingList(word).reduce(
      (score, [, reading], i) => {
        if (reading === heard[i]) {
          return score;
        }
        if (toneless(reading ?? '') === toneless(heard[i])) {
          return score + SCORE.otherTone;
        }
        return lazy(reading ?? '') === lazy(heard[i])
          ? score + SCORE.lazySound
          : -Infinity;
      },
      SCORE.extraCharacter * (heard.length - 1),
    );
  }

  return function findHomophones(text, range, ownTerms = []) {
    let offset = 0;
    const read = jyutping.getJyutpingList(text).map(([character, reading]) => ({
      from: offset,
      to: (offset += character.length),
      reading,
    }));
    const offers = [];
    read.forEach(({ from }, first) => {
      const heard = [];
      for (const { to, reading } of read.slice(first, first + LONGEST_WORD)) {
        if (!reading || from >= range.to) {
          break;
        }
        heard.push(reading);
        const holdsRange = from <= range.from && to >= range.to;
        if (!holdsRange && (from < range.from || to > range.to)) {
          continue;
        }
        for (const word of [
          ...ownTerms,
          ...(byFirstSound.get(lazy(heard[0])) ?? []),
        ]) {
          const count = ownTerms.includes(word)
            ? OWN_TERM_COUNT
            : wordCounts().get(word);
          const score = likeness(word, heard) + Math.log2(count) / 2;
          if (score > -Infinity && word !== text.slice(from, to)) {
            offers.push({ from, to, text: word, score });
          }
        }
      }
    });
    const results = new Set();
    return offers
      .sort((a, b) => b.score - a.score)
      .filter(({ from, to, text: word }) => {
        const result = text.slice(0, from) + word + text.slice(to);
        return !results.has(result) && results.add(result);
      })
      .slice(0, MOST_OFFERED)
      .map(({ score, ...offer }) => offer);
  };
}
