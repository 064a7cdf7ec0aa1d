import { workspace } from '../workspace';

/** A job's summaries, newest first. One without `text` is running, or has an `error`. */
export async function readSummaries(jobId) {
  const rows = await workspace().db.all(
    `SELECT id, format, request, progress, error, text, quoted, createdAt
     FROM summaries WHERE jobId = ? ORDER BY createdAt DESC`,
    [jobId],
  );
  return rows.map(row => ({
    ...row,
    progress: JSON.parse(row.progress),
    error: JSON.parse(row.error),
  }));
}

export const deleteSummary = id =>
  workspace().db.run('DELETE FROM summaries WHERE id = ?', [id]);
