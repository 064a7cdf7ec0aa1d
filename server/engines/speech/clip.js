import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { execa } from 'execa';
import { SAMPLE_RATE } from './kokoro/timing.js';

export const CLIP_TYPE = 'audio/mp4';

/**
 * Compresses 16-bit samples, given as an iterable of bytes, into an M4A file's
 * bytes. Another `speed` changes the length and keeps the pitch.
 */
export async function encodeClip(pcm, { ffmpeg, speed = 1, signal }) {
  // An MP4's index is written last and moved to the front, which a pipe forbids.
  const folder = await mkdtemp(join(tmpdir(), 'clip-'));
  const file = join(folder, 'clip.m4a');
  try {
    await execa(
      ffmpeg,
      [
        ['-v', 'error'],
        ['-f', 's16le', '-ar', String(SAMPLE_RATE), '-ac', '1', '-i', 'pipe:0'],
        speed === 1 ? [] : ['-filter:a', `atempo=${speed}`],
        ['-c:a', 'aac', '-aac_coder', 'fast', '-b:a', '56k'],
        ['-movflags', '+faststart', file],
      ].flat(),
      {
        input: Readable.from(pcm, { objectMode: false }),
        cancelSignal: signal,
      },
    );
    return await readFile(file);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
