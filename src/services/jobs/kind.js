import { jobPrice } from '../../../core/prices';
import { dropDrafts } from '../../stores/drafts';
import { isRecording, useRecorder } from '../../stores/recorder';
import { readWork } from '../runner';
import { retryJob } from './jobActions';
import { isFollowed, readJob } from './jobStore';
import { askAfterLink, runLink } from './links';
import { askAfterSegment, runUpload } from './uploads';

const byJobSource = (forLink, forUpload) => async task => {
  const job = await readJob(task.id, task.db);
  return (
    job &&
    job.status !== 'done' &&
    (isFollowed(job) ? forLink : forUpload)(task, job)
  );
};

export const jobKind = {
  name: 'job',
  unfinished: db =>
    db.all(
      "SELECT id FROM jobs WHERE status != 'done' AND NOT isListedOnly ORDER BY createdAt",
    ),
  run: task =>
    byJobSource(runLink, runUpload)(task).finally(() => dropDrafts(task.id)),
  ask: byJobSource(askAfterLink, askAfterSegment),
  resume: id => retryJob(id),
  isLive: id => isRecording(id)(useRecorder.getState()),

  async describe(db, id) {
    const job = await readJob(id, db);
    if (!job || (await readWork('linkCommand', id, db))) {
      return null;
    }
    const { paid, heldSec } = await db.get(
      `SELECT count(DISTINCT iif(status = 'done', "index" / 2, NULL)) AS paid,
       max(endSec) AS heldSec FROM segments WHERE jobId = ?`,
      [id],
    );
    const price = jobPrice(job.durationSec ?? heldSec);
    return { title: job.title, credits: Math.max(1, price - paid) };
  },
};
