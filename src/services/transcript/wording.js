// A line in either wording: as spoken (口語), or in written Chinese (書面語).
import { retimeWords } from '../../../core/corrections';
import { toWritten } from '../../../core/written';

// More than the lines of the longest transcript.
const MOST_REMEMBERED = 20000;

const converted = new Map();
const parsed = [new WeakMap(), new WeakMap()];

function convert(text) {
  if (!converted.has(text)) {
    if (converted.size >= MOST_REMEMBERED) {
      converted.clear();
    }
    converted.set(text, toWritten(text).trim());
  }
  return converted.get(text);
}

/** Written, a line of nothing but fillers is empty. */
export const textIn = (line, written) =>
  written ? (line.written ?? convert(line.text)) : line.text;

/** The timed words of `textIn`. */
export function wordsIn(line, written) {
  const known = parsed[Number(written)];
  if (!known.has(line)) {
    const text = textIn(line, written);
    const words = JSON.parse(line.words);
    known.set(
      line,
      text === line.text ? words : retimeWords(text, { ...line, words }),
    );
  }
  return known.get(line);
}

const SPACED_END = /[!-\u024f]$/;
const SPACED_START = /^[!-\u024f]/;

/** Two lines as one, with a space only where their scripts need one. */
export const joinTexts = (first, second) =>
  SPACED_END.test(first) && (SPACED_START.test(second) || /\p{P}$/u.test(first))
    ? `${first} ${second}`.trimEnd()
    : first + second;
