import { segmentIndexAt, segmentStartSec } from '../../../core/segmentGrid';
import { endpoints } from '../../api/endpoints';
import { fileExists } from '../device/files';
import { downloadFile } from '../downloads';
import { workspace } from '../workspace';
import { jobFolder } from '../jobs/jobStore';

/**
 * The audio that holds `seconds` of a job, as `{path, startSec, endSec}`, or null
 * past the end. A link's is fetched once and then kept, so it replays offline.
 */
export async function audioAt(jobId, seconds) {
  const { db, path } = workspace();
  const segment = await db.get(
    `SELECT "index", audioPath, endSec FROM segments
     WHERE jobId = ? AND "index" <= ? AND endSec > ? ORDER BY "index" DESC LIMIT 1`,
    [jobId, segmentIndexAt(seconds), seconds],
  );
  if (!segment) {
    return null;
  }
  const { index, endSec } = segment;
  const file = segment.audioPath ?? `${jobFolder(jobId)}/${index}.wav`;
  if (!(await fileExists(path(file)))) {
    await downloadFile(endpoints.segmentAudio(jobId, index), path(file));
  }
  return { path: file, startSec: segmentStartSec(index), endSec };
}
