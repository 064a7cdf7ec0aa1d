// From times in the source video to times in the finished one.
import { MIN_LINE_SEC, roundMs } from '../captions/lines.js';
import { textOf } from '../captions/words.js';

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

/** A layer's lines as the finished video has them, less the words cut out. */
export const placeLines = (project, layer) =>
  placeSpans(project, layer.lines)
    .map(keepSpokenWords)
    .filter(
      line => line.text && roundMs(line.end - line.start) >= MIN_LINE_SEC,
    );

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
