// What transcribing and downloading share: claiming a task, and losing it.
import { randomUUID } from 'node:crypto';
import { changeJob } from './jobChange.js';

async function untilRevoked({ db, signals }, key, isOurs, signal) {
  for await (const ours of signals.watch(key, () => isOurs(db), { signal })) {
    if (!ours) {
      return;
    }
  }
}

/**
 * A queue handler. `claim(change, taskId, lease)` stores the lease and resolves
 * to what is to be worked on, or to nothing if the task is no longer wanted.
 * `holder(db, key)` selects the rows whose `leaseColumn` may hold the lease.
 * The work is `run({job, claimed, signal, write})`.
 *
 * `write(apply)` is changeJob for this attempt alone, and resolves to false
 * once the job was deleted or stopped, or another worker has taken over.
 * `signal` aborts then too, and at shutdown. If `run` throws for any other
 * cause, `onFailure(change, error, claimed)` records that.
 */
export const attemptHandler =
  (context, { claim, holder, leaseColumn, run, onFailure }) =>
  async (owner, taskId) => {
    const lease = randomUUID();
    const [claimed, job] = await changeJob(context, owner, async change => [
      change.job && (await claim(change, taskId, lease)),
      change.job,
    ]);
    if (!claimed) {
      return;
    }

    const ended = new AbortController();
    const signal = AbortSignal.any([ended.signal, context.stopping]);
    const isOurs = db =>
      holder(db, owner.key)
        .select(leaseColumn)
        .where(leaseColumn, '=', lease)
        .executeTakeFirst();
    async function write(apply) {
      const ours = await changeJob(context, owner, async change => {
        const held = Boolean(await isOurs(change.trx));
        if (held) {
          await apply(change);
        }
        return held;
      });
      if (!ours) {
        ended.abort();
      }
      return ours;
    }
    const watching = untilRevoked(context, owner.key, isOurs, signal).then(
      () => ended.abort(),
      err => context.log.warn({ err }, 'A job could not be watched'),
    );
    try {
      await run({ job, claimed, signal, write });
    } catch (err) {
      // The queue hands the task on, and no retry is used up.
      context.stopping.throwIfAborted();
      if (await write(change => onFailure(change, err, claimed))) {
        context.log.warn({ err, job: owner.key }, "A job's task failed");
      }
    } finally {
      ended.abort();
      await watching;
    }
  };

// The wait before the next automatic attempt, or null when they are used up.
export function nextRetry({ retryDelaysSec }, failedAttempts) {
  const delaySec = retryDelaysSec[failedAttempts - 1];
  return delaySec === undefined
    ? null
    : { delaySec, at: new Date(Date.now() + delaySec * 1000) };
}
