import { diffArrays } from 'diff';
import { textOf, timeWords } from './captions/words.js';
import { findWords } from './words/index.js';

const LATIN = /[A-Za-z0-9'-]/;
const LETTER = /[\p{L}\p{N}]/u;
const LONGEST_TERM = 12;
const SHORTEST_WORD_SEC = 0.05;

const bare = text => text.replace(/[^\p{L}\p{N}]/gu, '');

const splitsWord = (text, at) =>
  LATIN.test(text[at - 1] ?? '') && LATIN.test(text[at] ?? '');

/** What differs, as `{from, to}` ranges of both lists: `[{old, now}]`. */
function differences(before, after) {
  const found = [];
  let [old, now] = [0, 0];
  for (const { added, removed, count } of diffArrays(before, after)) {
    const touches = found.at(-1)?.old.to === old && found.at(-1).now.to === now;
    if ((added || removed) && !touches) {
      found.push({ old: { from: old }, now: { from: now } });
    }
    old += added ? 0 : count;
    now += removed ? 0 : count;
    if (added || removed) {
      found.at(-1).old.to = old;
      found.at(-1).now.to = now;
    }
  }
  return found;
}

function shareTime(words, start, end) {
  const step = (end - start) / words.length;
  const at = count => Math.round((start + count * step) * 1000) / 1000;
  words.forEach((word, i) =>
    Object.assign(word, { start: at(i), end: at(i + 1) }),
  );
}

/**
 * The words of a line whose text has changed. Those that stay keep their times
 * and doubts, and new ones share the time of what they replace.
 */
export function retimeWords(text, { start, end, words: previous }) {
  const words = timeWords(text, { start, end });
  const changes = differences(
    previous.map(word => bare(word.w)),
    words.map(word => bare(word.w)),
  );
  const last = { old: { from: previous.length }, now: { from: words.length } };
  let [oldAt, nowAt] = [0, 0];
  for (const { old, now } of [...changes, last]) {
    for (; nowAt < now.from; nowAt++, oldAt++) {
      words[nowAt] = { ...previous[oldAt], w: words[nowAt].w };
    }
    [oldAt, nowAt] = [old.to, now.to];
  }
  for (const { old, now } of changes) {
    const added = words.slice(now.from, now.to);
    const [before, after] = [words[now.from - 1], words[now.to]];
    const [from, to] = [before?.end ?? start, after?.start ?? end];
    if (old.to > old.from) {
      shareTime(added, previous[old.from].start, previous[old.to - 1].end);
    } else if (to - from >= SHORTEST_WORD_SEC * added.length) {
      shareTime(added, from, to);
    } else if (before) {
      shareTime([before, ...added], before.start, Math.max(before.end, to));
    } else {
      shareTime(after ? [...added, after] : added, from, after?.end ?? to);
    }
  }
  return withoutDoubtsAround(changes, words);
}

// Who corrects 布紙 to 報紙 has checked 紙 too.
function withoutDoubtsAround(changes, words) {
  if (!words.some(word => word.doubt)) {
    return words;
  }
  const offsets = [0];
  words.forEach(({ w }) => offsets.push(offsets.at(-1) + w.length));
  const checked = changes
    .filter(({ now }) => now.to > now.from)
    .flatMap(({ now }) => [now.from, now.to - 1])
    .map(at => wordAround(textOf(words), offsets[at]));
  return words.map(({ doubt, ...word }, at) =>
    doubt &&
    !checked.some(({ from, to }) => from <= offsets[at] && offsets[at] < to)
      ? { ...word, doubt }
      : word,
  );
}

/** `{from, to}` of the word, Chinese or English, that holds the character at `offset`. */
export function wordAround(text, offset) {
  let [from, to] = [0, 0];
  for (const word of findWords(text)) {
    [from, to] = [to, to + word.length];
    if (to > offset) {
      break;
    }
  }
  while (splitsWord(text, from)) {
    from -= 1;
  }
  while (splitsWord(text, to)) {
    to += 1;
  }
  return { from, to };
}

/**
 * The word that an edit put right, as `{wrong, right}`; of several, the nearest
 * to `caret`. Null for a rewrite, a deletion or punctuation.
 */
export function correctionIn(before, after, caret = after.length) {
  const [old, now] = [[...before], [...after]];
  const offsetOf = (letters, count) => letters.slice(0, count).join('').length;
  const distance = change => Math.abs(offsetOf(now, change.now.to) - caret);
  const changes = differences(old, now);
  const [change] = changes
    .filter(({ now: { from, to } }) =>
      LETTER.test(now.slice(from, to).join('')),
    )
    .sort((a, b) => distance(a) - distance(b));
  if (!change) {
    return null;
  }
  const changed = [change.now.from, change.now.to].map(n => offsetOf(now, n));
  let { from } = wordAround(after, changed[0]);
  let { to } = wordAround(after, changed[1] - 1);
  // One character alone would be replaced everywhere, so take its neighbour too.
  const gained =
    change.now.to - change.now.from - (change.old.to - change.old.from);
  if ([...after.slice(from, to)].length - Math.max(0, gained) <= 1) {
    const [left, right] = [
      [...after.slice(0, from)].at(-1),
      [...after.slice(to)][0],
    ];
    // The neighbour that is no part of another word is the likelier half of this one.
    const isLeftTaken =
      left && wordAround(after, from - 1).from < from - left.length;
    const isRightFree =
      LETTER.test(right ?? '') &&
      wordAround(after, to).to === to + right.length;
    if (LETTER.test(left ?? '') && !(isLeftTaken && isRightFree)) {
      from -= left.length;
    } else if (LETTER.test(right ?? '')) {
      to += right.length;
    }
  }
  // Widening may have taken in other changes: 堅泥地成 to 堅尼地城 is one correction.
  const inside = changes.filter(
    other =>
      offsetOf(now, other.now.to) >= from &&
      offsetOf(now, other.now.from) <= to,
  );
  const [first, last] = [inside[0], inside.at(-1)];
  from = Math.min(from, offsetOf(now, first.now.from));
  to = Math.max(to, offsetOf(now, last.now.to));
  const wrong = before.slice(
    offsetOf(old, first.old.from) - (offsetOf(now, first.now.from) - from),
    offsetOf(old, last.old.to) + (to - offsetOf(now, last.now.to)),
  );
  const right = after.slice(from, to);
  return [...right].length <= LONGEST_TERM && LETTER.test(wrong)
    ? { wrong: wrong.trim(), right: right.trim() }
    : null;
}

/** Where `wrong` still stands in `text`, as `[{from, to}]`: whole, and not as a part of `right`. */
export function occurrencesOf({ wrong, right }, text) {
  const found = [];
  const lead = right.indexOf(wrong);
  for (let from = text.indexOf(wrong); from >= 0;) {
    const to = from + wrong.length;
    const isRight =
      lead >= 0 && from >= lead && text.startsWith(right, from - lead);
    if (!isRight && !splitsWord(text, from) && !splitsWord(text, to)) {
      found.push({ from, to });
    }
    from = text.indexOf(wrong, to);
  }
  return found;
}

/** `text` with each of `[{from, to, text}]`, in order, put in. */
export const spliced = (text, changes) =>
  changes.reduceRight(
    (all, change) =>
      all.slice(0, change.from) + change.text + all.slice(change.to),
    text,
  );

/** Each word with its `from` and `to` in the trimmed text that they make. */
export function placeWords(words) {
  let to = 0;
  return words.map((word, i) => {
    const w = i === 0 ? word.w.trimStart() : word.w;
    return { ...word, w, from: to, to: (to += w.length) };
  });
}

/** Runs of doubtful words, as `[{from, to, start, end}]`, without the punctuation round them. */
export function doubtsIn(words) {
  const runs = [];
  let open = null;
  for (const { w, from, to, start, end, doubt } of placeWords(words)) {
    if (!doubt) {
      open = null;
      continue;
    }
    const [lead, tail] = [/^[\s\p{P}]*/u, /[\s\p{P}]*$/u].map(
      edge => edge.exec(w)[0].length,
    );
    if (!open) {
      open = { from: from + Math.min(lead, w.length - tail), start };
      runs.push(open);
    }
    Object.assign(open, { to: to - tail, end });
    open = tail > 0 ? null : open;
  }
  return runs;
}
