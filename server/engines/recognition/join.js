import { OVERLAP_SEC, SEGMENT_SEC } from '../../../core/segmentGrid.js';
import { quietestAt } from '../audio/samples.js';
import { SHORTEST_PAUSE_SEC } from '../audio/voiceActivity.js';
import { bodyOf, middleOf, partsOfWord } from '../words.js';

// A word this near a segment's end may be cut off, so it is left to the next
// segment, which has it whole in the overlap.
const HELD_BACK_SEC = OVERLAP_SEC - 0.1;
// How much of the previous segment is heard again, to start at a pause.
export const LEAD_IN_SEC = 4;
const LEAST_CONTEXT_SEC = 0.8;
const MOST_CONTEXT_SEC = 2;
// Two hearings of one word differ in time by less than this.
const DRIFT_SEC = 0.25;
const FRAGMENT_SEC = 1;
const TAIL_WORDS = 4;
const LONG_WORD_SEC = 0.4;

/** Whether another segment follows. A short one has no next. */
export const isFollowed = (last, durationSec) =>
  !last && durationSec > SEGMENT_SEC - 0.01;

/** Where speech begins that is cut off at `endSec` too soon to be made out, if any does. */
export const fragmentAt = (spans, endSec) =>
  spans.find(
    ({ start, end }) =>
      start > endSec - FRAGMENT_SEC &&
      start < endSec &&
      end >= endSec - SHORTEST_PAUSE_SEC,
  )?.start;

/** The time from which words belong to the segment after the one that ends at `endSec`. */
export const handoverAt = (spans, endSec) =>
  Math.min(endSec - HELD_BACK_SEC, fragmentAt(spans, endSec) ?? Infinity);

/**
 * Where to start listening so as to hear all that is said after `resumeAt`:
 * at a pause if there is one near, or else with a few words of context.
 */
export function listenFrom(samples, spans, resumeAt) {
  const index = spans.findIndex(span => span.end > resumeAt + DRIFT_SEC / 2);
  if (index < 0) {
    return Infinity;
  }
  const { start } = spans[index];
  if (start < resumeAt - MOST_CONTEXT_SEC) {
    return quietestAt(
      samples,
      resumeAt - MOST_CONTEXT_SEC,
      resumeAt - LEAST_CONTEXT_SEC,
    );
  }
  return index ? (spans[index - 1].end + start) / 2 : 0;
}

/** Speech that reaches the end of a segment goes on in the next. */
export const openEnded = (spans, endSec) =>
  spans.map(span =>
    span.end < endSec - SHORTEST_PAUSE_SEC ? span : { ...span, end: Infinity },
  );

// Unless it ends a phrase, a last word may have stretched over others that were not heard.
const sureEndOf = word =>
  partsOfWord(word).after
    ? word.end
    : Math.min(word.end, word.start + LONG_WORD_SEC);

/** What the next segment needs in order to go on after the `kept` words. */
export function tailOf(kept, endSec) {
  const earliest = endSec - OVERLAP_SEC - (LEAD_IN_SEC - MOST_CONTEXT_SEC);
  const tail = kept
    .slice(-TAIL_WORDS)
    .map(({ w, start, end }) => ({ w, start, end }));
  const last = tail.at(-1);
  return {
    tail,
    resumeAt: last ? Math.max(earliest, sureEndOf(last)) : earliest,
  };
}

/**
 * Drops the words that the previous segment gave. Time decides, so 慢慢 keeps
 * both its syllables. Where two cuts are within the drift of word times, the
 * one that follows the same words as `tail` wins.
 */
export function afterTail(words, { tail, resumeAt }) {
  const merit = cut => {
    const from = cut ? middleOf(words[cut - 1]) : -Infinity;
    const to = cut < words.length ? middleOf(words[cut]) : Infinity;
    const miss = Math.max(0, from - resumeAt, resumeAt - to);
    const echoes = tail.filter((told, i) => {
      const heard = words[cut - tail.length + i];
      return heard && bodyOf(heard) === bodyOf(told);
    });
    return miss > DRIFT_SEC ? -Infinity : echoes.length - miss;
  };
  const merits = Array.from({ length: words.length + 1 }, (_, cut) =>
    merit(cut),
  );
  return words.slice(merits.indexOf(Math.max(...merits)));
}
