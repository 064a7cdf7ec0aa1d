// Commands that need no running server.
import { mkdir, mkdtemp, rmdir, statfs } from 'node:fs/promises';
import path from 'node:path';
import { execa } from 'execa';
import { connectPostgres } from '../plumbing/database/index.js';
import { createEngines } from '../engines/index.js';
import { createLinkSource } from '../engines/links/index.js';
import { createLog } from '../plumbing/log.js';
import {
  changePrinter,
  describeProgress,
  describeStatus,
  say,
} from './statusLines.js';

const log = createLog('error');

async function checkFolder(folder) {
  await mkdir(folder, { recursive: true });
  await rmdir(await mkdtemp(path.join(folder, 'check-')));
  const { bavail, bsize } = await statfs(folder);
  return [`${folder}, with ${((bavail * bsize) / 1e9).toFixed(1)} GB free`];
}

async function checkDatabase({ databaseUrl }) {
  if (!databaseUrl) {
    return ['embedded'];
  }
  const database = await connectPostgres(databaseUrl, log);
  await database.close();
  return ['PostgreSQL, with its tables up to date'];
}

async function checkFfmpeg({ ffmpeg }) {
  const { stdout, failed } = await execa(ffmpeg, ['-version'], {
    reject: false,
  });
  if (failed) {
    throw new Error('not found. Install it, or name it in FFMPEG.');
  }
  return [stdout.split(' Copyright')[0]];
}

// Loads the part, and gives the figures of its trial.
async function checkPart(part) {
  await part.start();
  const status = part.status();
  await part.stop();
  if (!status.ready || status.problem) {
    throw new Error(describeStatus(status).join('; '));
  }
  const figures = Object.entries(status.trial ?? {}).map(
    ([label, value]) => `${label}: ${value}`,
  );
  return [...describeStatus(status), ...figures];
}

export async function checkInstallation(settings) {
  // A check reports a missing model, and does not spend minutes fetching it.
  const { recognition, speech } = createEngines(
    { ...settings, hubOffline: true },
    log,
  );
  const checks = {
    data: () => checkFolder(settings.dataDir),
    models: () => checkFolder(settings.modelsDir),
    database: () => checkDatabase(settings),
    ffmpeg: () => checkFfmpeg(settings),
    links: () => checkPart(createLinkSource(settings, log)),
    recognition: () => checkPart(recognition),
    speech: () => checkPart(speech),
  };
  let failures = 0;
  for (const [name, check] of Object.entries(checks)) {
    try {
      say(`ok    ${name}: ${(await check()).join('\n        ')}`);
    } catch (error) {
      failures += 1;
      say(`FAIL  ${name}: ${error.message}`);
    }
  }
  if (failures > 0) {
    throw new Error(`${failures} of the checks failed.`);
  }
}

export async function fetchModels(settings, names) {
  const engines = createEngines(settings, log);
  const unknown = names.find(name => !Object.hasOwn(engines, name));
  if (unknown) {
    const known = Object.keys(engines).join(', ');
    throw new Error(`There is no engine ${unknown}. Choose from ${known}.`);
  }
  const print = changePrinter();
  try {
    for (const name of names.length > 0 ? names : Object.keys(engines)) {
      const engine = engines[name];
      await engine.fetchModels(progress =>
        print(name, [describeProgress(progress)]),
      );
      print(name, describeStatus(engine.status()));
    }
  } finally {
    await Promise.all(Object.values(engines).map(engine => engine.stop()));
  }
}
