import { setMaxListeners } from 'node:events';
import { openQueue } from './plumbing/database/queue.js';
import { createApp } from './app.js';
import { LIMITS } from './limits.js';
import { createPaidRequests } from './features/paidRequests/index.js';
import { releaseAllAttempts } from './features/paidRequests/records.js';
import { addressOf } from './settings.js';
import { openStorage } from './plumbing/storage/files.js';
import { runUpkeep } from './upkeep.js';
import { runWorker, trackWorkers } from './workers.js';

async function listen(app, { host, port }) {
  try {
    await app.listen({ host, port });
  } catch (error) {
    throw error.code === 'EADDRINUSE'
      ? new Error(`Port ${port} is in use. Set PORT to another.`)
      : error;
  }
  return addressOf({ host, port: app.server.address().port });
}

/**
 * Runs the API, a worker or both on an open database, which `close()` closes.
 * The caller starts and stops `engines` and `links`. `extend(app)` may add
 * hooks. Resolves to `{url, context, close}`.
 */
export async function startServer({
  settings,
  log,
  database,
  engines,
  links,
  api = true,
  worker = true,
  limits,
  extend,
}) {
  const stop = new AbortController();
  setMaxListeners(0, stop.signal);
  const context = {
    settings,
    log,
    engines,
    links,
    limits: { ...LIMITS, ...limits },
    stopping: stop.signal,
    db: database.db,
    transact: database.transact,
    embedded: database.embedded,
    scrub: database.scrub,
  };
  const background = [];
  let app;
  let url;

  async function close() {
    stop.abort();
    await app?.close();
    await context.paid?.settled();
    await Promise.all(background);
    await context.queue?.close();
    await database.close();
  }

  try {
    context.storage = await openStorage(settings.dataDir);
    Object.assign(context, await openQueue(database, log));
    if (database.embedded) {
      await releaseAllAttempts(database.db);
    }
    const workers = trackWorkers(context, { isWorker: worker });
    context.recognitionStatus = workers.status;
    context.paid = createPaidRequests(context);
    if (api) {
      app = createApp(context);
      extend?.(app);
      url = await listen(app, settings);
    }
    background.push(workers.run(), runUpkeep(context, database));
    if (worker) {
      background.push(runWorker(context));
    }
  } catch (error) {
    await close();
    throw error;
  }
  return { url, context, close };
}
