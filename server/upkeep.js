// Work that runs on a timer in every process.
import { setTimeout as sleep } from 'node:timers/promises';
import { forgetExpiredSessions } from './features/accounts/accounts.js';
import { finishErasures } from './features/accounts/erasing.js';
import { failOverdueJobs } from './features/jobs/transcriber.js';
import {
  expireResults,
  refundAbandoned,
} from './features/paidRequests/records.js';
import { removeStrayFiles } from './plumbing/storage/strayFiles.js';

const TIDY_SEC = 10 * 60;

// Runs `task` after `firstSec`, then `everySec` after each run, until shutdown.
// The promise returned resolves once the last run has ended.
export async function repeat({ log, stopping }, { firstSec, everySec }, task) {
  for (let waitSec = firstSec; !stopping.aborted; waitSec = everySec) {
    try {
      await sleep(waitSec * 1000, undefined, { signal: stopping });
      await task();
    } catch (err) {
      if (!stopping.aborted) {
        log.error({ err }, 'Upkeep failed');
      }
    }
  }
}

export function runUpkeep(context, { compact }) {
  const { db, limits } = context;
  const sweep = { firstSec: limits.sweepSec, everySec: limits.sweepSec };
  const tidy = { firstSec: limits.sweepSec, everySec: TIDY_SEC };
  return Promise.all([
    repeat(context, sweep, async () => {
      await refundAbandoned(context);
      await expireResults(context);
      await finishErasures(context);
    }),
    // Work that waited while the server was off gets its chance first.
    repeat(context, { ...sweep, firstSec: limits.turnDeadlineSec }, () =>
      failOverdueJobs(context),
    ),
    repeat(context, tidy, () => removeStrayFiles(context)),
    repeat(context, { ...tidy, firstSec: TIDY_SEC }, async () => {
      await forgetExpiredSessions(db);
      await compact?.();
    }),
  ]);
}
