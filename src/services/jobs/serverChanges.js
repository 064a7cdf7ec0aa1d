import { dropDrafts } from '../../stores/drafts';
import { refreshCredits } from '../queryClient';
import { storedError } from '../runner';
import { storeLines } from '../transcript/lineStore';
import { isFollowed, updateJob } from './jobStore';

const SETTLED = ['done', 'failed'];
const timeOf = date => (date ? Date.parse(date) : null);

async function storeSegment(tx, jobId, segment) {
  const key = { jobId, index: segment.index };
  const stored = await tx.get(
    'SELECT status, audioPath FROM segments WHERE jobId = ? AND "index" = ?',
    [jobId, segment.index],
  );
  const isUploaded = Boolean(stored?.audioPath);
  const awaitsUpload = isUploaded && stored.status === 'pending';
  // A replay must not undo an edit, nor old news a retry that is still to be sent.
  if (
    stored?.status === 'done' ||
    (awaitsUpload && segment.status !== 'done')
  ) {
    return;
  }
  const columns = {
    status:
      isUploaded && !SETTLED.includes(segment.status)
        ? 'transcribing'
        : segment.status,
    attempts: segment.attempts,
    retryAt: timeOf(segment.retryAt),
    error: storedError(segment.error),
  };
  const { startSec, endSec } = segment;
  await (stored
    ? tx.update('segments', key, columns)
    : tx.insert('segments', { ...key, startSec, endSec, ...columns }));
  if (segment.status === 'done') {
    await storeLines(tx, jobId, segment);
  }
}

/** For a job whose audio is not this device's to send: a link's, or another device's. */
export const followedColumns = job => ({
  accepted: true,
  channel: job.channel,
  durationSec: job.durationSec,
  segmentCount: job.segmentCount,
  active: job.active,
  needsCredit: job.needsCredit,
  stopped: job.stopped,
  retryAt: timeOf(job.retryAt),
  error: storedError(job.error),
});

const linkColumns = (job, stored) => ({
  // The link stands in for a title until the server or the person gives one.
  title: (stored.title === stored.sourceUrl && job.title) || stored.title,
  sourceUrl: job.url ?? stored.sourceUrl,
});

/** Saves what the server said together with its cursor, so neither is ever ahead. */
export async function storeChanges(db, jobId, { job, segments, cursor }) {
  const isCharged = await db.transaction(async tx => {
    const stored = await tx.get('SELECT * FROM jobs WHERE id = ?', [jobId]);
    if (!stored || cursor < stored.cursor) {
      return false;
    }
    for (const segment of segments) {
      await storeSegment(tx, jobId, segment);
    }
    await updateJob(tx, jobId, {
      cursor,
      charged: job.charged,
      ...(isFollowed(stored) && followedColumns(job)),
      ...(stored.source === 'link' && linkColumns(job, stored)),
    });
    return job.charged !== stored.charged;
  });
  dropDrafts(
    jobId,
    segments
      .filter(({ status }) => SETTLED.includes(status))
      .map(({ index }) => index),
  );
  if (isCharged) {
    refreshCredits();
  }
}
