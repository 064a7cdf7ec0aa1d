import { Failure } from '../../../core/failures';
import { MAX_AUDIO_SEC } from '../../../core/limits';
import {
  segmentCountOf,
  segmentEndSec,
  segmentStartSec,
} from '../../../core/segmentGrid';
import { hasSound } from '../../../core/sound';
import { BYTES_PER_SAMPLE, SPEECH_RATE, encodeWav } from '../../../core/wav';
import { writeFile } from '../device/files';
import { addLocalSegment, endLocalJob, jobFolder } from '../jobs';
import { joinBytes } from './media';

export const BYTES_PER_SEC = SPEECH_RATE * BYTES_PER_SAMPLE;

/**
 * Cuts a job's audio on the segment grid and queues each segment. It carries on
 * after the segments that the job already has, so the first sample to add is
 * the one at `seconds`. Await each `add` before the next.
 *
 * `onCarry(index, pcm)` gets the start of the next segment, before the one that
 * has just been cut is queued.
 */
export async function openSegmentCutter({ db, path }, jobId, onCarry) {
  let { index } = await db.get(
    'SELECT count(*) AS "index" FROM segments WHERE jobId = ?',
    [jobId],
  );
  let blocks = [];
  let heldBytes = 0;

  const offsetOf = seconds =>
    (seconds - segmentStartSec(index)) * BYTES_PER_SEC;
  const seconds = () => segmentStartSec(index) + heldBytes / BYTES_PER_SEC;

  async function queue(pcm, last) {
    const file = `${jobFolder(jobId)}/${index}.wav`;
    const endSec = segmentStartSec(index) + pcm.length / BYTES_PER_SEC;
    await writeFile(path(file), encodeWav(pcm));
    await addLocalSegment(jobId, {
      index,
      path: file,
      endSec,
      last,
      isSilent: !hasSound(pcm),
    });
  }

  async function cut() {
    const held = joinBytes(blocks);
    const carried = held.slice(offsetOf(segmentStartSec(index + 1)));
    await onCarry?.(index + 1, carried);
    await queue(held.subarray(0, offsetOf(segmentEndSec(index))), false);
    index += 1;
    blocks = [carried];
    heldBytes = carried.length;
  }

  return {
    index: () => index,
    seconds,

    /** Audio past the longest allowed job is left out. */
    async add(pcm) {
      const kept = pcm.subarray(0, offsetOf(MAX_AUDIO_SEC) - heldBytes);
      blocks.push(kept);
      heldBytes += kept.length;
      while (segmentCountOf(seconds()) > index + 1) {
        await cut();
      }
    },

    /** Queues the last segment. No audio is made up where there is none. */
    async finish() {
      if (heldBytes === 0 && index === 0) {
        throw new Failure('file_unreadable');
      }
      await (heldBytes > 0
        ? queue(joinBytes(blocks), true)
        : endLocalJob(jobId));
    },
  };
}
