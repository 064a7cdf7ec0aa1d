// A real server process on a real database, with scripted engines. cluster.js
// starts it with the usual settings, and its options as one JSON argument.
import { closeOnSignal } from '../commands/stopSignals.js';
import { openDatabase } from '../plumbing/database/index.js';
import { createEngineHost } from '../engines/host/index.js';
import { createLinkSource } from '../engines/links/index.js';
import { createLog } from '../plumbing/log.js';
import { startServer } from '../server.js';
import { readSettings } from '../settings.js';
import { createScriptedEngines } from './standIn/engines.js';
import { createScriptedLinks } from './standIn/scriptedLinks.js';

const { segmentMs, slots, ...options } = JSON.parse(process.argv[2]);
const settings = readSettings();
const log = createLog(settings.logLevel);
const engines = createScriptedEngines({ segmentMs, slots });
const host = createEngineHost({
  name: 'recognition',
  module: new URL('./scriptedEngineChild.js', import.meta.url),
  options: { segmentMs },
  log,
});
engines.recognition.transcribe = (...args) => host.call('transcribe', ...args);
const links = settings.ytDlp
  ? createLinkSource(settings, log)
  : createScriptedLinks();
const database = await openDatabase(settings, log);

// Work that has been paid for and has no outcome yet.
const unsettled = async () => [
  ...(await database.db
    .selectFrom('segments')
    .select(['jobKey', 'lease'])
    .where('status', '=', 'transcribing')
    .execute()),
  ...(await database.db
    .selectFrom('paidRequests')
    .select('refKey')
    .where('status', '=', 'running')
    .execute()),
];

await links.start?.();
const server = await startServer({
  ...options,
  settings,
  log,
  database,
  engines,
  links,
  extend: app =>
    app.get('/unsettled', async () => ({ work: await unsettled() })),
});
closeOnSignal(log, () =>
  Promise.all([server.close(), host.stop(), links.stop?.()]),
);
// A file size limit stands in for a full disk, which sends no such signal.
process.on('SIGXFSZ', () => log.debug('A write met the size limit'));
process.on('disconnect', () => process.exit(1));
process.on('message', () => process.send('ready'));
process.send('ready');
