import { jobStatus } from '../../../core/statuses';
import { readWork } from '../runner';
import { workspace } from '../workspace';

export const jobFolder = jobId => `jobs/${jobId}`;

/** Whether the server has all its audio without this device: a link, or another device's job. */
export const isFollowed = job => job.source === 'link' || Boolean(job.accepted);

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

const hasWork = condition =>
  `EXISTS (SELECT 1 FROM work WHERE work.id = jobs.id AND ${condition})`;
const hasSegments = statuses =>
  `EXISTS (SELECT 1 FROM segments WHERE jobId = jobs.id AND segments.status IN (${statuses}))`;
const ENDED_EARLY = "iif(jobs.status = 'partial', 'partial', 'failed')";

/**
 * SQL for a row of `jobs`, as a person sees it: done, running, needsCredit,
 * stopped, partial or failed. Nothing is called stopped while it may still charge.
 */
export const JOB_STATE = `CASE
  WHEN jobs.status = 'done' THEN 'done'
  WHEN ${hasWork("kind = 'linkCommand' AND state != 'failed'")} THEN 'running'
  WHEN ${hasWork("state = 'needsCredit'")} THEN 'needsCredit'
  WHEN ${hasWork("kind IN ('job', 'extraction') AND state = 'failed'")} THEN ${ENDED_EARLY}
  WHEN iif(source = 'link' OR accepted, active OR NOT accepted,
    ${hasSegments("'uploading', 'transcribing'")} OR
    (NOT stopped AND (segmentCount IS NULL OR ${hasSegments("'pending'")}))) THEN 'running'
  WHEN jobs.needsCredit THEN 'needsCredit'
  WHEN stopped THEN 'stopped'
  ELSE ${ENDED_EARLY} END`;

/** The job, with its `state`, `counts`, the `troubled` segments, and any `work` and `command` on their way. */
export async function readJobProgress(jobId) {
  return workspace().db.transaction(async tx => {
    const job = withError(
      await tx.get(`SELECT *, ${JOB_STATE} AS state FROM jobs WHERE id = ?`, [
        jobId,
      ]),
    );
    const troubled = await tx.all(
      `SELECT * FROM segments WHERE jobId = ? AND status != 'done'
       AND (status = 'failed' OR retryAt IS NOT NULL) ORDER BY "index"`,
      [jobId],
    );
    return (
      job && {
        ...job,
        counts: await countSegments(tx, jobId),
        troubled: troubled.map(withError),
        work: await readWork('job', jobId, tx),
        command: await readWork('linkCommand', jobId, tx),
      }
    );
  });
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
