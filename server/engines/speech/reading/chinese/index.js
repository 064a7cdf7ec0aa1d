import { ORDINAL_RULE } from '../english/numerals.js';
import { SHORT_FORM_RULE, TITLE_RULE } from '../english/abbreviations.js';
import { NAME_RANGE_RULES, NAMED_DATE_RULES } from '../english/dates.js';
import {
  DRAWN_SIGNS,
  HAS_FIGURES,
  LATIN_RULES,
  LENGTH_MARKS_RULE,
} from '../notation.js';
import { HAN, applyRules, pattern, rule } from '../rules.js';
import { withoutTraditional } from '../script.js';
import { CODE_RULES } from './codes.js';
import { DATE_RULES } from './dates.js';
import { MONEY_RULES } from './money.js';
import { MEASURE } from './numerals.js';
import { QUANTITY_RULES, RANGE_RULE } from './quantities.js';

// Hong Kong stand-ins for characters that are hard to type, and romanised particles.
const O_FOR_MOUTH = {
  既: '嘅',
  左: '咗',
  的: '啲',
  岩: '啱',
  係: '喺',
  黎: '嚟',
  地: '哋',
  野: '嘢',
  個: '嗰',
  架: '㗎',
};
const PARTICLES = {
  la: '啦',
  lah: '啦',
  lor: '囉',
  lo: '囉',
  ga: '㗎',
  ar: '呀',
  wor: '喎',
  wo: '喎',
  ma: '嘛',
  meh: '咩',
  jek: '啫',
};

const CANTONESE_RULES = [
  rule(pattern`(?<![A-Za-z])o(${HAN})`, ([, next]) => O_FOR_MOUTH[next]),
  rule(
    /(?<=[呢嗰果一有多少快慢早遲好大細平貴])[Dd](?![A-Za-z\d座室區級組]|出口)/,
    () => '啲',
  ),
  rule(
    pattern`(?<=${HAN}) ?([a-z]{2,3})(?![ -]?[\p{L}\d])`,
    ([, typed]) => PARTICLES[typed],
  ),
];

const FIGURE_RULES = [
  LENGTH_MARKS_RULE,
  // People space figures out (有 2 個) without meaning a pause.
  rule(pattern`(?<=${HAN}) (?=[-+$¥€£]?\d)|(?<=[\d%]) (?=${HAN})`, () => ''),
  rule(/^(\d\d?)\.(?!\d)/, ([, item]) => `${item}、`),
  rule(/(?<=\b[A-Za-z])\.(?=\d)/, () => ''),
  // 阿May 2點到 holds no date.
  rule(pattern`(?<=[a-z]) (?=\d\d?${MEASURE})`, () => ''),
  ...NAMED_DATE_RULES,
  ORDINAL_RULE,
  ...DATE_RULES,
  ...MONEY_RULES,
  ...CODE_RULES,
  ...QUANTITY_RULES,
];

const SIGNS = {
  '+': '加',
  '=': '等於',
  '×': '乘',
  '÷': '除以',
  '±': '正負',
  '≈': '約等於',
  '≠': '不等於',
  '≥': '大於或等於',
  '≤': '小於或等於',
  '>=': '大於或等於',
  '<=': '小於或等於',
  '>': '大於',
  '<': '小於',
  '√': '根號',
  '∞': '無限',
  '°C': '攝氏度',
  '°': '度',
  '%': '百分比',
  '@': ' at ',
};

const SIGN_RULES = [
  rule(DRAWN_SIGNS, () => '，'),
  rule(/<([^<>]{1,30})>/, ([, title]) => `(${title})`),
  rule(/ ?([<>]=|°C|[+=×÷±≈≠≥≤><√∞°%@]) ?/, ([, sign]) => SIGNS[sign]),
  rule(/ ?& ?/, (_, { before, after, language }) => {
    if (/[A-Za-z]$/.test(before) && /^[A-Za-z]/.test(after)) {
      return ' and ';
    }
    return language === 'yue' ? '同' : '和';
  }),
];

/** Writes a sentence's figures and signs out in Chinese. */
export function writeOutChinese(sentence, { language, simplified }) {
  const rules = [
    ...LATIN_RULES,
    TITLE_RULE,
    SHORT_FORM_RULE,
    ...NAME_RANGE_RULES,
    ...(language === 'yue' ? CANTONESE_RULES : []),
    ...(HAS_FIGURES.test(sentence) ? FIGURE_RULES : [RANGE_RULE]),
    ...SIGN_RULES,
  ];
  const said = applyRules(rules, sentence, {
    language,
    dayFirst: language === 'yue',
  });
  return simplified ? withoutTraditional(said) : said;
}
