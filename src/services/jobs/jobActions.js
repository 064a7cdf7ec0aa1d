import { segmentStartSec } from '../../../core/segmentGrid';
import { postRetry, postStop } from '../../api/jobs';
import { getPreference } from '../../stores/preferences';
import { removeFile } from '../device/files';
import { newId } from '../device/ids';
import { inBackground } from '../resume';
import { workspace } from '../workspace';
import { pollJob } from './followJob';
import {
  changeJob,
  insertJob,
  jobFolder,
  readJob,
  updateJob,
} from './jobStore';
import { haltJob, sendDeletions, syncJob } from './sync';

const spokenLanguage = () => getPreference('spokenLanguage');

/** The newest job for the same video, if there is one. */
export const findLinkJob = ({ url }) =>
  workspace().db.get(
    `SELECT id, title, accepted FROM jobs WHERE sourceUrl = ?
     ORDER BY createdAt DESC LIMIT 1`,
    [url],
  );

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
  syncJob(id);
  return id;
}

/** `{id?, source: 'upload' | 'record', title, sourcePath?, durationSec?}` */
export async function createLocalJob({ id = newId(), ...job }) {
  await insertJob(workspace().db, { id, language: spokenLanguage(), ...job });
  return id;
}

/** Queues a finished WAV at the relative `path`. Adding an index twice is harmless. */
export async function addLocalSegment(jobId, { index, path, endSec, last }) {
  await workspace().db.transaction(async tx => {
    await tx.insert(
      'segments',
      {
        jobId,
        index,
        startSec: segmentStartSec(index),
        endSec,
        audioPath: path,
        status: 'pending',
      },
      { unlessPresent: true },
    );
    await updateJob(
      tx,
      jobId,
      last ? { segmentCount: index + 1, durationSec: endSec } : {},
    );
  });
  syncJob(jobId);
}

/** Runs failed segments (all, or `indexes`), and resumes after Stop or a top-up. */
export async function retryJob(jobId, indexes) {
  const account = workspace();
  const job = await readJob(jobId);
  if (job.source === 'link' && job.accepted) {
    await postRetry(jobId, indexes);
    await pollJob(account, jobId);
  } else {
    await account.db.transaction(async tx => {
      await tx.run(
        `UPDATE segments SET status = 'pending', attempts = 0, error = NULL
         WHERE jobId = ?1 AND status = 'failed'
         AND (?2 IS NULL OR "index" IN (SELECT value FROM json_each(?2)))`,
        [jobId, indexes && JSON.stringify(indexes)],
      );
      await updateJob(tx, jobId, {
        needsCredit: false,
        stopped: false,
        attempts: 0,
        error: null,
      });
    });
  }
  syncJob(jobId);
}

export async function stopJob(jobId) {
  const account = workspace();
  if ((await readJob(jobId)).source === 'link') {
    await postStop(jobId);
    await pollJob(account, jobId);
  } else {
    await changeJob(account.db, jobId, { stopped: true });
  }
}

export const renameJob = (jobId, title) =>
  workspace().db.update('jobs', { id: jobId }, { title: title.trim() });

const deletionTasks = [];

/** `task(jobId)` finishes before a job is erased, as to end its recording. */
export const beforeJobDeletion = task => deletionTasks.push(task);

/** Works offline: the server is told when it can be. */
export async function deleteJob(jobId) {
  const { db, path } = workspace();
  await Promise.all(deletionTasks.map(task => task(jobId)));
  haltJob(jobId);
  await db.transaction(async tx => {
    await tx.insert('deletedJobs', { id: jobId }, { unlessPresent: true });
    await tx.run('DELETE FROM jobs WHERE id = ?', [jobId]);
  });
  await removeFile(path(jobFolder(jobId)));
  inBackground(sendDeletions);
}
