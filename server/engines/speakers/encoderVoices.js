import { SAME_SPEAKER_COSINE } from '../../../core/speakers.js';
import { ENCODER_VOICES } from './catalogue.js';
import { openProjection } from './projection.js';

// Word times are not exact, and the briefest phrase still needs frames.
const MARGIN_SEC = 0.04;
// The squared distance at which two voiceprints have the app's threshold as their cosine.
const MATCHING_DISTANCE = 2;

export function meanState({ data, width, times }, { start, end }) {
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
    Math.acos(SAME_SPEAKER_COSINE) *
    Math.sqrt(point.length / MATCHING_DISTANCE);
  return point
    .flatMap(value => [Math.cos(value * turn), Math.sin(value * turn)])
    .map(value => value / Math.sqrt(point.length));
}

/** Voices from the mean output of Whisper turbo's eighth encoder layer. */
export function openEncoderVoices() {
  const project = openProjection('projection');
  return {
    ...ENCODER_VOICES,
    pointOf: ({ states }, phrase) =>
      project(states && meanState(states, phrase)),
    voiceprintOf,
  };
}
