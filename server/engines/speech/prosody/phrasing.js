// Joins syllables into phrases: pauses, lengthening, and the tune above the tones.
import { phonemesOf } from '../english/phonemes.js';
import { borrowedSounds } from './borrowed.js';
import { silence, TONE_POSITIONS } from './sounds.js';

export const PAUSE_MS = { short: 125, comma: 225, long: 350 };

const FINAL_STRETCH = 1.35;
const FALL_SEMITONES = 3;
const SYLLABLES_FOR_FULL_FALL = 8;
const QUESTION_LIFT = 2;
const EXCLAMATION_LIFT = 1.2;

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
    return said.map(sound => ({ ...sound, token: first + index }));
  });
}

/** Adds the phrase's tune to each of its tones. */
function intone(said, { ending, rise }) {
  const tones = [...new Set(said.flatMap(({ tone }) => tone ?? []))];
  const fall =
    FALL_SEMITONES * Math.min(1, tones.length / SYLLABLES_FOR_FULL_FALL);
  tones.forEach((tone, index) => {
    tone.points = tone.points.map((point, at) => {
      const progress = (index + TONE_POSITIONS[at]) / tones.length;
      const lift = {
        question: QUESTION_LIFT * progress,
        exclamation: EXCLAMATION_LIFT,
      };
      return point + fall * (0.5 - progress) + (lift[ending] ?? 0);
    });
  });
  if (rise && tones.length > 0) {
    const last = tones.at(-1);
    const [start, middle, end] = last.points;
    last.points = [start, middle + rise / 4, Math.max(end, middle / 2) + rise];
  }
}

/** The sounds of a Chinese utterance. Each names its `token`, by index. */
export function drawnSounds({ tokens, ending }, accent) {
  const phrases = phrasesOf(tokens);
  return phrases.flatMap((phrase, index) => {
    const said = phraseSounds(phrase, accent);
    if (index < phrases.length - 1) {
      intone(said, { ending: 'continuing' });
      return [...said, ...silence(',', PAUSE_MS[phrase.pause])];
    }
    const text = phrase.words.map(token => token.text).join('');
    const rises = ending === 'question' && !accent.asksByItself.test(text);
    intone(said, { ending, rise: rises ? accent.rise : 0 });
    return said;
  });
}
