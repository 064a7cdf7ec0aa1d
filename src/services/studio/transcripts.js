import { Failure } from '../../../core/failures';
import { useSession } from '../../stores/session';
import { fileExists, fileSize, readBytes } from '../device/files';
import { readTranscript } from '../jobs';
import { transcribeFile } from '../upload';
import { workspace } from '../workspace';
import { linkProjectToJob, readProjectLink } from './projectStore';

const COMPARED_BYTES = 4096;

/** A transcript's words as edited, each with its speaker. */
export async function transcriptWords(jobId) {
  const { lines } = await readTranscript(jobId);
  return lines.flatMap(({ words, speakerId }) =>
    words.map((word, i) => ({
      ...word,
      // A line's first word has lost the space that parted it from the last.
      w: i === 0 && /^[ -~]/.test(word.w) ? ` ${word.w.trimStart()}` : word.w,
      speakerId,
    })),
  );
}

async function fingerprint(path) {
  const size = await fileSize(path);
  const middle = await readBytes(path, Math.floor(size / 2), COMPARED_BYTES);
  return `${size}:${middle}`;
}

/** The project's job, or one that was made by uploading the same video. */
export async function findTranscript(project) {
  const { db, path } = workspace();
  const { jobId } = await readProjectLink(project.id);
  if (jobId) {
    return jobId;
  }
  const wanted = await fingerprint(path(project.videoPath));
  const uploads = await db.all(
    "SELECT id, sourcePath FROM jobs WHERE source = 'upload' AND sourcePath IS NOT NULL",
  );
  for (const { id, sourcePath } of uploads) {
    const file = path(sourcePath);
    if ((await fileExists(file)) && (await fingerprint(file)) === wanted) {
      await linkProjectToJob(project.id, id);
      return id;
    }
  }
  return null;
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
  const jobId = await transcribeFile({ path: videoPath, title });
  await linkProjectToJob(id, jobId);
}
