import { readFile } from 'node:fs/promises';
import { brotliDecompressSync } from 'node:zlib';

const UNLISTED_COUNT = 20;
const COMMON_COUNT = 1000;

/** The context of a text that stands between two words. */
export const BETWEEN_WORDS = [{ begun: '', share: 1 }];

/**
 * How likely each character is to come next, if words follow one another by
 * their counts alone. `rows` are `[word, count]`, sorted by word.
 *
 * Nothing marks where a word ends, so a text's `context` lists each way that
 * its last word may have `begun`, with that way's `share` of the chance.
 */
export function createWordList(rows) {
  const words = [];
  const countsBefore = [0];
  const common = [];
  for (const [word, count] of rows) {
    words.push(word);
    countsBefore.push(countsBefore.at(-1) + count);
    if (count >= COMMON_COUNT) {
      common.push(word);
    }
  }
  const total = countsBefore.at(-1);

  function placeOf(text) {
    let low = 0;
    for (let high = words.length; low < high;) {
      const middle = Math.floor((low + high) / 2);
      if (words[middle] < text) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return low;
  }

  /** The counts of the word that is `begun` itself, and of all `longer` ones. */
  function countsOf(begun) {
    const first = placeOf(begun);
    const second = words[first] === begun ? first + 1 : first;
    const end = words[second]?.startsWith(begun)
      ? placeOf(`${begun}\uFFFF`)
      : second;
    return {
      itself: countsBefore[second] - countsBefore[first],
      longer: countsBefore[end] - countsBefore[second],
    };
  }

  // Every proposed character is tried as the start of a word.
  const commonCharacters = [...new Set(common.join(''))];
  const starts = new Map(commonCharacters.map(one => [one, countsOf(one)]));

  /** The `chance` that `character` follows, and the `context` after it. */
  function follow(context, character) {
    const ended = { begun: '', share: UNLISTED_COUNT / total };
    const ways = [ended];
    for (const way of context) {
      const begun = way.begun + character;
      const { itself, longer } = starts.get(begun) ?? countsOf(begun);
      const shareOfOne = way.share / (way.count ?? total);
      ended.share += shareOfOne * itself;
      if (longer) {
        ways.push({ begun, count: longer, share: shareOfOne * longer });
      }
    }
    const chance = ways.reduce((sum, way) => sum + way.share, 0);
    ways.forEach(way => (way.share /= chance));
    return { chance, context: ways };
  }

  return { follow, commonCharacters };
}

/** Each line of the file is a word and the base-2 logarithm of its count. */
export async function openWordList() {
  const packed = await readFile(new URL('./words.tsv.br', import.meta.url));
  const lines = String(brotliDecompressSync(packed)).matchAll(/(.+)\t(.+)/g);
  return createWordList(lines.map(([, word, power]) => [word, 2 ** power]));
}
