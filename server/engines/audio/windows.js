import {
  evenLevel,
  joinSamples,
  quietestAt,
  sampleAt,
  secondsOf,
} from './samples.js';

// Kept on both sides of speech, so a pause of any length costs at most twice this.
const MARGIN_SEC = 0.2;
// Attention costs the square of the length, so longer windows part at a pause.
const COMFORTABLE_SEC = 18;
const LEAST_PART_SEC = 4;
// In longer unbroken talk the decoder loses its place, so that is cut where it is quietest.
const LONGEST_SEC = 21;

function partsOf(spans, from, to) {
  const parts = [];
  for (const span of spans) {
    const start = Math.max(from, span.start - MARGIN_SEC);
    const end = Math.min(to, span.end + MARGIN_SEC);
    if (start <= parts.at(-1)?.end) {
      parts.at(-1).end = end;
    } else {
      parts.push({ start, end });
    }
  }
  return parts;
}

const lengthOf = parts =>
  parts.reduce((sum, part) => sum + part.end - part.start, 0);

// The longest pause, with a liking for the middle.
function bestPause(spans, from, to) {
  const total = lengthOf(partsOf(spans, from, to));
  let best = null;
  for (let next = 1; next < spans.length; next++) {
    const pause = spans[next].start - spans[next - 1].end;
    const at = spans[next].start - pause / 2;
    const before = lengthOf(partsOf(spans.slice(0, next), from, at));
    const smaller = Math.min(before, total - before);
    const merit = Math.min(pause, 1) + (2 * smaller) / total;
    if (smaller >= LEAST_PART_SEC && !(merit <= best?.merit)) {
      best = { merit, at };
    }
  }
  return best?.at;
}

/** What `spans` have between `from` and `to`. */
const spansWithin = (spans, from, to) =>
  spans
    .map(span => ({
      start: Math.max(from, span.start),
      end: Math.min(to, span.end),
    }))
    .filter(span => span.start < span.end);

export const speechSeconds = (spans, from, to) =>
  lengthOf(spansWithin(spans, from, to));

/** Speech with its long pauses cut out, and the way back to the recording's times. */
function splice(samples, spans, parts) {
  const shifted = parts.map((part, i) => ({
    ...part,
    shift: part.start - lengthOf(parts.slice(0, i)),
  }));
  const inWindow = span => {
    const { shift } = shifted.find(part => part.end >= span.end);
    return { start: span.start - shift, end: span.end - shift };
  };
  const shiftAt = time =>
    (shifted.find(part => time + part.shift < part.end) ?? shifted.at(-1))
      .shift;
  const cuts = parts.map(({ start, end }) =>
    samples.subarray(sampleAt(start), sampleAt(end)),
  );
  return {
    samples: evenLevel(joinSamples(cuts)),
    spans: spans.map(inWindow),
    sourceTime: time => time + shiftAt(time),
  };
}

/**
 * The speech between `from` and `to` as windows for a recogniser, each
 * `{samples, spans, sourceTime(time), cutShort}`. A window is `cutShort` when it
 * had to end in the middle of speech.
 */
export function planWindows(
  samples,
  allSpans,
  from = 0,
  to = secondsOf(samples),
) {
  const spans = spansWithin(allSpans, from, to);
  const parts = partsOf(spans, from, to);
  const length = lengthOf(parts);
  let cut = length > COMFORTABLE_SEC ? bestPause(spans, from, to) : undefined;
  if (length > LONGEST_SEC) {
    const middle = (parts[0].start + parts.at(-1).end) / 2;
    cut ??= quietestAt(samples, middle - 5, middle + 5);
  }
  if (cut !== undefined) {
    return [
      ...planWindows(samples, allSpans, from, cut),
      ...planWindows(samples, allSpans, cut, to),
    ];
  }
  const cutShort = allSpans.some(span => span.start < to && to < span.end);
  return spans.length ? [{ ...splice(samples, spans, parts), cutShort }] : [];
}
