import { Failure } from '../../../core/failures';
import { QUIET, flags } from '../../../core/ffmpeg';
import { MAX_AUDIO_SEC } from '../../../core/limits';
import { hasSound, planSound, speechOutput } from '../../../core/sound';
import { BYTES_PER_SAMPLE, SPEECH_RATE } from '../../../core/wav';
import {
  DECODED_AT_ONCE_SEC,
  ffmpegPath,
  probeMedia,
  runFfmpeg,
} from './ffmpeg';
import { fileSize, readBytes, removeFile, writeFile } from './files';
import { newId } from './ids';

const SCRATCH = 'extracting';
const BYTES_PER_SEC = SPEECH_RATE * BYTES_PER_SAMPLE;
const BLOCK_BYTES = 5 * BYTES_PER_SEC;
// A decoder that starts in mid-file needs a moment before its samples are right.
const RUN_UP_SEC = 1;
const MAY_GUESS_LENGTH = /^(mp3|aac|amr|e?ac3)$/;

let scratchCleared = null;
let lastProbe = null;

function unreadable(cause) {
  throw cause.code === 'ffmpeg_failed'
    ? new Failure('file_unreadable', cause.message, { cause })
    : cause;
}

// Some files state no length, and for some FFmpeg guesses one from the bit rate.
async function lengthOf(path, format, track) {
  const stated = Number(track.duration ?? format.duration);
  if (stated > 0 && !MAY_GUESS_LENGTH.test(format.format_name)) {
    return stated;
  }
  const log = await runFfmpeg(
    [
      ...flags('-hide_banner -nostdin -v info -i'),
      ffmpegPath(path),
      ...flags(`-map 0:${track.index} -c copy -f null -`),
    ],
    { reads: [path] },
  );
  if (stated > 0 && !log.includes('Estimating duration')) {
    return stated;
  }
  const times = [...log.matchAll(/time=(\d+):(\d+):([\d.]+)/g)];
  const [, hours = 0, minutes = 0, seconds = 0] = times.at(-1) ?? [];
  return hours * 3600 + minutes * 60 + Number(seconds);
}

// Watch reads one file a window at a time.
async function probeOnce(path) {
  if (lastProbe?.path !== path) {
    lastProbe = { path, ...(await probeMedia(path).catch(unreadable)) };
  }
  const plan = planSound(lastProbe);
  if (plan.tracks.length === 0) {
    throw new Failure('file_no_audio');
  }
  return { ...lastProbe, plan };
}

/**
 * `{durationSec, hasVideo, isIndexed}` of a file's audio. `isIndexed` means
 * that the container lists every sample, so that the duration is exact.
 */
export async function probeAudio(path) {
  const { format, streams, plan } = await probeOnce(path);
  return {
    durationSec: await lengthOf(path, format, plan.tracks[0]).catch(unreadable),
    hasVideo: streams.some(
      ({ codec_type: type, disposition }) =>
        type === 'video' && !disposition?.attached_pic,
    ),
    isIndexed: format.format_name.includes('mp4'),
  };
}

function decodingArguments({ path, plan }, fromSec, toSec, output) {
  const seekSec = Math.max(0, fromSec - RUN_UP_SEC);
  return [
    ...QUIET,
    ...(seekSec > 0 ? ['-ss', String(seekSec)] : []),
    ...['-i', ffmpegPath(path)],
    ...speechOutput(plan, fromSec - seekSec),
    ...(Number.isFinite(toSec) ? ['-t', String(toSec - fromSec)] : []),
    ffmpegPath(output),
  ];
}

/** One run of FFmpeg, into a file that is read as it grows. Resolves to the seconds given. */
async function decodeSpan(source, { fromSec, toSec, signal }, onPcm) {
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
    runFfmpeg(decodingArguments(source, fromSec, toSec, output), {
      reads: [source.path],
      writes: [output],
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
      unreadable(outcome.reason);
    }
    return offset / BYTES_PER_SEC;
  } finally {
    signal?.removeEventListener('abort', stop);
    stop();
    await decoding;
    await removeFile(output);
  }
}

/**
 * Gives `onPcm` the audio as blocks of mono 16 kHz 16-bit samples, in order,
 * and awaits each call.
 */
export async function extractAudio(
  path,
  { fromSec = 0, toSec = Infinity, signal },
  onPcm,
) {
  const source = await probeOnce(path);
  for (let atSec = fromSec, run = 0; atSec < toSec; run++) {
    const spanSec = DECODED_AT_ONCE_SEC[run] ?? DECODED_AT_ONCE_SEC.at(-1);
    const span = {
      fromSec: atSec,
      toSec: Math.min(toSec, atSec + spanSec),
      signal,
    };
    if ((await decodeSpan(source, span, onPcm)) < spanSec) {
      return;
    }
    atSec = span.toSec;
  }
}

/** Throws unless the file has some sound. It is read only as far as the first. */
export async function assertAudible(path) {
  const heard = new AbortController();
  let hasSamples = false;
  try {
    const range = { toSec: MAX_AUDIO_SEC, signal: heard.signal };
    await extractAudio(path, range, pcm => {
      hasSamples = true;
      if (hasSound(pcm)) {
        heard.abort();
      }
    });
  } catch (error) {
    if (!heard.signal.aborted) {
      throw error;
    }
  }
  if (!heard.signal.aborted) {
    throw new Failure(hasSamples ? 'file_silent' : 'file_unreadable');
  }
}
