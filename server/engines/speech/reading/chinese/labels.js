import { DASH, HAN, pattern, rule } from '../rules.js';
import { UNIT } from '../units.js';
import { cardinal, count, digits, rangeWord, words } from './numerals.js';

// Figures that label something: routes, shares, grades, pages and rates.

const ROUTE = String.raw`[A-Z]{0,2}\d{1,3}[A-Z]?(?![A-Za-z\d%]|[.,:]\d)`;
const ROUTE_BEFORE = pattern`${words('巴 巴士 路線 搭 坐 乘 乘搭 乘坐 轉 轉乘 輕鐵 公車 公交 專線')}[:： ]?$`;
const ROUTE_AFTER = pattern`^(?:[號号]?${words('線 路線 巴士 小巴 專線 綠van 車 特別班次 總站 尾班 頭班')}|[^\d，]{0,3}${words('停駛 改道 繞道 班次 加班 脫班')})`;
const NO_ROUTE_AFTER = pattern`^${words('個 人 名 位 次 條 架 部 輛 蚊 元 米 公里 分 秒 度 年 日 天 層 級 班車')}`;
const hasLetter = pattern`\d{3}(?!${UNIT}|[KMBGPF])[A-Z]`;

const inDigits = text => text.replace(/\d{3,}/g, digits);

export const LABEL_RULES = [
  rule(
    /(?<![\d.*])5(\*\*?)(?!\*| ?\d)/,
    ([, stars]) => `五${'星'.repeat(stars.length)}`,
  ),
  rule(
    /(?<=\b(?:[PH]|[Pp]rime|HIBOR|LPR|SOFR)|利率) ?- ?(?=\d[\d.]{0,5}[%厘])/,
    (_, { before }) =>
      before.endsWith('利率') && !before.endsWith('優惠利率') ? null : '減',
  ),
  rule(
    pattern`(?<![A-Za-z\d])([A-Z])(\d\d?)${DASH}(?=\1\d)`,
    ([, letter, from], style) => letter + from + rangeWord(style),
  ),
  rule(
    pattern`(?<![\d/])(\d{1,4}) ?\/ ?(\d{1,4})(${words('頁 題 集 章')})`,
    ([, which, all, what], style) =>
      style.before.endsWith('第') && Number(which) <= all
        ? `${cardinal(which, style)}${what}，共${count(all, style)}${what}`
        : null,
  ),
  rule(
    /(?<![\d.])(\d{1,6})(?:\.| dot )(HK|SH|SZ|SS|TW)\b/i,
    ([, code, market]) => `${digits(code)}點${market.toUpperCase()}`,
  ),
  rule(
    pattern`(?<=(?:${HAN}|[A-Za-z]) ?\()\d{3,6}(?=\)(?! ?\d{3}))`,
    ([code]) => digits(code),
  ),
  rule(
    pattern`(?<![A-Za-z\d$.,:/-])${ROUTE}(?:[號号]?(?:${words('或者 或 及 同 同埋 和 轉 再轉 定 、 /')})${ROUTE}){0,20}`,
    ([routes], { before, after, language }) =>
      language !== 'cmn' &&
      (hasLetter.test(routes) ||
        (!NO_ROUTE_AFTER.test(after) &&
          (ROUTE_BEFORE.test(before) || ROUTE_AFTER.test(after))))
        ? inDigits(routes).replaceAll('/', '、')
        : null,
  ),
  rule(
    /(?<![A-Za-z\d$.])(\d{1,3}(?:\.\d)?)[Kk](?![A-Za-z])/,
    ([, distance], { before, after }) =>
      /[跑行游踩][咗了完]?$|全程$|南下$|北上$/.test(before) ||
      /^.?(?:跑|[賽赛]|挑[戰战]|[組组]|步行|越野)/.test(after)
        ? `${distance}公里`
        : after.startsWith('金')
          ? `${cardinal(distance, {})}K`
          : null,
  ),
];
