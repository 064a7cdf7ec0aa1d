import { fileURLToPath } from 'node:url';
import { SPEECH_RATE } from '../../../core/wav.js';
import { floats, integers, openSession } from '../onnx/session.js';
import { evenLevel, secondsOf } from './samples.js';

const MODEL = '@ricky0123/vad-web/dist/silero_vad_v6.onnx';
const FRAME = 512;
const CONTEXT = 64;
const FRAME_SEC = FRAME / SPEECH_RATE;

// A span reaches as far as the chance of speech stays above MAYBE, and counts
// only if it is SURE for a moment. Quiet beginnings and endings are thus kept.
const MAYBE = 0.2;
const SURE = 0.5;
const LEAST_SURE_FRAMES = 2;
export const SHORTEST_PAUSE_SEC = 0.15;

/** Stretches of speech, `{start, end}` in seconds, from each frame's chance of speech. */
export function speechSpans(chances, durationSec) {
  const spans = [];
  chances.forEach((chance, frame) => {
    if (chance < MAYBE) {
      return;
    }
    const start = frame * FRAME_SEC;
    if (!(start - spans.at(-1)?.end < SHORTEST_PAUSE_SEC)) {
      spans.push({ start, sure: 0 });
    }
    const span = spans.at(-1);
    span.end = Math.min(durationSec, start + FRAME_SEC);
    span.sure += chance >= SURE ? 1 : 0;
  });
  return spans
    .filter(span => span.sure >= LEAST_SURE_FRAMES)
    .map(({ start, end }) => ({ start, end }));
}

/** Silero's detector, as a function from samples to spans of speech. */
export async function openVoiceActivity() {
  const path = fileURLToPath(import.meta.resolve(MODEL));
  const session = await openSession(path, { threads: 1 });
  const sr = integers([SPEECH_RATE]);

  return async function findSpeech(samples) {
    const frames = Math.ceil(samples.length / FRAME);
    const padded = new Float32Array(CONTEXT + frames * FRAME);
    padded.set(evenLevel(samples), CONTEXT);
    const chances = [];
    let state = floats(new Float32Array(2 * 128), 2, 1, 128);
    for (let at = 0; at < frames * FRAME; at += FRAME) {
      const input = floats(
        padded.subarray(at, at + CONTEXT + FRAME),
        1,
        CONTEXT + FRAME,
      );
      const { output, stateN } = await session.run({ input, state, sr });
      chances.push(output.data[0]);
      state = stateN;
    }
    return speechSpans(chances, secondsOf(samples));
  };
}
