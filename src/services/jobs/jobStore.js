import { jobStatus } from '../../../core/statuses';
import { workspace } from '../workspace';

export const jobFolder = jobId => `jobs/${jobId}`;

export { storedError } from '../runner';

const withError = row => row && { ...row, error: JSON.parse(row.error) };

export const readJob = async (jobId, db = workspace().db) =>
  withError(await db.get('SELECT * FROM jobs WHERE id = ?', [jobId]));

export const readSegments = async (jobId, db = workspace().db) =>
  (
    await db.all('SELECT * FROM segments WHERE jobId = ? ORDER BY "index"', [
      jobId,
    ])
  ).map(withError);

/** How many segments have each status: `{done: 3, failed: 1}`. */
export async function countSegments(db, jobId) {
  const rows = await db.all(
    'SELECT status, count(*) AS count FROM segments WHERE jobId = ? GROUP BY status',
    [jobId],
  );
  const none = {
    pending: 0,
    uploading: 0,
    transcribing: 0,
    done: 0,
    failed: 0,
  };
  return rows.reduce((all, row) => ({ ...all, [row.status]: row.count }), none);
}

/** The job, with `counts` and the segments that are failing or have failed. */
export async function readJobProgress(jobId) {
  const { db } = workspace();
  const job = await readJob(jobId, db);
  const troubled = await db.all(
    `SELECT * FROM segments WHERE jobId = ? AND status != 'done'
     AND (status = 'failed' OR retryAt IS NOT NULL) ORDER BY "index"`,
    [jobId],
  );
  const counts = await countSegments(db, jobId);
  return job && { ...job, counts, troubled: troubled.map(withError) };
}

/** Writes `changes` and works the status out again. Call inside a transaction. */
export async function updateJob(tx, jobId, changes = {}) {
  const stored = await tx.get('SELECT * FROM jobs WHERE id = ?', [jobId]);
  if (!stored) {
    return;
  }
  const job = { ...stored, ...changes };
  const counts = await countSegments(tx, jobId);
  const status = jobStatus({
    total: job.segmentCount,
    done: counts.done,
    failed: counts.failed,
    working: counts.uploading + counts.transcribing + Number(job.active),
    waiting: counts.pending,
    broken: Boolean(job.error),
  });
  await tx.update(
    'jobs',
    { id: jobId },
    { ...changes, status, updatedAt: Date.now() },
  );
}

export const changeJob = (db, jobId, changes) =>
  db.transaction(tx => updateJob(tx, jobId, changes));

export function insertJob(db, job) {
  const now = Date.now();
  return db.insert('jobs', { ...job, createdAt: now, updatedAt: now });
}
