import { DASH, HAN, NUMBER, pattern, rule, valueOf } from '../rules.js';
import { UNIT, unitName } from '../units.js';
import {
  MEASURE,
  cardinal,
  count,
  digits,
  rangeWord,
  withName,
  words,
} from './numerals.js';

const MINUS = String.raw`(?<![A-Za-z\d%°)])-`;
const ORDINAL_BEFORE = pattern`(?:${words('第 星期 禮拜 週 周 初 其')}|[\d一二三四五六七八九十]點|第\d+[-~至到、])$`;
// 2座 and 2期 with nothing counted after them are part of an address.
const ORDINAL_AFTER = pattern`^[座期](?!${HAN})|^${words('年級 年班 班房 班同學 級地震 級警 期工程 手 分之 星級 次元 次方 人世界 大爺 號 月 樓')}`;
const COUNT_AFTER = pattern`^(?:(?:${DASH}|[至到或、])\d+)?[多幾几]?${MEASURE}`;

const isCount = ({ before, after }) =>
  COUNT_AFTER.test(after) &&
  !ORDINAL_AFTER.test(after) &&
  !ORDINAL_BEFORE.test(before) &&
  // 一萬二千, 三千二百.
  !(/[萬万千]$/.test(before) && /^[千百]/.test(after));

function sayMeasured(
  [, minus, from, fromUnit, joint, toMinus, to, unit],
  style,
) {
  const name = unitName(unit, style.language);
  const isTemperature = unit.startsWith('°');
  const say = (sign, figure) =>
    (sign && isTemperature ? '零下' : '') +
    (name.endsWith('之#') ? cardinal : count)(figure, style);
  const named = (sign, amount, unitSign) =>
    (sign && !isTemperature ? '負' : '') +
    withName(amount, unitName(unitSign, style.language), style);
  if (!from) {
    return named(toMinus, say(toMinus, to), unit);
  }
  const until = /[至到]/.test(joint) ? joint : rangeWord(style);
  return (fromUnit && fromUnit !== unit) || name.endsWith('之#')
    ? named(minus, say(minus, from), fromUnit ?? unit) +
        until +
        named(toMinus, say(toMinus, to), unit)
    : named(minus, say(minus, from) + until + say(toMinus, to), unit);
}

const OPERATORS = {
  '+': '加',
  '-': '減',
  '*': '乘',
  x: '乘',
  X: '乘',
  '×': '乘',
  '/': '除以',
};

export const QUANTITY_RULES = [
  rule(
    pattern`(?<![\d.])${NUMBER}(?: ?[-+*/xX×÷] ?${NUMBER}){1,8}(?= ?(?:=|等[於于]))`,
    ([sum]) => sum.replace(/ ?([-+*/xX×]) ?/g, (_, sign) => OPERATORS[sign]),
  ),
  rule(pattern`(?<=\d|\d[cm]?m) ?[*xX×] ?(?=\d)`, () => '乘'),
  rule(
    pattern`(?<![A-Za-z\d])(${NUMBER})[xX×](?![A-Za-z])`,
    ([, figure]) => `${figure}倍`,
  ),
  rule(pattern`(?<=${HAN})[xX×](\d+)`, ([, figure]) => `乘${figure}`),
  rule(
    /(?<=\d)\^(\d+)/,
    ([, power], style) => `的${cardinal(power, style)}次方`,
  ),
  rule(/(?<![\d.])(\d)\.?(\d)?(?=折)/, ([found, tens, ones = '']) =>
    found === '10' ? null : digits(tens + ones.replace('0', '')),
  ),
  rule(
    pattern`(?:(${MINUS})?(${NUMBER})(?: ?(${UNIT}))?(${DASH}|至|到))?(${MINUS})?(${NUMBER}) ?(${UNIT})`,
    (found, style) =>
      // 5L班 and 2V室 are names.
      /^[A-Z]$/.test(found[7]) && /^[班室座]/.test(style.after)
        ? null
        : sayMeasured(found, style),
  ),
  rule(pattern`\/(${UNIT})`, ([, unit], { language, before }) =>
    /[A-Za-z]$/.test(before)
      ? null
      : `每${unitName(unit, language).replace('#', '')}`,
  ),
  rule(
    pattern`(?<![A-Za-z])(${NUMBER})(?:k|(?<![^\d][48]|^[48])K)(?![A-Za-z])`,
    ([, figure], style) => cardinal(Math.round(valueOf(figure) * 1000), style),
  ),
  rule(/(?<=\d0)\+(?![\d(])/, () => '多'),
  rule(
    /(?<![\d/])([\d.]{1,5})\/(\d{1,3})分(?!之)/,
    ([, score, most]) => `${score}分，滿分${most}分`,
  ),
  rule(/(?<!\d)24\/7(?!\d)/, () => ' twenty four seven '),
  rule(
    /(?<![\d/.])(?:(\d+) )?(\d+)\/(\d+)(?![\d/]|\.\d)/,
    ([, whole, top, bottom], style) =>
      Number(top) < Number(bottom)
        ? (whole ? `${cardinal(whole, style)}又` : '') +
          `${cardinal(bottom, style).replace(/^一(?=[百千萬]$)/, '')}分之${cardinal(top, style)}`
        : null,
  ),
  rule(pattern`${NUMBER}(?::${NUMBER})+`, ([ratio], style) =>
    ratio
      .split(':')
      .map(figure => cardinal(figure, style))
      .join('比'),
  ),
  rule(/(?<![\d-])(\d\d?)-(\d\d?)(?![\d-])/, ([, home, away], style) =>
    (Number(home) >= Number(away) && !COUNT_AFTER.test(style.after)) ||
    /^(?:[贏赢輸输勝胜]|[擊击][敗败]|不[敵敌])/.test(style.after)
      ? `${cardinal(home, style)}比${cardinal(away, style)}`
      : null,
  ),
  rule(
    pattern`(?<=\d[萬万億亿千蚊元歲岁月日號号點点時时年樓楼個个天]?)${DASH}(?=\d)|(?<=[一二三四五六七八九十日號号半分點点])${DASH}(?=[\d一二兩三四五六七八九十]|${words('星期 禮拜 週 周 下午 下晝 晚上 夜晚')})`,
    (_, style) => rangeWord(style),
  ),
  rule(pattern`${MINUS}(?=\d)`, (_, { after }) =>
    /^[\d.]+度/.test(after) ? '零下' : '負',
  ),
  rule(/(?:#|\bNo\.? ?)(\d+)/, ([mark, figure], style) =>
    mark.startsWith('#') ? `${figure}號` : `第${cardinal(figure, style)}`,
  ),
  rule(/(?<!\d)((?:19|20)\d\d)(?![\d,.])/, ([, year], style) =>
    year.endsWith('0') || isCount(style) || !/^(?:19[5-9]|20[0-4])/.test(year)
      ? null
      : digits(year),
  ),
  rule(pattern`${NUMBER}`, ([figure], style) =>
    (isCount(style) ? count : cardinal)(figure, style),
  ),
];
