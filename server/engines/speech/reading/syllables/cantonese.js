import { getJyutpingCandidates, getJyutpingList } from 'to-jyutping';
import { toHongKong } from '../../../script/index.js';
import { hasSimplified } from '../script.js';
import { correctCantonese } from './cantoneseCorrections.js';

// Everyday words that ICU's dictionary, which is Mandarin, takes for two.
const WORDS = new Set(
  `我哋 你哋 佢哋 人哋 我地 你地 佢地 呢個 呢啲 呢度 嗰個 嗰啲 嗰度 嗰陣 邊個 邊度 點解 點樣 咁樣 乜嘢 咩事 幾多
  幾時 唔係 唔好 唔使 唔該 唔知 唔會 唔同 而家 依家 聽日 琴日 尋日 頭先 一齊 一啲 有啲 鍾意 中意 返工 放工 返學 屋企
  瞓覺 食飯 飲茶 行街 搞掂 得閒 多謝 同埋 仲有 不過 即係 真係 就係 但係 淨係 定係 朝早 上晝 下晝 夜晚 傾偈 巴士`.split(
    /\s+/,
  ),
);

const readingsOf = text => getJyutpingList(text).map(([, reading]) => reading);

// A few characters, such as 卅 and 瓩, also have a reading of two syllables.
const isOneSyllable = reading => !reading.includes(' ');

const alternatives = character =>
  getJyutpingCandidates(character)[0][1].filter(isOneSyllable);

export const cantonese = {
  alternatives,

  // The dictionary lists a word only if it changes a character's usual reading.
  joins: (a, b) =>
    a.length === 1 &&
    b.length === 1 &&
    (WORDS.has(a + b) ||
      readingsOf(a + b).join() !== [readingsOf(a), readingsOf(b)].join()),

  read(typed) {
    // 发 is 發 or 髮, and 只 is 只 or 隻: the Traditional form settles the reading.
    const text = typed.join('');
    const characters = hasSimplified(text)
      ? Array.from(toHongKong(text))
      : typed;
    const readings = readingsOf(characters.join('')).map((reading, i) =>
      reading && !isOneSyllable(reading)
        ? (alternatives(characters[i])[0] ?? null)
        : reading,
    );
    correctCantonese(characters, readings);
    return readings;
  },
};
