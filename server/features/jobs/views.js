// Jobs and segments as the API shows them.
import { jobPrice } from '../../../core/prices.js';
import { segmentStartSec } from '../../../core/segmentGrid.js';
import { jobStatus } from '../../../core/statuses.js';
import { selectSegments } from './lookups.js';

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
    platform: job.video?.platform ?? null,
    videoId: job.video?.id ?? null,
    url: job.video?.url ?? null,
    price: job.durationSec === null ? null : jobPrice(job.durationSec),
    doneCount: done,
    stopped: job.stopped,
    active: downloading || job.turnTask !== null,
    error: job.downloadError,
    retryAt: job.downloadRetryAt,
  };
}

export const showSegment = segment => ({
  index: segment.index,
  startSec: segmentStartSec(segment.index),
  endSec: segment.endSec,
  status: segment.status,
  ...(segment.result ?? {
    text: '',
    words: [],
    voiceprints: [],
    language: null,
  }),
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
  selectSegments(db, job.key)
    .selectAll()
    // A cursor from the future means that the database was restored.
    .where('cursor', '>', after > job.cursor ? 0 : after)
    .where('cursor', '<=', job.cursor)
    .orderBy('cursor');
