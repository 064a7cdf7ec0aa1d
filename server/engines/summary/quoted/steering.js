// Reads the person's request. Without a language model, only its words can be used.
import { toHongKong } from '../../script/index.js';
import { DEADLINE, DECISION, FIGURE, MONEY } from './cues.js';
import { termsOf } from './terms.js';

// A request for one of these kinds matches across languages.
const KINDS = [
  [/\b(?:budget|costs?|prices?|money)\b|預算|價錢|金額|費用|成本|錢/i, MONEY],
  [/\b(?:numbers|figures)\b|數字|數據/i, FIGURE],
  [/\b(?:deadlines?|dates?)\b|期限|限期|日期|死線/i, DEADLINE],
  [/\bdecisions?\b|決定|決議/i, DECISION],
];
const OWNERS = /\b(?:owners?|assignees?|responsible)\b|負責/i;
const ONLY = /\b(?:only|just)\b|只|淨係|僅/i;
const WITHOUT =
  /\b(?:without|skip|omit|exclude|ignore|except|leave out|don't|do not|no|not)\b|唔[好要使洗]|不[要用必]|略過|忽略|除[咗了]/i;
const SHORTER = /\b(?:short\w*|brief\w*|concise)\b|簡短|精簡|簡單|短[啲些]/i;
const LONGER = /\b(?:detail\w*|longer)\b|詳細|詳盡/i;
const COUNT =
  /(\d{1,2}|[一兩三四五六七八九十]|\b(?:one|two|three|four|five))\s*(?:點|項|句|條|個重點|(?:key )?(?:points?|bullets?|sentences?|items?|highlights?|questions?|lines?))/i;
const NUMBER_WORDS = { one: 1, two: 2, three: 3, four: 4, five: 5 };
const INSTRUCTION =
  /\b(?:please|focus|summar\w+|mention|include|said|says|keep|make|list|points?)\b|請|集中|重點|關於|有關|內容|部分|列出|提及|提到|摘要|總結/gi;

function countIn(request) {
  const word = COUNT.exec(request)?.[1].toLowerCase();
  return (
    word &&
    (Number(word) ||
      NUMBER_WORDS[word] ||
      '一兩三四五六七八九十'.indexOf(word) + 1)
  );
}

/** A test for the sentences that `clause` speaks of. */
function subjectOf(clause, speakers) {
  const named = speakers.filter(name =>
    clause.toLowerCase().includes(name.toLowerCase()),
  );
  const rest = [
    OWNERS,
    ONLY,
    WITHOUT,
    SHORTER,
    LONGER,
    COUNT,
    INSTRUCTION,
    ...named,
  ].reduce((text, known) => text.replace(known, ' '), clause);
  const terms = new Set(termsOf(rest));
  const kinds = KINDS.filter(([asked]) => asked.test(clause)).map(
    ([, cue]) => cue,
  );
  return sentence =>
    named.some(
      name => sentence.speaker === name || sentence.text.includes(name),
    ) ||
    sentence.terms.some(term => terms.has(term)) ||
    kinds.some(cue => cue.test(sentence.text));
}

/**
 * `{wanted, allowed}` test a sentence, `size(usual)` gives the number of points,
 * and `ownersOnly` keeps only the actions that have an owner.
 */
export function readRequest(typed, sentences) {
  const request = toHongKong(typed.normalize('NFKC'));
  const speakers = [
    ...new Set(sentences.map(({ speaker }) => speaker).filter(Boolean)),
  ];
  const clauses = request.split(/[,.;。\n]|\bbut\b/);
  const subjects = negative =>
    clauses
      .filter(clause => WITHOUT.test(clause) === negative)
      .map(clause => subjectOf(clause, speakers));
  const matching = tests =>
    new Set(sentences.filter(sentence => tests.some(test => test(sentence))));
  const wanted = matching(subjects(false));
  const unwanted = matching(subjects(true));
  const exclusive = ONLY.test(request) && wanted.size > 0;
  const count = countIn(request);
  const scale =
    (SHORTER.test(request) ? 0.5 : 1) * (LONGER.test(request) ? 2 : 1);
  return {
    wanted: sentence => wanted.has(sentence),
    allowed: sentence =>
      !unwanted.has(sentence) && (!exclusive || wanted.has(sentence)),
    size: usual => count || Math.ceil(usual * scale),
    ownersOnly: OWNERS.test(request) && ONLY.test(request),
  };
}
