// The syllable head is a second opinion on where people speak: it finds speech
// that music hid from the detector, and none in tones that the detector took for it.
import { mergeSpans, spansWithin, speechSeconds } from '../audio/spans.js';
import { isSaid } from '../words.js';
import { anySyllable } from './guide/syllables.js';
import { SYLLABLE_FRAME_SEC } from './syllableGraph.js';

const MARKED = 0.2;
const BEFORE_MARK_SEC = 0.14;
const AFTER_MARK_SEC = 0.2;
// The syllables that a span needs, when the detector was sure of it and when it was not.
const LEAST_SURE = 0.3;
const LEAST_UNSURE = 2.6;
// An unsure span needs this many different words, each with less than this risk.
const LEAST_CLEAR = 2;
const CLEAR_RISK = 0.2;

/** The parts of a window's `spans` in which the head's `frames` hold speech. Those that only it found are `unsure`. */
export function heardSpans(spans, frames) {
  const marks = frames.map((frame, i) => ({
    at: i * SYLLABLE_FRAME_SEC,
    chance: anySyllable(frame),
  }));
  const syllablesIn = ({ start, end }) =>
    marks
      .filter(({ at }) => at > start - BEFORE_MARK_SEC && at < end)
      .reduce((sum, { chance }) => sum + chance, 0);
  const sure = spans.filter(
    span => !span.unsure && syllablesIn(span) >= LEAST_SURE,
  );
  const marked = marks
    .filter(({ chance }) => chance >= MARKED)
    .map(({ at }) => ({
      start: at - BEFORE_MARK_SEC,
      end: at + AFTER_MARK_SEC,
    }));
  const found = spans
    .filter(span => span.unsure)
    .flatMap(({ start, end }) => spansWithin(mergeSpans(marked), start, end));
  return mergeSpans([...sure, ...found])
    .map(span =>
      speechSeconds(sure, span.start, span.end)
        ? span
        : { ...span, unsure: true },
    )
    .filter(span => !span.unsure || syllablesIn(span) >= LEAST_UNSURE);
}

/**
 * `pieces` without those of the `unsure` spans in which the search only guessed:
 * the head takes a quick run of notes for syllables, but they make no words.
 */
export function withoutGuesses(pieces, spans) {
  const guessed = spans
    .filter(span => span.unsure)
    .map(({ start, end }) =>
      pieces.filter(piece => piece.start >= start && piece.end <= end),
    )
    .filter(own => {
      const clear = own.filter(
        ({ text, risk }) => isSaid(text) && risk < CLEAR_RISK,
      );
      const letters = clear.flatMap(({ text }) =>
        text.match(/\p{sc=Han}|\S+/gu),
      );
      return new Set(letters).size < LEAST_CLEAR;
    })
    .flat();
  return pieces.filter(piece => !guessed.includes(piece));
}
