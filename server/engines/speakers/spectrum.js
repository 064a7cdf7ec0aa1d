import FFT from 'fft.js';
import { SPEECH_RATE } from '../../../core/wav.js';

const BANDS = 40;
const SIZE = 512;
const FRAME = 400;
const HOP = 160;
const [LOW_HZ, HIGH_HZ] = [60, 7600];

const fft = new FFT(SIZE);
const HANN = Float64Array.from(
  { length: FRAME },
  (_, i) => Math.sin((Math.PI * i) / (FRAME - 1)) ** 2,
);
const melOf = hertz => Math.log(1 + hertz / 700);
// Each frequency's place among the bands: 2.25 gives three quarters to band 2, and the rest to band 3.
const PLACES = Array.from(
  { length: SIZE / 2 },
  (_, bin) =>
    ((BANDS + 1) * (melOf((bin * SPEECH_RATE) / SIZE) - melOf(LOW_HZ))) /
    (melOf(HIGH_HZ) - melOf(LOW_HZ)),
);

/** The mean log-mel spectrum of some speech, whatever its level. Loud frames count for more. */
export function meanSpectrum(samples) {
  const frame = new Float64Array(SIZE);
  const waves = new Float64Array(2 * SIZE);
  const sums = new Float64Array(BANDS);
  let weights = 0;
  for (let at = 0; at + FRAME <= samples.length; at += HOP) {
    HANN.forEach((gain, i) => (frame[i] = gain * samples[at + i]));
    fft.realTransform(waves, frame);
    const bands = new Float64Array(BANDS + 3);
    let energy = 0;
    PLACES.forEach((place, bin) => {
      if (place >= 0 && place < BANDS + 1) {
        const power = waves[2 * bin] ** 2 + waves[2 * bin + 1] ** 2;
        bands[Math.floor(place)] += power * (1 - (place % 1));
        bands[Math.floor(place) + 1] += power * (place % 1);
        energy += power;
      }
    });
    const weight = Math.sqrt(energy);
    // Without a floor, bands that a codec has emptied would swing widely.
    const floor = 1e-6 * energy + 1e-12;
    sums.forEach(
      (_, i) => (sums[i] += weight * Math.log(bands[i + 1] + floor)),
    );
    weights += weight;
  }
  const level = sums.reduce((a, b) => a + b) / BANDS;
  return Array.from(sums, sum => (sum - level) / (weights || 1));
}
