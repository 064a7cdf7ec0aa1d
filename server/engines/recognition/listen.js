import { joinSamples } from '../audio/samples.js';
import { withoutLoops } from '../whisper/repeats.js';
import { toHongKong } from '../script/index.js';
import { planWindows, speechSeconds } from '../audio/windows.js';
import { partsOfWord, wordsOfPieces } from '../words.js';

const STATE_SEC = 0.02;
// Whisper now and then passes over a sentence. This much speech without a word
// is heard again by itself.
const SKIPPED_SEC = 1.2;
// Less than this is the edge of a word that was heard.
const SLIVER_SEC = 0.3;

function wordsOfTurn({ language, pieces }, window, task) {
  const mandarin = language === 'cmn' || task === 'written-chinese';
  // Japanese has characters of its own.
  const respell = text =>
    language === 'ja' ? text : toHongKong(text, { mandarin });
  return wordsOfPieces(pieces, respell).map(({ w, start, end }) => {
    const from = window.sourceTime(start);
    return { w, start: from, end: from + end - start, language };
  });
}

async function hearWindow(recogniser, window, options) {
  const { turns, voiceStates } = await recogniser.recognise(window, options);
  const words = withoutLoops(
    turns.flatMap(turn => wordsOfTurn(turn, window, options.task)),
  );
  if (window.cutShort && words.length) {
    // The recogniser takes the end of its audio for the end of a sentence.
    const { before, body } = partsOfWord(words.at(-1));
    words.at(-1).w = before + body;
  }
  return { window, words, voiceStates };
}

function skippedStretches(words, spans, from, to) {
  const starts = [from, ...words.map(word => word.end)];
  return starts
    .map((start, i) => ({ start, end: words[i]?.start ?? to }))
    .filter(gap => speechSeconds(spans, gap.start, gap.end) >= SKIPPED_SEC);
}

function statesOf(heard) {
  if (!heard[0]?.voiceStates) {
    return null;
  }
  const { width } = heard[0].voiceStates;
  const times = heard.flatMap(({ window, voiceStates }) =>
    Array.from({ length: voiceStates.data.length / width }, (_, frame) =>
      window.sourceTime((frame + 0.5) * STATE_SEC),
    ),
  );
  const data = joinSamples(heard.map(({ voiceStates }) => voiceStates.data));
  return { data, width, times: Float32Array.from(times) };
}

/**
 * The words spoken in `samples` between `from` and `to`, each with its language,
 * and the recogniser's `states` for telling voices apart, if it has any.
 *
 * A recogniser is `{recognise({samples, spans}, options)}`, which gives
 * `{turns: [{language, pieces: [{text, start, end}]}], voiceStates?}`.
 */
export async function listen(
  recogniser,
  { samples, spans, from, to },
  options,
) {
  async function hearBetween(start, end, speech, onWords) {
    const heard = [];
    for (const window of planWindows(samples, speech, start, end)) {
      options.signal?.throwIfAborted();
      heard.push(await hearWindow(recogniser, window, options));
      onWords?.(heard.flatMap(part => part.words));
    }
    return heard;
  }

  const heard = await hearBetween(from, to, spans, options.onWords);
  const words = heard.flatMap(part => part.words);
  const gaps = words.length ? skippedStretches(words, spans, from, to) : [];
  for (const { start, end } of gaps) {
    const unheard = spans.filter(
      span => speechSeconds([span], start, end) > SLIVER_SEC,
    );
    const again = await hearBetween(start, end, unheard);
    words.push(...again.flatMap(part => part.words));
  }
  return {
    words: words.sort((a, b) => a.start - b.start),
    states: statesOf(heard),
  };
}

/** The language that takes up most of the words' time. */
export function mainLanguage(words) {
  const seconds = new Map();
  for (const { language, start, end } of words) {
    seconds.set(language, (seconds.get(language) ?? 0) + end - start);
  }
  return [...seconds].sort((a, b) => b[1] - a[1])[0]?.[0] ?? null;
}
