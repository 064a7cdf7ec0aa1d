import { quietestAt, secondsOf } from '../../audio/samples.js';
import { planWindows } from '../../audio/windows.js';

// Less speech than this is a stray word, of which Whisper would make a sentence.
const SHORTEST_SEC = 0.8;
// More than this without a pause is likely to hold several sentences.
const LONGEST_SEC = 5;
const LEAST_PART_SEC = 1.5;

const lengthOf = ({ start, end }) => end - start;

/** `spans`, with each that is too short joined to the nearer of its neighbours. */
function joinStrays(spans) {
  const stray = spans.findIndex(span => lengthOf(span) < SHORTEST_SEC);
  if (stray < 0 || spans.length === 1) {
    return spans;
  }
  const pauseAfter = i =>
    spans[i] && spans[i + 1] ? spans[i + 1].start - spans[i].end : Infinity;
  const first = pauseAfter(stray - 1) < pauseAfter(stray) ? stray - 1 : stray;
  const joined = { start: spans[first].start, end: spans[first + 1].end };
  return joinStrays(spans.toSpliced(first, 2, joined));
}

function cutsInside(samples, { start, end }) {
  if (end - start <= LONGEST_SEC) {
    return [];
  }
  const cut = quietestAt(samples, start + LEAST_PART_SEC, end - LEAST_PART_SEC);
  return [
    ...cutsInside(samples, { start, end: cut }),
    cut,
    ...cutsInside(samples, { start: cut, end }),
  ];
}

/** All the speech in `spans` as phrases, in order, each in the form of planWindows. */
export function cutPhrases(samples, spans) {
  const starts = joinStrays(spans).flatMap((span, i, all) => [
    i ? (all[i - 1].end + span.start) / 2 : 0,
    ...cutsInside(samples, span),
  ]);
  return starts.flatMap((start, i) =>
    planWindows(samples, spans, start, starts[i + 1] ?? secondsOf(samples)),
  );
}
