// Turns sounds into the frames, pitch and energy that Kokoro's decoder takes.
import { FRAME_MS, STEPS_PER_FRAME } from '../kokoro/timing.js';
import { ENERGY, TONE_POSITIONS } from './sounds.js';

const EDGE_FRAMES = 4;
const RELEASE = [4, 0, -4];
const PITCH_SMOOTHING_STEPS = 1.3;
const ENERGY_SMOOTHING_STEPS = 0.8;

function smooth(values, sigma) {
  const reach = Math.ceil(3 * sigma);
  const weights = Array.from({ length: 2 * reach + 1 }, (_, index) =>
    Math.exp(-(((index - reach) / sigma) ** 2) / 2),
  );
  const total = weights.reduce((sum, weight) => sum + weight);
  const at = index => values[Math.min(Math.max(index, 0), values.length - 1)];
  return Float32Array.from(
    values,
    (_, index) =>
      weights.reduce(
        (sum, weight, offset) => sum + weight * at(index + offset - reach),
        0,
      ) / total,
  );
}

/** Whole frames, at least one each, with the rounding carried forward. */
function framesOf(said) {
  let owed = 0;
  return said.map(({ ms }) => {
    const frames = Math.max(1, Math.round(ms / FRAME_MS + owed));
    owed += ms / FRAME_MS - frames;
    return frames;
  });
}

/** Semitones at each step: straight lines through the points of each tone. */
function semitonesOf(steps) {
  const spans = new Map();
  steps.forEach(({ tone }, step) => {
    if (tone) {
      spans.set(tone, { first: spans.get(tone)?.first ?? step, last: step });
    }
  });
  const knots = [...spans].flatMap(([{ points }, { first, last }]) =>
    points.map((value, at) => ({
      step: first + TONE_POSITIONS[at] * (last - first),
      value,
    })),
  );
  let passed = 0;
  return steps.map((_, step) => {
    while (knots[passed]?.step <= step) {
      passed++;
    }
    const [before, after] = [knots[passed - 1], knots[passed]];
    if (!before || !after) {
      return (before ?? after)?.value ?? 0;
    }
    const progress = (step - before.step) / (after.step - before.step);
    return before.value + progress * (after.value - before.value);
  });
}

/** A voice dies away into a pause. Cut off at once, it ends in a click. */
function withReleases(steps) {
  return steps.map((sound, step) => {
    const ago =
      sound.voiced || sound.token !== undefined
        ? -1
        : RELEASE.findIndex((_, back) => steps[step - back - 1]?.voiced);
    return ago < 0 ? sound : { energy: RELEASE[ago], voiced: true };
  });
}

export function drawnScore([space, first, ...rest], baseHz) {
  // Only later syllables follow a space.
  const said = [{ ...first, ms: first.ms + space.ms }, ...rest];
  const planned = framesOf(said);
  const edge = Array(EDGE_FRAMES * STEPS_PER_FRAME).fill({
    energy: ENERGY.silence,
  });
  const steps = withReleases([
    ...edge,
    ...said.flatMap((sound, index) =>
      Array(planned[index] * STEPS_PER_FRAME).fill(sound),
    ),
    ...edge,
  ]);
  const isVoiced = step => [-1, 0, 1].some(near => steps[step + near]?.voiced);
  // Kokoro sounds each symbol during the frames of the one before it.
  const frames = [
    EDGE_FRAMES + planned[0],
    ...planned.slice(1),
    EDGE_FRAMES,
    0,
    0,
  ];

  let frame = EDGE_FRAMES;
  return {
    symbols: ['$', ...said.map(sound => sound.symbol), '.', '$'],
    blends: ['$', ...said.map(({ symbol, blend = symbol }) => blend), '.', '$'],
    frames,
    pitch: smooth(semitonesOf(steps), PITCH_SMOOTHING_STEPS).map(
      (semitones, step) =>
        isVoiced(step) ? baseHz * 2 ** (semitones / 12) : 0,
    ),
    energy: smooth(
      steps.map(sound => sound.energy),
      ENERGY_SMOOTHING_STEPS,
    ),
    placed: said.map(({ token, tone }, index) => ({
      token,
      tone,
      from: frame,
      to: (frame += planned[index]),
    })),
    from: 0,
    to: steps.length / STEPS_PER_FRAME,
  };
}
