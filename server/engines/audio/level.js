import { sampleAt } from './samples.js';

const EVEN_PEAK = 0.5;
const MOST_GAIN = 50;
const STEP = sampleAt(0.05);
// The level at a moment is the highest within this many steps, so it follows
// speakers and not syllables.
const HOLD_STEPS = 10;
// One voice varies this much by itself, and is left as it is.
const NATURAL_RANGE = 3;
const MOST_LIFT = 20;

const peakOf = samples =>
  samples.reduce((most, value) => Math.max(most, Math.abs(value)), 0);

/** A copy at the level that the models know best. */
export function evenLevel(samples) {
  const gain = Math.min(MOST_GAIN, EVEN_PEAK / peakOf(samples));
  return samples.map(value => value * gain);
}

/** The root of the mean square. */
export const loudnessOf = samples =>
  Math.sqrt(
    samples.reduce((sum, value) => sum + value * value, 0) / samples.length ||
      0,
  );

/** A copy in which those who speak much more quietly than the loudest are raised. */
export function liftQuiet(samples) {
  const levels = Array.from(
    { length: Math.ceil(samples.length / STEP) + 1 },
    (_, i) => loudnessOf(samples.subarray(i * STEP, (i + 1) * STEP)),
  );
  const wanted = Math.max(...levels) / NATURAL_RANGE;
  const gains = levels.map((_, i) => {
    const near = levels.slice(Math.max(0, i - HOLD_STEPS), i + HOLD_STEPS);
    return Math.min(MOST_LIFT, Math.max(1, wanted / Math.max(...near) || 1));
  });
  return samples.map((value, at) => {
    const [i, part] = [Math.floor(at / STEP), (at % STEP) / STEP];
    return value * (gains[i] * (1 - part) + gains[i + 1] * part);
  });
}
