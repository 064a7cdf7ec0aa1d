// A caption needs only one break in a dozen characters, so it takes the surest:
// punctuation, a pause, a change of script, or the edge of a grammar word. Failing
// those it takes the edge of any word, though a name may look like several.
import { endsInTitle } from '../sentences.js';
import { findWords } from '../words/index.js';
import { textOf } from './words.js';

const COST = {
  asked: -4,
  sentence: -2,
  clause: 0,
  connective: 3,
  grammar: 4,
  space: 4,
  afterChinese: 4.5,
  likely: 8,
  unsure: 12,
};
export const UNSURE_BREAK = COST.likely;

const INSIDE_WORD = 8;
const BESIDE_LONE_CHARACTER = 3;
const PAUSE_SEC = 0.3;
const CONTEXT_WORDS = 3;

const ENDS_SENTENCE = /[。？！?!…][\p{Pe}\p{Pf}"']*$/u;
const ENDS_CLAUSE = /[，、；：,;:.—][\p{Pe}\p{Pf}"']*$/u;
const OPENS = /[\p{Ps}\p{Pi}]$/u;
const CLINGS = /^\s*[\p{Pe}\p{Pf}，。、？！；：…,.?!;:%ー]/u;
const WIDE_END = /[\u2e80-\u{3ffff}]$/u;
const WIDE_START = /^[\u2e80-\u{3ffff}]/u;

const CONNECTIVES =
  '因為|所以|但係|但是|不過|如果|雖然|而且|或者|同埋|跟住|然後|其實|即係|另外|由於|以及|可能|應該|已經|可以|記得|覺得|需要|希望|而家|現在|今日|聽日|琴日|尋日|點解|仲有|仲要|真係|就係|都係';
const STARTS_CLAUSE = new RegExp(`^(?:${CONNECTIVES})`);
const STARTS_PHRASE = /^(?:[喺嗰佢你我冇這]|呢[個啲度條間件次]|一[個啲齊])/;
const ENDS_PHRASE = new RegExp(
  `(?:[嘅咗哋們喇㗎喎囉啩噃嘛喺]|[^目]的|之[後前]|時候|[呢嗰一這那][個啲]|${CONNECTIVES})$`,
);
// These are words of their own more often than not, but 首都 and 成就 exist.
const MAY_START =
  /^[就都係唔會好有同去要咪又亦先再幫俾畀將把是在和不也很乜邊哩]/;
const MAY_END = /[係啲個呢啊呀啦到緊咁噉咪就都又俾畀了是在和]$/;
// Particles and suffixes, which lean on the word before them.
const LEANS_BACK = /^[嘅咗哋們啦喇㗎喎囉啩噃嘛呀啊吖嗎吧的了嚟度確]/;
// Characters that join a grammar word to make another word: 自我, 迷你.
const LEANS_FORWARD = /[自迷忘唔有]$/;

function joined(words, from, to) {
  let text = '';
  for (let i = Math.max(0, from); i < Math.min(words.length, to); i++) {
    text += words[i].w;
  }
  return text;
}

function costInChinese(before, after) {
  if (LEANS_BACK.test(after) || LEANS_FORWARD.test(before)) {
    return COST.unsure + 1;
  }
  if (STARTS_CLAUSE.test(after)) {
    return COST.connective;
  }
  if (STARTS_PHRASE.test(after) || ENDS_PHRASE.test(before)) {
    return after.startsWith('話') ? COST.unsure : COST.grammar;
  }
  const hints = [MAY_START.test(after), MAY_END.test(before)].filter(Boolean);
  return hints.length > 0 ? COST.likely + 2 - hints.length : COST.unsure;
}

/** A short run of English inside Chinese is one term, such as power bank. */
function isInsideTerm(words, index) {
  const near = joined(words, index - CONTEXT_WORDS, index + CONTEXT_WORDS);
  return /\p{Script=Han}/u.test(near);
}

function costOfText(words, index) {
  const before = joined(words, index - CONTEXT_WORDS, index);
  const after = joined(words, index, index + CONTEXT_WORDS);
  const spaced = /^\s/.test(after);
  if (after.startsWith('\n')) {
    return COST.asked;
  }
  const wideBefore = WIDE_END.test(before);
  const wideAfter = WIDE_START.test(after.trimStart());
  if (
    CLINGS.test(after) ||
    OPENS.test(before) ||
    !(spaced || wideBefore || wideAfter)
  ) {
    return Infinity;
  }
  if (endsInTitle(before, after)) {
    return COST.unsure + INSIDE_WORD;
  }
  if (ENDS_SENTENCE.test(before)) {
    return COST.sentence;
  }
  if (ENDS_CLAUSE.test(before)) {
    return COST.clause;
  }
  if (wideBefore && wideAfter) {
    return spaced ? COST.clause : costInChinese(before, after);
  }
  if (wideBefore) {
    // These make one word with what follows: 卡拉OK, 第3, 阿May.
    return /(?:卡拉|第|阿)$/.test(before) ? COST.unsure : COST.afterChinese;
  }
  if (wideAfter) {
    // A number keeps its unit and a letter its word: 3點, T恤.
    return Math.min(
      costInChinese(before, after.trimStart()),
      /[a-z]{3}$/i.test(before) && !LEANS_BACK.test(after.trimStart())
        ? COST.afterChinese + 1
        : COST.unsure,
    );
  }
  return isInsideTerm(words, index) ? COST.unsure + 2 : COST.space;
}

/** The offsets between words, each with whether a lone character is beside it. */
function edgesOf(text) {
  let offset = 0;
  return new Map(
    findWords(text).map((word, i, all) => [
      (offset += word.length),
      word.length === 1 || all[i + 1]?.length === 1,
    ]),
  );
}

/**
 * How bad a break before each word would be: Infinity where none may fall,
 * and UNSURE_BREAK or more where it might cut a word.
 */
export function breakCosts(words) {
  const edges = edgesOf(textOf(words));
  let offset = 0;
  return words.map((word, index) => {
    if (index === 0) {
      return Infinity;
    }
    offset += words[index - 1].w.length;
    const cost =
      costOfText(words, index) + (edges.has(offset) ? 0 : INSIDE_WORD);
    const pause = word.start - words[index - 1].end;
    if (pause >= PAUSE_SEC && cost <= COST.unsure) {
      return Math.min(cost - 1, COST.space + 1);
    }
    // A lone character is often a piece of a word that the list lacks: 行政|區.
    const risk =
      cost >= COST.unsure && edges.get(offset) ? BESIDE_LONE_CHARACTER : 0;
    return cost + risk - Math.max(0, Math.min(pause, PAUSE_SEC));
  });
}

export const endsSentence = word => ENDS_SENTENCE.test(word.w);
