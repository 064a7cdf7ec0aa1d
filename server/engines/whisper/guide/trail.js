// The syllable head marks each syllable in one frame. A text's trail gives, for
// each frame and for the end, the chance that just that text was said before it.
import { anySyllable, nothing } from './syllables.js';

// The head errs, and fillers and second voices go unwritten, so nothing is ruled out.
const PASSED_OVER = 0.003;
const UNHEARD = 1e-4;
const WORTH_A_LOOK = 0.005;

const silent = frame => Math.max(nothing(frame), PASSED_OVER);

export function emptyTrail(frames) {
  const trail = new Float64Array(frames.length + 1).fill(1);
  frames.forEach((frame, at) => (trail[at + 1] = trail[at] * silent(frame)));
  return trail;
}

/**
 * The `chance` that `sound` is the next one, and the `trail` after it. A sound
 * that `repeats` stands for any number of syllables.
 */
export function extendTrail(frames, trail, { sound, repeats }) {
  const next = new Float64Array(trail.length);
  let chance = 0;
  frames.forEach((frame, at) => {
    const heard = sound(frame) + UNHEARD;
    const stays = Math.min(1, silent(frame) + (repeats ? heard : 0));
    next[at + 1] = next[at] * stays + trail[at] * heard;
    chance += trail[at] * heard;
  });
  return { chance, trail: next.map(value => value && value / chance) };
}

/** A function that quickly estimates that chance, from the few frames that matter. */
export function chanceOfNext(frames, trail) {
  const places = frames
    .map((frame, at) => ({ frame, reach: trail[at] }))
    .filter(({ frame, reach }) => reach * anySyllable(frame) > WORTH_A_LOOK);
  return sound =>
    places.reduce((sum, { frame, reach }) => sum + reach * sound(frame), 0);
}
