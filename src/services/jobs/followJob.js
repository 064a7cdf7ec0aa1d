import { Failure, isPassing } from '../../../core/failures';
import { fetchChanges } from '../../api/jobs';
import { streamChanges } from '../../api/jobStream';
import { showDraft } from '../../stores/drafts';
import { pause } from '../../utils/clock';
import { readJob } from './jobStore';
import { storeChanges } from './serverChanges';

const POLL_MS = 1500;
const STREAM_FAULTS_BEFORE_POLLING = 2;
// A browser allows six connections to a server; further jobs poll.
const MOST_STREAMS = 3;

let openStreams = 0;

const cursorOf = async (db, jobId) => (await readJob(jobId, db))?.cursor ?? 0;

export async function pollJob({ db, id, signal }) {
  const cursor = await cursorOf(db, id);
  const changes = await fetchChanges(id, cursor, signal).catch(error => {
    // The server works on, so a fault in asking is lost contact, never a failed job.
    throw isPassing(error) ? new Failure('unreachable') : error;
  });
  await storeChanges(db, id, changes);
}

async function stream({ db, id, signal }, isFinished) {
  openStreams += 1;
  try {
    for await (const news of streamChanges(
      id,
      await cursorOf(db, id),
      signal,
    )) {
      if (news.draft) {
        showDraft(id, news.draft);
      } else {
        await storeChanges(db, id, news);
        if (await isFinished()) {
          return;
        }
      }
    }
  } finally {
    openStreams -= 1;
  }
}

/**
 * Stores the server's changes until `isFinished()`. A stream that breaks or
 * falls silent is resumed from the cursor, and then given up for polling.
 */
export async function followJob(task, isFinished) {
  let faults = 0;
  for (;;) {
    await pollJob(task);
    await task.advanced();
    const mayStream =
      faults < STREAM_FAULTS_BEFORE_POLLING && openStreams < MOST_STREAMS;
    if (mayStream && !(await isFinished())) {
      await stream(task, isFinished).catch(error => {
        faults += 1;
        if (!isPassing(error)) {
          throw error;
        }
      });
    }
    if (await isFinished()) {
      return;
    }
    await pause(POLL_MS, task.signal);
  }
}
