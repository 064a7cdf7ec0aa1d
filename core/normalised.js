// Normalising sorts each run of combining marks, in time that grows as its
// square. No writing needs more than 30 in a row (Unicode Standard Annex 15).
export const MAX_MARKS_IN_A_ROW = 30;

// The two half-width kana sound marks become combining ones under NFKC.
const MARK = '[\\p{M}\\uff9e\\uff9f]';
const LONG_RUN = new RegExp(`(${MARK}{${MAX_MARKS_IN_A_ROW}})${MARK}+`, 'gu');

export const hasTooManyMarks = text => text.search(LONG_RUN) !== -1;

// `text.normalize(form)` in linear time, for text that anyone may have written.
export const normalised = (text, form = 'NFC') =>
  text.replace(LONG_RUN, '$1').normalize(form);
