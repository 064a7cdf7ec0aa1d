// A release's whole DATA_DIR, as a Brotli-compressed tar file.
import { mkdtemp, readFile, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { brotliCompressSync, brotliDecompressSync, constants } from 'node:zlib';
import { execa } from 'execa';
import { openDatabase } from '../../plumbing/database/index.js';
import { createLog } from '../../plumbing/log.js';
import { startServer } from '../../server.js';
import { readSettings } from '../../settings.js';
import { createScriptedEngines } from '../standIn/engines.js';
import { createScriptedLinks } from '../standIn/scriptedLinks.js';

export const EMAIL = 'mei@example.com';
export const OPERATOR_TOKEN = 'fixture';
export const TITLE = { key: 'about:title', changedAt: 1, value: '週會' };
export const SPEECH = {
  refKey: 'speech',
  text: '你好。',
  voiceId: 'yue-female',
};

// A window wide enough to see that the template databases are copies.
const BROTLI = {
  params: {
    [constants.BROTLI_PARAM_QUALITY]: 9,
    [constants.BROTLI_PARAM_LGWIN]: 24,
  },
};

export const newDataDir = () =>
  mkdtemp(path.join(tmpdir(), 'cantonese-fixture-'));

export async function pack(dataDir, file) {
  const { stdout } = await execa('tar', ['-cf', '-', '.'], {
    cwd: dataDir,
    encoding: 'buffer',
  });
  await writeFile(file, brotliCompressSync(stdout, BROTLI));
}

export async function unpack(file, dataDir) {
  const input = brotliDecompressSync(await readFile(file));
  await execa('tar', ['-xf', '-'], { cwd: dataDir, input });
}

// The real server on the real embedded database, with scripted engines.
export async function serveFolder(dataDir) {
  const settings = readSettings({
    PORT: '0',
    DATA_DIR: dataDir,
    OPERATOR_TOKEN,
  });
  const log = createLog('error');
  const engines = createScriptedEngines({ segmentMs: 0 });
  const server = await startServer({
    settings,
    log,
    database: await openDatabase(settings, log),
    engines,
    links: createScriptedLinks(),
    limits: { retryDelaysSec: [0, 0, 0] },
  });
  return { ...server, engines };
}
