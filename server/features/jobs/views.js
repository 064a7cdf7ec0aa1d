// Jobs and segments as the API shows them.
import { jobPrice } from '../../../core/prices.js';
import { segmentStartSec } from '../../../core/segmentGrid.js';
import { jobStatus } from '../../../core/statuses.js';
import { segmentsToShow } from './lookups.js';

/**
 * @typedef {object} Word
 * @property {string} w with its punctuation, and any space before it
 * @property {number} start in seconds from the start of the job, as is `end`
 * @property {number} end
 * @property {number} voice an index into its segment's voiceprints
 * @property {true} [doubt] the recogniser was unsure of it
 *
 * @typedef {object} Segment a row of `segments`: half a minute of a job's audio
 * @property {'pending'|'transcribing'|'done'|'failed'} status `pending` is stored
 *   but not paid for. `transcribing` is accepted: it waits for a turn, or has one
 *   (`task`), or is running (`lease`), or has a result that waits for earlier ones
 * @property {?{text: string, words: Word[], voiceprints: number[][], language: ?string}} result
 * @property {?number} cursor the job's cursor at its last change that clients saw
 *
 * @typedef {object} Job a row of `jobs`: one link, recording or file
 * @property {string} key names it on the server; `id` is its owner's name for it
 * @property {?string} videoKey the same in all jobs for one video
 * @property {Object<string, number>} tally its segments, counted by status
 * @property {boolean} endKnown until then, `segmentCount` is the platform's word
 * @property {?number} frontIndex the lowest segment that is still to be heard
 * @property {number} cursor counts the changes that clients are told of
 */

const NOTHING_HEARD = { text: '', words: [], voiceprints: [], language: null };

/** @param {Job} job */
export function showJob(job) {
  const { done = 0, failed = 0, transcribing = 0, pending = 0 } = job.tally;
  const downloading = job.downloadTask !== null;
  return {
    id: job.id,
    source: job.source,
    title: job.video?.title ?? null,
    durationSec: job.durationSec,
    segmentCount: job.segmentCount,
    status: jobStatus({
      total: job.endKnown ? job.segmentCount : null,
      done,
      failed,
      working: transcribing,
      waiting: pending + Number(downloading),
      broken: job.downloadError !== null,
    }),
    needsCredit: job.needsCredit,
    language: job.language,
    channel: job.video?.channel ?? null,
    platform: job.video?.platform ?? null,
    videoId: job.video?.id ?? null,
    url: job.video?.url ?? null,
    price: job.durationSec === null ? null : jobPrice(job.durationSec),
    charged: job.charged,
    doneCount: done,
    stopped: job.stopped,
    active: downloading || transcribing > 0,
    error: job.downloadError,
    retryAt: job.downloadRetryAt,
    createdAt: job.createdAt,
  };
}

/** @param {Segment} segment */
export const showSegment = segment => ({
  index: segment.index,
  startSec: segmentStartSec(segment.index),
  endSec: segment.endSec,
  status: segment.status,
  ...(segment.status === 'done' ? segment.result : NOTHING_HEARD),
  attempts: segment.attempts,
  retryAt: segment.retryAt,
  error: segment.error,
});

/**
 * Selects the segments that changed after the cursor, oldest change first.
 * Those changed since `job` was read are left for the next call, so that the
 * job's cursor never skips one.
 */
export const changedSegments = (db, job, after) =>
  segmentsToShow(db, job.key)
    // A cursor from the future means that the database was restored.
    .where('cursor', '>', after > job.cursor ? 0 : after)
    .where('cursor', '<=', job.cursor)
    .orderBy('cursor');
