import { evenLevel } from './level.js';
import { joinSamples, quietestAt, samplesIn, secondsOf } from './samples.js';
import { gapsOf, lengthOf, spansWithin, speechSeconds } from './spans.js';

// Kept on both sides of speech, so a pause of any length costs at most twice this.
const MARGIN_SEC = 0.2;
// Attention costs the square of the length, so longer windows part at a pause.
const COMFORTABLE_SEC = 18;
const LEAST_PART_SEC = 4;
// In longer unbroken talk the decoder loses its place, so that is cut where it is quietest.
const LONGEST_SEC = 21;
const OPENING_SEC = [2, 3];
const LEAST_OPENED_SEC = 5;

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

/** The time by which `parts` have lasted so many `seconds`. */
function timeAfter([part, ...rest], seconds) {
  const left = seconds - lengthOf([part]);
  return left > 0 && rest.length ? timeAfter(rest, left) : part.start + seconds;
}

/** The longest pause from `from` to `to`, with a liking for the middle. */
function bestPause(samples, spans, from, to) {
  const sure = spans.filter(span => !span.unsure);
  const [best] = gapsOf(sure, spans[0].start, spans.at(-1).end)
    .flatMap(gap => spansWithin([gap], from, to))
    .map(gap => {
      const middle = (gap.start + gap.end) / 2;
      const offCentre = Math.abs(middle - (from + to) / 2) / (to - from);
      return {
        ...gap,
        middle,
        merit: Math.min(lengthOf([gap]), 1) - offCentre,
      };
    })
    .sort((a, b) => b.merit - a.merit);
  return best && speechSeconds(spans, best.start, best.end)
    ? quietestAt(samples, best.start, best.end)
    : best?.middle;
}

/** Where to part a window that is too long, if it is. */
function cutOf(samples, spans, parts) {
  const length = lengthOf(parts);
  const between = (...limits) => limits.map(at => timeAfter(parts, at));
  if (length <= COMFORTABLE_SEC) {
    return undefined;
  }
  const range = between(LEAST_PART_SEC, length - LEAST_PART_SEC);
  const pause = bestPause(samples, spans, ...range);
  return pause === undefined && length > LONGEST_SEC
    ? quietestAt(samples, ...between(length / 2 - 5, length / 2 + 5))
    : pause;
}

/** Speech with its long pauses cut out, and the way back to the recording's times. */
function splice(samples, spans, parts) {
  const shifted = parts.map((part, i) => ({
    ...part,
    shift: part.start - lengthOf(parts.slice(0, i)),
  }));
  const inWindow = span => {
    const { shift } = shifted.find(part => part.end >= span.end);
    return { ...span, start: span.start - shift, end: span.end - shift };
  };
  const shiftAt = time =>
    (shifted.find(part => time + part.shift < part.end) ?? shifted.at(-1))
      .shift;
  const cuts = parts.map(part => samplesIn(samples, part));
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
  if (!spans.length) {
    return [];
  }
  const parts = partsOf(spans, from, to);
  const cut = cutOf(samples, spans, parts);
  if (cut !== undefined) {
    return [
      ...planWindows(samples, allSpans, from, cut),
      ...planWindows(samples, allSpans, cut, to),
    ];
  }
  const cutShort = allSpans.some(
    span => !span.unsure && span.start < to && to < span.end,
  );
  return [{ ...splice(samples, spans, parts), cutShort }];
}

/** A window of the first few words, which is quick to hear. There is none if all of it is. */
export function openingWindow(samples, spans) {
  const parts = partsOf(spans, 0, secondsOf(samples));
  if (lengthOf(parts) < LEAST_OPENED_SEC) {
    return undefined;
  }
  const limits = OPENING_SEC.map(seconds => timeAfter(parts, seconds));
  return planWindows(samples, spans, 0, quietestAt(samples, ...limits))[0];
}
