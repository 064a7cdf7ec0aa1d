import { createWordFinder } from '../wordFinder.js';
import { LIST } from './list.js';

let counts = null;
let finder = null;

/**
 * Calls `visit(word, {count, kind, isStandard})`. A kind is V, A, N (verb,
 * adjective, noun) or ''. A standard word is one of written Chinese.
 */
export function forEachWord(visit) {
  for (const [power, kind, isStandard, words] of LIST) {
    const facts = { count: 2 ** power, kind, isStandard };
    words.split(' ').forEach(word => visit(word, facts));
  }
}

/** Common spoken and written words, each with how often it is met. */
export function wordCounts() {
  if (!counts) {
    counts = new Map();
    forEachWord((word, { count }) => counts.set(word, count));
  }
  return counts;
}

/** The text's likeliest words. Any other character stands alone. */
export const findWords = text =>
  (finder ??= createWordFinder(wordCounts()))(text);
