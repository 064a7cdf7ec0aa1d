// Every write has a name of its own, so that a racing duplicate never touches a
// file in use.
import { randomUUID } from 'node:crypto';
import { ApiError } from '../../plumbing/errors.js';
import {
  makeFolder,
  remove,
  sha256,
  shareFile,
  syncFolderEntries,
  writeDurably,
} from '../../plumbing/storage/files.js';
import { isDeleted } from './lookups.js';

const newName = index => `${index}-${randomUUID()}.wav`;

// `record()` resolves to whether rows now name the files.
async function keepIfRecorded({ db, storage }, key, files, record) {
  async function discard() {
    // Writing may have made a deleted job's folder again.
    for (const file of (await isDeleted(db, key)) ? [''] : files) {
      await remove(storage.audio(key, file));
    }
  }
  try {
    if (!(await record())) {
      await discard();
    }
  } catch (error) {
    // After any other error the commit may have landed, so the files stay.
    if (error instanceof ApiError) {
      await discard();
    }
    throw error;
  }
}

// Makes a segment's audio durable, then calls `record({file, fingerprint})`.
export async function storeSegmentAudio(context, { key, index, wav }, record) {
  const file = newName(index);
  await writeDurably(context.storage.audio(key, file), wav);
  await keepIfRecorded(context, key, [file], () =>
    record({ file, fingerprint: sha256(wav) }),
  );
}

/**
 * Gives a job the audio of other jobs' segments, as far as it is still there,
 * then calls `record(segments)`. Resolves to those segments.
 */
export async function shareSegmentAudio(context, key, sources, record) {
  const { storage } = context;
  const segments = [];
  for (const source of sources) {
    const file = newName(source.index);
    await makeFolder(storage.audio(key));
    const from = storage.audio(source.key, source.file);
    if (!(await shareFile(from, storage.audio(key, file)))) {
      break;
    }
    segments.push({ ...source, file });
    if (source.last) {
      break;
    }
  }
  if (segments.length > 0) {
    await syncFolderEntries(storage.audio(key));
    const files = segments.map(({ file }) => file);
    await keepIfRecorded(context, key, files, () => record(segments));
  }
  return segments;
}
