import { createHash, randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import {
  mkdir,
  open,
  readFile,
  rename,
  stat,
  writeFile,
} from 'node:fs/promises';
import { dirname } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { tryLock } from 'fs-native-extensions';

const LOCK_POLL_MS = 250;

function nullIfMissing(error) {
  if (error.code !== 'ENOENT') {
    throw error;
  }
  return null;
}

export const statOrNull = path => stat(path).catch(nullIfMissing);

export const sizeOf = async path => (await statOrNull(path))?.size ?? 0;

export const isReadOnly = error =>
  ['EROFS', 'EACCES', 'EPERM'].includes(error.code);

export async function sha256Of(path, signal) {
  const hash = createHash('sha256');
  const chunks = createReadStream(path, { highWaterMark: 1 << 20, signal });
  for await (const chunk of chunks) {
    hash.update(chunk);
  }
  return hash.digest('hex');
}

/** A small JSON note. An empty file, which a power cut can leave, is no note. */
export async function readNote(path) {
  const text = await readFile(path, 'utf8').catch(nullIfMissing);
  return text ? JSON.parse(text) : null;
}

export async function writeNote(path, note) {
  const draft = `${path}.${randomUUID()}`;
  await writeFile(draft, JSON.stringify(note));
  await rename(draft, path);
}

/**
 * Runs `work` while no other process or caller holds the lock at `path`. The
 * kernel holds the lock, so a killed process leaves none behind.
 */
export async function withFileLock(path, work, { signal, onWait } = {}) {
  await mkdir(dirname(path), { recursive: true });
  const file = await open(path, 'a+');
  try {
    while (!tryLock(file.fd)) {
      await onWait?.();
      await sleep(LOCK_POLL_MS, undefined, { signal });
    }
    return await work();
  } finally {
    await file.close();
  }
}
