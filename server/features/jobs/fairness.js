// Each job has one turn waiting on the queue at a time, so a 3-hour link takes turns
// with a reel. Turns are served in the order of a virtual time, which keeps the
// shares even between people and starves nobody.
import { rowCount } from '../../plumbing/database/index.js';

// A person's further jobs each wait about one segment's work longer.
const OTHER_JOB_SEC = 5;
// A job that was idle has someone watching: a new link, or a live recording.
const HEAD_START_SEC = 30;
// Keeps the priority inside a 32-bit integer until the 2090s.
const EPOCH_SEC = Date.UTC(2026, 0) / 1000;

// Below every turn.
export const SPARE_PRIORITY = -(2 ** 31);

export async function turnPriority(trx, job, { delaySec, afterOwnTurn }) {
  const { count: otherJobs } = await trx
    .selectFrom('jobs')
    .select(rowCount)
    .where('userId', '=', job.userId)
    .where('key', '<>', job.key)
    .where('frontIndex', 'is not', null)
    .executeTakeFirst();
  const dueSec =
    Date.now() / 1000 +
    delaySec +
    otherJobs * OTHER_JOB_SEC -
    (afterOwnTurn ? 0 : HEAD_START_SEC);
  return Math.round(EPOCH_SEC - dueSec);
}
