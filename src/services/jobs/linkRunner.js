import { postLinkJob } from '../../api/jobs';
import { withRetries } from '../retries';
import { readVocabulary } from '../vocabulary';
import { followJob } from './followJob';
import { changeJob, readJob } from './jobStore';
import { storeChanges } from './serverChanges';

async function submit({ db, signal }, stored) {
  const { id: jobId, sourceUrl: url, language, attempts, retryAt } = stored;
  const request = {
    jobId,
    url,
    language,
    vocabulary: await readVocabulary(db),
  };
  const job = await withRetries(() => postLinkJob(request, signal), {
    signal,
    attempts,
    retryAt,
    onWait: ({ error, ...wait }) => changeJob(db, jobId, wait),
  });
  await storeChanges(db, jobId, { job, segments: [], cursor: 0 });
}

/** Hands the link to the server, then follows it while the server works. */
export async function runLinkJob(run, job) {
  if (!job.accepted) {
    // A refusal stands until the person retries.
    if (job.error) {
      return;
    }
    await submit(run, job);
  }
  await followJob(run, job.id, async () => {
    const stored = await readJob(job.id, run.db);
    return !stored?.active;
  });
}
