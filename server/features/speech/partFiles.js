// A speech's parts on disk: one WAV file each, at normal speed.
import { createReadStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { encodeWav, floatToPcm, WAV_HEADER_BYTES } from '../../../core/wav.js';
import { SAMPLE_RATE } from '../../engines/speech/kokoro/timing.js';

export const partName = index => `${index}.wav`;

/** Writes each part as it is made, and returns their lengths in seconds. */
export async function writeParts(made, { folder, report }) {
  const seconds = [];
  for await (const { samples } of made) {
    const wav = encodeWav(floatToPcm(samples), SAMPLE_RATE);
    await writeFile(join(folder, partName(seconds.length)), wav);
    seconds.push(samples.length / SAMPLE_RATE);
    await report({ made: seconds.length });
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
