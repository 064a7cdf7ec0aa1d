import { sampleArgs, splitFrames } from '../../../core/studio/frames';
import { powerArgs } from '../../../core/studio/highlights';
import { ffmpegPath, runFfmpeg } from '../device/ffmpeg';
import { readBytes, removeFile } from '../device/files';
import { newId } from '../device/ids';
import { workspace } from '../workspace';
import { projectFolder } from './projectStore';

async function measure(project, argsFor, signal) {
  const { path } = workspace();
  const input = path(project.videoPath);
  const output = path(`${projectFolder(project.id)}/${newId()}.raw`);
  try {
    await runFfmpeg(argsFor(ffmpegPath(input), ffmpegPath(output)), {
      reads: [input],
      writes: [output],
      signal,
    });
    return await readBytes(output);
  } finally {
    await removeFile(output);
  }
}

export const sampleFrames = async (project, signal) =>
  splitFrames(
    await measure(project, (...files) => sampleArgs(project, ...files), signal),
  );

export const measurePower = async (project, signal) =>
  project.video.hasSound
    ? new Float32Array((await measure(project, powerArgs, signal)).buffer)
    : [];
