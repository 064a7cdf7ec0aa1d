import { isCantonese, mapClauses } from './clauses.js';
import { withoutFillers } from './fillers.js';
import { GRAMMAR } from './grammar/index.js';
import { lexicon } from './lexicon/index.js';
import { compileRules } from './patterns.js';

export { withoutFillers };

const SPELLINGS = Object.fromEntries(
  '揾搵 俾畀 唻嚟 𡃉㗎 𠺢㗎 𠿪㗎 𠸏嘅 𠻺呀 𠻹添 𡁵緊 嚹喇 啝喎 𡃓喇 𠺝㗎'
    .split(' ')
    .map(pair => [...pair]),
);
const SPELLING = new RegExp(`${Object.keys(SPELLINGS).join('|')}`, 'g');
// 呢 marks a topic, which writing joins to what is said of it.
const TOPIC_PAUSE = /(?<!嘅話|時候|之後)呢，(?=都|亦|就係)/g;
const TOPIC_HAI =
  /(?<!問題|原因|重點|目的|關鍵|意思)呢，係(?=唔能|唔可|冇|不能|[要會想喺好]|可以|需要|容許|進行|完成|正式|已經|依|按)/g;
const TOPIC_JIU =
  /(?<!如果[^。！？]{0,60}|嘅話|時候|之後)呢，?就(?![係嚟快算])/g;
const NEEDLESS_IF = /(?<=如果[^。！？]{1,60})嘅話/g;
const TOPIC_MARK = /呢(?=[，。…⋯！就]|$)/g;
// What follows a final particle is another clause, though no pause was written.
const RUN_ON =
  /([㗎喎囖嘞吖噃啫啩]|(?<=[㗎吖啫])[嘛咋]|喇(?![叭嘛沙])|[呀啊啦](?=[我你佢]))(?![㗎喎囖嘞吖噃啫啩喇啦呀啊嘛嗎咩咋添])(?=\p{L})/gu;
const MA_THAT_ASKS_NOTHING = /(?<=[㗎吖啫喇])嗎/g;
const EMPTIED_CLAUSE = /(^|[，。！？])，+/g;

let applyGrammar = null;

function writeClause(words, ending) {
  const { written } = lexicon();
  applyGrammar ??= compileRules(GRAMMAR);
  return applyGrammar(words, ending)
    .map(({ text, isFinal }) => (isFinal ? text : (written.get(text) ?? text)))
    .join('');
}

/**
 * Spoken Cantonese as standard written Chinese, by rule. Names, titles, figures
 * and words that it does not know stay as they are, and so does any other text.
 */
export function toWritten(text) {
  const spelt = text.replace(SPELLING, variant => SPELLINGS[variant]);
  if (!isCantonese(spelt)) {
    return text;
  }
  const plain = withoutFillers(spelt)
    .replace(TOPIC_JIU, '')
    .replace(TOPIC_HAI, '')
    .replace(TOPIC_PAUSE, '')
    .replace(NEEDLESS_IF, '')
    .replace(TOPIC_MARK, '')
    .replace(MA_THAT_ASKS_NOTHING, '嘛')
    .replace(RUN_ON, '$1，');
  const written = mapClauses(plain, writeClause).replace(EMPTIED_CLAUSE, '$1');
  return /[\p{L}\p{N}]/u.test(written) ? written : text;
}
