import { isCancelled, isWaiting, needsCredit } from '../../../core/failures';
import { segmentKey } from '../../../core/segmentGrid';
import { postSegment } from '../../api/jobs';
import { attachFile } from '../device/files';
import { refreshCredits } from '../queryClient';
import { withRetries } from '../retries';
import { readVocabulary } from '../vocabulary';
import { followJob } from './followJob';
import { countSegments, readJob, storedError, updateJob } from './jobStore';
import { storeSegment } from './serverChanges';

// One waits behind the one being heard, so the server never idles and Stop wastes little.
const MOST_AT_SERVER = 2;

async function formFor(run, job, { index, audioPath }) {
  const form = new FormData();
  form.append('idempotencyKey', segmentKey(job.id, index));
  form.append('language', job.language);
  if (index + 1 === job.segmentCount) {
    form.append('last', 'true');
  }
  form.append('vocabulary', JSON.stringify(await readVocabulary(run.db)));
  await attachFile(form, 'audio', {
    path: run.path(audioPath),
    name: `${index}.wav`,
    type: 'audio/wav',
  });
  return form;
}

async function send(run, job, segment) {
  const { db, signal } = run;
  const change = (columns, jobColumns) =>
    db.transaction(async tx => {
      await tx.update(
        'segments',
        { jobId: job.id, index: segment.index },
        columns,
      );
      await updateJob(tx, job.id, jobColumns);
    });
  try {
    await change({ status: 'uploading' });
    const answer = await withRetries(
      async () => postSegment(await formFor(run, job, segment), signal),
      {
        signal,
        attempts: segment.attempts,
        retryAt: segment.retryAt,
        onWait: ({ error, ...wait }) =>
          change({ ...wait, error: storedError(error) }),
      },
    );
    await db.transaction(async tx => {
      if (await readJob(job.id, tx)) {
        await storeSegment(tx, job.id, answer, true);
        await updateJob(tx, job.id, { accepted: true });
      }
    });
    refreshCredits();
  } catch (error) {
    if (isCancelled(error)) {
      throw error;
    }
    if (!isWaiting(error)) {
      await change({
        status: 'failed',
        retryAt: null,
        error: storedError(error),
      });
      return;
    }
    await change(
      { status: 'pending', retryAt: null },
      { needsCredit: needsCredit(error) },
    );
    if (!needsCredit(error)) {
      throw error;
    }
  }
}

/** Sends a recording's or an upload's segments in order, and stores their text. */
export async function runUploadJob(run, { id }) {
  const atServer = async () => (await countSegments(run.db, id)).transcribing;
  for (;;) {
    const job = await readJob(id, run.db);
    const running = await atServer();
    const next = await run.db.get(
      `SELECT * FROM segments WHERE jobId = ?
       AND status IN ('pending', 'uploading') ORDER BY "index" LIMIT 1`,
      [id],
    );
    if (next && !job.stopped && !job.needsCredit && running < MOST_AT_SERVER) {
      await send(run, job, next);
    } else if (running > 0) {
      await followJob(run, id, async () => (await atServer()) < running);
    } else {
      return;
    }
  }
}
