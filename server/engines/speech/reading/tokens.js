import { BREAK } from './markup.js';

const PIECE =
  /(\p{Script=Han})|([A-Za-z]+(?:'[A-Za-z]+)*)|(\.{2,}|--+| - |[^])/gu;
// Runs of capitals and camel case: iPhone stays whole, macOS and USBport do not.
const WORD_PART =
  /[A-Z]{2,}s?(?![a-z])(?:'s)?|[A-Z]{2,}(?=[A-Z][a-z])|(?:^[a-z](?=[A-Z][a-z]))?[A-Z]?[a-z']+|[A-Z]'?[a-z]*/g;

const SAID_AS_WORDS = new Set(
  'NASA NATO COVID SARS AIDS IKEA FIFA UNESCO UNICEF OPEC ASEAN APEC NASDAQ WIFI SIM PIN RAM ROM GIF JPEG LINE VISA TOEFL IELTS SOGO LEGO ZARA OPPO UBER NOT YES NO THE AND BUT FOR YOU ALL NEW NOW ARE WAS OFF OUT HOT BIG TOP BUY GET END ONE DAY PRO MAX AIR APP PAY BAR SET'.split(
    ' ',
  ),
);
const SPELT = new Set('HKUST HKSAR HKDSE HKCEE HKSARG YMCA YWCA'.split(' '));
const NOT_WORDS =
  /^(?:[b-df-hj-np-tv-xz]{2,5}|ok|ai|ig|dse|atm|usb|ceo|vip|diy|url)$/;
const HUMS = /^(?:h+m+|m+h?m*|s+h+|p+s+t+|z{3,}|nth|n?g)$/;

function isSpelt(word, isShouting) {
  const letters = word.replace(/'?s$/, '');
  if (word.length === 1) {
    return !/[aIA]/.test(word) || (word === 'A' && !isShouting);
  }
  if (!/^[A-Z]{2,}$/.test(letters)) {
    return NOT_WORDS.test(word) && !HUMS.test(word);
  }
  return (
    !/[AEIOUY]/.test(letters) ||
    SPELT.has(letters) ||
    (letters.length <= 4 && !isShouting && !SAID_AS_WORDS.has(letters))
  );
}

function englishTokens(word, { isShouting, after }) {
  return word.match(WORD_PART).map(text => {
    const isArticle = text === 'A' && /^ [a-z]/.test(after);
    return isSpelt(text, isShouting || isArticle)
      ? { kind: 'english', text, spell: true }
      : { kind: 'english', text };
  });
}

const PAUSES = [
  ['long', /^(?:\.{2,}|--+| - |[；;：:…⋯—―─。.！!？?])$/],
  ['comma', /^[，,()[\]{}【】〔〕←-⇿➔-➾]$/],
  ['short', /^[、/·・•‧]$/],
];
// Quotation marks, decoration and joining signs have no sound of their own.
const SOUNDLESS = /^[\s\p{P}\p{So}\p{Sk}\p{M}~|¬│-╿◸-◿⋮]$/u;

function pauseFor(mark, before, after) {
  const length = PAUSES.find(([, marks]) => marks.test(mark))?.[0];
  if (length === 'comma') {
    const text = /\p{Script=Han}/u.test(before + after) ? '，' : ',';
    return { kind: 'pause', text, length };
  }
  if (length) {
    return { kind: 'pause', text: mark === ' - ' ? '—' : mark, length };
  }
  const partsChinese =
    /^[ ~]$/.test(mark) &&
    /\p{Script=Han}$/u.test(before) &&
    /^\p{Script=Han}/u.test(after);
  return mark === BREAK || partsChinese
    ? { kind: 'pause', text: ' ', length: 'short' }
    : null;
}

/**
 * Tokens of a sentence that is already written out. `syllables` has an entry for
 * each code point that the voice can say as Chinese, and `origins` the figure that each unit
 * came from. Whatever is neither said nor plainly soundless is added to `unsayable`.
 */
export function tokenise(said, { syllables, origins }, unsayable) {
  const isShouting =
    !/[a-z]/.test(said) && /[A-Z]{2}\W+[A-Z]{2,}\W+[A-Z]{2}/.test(said);
  const tokens = [];
  const add = (token, index) =>
    tokens.push(
      origins[index] === undefined
        ? token
        : { ...token, figure: origins[index] },
    );
  let position = 0;
  for (const { 0: piece, 1: han, 2: word, index } of said.matchAll(PIECE)) {
    const before = said.slice(Math.max(0, index - 2), index);
    const after = said.slice(index + piece.length, index + piece.length + 2);
    const pause = !han && !word && pauseFor(piece, before, after);
    if (han && syllables[position]) {
      add(syllables[position], index);
    } else if (word) {
      englishTokens(word, { isShouting, after }).forEach(one =>
        add(one, index),
      );
    } else if (pause) {
      if (tokens.at(-1)?.kind === 'pause' && tokens.at(-1).text === ' ') {
        tokens.pop();
      }
      if (tokens.length && tokens.at(-1).kind !== 'pause') {
        tokens.push(pause);
      }
    } else if (!SOUNDLESS.test(piece)) {
      unsayable.add(piece);
    }
    // Only a lone character can be two UTF-16 units.
    position += piece.codePointAt(0) > 0xffff ? 1 : piece.length;
  }
  return tokens.at(-1)?.kind === 'pause' ? tokens.slice(0, -1) : tokens;
}

/** Tokens as text, with spaces only where English needs them. */
export const spokenForm = tokens =>
  tokens
    .map((token, i) => {
      const previous = tokens[i - 1];
      if (token.kind === 'pause') {
        return token.text;
      }
      const needsSpace =
        previous &&
        (previous.kind === 'pause'
          ? token.kind === 'english' && /[!-~—]/.test(previous.text)
          : previous.kind === 'english' || token.kind === 'english');
      return needsSpace ? ` ${token.text}` : token.text;
    })
    .join('');
