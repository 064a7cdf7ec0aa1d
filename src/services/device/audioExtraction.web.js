import { Failure } from '../../../core/failures';
import { SPEECH_RATE, encodeWav, floatToPcm } from '../../../core/wav';
import { openFile } from './files';

const WINDOW_SEC = 15;
// Decoder and resampler both need some audio on each side of a window.
const MARGIN_SEC = 1;
// Containers round their timestamps; a larger jump is a real hole or overlap.
const JITTER_SEC = 0.1;

const unreadable = cause =>
  cause instanceof Failure
    ? cause
    : new Failure('file_unreadable', cause.message, { cause });

async function openAudio(path) {
  const { ALL_FORMATS, AudioSampleSink, BlobSource, HLS, Input, MP4, QTFF } =
    await import('mediabunny');
  const input = new Input({
    source: new BlobSource(await openFile(path)),
    formats: ALL_FORMATS.filter(format => format !== HLS),
  });
  const track = await input.getPrimaryAudioTrack();
  const hasVideo = (await input.getPrimaryVideoTrack()) !== null;
  if (!track) {
    throw new Failure(hasVideo ? 'file_no_audio' : 'file_unreadable');
  }
  if (!(await track.canDecode())) {
    throw new Failure('file_needs_phone');
  }
  return {
    track,
    hasVideo,
    isIndexed: [MP4, QTFF].includes(await input.getFormat()),
    originSec: Math.max(0, await input.getFirstTimestamp()),
    sink: new AudioSampleSink(track),
    close: () => input.dispose(),
  };
}

export async function probeAudio(path) {
  try {
    const { track, hasVideo, isIndexed, originSec, close } =
      await openAudio(path);
    const endSec =
      (await track.getDurationFromMetadata()) ??
      (await track.computeDuration());
    close();
    return { durationSec: endSec - originSec, hasVideo, isIndexed };
  } catch (error) {
    throw unreadable(error);
  }
}

function mixDown(sample) {
  const { numberOfFrames, numberOfChannels } = sample;
  const mono = new Float32Array(numberOfFrames);
  const plane = new Float32Array(numberOfFrames);
  for (let planeIndex = 0; planeIndex < numberOfChannels; planeIndex++) {
    sample.copyTo(plane, { planeIndex, format: 'f32-planar' });
    for (let i = 0; i < numberOfFrames; i++) {
      mono[i] += plane[i] / numberOfChannels;
    }
  }
  return mono;
}

/** Unbroken mono audio at the file's own rate, starting at exactly `fromSec`. */
async function* monoBlocks(sink, fromSec, toSec) {
  let atSec = fromSec;
  let toleranceSec = 0;
  for await (const sample of sink.samples(fromSec, toSec)) {
    const { sampleRate: rate, timestamp } = sample;
    let samples = mixDown(sample);
    sample.close();
    if (Math.abs(timestamp - atSec) > toleranceSec) {
      const missing = Math.round((timestamp - atSec) * rate);
      for (let left = missing; left > 0; left -= rate) {
        yield { rate, samples: new Float32Array(Math.min(left, rate)) };
      }
      samples = samples.subarray(Math.max(0, -missing));
      atSec += Math.max(0, missing) / rate;
    }
    if (samples.length > 0) {
      yield { rate, samples };
      atSec += samples.length / rate;
      toleranceSec = JITTER_SEC;
    }
  }
}

/** Overlapping windows, each with a margin before it and, but for the last, after. */
async function* windowsOf(blocks) {
  let held = null;
  let filled = 0;
  let rate = 0;
  for await (const block of blocks) {
    rate ||= block.rate;
    held ??= new Float32Array((WINDOW_SEC + 2 * MARGIN_SEC) * rate);
    for (let rest = block.samples; rest.length > 0;) {
      const taken = rest.subarray(0, held.length - filled);
      held.set(taken, filled);
      filled += taken.length;
      rest = rest.subarray(taken.length);
      if (filled === held.length) {
        yield { rate, samples: held, seconds: WINDOW_SEC };
        held.copyWithin(0, WINDOW_SEC * rate);
        filled -= WINDOW_SEC * rate;
      }
    }
  }
  if (filled > MARGIN_SEC * rate) {
    const samples = held.subarray(0, filled);
    yield { rate, samples, seconds: filled / rate - MARGIN_SEC };
  }
}

// Decoding is the browser's one resampler that filters out what 16 kHz cannot
// hold. Mediabunny's and an AudioBufferSourceNode's fold it into the speech.
async function resample(samples, rate) {
  // Its filter is too short to come down from a studio's rate in one step.
  const target = rate > 3 * SPEECH_RATE ? 2 * SPEECH_RATE : SPEECH_RATE;
  const context = new OfflineAudioContext(1, 1, target);
  const wav = encodeWav(floatToPcm(samples), rate);
  const result = (await context.decodeAudioData(wav.buffer)).getChannelData(0);
  return target === SPEECH_RATE ? result : resample(result, target);
}

async function* pcmBlocks(path, fromSec, toSec) {
  let audio = null;
  try {
    audio = await openAudio(path);
    const blocks = monoBlocks(
      audio.sink,
      audio.originSec + fromSec - MARGIN_SEC,
      audio.originSec + toSec + MARGIN_SEC,
    );
    let leftSec = toSec - fromSec;
    for await (const { rate, samples, seconds } of windowsOf(blocks)) {
      const start = MARGIN_SEC * SPEECH_RATE;
      const length = Math.round(Math.min(seconds, leftSec) * SPEECH_RATE);
      if (length > 0) {
        const speech = await resample(samples, rate);
        yield floatToPcm(speech.subarray(start, start + length));
      }
      leftSec -= seconds;
    }
  } catch (error) {
    throw unreadable(error);
  } finally {
    audio?.close();
  }
}

export async function extractAudio(
  path,
  { fromSec = 0, toSec = Infinity, signal },
  onPcm,
) {
  for await (const pcm of pcmBlocks(path, fromSec, toSec)) {
    if (signal?.aborted) {
      throw new Failure('cancelled');
    }
    await onPcm(new Uint8Array(pcm.buffer));
  }
}
