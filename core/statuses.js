export const LANGUAGES = ['yue', 'mixed', 'auto'];

// The waits before each automatic retry, on the device and the server alike.
export const RETRY_DELAYS_SEC = [2, 8, 30];

/**
 * A job's status from a count of its segments.
 * `total` is null until the end of the audio is known: without that, a live
 * recording would be done after its first segment.
 * `working` counts those uploading or transcribing, `waiting` those pending,
 * and `broken` says that the rest of the audio could not be had.
 */
export function jobStatus({
  total,
  done,
  failed,
  working,
  waiting,
  broken = false,
}) {
  if (total !== null && done >= total) {
    return 'done';
  }
  if (done > 0) {
    return 'partial';
  }
  if (working > 0) {
    return 'processing';
  }
  return (failed > 0 || broken) && waiting === 0 ? 'failed' : 'queued';
}

const PURCHASE_MOVES = {
  pending: ['paid', 'failed'],
  paid: ['refunded'],
  failed: [],
  refunded: [],
};

export const PURCHASE_STATUSES = Object.keys(PURCHASE_MOVES);

export const canMovePurchase = (from, to) => PURCHASE_MOVES[from].includes(to);
