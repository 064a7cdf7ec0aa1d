// A recording's or a file's segments are sent from the device, in order.
import { needsCredit } from '../../../core/failures';
import { segmentKey } from '../../../core/segmentGrid';
import { prepareRequest } from '../../api/http';
import { postSegment } from '../../api/jobs';
import { attachFile } from '../device/files';
import { storedError } from '../runner';
import { readTermsToSend } from '../vocabulary';
import { followJob, pollJob } from './followJob';
import { countSegments, readJob, updateJob } from './jobStore';

// One waits behind the one being heard, so the server never idles and Stop wastes little.
const MOST_AT_SERVER = 2;

async function formFor(task, job, { index, audioPath }) {
  const form = new FormData();
  form.append('idempotencyKey', segmentKey(job.id, index));
  form.append('language', job.language);
  if (index + 1 === job.segmentCount) {
    form.append('last', 'true');
  }
  form.append('vocabulary', JSON.stringify(await readTermsToSend(task.db)));
  await attachFile(form, 'audio', {
    path: task.path(audioPath),
    name: `${index}.wav`,
    type: 'audio/wav',
  });
  return form;
}

const move = ({ db, id }, where, columns) =>
  db.transaction(async tx => {
    await tx.update('segments', { jobId: id, ...where }, columns);
    await updateJob(tx, id);
  });

// A segment is `uploading` for as long as the server may or may not have it.
const SENT = { status: 'uploading' };

/** Resolves to whether a segment whose reply was lost has arrived. */
export async function askAfterSegment(task) {
  const unanswered = async () =>
    (await countSegments(task.db, task.id)).uploading;
  if (!(await unanswered())) {
    return false;
  }
  await pollJob(task).catch(error => {
    if (error.code !== 'job_not_found') {
      throw error;
    }
  });
  return !(await unanswered());
}

/** Resolves to the server's refusal for want of credit, or to null. */
async function send(task, job, segment) {
  // Offline or signed out, it stays pending: the server cannot have it.
  prepareRequest();
  let refusal = null;
  await move(task, { index: segment.index }, SENT);
  try {
    await postSegment(await formFor(task, job, segment), task.signal);
    await move(task, SENT, { status: 'transcribing' });
  } catch (error) {
    if (needsCredit(error)) {
      refusal = error;
      await move(task, SENT, { status: 'pending' });
    } else if (task.isFinal(error)) {
      // One bad segment does not hold up the rest.
      await askAfterSegment(task);
      await move(task, SENT, { status: 'failed', error: storedError(error) });
    } else {
      throw error;
    }
  }
  await task.advanced();
  return refusal;
}

export async function runUpload(task) {
  const { db, id } = task;
  const atServer = async () => (await countSegments(db, id)).transcribing;
  let refusal = null;
  for (let job = await readJob(id, db); job; job = await readJob(id, db)) {
    if (job.stopped) {
      await askAfterSegment(task);
      await move(task, SENT, { status: 'pending' });
    }
    const running = await atServer();
    const next = await db.get(
      `SELECT * FROM segments WHERE jobId = ? AND status IN ('pending', 'uploading')
       ORDER BY status = 'pending', "index" LIMIT 1`,
      [id],
    );
    const maySend = !job.stopped && !job.isSilent && !refusal;
    if (next && maySend && running < MOST_AT_SERVER) {
      refusal = await send(task, job, next);
    } else if (running > 0) {
      await followJob(task, async () => (await atServer()) < running);
    } else if (refusal && !job.stopped) {
      throw refusal;
    } else {
      return;
    }
  }
}
