import { toSrt, toVtt } from '../../../core/captions/subtitles';
import { Failure } from '../../../core/failures';
import { planSound } from '../../../core/sound';
import { isHdr } from '../../../core/studio/project';
import {
  TONE_MAP_TRIAL,
  renderPlan,
  spaceNeeded,
} from '../../../core/studio/render';
import { durationOf, placeLines } from '../../../core/studio/timeline';
import { fileNameFor } from '../../utils/format';
import {
  FONTS_FOLDER,
  VIDEO_ENCODERS,
  ffmpegPath,
  probeMedia,
  runFfmpeg,
} from '../device/ffmpeg';
import { freeBytes, removeFile, writeFile } from '../device/files';
import { shareFile } from '../device/share';
import { exportText } from '../exportText';
import { workspace } from '../workspace';
import { projectFolder } from './projectStore';

const SUBTITLE_WRITERS = { srt: toSrt, vtt: toVtt };

export const megabytes = bytes => Math.ceil(bytes / 1e6);

const exportFolder = project => `${projectFolder(project.id)}/export`;
const outputOf = project => `${exportFolder(project)}/video.mp4`;

async function assertSpace(project) {
  const [needed, free] = [spaceNeeded(project), await freeBytes()];
  if (free < needed) {
    throw new Failure('studio_low_storage', undefined, {
      details: { needed: megabytes(needed), free: Math.floor(free / 1e6) },
    });
  }
}

/** What the video's file asks of an export. `losesColour`: it is HDR, and this FFmpeg cannot convert it. */
export async function inspectSource(project) {
  const probe = await probeMedia(workspace().path(project.videoPath));
  const toneMaps =
    isHdr(probe) &&
    (await runFfmpeg(TONE_MAP_TRIAL).then(
      () => true,
      () => false,
    ));
  const { tracks } = planSound(probe);
  const main =
    tracks.find(({ disposition }) => disposition.default) ?? tracks[0];
  return {
    track: main?.index,
    toneMaps,
    losesColour: isHdr(probe) && !toneMaps,
  };
}

async function encode(project, encoders, options) {
  const { source, signal, onProgress } = options;
  const { path } = workspace();
  const subtitlesPath = `${exportFolder(project)}/captions.ass`;
  const { subtitles, args, fonts, reads } = renderPlan(project, {
    locate: relative => ffmpegPath(path(relative)),
    subtitlesPath,
    outputPath: outputOf(project),
    fontsFolder: FONTS_FOLDER,
    encoder: encoders[0],
    ...source,
  });
  await writeFile(path(subtitlesPath), subtitles);
  return runFfmpeg(args, {
    reads: reads.map(path),
    writes: [path(outputOf(project))],
    fonts,
    signal,
    onProgress: seconds => onProgress(seconds / durationOf(project)),
  }).catch(error => {
    if (error.code === 'ffmpeg_failed' && encoders.length > 1) {
      return encode(project, encoders.slice(1), options);
    }
    throw error;
  });
}

/**
 * Renders the MP4 in place of the project's last one. `onProgress` gets a share
 * from 0 to 1. `source` is from `inspectSource`.
 */
export async function renderVideo(project, options) {
  const folder = workspace().path(exportFolder(project));
  await removeFile(folder);
  await assertSpace(project);
  try {
    await encode(project, VIDEO_ENCODERS, options);
  } catch (error) {
    await removeFile(folder);
    throw error;
  }
}

export const shareVideo = project =>
  shareFile({
    path: workspace().path(outputOf(project)),
    name: fileNameFor(project.title, 'mp4'),
    type: 'video/mp4',
  });

/** `extension` is srt or vtt. */
export const exportSubtitles = (project, layer, extension) =>
  exportText({
    title: project.title,
    extension,
    content: SUBTITLE_WRITERS[extension](placeLines(project, layer)),
  });
