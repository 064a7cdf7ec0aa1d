// Reads what code can read of the person's request. A small model does the opposite of
// a "don't" as often as not, so leaving out and keeping in are not left to it.
import { normalised } from '../../../core/normalised.js';
import { toHongKong } from '../script/index.js';
import { DEADLINE, DECISION, FIGURE, MONEY } from './cues.js';
import { termsOf } from './terms.js';

// A request for one of these kinds matches across languages.
const KINDS = [
  [/\b(?:budget|costs?|prices?|money)\b|預算|價錢|金額|費用|成本|錢/i, MONEY],
  [/\b(?:numbers|figures)\b|數字|數據/i, FIGURE],
  [/\b(?:deadlines?|dates?)\b|期限|限期|日期|死線/i, DEADLINE],
  [/\bdecisions?\b|決定|決議/i, DECISION],
];
const LANGUAGE_NAMES = {
  'zh-Hans': '簡體(?:中文|字)?|simplified(?: chinese)?',
  'zh-Hant': '繁體(?:中文|字)?|中文|書面語|(?:traditional )?chinese',
  yue: '廣東話|粵語|口語|cantonese',
  en: '英[文語]|english',
  ja: '日[文語]|japanese',
  ko: '韓[文語]|korean',
  fr: '法[文語]|french',
  de: '德[文語]|german',
  es: '西班牙[文語]|spanish',
  id: '印尼[文語]|indonesian',
  th: '泰[文語]|thai',
  vi: '越南[文語]|vietnamese',
};
// "In English" asks for a language, and "the English exam" does not.
const LANGUAGE_ASKS = Object.entries(LANGUAGE_NAMES).map(([id, name]) => [
  id,
  new RegExp(
    `(?:用|以|翻?譯[成做為]?|[轉寫][成做為]|\\b(?:in|into|to|use) ) ?(?:${name})(?:寫|作答|回答)?|^(?:要|請)?(?:${name})(?:版本?|摘要| version| summary| only| please|$)`,
    'i',
  ),
]);
const OWNERS = /\b(?:owners?|assignees?|responsible)\b|負責人?/i;
const ONLY = /\b(?:only|just)\b|只|淨係|僅/i;
const NOT =
  "\\b(?:don['’]?t|do not|never|not|no)\\b|唔[好要使洗]|不[要用必可]|^請?[別咪]";
const LEAVE =
  '\\b(?:without|skip|omit|exclude|ignore|except|leave out|forget|miss|drop)\\b|略過|忽略|省略|跳過|刪[去走除]|除[咗了]|遺?漏[咗了掉]?|忘記|唔記得';
const KEEP = new RegExp(
  `(?:${NOT}) ?(?:${LEAVE})|\\b(?:include|mention|remember)\\b|記得|一定要|包括|提[及到埋]`,
  'i',
);
const DOUBLE_NEGATIVE = new RegExp(`(?:${NOT}) ?(?:${LEAVE})`, 'i');
const WITHOUT = new RegExp(`${NOT}|${LEAVE}`, 'i');
const SHORTER =
  /\b(?:short\w*|brief\w*|concise|too long)\b|簡短|精簡|短[啲些]|(?:太|咁)長/i;
const LONGER = /\b(?:detail\w*|longer)\b|詳細|詳盡/i;
const COUNT =
  /(\d{1,2}|[一兩三四五六七八九十]|\b(?:one|two|three|four|five))\s*(?:點|項|句|條|個(?:重點|要點|問題)|(?:key )?(?:points?|bullets?|sentences?|items?|highlights?|questions?|lines?))/i;
const NUMBER_WORDS = { one: 1, two: 2, three: 3, four: 4, five: 5 };
const INSTRUCTION =
  /\b(?:please|focus|summar\w+|mention|include|said|says|keep|make|list|points?|tasks?)\b|請|集中|重點|關於|有關|內容|部分|列出|提[及到]?|摘要|總結|工作|事項/gi;

function countIn(text) {
  const word = COUNT.exec(text)?.[1].toLowerCase();
  return (
    word &&
    (Number(word) ||
      NUMBER_WORDS[word] ||
      '一兩三四五六七八九十'.indexOf(word) + 1)
  );
}

function intentOf(clause) {
  if (WITHOUT.test(clause) && !DOUBLE_NEGATIVE.test(clause)) {
    return 'omit';
  }
  if (ONLY.test(clause)) {
    return 'only';
  }
  return KEEP.test(clause) ? 'keep' : 'favour';
}

const subjectOf = clause =>
  [
    DOUBLE_NEGATIVE,
    OWNERS,
    ONLY,
    WITHOUT,
    KEEP,
    SHORTER,
    LONGER,
    COUNT,
    INSTRUCTION,
  ]
    .reduce((text, known) => text.replace(known, ' '), clause)
    .trim();

/**
 * `{language?, ownersOnly, size(usual), clauses}`. A clause is `{text, subject, intent}`,
 * and intends to `omit`, `keep`, `favour` or have `only` its subject.
 */
export function readRequest(typed) {
  const request = toHongKong(normalised(typed, 'NFKC'));
  let language;
  const clauses = request
    .split(/[,.;。\n]|\bbut\b|\band (?=do|skip|omit|leave)|但係?|不過/)
    .map(part => {
      const clause = part.trim();
      const [id, asks] =
        LANGUAGE_ASKS.find(([, ask]) => ask.test(clause)) ?? [];
      if (id && !WITHOUT.test(clause.slice(0, clause.search(asks)))) {
        language = id;
        return clause.replace(asks, '').trim();
      }
      return clause;
    })
    .filter(text => /[\p{L}\p{N}]/u.test(text))
    .map(text => ({ text, subject: subjectOf(text), intent: intentOf(text) }));
  const isLonger = ({ text }) => LONGER.test(text);
  const scale = clauses.some(isLonger)
    ? clauses.find(isLonger).intent === 'omit'
      ? 0.5
      : 2
    : SHORTER.test(request)
      ? 0.5
      : 1;
  return {
    language,
    clauses,
    ownersOnly: OWNERS.test(request) && ONLY.test(request),
    size: usual => countIn(request) || Math.ceil(usual * scale),
  };
}

/** A test for the sentences, or points, that speak of `subject`. */
function testFor(subject, speakers) {
  const named = speakers.filter(name =>
    subject.toLowerCase().includes(name.toLowerCase()),
  );
  const terms = new Set(
    termsOf(named.reduce((text, name) => text.replace(name, ' '), subject)),
  );
  const kinds = KINDS.filter(([asked]) => asked.test(subject));
  return sentence =>
    named.some(
      name => sentence.speaker === name || sentence.text.includes(name),
    ) ||
    sentence.terms.some(term => terms.has(term)) ||
    kinds.some(([, cue]) => cue.test(sentence.text));
}

/** Tests for sentences and points. `found` lists the clauses whose subject was spoken of. */
export function steerBy(clauses, sentences, speakers) {
  const found = clauses
    .map(clause => ({ ...clause, test: testFor(clause.subject, speakers) }))
    .filter(({ test }) => sentences.some(test));
  const meets = (sentence, ...intents) =>
    found.some(
      ({ intent, test }) => intents.includes(intent) && test(sentence),
    );
  const isExclusive = found.some(({ intent }) => intent === 'only');
  const wanted = sentence => meets(sentence, 'only', 'keep', 'favour');
  const unwanted = sentence => meets(sentence, 'omit');
  return {
    found,
    wanted,
    unwanted,
    allowed: sentence =>
      !unwanted(sentence) && (!isExclusive || wanted(sentence)),
  };
}
