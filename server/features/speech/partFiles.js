// A speech's parts on disk: one WAV file each, at normal speed.
import { createReadStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { encodeWav, floatToPcm, WAV_HEADER_BYTES } from '../../../core/wav.js';
import { SAMPLE_RATE } from '../../engines/speech/kokoro/timing.js';

// How much of its weight in the pace a part keeps with each later one.
const MEMORY = 0.9;

export const partName = index => `${index}.wav`;

export const wavOf = samples => encodeWav(floatToPcm(samples), SAMPLE_RATE);

/** Each part's sound in turn: the engine's, or a pause's silence. */
export async function* soundOf(speech, { voiceId, parts }, options) {
  const spoken = parts.filter(({ utterance }) => utterance);
  const made = speech.speak(voiceId, spoken, options);
  for (const { utterance, seconds } of parts) {
    yield utterance
      ? (await made.next()).value
      : { samples: new Float32Array(Math.round(seconds * SAMPLE_RATE)) };
  }
}

/**
 * Writes each part as it is made, and returns their lengths in seconds. It reports
 * the `pace`: the seconds of work that a second of speech has lately taken.
 */
export async function writeParts(made, { folder, report }) {
  const seconds = [];
  let [work, sound] = [0, 0];
  for await (const { samples, workSec } of made) {
    await writeFile(join(folder, partName(seconds.length)), wavOf(samples));
    seconds.push(samples.length / SAMPLE_RATE);
    if (workSec !== undefined) {
      work = work * MEMORY + workSec;
      sound = sound * MEMORY + seconds.at(-1);
    }
    await report({ made: seconds.length, pace: sound ? work / sound : null });
  }
  return seconds;
}

export async function* readParts(folder, count) {
  for (let index = 0; index < count; index++) {
    yield* createReadStream(join(folder, partName(index)), {
      start: WAV_HEADER_BYTES,
    });
  }
}

/** The 16-bit samples of parts as they are made, with no file between. */
export async function* pcmOf(made) {
  for await (const { samples } of made) {
    yield Buffer.from(floatToPcm(samples).buffer);
  }
}
