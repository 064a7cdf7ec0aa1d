import { join } from 'node:path';
import { SPEECH_RATE } from '../../../core/wav.js';
import { floats, integers, openSession } from '../onnx/session.js';
import { SILERO } from './catalogue.js';
import { evenLevel, liftQuiet, loudnessOf } from './level.js';
import { joinSamples, samplesIn, secondsOf } from './samples.js';
import {
  gapsOf,
  inOrder,
  lengthOf,
  mergeSpans,
  speechSeconds,
} from './spans.js';

const FRAME = 512;
const CONTEXT = 64;
const FRAME_SEC = FRAME / SPEECH_RATE;

// A span reaches as far as the chance of speech stays above MAYBE, and counts
// only if it is SURE for a moment. Quiet beginnings and endings are thus kept.
const MAYBE = 0.2;
const SURE = 0.5;
const LEAST_SURE_SEC = 1.5 * FRAME_SEC;
// Raising quiet speakers raises clicks and breaths too, which are shorter than this.
const LEAST_RAISED_SEC = 0.45;
// Silero misses speech under any sound this loud beside the speech that it found.
const MASKING_SHARE = 0.2;
const LEAST_MASKING = 0.003;

/** Stretches of speech, `{start, end}` in seconds, from each frame's chance of speech. */
export function speechSpans(chances, durationSec) {
  const above = least =>
    chances.flatMap((chance, frame) => {
      const start = frame * FRAME_SEC;
      const end = Math.min(durationSec, start + FRAME_SEC);
      return chance < least ? [] : { start, end };
    });
  const sure = above(SURE);
  return mergeSpans(above(MAYBE)).filter(
    ({ start, end }) => speechSeconds(sure, start, end) > LEAST_SURE_SEC,
  );
}

/** The `plain` spans, and those of the `raised` audio that add more than a click to them. */
export function withRaised(plain, raised) {
  const added = span =>
    lengthOf([span]) - speechSeconds(plain, span.start, span.end);
  return mergeSpans([
    ...plain,
    ...raised.filter(span => added(span) >= LEAST_RAISED_SEC),
  ]);
}

/** `spans` with an `unsure` one for each pause that is loud enough to hide speech. */
export function withMasked(samples, spans) {
  const speech = joinSamples(spans.map(span => samplesIn(samples, span)));
  const masking = Math.max(LEAST_MASKING, MASKING_SHARE * loudnessOf(speech));
  const masked = gapsOf(spans, 0, secondsOf(samples))
    .filter(gap => loudnessOf(samplesIn(samples, gap)) > masking)
    .map(gap => ({ ...gap, unsure: true }));
  return inOrder([...spans, ...masked]);
}

/** Silero's detector, as a function from samples to spans of speech. */
export async function openVoiceActivity(folder) {
  const path = join(folder, SILERO.files[0].path);
  const session = await openSession(path, { threads: 1 });
  const sr = integers([SPEECH_RATE]);

  return async function findSpeech(samples) {
    // Raising finds quiet speakers, but also raises music over the speech in it.
    const versions = [samples, liftQuiet(samples)].map(version =>
      joinSamples([
        new Float32Array(CONTEXT),
        evenLevel(version),
        new Float32Array(FRAME),
      ]),
    );
    const rows = versions.length;
    const chances = versions.map(() => []);
    let state = floats(new Float32Array(2 * rows * 128), 2, rows, 128);
    for (let at = 0; at < samples.length; at += FRAME) {
      const frames = versions.map(all =>
        all.subarray(at, at + CONTEXT + FRAME),
      );
      const input = floats(joinSamples(frames), rows, CONTEXT + FRAME);
      const { output, stateN } = await session.run({ input, state, sr });
      chances.forEach((own, row) => own.push(output.data[row]));
      state = stateN;
    }
    return withRaised(
      ...chances.map(own => speechSpans(own, secondsOf(samples))),
    );
  };
}
