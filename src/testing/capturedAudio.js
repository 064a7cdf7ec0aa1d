import { Buffer } from 'node:buffer';
import { OVERLAP_SEC } from '../../core/segmentGrid';
import { isSpeechWav, parseWav } from '../../core/wav';
import { BYTES_PER_SEC } from '../services/capture/segmentCutter';
import { readBytes } from '../services/device/files';
import { readSegments } from '../services/jobs';
import { workspace } from '../services/workspace';

const OVERLAP_BYTES = OVERLAP_SEC * BYTES_PER_SEC;

/** A job's stored samples as one Buffer, having checked each file and each overlap. */
export async function capturedAudio(jobId) {
  const parts = [];
  for (const { audioPath, startSec, endSec } of await readSegments(jobId)) {
    const file = Buffer.from(await readBytes(workspace().path(audioPath)));
    const wav = parseWav(file);
    expect(isSpeechWav(wav)).toBe(true);
    expect(wav.durationSec).toBeCloseTo(endSec - startSec, 6);
    const pcm = file.subarray(wav.dataOffset);
    const overlap = parts.at(-1)?.subarray(-OVERLAP_BYTES) ?? Buffer.alloc(0);
    expect(pcm.subarray(0, overlap.length).equals(overlap)).toBe(true);
    parts.push(pcm.subarray(overlap.length));
  }
  return Buffer.concat(parts);
}
