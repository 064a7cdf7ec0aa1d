// What the two kinds of queued work share: claiming a task, and losing it.
import { randomUUID } from 'node:crypto';
import { changeJob } from './jobChange.js';
import { watchJob } from './lookups.js';

async function untilRevoked(context, key, isOurs, signal) {
  for await (const job of watchJob(context, key, signal)) {
    if (!isOurs(job)) {
      return;
    }
  }
}

/**
 * A queue handler for the job's `turn` or its `download`. It calls
 * `run({job, signal, write})` unless the task is no longer wanted.
 *
 * `write(apply)` is changeJob for this attempt alone, and resolves to false
 * once the job was deleted or stopped, or another worker has taken over.
 * `signal` aborts then too, and at shutdown. If `run` throws for any other
 * cause, `onFailure(change, error)` records that.
 */
export const attemptHandler =
  (context, { kind, run, onFailure }) =>
  async (owner, taskId) => {
    const leaseColumn = `${kind}Lease`;
    const lease = randomUUID();
    const job = await changeJob(context, owner, change => {
      if (change.job?.[`${kind}Task`] !== taskId) {
        return null;
      }
      change.set({ [leaseColumn]: lease });
      return change.job;
    });
    if (!job) {
      return;
    }

    const isOurs = row => row?.[leaseColumn] === lease;
    const write = apply =>
      changeJob(context, owner, async change => {
        const ours = isOurs(change.job);
        if (ours) {
          await apply(change);
        }
        return ours;
      });
    const ended = new AbortController();
    const signal = AbortSignal.any([ended.signal, context.stopping]);
    const watching = untilRevoked(context, owner.key, isOurs, signal).then(
      () => ended.abort(),
      err => context.log.warn({ err }, 'A job could not be watched'),
    );
    try {
      await run({ job, signal, write });
    } catch (err) {
      // The queue hands the task on, and no retry is used up.
      context.stopping.throwIfAborted();
      if (await write(change => onFailure(change, err))) {
        context.log.warn({ err, job: owner.key }, `A job's ${kind} failed`);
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
