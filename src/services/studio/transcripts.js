import { v5 as nameToId } from 'uuid';
import { Failure } from '../../../core/failures';
import { useSession } from '../../stores/session';
import { fileExists, fileSize, readBytes } from '../device/files';
import { isLeaving } from '../runner';
import { captionWords, readTranscript } from '../transcript/reading';
import { transcribeFile } from '../upload';
import { workspace } from '../workspace';
import { linkProjectToJob, readProjectLink } from './projectStore';

const COMPARED_BYTES = 4096;

/** A transcript's words as edited, each with its speaker. */
export const transcriptWords = async jobId =>
  captionWords((await readTranscript(jobId)).lines);

async function fingerprintOf(path) {
  const size = await fileSize(path);
  const middle = await readBytes(path, Math.floor(size / 2), COMPARED_BYTES);
  return nameToId(`${size}:${middle}`, nameToId.URL);
}

async function findJobOfVideo({ db, path }, videoPath) {
  const wanted = await fingerprintOf(path(videoPath));
  const candidates = await db.all(
    `SELECT jobs.id, fingerprint, coalesce(sourcePath, videoPath) AS file
     FROM jobs LEFT JOIN projects ON jobId = jobs.id
     WHERE source = 'upload' AND NOT ${isLeaving('jobs.id')} ORDER BY status != 'done'`,
  );
  for (const { id, fingerprint, file } of candidates) {
    const isThere = file && (await fileExists(path(file)));
    if (
      (fingerprint ?? (isThere && (await fingerprintOf(path(file))))) === wanted
    ) {
      return id;
    }
  }
  return null;
}

/** The project's job, or one made from the same video by an upload or another project. */
export async function findTranscript({ id, videoPath }) {
  const jobId =
    (await readProjectLink(id)).jobId ??
    (await findJobOfVideo(workspace(), videoPath));
  await linkProjectToJob(id, jobId);
  return jobId;
}

export function assertCanTranscribe(project) {
  const { token, online } = useSession.getState();
  if (!project.video.hasSound) {
    throw new Failure('studio_no_sound');
  }
  if (!token || !online) {
    throw new Failure(token ? 'offline' : 'sign_in_needed');
  }
}

export async function startTranscript({ id, title, videoPath }) {
  const fingerprint = await fingerprintOf(workspace().path(videoPath));
  const jobId = await transcribeFile({ path: videoPath, title, fingerprint });
  await linkProjectToJob(id, jobId);
}
