import { eraseRequest } from '../../api/requests';
import { isLeaving } from '../runner';
import { workspace } from '../workspace';

/** A job's summaries, newest first. One without `text` is unfinished, and `isHeld` if it waits for the person. */
export async function readSummaries(jobId) {
  const rows = await workspace().db.all(
    `SELECT id, format, request, progress, text, moments, quoted, createdAt,
       id IN (SELECT id FROM work WHERE state IN ('needsCredit', 'failed')) AS isHeld
     FROM summaries WHERE jobId = ? AND NOT ${isLeaving('summaries.id')}
     ORDER BY createdAt DESC`,
    [jobId],
  );
  return rows.map(row => ({
    ...row,
    progress: JSON.parse(row.progress),
    moments: JSON.parse(row.moments),
  }));
}

export const deleteSummary = (id, { db } = workspace()) =>
  db.run('DELETE FROM summaries WHERE id = ?', [id]);

export const summaryEraser = {
  erase: deleteSummary,
  eraseAtServer: eraseRequest,
};
