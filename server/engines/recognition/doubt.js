import { bodyOf } from '../words.js';

const LEAST_RISK = 0.25;
// Marks on more than this would point at nothing.
const MOST_SHARE = 0.2;

const sizeOf = word => [...bodyOf(word)].length;

/** The words most likely to be wrong. */
export function doubted(words) {
  let room = MOST_SHARE * words.reduce((sum, word) => sum + sizeOf(word), 0);
  return new Set(
    words
      .filter(word => word.risk >= LEAST_RISK)
      .sort((a, b) => b.risk - a.risk)
      .filter(word => (room -= sizeOf(word)) >= 0),
  );
}
