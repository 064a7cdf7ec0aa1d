import { existsSync } from 'node:fs';
import path from 'node:path';
import { openDatabase } from '../plumbing/database/index.js';
import { createEngines } from '../engines/index.js';
import { createLinkSource } from '../engines/links/index.js';
import { createLog } from '../plumbing/log.js';
import { startServer } from '../server.js';
import { changePrinter, describeStatus, say } from './statusLines.js';
import { closeOnSignal } from './stopSignals.js';

const STATUS_CHECK_MS = 250;

// Workers fetch and transcribe. The other engines answer requests directly.
const partsInUse = ({ recognition, ...others }, links, { api, worker }) => ({
  ...(worker && { recognition }),
  ...(api && others),
  links,
});

export async function serve(settings, roles) {
  if (!(roles.api && roles.worker) && !settings.databaseUrl) {
    throw new Error(
      'Separate API and worker processes need PostgreSQL. Set DATABASE_URL.',
    );
  }
  const log = createLog(settings.logLevel);
  const engines = createEngines(settings, log);
  const links = createLinkSource(settings, log);
  const database = await openDatabase(settings, log);
  const server = await startServer({
    settings,
    log,
    database,
    engines,
    links,
    ...roles,
  });

  say(server.url ? `Listening on ${server.url}` : 'Working on the queue');
  say(`Data is kept in ${settings.dataDir}`);
  if (server.url && !existsSync(path.join(settings.webDir, 'index.html'))) {
    say(
      `Only the API is served: there is no browser app in ${settings.webDir}`,
    );
  }
  if (server.url && !settings.paymentNote) {
    say('Buyers are not told how to pay: set PAYMENT_NOTE to tell them.');
  }

  const parts = Object.entries(partsInUse(engines, links, roles));
  const print = changePrinter();
  const statusTimer = setInterval(() => {
    parts.forEach(([name, part]) => print(name, describeStatus(part.status())));
  }, STATUS_CHECK_MS);

  closeOnSignal(log, async () => {
    clearInterval(statusTimer);
    // The server first, so that work cut off is not counted as a failure.
    await Promise.all([
      server.close(),
      ...[links, ...Object.values(engines)].map(part => part.stop()),
    ]);
  });
  await Promise.all(parts.map(([, part]) => part.start()));
}
