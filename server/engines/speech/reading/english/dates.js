import { dayAndMonth, fullDateRules, timeRule } from '../notation.js';
import { DASH, anyOf, pattern, rule } from '../rules.js';
import { cardinal, ordinal, pair, year } from './numerals.js';

const MONTHS =
  'January February March April May June July August September October November December'.split(
    ' ',
  );
const WEEKDAYS =
  'Monday Tuesday Wednesday Thursday Friday Saturday Sunday'.split(' ');

const written = names =>
  `\\b${anyOf(names.flatMap(name => [name, name.slice(0, 3), name.slice(0, 4)]))}\\b`;
const inFull = (names, short) => names.find(name => name.startsWith(short));

const MONTH = written(MONTHS);
const WEEKDAY = written(WEEKDAYS);
const DAY = String.raw`(?<![\d:$.,])(0?[1-9]|[12]\d|3[01])(?:st|nd|rd|th)?(?![\d:]|[.,]\d|[A-Za-z])`;
const YEAR = String.raw`(?:1\d|20)\d\d(?![\d%]|[.,]\d)`;
const YEAR_BEFORE = pattern`(?:\b(?:[Ii]n|[Ss]ince|[Bb]y|[Ff]rom|[Uu]ntil|[Bb]efore|[Aa]fter|[Dd]uring|of|year|early|late|mid)|${MONTH}(?: [a-z-]+)?,?)[ -]$`;
const DECADE_BEFORE =
  /\b(?:the|my|y?our|his|her|their|early|mid|late|and)[ -]$/i;
export const COUNTED =
  /^ (?:people|feet|men|women|children|(?!was|is|has|as)[a-z]+s(?<!ss))\b/;

const dayOfMonth = (days, month, { before }) =>
  `${/\bthe $/i.test(before) ? '' : ' the '}${days} of ${month} `;
export const sayDay = ({ day, month }, context) =>
  dayOfMonth(ordinal(day), MONTHS[month - 1], context);
const days = (from, to) => [from, to].filter(Boolean).map(ordinal).join(' to ');

function sayTime({ hour, minute, second, halfDay }) {
  const onTheHour = halfDay ? '' : hour > 12 || !hour ? 'hundred' : "o'clock";
  return [
    cardinal(hour),
    minute ? pair(minute) : onTheHour,
    second && `and ${cardinal(second)} second${second === 1 ? '' : 's'}`,
    halfDay && `${halfDay.toUpperCase()}M`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Mon-Fri and Jan-Mar. */
export const NAME_RANGE_RULES = [WEEKDAYS, MONTHS].map(names =>
  rule(
    pattern`(${written(names)})\.?${DASH}(${written(names)})`,
    ([, from, to]) => `${inFull(names, from)} to ${inFull(names, to)}`,
  ),
);

export const NAMED_DATE_RULES = [
  rule(pattern`(${WEEKDAY})\.?(?=,? (?:\d|${MONTH}))`, ([, day]) =>
    inFull(WEEKDAYS, day),
  ),
  rule(
    pattern`(?:${DAY}${DASH})?${DAY} (?:of )?(${MONTH})(?:\.(?= \d))?(?:,? (${YEAR}))?`,
    ([, from, to, month, inYear], context) =>
      dayOfMonth(days(from, to), inFull(MONTHS, month), context) +
      (inYear ? year(inYear) : ''),
  ),
  rule(
    pattern`(${MONTH})\.? ${DAY}(?:${DASH}${DAY})?(?:,? (${YEAR}))?`,
    ([, month, from, to, inYear]) =>
      `${inFull(MONTHS, month)} ${days(from, to)}${inYear ? `, ${year(inYear)}` : ''}`,
  ),
  rule(
    pattern`(${MONTH})\.? (${YEAR})`,
    ([, month, inYear]) => `${inFull(MONTHS, month)} ${year(inYear)}`,
  ),
];

export const DATE_RULES = [
  ...fullDateRules((date, context) => sayDay(date, context) + year(date.year)),
  rule(
    /(?<=\b(?:on|by|until|due|from|before|deadline|date|dated|after|starts?|ends?):? )(\d\d?)\/(\d\d?)(?![\d/]| of)/i,
    ([, first, second], context) => {
      const date = dayAndMonth(first, second, context.dayFirst);
      return date && sayDay(date, context);
    },
  ),
  ...NAMED_DATE_RULES,
  rule(/(?<![\d.])'?((?:1\d|20)?\d0)'?s\b/, ([found, decade], { before }) =>
    found.length === 3 && decade < 70 && !DECADE_BEFORE.test(before)
      ? null
      : `${decade.length === 4 ? year(decade) : cardinal(decade)}s`.replace(
          /ys$/,
          'ies',
        ),
  ),
  rule(
    pattern`(?<![\d$,.-])(${YEAR})(?:${DASH}|\/| to )(${YEAR}|\d\d\b)(?!-)`,
    ([, from, to], { after }) =>
      COUNTED.test(after)
        ? null
        : `${year(from)} to ${to.length === 4 ? year(to) : pair(Number(to))}`,
  ),
  timeRule(times => ` ${times.map(sayTime).join(' to ')} `),
];

/** Runs late, once amounts and codes have claimed their figures. */
export const YEAR_RULE = rule(
  pattern`(?<![\d,.])${YEAR}`,
  ([figure], { before, after }) =>
    !COUNTED.test(after) && (YEAR_BEFORE.test(before) || figure > '1900')
      ? ` ${year(figure)} `
      : null,
);
