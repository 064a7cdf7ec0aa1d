// FFmpeg compiled to WebAssembly: 32 MB, fetched on first use.
import coreURL from '@ffmpeg/core?url';
import wasmURL from '@ffmpeg/core/wasm?url';
import { ffmpegCancelled, ffmpegFailed, probeArgs } from '../../../core/ffmpeg';
import { withFullCharacterMap } from '../../../core/studio/fontFile';
import { readFont } from './captionFonts';
import { openFile, writeFile } from './files';

export const VIDEO_ENCODERS = ['libx264'];
// Output comes only when a run ends, and is held in memory until then.
export const DECODED_AT_ONCE_SEC = [65, 600];
export const FONTS_FOLDER = '/fonts';

// Each file has a folder to itself, so that an input is mounted and not copied.
const folderOf = path => `/${path.replaceAll('/', '_')}`;
const nameOf = path => path.split('/').at(-1);
export const ffmpegPath = path => `${folderOf(path)}/${nameOf(path)}`;

// A worker for each run: ending it is the only way to cancel or to free memory.
async function withFfmpeg({ reads = [], signal }, work) {
  const { FFmpeg } = await import('@ffmpeg/ffmpeg');
  const ffmpeg = new FFmpeg();
  const log = [];
  const stop = () => ffmpeg.terminate();
  ffmpeg.on('log', ({ message }) => log.push(message));
  signal?.addEventListener('abort', stop);
  try {
    signal?.throwIfAborted();
    await ffmpeg.load({ coreURL, wasmURL });
    for (const path of new Set(reads)) {
      const blobs = [{ name: nameOf(path), data: await openFile(path) }];
      await ffmpeg.createDir(folderOf(path));
      await ffmpeg.mount('WORKERFS', { blobs }, folderOf(path));
    }
    return await work(ffmpeg, log);
  } catch (error) {
    if (signal?.aborted) {
      throw ffmpegCancelled();
    }
    // The worker's own failures arrive as strings.
    throw error instanceof Error ? error : ffmpegFailed(error);
  } finally {
    signal?.removeEventListener('abort', stop);
    stop();
  }
}

export const runFfmpeg = (
  args,
  { writes = [], fonts = [], onProgress, ...options } = {},
) =>
  withFfmpeg(options, async (ffmpeg, log) => {
    for (const folder of [FONTS_FOLDER, ...writes.map(folderOf)]) {
      await ffmpeg.createDir(folder);
    }
    for (const name of fonts) {
      const font = withFullCharacterMap(await readFont(name));
      await ffmpeg.writeFile(`${FONTS_FOLDER}/${name}.otf`, font);
    }
    // Before the first frame, the time reported is the largest 64-bit number.
    ffmpeg.on(
      'progress',
      ({ time }) => time < 1e12 && onProgress?.(time / 1e6),
    );
    if ((await ffmpeg.exec(args)) !== 0) {
      throw ffmpegFailed(log.join('\n'));
    }
    for (const path of writes) {
      await writeFile(path, await ffmpeg.readFile(ffmpegPath(path)));
    }
    return log.join('\n');
  });

export const probeMedia = path =>
  withFfmpeg({ reads: [path] }, async (ffmpeg, log) => {
    // This build's FFprobe reports no exit status.
    await ffmpeg.ffprobe([...probeArgs(ffmpegPath(path)), '-o', '/probe.json']);
    const probe = JSON.parse(await ffmpeg.readFile('/probe.json', 'utf8'));
    if (!probe.format) {
      throw ffmpegFailed(log.join('\n'));
    }
    return probe;
  });
