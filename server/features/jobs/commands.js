// What a person can ask of a job. Each resolves to the job's row.
import { isFreeTail, minuteOfSegment } from '../../../core/prices.js';
import { assertEngineReady } from '../../plumbing/errors.js';
import { NEXT_STAMP } from '../backup/stamps.js';
import { eraseJobRequests } from '../paidRequests/records.js';
import { ownedKey, remove } from '../../plumbing/storage/files.js';
import { chargeMinute, refundSegment } from './charges.js';
import { changeJob, changeJobIn } from './jobChange.js';
import { requireJob } from './lookups.js';
import { bequeathMinutes, segmentsOfVideo } from './sameVideo.js';

function changeKnownJob(context, userId, jobId, apply) {
  const key = ownedKey(userId, jobId);
  return changeJob(context, { userId, key }, async change => {
    if (!change.job) {
      await requireJob(change.trx, key);
    }
    await apply(change);
    return change.job;
  });
}

// Naming segments leaves a stopped job stopped, so that the rest costs nothing.
export const retryJob = (context, userId, jobId, indexes) =>
  changeKnownJob(context, userId, jobId, async change => {
    assertEngineReady('recognition', context.recognitionStatus());
    change.set({ needsCredit: false });
    for (const segment of await change.segmentsThatAre('failed')) {
      if (!indexes || indexes.includes(segment.index)) {
        await change.offer(segment);
      }
    }
    if (indexes) {
      return;
    }
    const { downloadTask, downloadRetryAt } = change.job;
    change.set({ stopped: false });
    if (downloadTask === null || downloadRetryAt !== null) {
      change.endDownload({ downloadAttempts: 0 });
    }
  });

// Accepted segments finish: to refund them would make their retry free.
export const stopJob = (context, userId, jobId) =>
  changeKnownJob(context, userId, jobId, async change => {
    const { source, endKnown, tally } = change.job;
    if (source === 'link' && (!endKnown || tally.pending)) {
      change.endDownload({ stopped: true, needsCredit: false });
    }
  });

// Another job for the video may have been riding on the refunded minute.
async function passChargeOn({ context, trx, job }, minute) {
  const rider = await segmentsOfVideo(trx, job)
    .select(['key', 'index'])
    .where('key', '<>', job.key)
    .where('index', 'in', [2 * minute, 2 * minute + 1])
    .where('status', 'in', ['transcribing', 'done'])
    .orderBy('index')
    .executeTakeFirst();
  if (rider) {
    await changeJobIn(context, trx, rider.key, change =>
      chargeMinute(change, rider.index, minute),
    );
  }
}

// A minute is refunded only if none of its text was given.
async function settleCharges(change) {
  const done = await change.segmentsThatAre('done');
  const given = new Set(done.map(({ index }) => minuteOfSegment(index)));
  for (const segment of await change.segmentsThatAre('transcribing')) {
    const minute = minuteOfSegment(segment.index - Number(isFreeTail(segment)));
    if (!given.has(minute) && (await refundSegment(change, segment.index))) {
      await passChargeOn(change, minute);
    }
  }
  if (change.job.videoKey) {
    await bequeathMinutes(change, Math.max(-1, ...given) + 1);
  }
}

export async function deleteJob(context, userId, jobId) {
  const { signals, storage } = context;
  const key = ownedKey(userId, jobId);
  const requestKeys = await changeJob(
    context,
    { userId, key },
    async change => {
      const { trx } = change;
      if (change.job) {
        await settleCharges(change);
        await trx.deleteFrom('jobs').where('key', '=', key).execute();
        await signals.send(trx, key);
        change.job = undefined;
      }
      await trx
        .insertInto('deletedJobs')
        .values({ key, userId, jobId, stamp: NEXT_STAMP })
        .onConflict(conflict => conflict.doNothing())
        .execute();
      return eraseJobRequests(context, trx, userId, jobId);
    },
  );
  await remove(storage.audio(key));
  for (const requestKey of requestKeys) {
    await remove(storage.results(requestKey));
  }
}
