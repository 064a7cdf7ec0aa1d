import { ORDINAL_RULE } from '../english/numerals.js';
import {
  ADDRESS_RULES,
  SHORT_FORM_RULE,
  TITLE_RULE,
} from '../english/abbreviations.js';
import { NAME_RANGE_RULES, NAMED_DATE_RULES } from '../english/dates.js';
import {
  DRAWN_SIGNS,
  HAS_FIGURES,
  LATIN_RULES,
  LENGTH_MARKS_RULE,
} from '../notation.js';
import { HAN, applyRules, pattern, rule } from '../rules.js';
import { CODE_RULES } from './codes.js';
import { DATE_RULES, sayDay } from './dates.js';
import { LABEL_RULES } from './labels.js';
import { MONEY_RULES } from './money.js';
import { MEASURE, count, digits, fraction, rangeWord } from './numerals.js';
import { QUANTITY_RULES, RANGE_RULE } from './quantities.js';
import { TYPED_CANTONESE_RULES } from './typedCantonese.js';

const FIGURE_RULES = [
  LENGTH_MARKS_RULE,
  // People space figures out (有 2 個) without meaning a pause.
  rule(pattern`(?<=${HAN}) (?=[-+$¥€£]?\d)|(?<=[\d%]) (?=${HAN})`, () => ''),
  rule(/^(\d\d?)\.(?!\d)/, ([, item]) => `${item}、`),
  rule(/(?<=\b[A-Za-z])\.(?=\d)/, () => ''),
  // 阿May 2點到 holds no date.
  rule(pattern`(?<=[a-z]) (?=\d\d?${MEASURE})`, () => ''),
  ...LABEL_RULES,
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
export function writeOutChinese(sentence, style) {
  const rules = [
    ...LATIN_RULES,
    ...ADDRESS_RULES,
    TITLE_RULE,
    SHORT_FORM_RULE,
    ...NAME_RANGE_RULES,
    ...(style.language === 'yue' ? TYPED_CANTONESE_RULES : []),
    ...(HAS_FIGURES.test(sentence) ? FIGURE_RULES : [RANGE_RULE]),
    ...SIGN_RULES,
  ];
  return applyRules(rules, sentence, style);
}

export const CHINESE_WORDING = {
  date: sayDay,
  fraction,
  quantity: count,
  digits: figure =>
    figure
      .replace(/\d+/g, digits)
      .replaceAll('.', '點')
      .replace(/[ -~]/g, '、'),
  to: rangeWord,
};
