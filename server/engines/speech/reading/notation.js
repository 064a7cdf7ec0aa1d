import { DASH, pattern, rule } from './rules.js';

// Notation that every language recognises alike and only words differently.

const isDate = ({ month, day }) =>
  month >= 1 && month <= 12 && day >= 1 && day <= 31;

/** The date that two figures stand for, in the preferred order where both fit. */
export function dayAndMonth(first, second, dayFirst) {
  const orders = [
    { day: Number(first), month: Number(second) },
    { day: Number(second), month: Number(first) },
  ];
  return (dayFirst ? orders : orders.reverse()).find(isDate);
}

/** Rules for dates with a year; `say({year, month, day}, context)` words one. */
export const fullDateRules = say => [
  rule(
    /(?<![\d./])([12]\d{3})([-/.])(\d\d?)\2(\d\d?)(?![\d/]|\.\d)(T(?=\d))?/,
    ([, year, , month, day, timeFollows], context) => {
      const date = { year, month: Number(month), day: Number(day) };
      return isDate(date)
        ? say(date, context) + (timeFollows ? ', ' : '')
        : null;
    },
  ),
  rule(
    /(?<![\d./])(\d\d?)([-/.])(\d\d?)\2([12]\d{3}|(?<=\/)\d\d)(?![\d/]|\.\d)/,
    ([, first, , second, year], context) => {
      const date = dayAndMonth(first, second, context.dayFirst);
      return date && say({ ...date, year: year.padStart(4, '20') }, context);
    },
  ),
];

const CLOCK = String.raw`(?:[01]?\d|2[0-4])`;
const HALF_DAY = String.raw` ?(?:[AaPp]\.?[Mm]|(?<=12(?:[:.]\d\d)? ?)(?:nn|NN|noon|mn|MN|midnight))(?![A-Za-z])(?:(?<=\.[Mm])\.)?`;
const TIME = String.raw`${CLOCK}(?:(?:[:.][0-5]\d)?${HALF_DAY}|:[0-5]\d(?::[0-5]\d)?(?!\d))`;

function parseTime(written) {
  const [hour, minute = 0, second = 0] = written.match(/\d+/g).map(Number);
  const mark = written.match(/[a-z]/i)?.[0].toLowerCase();
  // Noon and midnight.
  const halfDay = { n: 'p', m: 'a' }[mark] ?? mark;
  return { hour, minute, second, halfDay };
}

/** A rule for clock times and their ranges; `say(times, context)` words one or two. */
export const timeRule = say =>
  rule(
    pattern`(?<!\d|\d[:.])(?:(${TIME}|${CLOCK}(?=${DASH}${CLOCK}(?::\d\d)?${HALF_DAY}))${DASH})?(${TIME})`,
    ([, from, to], context) =>
      say([from, to].filter(Boolean).map(parseTime), context),
  );

/** Whether 2000-3000 or 2019-2024 is a range, as against the phone number 2345-6789. */
export function looksLikeRange(from, to) {
  const isYear = figure => /^(?:1[5-9]|20)\d\d$/.test(figure);
  const isRound = figure => /^[1-9]\d*(?:00|50)$/.test(figure);
  return (
    Number(from) < Number(to) &&
    ((isYear(from) && isYear(to)) || (isRound(from) && isRound(to)))
  );
}

/** Digit groups that are a phone number by their shape alone. */
export const PHONE = [
  String.raw`\(?\+\d{1,3}\)?(?:[ -]?\(?\d{1,4}\)?){0,3}[ -]?\d{3,11}(?<=(?:\d\D{0,2}){8})`,
  String.raw`(?:85[23]|8?86)[ -]\d{4}[ -]?\d{4,7}`,
  String.raw`\(\d{2,4}\) ?\d{3,4}[ -]?\d{4}`,
  String.raw`0\d{1,3}[ -]\d{3,4}[ -]?\d{3,4}`,
  String.raw`(?:1-)?\d{3}[ -]\d{3,4}[ -]\d{4}`,
  String.raw`\d{4}(?:[ -]\d{4})+`,
  String.raw`[2-9]\d\d-\d{4}`,
  String.raw`1[3-9]\d{9}`,
].join('|');

export const digitGroups = written => written.match(/\d+/g);

export const FLOOR =
  /(?<![A-Za-z\d])(\d{1,3}|[LU]?G\d?|M|B\d?) ?\/ ?[Ff](?![A-Za-z])/;

/** A quotation mark after a figure is feet or inches, unless it closes a quotation. */
export const LENGTH_MARKS_RULE = rule(
  /(?<=\d)(?:(["”]|′′)(?<!(?<!\d)["“][^"”]{0,200}.)|['′](?![a-z])(?<!(?<!\w)['‘][^']{0,200}.))/,
  ([, inches]) => (inches ? 'inch' : 'ft'),
);

/** Arrows and rules that are drawn with signs, which are only a pause. */
export const DRAWN_SIGNS = /(?<![-=])[-=]+>|<[-=]{2,}|[<>]{2,}|={2,}|\+{2,}/;

const GREEK =
  'alpha beta gamma delta epsilon zeta eta theta iota kappa lambda mu nu xi omicron pi rho sigma sigma tau upsilon phi chi psi omega'.split(
    ' ',
  );

/** Addresses and lone Greek letters, which every voice says in English. */
export const LATIN_RULES = [
  rule(/(?<![\w.+-])[\w.+-]{1,64}@[\w-]+(?:\.[\w-]+)+/, ([address]) =>
    address
      .replaceAll('.', ' dot ')
      .replaceAll('_', ' underscore ')
      .replaceAll('-', ' dash ')
      .replace('@', ' at ')
      .replace(/\d/g, ' $& ')
      .replace(/\b(?:hk|tw|cn|uk)$/, code => code.toUpperCase()),
  ),
  rule(/(?<=[A-Za-z\d])\.([a-z]{2,}\d?)(?![A-Za-z])/, ([, part], { before }) =>
    /(?:^|[^\w-])\d+$/.test(before) && !/^(?:com|net|org|hk|cn|tw)$/.test(part)
      ? null
      : ` dot ${part.length === 2 && part !== 'co' ? part.toUpperCase() : part}`,
  ),
  rule(/(?<![A-Za-z])C(\+\+|#)/, ([, sign]) =>
    sign === '#' ? 'C sharp' : 'C plus plus',
  ),
  rule(
    /(?<!\p{Script=Greek})(?!μ(?:[gmLl]|mol)\d?\b)[α-ωΑ-ΡΣ-Ω](?!\p{Script=Greek})/u,
    ([letter]) => ` ${GREEK[letter.toLowerCase().charCodeAt(0) - 0x3b1]} `,
  ),
];

/** Most sentences have none, and can skip nearly every rule. */
export const HAS_FIGURES = /[\d$¥€£₩฿₹]|\/ ?F/;
