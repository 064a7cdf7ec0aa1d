// A link's job runs on the server. The device hands it over, follows it, and passes on Stop and Resume.
import { Failure } from '../../../core/failures';
import { postLinkJob, postRetry, postStop } from '../../api/jobs';
import { useRefusedLink } from '../../stores/refusedLink';
import { deleteLater, startWork } from '../runner';
import { readTermsToSend } from '../vocabulary';
import { followJob, pollJob } from './followJob';
import { readJob, readSegments } from './jobStore';
import { storeChanges } from './serverChanges';

// No retry changes these, and the server has made no job.
const REFUSALS = [400, 403, 404, 422];

async function submit({ db, id, signal }, { sourceUrl: url, language }) {
  const vocabulary = await readTermsToSend(db);
  try {
    const request = { jobId: id, url, language, vocabulary };
    const job = await postLinkJob(request, signal);
    await storeChanges(db, id, { job, segments: [], cursor: 0 });
    return true;
  } catch (error) {
    if (!REFUSALS.includes(error.status)) {
      throw error;
    }
    useRefusedLink.setState({ refusal: { jobId: id, url, error } });
    await deleteLater('job', id, 0);
    return false;
  }
}

export async function runLink(task, job) {
  if (job.accepted || (await submit(task, job))) {
    const stored = () => readJob(task.id, task.db);
    await followJob(task, async () => !(await stored())?.active);
    if ((await stored())?.needsCredit) {
      throw new Failure('insufficient_credit', undefined, { status: 402 });
    }
  }
}

export async function askAfterLink(task, job) {
  if (!job.accepted) {
    await pollJob(task);
  }
  return !job.accepted;
}

async function isObeyed({ db, id, input: { stop, indexes } }) {
  const { stopped, needsCredit, error } = await readJob(id, db);
  const stillFailed = (await readSegments(id, db)).some(
    ({ index, status }) =>
      status === 'failed' && (indexes?.includes(index) ?? true),
  );
  return stop
    ? stopped
    : !stillFailed && Boolean(indexes || !(stopped || needsCredit || error));
}

/** Its input is `{stop: true}`, or `{indexes}` to run again (null for everything). */
export const linkCommandKind = {
  name: 'linkCommand',
  async run(task) {
    const { id, input, signal } = task;
    if (!task.hasArrived) {
      await (input.stop
        ? postStop(id, signal)
        : postRetry(id, input.indexes ?? undefined, signal));
      await pollJob(task);
    }
    await startWork('job', id);
  },
  async ask(task) {
    await pollJob(task);
    return isObeyed(task);
  },
};
