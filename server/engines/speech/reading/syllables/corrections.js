import { toSimplified } from '../script.js';

/**
 * Compiles `[pattern, readings]` pairs into a function that corrects a sentence's
 * readings in place. A pattern matches the characters to correct, with their context
 * in lookarounds; `_` leaves a character's reading alone. Later pairs win.
 */
export function corrections(pairs, { simplified = false } = {}) {
  const compiled = pairs.map(([{ source }, said]) => [
    new RegExp(simplified ? toSimplified(source) : source, 'gu'),
    said.split(' '),
  ]);
  // One test rules out most patterns for a short sentence. Joined, a backreference would point elsewhere.
  const { apart = [], joined } = Object.groupBy(compiled, ([{ source }]) =>
    /\\\d/.test(source) ? 'apart' : 'joined',
  );
  const any = new RegExp(joined.map(([{ source }]) => source).join('|'), 'u');
  return (characters, readings) => {
    // One unit per character, so that a match's index is a character's.
    const text = characters.map(c => (c.length > 1 ? '㐀' : c)).join('');
    for (const [expression, said] of any.test(text) ? compiled : apart) {
      expression.lastIndex = 0;
      for (let found; (found = expression.exec(text));) {
        const { index } = found;
        said.forEach((reading, i) => {
          readings[index + i] = reading === '_' ? readings[index + i] : reading;
        });
      }
    }
  };
}

export const where = (source, readings) => [new RegExp(source), readings];

/** Pairs from entries such as `垃圾:le4,se4`, parted by white space. */
export const wordList = entries =>
  entries
    .trim()
    .split(/\s+/)
    .map(entry => entry.split(':'))
    .map(([word, said]) => where(word, said.replaceAll(',', ' ')));
