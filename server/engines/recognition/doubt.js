import { bodyOf } from '../words.js';

// Errors come in runs, so a word shares in its neighbours' risk.
const NEIGHBOURS_SHARE = 0.3;
const LEAST_RISK = 0.33;
// Marks on more than this would point at nothing.
const MOST_SHARE = 0.2;

const sizeOf = word => [...bodyOf(word)].length;

/** The words most likely to be wrong. One that has no `risk` never is. */
export function doubted(words) {
  const riskAt = i => words[i]?.risk ?? 0;
  let room = MOST_SHARE * words.reduce((sum, word) => sum + sizeOf(word), 0);
  const riskiest = words
    .map((word, i) => ({
      word,
      risk: word.risk + NEIGHBOURS_SHARE * (riskAt(i - 1) + riskAt(i + 1)),
    }))
    .filter(({ risk }) => risk >= LEAST_RISK)
    .sort((a, b) => b.risk - a.risk)
    .map(({ word }) => word);
  return new Set(riskiest.filter(word => (room -= sizeOf(word)) >= 0));
}
