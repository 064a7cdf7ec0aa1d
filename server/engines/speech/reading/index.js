import { cleanSpeechText } from '../../../../core/speechText.js';
import { writeOutChinese } from './chinese/index.js';
import { writeOutEnglish } from './english/index.js';
import { maskMarkup } from './markup.js';
import { toPlainForms } from './plainForms.js';
import { isSimplified } from './script.js';
import { findSentences } from './sentences.js';
import { alternativesOf, readSyllables } from './syllables/index.js';
import { spokenForm, tokenise } from './tokens.js';

// "It costs $5" is English in any voice; "5 km" alone is not.
const isEnglish = (sentence, language) =>
  language === 'en' ||
  (!/\p{Script=Han}/u.test(sentence) &&
    /\b[a-z]{3}/.test(sentence) &&
    /[A-Za-z]{2}\W.*\b[A-Za-z]{2}/.test(sentence));

/**
 * What to say for typed text: `{sentences, unsayable}`.
 *
 * A sentence is `{start, end, ending, paragraphEnd, spoken, tokens}`; its offsets
 * index `cleanSpeechText(text)`. A token is one of
 * - `{kind: 'syllable', text, reading, word, at, wordStart, chosen?}`
 * - `{kind: 'english', text, spell?}`
 * - `{kind: 'pause', text, length: 'short' | 'comma' | 'long'}`.
 *
 * `choices` are the person's own readings, `[{word, at, reading}]`. `unsayable`
 * lists the characters that were left out because this language has no sound for them.
 */
export function readText(text, { language, choices = [] }) {
  const masked = maskMarkup(cleanSpeechText(text));
  const style = {
    language,
    simplified: language !== 'en' && isSimplified(masked, language),
    choices: choices.toSorted((a, b) => a.word.length - b.word.length),
  };
  const unsayable = new Set();
  const sentences = findSentences(masked).flatMap(span => {
    const plain = toPlainForms(masked.slice(span.start, span.end));
    const said = isEnglish(plain, language)
      ? writeOutEnglish(plain)
      : writeOutChinese(plain, style);
    const tokens = tokenise(said, readSyllables(said, style), unsayable);
    return tokens.length ? { ...span, spoken: spokenForm(tokens), tokens } : [];
  });
  sentences.forEach((sentence, i) => {
    const next = sentences[i + 1];
    sentence.paragraphEnd =
      !next || masked.slice(sentence.end, next.start).includes('\n');
    if (sentence.paragraphEnd && sentence.ending === 'continuing') {
      sentence.ending = 'statement';
    }
  });
  return { sentences, unsayable: [...unsayable] };
}

const END_MARKS = {
  statement: '。.',
  question: '？?',
  exclamation: '！!',
  continuing: '，,',
};

function describeToken({ kind, text, reading, word, at, chosen }, language) {
  if (kind !== 'syllable') {
    return { text, reading: null };
  }
  const alternatives = [
    ...new Set([...alternativesOf(text, language), reading]),
  ];
  return { text, reading, word, at, alternatives, chosen: Boolean(chosen) };
}

/** The reading as people are shown it. A token's `after` is the punctuation that follows it. */
export function describeReading(text, options) {
  const { sentences, unsayable } = readText(text, options);
  let spoken = '';
  const tokens = sentences.flatMap((sentence, i) => {
    const inEnglish = sentence.tokens.every(({ kind }) => kind !== 'syllable');
    const gap = sentence.paragraphEnd ? '\n' : inEnglish ? ' ' : '';
    const end =
      END_MARKS[sentence.ending][inEnglish ? 1 : 0] +
      (i === sentences.length - 1 ? '' : gap);
    spoken += sentence.spoken + end;
    return sentence.tokens.flatMap((token, k) => {
      const next = sentence.tokens[k + 1];
      const pause = next?.kind === 'pause' ? next.text : '';
      return token.kind === 'pause'
        ? []
        : {
            ...describeToken(token, options.language),
            after: next ? pause : end,
          };
    });
  });
  return { spoken, tokens, unsayable };
}

/** Compiles a language's patterns and dictionaries ahead of its first request. */
export function warmUp(language) {
  // Repeated, since V8 compiles to machine code only what has run often.
  for (const sample of [
    '第2天买$3.5。It is 5 km.',
    '2:30見，OK？On 1/2/2026.',
  ]) {
    readText(sample.repeat(100), { language });
  }
}
