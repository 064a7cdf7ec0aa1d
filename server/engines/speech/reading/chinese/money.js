import { currencyName, moneyRules } from '../currencies.js';
import { NUMBER, pattern, rule, valueOf } from '../rules.js';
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
  '人 位 個 件 份 張 次 程 晚 日 天 週 周 月 年 小時 鐘 分鐘 堂 斤 磅 公斤 呎 尺 坪 平方米 杯 盒 包 碗 隻 碟 支 枝 樽 瓶 罐 袋 箱 打 條 粒 對 雙 套 房 本 部 台 間 節 季 克 噸 升 公里',
);

export const MONEY_RULES = [
  rule(/(?<![\w萬万千蚊元] ?)-(?=[A-Z]{0,3}[$¥€£]\d)/, () => '負'),
  rule(pattern`(?<=\d)w(?![A-Za-z]|${words('快充 充電 燈')})`, () => '萬'),
  rule(
    pattern`((?:[A-Z]{0,3}[$¥€£])${NUMBER}[萬万kK]?|${NUMBER}[萬万]?${MEASURE}) ?\/ ?(${PER})`,
    ([, price, per]) => `每${per}${price}`,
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
