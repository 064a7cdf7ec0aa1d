// A project keeps its own copy of every file, so deleting a transcript or a
// voice clip never breaks it.
import { Failure } from '../../../core/failures';
import { QUIET, flags, saysCutShort } from '../../../core/ffmpeg';
import { MAX_UPLOAD_BYTES } from '../../../core/limits';
import { captionLayer } from '../../../core/studio/captionEdits';
import { MUSIC_GAIN_DB, bedArgs } from '../../../core/studio/music';
import {
  describeVideo,
  newClip,
  newProject,
} from '../../../core/studio/project';
import { durationOf } from '../../../core/studio/timeline';
import { translate } from '../../i18n';
import { splitFileName } from '../capture/media';
import { probeAudio } from '../device/audioExtraction';
import { ffmpegPath, probeMedia, runFfmpeg } from '../device/ffmpeg';
import { copyFile, removeFile } from '../device/files';
import { newId } from '../device/ids';
import { discardMedia, keepMedia, pickMedia } from '../device/mediaPicker';
import { readJob } from '../jobs';
import { workspace } from '../workspace';
import { findProjectOfJob, insertProject, projectFolder } from './projectStore';
import { transcriptWords } from './transcripts';

async function cleaningUpOnFailure(path, work) {
  try {
    return await work();
  } catch (error) {
    await removeFile(path);
    throw error;
  }
}

const UNREADABLE = ['ffmpeg_failed', 'file_unreadable', 'file_no_audio'];

const refusingAs = code => error => {
  throw UNREADABLE.includes(error.code)
    ? new Failure(code, error.message)
    : error;
};

async function readVideo(path) {
  const probe = await probeMedia(path);
  // A browser's recording states no length.
  probe.format.duration ??= (await probeAudio(path)).durationSec;
  const video = describeVideo(probe);
  const lastSecond = flags(`-ss ${Math.max(0, video.durationSec - 1)} -i`);
  const log = await runFfmpeg(
    [
      ...QUIET,
      ...lastSecond,
      ffmpegPath(path),
      ...flags('-map 0:V:0 -c copy -f null -'),
    ],
    { reads: [path] },
  );
  if (saysCutShort(log)) {
    throw new Failure('file_cut_short');
  }
  return video;
}

/** `{title, extension, keep(path)}` for a file that the person picks, or null. */
async function pickSource(options) {
  const picked = await pickMedia(options);
  if (picked?.bytes > MAX_UPLOAD_BYTES) {
    await discardMedia(picked);
    throw new Failure('studio_file_too_large');
  }
  return (
    picked && {
      ...splitFileName(picked.name),
      keep: path => keepMedia(picked, path),
    }
  );
}

const storedSource = (relativePath, title) => ({
  title,
  extension: splitFileName(relativePath).extension,
  keep: path => copyFile(workspace().path(relativePath), path),
});

function createProject(source, job) {
  const { db, path } = workspace();
  const id = newId();
  const videoPath = `${projectFolder(id)}/video.${source.extension}`;
  return cleaningUpOnFailure(path(projectFolder(id)), async () => {
    await source.keep(path(videoPath));
    const video = await readVideo(path(videoPath)).catch(
      refusingAs('studio_not_a_video'),
    );
    const title = job?.title || source.title || translate('studio:untitled');
    const empty = newProject({ id, title, videoPath, video }, newId);
    const words = job ? await transcriptWords(job.id) : [];
    const project = captionLayer(empty, empty.layers[0].id, words, newId);
    await insertProject(db, project, job?.id);
    return id;
  });
}

/** Resolves to the new project's id, or null if nothing was picked. */
export async function createFromPickedVideo(from, jobId) {
  const source = await pickSource({ from, kind: 'video' });
  return source && createProject(source, jobId && (await readJob(jobId)));
}

/** The job's project, made now if need be; null when it has no video here. */
export async function projectOfJob(jobId) {
  const existing = await findProjectOfJob(jobId);
  const job = await readJob(jobId);
  if (existing || !job?.sourcePath) {
    return existing;
  }
  return createProject(storedSource(job.sourcePath), job).catch(error => {
    if (error.code === 'studio_not_a_video') {
      return null;
    }
    throw error;
  });
}

function soundClip(project, { title, extension, keep }, placement) {
  const id = newId();
  const src = `${projectFolder(project.id)}/${id}.${extension}`;
  const path = workspace().path(src);
  return cleaningUpOnFailure(path, async () => {
    await keep(path);
    const { durationSec: length } = await probeAudio(path).catch(
      refusingAs('studio_not_a_sound'),
    );
    return newClip({ id, src, title, length, ...placement });
  });
}

export const listVoiceClips = () =>
  workspace().db.all(
    'SELECT id, coalesce(title, text) AS text, durationSec FROM clips WHERE filePath IS NOT NULL ORDER BY createdAt DESC',
  );

export async function voiceOverClip(project, clipId, at) {
  const clip = await workspace().db.get('SELECT * FROM clips WHERE id = ?', [
    clipId,
  ]);
  if (!clip?.filePath) {
    throw new Failure('studio_clip_gone');
  }
  return soundClip(project, storedSource(clip.filePath, clip.text), { at });
}

const musicClip = (project, source) =>
  soundClip(project, source, { gainDb: MUSIC_GAIN_DB });

export async function pickedMusicClip(project) {
  const source = await pickSource({ from: 'files', kind: 'any' });
  return source && musicClip(project, source);
}

/** Long enough for the whole source, should a cut be undone. */
export function bedClip(project, name, signal) {
  const seconds = Math.max(durationOf(project), project.video.durationSec);
  return musicClip(project, {
    title: translate(`studio:beds.${name}`),
    extension: 'm4a',
    keep: path =>
      runFfmpeg(bedArgs(name, seconds, ffmpegPath(path)), {
        writes: [path],
        signal,
      }),
  });
}
