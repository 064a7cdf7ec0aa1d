// Cuts an upload's audio into segments, and carries on after a relaunch.
import { MAX_AUDIO_SEC } from '../../../core/limits';
import { addGap } from '../capture/gaps';
import { BYTES_PER_SEC, openSegmentCutter } from '../capture/segmentCutter';
import { extractAudio } from '../device/audioExtraction';
import { removeFile } from '../device/files';
import { jobFolder, readJob } from '../jobs';

/** Encoders pad a file, so its stated length may be out by this much. */
export const PADDING_SEC = 1;
// Some containers only estimate their length.
const SHORTFALL_SHARE = 0.1;

/** Resolves to why the audio ended early, or to null. */
async function cutAll(source, cutter, statedSec, signal) {
  const fromSec = cutter.seconds();
  let reachedSec = fromSec;
  try {
    await extractAudio(
      source,
      { fromSec, toSec: MAX_AUDIO_SEC + 2 * PADDING_SEC, signal },
      pcm => {
        reachedSec += pcm.length / BYTES_PER_SEC;
        return cutter.add(pcm);
      },
    );
  } catch (error) {
    if (error.code === 'file_unreadable') {
      return 'damaged';
    }
    throw error;
  }
  if (reachedSec > MAX_AUDIO_SEC + PADDING_SEC) {
    return 'tooLong';
  }
  const expectedSec = statedSec * (1 - SHORTFALL_SHARE) - PADDING_SEC;
  return reachedSec < expectedSec ? 'damaged' : null;
}

async function extract(task) {
  const { db, path, signal, id: jobId } = task;
  const source = await db.get('SELECT path FROM extractions WHERE jobId = ?', [
    jobId,
  ]);
  if (!source) {
    return;
  }
  const job = await readJob(jobId, db);
  if (job.segmentCount === null) {
    const cutter = await openSegmentCutter(task, jobId);
    const reason = await cutAll(
      path(source.path),
      cutter,
      job.durationSec,
      signal,
    );
    if (reason) {
      await addGap(db, jobId, {
        atSec: cutter.seconds(),
        durationSec: 0,
        reason,
      });
    }
    await cutter.finish();
  }
  // The segments now hold the audio. A video stays, for Studio.
  if (source.path.startsWith(jobFolder(jobId)) && !job.sourcePath) {
    await removeFile(path(source.path));
  }
  await db.run('DELETE FROM extractions WHERE jobId = ?', [jobId]);
}

export const extractionKind = {
  name: 'extraction',
  unfinished: db => db.all('SELECT jobId AS id FROM extractions'),
  run: extract,
};
