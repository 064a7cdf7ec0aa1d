// A word is {w, start, end}. Joining each `w` gives the text exactly: a word
// carries its leading space or row break and its trailing punctuation, and
// each Chinese character is a word of its own.

const UNSPACED = '\\p{Script=Han}\\p{Script=Hiragana}\\p{Script=Katakana}';
const OPENERS = '\\p{Ps}\\p{Pi}';
const WORD = new RegExp(
  `\\s*[${OPENERS}]*(?:[${UNSPACED}][^\\s\\p{L}\\p{N}${OPENERS}]*|[^\\s${UNSPACED}，。、？！；：]+[，。、？！；：\\p{Pe}\\p{Pf}]*|\\S)`,
  'gu',
);

export const textOf = words => words.map(word => word.w).join('');

/** A line's text on one row, with a space only where its script needs one. */
export const oneRow = text =>
  text.replace(/([!-~])\n/g, '$1 ').replace(/\n/g, '');

/** At most single spaces and single line breaks, and no control characters. */
export const tidyText = text =>
  text
    .normalize('NFC')
    .replace(/\s*[\n\r\u2028\u2029]\s*/g, '\n')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/[\0-\t\v-\x1f\x7f-\x9f]/g, '')
    .trim();

const NARROW = /[ !'(),.:;I[\]fijlrt|]/;
const BROAD = /[%@MWmw]/;

function characterWidth(character) {
  if (character >= '\u2010') {
    return 1;
  }
  if (NARROW.test(character)) {
    return 0.34;
  }
  if (BROAD.test(character)) {
    return 0.92;
  }
  return /[A-Z]/.test(character) ? 0.68 : 0.6;
}

/** Roughly how wide the text is drawn, in ems: a Chinese character is 1. */
export function widthOf(text) {
  let width = 0;
  for (const character of text) {
    width += characterWidth(character);
  }
  return width;
}

function spread(pieces, start, end) {
  const step = (end - start) / pieces.length;
  return pieces.map((w, i) => ({
    w,
    start: start + i * step,
    end: start + (i + 1) * step,
  }));
}

/**
 * Times the words of typed or edited text. Words that open or close both the
 * text and `previous` keep their times; the others share the time between.
 */
export function timeWords(text, { start, end }, previous = []) {
  const pieces = tidyText(text).match(WORD) ?? [];
  const shared = Math.min(pieces.length, previous.length);
  const same = (piece, word) => piece.trim() === word.w.trim();
  let head = 0;
  while (head < shared && same(pieces[head], previous[head])) {
    head++;
  }
  let tail = 0;
  while (
    head + tail < shared &&
    same(pieces.at(-1 - tail), previous.at(-1 - tail))
  ) {
    tail++;
  }
  if (pieces.length > previous.length && head + tail === shared) {
    // A pure insertion has no time of its own, so it shares a neighbour's.
    head > 0 ? head-- : (tail = Math.max(0, tail - 1));
  }
  const replaced = previous.slice(head, previous.length - tail);
  const middle = spread(
    pieces.slice(head, pieces.length - tail),
    replaced[0]?.start ?? start,
    replaced.at(-1)?.end ?? end,
  );
  return [
    ...previous.slice(0, head),
    ...middle,
    ...previous.slice(previous.length - tail),
  ].map((word, i) => ({ ...word, w: pieces[i] }));
}
