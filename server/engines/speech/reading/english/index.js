import { currencyName, moneyRules } from '../currencies.js';
import {
  DRAWN_SIGNS,
  FLOOR,
  HAS_FIGURES,
  LATIN_RULES,
  LENGTH_MARKS_RULE,
  PHONE,
  digitGroups,
  looksLikeRange,
} from '../notation.js';
import { DASH, NUMBER, applyRules, pattern, rule, valueOf } from '../rules.js';
import { UNIT, unitName } from '../units.js';
import { ABBREVIATION_RULES } from './abbreviations.js';
import {
  COUNTED,
  DATE_RULES,
  NAME_RANGE_RULES,
  YEAR_RULE,
  sayDay,
} from './dates.js';
import { ORDINAL_RULE, cardinal, digits, ordinal } from './numerals.js';

const SCALES = { k: 'thousand', m: 'million', b: 'billion', bn: 'billion' };
const scaleWord = scale => SCALES[scale.toLowerCase()] ?? scale;

// "A $5 note" and "a 5 km run" take the singular.
const describes = ({ before, after }) =>
  /\ban? $/i.test(before) && /^[ -][a-z]/.test(after);

function sayMoney({ sign, amounts }, context) {
  const [one, many, cent, cents] = currencyName(sign, 'en');
  const [first, second] = amounts;
  const name = figure =>
    valueOf(figure) === 1 || describes(context) ? one : many;
  if (!first || second || first.scale) {
    const said = amounts.map(
      ({ figure, scale = '' }) => `${cardinal(figure)} ${scaleWord(scale)}`,
    );
    return ` ${said.join(' to ')} ${describes(context) ? one : many} `;
  }
  const [whole, decimals = ''] = first.figure.split('.');
  const hundredths = Number(decimals.padEnd(2, '0'));
  if (hundredths && (!cent || decimals.length > 2)) {
    return ` ${cardinal(first.figure)} ${many} `;
  }
  const parts = [
    (valueOf(whole) || !hundredths) && `${cardinal(whole)} ${name(whole)}`,
    hundredths && `${cardinal(hundredths)} ${hundredths === 1 ? cent : cents}`,
  ];
  return ` ${parts.filter(Boolean).join(' and ')} `;
}

const FLOORS = {
  G: 'ground floor',
  LG: 'lower ground floor',
  UG: 'upper ground floor',
  M: 'mezzanine floor',
  B: 'basement',
};
const CODE_BEFORE =
  /(?:\b(?:call|dial|phone|telephone|fax|hotline|extension|room|flat|flight|code|pin|id|order|account|bus|route|train|tram|stock)(?: number| is| me| us| on| at|:)* |[A-Z]{2}(?<!FY)|\b[A-Z])$/i;

const CODE_RULES = [
  rule(FLOOR, ([, level]) => {
    const [, letters, figure] = level.match(/^(\D*)(\d*)$/);
    return letters
      ? `${FLOORS[letters]} ${figure}`
      : `${ordinal(figure)} floor`;
  }),
  rule(pattern`(?<![\d,.])(?:${PHONE})(?![\d%]|[,.]\d)`, ([written]) => {
    const groups = digitGroups(written);
    return /^\d+-\d+$/.test(written) && looksLikeRange(...groups)
      ? null
      : ` ${written.includes('+') ? 'plus ' : ''}${groups.map(digits).join(', ')} `;
  }),
  rule(/(?<![\d.])\d+(?:\.\d+){2,}/, ([dotted]) =>
    dotted.replaceAll('.', ' point '),
  ),
  rule(/(?<![\d.])\d+(?:-\d+){2,}/, ([dashed]) =>
    digitGroups(dashed).map(digits).join(', '),
  ),
  rule(/(?<!\d|\d[,.])\d{3,}(?![\d%]|[,.]\d)/, ([figure], { before, after }) =>
    (CODE_BEFORE.test(before) && !/^ [a-z]+s\b/.test(after)) ||
    (figure.length >= 8 && !figure.endsWith('0000'))
      ? ` ${digits(figure)} `
      : null,
  ),
];

function fraction(top, bottom) {
  const part = { 2: 'half', 4: 'quarter' }[bottom] ?? ordinal(bottom);
  const parts = part === 'half' ? 'halves' : `${part}s`;
  return `${cardinal(top)} ${top === '1' ? part : parts}`;
}

const QUANTITY_RULES = [
  rule(/(?<=\b[Pp]age \d{1,4})\/(?=\d)/, () => ' of '),
  rule(/(?<![\d.$])(?:5|10|21|42)K\b/, ([race], { before, after }) =>
    /\b(?:ran|run|runs|running)(?: a| the)? $/.test(before) ||
    /^ (?:run|race|walk)/.test(after)
      ? `${race.slice(0, -1)} K`
      : null,
  ),
  rule(
    /(?<=\bin )(\d\d?):([0-5]\d)(?!\d)/,
    ([, minutes, seconds]) => `${minutes} minutes ${Number(seconds)}`,
  ),
  rule(/(?<=\d)\/(?=\d{2,3} ?mmHg)/, () => ' over '),
  rule(
    /(?<!\d)(\d)' ?(\d\d?)["”]/,
    ([, feet, inches]) => `${feet} foot ${inches}`,
  ),
  LENGTH_MARKS_RULE,
  rule(/(?<=ft \d\d? ?)in\b/, () => 'inch'),
  rule(/(?<=\dh ?\d\d?)m\b/, () => 'min'),
  rule(/(?<=\d)m\b/, (_, { after }) => (COUNTED.test(after) ? 'M' : null)),
  rule(/(?<=\b\d\d?)p\b/, () => ' pence'),
  rule(/(?<=\d) ?- ?(?=\d+ ?=)/, () => ' minus '),
  rule(/(?<=5)\*\*?(?!\*| ?\d)/, ([stars]) => ' star'.repeat(stars.length)),
  rule(/(?<=\d) ?[*x×] ?(?=\d)|(?<=\d)[x×](?![A-Za-z])/, () => ' times '),
  rule(/(?<=\d)\^(\d+)/, ([, power]) =>
    power === '2' ? ' squared ' : ` to the power of ${power}`,
  ),
  rule(/(?<!\d)50\/50(?!\d)/, () => 'fifty-fifty'),
  rule(/(?<!\d)24\/7(?!\d)/, () => 'twenty-four seven'),
  rule(/(?<![\d-])7-(?:11|Eleven)(?![\d-]| [a-z]+s\b)/, () => 'seven eleven'),
  rule(pattern`(?<=\d(?:${UNIT})?)${DASH}(?=-?\d)`, () => ' to '),
  rule(/(?<![\w%)] ?|\w)-(?=\d)|(?<=[a-z] )-(?=\d)/, () => ' minus '),
  rule(pattern`(${NUMBER})[ -]?(${UNIT})`, ([found, figure, unit], context) => {
    const { one, many } = unitName(unit, 'en');
    const isOne = figure === '1' || found.includes('-') || describes(context);
    return `${figure} ${isOne ? one : many} `;
  }),
  rule(
    pattern`(?<![A-Za-z])(${NUMBER})(k|(?<![^\d][48]|^[48])K|M|bn)\b`,
    ([, figure, scale]) => `${figure} ${scaleWord(scale)}`,
  ),
  rule(
    /(?<![\d/.])(?:(\d+) )?(\d{1,6})\/(\d{1,6})(?![\d/]|\.\d)/,
    ([, whole, top, bottom]) => {
      if (Number(top) >= Number(bottom) || Number(bottom) > 8) {
        return `${whole ?? ''} ${top} out of ${bottom}`;
      }
      const part = fraction(top, bottom);
      return whole ? `${whole} and ${part.replace(/^one/, 'a')}` : part;
    },
  ),
  rule(/(?<=\d\.\d\d?)\/(?=\d)/, () => ' out of '),
  rule(/(?<=\d):(?=\d)/, () => ' to '),
  rule(/#(?=\d)/, () => ' number '),
  rule(/(?<![\w.])\.(\d+)/, ([, decimals]) => ` point ${digits(decimals)} `),
  ORDINAL_RULE,
  YEAR_RULE,
  rule(pattern`${NUMBER}`, ([figure]) => ` ${cardinal(figure)} `),
];

const SIGNS = {
  '&': 'and',
  '@': 'at',
  '+': 'plus',
  '=': 'equals',
  '×': 'times',
  '÷': 'divided by',
  '±': 'plus or minus',
  '≈': 'is about',
  '≠': 'is not equal to',
  '≥': 'is at least',
  '≤': 'is at most',
  '>=': 'is at least',
  '<=': 'is at most',
  '>': 'greater than',
  '<': 'less than',
  '√': 'the square root of',
  '∞': 'infinity',
  '°': 'degrees',
  '%': 'percent',
  '¢': 'cents',
  '§': 'section',
};

const PERIODS = { wk: 'week', mo: 'month', yr: 'year' };

const FIGURE_RULES = [
  rule(/(?<=\b(?:[PH]|[Pp]rime|HIBOR)) ?- ?(?=[\d.]{1,6}%)/, () => ' minus '),
  rule(
    /\b([A-Z])\.?(\d\d?)-\1\.?(?=\d)/,
    ([, letter, from]) => `${letter} ${from} to ${letter} `,
  ),
  rule(
    /(?<![\d-])(0\d)([0-5]\d)-([01]\d|2[0-4])([0-5]\d)(?![\d-])/,
    ([, a, b, c, d]) => `${a}:${b}-${c}:${d}`,
  ),
  rule(/(?<![\d$.,])\d{3}(?=[ACDEHNPRSX]\b)/, ([route]) => `${digits(route)} `),
  rule(
    pattern`(?<=\$[\d.,]{1,9}|\d ?(?:L|m?g|kWh)) ?\/ ?(?=[1-9]\d{0,2}0 ?${UNIT})`,
    () => ' per ',
  ),
  rule(/^(\d\d?)\.(?!\d)/, ([, item]) => `${item},`),
  rule(/(?<=^| )~(?=[$£€]?\d)/, (_, { before }) =>
    /\d $/.test(before) ? null : 'about ',
  ),
  rule(
    pattern`(?<=\d ?[A-Za-zμ]{0,7})(?<![\d ][kK]?[mM](?=\/[hHs])) ?\/ ?(?:(hour|day|night|week|month|year|person|head)|(wk|mo|yr)|(${UNIT}))\b`,
    ([, word, short, unit]) =>
      ` per ${word ?? PERIODS[short] ?? unitName(unit, 'en').one}`,
  ),
  rule(/(?<!\w|\d )-(?=[A-Z]{0,3}[$£€¥]\d)/, () => 'minus '),
  ...moneyRules(
    {
      scale: String.raw` (?:thousand|[mb]illion|trillion)\b|(?:[kKmMB]|bn)\b`,
      name: String.raw` dollars?\b`,
    },
    sayMoney,
  ),
  ...DATE_RULES,
  ...CODE_RULES,
  ...QUANTITY_RULES,
];

const SIGN_RULES = [
  rule(DRAWN_SIGNS, () => ','),
  rule(/<([^<>]{1,60})>/, ([, inside]) => `(${inside})`),
  rule(/[<>]=|[&@+=×÷±≈≠≥≤><√∞°%¢§]/, ([sign]) => ` ${SIGNS[sign]} `),
  rule(/ +-(?=[A-Za-z])|(?<=[A-Za-z])- +/, () => ' '),
];

/** Writes a sentence's figures, signs and abbreviations out in English. */
export const writeOutEnglish = (sentence, style) =>
  applyRules(
    [
      ...LATIN_RULES,
      ...ABBREVIATION_RULES,
      ...NAME_RANGE_RULES,
      ...(HAS_FIGURES.test(sentence) ? FIGURE_RULES : []),
      ...SIGN_RULES,
    ],
    sentence,
    style,
  );

export const ENGLISH_WORDING = {
  date: sayDay,
  fraction,
  quantity: cardinal,
  digits: figure =>
    figure
      .replace(/[^\d.]/g, ', ')
      .replaceAll('.', ' point ')
      .replace(/\d+/g, digits),
  to: () => ' to ',
};
