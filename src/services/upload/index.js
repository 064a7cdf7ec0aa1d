import { Failure } from '../../../core/failures';
import { MAX_AUDIO_SEC, MAX_UPLOAD_BYTES } from '../../../core/limits';
import { translate } from '../../i18n';
import { formatClock } from '../../utils/format';
import { readAudioRange, splitFileName } from '../capture/media';
import { assertRoomFor } from '../capture/room';
import { BYTES_PER_SEC } from '../capture/segmentCutter';
import { assertAudible, probeAudio } from '../device/audioExtraction';
import { fileSize, moveFile, removeFile } from '../device/files';
import { newId } from '../device/ids';
import { discardMedia, keepMedia } from '../device/mediaPicker';
import { createLocalJob, jobFolder } from '../jobs';
import { startWork } from '../runner';
import { workspace } from '../workspace';
import { extractionKind, PADDING_SEC } from './extraction';

// A picked file waits here until it has passed its checks.
const INCOMING = 'incoming';
const SAMPLED_SEC = 2;

let incomingCleared = null;
export const clearIncoming = () => (incomingCleared ??= removeFile(INCOMING));

function assertSize(bytes) {
  if (bytes > MAX_UPLOAD_BYTES) {
    throw new Failure('file_too_large');
  }
}

async function hasAudioAt(path, fromSec) {
  try {
    const range = { fromSec, toSec: fromSec + SAMPLED_SEC };
    return (await readAudioRange(path, range)) !== null;
  } catch (error) {
    if (error.code === 'file_unreadable') {
      return false;
    }
    throw error;
  }
}

/** Throws the reason that a file cannot be transcribed, having read only its ends. */
async function inspect(path) {
  assertSize(await fileSize(path));
  const audio = await probeAudio(path);
  const { durationSec, isIndexed } = audio;
  if (durationSec > MAX_AUDIO_SEC + PADDING_SEC) {
    throw new Failure('file_too_long', undefined, {
      details: { length: formatClock(durationSec) },
    });
  }
  await assertAudible(path);
  const endSec = durationSec - SAMPLED_SEC;
  if (isIndexed && endSec > 0 && !(await hasAudioAt(path, endSec))) {
    throw new Failure('file_cut_short');
  }
  // The segments, and the phone's decoded copy from which they are cut.
  await assertRoomFor(2 * durationSec * BYTES_PER_SEC);
  return audio;
}

async function startJob(db, path, job) {
  const jobId = await createLocalJob({ source: 'upload', ...job });
  await db.insert('extractions', { jobId, path });
  await startWork(extractionKind.name, jobId);
  return jobId;
}

/** Makes a job of a stored file, at a path relative to the workspace. The file stays its owner's. */
export async function transcribeFile({ path, ...job }) {
  const account = workspace();
  const { durationSec } = await inspect(account.path(path));
  return startJob(account.db, path, { ...job, durationSec });
}

/** Makes a job of a result of `pickMedia`, and resolves to its id. */
export async function transcribePicked(picked) {
  const account = workspace();
  const id = newId();
  const { title, extension } = splitFileName(picked.name);
  const incoming = `${INCOMING}/${id}.${extension}`;
  try {
    assertSize(picked.bytes);
    await clearIncoming();
    await assertRoomFor(picked.bytes);
    await keepMedia(picked, incoming);
    const { durationSec, hasVideo } = await inspect(incoming);
    const path = `${jobFolder(id)}/source.${extension}`;
    await moveFile(incoming, account.path(path));
    return await startJob(account.db, path, {
      id,
      title: title || translate('upload:untitled'),
      durationSec,
      sourcePath: hasVideo ? path : null,
    });
  } finally {
    await discardMedia(picked);
    await removeFile(incoming);
  }
}
