import { cleanSpeechText } from '../../../../core/speechText.js';
import { createChooser, keyOf, placesOf } from './choices.js';
import { maskMarkup } from './markup.js';
import { toPlainForms } from './plainForms.js';
import { isSimplified } from './script.js';
import { bareWords, readSentence, wordsByFigure } from './sentence.js';
import { findSentences } from './sentences.js';
import { exampleOf } from './syllables/examples.js';
import { alternativesOf } from './syllables/index.js';
import { spokenForm } from './tokens.js';

export { FIGURE_KINDS } from './figures.js';
export { exampleOf };

function read(text, { language, choices = [] }) {
  const masked = maskMarkup(cleanSpeechText(text));
  const simplified = language !== 'en' && isSimplified(masked, language);
  const chooser = createChooser(choices, language);
  const unsayable = new Set();
  const sentences = findSentences(masked).flatMap(span => {
    const plain = toPlainForms(masked.slice(span.start, span.end));
    const said = readSentence(plain, {
      language,
      simplified,
      chooser,
      unsayable,
    });
    return said.tokens.length
      ? Object.assign(span, said, { spoken: spokenForm(said.tokens) })
      : [];
  });
  sentences.forEach((sentence, i) => {
    const next = sentences[i + 1];
    sentence.paragraphEnd =
      !next || masked.slice(sentence.end, next.start).includes('\n');
    if (sentence.paragraphEnd && sentence.ending === 'continuing') {
      sentence.ending = 'statement';
    }
  });
  return {
    sentences,
    simplified,
    unsayable: [...unsayable],
    applied: chooser.applied(),
  };
}

/**
 * What to say for typed text: `{sentences, unsayable, applied}`.
 *
 * A sentence is `{start, end, ending, paragraphEnd, spoken, tokens}`; its offsets
 * index `cleanSpeechText(text)`. A token is one of
 * - `{kind: 'syllable', text, reading, word, at, wordStart, chosen?, figure?}`
 * - `{kind: 'english', text, spell?, figure?}`
 * - `{kind: 'pause', text, length: 'short' | 'comma' | 'long'}`.
 *
 * `choices` are the person's corrections, `{word, at, reading, here?}` or
 * `{figure, as, here?}`, and `applied` those that change this text. `unsayable`
 * lists the characters that were left out because this language has no sound for them.
 */
export function readText(text, options) {
  const { sentences, unsayable, applied } = read(text, options);
  return {
    sentences: sentences.map(
      ({ start, end, ending, paragraphEnd, spoken, tokens }) => ({
        start,
        end,
        ending,
        paragraphEnd,
        spoken,
        tokens,
      }),
    ),
    unsayable,
    applied,
  };
}

const END_MARKS = {
  statement: '。.',
  question: '？?',
  exclamation: '！!',
  continuing: '，,',
};

function describeSyllable({ text, reading, word, at, chosen }, here, style) {
  const alternatives = [
    ...new Set([...alternativesOf(text, style.language), reading]),
  ];
  const options = alternatives.map(one => ({
    reading: one,
    example: exampleOf(text, one, style.language, style.simplified),
  }));
  return {
    ...{ text, reading, word, at, alternatives, here, chosen: Boolean(chosen) },
    ...(options.length > 1 && { options }),
  };
}

function describeFigures({ figures, tokens }) {
  const said = wordsByFigure(tokens);
  return figures.map(({ text, here, choices, ...figure }, number) => {
    const options = figure.options();
    const as =
      choices.at(-1)?.as ??
      options.find(({ spoken }) => bareWords(spoken) === said[number])?.as ??
      null;
    const chosen = choices.length > 0;
    return options.length && { figure: { text, here, as, chosen, options } };
  });
}

/** The reading as people are shown it. A token's `after` is the punctuation that follows it. */
export function describeReading(text, options) {
  const { sentences, simplified, unsayable, applied } = read(text, options);
  const style = { language: options.language, simplified };
  let spoken = '';
  const tokens = sentences.flatMap((sentence, i) => {
    const inEnglish = sentence.tokens.every(({ kind }) => kind !== 'syllable');
    const gap = sentence.paragraphEnd ? '\n' : inEnglish ? ' ' : '';
    const end =
      END_MARKS[sentence.ending][inEnglish ? 1 : 0] +
      (i === sentences.length - 1 ? '' : gap);
    spoken += sentence.spoken + end;
    const places = placesOf(keyOf(sentence.plain), sentence.tokens);
    const figures = describeFigures(sentence);
    return sentence.tokens.flatMap((token, k) => {
      const next = sentence.tokens[k + 1];
      const pause = next?.kind === 'pause' ? next.text : '';
      return token.kind === 'pause'
        ? []
        : {
            ...(token.kind === 'syllable'
              ? describeSyllable(token, places[k], style)
              : { text: token.text, reading: null }),
            ...figures[token.figure],
            start: sentence.start,
            after: next ? pause : end,
          };
    });
  });
  return { spoken, tokens, unsayable, applied };
}

/** Compiles a language's patterns and dictionaries ahead of its first request. */
export function warmUp(language) {
  // Repeated, since V8 compiles to machine code only what has run often.
  for (const sample of [
    '第2天买$3.5。It is 5 km.',
    '2:30見，OK？On 1/2/2026.',
  ]) {
    describeReading(sample.repeat(100), { language });
  }
}
