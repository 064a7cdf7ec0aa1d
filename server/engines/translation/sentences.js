// A window owns the sentences that begin in it, and is heard on past its end to finish the last.
import { endsSentence } from '../../../core/captions/breaks.js';
import { roundMs } from '../../../core/captions/lines.js';
import { textOf } from '../../../core/captions/words.js';
import { TRANSLATION_WINDOW_SEC } from '../../../core/prices.js';
import { WINDOW_TAIL_SEC } from '../../../core/watch.js';

const PAUSE_SEC = 1;
const LONG_SEC = 8;
// A word's time is not exact, and the next window must not begin inside it.
const LEEWAY_SEC = 0.3;
// The audio may end inside a word, which the recogniser takes for the end of a sentence.
const LAST_SURE_SEC = TRANSLATION_WINDOW_SEC + WINDOW_TAIL_SEC - 1;
const FULL_STOP = /(?<!\b(?:Mrs?|Ms|Dr|St|No|[A-Z]))\.["”']?$/;
const CLAUSE_END = /[,;:，、；：]$/;

function runsOf(words) {
  const runs = [];
  words.forEach((word, at) => {
    const before = words[at - 1];
    if (
      !before ||
      endsSentence(before) ||
      FULL_STOP.test(before.w) ||
      word.start - before.end >= PAUSE_SEC ||
      (CLAUSE_END.test(before.w) &&
        before.end - runs.at(-1)[0].start >= LONG_SEC)
    ) {
      runs.push([]);
    }
    runs.at(-1).push(word);
  });
  return runs;
}

/** A run that outlasts the audio, up to its best break past the window's end. */
function upToBreak(run) {
  const sure = run.filter(({ end }) => end <= LAST_SURE_SEC);
  if (sure.length === run.length || sure.length === 0) {
    return run;
  }
  const clauseEnd = sure.findLastIndex(
    ({ w, end }) =>
      CLAUSE_END.test(w) && end >= TRANSLATION_WINDOW_SEC - LEEWAY_SEC,
  );
  return clauseEnd < 0 ? sure : sure.slice(0, clauseEnd + 1);
}

/**
 * `{sentences: [{start, end, original}], nextSkipSec}` timed from the window's start, for the
 * words `heard` after its first `skipSec`.
 */
export function ownSentences(heard, skipSec = 0) {
  const words = heard.map(({ w, start, end }) => ({
    w,
    start: start + skipSec,
    end: end + skipSec,
  }));
  const owned = runsOf(words)
    .filter(([first]) => first.start < TRANSLATION_WINDOW_SEC + LEEWAY_SEC)
    .map(upToBreak);
  const count = owned.flat().length;
  const lastEnd = words[count - 1]?.end ?? 0;
  const cut = Math.min(
    lastEnd + LEEWAY_SEC,
    (lastEnd + (words[count]?.start ?? Infinity)) / 2,
  );
  return {
    sentences: owned.map(run => ({
      start: roundMs(run[0].start),
      end: roundMs(run.at(-1).end),
      original: textOf(run).trim(),
    })),
    nextSkipSec: roundMs(
      Math.min(WINDOW_TAIL_SEC, Math.max(0, cut - TRANSLATION_WINDOW_SEC)),
    ),
  };
}
