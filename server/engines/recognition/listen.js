import { joinSamples, secondsOf } from '../audio/samples.js';
import {
  gapsOf,
  inOrder,
  mergeSpans,
  SHORTEST_PAUSE_SEC,
  speechSeconds,
} from '../audio/spans.js';
import { withMasked } from '../audio/voiceActivity.js';
import { openingWindow, planWindows } from '../audio/windows.js';
import { toHongKong } from '../script/index.js';
import { withoutLoops } from '../whisper/repeats.js';
import { partsOfWord, wordsOfPieces } from '../words.js';
import { punctuate } from './punctuation.js';

const STATE_SEC = 0.02;
// Whisper now and then passes over a sentence. This much speech without a word
// is heard again by itself.
const SKIPPED_SEC = 1.2;
// Less than this is the edge of a word that was heard.
const SLIVER_SEC = 0.3;

function inSource(window, { start, end, ...rest }) {
  const from = window.sourceTime(start);
  return { ...rest, start: from, end: from + end - start };
}

function wordsOfTurn({ language, pieces }, window) {
  // Japanese has characters of its own.
  const respell = text =>
    language === 'ja'
      ? text
      : toHongKong(text, { mandarin: language === 'cmn' });
  return wordsOfPieces(pieces, respell).map(word => ({
    ...inSource(window, word),
    language,
  }));
}

const wordsOf = (turns, window) =>
  withoutLoops(turns.flatMap(turn => wordsOfTurn(turn, window)));

/** `words` as speech that goes on, with no mark after the last. */
function unfinished(words) {
  return words.map((word, i) => {
    const { before, body } = partsOfWord(word);
    return i === words.length - 1 ? { ...word, w: before + body } : word;
  });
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

/** Characters of each language: those `before`, and those of `words`. */
function countLanguages(words, before) {
  const counts = { ...before };
  for (const { language, w } of words) {
    counts[language] = (counts[language] ?? 0) + w.length;
  }
  return counts;
}

/**
 * The punctuated `words` spoken in `samples` between `from` and `to`, the `spans`
 * of speech, and the recogniser's `states` for telling voices apart, if it has any.
 * If the audio `goesOn`, its end is no pause. `onWords` gets the words so far.
 * With `previews` the first of them come early, from a short window that serves only that.
 *
 * A recogniser is `{recognise({samples, spans}, {language, heardLanguages, signal, onTurns})}`.
 * It gives `{turns: [{language, pieces: [{text, start, end, risk?}]}], spans?, voiceStates?}`,
 * where `spans` are those in which it found speech and `risk` is the chance of an error.
 */
export async function listen(
  { recogniser, findSpeech },
  { samples, from = 0, to = secondsOf(samples), goesOn, previews },
  { onWords, ...options },
) {
  const detected = await findSpeech(samples);
  const words = [];
  const spoken = [];

  const allSpans = () =>
    mergeSpans([...detected, ...spoken.filter(span => !span.unsure), ...words]);

  function punctuated(more = []) {
    const spans = mergeSpans([...allSpans(), ...more]);
    if (
      goesOn &&
      spans.at(-1)?.end >= secondsOf(samples) - SHORTEST_PAUSE_SEC
    ) {
      spans.at(-1).end = Infinity;
    }
    return punctuate(inOrder([...words, ...more]), spans);
  }

  let shownUntil = 0;
  function show(soFar) {
    if (soFar.at(-1)?.end > shownUntil) {
      shownUntil = soFar.at(-1).end;
      onWords?.(unfinished(soFar));
    }
  }

  async function hear(window) {
    options.signal?.throwIfAborted();
    const draft = turns => show(punctuated(wordsOf(turns, window)));
    const result = await recogniser.recognise(window, {
      ...options,
      heardLanguages: countLanguages(words, options.heardLanguages),
      onTurns: onWords && draft,
    });
    draft(result.turns);
    return result;
  }

  async function hearBetween(speech, ...limits) {
    const heard = [];
    for (const window of planWindows(samples, speech, ...limits)) {
      const result = await hear(window);
      // The recogniser takes the end of its audio for the end of a sentence.
      const said = wordsOf(result.turns, window);
      words.push(...(window.cutShort ? unfinished(said) : said));
      const spans = result.spans ?? window.spans.filter(span => !span.unsure);
      spoken.push(...spans.map(span => inSource(window, span)));
      heard.push({ window, voiceStates: result.voiceStates });
    }
    return heard;
  }

  const opening = previews && onWords && openingWindow(samples, detected);
  if (opening) {
    await hear(opening);
  }
  const heard = await hearBetween(withMasked(samples, detected), from, to);
  const speech = [...spoken];
  for (const gap of words.length ? gapsOf(words, from, to) : []) {
    const secondsIn = spans => speechSeconds(spans, gap.start, gap.end);
    if (secondsIn(speech) >= SKIPPED_SEC) {
      const unheard = speech.filter(span => secondsIn([span]) > SLIVER_SEC);
      await hearBetween(unheard, gap.start, gap.end);
    }
  }
  return {
    words: punctuated(),
    spans: allSpans(),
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
