// Work that runs on a timer in every process.
import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { forgetExpiredSessions } from './accounts/accounts.js';
import { failOverdueJobs } from './jobs/transcriber.js';
import { expireResults, refundAbandoned } from './paidRequests/records.js';
import { remove } from './storage/files.js';

const TIDY_SEC = 10 * 60;
// A file is written before its row, so a young one may yet be claimed.
const STRAY_AGE_MS = 60 * 60 * 1000;
const KEYS_PER_QUERY = 500;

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

async function* foldersIn(root) {
  const names = await readdir(root);
  for (let at = 0; at < names.length; at += KEYS_PER_QUERY) {
    yield names.slice(at, at + KEYS_PER_QUERY);
  }
}

async function isOld(target) {
  const { mtimeMs } = await stat(target);
  return Date.now() - mtimeMs > STRAY_AGE_MS;
}

/**
 * Removes what a killed process left: the files of deleted jobs, and of
 * attempts that came to nothing. Folders that the database does not know are
 * left alone, since that is also how the wrong DATABASE_URL would look.
 */
export async function removeStrayFiles({ db, storage }) {
  for await (const keys of foldersIn(storage.audioRoot)) {
    const deleted = await db
      .selectFrom('deletedJobs')
      .select('key')
      .where('key', 'in', keys)
      .execute();
    for (const { key } of deleted) {
      await remove(storage.audio(key));
    }
  }
  for await (const keys of foldersIn(storage.resultsRoot)) {
    const requests = await db
      .selectFrom('paidRequests')
      .select(['key', 'status', 'lease'])
      .where('key', 'in', keys)
      .execute();
    for (const { key, status, lease } of requests) {
      await tidyResult(storage.results(key), status, lease);
    }
  }
}

async function tidyResult(folder, status, lease) {
  if (status === 'erased') {
    return remove(folder);
  }
  if (status === 'running' || !(await isOld(folder))) {
    return;
  }
  const kept = status === 'done' ? await readdir(path.join(folder, lease)) : [];
  if (kept.length === 0) {
    return remove(folder);
  }
  for (const attempt of await readdir(folder)) {
    if (attempt !== lease) {
      await remove(path.join(folder, attempt));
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
