// What a job's segments cost. The account's lock is held throughout.
import { isFreeTail, minuteOfSegment } from '../../../core/prices.js';
import { segmentKey } from '../../../core/segmentGrid.js';
import { charge, readBalance, refund } from '../credits/ledger.js';
import { findSegment } from './lookups.js';
import { minutesReached } from './sameVideo.js';

const ledgerKey = ({ userId, id }, index) => ({
  userId,
  refKey: segmentKey(id, index),
  reason: 'transcribe',
});

export async function chargeMinute(change, index, minute) {
  const { trx, job } = change;
  const credits = await charge(trx, {
    ...ledgerKey(job, index),
    credits: 1,
    jobId: job.id,
    meter: { group: job.id, minute },
  });
  change.set({ charged: job.charged + credits });
}

export async function chargeSegment(change, segment) {
  const { trx, job } = change;
  const { index } = segment;
  const minute = minuteOfSegment(index);
  if (isFreeTail(segment)) {
    // A tail rides on the minute before it. If it comes first, it pays for that.
    if (!(await findSegment(trx, job.key, index - 1))) {
      await chargeMinute(change, index, minuteOfSegment(index - 1));
    }
  } else if (!job.videoKey || minute >= (await minutesReached(trx, job))) {
    await chargeMinute(change, index, minute);
  }
}

// Resolves to whether a credit went back.
export async function refundSegment(change, index) {
  const credits = await refund(change.trx, ledgerKey(change.job, index));
  change.set({ charged: change.job.charged - credits });
  return credits > 0;
}

// How many of a link's segments are paid for, or could be from the balance.
export async function segmentsAffordable({ trx, job }) {
  const reached = await minutesReached(trx, job);
  return 2 * (reached + (await readBalance(trx, job.userId)));
}
