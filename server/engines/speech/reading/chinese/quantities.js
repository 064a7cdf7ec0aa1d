import { DASH, HAN, NUMBER, pattern, rule, valueOf } from '../rules.js';
import { UNIT, unitName } from '../units.js';
import {
  MEASURE,
  cardinal,
  count,
  digits,
  fraction,
  rangeWord,
  withName,
  words,
} from './numerals.js';

const MINUS = String.raw`(?<![A-Za-z\d%°)])-`;
const ORDINAL_BEFORE = pattern`(?:${words('第 星期 禮拜 週 周 初 其')}|[\d一二三四五六七八九十]點|第\d+[-~至到、]|[A-Z萬万千百]|(?<![其當当之集抽估打加最])[小中])$`;
// 2座 and 2期 are part of an address, unless what they count follows.
const ORDINAL_AFTER = pattern`^座(?!${words('山 高山 橋 大橋 天橋 大廈 大樓 樓高 住宅 城 建築 塔 島 獎 新 工廈 商廈 廟 雕')})|^期(?!${HAN})|^期${words('住戶 居民 業主 商場 單位 停車場 會所 項目')}|^[座期段棟栋幢][\d一二三四五六七八九十]|^(?:[-~至到、]\d+)?${words('單元 季度 年級 年班 班房 班同學 級地震 級警 期工程 手 分之 星級 次元 次方 人世界 大爺 號 月 樓')}`;
const COUNT_AFTER = pattern`^(?:(?:${DASH}|[至到或、])\d+)?[多幾几]?${MEASURE}`;
const AMOUNT_BEFORE = pattern`${words('價 價格 價錢 費 薪 租 共 賣 減 滿')}[係是為为:：]?$`;
// Narrower, since 2026台北 and 2026屆 are years.
const NO_YEAR_AFTER = pattern`^[多幾几]?${words('個 人 名 位 次 宗 件 張 份 部 間 戶 票 字 頁 蚊 元 塊 萬 億 米 呎 公里 分 點 天')}`;

const isCount = ({ before, after }) =>
  COUNT_AFTER.test(after) &&
  !ORDINAL_AFTER.test(after) &&
  !ORDINAL_BEFORE.test(before);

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

export const RANGE_RULE = rule(
  pattern`(?<=\d[萬万億亿千蚊元歲岁月日號号點点時时年樓楼個个天]?)${DASH}(?=\d)|(?<=[一二三四五六七八九十日號号半分點点])${DASH}(?=[\d一二兩三四五六七八九十日]|${words('星期 禮拜 週 周 下午 下晝 晚上 夜晚')})`,
  (_, style) => rangeWord(style),
);

export const QUANTITY_RULES = [
  rule(
    pattern`(?<![\d.])${NUMBER}(?: ?[-+*/xX×÷] ?${NUMBER}){1,8}(?= ?(?:=|等[於于]))`,
    ([sum]) => sum.replace(/ ?([-+*/xX×]) ?/g, (_, sign) => OPERATORS[sign]),
  ),
  rule(pattern`(?<=\d|\d[cm]?m) ?[*xX×] ?(?=\d)`, () => '乘'),
  rule(
    pattern`(?<![A-Za-z\d])(${NUMBER})(?:[x×]|(?<!\d\d)X(?=${words('變焦 光學 放大 速 快')})|(?<=\.\d)X)(?![A-Za-z])`,
    ([, figure]) => `${figure}倍`,
  ),
  rule(pattern`(?<=${HAN})[xX×](\d+)`, ([, figure]) => `乘${figure}`),
  rule(
    /(?<=\d)\^(\d+)/,
    ([, power], style) => `的${cardinal(power, style)}次方`,
  ),
  rule(/(?<![\d.])(\d)\.?(\d)?(?=折)/, ([found, tens, ones = '']) =>
    found === '10' || tens === '0'
      ? null
      : digits(tens + ones.replace('0', '')),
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
    ([, figure]) => Math.round(valueOf(figure) * 1000),
  ),
  rule(/(?<=\d0)\+(?![\d(])/, () => '多'),
  rule(/(?<=\d[歲岁])\+/, () => '以上'),
  rule(/(?<=[滿满]\d{2,5})-(?=\d+(?![\d歲岁]))/, () => '減'),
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
          fraction(top, bottom, style)
        : null,
  ),
  rule(pattern`${NUMBER}(?::${NUMBER})+`, ([ratio], style) =>
    ratio
      .split(':')
      .map(figure => cardinal(figure, style))
      .join('比'),
  ),
  // Figures that do not rise are no range, bar those of a clock or calendar.
  rule(
    /(?<![\d.,-])(\d{1,3})-(\d{1,3})(?![\d-]|[.,]\d)/,
    ([, first, second], style) => {
      const isRange =
        (Number(first) < Number(second) ||
          /^[點点時时月日萬万千]/.test(style.after)) &&
        !/^(?:[贏赢輸输勝胜]|[擊击][敗败]|不[敵敌])/.test(style.after);
      const joint = /^[號号]/.test(style.after) ? '之' : '比';
      return isRange
        ? null
        : cardinal(first, style) + joint + cardinal(second, style);
    },
  ),
  RANGE_RULE,
  rule(pattern`${MINUS}(?=\d)`, (_, { after }) =>
    /^[\d.]+度/.test(after) ? '零下' : '負',
  ),
  rule(/(?:#|\bNo\.? ?)(\d+)/, ([mark, figure], style) =>
    mark.startsWith('#') ? `${figure}號` : `第${cardinal(figure, style)}`,
  ),
  rule(/(?<!\d)((?:19|20)\d\d)(?![\d,.])/, ([, year], style) =>
    year.endsWith('00') ||
    AMOUNT_BEFORE.test(style.before) ||
    NO_YEAR_AFTER.test(style.after) ||
    !/^(?:19[5-9]|20[0-4])/.test(year)
      ? null
      : digits(year),
  ),
  rule(pattern`${NUMBER}`, ([figure], style) =>
    (isCount(style) ? count : cardinal)(figure, style),
  ),
];
