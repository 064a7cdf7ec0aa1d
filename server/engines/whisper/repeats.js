import { bodyOf } from '../words.js';

const LONGEST_UNIT = 40;

/**
 * The loop that `items` end in, if any, and how many of them to keep. People do
 * repeat themselves, so a unit must come `rounds` times and fill `least`
 * items. Half that many rounds are kept.
 */
export function endingLoop(items, { rounds, least }) {
  for (let unit = 1; unit <= LONGEST_UNIT; unit++) {
    let run = unit;
    while (
      run < items.length &&
      items.at(-run - 1) === items.at(-run - 1 + unit)
    ) {
      run++;
    }
    if (run >= Math.max(least, rounds * unit)) {
      return { unit, keep: items.length - run + (rounds / 2) * unit };
    }
  }
  return undefined;
}

const WORD_LOOP = { rounds: 4, least: 10 };

/** `words` with each runaway repetition cut down to two rounds. */
export function withoutLoops(words) {
  const kept = [];
  const bodies = [];
  for (let i = 0; i < words.length; i++) {
    kept.push(words[i]);
    bodies.push(bodyOf(words[i]));
    const loop = endingLoop(bodies, WORD_LOOP);
    if (loop) {
      while (
        i + 1 < words.length &&
        bodyOf(words[i + 1]) === bodyOf(words[i + 1 - loop.unit])
      ) {
        i++;
      }
      kept.length = bodies.length = loop.keep;
    }
  }
  return kept;
}
