import { dayAndMonth, fullDateRules, timeRule } from '../notation.js';
import { DASH, pattern, rule } from '../rules.js';
import { cardinal, count, digits, rangeWord, words } from './numerals.js';

const SPAN_BEFORE = pattern`${words('有 超過 長達 歷時 距今 足足 將近 逾 活咗 活了 過咗 過了 等咗 等了 上下')}$`;
const SPAN_AFTER = pattern`^[嘅的]?${words('歷史 文化 文明 之久 咁耐 咁多 那麼久')}`;
const YEAR_AFTER = pattern`^(?:\d\d?月|[一二三四五六七八九十]+月|${words('出世 出生 回歸 畢業 度 尾 底 初 頭 嗰陣 嗰年 那年')})`;
const DATE_BEFORE = pattern`${words('日期 喺 於 在 由 從 到 至 截至 截止 生日 定 改 今日 今天 聽日 明天 限期')}[係是為为:：]?$`;
const DATE_AFTER = pattern`^(?: ?\(?${words('星期 禮拜 週 周')}|\([一二三四五六日]\)| ?\d\d?:| ?${words('截止 前 之前 起 開始 至 到 號 日 當日 當天 嗰日 那天 朝早 上晝 下晝 夜晚 早上 上午 下午 晚 放假 開 見 出發 生效 國慶 聖誕 元旦 除夕 開學 開幕 到期 交 出世 出生 生日 回歸 假期 舉行 發售 上映 公布 休息 停 暫停 上堂 上課 考試 測驗 交功課 返 面試 覆診 搬 入伙 結婚 請假 得唔得 得閒 約 去 飛 出糧 派 收 正式 全日 中午 凌晨 當晚 嗰晚 之後 或之前 止 啟用 復課 補課 維修 送貨 取貨')})`;
const COMMON_FRACTION = /^(?:1\/[2-58]|2\/[35]|3\/[458]|4\/5)$/;
const HAS_HAN = /\p{Script=Han}/u;
const PORTION_BEFORE = pattern`${words('佔 約 有 得 剩 剩返 剩低 咗 了 減 加 超過 等於 不足 不到 唔夠 只 近 達 逾 的 嘅 分 評分 進度 機會 機率 = + × 畀 給 攞')}[係是為为:： ]?$`;
const PORTION_AFTER = pattern`^[嘅的]?${words('分 杯 茶匙 湯匙 匙 碗 個 人 斤 磅 吋 寸 以上 以下 左右 份 包 粒 片 隻 條 塊 支 罐 市民 學生 受訪 機會 面積 價 拍')}`;
const SCORE_BEFORE = pattern`${words('比分 比數 比例 比率 贏 輸 勝 負 賽果')}[係是為为咗了 :：]?$`;
const SCORE_AFTER = pattern`^[嘅的]?${words('比例 比分 比數 贏 輸 勝 擊敗 戰勝 險勝 不敵 領先 落後')}`;
const DAY_PERIOD = pattern`${words('朝早 上晝 下晝 晏晝 晚 晚黑 凌晨 半夜 早上 上午 中午 下午 晚上 朝')}$`;

// Small hours, morning, noon, afternoon, evening.
const PERIODS = {
  yue: ['凌晨', '朝早', '中午', '下晝', '夜晚'],
  cmn: ['凌晨', '上午', '中午', '下午', '晚上'],
};

function periodOf({ hour, halfDay }, { language }) {
  const ofDay = (hour % 12) + (halfDay === 'p' ? 12 : 0);
  const period = [5, 12, 13, 18, 24].findIndex(until => ofDay < until);
  return (PERIODS[language] ?? PERIODS.cmn)[period];
}

const sixtieths = (value, style) =>
  (value > 0 && value < 10 ? '零' : '') + cardinal(value, style);

function sayTime(time, style) {
  const { hour, minute, second } = time;
  const hasPeriod = DAY_PERIOD.test(style.before);
  // Cantonese has no 24-hour clock in speech.
  const isFolded =
    hour > 12 && hour < 24 && (style.language === 'yue' || hasPeriod);
  const halfDay = isFolded ? 'p' : time.halfDay;
  const period =
    halfDay && !hasPeriod ? periodOf({ hour, halfDay }, style) : '';
  const lead = `${period}${count(halfDay && hour > 12 ? hour - 12 : hour, style)}點`;
  if (second) {
    return `${lead}${sixtieths(minute, style)}分${sixtieths(second, style)}秒`;
  }
  if (minute === 0 || (minute === 30 && (halfDay || (hour && hour <= 12)))) {
    return minute ? `${lead}半` : lead;
  }
  return `${lead}${sixtieths(minute, style)}分`;
}

function sayTimes([from, to], style) {
  if (!to) {
    return sayTime(from, style);
  }
  // In 10:30-11am, the half of the day covers both.
  const shares = !from.halfDay && from.hour % 12 <= to.hour % 12;
  const first = sayTime(
    shares ? { ...from, halfDay: to.halfDay } : from,
    style,
  );
  const second = sayTime(to, { ...style, before: '' });
  const isSamePeriod =
    (style.before + first).includes(second.slice(0, 2)) &&
    DAY_PERIOD.test(second.slice(0, 2));
  return first + rangeWord(style) + second.slice(isSamePeriod ? 2 : 0);
}

export const sayDay = ({ month, day }, style) =>
  `${cardinal(month, style)}月${cardinal(day, style)}` +
  (/^[日號号]/.test(style.after) ? '' : style.language === 'yue' ? '號' : '日');

function isCalendarYear(figure, { before, after }) {
  if (figure.length === 2) {
    return figure.startsWith('0') || YEAR_AFTER.test(after);
  }
  if (/(?:公元前?|西元前?)$/.test(before)) {
    return true;
  }
  const isSpan =
    SPAN_AFTER.test(after) ||
    (figure.endsWith('000') && /^[前後后多]/.test(after)) ||
    (figure.endsWith('00') && SPAN_BEFORE.test(before));
  return figure.length === 4 && figure > '1000' && figure < '2200' && !isSpan;
}

const HOURS_BEFORE = pattern`(?:${words('時間 時段 營業 開放 辦公 服務 返 更 每日 每天 假期 平日')}|(?:星期|[週周至])[一二三四五六日])[:： )]{0,2}$`;
const FOUR_DIGIT_TIME = String.raw`([01]\d|2[0-4])([0-5][05]|[25]9)`;

const DURATION_BEFORE = pattern`${words('成績 紀錄 用時 需時 片長 長 馬 跑出 造出 以')}[係是為为 :：]?$`;

export const DATE_RULES = [
  rule(
    /(?<![\d:])(\d\d?):([0-5]\d):([0-5]\d)(?!\d)/,
    ([, hours, minutes, seconds], { before }) =>
      DURATION_BEFORE.test(before)
        ? `${Number(hours)}小時${Number(minutes)}分${Number(seconds)}秒`
        : null,
  ),
  rule(
    pattern`(?<![\d$-])${FOUR_DIGIT_TIME}(${DASH}|至|到)${FOUR_DIGIT_TIME}(?![\d年蚊元人呎個-])`,
    ([found, hour, minute, joint, toHour, toMinute], { before }) =>
      HOURS_BEFORE.test(before) ||
      found.startsWith('0') ||
      (hour < 19 && `${minute}${toMinute}`.includes('30'))
        ? `${hour}:${minute}${joint}${toHour}:${toMinute}`
        : null,
  ),
  rule(/(?<=[\d日號号]) ?\(([一二三四五六日])\)/, ([, weekday], { before }) =>
    /[月/.-]\d\d?[日號号]?$/.test(before) ? ` 星期${weekday}` : null,
  ),
  rule(
    /(?<![\d/.-])(\d\d?)-(\d\d?)\/(1[0-2]|[1-9])(?![\d/])/,
    ([, from, to, month], { dayFirst }) =>
      dayFirst && Number(from) < to && to <= 31
        ? `${month}月${from}至${to}號`
        : null,
  ),
  ...fullDateRules(
    (date, style) => `${digits(date.year)}年${sayDay(date, style)}`,
  ),
  rule(
    /(?<![\d./])(1[01]\d)([/.])(\d\d?)\2(\d\d?)(?![\d/]|\.\d)/,
    ([, year, , month, day], style) =>
      style.language === 'cmn-TW' && month <= 12 && day <= 31
        ? `${cardinal(year, style)}年${sayDay({ month, day }, style)}`
        : null,
  ),
  rule(
    /(?<![\d/])(?:(0?[1-9]|1[0-2])\/(20\d\d)|(20\d\d)\/(0?[1-9]|1[0-2]))(?![\d/年學学財财球賽赛])/,
    ([, month, year, yearFirst, monthLast], style) =>
      `${digits(year ?? yearFirst)}年${cardinal(month ?? monthLast, style)}月`,
  ),
  rule(
    /(?<![\d/])((?:19|20)\d\d)[/-]((?:19|20)?\d\d)(?=[學学財财]?年|[球賽赛]季)/,
    ([, from, to], style) => digits(from) + rangeWord(style) + digits(to),
  ),
  rule(
    pattern`(?<![\d$])((?:1[5-9]|20)\d\d)(${DASH}|至|到)((?:1[5-9]|20)\d\d)(?![\d,.])`,
    ([, from, joint, to], style) =>
      style.after.startsWith('年') || !(from.endsWith('0') && to.endsWith('00'))
        ? digits(from) +
          (/[至到]/.test(joint) ? joint : rangeWord(style)) +
          digits(to)
        : null,
  ),
  rule(/(?<![\d,.]|民[國国])(\d{2,4})年/, ([, figure], style) =>
    isCalendarYear(figure, style) ? `${digits(figure)}年` : null,
  ),
  rule(
    pattern`(?<![\d/])(\d\d?)\/(\d\d?)${DASH}(\d\d?)\/(\d\d?)(?![\d/])`,
    ([, a, b, c, d], style) => {
      const from = dayAndMonth(a, b, style.dayFirst);
      const to = dayAndMonth(c, d, style.dayFirst);
      return (
        from && to && sayDay(from, style) + rangeWord(style) + sayDay(to, style)
      );
    },
  ),
  rule(
    pattern`(?<![\d/.])\d\d?\/\d\d?(?:(?:${words('、 ， , 及 同 和 或 & 至 到')}) ?\d\d?\/\d\d?(?![\d/])){1,30}`,
    ([list], style) => {
      const dates = list.match(/\d+\/\d+/g);
      const dateOf = one => dayAndMonth(...one.split('/'), style.dayFirst);
      return dates.every(dateOf) &&
        !dates.every(one => COMMON_FRACTION.test(one))
        ? list.replace(/\d+\/\d+/g, one => sayDay(dateOf(one), style))
        : null;
    },
  ),
  rule(/(?<![\d/.])(\d\d?)\/(\d\d?)(?![\d/])/, ([found, a, b], style) => {
    const isDate =
      DATE_BEFORE.test(style.before) ||
      DATE_AFTER.test(style.after) ||
      /^0|\/0/.test(found) ||
      ((Number(a) > 12 || Number(a) >= b) && found !== '24/7') ||
      (!style.dayFirst && Number(b) > 20) ||
      (!COMMON_FRACTION.test(found) &&
        found !== '24/7' &&
        !PORTION_BEFORE.test(style.before) &&
        HAS_HAN.test(style.before + style.after));
    const date = dayAndMonth(a, b, style.dayFirst);
    return isDate && date && !PORTION_AFTER.test(style.after)
      ? sayDay(date, style)
      : null;
  }),
  rule(
    pattern`(?<![\d.$¥])(\d\d?)\.(\d\d?)(?=${words('截止 放假 假期 當天 當日')}| 星期)`,
    ([, a, b], style) => {
      const date = dayAndMonth(a, b, style.dayFirst);
      return date && sayDay(date, style);
    },
  ),
  rule(
    pattern`(?<=月)(\d\d?)(?:([日號号]?)(?:${DASH}|([至到]))(\d\d?))?(?=[日號号])`,
    ([, from, word, joint, to], style) =>
      cardinal(from, style) +
      (to ? word + (joint ?? rangeWord(style)) + cardinal(to, style) : ''),
  ),
  rule(/(?<!\d)0(\d)(?=月)/, ([, month], style) => cardinal(month, style)),
  rule(/(?<!\d)([06-9]0)(?=[後后])/, ([, decade], style) =>
    style.language === 'yue' && decade !== '00' ? null : digits(decade),
  ),

  rule(
    /(?<!\d ?)\b([AP]M) ?(\d\d?:\d\d)/i,
    ([, halfDay, time]) => time + halfDay,
  ),
  timeRule((times, style) =>
    SCORE_BEFORE.test(style.before) || SCORE_AFTER.test(style.after)
      ? null
      : sayTimes(times, style)
          .replace(/分$/, style.after.startsWith('分') ? '' : '分')
          .replace(/半$/, style.after.startsWith('分') ? '三十' : '半'),
  ),
  rule(
    /(?<=[\d一二兩两三四五六七八九十][點点時时])([0-5]?\d)(?=分(?![鐘钟]))/,
    ([, minute], style) =>
      minute.length === 2
        ? sixtieths(Number(minute), style)
        : cardinal(minute, style),
  ),
];
