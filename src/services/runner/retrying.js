import { isPassing } from '../../../core/failures';
import { RETRY_DELAYS_SEC } from '../../../core/statuses';
import { pause } from '../../utils/clock';

/** The wait before trying again after `attempts` retries, or null when no quick retry is due. */
export function retryDelayMs(error, attempts) {
  const delaySec = RETRY_DELAYS_SEC[attempts];
  // The server says when fast retries will not help.
  const isSlow = error.details?.retryAfterSec > delaySec;
  return isPassing(error) && delaySec && !isSlow ? delaySec * 1000 : null;
}

/**
 * The same retries for a call that only matters while its screen is open, and
 * so is not stored. `onWait({retryAt, error})` can show the wait.
 */
export async function withRetries(send, { signal, onWait } = {}) {
  for (let attempts = 0; ; attempts += 1) {
    try {
      return await send();
    } catch (error) {
      const delayMs = retryDelayMs(error, attempts);
      if (delayMs === null) {
        throw error;
      }
      onWait?.({ retryAt: Date.now() + delayMs, error });
      await pause(delayMs, signal);
    }
  }
}
