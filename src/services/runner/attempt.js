// One try at a piece of work, and what its failure means.
import {
  isCancelled,
  isPassing,
  isUnanswered,
  isOffline,
  needsSignIn,
  needsCredit,
} from '../../../core/failures';
import { refreshCredits } from '../queryClient';
import { retryDelayMs } from './retrying';
import { storedError, UNTROUBLED } from './workStore';

const LOST_RETRY_MS = 10000;

export const isBlocking = error =>
  isOffline(error) || needsSignIn(error) || isCancelled(error);

function setback(kind, error, attempts) {
  if (needsCredit(error)) {
    return { state: 'needsCredit', retryAt: null };
  }
  if (isBlocking(error)) {
    return { state: 'blocked', retryAt: null };
  }
  const delayMs = retryDelayMs(error, attempts);
  if (delayMs !== null) {
    const retryAt = Date.now() + delayMs;
    return { state: 'retrying', retryAt, attempts: attempts + 1 };
  }
  // Without an answer nobody knows that it failed, so it cannot be called failed.
  return isUnanswered(error) || (kind.neverGivesUp && isPassing(error))
    ? { state: 'lost', retryAt: Date.now() + LOST_RETRY_MS }
    : { state: 'failed', retryAt: null };
}

/** Resolves to the error that ended the try, having stored it, or to null. */
export async function attempt(run, work) {
  const { kind, id, space } = run;
  const change = columns =>
    space.db.update('work', { kind: kind.name, id }, columns);
  let { attempts, error: trouble } = work;
  const task = {
    ...space,
    id,
    input: work.input,
    hasArrived: run.hasArrived,
    isFinal: error => setback(kind, error, attempts).state === 'failed',
    async advanced() {
      if (trouble) {
        [attempts, trouble] = [0, null];
        await change(UNTROUBLED);
      }
    },
  };
  run.hasArrived = false;
  try {
    if (work.state === 'blocked') {
      await change({ state: 'running', error: null });
    }
    await kind.run(task);
    return null;
  } catch (error) {
    if (space.signal.aborted) {
      return error;
    }
    if (isPassing(error) && (await kind.ask?.(task).catch(() => false))) {
      await task.advanced();
      Object.assign(run, { again: true, hasArrived: !run.askedAgain });
    } else if (!run.askedAgain) {
      const next = setback(kind, error, attempts);
      await change({ ...next, error: storedError(error) });
    }
    return error;
  } finally {
    if (kind.describe) {
      refreshCredits();
    }
  }
}
