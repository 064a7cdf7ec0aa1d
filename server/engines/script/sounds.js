import ToJyutping from 'to-jyutping';

const NEAR = 1;
const FAR = 3;
const SYLLABLE = /^(ng(?=[aeiou])|[gk]w|[^aeiouy]?)(.*)\d$/;

// n and l, ng and nothing, and gwo and go have merged for most speakers.
const merged = syllable =>
  syllable
    .replace(/^ng(?=[aeiou])/, '')
    .replace(/^n(?=[aeiouy])/, 'l')
    .replace(/^([gk])wo/, '$1o');

// Tones, the length of a, and the place of a final consonant are easily misheard.
const blurred = syllable =>
  syllable
    .slice(0, -1)
    .replace('aa', 'a')
    .replace(/ng$/, 'n')
    .replace(/k$/, 't');

/** The three commonest readings of each character. */
export const readingsOf = text =>
  ToJyutping.getJyutpingCandidates(text).map(([, readings]) =>
    readings.slice(0, 3).map(merged),
  );

function gap(a, b) {
  if (a === b) {
    return 0;
  }
  if (blurred(a) === blurred(b)) {
    return NEAR;
  }
  const [one, other] = [a, b].map(syllable => syllable.match(SYLLABLE));
  return one[1] === other[1] || one[2] === other[2] ? FAR : Infinity;
}

/**
 * How unlike two characters' readings are: 0 for the same sound, 1 for sounds
 * that are easily confused, 3 for a shared initial or final, else Infinity.
 */
export const soundGap = (readings, others) =>
  Math.min(...readings.flatMap(a => others.map(b => gap(a, b))));
