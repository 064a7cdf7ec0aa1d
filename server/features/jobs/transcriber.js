import { sql } from 'kysely';
import { MAX_VOCABULARY_TERMS } from '../../../core/limits.js';
import { segmentStartSec } from '../../../core/segmentGrid.js';
import { publicError, timedOut } from '../../plumbing/errors.js';
import { attemptHandler, nextRetry } from './attempts.js';
import { draftSender } from './drafts.js';
import { changeJob } from './jobChange.js';
import { selectSegments } from './lookups.js';
import { useSpare } from './schedule.js';

const QUIETLY = { announce: false };

// Resolves to the segment with its neighbours, as they are at this moment.
async function claimTurn(change, taskId, lease) {
  if (change.job.spareTask === taskId) {
    return useSpare(change);
  }
  const turn = await change
    .segments()
    .where('task', '=', taskId)
    .executeTakeFirst();
  if (!turn) {
    return undefined;
  }
  const { index } = turn;
  const around = await change
    .segments()
    .select(['file', 'language', 'vocabulary'])
    .where('index', 'in', [index - 1, index, index + 1])
    .execute();
  const at = offset => around.find(row => row.index === index + offset);
  // An upload may come before the one ahead of it. Both sides of that join must
  // then know, on every later attempt too, that it was made without a lead-in.
  const beganAlone = turn.beganAlone || !at(-1);
  await change.updateSegment(index, { lease, beganAlone }, QUIETLY);
  return {
    ...at(0),
    before: beganAlone ? undefined : at(-1),
    nextBeganAlone: at(1)?.beganAlone ?? false,
  };
}

function engineRequest({ storage }, job, segment) {
  const place = ({ index, file }) => ({
    audioPath: storage.audio(job.key, file),
    startSec: segmentStartSec(index),
  });
  const terms = [
    ...(segment.vocabulary ?? job.vocabulary),
    ...(job.video?.terms ?? []),
  ];
  return {
    ...place(segment),
    last: segment.last,
    language: segment.language,
    vocabulary: [...new Set(terms)].slice(0, MAX_VOCABULARY_TERMS),
    previous: segment.before ? place(segment.before) : null,
    nextBeganAlone: segment.nextBeganAlone,
    heardLanguages: job.heardLanguages,
    voiceModel: job.voiceModel,
  };
}

async function transcribe(context, { job, claimed: segment, signal, write }) {
  const deadline = AbortSignal.timeout(context.limits.attemptSec * 1000);
  const { text, words, voiceprints, language, voiceModel, phrases } =
    await context.engines.recognition
      .transcribe(engineRequest(context, job, segment), {
        signal: AbortSignal.any([signal, deadline]),
        onUpdate: draftSender(context, job.key, segment.index),
      })
      .catch(error => {
        throw deadline.aborted ? timedOut() : error;
      });
  await write(async change => {
    const chosen = change.job.voiceModel ?? voiceModel ?? null;
    change.set({ voiceModel: chosen });
    // Meanwhile another worker chose a voice model that this one cannot be
    // compared with. The segment keeps no result, and so runs again.
    const isStale = !job.voiceModel && voiceModel && voiceModel !== chosen;
    const result = { text, words, voiceprints, language };
    await change.endTurn(
      segment.index,
      isStale ? {} : { result, phrases, error: null, retryAt: null },
      QUIETLY,
    );
  });
}

// Later segments wait through the retries, so that text stays in order.
async function recordFailure(change, cause, { index, attempts: before }) {
  const error = publicError(cause, 'engine_failed', 'The recogniser failed.');
  const attempts = before + 1;
  const retry = nextRetry(change.context.limits, attempts);
  if (retry) {
    await change.endTurn(index, { attempts, error, retryAt: retry.at });
    await change.queueTurn(index, retry.delaySec);
  } else {
    await change.endTurn(index, { attempts }, QUIETLY);
    await change.fail(index, error);
  }
}

export const transcriber = context =>
  attemptHandler(context, {
    claim: claimTurn,
    holder: selectSegments,
    leaseColumn: 'lease',
    run: attempt => transcribe(context, attempt),
    onFailure: recordFailure,
  });

// Fails and refunds what a job has accepted, once no worker has come for it.
export async function failOverdueJobs(context) {
  const overdue = await context.db
    .selectFrom('segments')
    .innerJoin('jobs', 'key', 'jobKey')
    .select(['key', 'userId', 'task'])
    .where('deadline', '<', sql`now()`)
    .execute();
  for (const turn of overdue) {
    await changeJob(context, turn, async change => {
      const accepted = change.job
        ? await change.segmentsThatAre('transcribing')
        : [];
      if (accepted.some(({ task }) => task === turn.task)) {
        for (const { index } of accepted.filter(({ heard }) => !heard)) {
          await change.fail(index, timedOut());
        }
      }
    });
  }
}
