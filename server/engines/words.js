// A word is `{w, start, end}`: one Chinese character or kana, or a run of other
// letters and digits, with any space before it and any punctuation after it.

const SINGLE = '\\p{sc=Han}\\p{sc=Hiragana}\\p{sc=Katakana}ー';
const LETTER = `[[\\p{L}\\p{N}\\p{M}]--[${SINGLE}]]`;
const INNER_MARK = `(?:['’.&\\-]|(?<=\\d)[,:\\/](?=\\d))`;
const BODY = `[${SINGLE}]\\p{M}*|${LETTER}+(?:${INNER_MARK}${LETTER}+)*`;
const OPENING = '\\p{Ps}\\p{Pi}\\p{Sc}¿¡';
const WORD = new RegExp(
  `(\\s*(?:[${OPENING}]|(?<=\\s)["'\\-])*)(${BODY})((?:\\s*(?!(?<=\\s)["'\\-]\\S)[^\\p{L}\\p{N}\\s${OPENING}])*)`,
  'gv',
);
const UNWRITABLE = /[[\p{Cc}\p{Cs}\uFFFD]--\s]/gv;
const SHORTEST_WORD_SEC = 0.02;
const UNSPACED = new RegExp(`[${SINGLE}]`, 'v');

/** Whether `text` has more than punctuation and spaces. */
export const isSaid = text => /[\p{L}\p{N}]/u.test(text);

export const isUnspaced = text => UNSPACED.test(text);

/** What comes before a word's letters, the letters, and what follows them. */
export function partsOfWord({ w }) {
  const [, before, body, after] = w.match(
    /^([^\p{L}\p{N}]*)(.*?)([^\p{L}\p{N}\p{M}%]*)$/su,
  );
  return { before, body, after };
}

export const bodyOf = word => partsOfWord(word).body;

export const textOf = words => words.map(word => word.w).join('');

export const middleOf = ({ start, end }) => (start + end) / 2;

/** Each character of `text` with an equal share of the time from `start` to `end`. */
function spread({ text, start, end, risk }) {
  const characters = [...text.replace(UNWRITABLE, '')];

  const step = (end - start) / Math.max(1, characters.filter(isSaid).length);
  let at = start;
  return characters.map(character => ({
    character,
    risk,
    start: at,
    end: (at += isSaid(character) ? step : 0),
  }));
}

/**
 * Words from a recogniser's timed `pieces`, `{text, start, end, risk?}`. `respell` sees
 * the whole text and must keep its number of characters.
 */
export function wordsOfPieces(pieces, respell = text => text) {
  const timed = pieces.flatMap(spread);
  const text = respell(timed.map(({ character }) => character).join(''));
  // Regular expressions count UTF-16 units, and 𨋢 has two.
  const timeAt = [...text].flatMap((character, i) =>
    Array(character.length).fill(timed[i]),
  );
  return [...text.matchAll(WORD)].map(({ 0: w, 1: before, 2: body, index }) => {
    const from = index + before.length;
    const letters = timeAt.slice(from, from + body.length);
    const risk = Math.max(...letters.map(letter => letter.risk));
    return {
      w: w.replace(/\s+/g, ' '),
      start: letters[0].start,
      end: letters.at(-1).end,
      ...(risk >= 0 && { risk }),
    };
  });
}

/** `words` with times that rise from `earliest`, each taking some and none shared. */
export function inSequence(words, earliest) {
  let at = earliest;
  return words.map(word => {
    const start = Math.max(at, word.start);
    at = Math.max(word.end, start + SHORTEST_WORD_SEC);
    return { ...word, start, end: at };
  });
}

/** `text` said in the time of `replaced`, keeping the marks around them. */
export function rewrite(replaced, text) {
  const [first, last] = [replaced[0], replaced.at(-1)];
  const words = wordsOfPieces([{ text, start: first.start, end: last.end }]);
  if (words.length === replaced.length) {
    words.forEach((word, i) =>
      Object.assign(word, { ...replaced[i], w: word.w }),
    );
  }
  words[0].w = partsOfWord(first).before + words[0].w;
  words.at(-1).w += partsOfWord(last).after;
  return words.map(word => ({ ...first, ...word }));
}
