import { posterArgs } from '../../../core/studio/frames';
import { ffmpegPath, runFfmpeg } from '../device/ffmpeg';
import { fileExists } from '../device/files';
import { workspace } from '../workspace';
import { projectFolder } from './projectStore';

/** The stored path of a project's small picture, which is made on first use. */
export async function posterOf({ id, videoPath, durationSec }) {
  const posterPath = `${projectFolder(id)}/poster.jpg`;
  const { path } = workspace();
  const [input, output] = [path(videoPath), path(posterPath)];
  if (!(await fileExists(output))) {
    const args = posterArgs(durationSec, ffmpegPath(input), ffmpegPath(output));
    await runFfmpeg(args, { reads: [input], writes: [output] });
  }
  return posterPath;
}
