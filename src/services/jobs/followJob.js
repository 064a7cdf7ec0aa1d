import { isPassing } from '../../../core/failures';
import { fetchChanges } from '../../api/jobs';
import { streamChanges } from '../../api/jobStream';
import { useLostContact } from '../../stores/lostContact';
import { pause } from '../retries';
import { readJob } from './jobStore';
import { storeChanges } from './serverChanges';

const POLL_MS = 1500;
const SLOWEST_POLL_MS = 15000;
const STREAM_FAULTS_BEFORE_POLLING = 2;
// A browser allows six connections to a server; further jobs poll.
const MOST_STREAMS = 3;

let openStreams = 0;

const cursorOf = async (db, jobId) => (await readJob(jobId, db))?.cursor ?? 0;

export async function pollJob({ db, signal }, jobId) {
  const changes = await fetchChanges(jobId, await cursorOf(db, jobId), signal);
  await storeChanges(db, jobId, changes);
}

async function stream({ db, signal }, jobId, isFinished) {
  openStreams += 1;
  try {
    const cursor = await cursorOf(db, jobId);
    for await (const changes of streamChanges(jobId, cursor, signal)) {
      await storeChanges(db, jobId, changes);
      if (await isFinished()) {
        return;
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
export async function followJob(run, jobId, isFinished) {
  let faults = 0;
  let waitMs = POLL_MS;
  try {
    for (;;) {
      try {
        await pollJob(run, jobId);
        useLostContact.setState({ [jobId]: false });
        waitMs = POLL_MS;
        const mayStream =
          faults < STREAM_FAULTS_BEFORE_POLLING && openStreams < MOST_STREAMS;
        if (mayStream && !(await isFinished())) {
          await stream(run, jobId, isFinished).catch(error => {
            faults += 1;
            if (!isPassing(error)) {
              throw error;
            }
          });
        }
        if (await isFinished()) {
          return;
        }
      } catch (error) {
        if (!isPassing(error)) {
          throw error;
        }
        useLostContact.setState({ [jobId]: true });
        waitMs = Math.min(2 * waitMs, SLOWEST_POLL_MS);
      }
      await pause(waitMs, run.signal);
    }
  } finally {
    useLostContact.setState({ [jobId]: false });
  }
}
