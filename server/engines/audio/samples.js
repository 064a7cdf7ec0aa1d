import { readFile } from 'node:fs/promises';
import {
  isSpeechWav,
  parseWav,
  pcmToFloat,
  SPEECH_RATE,
} from '../../../core/wav.js';

const QUIET_SAMPLES = 0.04 * SPEECH_RATE;

export const secondsOf = samples => samples.length / SPEECH_RATE;
export const sampleAt = seconds => Math.round(seconds * SPEECH_RATE);
export const samplesIn = (samples, { start, end }) =>
  samples.subarray(sampleAt(start), sampleAt(end));

export async function readSpeech(path) {
  const bytes = await readFile(path);
  const wav = parseWav(bytes);
  if (!isSpeechWav(wav)) {
    throw new Error(`${path} is not a mono 16 kHz 16-bit WAV file.`);
  }
  return pcmToFloat(
    bytes.subarray(wav.dataOffset, wav.dataOffset + wav.dataBytes),
  );
}

export function joinSamples(parts) {
  const all = new Float32Array(
    parts.reduce((sum, part) => sum + part.length, 0),
  );
  let at = 0;
  for (const part of parts) {
    all.set(part, at);
    at += part.length;
  }
  return all;
}

/** The time between `from` and `to` at which a cut does least harm. */
export function quietestAt(samples, from, to) {
  let best = { energy: Infinity, at: sampleAt(from) };
  const end = Math.min(samples.length, sampleAt(to)) - QUIET_SAMPLES;
  for (let at = sampleAt(from); at <= end; at += QUIET_SAMPLES / 4) {
    const energy = samples
      .subarray(at, at + QUIET_SAMPLES)
      .reduce((sum, value) => sum + value * value, 0);
    if (energy < best.energy) {
      best = { energy, at: at + QUIET_SAMPLES / 2 };
    }
  }
  return best.at / SPEECH_RATE;
}
