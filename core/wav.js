// The audio that the recogniser hears: mono, 16 kHz, 16-bit.
export const SPEECH_RATE = 16000;
export const BYTES_PER_SAMPLE = 2;
export const WAV_HEADER_BYTES = 44;

const FORMAT_PCM = 1;
const FORMAT_EXTENSIBLE = 0xfffe;
const CHUNK_HEADER_BYTES = 8;
const FULL_SCALE = 32768;

const viewOf = bytes =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
const tagAt = (bytes, at) => String.fromCharCode(...bytes.subarray(at, at + 4));

/** The header of a mono 16-bit WAV file with `dataBytes` of samples. */
export function wavHeader(dataBytes, sampleRate = SPEECH_RATE) {
  const header = new Uint8Array(WAV_HEADER_BYTES);
  const view = viewOf(header);
  const putTag = (at, tag) =>
    header.set(
      [...tag].map(letter => letter.charCodeAt(0)),
      at,
    );
  putTag(0, 'RIFF');
  view.setUint32(4, WAV_HEADER_BYTES - CHUNK_HEADER_BYTES + dataBytes, true);
  putTag(8, 'WAVEfmt ');
  view.setUint32(16, 16, true);
  view.setUint16(20, FORMAT_PCM, true);
  view.setUint16(22, 1, true);
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  putTag(36, 'data');
  view.setUint32(40, dataBytes, true);
  return header;
}

/** A whole WAV file from mono 16-bit samples, given as bytes or an Int16Array. */
export function encodeWav(pcm, sampleRate = SPEECH_RATE) {
  const file = new Uint8Array(WAV_HEADER_BYTES + pcm.byteLength);
  file.set(wavHeader(pcm.byteLength, sampleRate));
  file.set(
    new Uint8Array(pcm.buffer, pcm.byteOffset, pcm.byteLength),
    WAV_HEADER_BYTES,
  );
  return file;
}

function readFormat(view, at, size) {
  let tag = view.getUint16(at, true);
  if (tag === FORMAT_EXTENSIBLE && size >= 26) {
    tag = view.getUint16(at + 24, true);
  }
  return {
    isPcm: tag === FORMAT_PCM,
    channels: view.getUint16(at + 2, true),
    sampleRate: view.getUint32(at + 4, true),
    bitsPerSample: view.getUint16(at + 14, true),
  };
}

/**
 * Finds the samples of a WAV file, from all of it or from its first bytes.
 *
 * A writer that was killed, or wrote to a pipe, leaves a length of 0 or one
 * past the end of the file. The samples then run to the end of the file.
 *
 * Returns `{isPcm, channels, sampleRate, bitsPerSample, dataOffset, dataBytes,
 * durationSec}`, or null when the bytes are not WAV.
 */
export function parseWav(bytes, fileBytes = bytes.length) {
  if (tagAt(bytes, 0) !== 'RIFF' || tagAt(bytes, 8) !== 'WAVE') {
    return null;
  }
  const view = viewOf(bytes);
  let format = null;
  let at = 12;
  while (at + CHUNK_HEADER_BYTES <= bytes.length) {
    const tag = tagAt(bytes, at);
    const size = view.getUint32(at + 4, true);
    const body = at + CHUNK_HEADER_BYTES;
    if (tag === 'fmt ' && size >= 16 && body + size <= bytes.length) {
      format = readFormat(view, body, size);
    } else if (tag === 'data') {
      return format && locateSamples(format, body, size, fileBytes - body);
    }
    at = body + size + (size % 2);
  }
  return null;
}

function locateSamples(format, dataOffset, statedBytes, presentBytes) {
  const frameBytes = (format.channels * format.bitsPerSample) / 8;
  if (frameBytes === 0 || format.sampleRate === 0) {
    return null;
  }
  const frames = Math.floor(
    Math.min(statedBytes || presentBytes, presentBytes) / frameBytes,
  );
  return {
    ...format,
    dataOffset,
    dataBytes: frames * frameBytes,
    durationSec: frames / format.sampleRate,
  };
}

/** Whether a result of `parseWav` is mono, 16 kHz, 16-bit PCM. */
export const isSpeechWav = wav =>
  wav !== null &&
  wav.isPcm &&
  wav.channels === 1 &&
  wav.sampleRate === SPEECH_RATE &&
  wav.bitsPerSample === BYTES_PER_SAMPLE * 8;

/** Samples in [-1, 1] as an Int16Array. Louder ones are clipped. */
export function floatToPcm(samples) {
  const { max, min, round } = Math;
  const pcm = new Int16Array(samples.length);
  for (let i = 0; i < samples.length; i++) {
    const scaled = round(samples[i] * FULL_SCALE);
    pcm[i] = max(-FULL_SCALE, min(FULL_SCALE - 1, scaled));
  }
  return pcm;
}

/** 16-bit samples, as bytes at any alignment or an Int16Array, in [-1, 1). */
export function pcmToFloat(pcm) {
  const view = viewOf(pcm);
  const samples = new Float32Array(
    Math.floor(pcm.byteLength / BYTES_PER_SAMPLE),
  );
  for (let i = 0; i < samples.length; i++) {
    samples[i] = view.getInt16(i * BYTES_PER_SAMPLE, true) / FULL_SCALE;
  }
  return samples;
}
