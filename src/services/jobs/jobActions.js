import { parseLink, videoKey } from '../../../core/links';
import { segmentStartSec } from '../../../core/segmentGrid';
import { getPreference } from '../../stores/preferences';
import { removeFile } from '../device/files';
import { newId } from '../device/ids';
import {
  cancelWork,
  continueWork,
  deleteNow,
  isLeaving,
  readWork,
  startWork,
} from '../runner';
import { workspace } from '../workspace';
import {
  changeJob,
  insertJob,
  jobFolder,
  readJob,
  updateJob,
} from './jobStore';

const spokenLanguage = () => getPreference('spokenLanguage');

/** The newest job for the same video, whichever form its link had. */
export async function findLinkJob(link) {
  const jobs = await workspace().db.all(
    `SELECT id, title, accepted, sourceUrl FROM jobs
     WHERE source = 'link' AND NOT ${isLeaving('id')} ORDER BY createdAt DESC`,
  );
  const wanted = videoKey(link);
  return jobs.find(job => videoKey(parseLink(job.sourceUrl)) === wanted);
}

/** `link` comes from `parseLink`. The id is saved before anything is sent. */
export async function createLinkJob(link) {
  const id = newId();
  await insertJob(workspace().db, {
    id,
    source: 'link',
    sourceUrl: link.url,
    title: link.url,
    language: spokenLanguage(),
  });
  await startWork('job', id);
  return id;
}

/** `{id?, source: 'upload' | 'record', title, sourcePath?, durationSec?, fingerprint?, isSilent?}` */
export async function createLocalJob({ id = newId(), ...job }) {
  await insertJob(workspace().db, { id, language: spokenLanguage(), ...job });
  return id;
}

/** Queues a finished WAV at the relative `path`. Adding an index twice is harmless. */
export async function addLocalSegment(
  jobId,
  { index, path, endSec, last, isSilent },
) {
  await workspace().db.transaction(async tx => {
    const startSec = segmentStartSec(index);
    await tx.insert(
      'segments',
      { jobId, index, startSec, endSec, audioPath: path, status: 'pending' },
      { unlessPresent: true },
    );
    await updateJob(tx, jobId, isSilent ? {} : { isSilent: false });
    if (last) {
      await markEnd(tx, jobId);
    }
  });
  await continueWork('job', jobId);
}

/** Ends a job with the segments that it has. */
export async function endLocalJob(jobId) {
  await workspace().db.transaction(tx => markEnd(tx, jobId));
  await continueWork('job', jobId);
}

async function markEnd(tx, jobId) {
  await tx.run(
    `UPDATE segments SET status = 'done'
     WHERE jobId = (SELECT id FROM jobs WHERE id = ? AND isSilent)`,
    [jobId],
  );
  const end = await tx.get(
    'SELECT max("index") + 1 AS segmentCount, max(endSec) AS durationSec FROM segments WHERE jobId = ?',
    [jobId],
  );
  await updateJob(tx, jobId, end);
}

/** Resumes a job. With `indexes` it runs only those failed segments, and buys no others. */
export async function retryJob(jobId, indexes = null) {
  const { db } = workspace();
  const job = await readJob(jobId, db);
  if (job.accepted) {
    const isBusy = job.needsCredit || (await readWork('linkCommand', jobId));
    if (!indexes || !isBusy) {
      await startWork('linkCommand', jobId, { input: { indexes } });
    }
    return;
  }
  await db.transaction(async tx => {
    await tx.run(
      `UPDATE segments SET status = 'pending', attempts = 0, error = NULL
       WHERE jobId = ?1 AND status = 'failed'
       AND (?2 IS NULL OR "index" IN (SELECT value FROM json_each(?2)))`,
      [jobId, indexes && JSON.stringify(indexes)],
    );
    await updateJob(tx, jobId, indexes ? {} : { stopped: false });
  });
  await (indexes ? continueWork : startWork)('job', jobId);
}

export async function stopJob(jobId) {
  if ((await readJob(jobId)).source === 'link') {
    await startWork('linkCommand', jobId, { input: { stop: true } });
  } else {
    await changeJob(workspace().db, jobId, { stopped: true });
    await startWork('job', jobId);
  }
}

export const renameJob = (jobId, title) =>
  workspace().db.update('jobs', { id: jobId }, { title: title.trim() });

export const deleteJob = jobId => deleteNow('job', jobId);

/** The device's half of a deletion; enough for a job that was never sent. */
export async function eraseJob(id, { db, path }) {
  const summaries = await db.all('SELECT id FROM summaries WHERE jobId = ?', [
    id,
  ]);
  await Promise.all(summaries.map(summary => cancelWork(summary.id)));
  await db.run('DELETE FROM jobs WHERE id = ?', [id]);
  await removeFile(path(jobFolder(id)));
}
