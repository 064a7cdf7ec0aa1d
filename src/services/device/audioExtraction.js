import { Failure } from '../../../core/failures';
import { QUIET, flags } from '../../../core/ffmpeg';
import { BYTES_PER_SAMPLE, SPEECH_RATE } from '../../../core/wav';
import { ffmpegPath, probeMedia, runFfmpeg } from './ffmpeg';
import { fileSize, readBytes, removeFile, writeFile } from './files';
import { newId } from './ids';

const SCRATCH = 'extracting';
const BLOCK_BYTES = 5 * SPEECH_RATE * BYTES_PER_SAMPLE;

let scratchCleared = null;

/**
 * `{durationSec, hasVideo, isIndexed}` of a file's audio. `isIndexed` means
 * that the container lists every sample, so that the duration is exact.
 */
export async function probeAudio(path) {
  const { format, streams } = await probeMedia(path).catch(cause => {
    throw new Failure('file_unreadable', cause.message, { cause });
  });
  const audio = streams.find(stream => stream.codec_type === 'audio');
  if (!audio) {
    throw new Failure('file_no_audio');
  }
  return {
    durationSec: Number(audio.duration ?? format.duration ?? 0),
    hasVideo: streams.some(
      ({ codec_type: type, disposition }) =>
        type === 'video' && !disposition?.attached_pic,
    ),
    isIndexed: format.format_name.includes('mp4'),
  };
}

const decodingArguments = (path, fromSec, toSec, output) => [
  ...QUIET,
  ...(fromSec > 0 ? ['-ss', String(fromSec)] : []),
  ...['-i', ffmpegPath(path)],
  ...(Number.isFinite(toSec) ? ['-t', String(toSec - fromSec)] : []),
  // Silence fills a late start or a hole, so that times match the video's.
  ...flags('-map 0:a:0 -af aresample=async=1:first_pts=0'),
  ...flags(`-ac 1 -ar ${SPEECH_RATE} -f s16le`),
  ffmpegPath(output),
];

/**
 * Gives `onPcm` the audio as blocks of mono 16 kHz 16-bit samples, in order,
 * and awaits each call. FFmpeg decodes once, into a file that is read as it grows.
 */
export async function extractAudio(
  path,
  { fromSec = 0, toSec = Infinity, signal },
  onPcm,
) {
  // Whatever is there at first use was left by a kill.
  await (scratchCleared ??= removeFile(SCRATCH));
  const output = `${SCRATCH}/${newId()}.pcm`;
  await writeFile(output, '');

  const stopper = new AbortController();
  const stop = () => stopper.abort();
  signal?.addEventListener('abort', stop);
  let wake = () => {};
  let outcome = null;
  const decoding = Promise.allSettled([
    runFfmpeg(decodingArguments(path, fromSec, toSec, output), {
      signal: stopper.signal,
      onProgress: () => wake(),
    }),
  ]).then(([settled]) => {
    outcome = settled;
    wake();
  });

  try {
    let offset = 0;
    for (let caughtUp = false; !caughtUp;) {
      if (signal?.aborted) {
        throw new Failure('cancelled');
      }
      const grown = new Promise(resolve => (wake = resolve));
      const finished = outcome !== null;
      const waiting = (await fileSize(output)) - offset;
      if (waiting >= BLOCK_BYTES || (finished && waiting > 0)) {
        const block = await readBytes(output, offset, BLOCK_BYTES);
        offset += block.length;
        await onPcm(block);
      } else if (finished) {
        caughtUp = true;
      } else {
        await grown;
      }
    }
    if (outcome.status === 'rejected') {
      const cause = outcome.reason;
      throw new Failure('file_unreadable', cause.message, { cause });
    }
  } finally {
    signal?.removeEventListener('abort', stop);
    stop();
    await decoding;
    await removeFile(output);
  }
}
