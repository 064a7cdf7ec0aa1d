// A frame is the syllable head's chances for 40 ms. A sound is a function from
// a frame to the chance that it is said there.
import { readingsOf } from '../../script/sounds.js';

/** What a frame holds, in order: kind, initial, vowel, ending and tone. Each group sums to 1. */
export const GROUPS = [
  'nothing cantonese mandarin foreign',
  ' b p m f d t l g k h gw kw w z c s j',
  ' aa a e i o u oe eo yu',
  ' i u m n ng p t k',
  '1 2 3 4 5 6',
].map(names => names.split(' '));

const PARTS = /^([gk]w|[^aeiouy]?)(aa|oe|eo|yu|[aeiou]?)(ng|[iumnptk]?)(\d)$/;
// Tones change in compounds, in questions and in quick speech.
const LEAST_TONE_CHANCE = 0.05;
const RARER_READING = 0.3;

export const [nothing, anyCantonese, anyMandarin, anyForeign] = GROUPS[0].map(
  (_, kind) => frame => frame[kind],
);
export const anySyllable = frame => 1 - nothing(frame);

/** Where a frame holds a Jyutping syllable's four parts. Most speakers say a lone ng as m. */
export const placesOf = syllable =>
  syllable
    .replace(/^ng/, 'm')
    .match(PARTS)
    ?.slice(1)
    .map(
      (name, i) =>
        GROUPS.slice(0, i + 1).flat().length + GROUPS[i + 1].indexOf(name),
    );

/** The sound of any of these characters in Cantonese. */
export function cantoneseSound(...characters) {
  const readings = characters
    .flatMap(character =>
      readingsOf(character)[0].map((syllable, rank) => ({
        at: placesOf(syllable),
        weight: rank ? RARER_READING : 1,
      })),
    )
    .filter(({ at }) => at);

  return frame => {
    let best = 0;
    for (const { at, weight } of readings) {
      const tone = Math.max(frame[at[3]], LEAST_TONE_CHANCE);
      const chance = frame[at[0]] * frame[at[1]] * frame[at[2]] * tone;
      best = Math.max(best, weight * chance);
    }
    return anyCantonese(frame) * best;
  };
}
