import { createHash } from 'node:crypto';
import { copyFile, link, mkdir, open, readdir, rm } from 'node:fs/promises';
import path from 'node:path';

export const sha256 = data => createHash('sha256').update(data).digest('hex');

// Names a user's job or request in tables and on disk, whatever its id holds.
export const ownedKey = (userId, id) => sha256(`${userId}:${id}`).slice(0, 32);

async function withFile(file, flags, use) {
  const handle = await open(file, flags, 0o600);
  try {
    await use(handle);
  } finally {
    await handle.close();
  }
}

const syncFile = file => withFile(file, 'r+', handle => handle.sync());

export async function syncFolderEntries(folder) {
  // Windows can neither open a folder nor lose its entries this way.
  if (process.platform !== 'win32') {
    await withFile(folder, 'r', handle => handle.sync());
  }
}

export async function makeFolder(folder) {
  const firstMade = await mkdir(folder, { recursive: true, mode: 0o700 });
  for (
    let made = folder;
    firstMade && made.length >= firstMade.length;
    made = path.dirname(made)
  ) {
    await syncFolderEntries(path.dirname(made));
  }
}

// Writes a new file that survives a power cut, or leaves nothing behind.
export async function writeDurably(file, data) {
  await makeFolder(path.dirname(file));
  await withFile(file, 'wx', async handle => {
    try {
      await handle.writeFile(data);
      await handle.sync();
    } catch (error) {
      await remove(file);
      throw error;
    }
  });
  await syncFolderEntries(path.dirname(file));
}

// Gives a file a second name, or else a copy. False if the file is gone.
export async function shareFile(from, to) {
  try {
    await link(from, to).catch(async () => {
      await copyFile(from, to);
      await syncFile(to);
    });
    return true;
  } catch (error) {
    if (error.code === 'ENOENT') {
      return false;
    }
    throw error;
  }
}

export async function syncTree(folder) {
  for (const entry of await readdir(folder, { withFileTypes: true })) {
    const inside = path.join(folder, entry.name);
    await (entry.isDirectory() ? syncTree(inside) : syncFile(inside));
  }
  await syncFolderEntries(folder);
}

export const remove = target =>
  rm(target, { recursive: true, force: true, maxRetries: 3 });

export async function openStorage(dataDir) {
  const audioRoot = path.join(dataDir, 'audio');
  const resultsRoot = path.join(dataDir, 'results');
  await makeFolder(audioRoot);
  await makeFolder(resultsRoot);
  return {
    audioRoot,
    resultsRoot,
    audio: (jobKey, file = '') => path.join(audioRoot, jobKey, file),
    results: (requestKey, lease = '') =>
      path.join(resultsRoot, requestKey, lease),
  };
}
