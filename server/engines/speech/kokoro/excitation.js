/**
 * The buzz and breath that Kokoro's generator shapes into speech, as a spectrum.
 *
 * It is made here and not in the graph for three reasons: the ONNX export left
 * out the noise that the model was trained with; its Fourier transform is slow;
 * and each sample here depends only on its place in the utterance, so pieces
 * that are rendered apart meet in phase.
 */
import { FRAME_SAMPLES, SAMPLE_RATE, STEP_SAMPLES } from './timing.js';

const WINDOW = 20;
const HOP = 5;
const BINS = WINDOW / 2 + 1;
const SINE_LEVEL = 0.1;
const VOICED_NOISE = 0.003;
const UNVOICED_NOISE = SINE_LEVEL / 3;
const LOWEST_VOICED_HZ = 10;

const basis = wave =>
  Float64Array.from({ length: BINS * WINDOW }, (_, index) => {
    const angle = (2 * Math.PI * (index % WINDOW)) / WINDOW;
    return (
      (0.5 - Math.cos(angle) / 2) * wave(angle * Math.floor(index / WINDOW))
    );
  });
const REAL = basis(Math.cos);
// Exact zeros, so that the first and last bins' phase is 0 or π, never −π.
const IMAGINARY = basis(angle => -Math.sin(angle))
  .fill(0, 0, WINDOW)
  .fill(0, -WINDOW);

/** Near-Gaussian, with a deviation of 1: the sum of the four bytes of a hash. */
function noiseAt(sample) {
  let hash = Math.imul(sample + 1, 0x9e3779b1);
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  hash ^= hash >>> 16;
  const sum =
    (hash & 255) + ((hash >>> 8) & 255) + ((hash >>> 16) & 255) + (hash >>> 24);
  return (sum - 510) / 147.8;
}

function waveOf(pitch, { weights, bias }, first, length) {
  const pitchAt = sample =>
    pitch[Math.max(0, Math.floor(sample / STEP_SAMPLES))] ?? 0;
  // As in training, the phase runs half a step ahead of the voicing.
  const turnAt = sample =>
    (2 * Math.PI * pitchAt(sample + STEP_SAMPLES / 2)) / SAMPLE_RATE;
  const noiseWeight = Math.hypot(...weights);
  let phase = 0;
  for (let sample = -WINDOW; sample < first; sample++) {
    phase += turnAt(sample);
  }

  const wave = new Float64Array(length);
  for (let index = 0; index < length; index++) {
    const sample = first + index;
    const voiced = pitchAt(sample) > LOWEST_VOICED_HZ;
    let sum = 0;
    if (voiced) {
      // sin((k + 1)x) = 2 cos x · sin kx − sin((k − 1)x)
      const twiceCos = 2 * Math.cos(phase);
      let below = 0;
      let sine = Math.sin(phase);
      for (let harmonic = 0; harmonic < weights.length; harmonic++) {
        sum += weights[harmonic] * sine;
        const above = twiceCos * sine - below;
        below = sine;
        sine = above;
      }
    }
    const noise = noiseWeight * (voiced ? VOICED_NOISE : UNVOICED_NOISE);
    wave[index] = Math.tanh(bias + SINE_LEVEL * sum + noise * noiseAt(sample));
    phase += turnAt(sample);
  }
  return wave;
}

/**
 * Magnitudes, then phases, for the frames [from, to) of an utterance's `pitch`.
 * `mixer` holds the model's weight for each harmonic, and its bias.
 */
export function excitation(pitch, mixer, from, to) {
  const samples = (to - from) * FRAME_SAMPLES;
  const first = from * FRAME_SAMPLES - WINDOW / 2;
  const wave = waveOf(pitch, mixer, first, samples + WINDOW);
  const columns = samples / HOP + 1;
  const data = new Float32Array(2 * BINS * columns);

  for (let bin = 0; bin < BINS; bin++) {
    for (let column = 0; column < columns; column++) {
      let real = 0;
      let imaginary = 0;
      for (let n = 0; n < WINDOW; n++) {
        real += wave[column * HOP + n] * REAL[bin * WINDOW + n];
        imaginary += wave[column * HOP + n] * IMAGINARY[bin * WINDOW + n];
      }
      data[bin * columns + column] = Math.sqrt(real ** 2 + imaginary ** 2);
      data[(BINS + bin) * columns + column] = Math.atan2(imaginary, real);
    }
  }
  return { data, shape: [1, 2 * BINS, columns] };
}
