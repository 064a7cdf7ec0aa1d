import { createWordFinder } from '../../wordFinder.js';
import { forEachWord } from '../../words/index.js';
import { ALSO_WRITTEN } from './ambiguous.js';
import { NOUNS, TIMES_AND_PLACES } from './nouns.js';
import { ADJECTIVES, ADVERBS, SMALL_WORDS } from './qualities.js';
import { VERBS } from './verbs.js';

/** Characters that written Chinese does not use. */
export const CANTONESE_ONLY =
  /[嘅咗喺啲嚟佢哋唔冇嘢咁噉嗰乜咩睇攞搵㗎喎囖啱諗瞓嘞啩噃喇啫吖嘥嗌嬲攰嚿]/;

// A run with one of these is split, unless it is a word of either lexicon.
const GRAMMATICAL =
  /[係話食飲講返同仲邊點畀緊住晒埋過個好幾都我你呢先未下吓咪落度到得成]/;
const PLACE = /^[^我你個好].+[街道路邨村灣洲角山島園站區埗塘]$/;
const SPOKEN_COUNT = 2 ** 14;

const TABLES = [
  ['N', NOUNS],
  ['T', TIMES_AND_PLACES],
  ['V', VERBS],
  ['A', ADJECTIVES],
  ['D', ADVERBS],
  ['', SMALL_WORDS],
];
// Kinds that the word list lacks, or takes from a word's other use.
const KINDS = {
  P: '我 你 佢 妳 我哋 你哋 佢哋 我地 你地 佢地 我們 你們 大家 人哋 自己',
  Q: '個 啲 隻 條 張 本 部 架 間 件 份 塊 把 枝 支 杯 碗 碟 樽 盒 包 對 套 班 封 首 粒 嚿 樣 種 位 次 句 篇 幅 層 棟 座 單 餐 場 段 筆 批 類 項 堂 檔',
  V: '係 食 飲 行 企 話 返 入 落 識 知 做 去 買 賣 走 玩 聽 問 叫 寫 讀 學 教 開 打 放 擺 送 借 還 用 試 等 坐 住 要 想 有 洗 着 著 唱 煮 幫 整 搞 拉 推 帶 收 交 出 上 轉 換 改 明 信 驚 使 考 計 播 拍 追 排 搭 提 簽 訂 約 見',
  A: '平 貴 細 大 多 少 快 慢 早 遲 高 矮 長 短 遠 近 熱 難 易 忙 煩 新 舊 重 輕 好 差 正 抵 靜 夜 清楚 重要 簡單 嚴重 開心 辛苦 方便 小心 大聲',
};

const listed = text => text.trim().split(/\s+/);

function build() {
  const counts = new Map();
  const kinds = new Map();
  const standard = new Set();
  const spokenCounts = new Map();
  forEachWord((word, { count, kind, isStandard }) => {
    const isRun =
      !isStandard && (CANTONESE_ONLY.test(word) || GRAMMATICAL.test(word));
    const isWhole = word.length === 1 || !isRun || PLACE.test(word);
    (isWhole ? counts : spokenCounts).set(word, count);
    kinds.set(word, kind);
    if (isStandard) {
      standard.add(word);
    }
  });

  // A word must be likelier than its own characters in a row.
  const total = [...counts.values()].reduce((sum, count) => sum + count);
  const countApart = word =>
    word.length === 1
      ? 0
      : [...word].reduce(
          (count, one) => (count * (counts.get(one) ?? 1)) / total,
          total,
        );

  const written = new Map();
  for (const [kind, table] of TABLES) {
    for (const [spoken, word] of listed(table).map(entry => entry.split(':'))) {
      written.set(spoken, word);
      kinds.set(spoken, kind);
      const count = counts.get(spoken) ?? spokenCounts.get(spoken) ?? 0;
      counts.set(spoken, Math.max(count, SPOKEN_COUNT, 2 * countApart(spoken)));
    }
  }
  for (const [kind, words] of Object.entries(KINDS)) {
    for (const word of listed(words)) {
      kinds.set(word, kind);
      counts.set(word, counts.get(word) ?? SPOKEN_COUNT);
    }
  }
  return {
    findWords: createWordFinder(counts),
    kinds,
    written,
    standard,
    alsoWritten: new Set(listed(ALSO_WRITTEN)),
  };
}

let built = null;

export const lexicon = () => (built ??= build());
