import nzh from 'nzh/hk';
import { rewrite } from '../words.js';

const DIGITS = '零一二三四五六七八九';
const D = `[${DIGITS}〇]`;
const UNIT = '[一二兩三四五六七八九]';
const NUMERAL = `[${DIGITS}〇兩十廿卅百千萬億]`;
const TENS = `(?:${UNIT}?十${UNIT}?)`;
// Every place is named, so 三百五 (350) and 三四百 (a range) do not match.
const HUNDREDS = `(?:${UNIT}百(?:${TENS}|零${UNIT})?)`;
const THOUSANDS = `(?:${UNIT}千(?:${HUNDREDS}|零(?:${TENS}|${UNIT}))?)`;
const BELOW_10000 = `(?:${THOUSANDS}|${HUNDREDS}|${TENS}|${UNIT})`;
const WHOLE = `(?:${BELOW_10000}萬(?:${THOUSANDS}|零${BELOW_10000})?|${BELOW_10000})`;
const ALONE = pattern => `(?<!${NUMERAL}|幾)${pattern}(?!${NUMERAL}|[幾多餘])`;

const digitsOf = text =>
  [...text].map(digit => Math.max(0, DIGITS.indexOf(digit))).join('');
const valueOf = text => String(nzh.decodeS(text.replaceAll('兩', '二')));
const decimal = (whole, fraction) =>
  valueOf(whole) + (fraction ? `.${digitsOf(fraction)}` : '');
// 一二三四五 is counting, and 七七八八 an idiom.
const isSaying = text => DIGITS.includes(text) || /^(.)\1(.)\2$/.test(text);

function exactNumber(text) {
  const value = valueOf(text);
  const isRound = value.replace(/0+$/, '').length < 3;
  return isRound
    ? undefined
    : Number(value).toLocaleString('en', { useGrouping: 'min2' });
}

// Each rule gives the new text, or nothing to leave the match alone.
const RULES = [
  [
    `百分之(${WHOLE}|零)(?:點(${D}+))?(?!${NUMERAL}|[幾多])`,
    (_, whole, fraction) => `${decimal(whole, fraction)}%`,
  ],
  [`(?<!${NUMERAL})(?:一[七八九]|二[零〇])${D}{2}(?=年)`, digitsOf],
  [ALONE(`${D}{5,}`), text => (isSaying(text) ? undefined : digitsOf(text))],
  [ALONE(`(?<!點)${WHOLE}`), exactNumber],
  // Recognisers also put digits into words and rough amounts, where nobody would.
  [
    '(?<![\\d.,])[1-9]0{1,3}(?=[幾零][^\\d])',
    text => nzh.encodeS(text).replace(/^二(?=[百千])/, '兩'),
  ],
  ['(?<=幾)10{1,3}(?!\\d)', text => nzh.encodeS(text).at(-1)],
  ['(?<![\\d.,])1000(?=祈)', () => '千'],
  ['(?<![\\w.,])1(?=[齊定起直樣啲陣般切])', () => '一'],
].map(([pattern, write]) => [new RegExp(pattern, 'gu'), write]);

function applyRule(words, [pattern, write]) {
  const text = words.map(word => word.w).join('');
  const wordAt = words.flatMap((word, i) => Array(word.w.length).fill(i));
  const result = [...words];
  for (const match of [...text.matchAll(pattern)].reverse()) {
    const written = write(...match);
    if (written) {
      const [from, to] = [
        wordAt[match.index],
        wordAt[match.index + match[0].length - 1] + 1,
      ];
      result.splice(
        from,
        to - from,
        ...rewrite(words.slice(from, to), written),
      );
    }
  }
  return result;
}

/**
 * Writes numbers as people do: digits for years, percentages, telephone numbers
 * and exact amounts of three figures or more; characters for small, round and
 * rough ones, and inside words.
 */
export const writeNumbers = words => RULES.reduce(applyRule, words);
