import { randomUUID } from 'node:crypto';
import { ApiError } from '../../plumbing/errors.js';
import { remove, sha256, writeDurably } from '../../plumbing/storage/files.js';
import { isDeleted } from './lookups.js';

/**
 * Makes a segment's audio durable, then calls `record({file, fingerprint})`,
 * which resolves to whether a row now names the file. Every write has a name
 * of its own, so that a racing duplicate never touches a file in use.
 */
export async function storeSegmentAudio(
  { db, storage },
  { key, index, wav },
  record,
) {
  const file = `${index}-${randomUUID()}.wav`;
  // Writing may have made a deleted job's folder again.
  const discard = async () =>
    remove(storage.audio(key, (await isDeleted(db, key)) ? '' : file));
  await writeDurably(storage.audio(key, file), wav);
  try {
    if (!(await record({ file, fingerprint: sha256(wav) }))) {
      await discard();
    }
  } catch (error) {
    // After any other error the commit may have landed, so the file stays.
    if (error instanceof ApiError) {
      await discard();
    }
    throw error;
  }
}
