import { randomUUID } from 'node:crypto';
import { ApiError } from '../errors.js';
import { remove, sha256, writeDurably } from '../storage/files.js';

/**
 * Makes a segment's audio durable, then calls `record({file, fingerprint})`,
 * which resolves to whether a row now names the file. Every write has a name
 * of its own, so that a racing duplicate never touches a file in use.
 */
export async function storeSegmentAudio(
  { storage },
  { key, index, wav },
  record,
) {
  const file = `${index}-${randomUUID()}.wav`;
  const location = storage.audio(key, file);
  await writeDurably(location, wav);
  try {
    if (!(await record({ file, fingerprint: sha256(wav) }))) {
      await remove(location);
    }
  } catch (error) {
    // After any other error the commit may have landed, so the file stays.
    if (error instanceof ApiError) {
      await remove(location);
    }
    throw error;
  }
}
