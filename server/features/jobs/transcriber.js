import { sql } from 'kysely';
import { segmentStartSec } from '../../../core/segmentGrid.js';
import { publicError, timedOut } from '../../plumbing/errors.js';
import { attemptHandler, nextRetry } from './attempts.js';
import { changeJob } from './jobChange.js';
import { findSegment } from './lookups.js';

async function engineRequest({ db, storage }, job) {
  const segment = await findSegment(db, job.key, job.turnIndex);
  const before = await findSegment(db, job.key, job.turnIndex - 1);
  const place = ({ index, file }) => ({
    audioPath: storage.audio(job.key, file),
    startSec: segmentStartSec(index),
  });
  return {
    ...place(segment),
    last: segment.last,
    language: segment.language,
    vocabulary: segment.vocabulary ?? job.vocabulary,
    previous: before ? { ...place(before), carry: before.carry } : null,
    voiceModel: job.voiceModel,
  };
}

async function transcribe(context, { job, signal, write }) {
  const request = await engineRequest(context, job);
  const deadline = AbortSignal.timeout(context.limits.attemptSec * 1000);
  const { text, words, voiceprints, language, voiceModel, carry } =
    await context.engines.recognition
      .transcribe(request, { signal: AbortSignal.any([signal, deadline]) })
      .catch(error => {
        throw deadline.aborted ? timedOut() : error;
      });
  await write(async change => {
    await change.updateSegment(job.turnIndex, {
      status: 'done',
      result: { text, words, voiceprints, language },
      carry,
      error: null,
      retryAt: null,
    });
    change.set({ voiceModel: job.voiceModel ?? voiceModel ?? null });
    change.endTurn();
  });
}

// Later segments wait through the retries, so that text stays in order.
async function recordFailure({ limits }, change, cause) {
  const error = publicError(cause, 'engine_failed', 'The recogniser failed.');
  const segment = await change
    .segments()
    .where('index', '=', change.job.turnIndex)
    .executeTakeFirstOrThrow();
  const attempts = segment.attempts + 1;
  const retry = nextRetry(limits, attempts);
  change.endTurn();
  if (!retry) {
    await change.fail(segment.index, error, { attempts });
    return;
  }
  await change.updateSegment(segment.index, {
    attempts,
    error,
    retryAt: retry.at,
  });
  await change.queueTurn(segment.index, retry.delaySec);
}

export const transcriber = context =>
  attemptHandler(context, {
    kind: 'turn',
    run: attempt => transcribe(context, attempt),
    onFailure: (change, error) => recordFailure(context, change, error),
  });

// Fails and refunds what a job has accepted, once no worker has come for it.
export async function failOverdueJobs(context) {
  const overdue = await context.db
    .selectFrom('jobs')
    .select(['key', 'userId', 'turnTask'])
    .where('turnDeadline', '<', sql`now()`)
    .execute();
  for (const job of overdue) {
    await changeJob(context, job, async change => {
      if (change.job?.turnTask !== job.turnTask) {
        return;
      }
      const accepted = await change
        .segments()
        .where('status', '=', 'transcribing')
        .execute();
      for (const { index } of accepted) {
        await change.fail(index, timedOut());
      }
      change.endTurn();
    });
  }
}
