import { readFileSync } from 'node:fs';
import path from 'node:path';

const HAN_WORD = /^\p{Script=Han}{1,4}$/u;
const TYPED_FORMS = Object.fromEntries(
  '爲為 衆眾 啓啟 裡裏 牀床 麪麵 峯峰 羣群 擡抬 僞偽 臺台 溼濕 揾搵 俾畀'
    .split(' ')
    .map(pair => [...pair]),
);

/** `word` in the forms that Hong Kong types. */
export const typed = word =>
  word.replace(/./gu, one => TYPED_FORMS[one] ?? one);

/** The `[word, value]` rows of one of rime-cantonese's files, for words of up to four characters. */
export const rimeRows = (folder, name) =>
  readFileSync(path.join(folder, name), 'utf8')
    .split('\n')
    .map(line => line.split('\t'))
    .filter(([word]) => HAN_WORD.test(word))
    .map(([word, value]) => [typed(word), value]);
