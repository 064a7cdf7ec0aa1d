/**
 * Divides sentences into the parts in which their sound is made and sent.
 *
 * An utterance is what gets one tune: a sentence, or as much of a long one as
 * the model takes well. A part is a run of an utterance's tokens. The first part
 * is short, so that sound starts soon, and each may be as much longer as still
 * lets it be made while those before it play at double speed.
 */
import { PAUSE_MS } from './prosody/sounds.js';

const FIRST_PART_SEC = 1.3;
const GROWING_FROM_SEC = 1;
const GROWTH = 0.35;
const LONGEST_PART_SEC = 6;
const SHORTEST_REMAINDER_SEC = 0.5;
// Kokoro rushes longer ones.
const LONGEST_UTTERANCE_SEC = 12;
const LONGEST_WORD = 30;

const SYLLABLE_SEC = 0.24;
const EDGES_SEC = 0.25;
const REST_SEC = { continuing: 0.08, sentence: 0.3, paragraph: 0.6, end: 0.1 };

function secondsOf({ kind, text, length, spell }) {
  if (kind === 'english') {
    const spelt = spell || !/[aeiouy]/i.test(text);
    return spelt ? 0.2 * text.length : 0.06 + 0.052 * text.length;
  }
  return kind === 'pause' ? PAUSE_MS[length] / 1000 : SYLLABLE_SEC;
}

const total = tokens =>
  tokens.reduce((sum, token) => sum + secondsOf(token), 0);

/** A run of letters far longer than any word is said in pieces. */
function wordSized(token) {
  if (token.kind !== 'english' || token.text.length <= LONGEST_WORD) {
    return [token];
  }
  const pieces = token.text.match(new RegExp(`.{1,${LONGEST_WORD / 2}}`, 'gu'));
  return pieces.map(text => ({ ...token, text }));
}

/** Where a run from `first` should end to last about `seconds`: best at a pause, else between words. */
function cutAfter(tokens, first, seconds) {
  let elapsed = 0;
  let limit;
  let word;
  let pause;
  for (let index = first; index < tokens.length; index++) {
    const { kind, wordStart, reading } = tokens[index];
    // Erhua is part of the syllable before it.
    if (
      index > first &&
      elapsed <= seconds &&
      kind !== 'pause' &&
      reading !== 'r5'
    ) {
      limit = index;
      if (elapsed >= seconds / 2) {
        word = wordStart === false ? word : index;
        pause = tokens[index - 1].kind === 'pause' ? index : pause;
      }
    }
    elapsed += secondsOf(tokens[index]);
    if (
      elapsed > seconds + SHORTEST_REMAINDER_SEC &&
      index > first &&
      kind !== 'pause'
    ) {
      return pause ?? word ?? limit ?? index;
    }
  }
  return tokens.length;
}

function utterancesOf(sentence) {
  const tokens = sentence.tokens.flatMap(wordSized);
  const utterances = [];
  for (let first = 0, end; first < tokens.length; first = end) {
    end = cutAfter(tokens, first, LONGEST_UTTERANCE_SEC);
    const run = tokens.slice(first, end);
    utterances.push({
      tokens: run.slice(
        0,
        run.findLastIndex(({ kind }) => kind !== 'pause') + 1,
      ),
      ending: end < tokens.length ? 'continuing' : sentence.ending,
    });
  }
  return utterances;
}

function restAfter({ ending }, { paragraphEnd }) {
  if (ending === 'continuing') {
    return REST_SEC.continuing;
  }
  return paragraphEnd ? REST_SEC.paragraph : REST_SEC.sentence;
}

/** The parts of one sentence, which begins `elapsed` seconds into the speech. */
function* partsOf(sentence, elapsed, lastRestSec) {
  const { start, end, voice } = sentence;
  const utterances = utterancesOf(sentence);
  for (const utterance of utterances) {
    const { tokens } = utterance;
    const rest =
      (utterance === utterances.at(-1) ? lastRestSec : null) ??
      restAfter(utterance, sentence);
    for (let first = 0, last; first < tokens.length; first = last) {
      const allowed = Math.max(
        FIRST_PART_SEC,
        GROWING_FROM_SEC + GROWTH * elapsed,
      );
      last = cutAfter(tokens, first, Math.min(allowed, LONGEST_PART_SEC));
      const closes = last === tokens.length;
      const restSec = closes ? rest : 0;
      const seconds =
        total(tokens.slice(first, last)) + restSec + (closes ? EDGES_SEC : 0);
      yield { utterance, first, last, restSec, seconds, start, end, voice };
      elapsed += seconds;
    }
  }
}

function* silence(seconds, { start, end }) {
  const count = Math.ceil(seconds / LONGEST_PART_SEC);
  for (let index = 0; index < count; index++) {
    yield { seconds: seconds / count, start, end };
  }
}

/**
 * Parts: `{utterance, first, last, restSec, seconds, start, end, voice}`. A part says
 * the tokens from `first` up to `last`, then rests. `seconds` is an estimate;
 * `start` and `end` place its sentence in the text. One of `pauses` becomes parts
 * with no utterance, in place of the rest there.
 */
export function planParts(sentences, pauses = []) {
  const steps = [...sentences, ...pauses].sort((a, b) => a.start - b.start);
  const parts = [];
  let elapsed = 0;
  steps.forEach((step, index) => {
    const next = steps[index + 1];
    const lastRestSec = !next ? REST_SEC.end : next.tokens ? null : 0;
    for (const part of step.tokens
      ? partsOf(step, elapsed, lastRestSec)
      : silence(step.seconds, parts.at(-1) ?? sentences[0])) {
      parts.push(part);
      elapsed += part.seconds;
    }
  });
  return parts;
}
