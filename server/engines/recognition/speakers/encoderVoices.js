import { fileURLToPath } from 'node:url';
import { openSafetensors } from '../../onnx/safetensors.js';
import { ENCODER_VOICES } from './catalogue.js';

const PROJECTION = fileURLToPath(
  new URL('projection.safetensors', import.meta.url),
);
// Word times are not exact, and the briefest phrase still needs frames.
const MARGIN_SEC = 0.04;

function meanState({ data, width, times }, { start, end }) {
  const sum = new Float64Array(width);
  let frames = 0;
  times.forEach((time, frame) => {
    if (time >= start - MARGIN_SEC && time <= end + MARGIN_SEC) {
      frames++;
      for (let i = 0; i < width; i++) {
        sum[i] += data[frame * width + i];
      }
    }
  });
  return frames ? sum.map(value => value / frames) : null;
}

/** Voiceprints from the mean output of Whisper turbo's eighth encoder layer. */
export function openEncoderVoices() {
  const file = openSafetensors(PROJECTION);
  const [centre, directions] = ['centre', 'directions'].map(file.read);
  file.close();
  const [size, width] = directions.shape;

  function embed({ states }, phrase) {
    const mean = states?.width === width && meanState(states, phrase);
    if (!mean) {
      return null;
    }
    return Array.from({ length: size }, (_, row) =>
      mean.reduce(
        (sum, value, i) =>
          sum + (value - centre.data[i]) * directions.data[row * width + i],
        0,
      ),
    );
  }

  return { id: ENCODER_VOICES.id, size, embed, sameCosine: 0.7, noiseSec: 0.7 };
}
