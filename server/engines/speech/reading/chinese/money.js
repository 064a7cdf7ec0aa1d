import { currencyName, moneyRules } from '../currencies.js';
import { DASH, NUMBER, pattern, rule, valueOf } from '../rules.js';
import { UNIT, unitName } from '../units.js';
import {
  MEASURE,
  cardinal,
  count,
  rangeWord,
  withName,
  words,
} from './numerals.js';

const MULTIPLIERS = { k: 1e3, m: 1e6, b: 1e9 };
const NAMED_BEFORE = pattern`${words('港幣 港紙 人民幣 台幣 臺幣 美金')}$`;

function nameOf(sign, { language, before }) {
  if (sign !== '$') {
    return currencyName(sign, language);
  }
  if (language === 'yue') {
    return '蚊';
  }
  return language === 'cmn' && !NAMED_BEFORE.test(before) ? '美元' : '元';
}

function sayAmount({ figure, scale = '' }, style) {
  const multiplier = MULTIPLIERS[scale.charAt(0).toLowerCase()];
  return multiplier
    ? cardinal(Math.round(valueOf(figure) * multiplier), style)
    : count(figure.replace(/\.0+$|(?<=\.\d)0+$/, ''), style) + scale;
}

// Prices with ten-cents have forms of their own: 三個半, 五毫, 十二塊五.
function withTenCents(figure, name, style) {
  const [, whole, tenths] = figure.match(/^([\d,]+)\.([1-9])0?$/) ?? [];
  if (!whole || !(name === '蚊' || name === '元')) {
    return null;
  }
  const [dollars, cents] = [count(whole, style), cardinal(tenths, style)];
  if (name === '元') {
    return style.language === 'cmn'
      ? whole === '0'
        ? `${count(tenths, style)}毛`
        : `${dollars}塊${cents}`
      : null;
  }
  if (whole === '0') {
    return `${count(tenths, style)}毫`;
  }
  return valueOf(whole) < 100
    ? `${dollars}個${tenths === '5' ? '半' : cents}`
    : `${dollars}蚊${count(tenths, style)}毫`;
}

function sayMoney({ sign, amounts, typed }, style) {
  const usual = nameOf(sign, style);
  const name = typed && !usual.includes('#') ? typed : usual;
  const [first, second] = amounts;
  const colloquial =
    first && !first.scale && !second && withTenCents(first.figure, name, style);
  return (
    colloquial ||
    withName(
      amounts.map(amount => sayAmount(amount, style)).join(rangeWord(style)),
      name,
      style,
    )
  );
}

const PER = words(
  '人 位 個 件 份 張 次 程 晚 日 天 週 周 月 年 小時 鐘 分鐘 堂 斤 磅 公斤 呎 尺 坪 平方米 杯 盒 包 碗 隻 碟 支 枝 樽 瓶 罐 袋 箱 打 條 粒 對 雙 套 房 本 部 台 間 節 季 克 噸 升 公里 公升 毫升 米 平方呎 立方米 両 兩 安士 片 串 籠 底 客 席 圍 枱 場 局 課 期 戶 股 手 度 秒 個月 星期 個鐘 頁 字 名 組 隊 車 架 卷 排',
);

const ONE_PRICE = String.raw`[A-Z]{0,3}[$¥€£]${NUMBER}[萬万kK]?`;
const PRICE = String.raw`${ONE_PRICE}(?:${DASH}(?:${ONE_PRICE}|${NUMBER}))?(?:起|蚊|元)?`;
const AMOUNT = String.raw`(?:${NUMBER}${DASH})?${NUMBER}(?:[萬万]?${MEASURE}| ?${UNIT})`;
const IS_PRICE = /[$¥€£蚊元]/;
const IS_ONE_UNIT = /(?:km\/hr?|m\/s)$/i;

export const MONEY_RULES = [
  rule(/(?<![\w萬万千蚊元] ?)-(?=[A-Z]{0,3}[$¥€£]\d)/, () => '負'),
  rule(pattern`(?<=\d)w(?![A-Za-z]|${words('快充 充電 燈')})`, () => '萬'),
  // A rate is said from its end: 每位八十蚊.
  rule(
    pattern`(${PRICE}|${AMOUNT}) ?\/ ?(?:(${NUMBER} ?|半)?(${PER})|(${NUMBER} ?)?(${UNIT}))`,
    ([found, amount, many = '', per, manyUnits = '', unit], style) => {
      // 60km/h is one unit, and 5kg/11lb one weight twice.
      if (
        IS_ONE_UNIT.test(found) ||
        (manyUnits && !/^10*\b/.test(manyUnits) && !IS_PRICE.test(amount))
      ) {
        return null;
      }
      const name = per ?? unitName(unit, style.language).replace('#', '');
      const lead = style.before.endsWith('每') ? '' : '每';
      const each = (many || manyUnits).trim().replace(/^1$/, '');
      return `${lead}${/\d/.test(each) ? count(each, style) : each}${name}${amount}`;
    },
  ),
  ...moneyRules(
    {
      scale:
        '[多幾几]?[十百千]?[萬万億亿](?:[多幾几]|\\d(?![\\d,.])千?)?|[千百多幾几](?![謝谢少])|(?:[kKmMB]|bn| ?[mb]illion)(?![A-Za-z])',
      name: `${words('蚊 元 塊錢 塊 港元 港幣 美元 美金 日圓 日元 台幣 人民幣')}(?![旦朗宵])`,
    },
    sayMoney,
  ),
  rule(pattern`(${NUMBER})蚊`, ([, figure], style) =>
    withTenCents(figure, '蚊', style),
  ),
];
