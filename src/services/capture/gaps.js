import { workspace } from '../workspace';

/** `reason`: interrupted, paused, lost, silent, damaged or tooLong. */
export const addGap = (db, jobId, gap) =>
  db.insert('captureGaps', { jobId, ...gap }, { unlessPresent: true });

export const readGaps = jobId =>
  workspace().db.all(
    'SELECT * FROM captureGaps WHERE jobId = ? ORDER BY atSec',
    [jobId],
  );
