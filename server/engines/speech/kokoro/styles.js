import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

const STYLE_SIZE = 256;
const STYLES = 510;

async function readVoiceFile(folder, name) {
  const bytes = await readFile(join(folder, 'voices', `${name}.bin`));
  return new Float32Array(Uint8Array.from(bytes).buffer);
}

/**
 * The mean of some of Kokoro's voices. A voice has a style for each length of
 * utterance, so this resolves to a function of the number of symbols.
 */
export async function readStyles(folder, names) {
  const files = await Promise.all(
    names.map(name => readVoiceFile(folder, name)),
  );
  return symbolCount =>
    Float32Array.from({ length: STYLE_SIZE }, (_, index) => {
      const at = Math.min(symbolCount - 2, STYLES - 1) * STYLE_SIZE + index;
      return files.reduce((sum, file) => sum + file[at], 0) / files.length;
    });
}
