// From times in the source video to times in the finished one.
import { MIN_LINE_SEC, roundMs } from '../captions/lines.js';
import { textOf } from '../captions/words.js';

const READABLE_SEC = 0.5;

export const clipEnd = clip => roundMs(clip.at + clip.out - clip.in);

export const durationOf = project => clipEnd(project.tracks.video.at(-1));

/** The video clip that shows at `time`; the last one from the end onwards. */
export const videoClipAt = ({ tracks }, time) =>
  tracks.video.find(clip => time < clipEnd(clip)) ?? tracks.video.at(-1);

export function sourceTimeAt(project, time) {
  const clip = videoClipAt(project, time);
  return clip.in + time - clip.at;
}

/** Video clips, with neighbours that play on without a cut joined. */
function passagesOf(project) {
  const passages = [];
  for (const clip of project.tracks.video) {
    if (passages.at(-1)?.out === clip.in) {
      passages.at(-1).out = clip.out;
    } else {
      passages.push({ ...clip });
    }
  }
  return passages;
}

/**
 * The parts of source-timed `spans` that survive the cut, in order. Each has
 * the `shift` that was added to its times.
 */
export const placeSpans = (project, spans) =>
  passagesOf(project).flatMap(passage => {
    const shift = passage.at - passage.in;
    return spans
      .filter(span => span.end > passage.in && span.start < passage.out)
      .map(span => ({
        ...span,
        start: roundMs(Math.max(span.start, passage.in) + shift),
        end: roundMs(Math.min(span.end, passage.out) + shift),
        shift,
      }));
  });

/** Keeps each word inside its line, squeezing them all if they overhang. */
export function fitWords({ start, end, words }) {
  const from = Math.min(start, words[0]?.start ?? start);
  const to = Math.max(end, words.at(-1)?.end ?? end);
  const fit = time =>
    roundMs(start + ((time - from) * (end - start)) / (to - from));
  return words.map(word => ({
    w: word.w,
    start: fit(word.start),
    end: fit(word.end),
  }));
}

function keepSpokenWords(line) {
  const words = line.words
    .map(word => ({
      ...word,
      start: word.start + line.shift,
      end: word.end + line.shift,
    }))
    .filter(({ start, end }) => {
      const middle = roundMs((start + end) / 2);
      return middle >= line.start && middle <= line.end;
    })
    .map((word, i) => (i === 0 ? { ...word, w: word.w.trimStart() } : word));
  return { ...line, words, text: textOf(words) };
}

const lengthOf = ({ start, end }) => roundMs(end - start);

/** A typed line, whole, from `start` to `end` of the finished video. */
function showWhole(line, { start, end }) {
  const shift = roundMs(start - line.start);
  const pace = (end - start) / (line.end - line.start);
  const at = time => start + (time - line.start) * pace;
  const words = line.words.map(word => ({
    ...word,
    start: at(word.start),
    end: at(word.end),
  }));
  return { ...line, start, end, shift, words };
}

/** Where typed text that was cut out goes: the free stretch nearest to its cut. */
function refuge(project, placed, line) {
  const next = passagesOf(project)
    .filter(passage => passage.out > line.start)
    .sort((a, b) => a.in - b.in)[0];
  const wanted = next
    ? next.at + Math.max(0, line.start - next.in)
    : durationOf(project);
  const edges = [
    0,
    ...placed.flatMap(({ start, end }) => [start, end]),
    durationOf(project),
  ];
  const spans = [];
  for (let at = 0; at < edges.length; at += 2) {
    const length = Math.min(lengthOf(line), edges[at + 1] - edges[at]);
    const start = Math.max(edges[at], Math.min(wanted, edges[at + 1] - length));
    spans.push({ start: roundMs(start), end: roundMs(start + length) });
  }
  return spans
    .filter(span => lengthOf(span) >= readableSec(line, project))
    .sort((a, b) => Math.abs(a.start - wanted) - Math.abs(b.start - wanted))[0];
}

const readableSec = (line, project) =>
  Math.min(READABLE_SEC, lengthOf(line), durationOf(project));

/**
 * A layer's lines as the finished video has them. Speech loses the words that
 * are cut out. Typed text stays whole, and moves if its moment is cut out.
 */
export function placeLines(project, layer) {
  const typed = layer.lines.filter(line => line.isTyped);
  const spoken = placeSpans(
    project,
    layer.lines.filter(line => !line.isTyped),
  )
    .map(keepSpokenWords)
    .filter(line => line.text && lengthOf(line) >= MIN_LINE_SEC);
  const pieces = typed.map(line =>
    mergeSpans(placeSpans(project, [line]), 0.001)
      .filter(span => lengthOf(span) >= readableSec(line, project))
      .map(span => showWhole(line, span)),
  );
  const inOrder = (a, b) => a.start - b.start;
  const placed = [...spoken, ...pieces.flat()].sort(inOrder);
  for (const line of typed.filter((_, at) => pieces[at].length === 0)) {
    const span = refuge(project, placed, line);
    if (span) {
      placed.push(showWhole(line, span));
      placed.sort(inOrder);
    }
  }
  return placed;
}

/** The index of the last span that starts by `time`, or -1. */
export function indexAt(spans, time) {
  let [low, high] = [0, spans.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (spans[middle].start <= time) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low - 1;
}

export function spanAt(spans, time) {
  const span = spans[indexAt(spans, time)];
  return span && time < span.end ? span : null;
}

/** Sorts spans, and joins those that are less than `gap` seconds apart. */
export function mergeSpans(spans, gap) {
  const merged = [];
  for (const { start, end } of [...spans].sort((a, b) => a.start - b.start)) {
    const last = merged.at(-1);
    if (last && start - last.end < gap) {
      last.end = Math.max(last.end, end);
    } else {
      merged.push({ start, end });
    }
  }
  return merged;
}
