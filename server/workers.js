// The worker role, and how an API process learns that some worker is ready.
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { json, secondsFromNow } from './plumbing/database/index.js';
import { DOWNLOAD, REGROUP, TRANSCRIBE } from './plumbing/database/queue.js';
import { downloader } from './features/jobs/downloader.js';
import { regrouper } from './features/jobs/groupings.js';
import { transcriber } from './features/jobs/transcriber.js';
import { repeat } from './upkeep.js';

const READY_CHECK_SEC = 0.1;
const PRESENCE_SEC = 1;
const ABSENT_AFTER_SEC = 15;
const NO_WORKER = {
  ready: false,
  model: null,
  skipped: [],
  problem: 'no worker is running',
};

// Segments are taken only once the recogniser is ready, so that a worker that
// is still fetching its model leaves them to the others.
export async function runWorker(context) {
  const { engines, limits, queue, stopping } = context;
  await queue.work(
    DOWNLOAD,
    {
      slots: limits.downloadsPerWorker,
      groupConcurrency: limits.downloadsPerUser,
    },
    downloader(context),
  );
  const ready = new AbortController();
  await repeat(
    { ...context, stopping: AbortSignal.any([stopping, ready.signal]) },
    { firstSec: 0, everySec: READY_CHECK_SEC },
    async () => {
      const { ready: isReady, slots = 1 } = engines.recognition.status();
      if (isReady) {
        await queue.work(REGROUP, { slots: 1 }, regrouper(context));
        await queue.work(TRANSCRIBE, { slots }, transcriber(context));
        ready.abort();
      }
    },
  );
}

/**
 * `status()` is the recogniser's status: this process's if it is a worker and
 * ready, or else the best that the other workers have lately reported.
 */
export function trackWorkers(context, { isWorker }) {
  const { db, embedded, engines } = context;
  const id = randomUUID();
  let reported = [];

  async function exchange() {
    if (isWorker) {
      const values = {
        recognition: json(engines.recognition.status()),
        seenAt: sql`now()`,
      };
      await db
        .insertInto('workers')
        .values({ id, ...values })
        .onConflict(conflict => conflict.column('id').doUpdateSet(values))
        .execute();
    }
    await db
      .deleteFrom('workers')
      .where('seenAt', '<', secondsFromNow(-ABSENT_AFTER_SEC))
      .execute();
    reported = await db
      .selectFrom('workers')
      .select('recognition')
      .where('id', '<>', id)
      .execute();
  }

  async function run() {
    if (!embedded) {
      await repeat(context, { firstSec: 0, everySec: PRESENCE_SEC }, exchange);
      await db.deleteFrom('workers').where('id', '=', id).execute();
    }
  }

  function status() {
    const known = [
      ...(isWorker ? [engines.recognition.status()] : []),
      ...reported.map(row => row.recognition),
    ];
    return known.find(({ ready }) => ready) ?? known[0] ?? NO_WORKER;
  }

  return { run, status };
}
