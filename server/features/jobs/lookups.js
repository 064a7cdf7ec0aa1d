import { newestFirst, rowCount } from '../../plumbing/database/index.js';
import { ApiError } from '../../plumbing/errors.js';
import { ownedKey } from '../../plumbing/storage/files.js';

const jobDeleted = () =>
  new ApiError(410, 'job_deleted', 'That job was deleted.');

export const selectJob = (db, key) =>
  db.selectFrom('jobs').where('key', '=', key);

export const findJob = (db, key) =>
  selectJob(db, key).selectAll().executeTakeFirst();

const PAGE_JOBS = 100;

export const listJobs = (db, userId, { before, video }) =>
  newestFirst(
    db
      .selectFrom('jobs')
      .selectAll()
      .where('userId', '=', userId)
      .$if(video !== undefined, query => query.where('videoKey', '=', video)),
    { before, size: PAGE_JOBS },
  );

// Yields the job's row now and after each change; undefined once it is deleted.
export const watchJob = ({ db, signals }, key, signal) =>
  signals.watch(key, () => findJob(db, key), { signal });

export const isDeleted = (db, key) =>
  db
    .selectFrom('deletedJobs')
    .select('key')
    .where('key', '=', key)
    .executeTakeFirst();

export async function assertNotDeleted(db, key) {
  if (await isDeleted(db, key)) {
    throw jobDeleted();
  }
}

export async function requireJob(db, key) {
  const job = await findJob(db, key);
  if (!job) {
    await assertNotDeleted(db, key);
    throw new ApiError(404, 'job_not_found', 'There is no such job.');
  }
  return job;
}

export const selectSegments = (db, jobKey) =>
  db.selectFrom('segments').where('jobKey', '=', jobKey);

export const countSegments = async (db, jobKey) =>
  (await selectSegments(db, jobKey).select(rowCount).executeTakeFirst()).count;

// With their results, but without the phrases, which only regrouping reads.
export const segmentsToShow = (db, jobKey) =>
  selectSegments(db, jobKey)
    .select(['index', 'endSec', 'status', 'result', 'cursor'])
    .select(['attempts', 'retryAt', 'error']);

export const findSegment = (db, jobKey, index) =>
  segmentsToShow(db, jobKey)
    .select(['file', 'fingerprint', 'last'])
    .where('index', '=', index)
    .executeTakeFirst();

export async function requireSegment(db, jobKey, index) {
  const segment = await findSegment(db, jobKey, index);
  if (!segment) {
    await requireJob(db, jobKey);
    throw new ApiError(
      404,
      'segment_not_found',
      `There is no segment ${index}.`,
    );
  }
  return segment;
}

// The text of a job's finished segments, as recognised.
export async function readTranscript(db, userId, jobId) {
  const { key } = await requireJob(db, ownedKey(userId, jobId));
  const rows = await selectSegments(db, key)
    .select(eb => eb.ref('result', '->>').key('text').as('text'))
    .where('status', '=', 'done')
    .orderBy('index')
    .execute();
  return rows.map(({ text }) => text).join('');
}
