import { createWordFinder } from '../../../../../core/wordFinder.js';

const VARIANTS = new Map(
  `爲為 裡裏 説說 衆眾 啓啟 牀床 羣群 峯峰 綫線 麪麵 衞衛 户戶 温溫 揾搵 臺台 檯枱 汙污 鉤鈎 脣唇 僞偽 竈灶 糉粽
  癡痴 祕秘 閲閱 脱脫 税稅 悦悅 鋭銳 卧臥 兑兌 敍敘 豔艷 麽麼 眞真 鷄雞 葱蔥 鍾鐘 𡃉㗎 俾畀 着著`
    .split(/\s+/)
    .map(pair => [...pair]),
);

/** The one form under which a character with several is listed. */
export const listedForm = character => VARIANTS.get(character) ?? character;

const SYLLABLE = /[a-z]+\d/g;

/**
 * Words with their counts, parts of speech and readings. A row is
 * `word, count, part of speech, readings`, parted by tabs. A character lists all
 * its readings, the usual one first; a word lists none if each of its characters
 * takes the usual one.
 */
export function createLexicon(rows) {
  const counts = new Map();
  const tags = new Map();
  const readings = new Map();
  for (const row of rows) {
    const [word, count, tag, said] = row.split('\t');
    counts.set(word, Number(count));
    if (tag) {
      tags.set(word, tag);
    }
    if (said) {
      readings.set(word, said);
    }
  }
  const readingsOf = character =>
    readings.get(character)?.match(SYLLABLE) ?? [];
  return {
    counts,
    findWords: createWordFinder(counts),
    tagOf: word => tags.get(word),
    readingsOf,
    /** A reading, or null, for each of a word's characters. */
    read(word) {
      const characters = Array.from(word);
      return characters.length > 1 && readings.has(word)
        ? readings.get(word).match(SYLLABLE)
        : characters.map(character => readingsOf(character)[0] ?? null);
    },
  };
}
