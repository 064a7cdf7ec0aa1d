import nzh from 'nzh/hk';
import { anyOf } from '../rules.js';
import { inBothScripts } from '../script.js';

const DIGITS = '零一二三四五六七八九';
const LONGEST_QUANTITY = 16;

/** An alternation of Traditional words, parted by spaces, that matches either script. */
export const words = list => anyOf(inBothScripts(list));

export const digits = figure =>
  figure.replace(/\D/g, '').replace(/\d/g, digit => DIGITS[digit]);

/** A figure as a number: 2 is 二. */
export function cardinal(figure, { language }) {
  const [whole, decimals] = String(figure).replaceAll(',', '').split('.');
  if (whole.length > LONGEST_QUANTITY) {
    return digits(whole) + (decimals ? `點${digits(decimals)}` : '');
  }
  const said = nzh
    .encodeS(whole.replace(/^0+(?=\d)/, ''))
    .replace(
      language === 'yue' ? /^二(?=[千萬億])/ : /^二(?=[百萬億])|二(?=千)/g,
      '兩',
    );
  return decimals ? `${said}點${digits(decimals)}` : said;
}

/** A figure that counts something: 2 is 兩. */
export const count = (figure, style) =>
  String(figure) === '2' ? '兩' : cardinal(figure, style);

export const fraction = (top, bottom, style) =>
  `${cardinal(bottom, style).replace(/^一(?=[百千萬]$)/, '')}分之${cardinal(top, style)}`;

export const rangeWord = ({ language }) => (language === 'yue' ? '至' : '到');

const TYPED_ALREADY = {
  攝氏: /[攝摄]氏$/,
  華氏: /[華华]氏$/,
  每小時: /(?:[時时]速|每小[時时])[係是為为達达約约]?$/,
  新台幣: /[台臺][幣币]$/,
  人民幣: /人民[幣币]$/,
};

/** Puts an amount where a name such as 攝氏#度 wants it, and does not repeat a typed 攝氏. */
export function withName(amount, name, { before }) {
  const [lead, tail] = name.includes('#') ? name.split('#') : ['', name];
  return (TYPED_ALREADY[lead]?.test(before) ? '' : lead) + amount + tail;
}

/** Words that follow a count. */
export const MEASURE = words(`
  個 位 名 人 隻 條 張 本 件 間 部 架 台 臺 輛 艘 座 棟 幢 層 套 對 雙 份 杯 碗 碟 盤 樽 瓶 罐 盒 包 袋
  箱 桶 支 枝 把 塊 片 粒 顆 棵 朵 頭 匹 封 首 篇 頁 段 句 字 行 排 列 組 隊 批 群 班 堂 節 課 科 場 局
  次 回 趟 遍 轉 餐 頓 晚 夜 天 日 週 周 星期 禮拜 年 季 載 代 歲 小時 鐘 分 秒 刻 點 倍 成 度 級 種 類
  款 樣 項 宗 單 筆 則 道 味 口 手 步 圈 站 程 票 席 戶 家 所 房 廳 床 門 幅 卷 冊 集 章 輪 屆 期 任
  嚿 舊 啖 嘢 兜 籠 底 打 紮 串 抽 疊 沓 堆 滴 匙 茶匙 湯匙 格 樖 棟 鋪 球 吓 下 聲 眼 邊 面 方 地 國 岸 者
  蚊 元 圓 毫 毛 角 仙 港元 港幣 美元 美金 歐元 英鎊 日圓 日元 萬 億 千 百 斤 磅 噸 克 公 米 厘米
  毫米 里 哩 呎 吋 尺 寸 碼 英 平方 立方 升 毫升 坪 畝 瓦 安士 根 枚 隻 副 具 尾 株 束 處 題 針 劑 星
  大 小 男 女 子 勝 負 和局 金 銀 銅 死 傷 工作 學期 學年 世紀 夥 伙 卡 胎 核 色
  厘 set part pair pack round`);
