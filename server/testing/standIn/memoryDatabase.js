import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import manifest from '../../package.json' with { type: 'json' };
import { connectPglite } from '../../plumbing/database/index.js';

// initdb takes seconds, and every test file starts a stand-in.
const EMPTY_CLUSTER = path.join(
  import.meta.dirname,
  '../../../node_modules/.cache',
  `empty-pglite-${manifest.dependencies['@electric-sql/pglite']}.tar`,
);

async function cacheEmptyCluster() {
  const pglite = await PGlite.create();
  const draft = `${EMPTY_CLUSTER}.${randomUUID()}`;
  await mkdir(path.dirname(draft), { recursive: true });
  await writeFile(draft, (await pglite.dumpDataDir('none')).stream());
  await rename(draft, EMPTY_CLUSTER);
  await pglite.close();
}

export async function openMemoryDatabase() {
  if (!existsSync(EMPTY_CLUSTER)) {
    await cacheEmptyCluster();
  }
  // Read at once: another process that found no file may yet replace it.
  const loadDataDir = new Blob([await readFile(EMPTY_CLUSTER)]);
  return connectPglite(await PGlite.create({ loadDataDir }));
}
