import { SPEECH_RATE } from '../../../../core/wav.js';
import { loudnessOf } from '../level.js';

const BEAT_SEC = 0.5;
const ROOTS = [220, 175, 262, 196];
const TUNE = [2, 2.25, 2.52, 3, 2.52, 2.25, 3.36, 3, 2.67, 2, 1.89];

// The first harmonics of a string, `since` it was plucked.
const plucked = (pitch, since, fading) =>
  [1, 2, 3, 4].reduce(
    (sum, n) => sum + Math.sin(2 * Math.PI * n * pitch * since) / n,
    0,
  ) * Math.exp(-fading * since);

/** `length` samples of chords, bass, a tune and a cymbal, at this `loudness`. */
export function music(length, loudness = 0.05) {
  const samples = Float32Array.from({ length }, (_, i) => {
    const time = i / SPEECH_RATE;
    const [beat, half] = [time % BEAT_SEC, time % (BEAT_SEC / 2)];
    const root = ROOTS[Math.floor(time / (4 * BEAT_SEC)) % ROOTS.length];
    const note = TUNE[Math.floor(time / (BEAT_SEC / 2)) % TUNE.length];
    const hiss = (Math.sin(i) * 1e4) % 1;
    return (
      [0.5, 1, 1.26, 1.5].reduce(
        (sum, n) => sum + plucked(n * root, beat, 3),
        0,
      ) +
      plucked(note * root, half, 6) +
      hiss * Math.exp(-30 * half)
    );
  });
  const gain = loudness / loudnessOf(samples);
  return samples.map(value => value * gain);
}

/** `speech` with music under it that is just as loud. */
export function underMusic(speech) {
  const backing = music(speech.length, loudnessOf(speech));
  return speech.map((value, i) => (value + backing[i]) / 2);
}
