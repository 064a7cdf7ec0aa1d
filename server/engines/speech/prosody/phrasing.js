/**
 * Joins syllables into phrases: pauses, lengthening, and the tune above the
 * tones. The amounts are fitted to people reading aloud (docs/voices.md).
 */
import { phonemesOf } from '../english/phonemes.js';
import { borrowedSounds } from './borrowed.js';
import { PAUSE_MS, silence, TONE_POSITIONS } from './sounds.js';

const FINAL_STRETCH = 1.4;
const SYLLABLES_FOR_FULL_FALL = 8;
// Each phrase of a sentence starts lower than the last: this much in all.
const SENTENCE_FALL = 1.2;
const ENERGY_FALL = 0.5;
// The share of the last tone's ending that is still heard as the next starts.
const CARRY_OVER = 0.16;
// A high ending goes higher before a low start.
const ANTICIPATION = 0.4;
const LIFTS = {
  question: progress => 2 * progress,
  exclamation: () => 1.2,
};

function phrasesOf(tokens) {
  const phrases = [{ first: 0, words: [] }];
  tokens.forEach((token, index) => {
    if (token.kind === 'pause') {
      phrases.at(-1).pause = token.length;
      phrases.push({ first: index + 1, words: [] });
    } else {
      phrases.at(-1).words.push(token);
    }
  });
  return phrases.filter(({ words }) => words.length > 0);
}

function phraseSounds({ first, words }, accent) {
  return words.flatMap((token, index) => {
    const stretch = index === words.length - 1 ? FINAL_STRETCH : 1;
    const said =
      token.kind === 'english'
        ? borrowedSounds(
            phonemesOf(words, index),
            accent.borrowedTones,
            stretch,
          )
        : accent.syllable(token, {
            previous: words[index - 1],
            following: words.slice(index + 1, index + 3),
            stretch,
          });
    const fade = ENERGY_FALL * (0.5 - (index + 0.5) / words.length);
    return said.map(sound => ({
      ...sound,
      energy: sound.energy + fade,
      token: first + index,
    }));
  });
}

/** Adds to each tone its neighbours' pull and the phrase's tune. */
function intone(tones, { fall, level, ending }) {
  const own = tones.map(({ points }) => points);
  const drop = fall * Math.min(1, tones.length / SYLLABLES_FOR_FULL_FALL);
  tones.forEach((tone, index) => {
    const carried = CARRY_OVER * (own[index - 1]?.at(-1) ?? 0);
    const beforeLow = own[index].at(-1) > 1 && own[index + 1]?.[0] < 0;
    const pulls = [carried, ...Array(2).fill(beforeLow ? ANTICIPATION : 0)];
    tone.points = own[index].map((point, at) => {
      const progress = (index + TONE_POSITIONS[at]) / tones.length;
      const lift = LIFTS[ending]?.(progress) ?? 0;
      return point + pulls[at] + level + drop * (0.5 - progress) + lift;
    });
  });
}

/** A question with no word to mark it ends on a rise, whatever its last tone. */
function rise(tone, semitones) {
  const [start, middle, end] = tone.points;
  tone.points = [
    start,
    middle + semitones / 4,
    Math.max(end, middle / 2) + semitones,
  ];
}

/** The sounds of a Chinese utterance. Each names its `token`, by index. */
export function drawnSounds({ tokens, ending }, accent) {
  const phrases = phrasesOf(tokens);
  return phrases.flatMap((phrase, index) => {
    const said = phraseSounds(phrase, accent);
    const tones = [...new Set(said.flatMap(({ tone }) => tone ?? []))];
    const last = phrases.length - 1;
    const tune = {
      fall: accent.fall,
      level: last && SENTENCE_FALL * (0.5 - index / last),
    };
    if (index < last) {
      intone(tones, tune);
      return [...said, ...silence(',', PAUSE_MS[phrase.pause])];
    }
    intone(tones, { ...tune, ending });
    const text = phrase.words.map(token => token.text).join('');
    if (ending === 'question' && !accent.asksByItself.test(text)) {
      rise(tones.at(-1), accent.rise);
    }
    return said;
  });
}
