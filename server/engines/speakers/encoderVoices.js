import { fileURLToPath } from 'node:url';
import { SAME_SPEAKER_COSINE } from '../../../core/speakers.js';
import { openSafetensors } from '../onnx/safetensors.js';
import { ENCODER_VOICES } from './catalogue.js';

const PROJECTION = fileURLToPath(
  new URL('projection.safetensors', import.meta.url),
);
// Word times are not exact, and the briefest phrase still needs frames.
const MARGIN_SEC = 0.04;
const SAME_DISTANCE = 2;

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

/**
 * One room moves all its voices the same way, which would raise a plain cosine between them.
 * With each coordinate as an angle, the cosine depends only on the difference of two points.
 */
function voiceprintOf(point) {
  const turn =
    Math.acos(SAME_SPEAKER_COSINE) * Math.sqrt(point.length / SAME_DISTANCE);
  return point
    .flatMap(value => [Math.cos(value * turn), Math.sin(value * turn)])
    .map(value => value / Math.sqrt(point.length));
}

/** Voices from the mean output of Whisper turbo's eighth encoder layer. */
export function openEncoderVoices() {
  const file = openSafetensors(PROJECTION);
  const [centre, directions] = ['centre', 'directions'].map(file.read);
  file.close();
  const [size, width] = directions.shape;

  function pointOf({ states }, phrase) {
    const mean = (states && meanState(states, phrase)) ?? centre.data;
    return Array.from({ length: size }, (_, row) =>
      mean.reduce(
        (sum, value, i) =>
          sum + (value - centre.data[i]) * directions.data[row * width + i],
        0,
      ),
    );
  }

  // The projection is scaled to make the noise 1.
  return {
    id: ENCODER_VOICES.id,
    pointOf,
    voiceprintOf,
    sameDistance: SAME_DISTANCE,
    mostDistance: 2.6,
    noise: 1,
  };
}
