import { BREAK, SILENT } from './markup.js';

// In Chinese characters; a Latin letter takes about a third as long to say.
const LONGEST = 40;
const SHORTEST_CUT = 8;

const CLOSERS = `"'”’」』）)】》\\]${SILENT}${BREAK}`;
const END = new RegExp(
  `(?:[。｡！？!?‼⁇⁈⁉]+|(?<!\\.)\\.+(?=[${CLOSERS}]*(?:[\\s\\p{Script=Han}]|$)))[${CLOSERS}]*|\\n`,
  'gu',
);
const CLAUSE_END =
  /[，；;、…]+|[,:：](?!\d)|(?<=\p{Script=Han}) (?=\p{Script=Han})/gu;

const NEVER_FINAL =
  /\b(?:Mrs?|Ms|Dr|Prof|Rev|Mt|Capt|Sgt|Hon|vs|approx|Tel|Blk|Twr|Flr|Rm|e\.g|i\.e|cf|(?<![.\d°'/])[A-HJ-Z])$/;
const SOMETIMES_FINAL =
  /(?:\b(?:[Nn]o|St|Rd|Ave|Jr|Sr|Ltd|Inc|Co|Corp|Dept|Fig|Vol|Bldg|etc|ext|pp?|ft|lbs?|oz|min|hrs?|Jan|Feb|Mar|Apr|Jun|Jul|Aug|Sept?|Oct|Nov|Dec|Mon|Tue|Wed|Thu|Fri|Sat|Sun)|[A-Za-z]\.[A-Za-z])$/;
const LIST_NUMBER = /(?:^|[\n：:；;，。])[\0 ]*(?:\d{1,2}|[a-z])$/;

function isAbbreviation(text, stopAt) {
  const before = text.slice(Math.max(0, stopAt - 12), stopAt);
  const after = text.slice(stopAt + 1, stopAt + 5);
  return (
    NEVER_FINAL.test(before) ||
    LIST_NUMBER.test(before) ||
    (/(?:^|[^\w] ?)St$/.test(before) && !/\w St$/.test(before)) ||
    (SOMETIMES_FINAL.test(before) && !/^\W*[A-Z]/.test(after))
  );
}

function endingOf(sentence) {
  const tail = sentence.match(/[\p{L}\p{N}][^\p{L}\p{N}]*$/u)?.[0] ?? '';
  if (/[?？⁇⁈⁉]|^[嗎吗][^!！]*$/.test(tail)) {
    return 'question';
  }
  return /[!！‼]/.test(tail) ? 'exclamation' : 'statement';
}

const lengthToSay = text => {
  const letters = text.match(/[A-Za-z \0]/g)?.length ?? 0;
  return text.length - (letters * 2) / 3;
};

function clauseCuts(sentence) {
  const cuts = [];
  const ends = [...sentence.matchAll(CLAUSE_END)].map(
    found => found.index + found[0].length,
  );
  let length = 0;
  ends.forEach((end, i) => {
    length += lengthToSay(sentence.slice(ends[i - 1] ?? 0, end));
    const next = sentence.slice(end, ends[i + 1]);
    if (
      length >= SHORTEST_CUT &&
      length + lengthToSay(next) > LONGEST &&
      /[\p{L}\p{N}]/u.test(next)
    ) {
      cuts.push(end);
      length = 0;
    }
  });
  return cuts;
}

function* stops(masked) {
  for (const { 0: mark, index } of masked.matchAll(END)) {
    if (!(/^\.(?!\.)/.test(mark) && isAbbreviation(masked, index))) {
      yield index + mark.length;
    }
  }
  yield masked.length;
}

/** Spans `{start, end, ending}` of masked text. A long sentence is cut at its commas. */
export function findSentences(masked) {
  const spans = [];
  let from = 0;
  for (const to of stops(masked)) {
    const sentence = masked.slice(from, to).trimEnd();
    const cuts = [0, ...clauseCuts(sentence), sentence.length];
    for (let i = 1; i < cuts.length; i++) {
      const piece = sentence.slice(cuts[i - 1], cuts[i]);
      const start = from + cuts[i] - piece.trimStart().length;
      spans.push({
        start,
        end: start + piece.trim().length,
        ending: i === cuts.length - 1 ? endingOf(piece) : 'continuing',
      });
    }
    from = to;
  }
  return spans.filter(({ start, end }) => end > start);
}
