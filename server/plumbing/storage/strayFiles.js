// Removes what refused requests and killed processes leave on disk. Files that
// the database has never heard of stay: the wrong DATABASE_URL looks the same.
import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { remove } from './files.js';

// A file is written before its row, so a young folder may yet be claimed.
const SETTLED_AFTER_MS = 60 * 60 * 1000;
const KEYS_PER_QUERY = 500;

const isSettled = async folder =>
  Date.now() - (await stat(folder)).mtimeMs > SETTLED_AFTER_MS;
const isEmpty = async folder => (await readdir(folder)).length === 0;

async function* batchesOfFolders(root) {
  const entries = await readdir(root, { withFileTypes: true });
  const keys = entries
    .filter(entry => entry.isDirectory())
    .map(({ name }) => name);
  for (let at = 0; at < keys.length; at += KEYS_PER_QUERY) {
    yield keys.slice(at, at + KEYS_PER_QUERY);
  }
}

async function tidyAudio({ db, storage }, keys) {
  const keysIn = async table => {
    const rows = await db
      .selectFrom(table)
      .select('key')
      .where('key', 'in', keys)
      .execute();
    return new Set(rows.map(({ key }) => key));
  };
  const [live, deleted] = [await keysIn('jobs'), await keysIn('deletedJobs')];
  for (const key of keys.filter(candidate => !live.has(candidate))) {
    const folder = storage.audio(key);
    if (
      deleted.has(key) ||
      ((await isSettled(folder)) && (await isEmpty(folder)))
    ) {
      await remove(folder);
    }
  }
}

async function tidyResult(folder, { status, lease }) {
  if (status === 'erased') {
    return remove(folder);
  }
  if (status === 'running' || !(await isSettled(folder))) {
    return;
  }
  const attempts = await readdir(folder);
  const hasResult = status === 'done' && attempts.includes(lease);
  if (!hasResult || (await isEmpty(path.join(folder, lease)))) {
    return remove(folder);
  }
  for (const attempt of attempts.filter(name => name !== lease)) {
    await remove(path.join(folder, attempt));
  }
}

export async function removeStrayFiles(context) {
  const { db, storage } = context;
  for await (const keys of batchesOfFolders(storage.audioRoot)) {
    await tidyAudio(context, keys);
  }
  for await (const keys of batchesOfFolders(storage.resultsRoot)) {
    const requests = await db
      .selectFrom('paidRequests')
      .select(['key', 'status', 'lease'])
      .where('key', 'in', keys)
      .execute();
    for (const request of requests) {
      await tidyResult(storage.results(request.key), request);
    }
  }
}
