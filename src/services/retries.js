import { Failure, isPassing } from '../../core/failures';
import { RETRY_DELAYS_SEC } from '../../core/statuses';

export function pause(ms, signal) {
  return new Promise((resolve, reject) => {
    const cancel = () => {
      clearTimeout(timer);
      reject(new Failure('cancelled'));
    };
    const timer = setTimeout(() => {
      signal?.removeEventListener('abort', cancel);
      resolve();
    }, ms);
    signal?.addEventListener('abort', cancel);
    if (signal?.aborted) {
      cancel();
    }
  });
}

/**
 * Calls `send` again 2, 8 and 30 seconds after a network error or a 5xx, then
 * throws. `onWait({attempts, retryAt, error})` can show or store the wait;
 * passing a stored `attempts` and `retryAt` back carries on from there.
 */
export async function withRetries(
  send,
  { signal, onWait, attempts = 0, retryAt = null } = {},
) {
  for (;;) {
    if (retryAt) {
      await pause(retryAt - Date.now(), signal);
    }
    try {
      return await send();
    } catch (error) {
      const delaySec = RETRY_DELAYS_SEC[attempts];
      // The server says when fast retries will not help.
      const slow = error.details?.retryAfterSec > delaySec;
      if (!isPassing(error) || slow || delaySec === undefined) {
        throw error;
      }
      attempts += 1;
      retryAt = Date.now() + delaySec * 1000;
      await onWait?.({ attempts, retryAt, error });
    }
  }
}
