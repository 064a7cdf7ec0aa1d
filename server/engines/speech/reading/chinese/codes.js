import { FLOOR, PHONE, digitGroups, looksLikeRange } from '../notation.js';
import { DASH, pattern, rule } from '../rules.js';
import { MEASURE, cardinal, digits, rangeWord, words } from './numerals.js';

// Figures that name something and are read digit by digit.

const LEAD_IN = String.raw`(?:${words('號碼 號 係 是 為 去 畀 俾 給 我')}|[A-Z :：.#]){0,4}$`;
const PHONE_BEFORE = pattern`(?:${words('電話 手機 手提 熱線 傳真 分機 內線 致電 撥 撥打 打 報警')}|[Tt]el|[Ff]ax|[Cc]all|[Ww]hats[Aa]pp)${LEAD_IN}`;
const CODE_BEFORE = pattern`(?:${words('密碼 驗證碼 編號 號碼 代號 代碼 編碼 單號 房號 房間號 學號 郵編 區號 帳號 賬號 戶口 尾號 車牌 航班 訂單 股票 統編 卡號 台北 臺北 搭 坐 乘坐')}|[Rr]oom|Rm|[Ff]lat|[Cc]ode|PIN|ID)${LEAD_IN}`;
const CODE_AFTER = pattern`^[A-Z]?${words('室 房 號房 號巴士 號小巴 巴士 路公交 路公車 路車 次列車 航班 熱線 報警 大樓 高校 專線 大促 工作制 晚會 連假 地震 事件 事變 急升 急跌 股價')}`;
const COUNT_AFTER = pattern`^[多幾几餘余]?${MEASURE}`;
const NOT_A_COUNT = pattern`^${words('打 轉 分機 就 部門 人工 大家 小姐 本人 下單 地址')}`;

const isCount = ({ after }) =>
  COUNT_AFTER.test(after) && !NOT_A_COUNT.test(after);

// Mainland speakers say 幺 for 1, which is too easily heard as 7.
const dialled = (figure, { language }) =>
  language === 'cmn' ? digits(figure).replaceAll('一', '幺') : digits(figure);

function sayPhone(written, style) {
  const groups = digitGroups(written).flatMap(
    group =>
      group.match(/^(\d{4})(\d{4})$|^(\d{3})(\d{4})(\d{4})$/)?.slice(1) ??
      group,
  );
  return (
    (written.includes('+') ? '加' : '') +
    groups
      .filter(Boolean)
      .map(group => dialled(group, style))
      .join('、')
  );
}

const FLOORS = {
  G: '地下',
  LG: '低層地下',
  UG: '高層地下',
  M: '閣樓',
  B: '地庫',
};

function sayFloor([, level], style) {
  const [, letters, figure] = level.match(/^(\D*)(\d*)$/);
  if (!letters) {
    return `${cardinal(figure, style)}樓`;
  }
  const name =
    style.language !== 'yue' && letters === 'G' ? '地面層' : FLOORS[letters];
  return figure ? `${name}${cardinal(figure, style)}層` : name;
}

export const CODE_RULES = [
  rule(pattern`(?<=\d(?:\/F)?|G\/F)${DASH}(?=\d+\/F)`, (_, style) =>
    rangeWord(style),
  ),
  rule(FLOOR, sayFloor),
  rule(/(?<![A-Za-z\d])(\d\d?)F(?![A-Za-z\d])/, (found, style) =>
    style.language === 'yue' ? null : sayFloor(found, style),
  ),
  rule(/(?<![\d-])7-(?:11|[Ee]leven)(?![\d-])/, (_, style) =>
    isCount(style) || /^[月號号歲岁]/.test(style.after)
      ? null
      : style.language === 'yue'
        ? '七十一'
        : ' seven eleven ',
  ),
  rule(/(?<=\d{4}) ?(?:#|ext\.?) ?(?=\d)/, (_, { language }) =>
    language === 'yue' ? '，內線' : '，分機',
  ),
  rule(pattern`(?<![\d,.])(?:${PHONE})(?![\d%]|[,.]\d)`, ([written], style) => {
    const [from, to] = digitGroups(written);
    const isQuantity =
      !PHONE_BEFORE.test(style.before) &&
      /^[1-9]\d*(?:-\d+)?$/.test(written) &&
      (looksLikeRange(from, to) || (isCount(style) && !(from > to)));
    return isQuantity ? null : sayPhone(written, style);
  }),
  rule(/(?<!\d)\d{3,4} \d{3,4}(?!\d)/, ([written], style) =>
    PHONE_BEFORE.test(style.before) ? sayPhone(written, style) : null,
  ),
  rule(/(?<![\d.])\d+(?:\.\d+){2,}/, ([dotted], style) =>
    dotted
      .split('.')
      .map(part => (part.length > 2 ? digits(part) : cardinal(part, style)))
      .join('點'),
  ),
  rule(/(?<![\d.])\d+(?:-\d+){2,}/, ([dashed]) =>
    digitGroups(dashed).map(digits).join('、'),
  ),
  rule(/(?<!\d|\d[,.:/])\d{2,}(?![\d%]|[,.:/]\d)/, ([figure], style) => {
    if (figure.startsWith('0')) {
      return figure.length > 6 ? sayPhone(figure, style) : digits(figure);
    }
    if (figure.length === 2) {
      return null;
    }
    if (
      CODE_AFTER.test(style.after) ||
      (/[A-Z]$/.test(style.before) && /^[次班]/.test(style.after))
    ) {
      return dialled(figure, style);
    }
    if (isCount(style)) {
      return null;
    }
    if (PHONE_BEFORE.test(style.before)) {
      return sayPhone(figure, style);
    }
    if (CODE_BEFORE.test(style.before) || /[A-Z]-?$/.test(style.before)) {
      return digits(figure);
    }
    return figure.length >= 8 && !figure.endsWith('0000')
      ? sayPhone(figure, style)
      : null;
  }),
];
