import { encodeWav } from '../../../core/wav';
import { extractAudio } from '../device/audioExtraction';

/** "會議 1.MOV" → `{title: '會議 1', extension: 'mov'}`. The extension is safe in a path. */
export function splitFileName(name) {
  const [, title, extension] = /^([^]*?)(?:\.([a-z\d]{1,5}))?$/i.exec(name);
  return {
    title: title.normalize('NFC').trim(),
    extension: extension?.toLowerCase() ?? 'media',
  };
}

export function joinBytes(blocks) {
  const joined = new Uint8Array(
    blocks.reduce((sum, block) => sum + block.length, 0),
  );
  let offset = 0;
  for (const block of blocks) {
    joined.set(block, offset);
    offset += block.length;
  }
  return joined;
}

/**
 * A short `{fromSec, toSec, signal?}` of a local file as the bytes of a mono
 * 16 kHz WAV, or null when the audio ends before it.
 */
export async function readAudioRange(path, range) {
  const blocks = [];
  await extractAudio(path, range, block => blocks.push(block));
  return blocks.length > 0 ? encodeWav(joinBytes(blocks)) : null;
}
