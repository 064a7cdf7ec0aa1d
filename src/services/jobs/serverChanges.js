import { refreshCredits } from '../queryClient';
import { storedError, updateJob } from './jobStore';
import { storeLines } from '../transcript/lineStore';

const SETTLED = ['done', 'failed'];
const timeOf = date => (date ? Date.parse(date) : null);

/** Call inside a transaction. `isAnswer`: this is the reply to our own upload. */
export async function storeSegment(tx, jobId, segment, isAnswer = false) {
  const key = { jobId, index: segment.index };
  const stored = await tx.get(
    'SELECT status, audioPath FROM segments WHERE jobId = ? AND "index" = ?',
    [jobId, segment.index],
  );
  const isUploaded = Boolean(stored?.audioPath);
  const awaitsUpload = isUploaded && stored.status !== 'transcribing';
  // A replay must not undo an edit, nor old news a retry that is still to be sent.
  if (
    stored?.status === 'done' ||
    (awaitsUpload && !isAnswer && segment.status !== 'done')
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

const linkColumns = (job, stored) => ({
  accepted: true,
  // The first answer brings the title; after that it is the person's to change.
  title: stored.accepted ? stored.title : job.title || stored.title,
  sourceUrl: job.url ?? stored.sourceUrl,
  durationSec: job.durationSec,
  segmentCount: job.segmentCount,
  active: job.active,
  needsCredit: job.needsCredit,
  stopped: job.stopped,
  attempts: 0,
  retryAt: timeOf(job.retryAt),
  error: storedError(job.error),
});

/** Saves what the server said together with its cursor, so neither is ever ahead. */
export async function storeChanges(db, jobId, { job, segments, cursor }) {
  await db.transaction(async tx => {
    const stored = await tx.get('SELECT * FROM jobs WHERE id = ?', [jobId]);
    if (!stored || cursor < stored.cursor) {
      return;
    }
    for (const segment of segments) {
      await storeSegment(tx, jobId, segment);
    }
    await updateJob(tx, jobId, {
      cursor,
      ...(stored.source === 'link' && linkColumns(job, stored)),
    });
  });
  if (segments.length > 0) {
    refreshCredits();
  }
}
