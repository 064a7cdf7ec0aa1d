// Finds the names, figures and dates in a text, each in one spelling, so that a summary's can be checked.
import Nzh from 'nzh';

const PLACES = {
  百: 1e2,
  千: 1e3,
  萬: 1e4,
  億: 1e8,
  hundred: 1e2,
  thousand: 1e3,
  k: 1e3,
  million: 1e6,
  billion: 1e9,
};
const PLACE_BELOW = { 百: '十', 千: '百', 萬: '千' };
const UNITS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const WORD_VALUES = new Map([
  ...UNITS.map((word, at) => [word, at]),
  ...TENS.map((word, at) => [word, 20 + 10 * at]),
]);
const NUMBER_WORD = `(?:${[...WORD_VALUES.keys()].join('|')}|hundred|thousand|[mb]illion)\\b`;
const ENGLISH_NUMBER = new RegExp(
  `\\b${NUMBER_WORD}(?:[ -](?:and )?${NUMBER_WORD}){0,12}`,
  'gi',
);
const DIGITS =
  /(\d{1,20}(?:,\d{3}){0,6}(?:\.\d{1,9})?) ?([百千萬億]{1,2}|(?:hundred|thousand|k|[mb]illion)\b)?/gi;
const CHINESE_NUMBER =
  /(?<![\d百千萬] ?)[一二兩三四五六七八九十廿卅][零一二兩三四五六七八九十百千萬億]{0,15}(成)?/gu;
const WEEKDAY = /(?:星期|禮拜|[週周])([一二三四五六日天])/gu;
const DAY_WORDS = [
  /今[日天晚]|\bto(?:day|night)\b/i,
  /聽[日朝晚]|明[天日早晚]|\btomorrow\b/i,
  /後[日天]/,
  /月[底尾]/,
  /年[底尾]/,
  /下個?(?:星期|禮拜|[週周])/,
  /下個?月/,
];
const TITLED =
  /([陳李張黃何林吳劉王梁鄭周楊郭曾羅謝馬趙孫胡朱徐鄧蔡許馮蘇葉])(?:先生|小姐|女士|經理|主任|老師|醫生|姑娘|太太?|總)/gu;
const NICKNAME = /阿\p{sc=Han}|小[明紅芳華強王李張]/gu;
const LATIN_NAME =
  /(?<=[^.!?:"“]\s|\p{sc=Han})[A-Z][A-Za-z]+|^[A-Z][a-z]+(?= ?\p{sc=Han}| (?:will|said|says|asked|agreed)\b)/gu;
const NO_NAME =
  /^(?:He|She|It|We|They|You|This|That|There|Who|What|When|How|Everyone)$/;

function valueOfWords(words) {
  let total = 0;
  let group = 0;
  for (const word of words.toLowerCase().split(/[ -]/)) {
    if (word === 'hundred') {
      group = (group || 1) * 100;
    } else if (PLACES[word]) {
      [total, group] = [total + (group || 1) * PLACES[word], 0];
    } else {
      group += WORD_VALUES.get(word) ?? 0;
    }
  }
  return total + group;
}

const valueOfDigits = ([, digits, places = '']) =>
  (places.toLowerCase().match(/[a-z]+|./g) ?? []).reduce(
    (value, place) => value * PLACES[place],
    Number(digits.replaceAll(',', '')),
  );

function valueOfChinese([number, tenths]) {
  const spelt = number
    .replace('成', '')
    .replaceAll('兩', '二')
    .replace('廿', '二十')
    .replace('卅', '三十')
    // 兩萬五 leaves its last place unsaid.
    .replace(
      /([百千萬])[一二三四五六七八九]$/,
      (end, place) => end + PLACE_BELOW[place],
    );
  // A year is read digit by digit.
  if (/^[^十百千萬億]{3,}$/.test(spelt)) {
    return Number([...spelt].map(digit => Nzh.hk.decodeS(digit)).join(''));
  }
  return Number(Nzh.hk.decodeS(spelt)) * (tenths ? 10 : 1);
}

function factsOf(text) {
  const undated = text.replace(WEEKDAY, ' ');
  const numbers = [
    ...[...undated.matchAll(DIGITS)].map(valueOfDigits),
    ...[...undated.matchAll(CHINESE_NUMBER)].map(valueOfChinese),
    ...(undated.match(ENGLISH_NUMBER) ?? []).map(valueOfWords),
  ];
  return [
    ...numbers.map(value => String(Number(value.toPrecision(12)))),
    ...[...text.matchAll(WEEKDAY)].map(
      ([, day]) => `星期${day.replace('天', '日')}`,
    ),
    ...DAY_WORDS.filter(day => day.test(text)).map(String),
  ];
}

/** A function that lists the names, figures and dates of a text that `source` lacks. */
export function createFactCheck(source) {
  // "One" is as often an article as a figure.
  const known = new Set(['1', ...factsOf(source)]);
  const lowered = source.toLowerCase();
  const surnames = new Set(
    [
      ...source.replaceAll('生', '先生').matchAll(TITLED),
      ...source.matchAll(TITLED),
    ].map(([, surname]) => surname),
  );
  return text => [
    ...factsOf(text).filter(fact => !known.has(fact)),
    ...[
      ...(text.match(NICKNAME) ?? []),
      ...(text.match(LATIN_NAME) ?? []),
    ].filter(
      name => !NO_NAME.test(name) && !lowered.includes(name.toLowerCase()),
    ),
    ...[...text.matchAll(TITLED)]
      .filter(([, surname]) => !surnames.has(surname))
      .map(([name]) => name),
  ];
}
