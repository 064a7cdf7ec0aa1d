import { isCancelled, isPassing, isWaiting } from '../../../core/failures';
import { deleteServerJob } from '../../api/jobs';
import { inBackground, onResume } from '../resume';
import { withRetries } from '../retries';
import { workspace } from '../workspace';
import { changeJob, readJob, storedError } from './jobStore';
import { runLinkJob } from './linkRunner';
import { runUploadJob } from './uploadRunner';

const runs = new Map();

async function runOnce(run, jobId) {
  try {
    const job = await readJob(jobId, run.db);
    if (job && job.status !== 'done') {
      await (job.source === 'link' ? runLinkJob : runUploadJob)(run, job);
    }
  } catch (error) {
    if (!run.signal.aborted && !isCancelled(error) && !isWaiting(error)) {
      await changeJob(run.db, jobId, {
        active: false,
        retryAt: null,
        error: storedError(error),
      });
    }
  }
}

/** Carries a job forward until it is done or has to wait. Safe to call at any time. */
export function syncJob(jobId) {
  const running = runs.get(jobId);
  if (running && !running.control.signal.aborted) {
    running.again = true;
    return;
  }
  const account = workspace();
  const entry = { control: new AbortController(), again: true };
  const { signal } = entry.control;
  const abort = () => entry.control.abort();
  runs.set(jobId, entry);
  account.signal.addEventListener('abort', abort);
  inBackground(async () => {
    try {
      while (entry.again && !signal.aborted) {
        entry.again = false;
        await runOnce({ ...account, signal }, jobId);
      }
    } finally {
      account.signal.removeEventListener('abort', abort);
      if (runs.get(jobId) === entry) {
        runs.delete(jobId);
      }
    }
  });
}

export const haltJob = jobId => runs.get(jobId)?.control.abort();

/** Tells the server of deleted jobs. A tombstone stays until it has answered. */
export async function sendDeletions() {
  const { db, signal } = workspace();
  try {
    for (const { id } of await db.all('SELECT id FROM deletedJobs')) {
      await withRetries(() => deleteServerJob(id), { signal });
      await db.run('DELETE FROM deletedJobs WHERE id = ?', [id]);
    }
  } catch (error) {
    if (!isPassing(error)) {
      throw error;
    }
  }
}

onResume(sendDeletions);
onResume(async () => {
  const unfinished = await workspace().db.all(
    "SELECT id FROM jobs WHERE status != 'done' ORDER BY createdAt",
  );
  unfinished.forEach(({ id }) => syncJob(id));
});
