// Two segments meet at a moment that each works out for itself from the same
// samples, so neither waits for the other's text.
import { OVERLAP_SEC, SEGMENT_SEC } from '../../../core/segmentGrid.js';
import { quietestAt, sampleAt, secondsOf } from '../audio/samples.js';
import { gapsOf } from '../audio/spans.js';

/** How much of a segment's end decides its join. The detector needs a run-up. */
export const ENDING_SEC = 5;
const EARLIEST_JOIN_SEC = 2.5;
// A cut-off word can pass for silence, and the next segment needs a moment before its first.
const LATEST_JOIN_SEC = 0.1;
const AMPLE_PAUSE_SEC = 0.5;

/** Whether another segment follows. A short one has no next. */
export const isFollowed = (last, durationSec) =>
  !last && durationSec > SEGMENT_SEC - 0.01;

function bestPause(spans, from, to) {
  return gapsOf(spans, from, to)
    .map(({ start, end }) => ({
      start: Math.max(start, end - AMPLE_PAUSE_SEC),
      end,
      length: Math.min(AMPLE_PAUSE_SEC, end - start),
    }))
    .reduce(
      (best, pause) => (best?.length > pause.length ? best : pause),
      null,
    );
}

/**
 * How many seconds before the end of `samples` the next segment takes over: in
 * the best pause, or else where speech is quietest.
 */
export async function joinBeforeEnd(samples, findSpeech) {
  const ending = samples.subarray(-sampleAt(ENDING_SEC));
  const end = secondsOf(ending);
  const range = [Math.max(0, end - EARLIEST_JOIN_SEC), end - LATEST_JOIN_SEC];
  const pause = bestPause(await findSpeech(ending), ...range);
  const at = pause
    ? (pause.start + pause.end) / 2
    : quietestAt(ending, ...range);
  return end - at;
}

/** The same for two segments that share only the `overlap`. */
export const joinInOverlap = overlap =>
  OVERLAP_SEC - quietestAt(overlap, 0, OVERLAP_SEC);
