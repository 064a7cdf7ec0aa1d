// Finds tasks, and who is to do them by when.
import { DEADLINE, DECISION, QUESTION } from './cues.js';

const NAME =
  '阿 ?[A-Z][a-z]+|阿\\p{sc=Han}|[陳李張黃何林吳劉王梁鄭周楊郭曾羅謝](?:先生|小姐|經理|主任|老師|姑娘|生|太)|(?:市場|財務|會計|人事|設計|技術|銷售|行政|工程)[部組]|\\b[A-Z][a-z]+\\b';
const NOT_A_NAME =
  /^(?:We|You|It|They|He|She|That|This|There|What|Who|So|And|But|Then|Also|Okay|Yes|No|Sure|Well|Great|Good|Right|Now|Please|Someone|Everyone|Everything|Nobody)$/;
const VERB =
  '(?:跟進|跟|準備|安排|聯絡|通知|確認|預約|更新|整理|處理|提交|完成|報告|修改|搞掂|搞(?!笑)|交|寫|訂|約|改|搵|問|買|整|做|出|覆|傳|發|寄|打|帶|查|試|影|印| ?(?:send|book|check|confirm|update|email|call|follow|draft|test|fix|review))';
// A deadline or an adverb may stand between a person and what they will do.
const GAP = '[^，。,]{0,12}?';

const DONE_OR_DENIED = new RegExp(
  `已經|(?:上次|上個|尋日|琴日|昨天|舊年|以前|嗰陣|當年)|${VERB}(?:咗|過)(?![^，]*[先就再之])|(?:唔使|唔會|不用|不會|唔|不)(?:負責|${VERB})|\\b(?:already|yesterday|last (?:week|month|year)|won't|will not|no need)\\b`,
  'iu',
);
const HYPOTHETICAL =
  /^[^，]{0,4}(?:如果|假如|譬如|例如)|可能|或者|通常|成日|有時|\b(?:if|maybe|might|usually)\b/iu;
const CERTAIN =
  /(?<![唔不])負責(?![任人囖囉。，])|跟進|\b(?:action item|in charge of|responsible for|follow up|take care of)\b/iu;
const REQUEST = new RegExp(
  `(?:(?<![^，])(?:[咁噉]?(?:麻煩|唔該|請(?!問))|(?:你哋?|大家)?記得)|可唔可以幫|你幫[手我])${GAP}${VERB}|\\b(?:please|can you|could you|remember to|make sure)\\b`,
  'iu',
);
// What follows a person in "阿明聽日交" or "我要喺月底之前寫".
const BY_A_DATE = `[要會]?[喺在]?(?:${DEADLINE.source})(?!.{0,2}[唔不冇先])[^，。]{0,6}?${VERB}`;
const OWN_PROMISE = new RegExp(
  `(?:(?<![^，])(?:等我|由我)(?:嚟|來|去|${VERB})|交[畀俾給]我|我${BY_A_DATE}|我(?![哋們])${GAP}(?:負責|跟進)|我(?![哋們])(?:會|嚟|來)(?:[喺在同]${GAP}|去|幫[你手])?${VERB})|\\bI(?:['’]ll| will| can| am going to)\\b`,
  'u',
);
const INTENTION = new RegExp(
  `${VERB}|\\b(?:will|needs? to|ha(?:ve|s) to|must|should|due)\\b|['’]ll\\b`,
  'iu',
);
const OBLIGATION = new RegExp(
  `(?:要|必須)${VERB}|\\b(?:needs? to|must|is due)\\b`,
  'iu',
);
const ACCEPTANCE = /^(?:好|得|冇問題|可以|收到|明白|OK|Sure|Yes|Will do)/i;

// A date alone is no task: it must be a limit, or come with an obligation.
const isDue = (text, deadline) =>
  (/[前內]$|^(?:by|before)/i.test(deadline) && INTENTION.test(text)) ||
  (OBLIGATION.test(text) && !/^(?:今[日天]|today)$/i.test(deadline));

const ownerPatternsFor = names =>
  [
    `(?:交[畀俾給] ?|(?:麻煩|唔該|請|由) ?(?=${GAP}${VERB}))(${names})`,
    `(${names})[，, ]*(?:你(?:嚟|去|幫[手我]|負責|可唔可以幫|${GAP}之前)|麻煩|唔該|請你|can you|could you|please)`,
    `(${names})(?: (?:will|is going to|needs to|has to|should|is (?:in charge|responsible))\\b|${GAP}(?:負責|跟進)| ?會(?:[喺在同]${GAP}|去)?${VERB})`,
    `(${names})[，, ]*你?${BY_A_DATE}`,
    // Any short name will do when it opens its clause.
    '(?<![^，咁噉由])(?![咁噉由就都]|.{0,2}[我你佢邊係要會]|大家)(\\p{sc=Han}{2,3}?)就?負責',
  ].map(pattern => new RegExp(pattern, 'gu'));

const namedOwner = (text, patterns) =>
  patterns
    .flatMap(pattern => [...text.matchAll(pattern)].map(match => match[1]))
    .find(name => !NOT_A_NAME.test(name));

/** `{sentence, owner?, deadline?}` for each sentence that gives or takes a task. */
export function findActions(sentences) {
  const speakers = new Set(
    sentences.map(({ speaker }) => speaker).filter(Boolean),
  );
  const escaped = [...speakers].map(name =>
    name.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&'),
  );
  const ownerPatterns = ownerPatternsFor([...escaped, NAME].join('|'));

  return sentences.flatMap(sentence => {
    const { text, speaker, index } = sentence;
    const deadline = DEADLINE.exec(text)?.[0];
    const requested = REQUEST.test(text);
    if (
      DONE_OR_DENIED.test(text) ||
      (QUESTION.test(text) && !requested) ||
      sentence.terms.length === 0
    ) {
      return [];
    }
    const named = namedOwner(text, ownerPatterns);
    const promised = OWN_PROMISE.test(text);
    const scheduled = deadline && isDue(text, deadline) && !DECISION.test(text);
    const firm =
      !HYPOTHETICAL.test(text) && (named || promised || requested || scheduled);
    if (!firm && !CERTAIN.test(text)) {
      return [];
    }
    const next = sentences[index + 1];
    const accepted =
      /你|\byou\b/i.test(text) &&
      next?.speaker !== speaker &&
      ACCEPTANCE.test(next?.text);
    const own =
      promised ||
      /我(?![哋們])/.test(text.slice(0, text.search(INTENTION) + 1));
    const owner =
      named ??
      (accepted && !promised ? next.speaker : undefined) ??
      (own && !requested ? speaker : undefined);
    return [{ sentence, owner, deadline }];
  });
}
