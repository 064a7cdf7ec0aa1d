import { UNSURE_BREAK, breakCosts, endsSentence } from './breaks.js';
import { textOf, widthOf } from './words.js';

export const MAX_LINE_SEC = 7;
export const MIN_LINE_SEC = 0.1;
const ROW_WIDTH = 16;
const LONG_PAUSE_SEC = 1;
const READABLE_SEC = 1;
const BALANCE = 5;

export const roundMs = seconds => Math.round(seconds * 1000) / 1000;

/** Finds breaks in ranges [from, to) of one run of words. */
function createBreaker(words, rowWidth) {
  const costs = breakCosts(words);
  const edges = [0];
  words.forEach(word => edges.push(edges.at(-1) + widthOf(word.w)));
  const rowNumbers = [];
  words.forEach(({ w }, i) =>
    rowNumbers.push((rowNumbers[i - 1] ?? 0) + Number(w.startsWith('\n'))),
  );
  const width = (from, to) => edges[to] - edges[from];

  function cheapest(from, to, allowed = () => true) {
    const total = width(from, to);
    // Long runs are cut nearer their middle, which keeps the work at n log n.
    const balance = BALANCE * Math.max(1, total / (6 * rowWidth));
    let best = null;
    let lowest = Infinity;
    for (let at = from + 1; at < to; at++) {
      const lean = (width(from, at) - width(at, to)) / total;
      const score = costs[at] + balance * lean * lean;
      if (score < lowest && allowed(at)) {
        [best, lowest] = [at, score];
      }
    }
    return best;
  }

  // A break that the person typed is kept.
  const fitsRow = (from, to) =>
    width(from, to) <= rowWidth && rowNumbers[from] === rowNumbers[to - 1];
  const rowBreak = (from, to) =>
    cheapest(from, to, at => fitsRow(from, at) && fitsRow(at, to));
  return { costs, cheapest, fitsRow, rowBreak };
}

function toLine(words, secondRow) {
  const rows = words.map((word, i) => {
    const bare = word.w.trimStart();
    const w = i === 0 ? bare : word.w;
    return { ...word, w: i === secondRow ? `\n${bare}` : w };
  });
  return {
    start: rows[0].start,
    end: rows.at(-1).end,
    text: textOf(rows),
    words: rows,
  };
}

function splitRun(words, rowWidth) {
  const { costs, cheapest, fitsRow, rowBreak } = createBreaker(words, rowWidth);
  const line = (from, to, at) => toLine(words.slice(from, to), at - from);

  function split(from, to) {
    const brief = words[to - 1].end - words[from].start <= MAX_LINE_SEC;
    const cut = cheapest(from, to);
    if (cut === null || (brief && fitsRow(from, to))) {
      return [line(from, to, -1)];
    }
    const row = brief ? rowBreak(from, to) : null;
    // One more line is better than a row that might cut a word.
    const isSound = costs[row] < UNSURE_BREAK || costs[cut] >= UNSURE_BREAK;
    return row !== null && isSound
      ? [line(from, to, row)]
      : [...split(from, cut), ...split(cut, to)];
  }
  return split(0, words.length);
}

function runsOf(words) {
  const runs = [];
  words.forEach((word, i) => {
    const before = words[i - 1];
    const isNewRun =
      !before ||
      word.opensLine ||
      (/[\p{L}\p{N}]/u.test(word.w) &&
        (before.speakerId !== word.speakerId ||
          word.start - before.end >= LONG_PAUSE_SEC ||
          (endsSentence(before) &&
            before.end - runs.at(-1)[0].start >= READABLE_SEC)));
    if (isNewRun) {
      runs.push([]);
    }
    runs.at(-1).push(word);
  });
  return runs;
}

/** Puts lines in order without overlap, each long enough to read if it can be. */
function settleTimes(lines) {
  let free = 0;
  return lines.map((line, i) => {
    const start = roundMs(Math.max(line.start, free));
    const wanted = Math.max(line.end, start + READABLE_SEC);
    const limit = Math.min(lines[i + 1]?.start ?? wanted, start + MAX_LINE_SEC);
    free = roundMs(Math.max(Math.min(wanted, limit), start + MIN_LINE_SEC));
    return { ...line, start, end: free };
  });
}

/**
 * Groups timed words into caption lines, [{start, end, text, words}], of at
 * most 7 s and 2 rows. A row is `rowWidth` Chinese characters wide, and the
 * second begins with "\n". A word with `opensLine` begins a line.
 */
export function captionLines(words, rowWidth = ROW_WIDTH) {
  const spoken = words.filter(word => word.w.trim());
  return settleTimes(runsOf(spoken).flatMap(run => splitRun(run, rowWidth)));
}

/** Lays one line's words out again, in more lines only if 2 rows are too few. */
export function reflowLine({ start, end, words }, rowWidth = ROW_WIDTH) {
  const lines = splitRun(words, rowWidth);
  const step = (end - start) / lines.length;
  const timed = lines.every(
    (line, i) => (lines[i + 1]?.start ?? end) - line.start >= MIN_LINE_SEC,
  );
  const edge = i =>
    roundMs(timed && i > 0 && lines[i] ? lines[i].start : start + i * step);
  return lines.map((line, i) => ({
    ...line,
    start: edge(i),
    end: edge(i + 1),
  }));
}
