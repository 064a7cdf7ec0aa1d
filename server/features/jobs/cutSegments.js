import { MAX_AUDIO_SEC } from '../../../core/limits.js';
import {
  FREE_TAIL_SEC,
  segmentEndSec,
  segmentStartSec,
} from '../../../core/segmentGrid.js';
import { BYTES_PER_SAMPLE, SPEECH_RATE } from '../../../core/wav.js';
import { ApiError } from '../../plumbing/errors.js';

const BYTES_PER_SEC = SPEECH_RATE * BYTES_PER_SAMPLE;

/**
 * Cuts a stream of PCM on the segment grid, yielding `{index, pcm, endSec,
 * last}`. A segment comes once the audio has run far enough past it to show
 * that it is not the last. If the stream throws, the unfinished one is dropped.
 */
export async function* cutSegments(chunks) {
  let index = 0;
  let held = [];
  let heldBytes = 0;
  const offsetOf = seconds =>
    (seconds - segmentStartSec(index)) * BYTES_PER_SEC;

  for await (const chunk of chunks) {
    held.push(chunk);
    heldBytes += chunk.length;
    while (heldBytes >= offsetOf(segmentEndSec(index) + FREE_TAIL_SEC)) {
      const endSec = segmentEndSec(index);
      if (endSec > MAX_AUDIO_SEC) {
        throw new ApiError(422, 'video_too_long', 'The video is over 3 hours.');
      }
      const audio = Buffer.concat(held);
      yield {
        index,
        endSec,
        pcm: audio.subarray(0, offsetOf(endSec)),
        last: false,
      };
      held = [audio.subarray(offsetOf(segmentStartSec(index + 1)))];
      heldBytes = held[0].length;
      index += 1;
    }
  }

  const pcm = Buffer.concat(held, heldBytes - (heldBytes % BYTES_PER_SAMPLE));
  if (pcm.length === 0) {
    throw new ApiError(422, 'no_audio', 'The video has no sound.');
  }
  const endSec = segmentStartSec(index) + pcm.length / BYTES_PER_SEC;
  yield { index, endSec, pcm, last: true };
}
