// A transcript made ready for the model, and the model's words made ready for the reader.
import { toWritten } from '../../../../core/written/index.js';
import {
  toSimplified,
  toTraditional,
  withChineseStops,
} from '../../languageModel/chinese.js';
import { translateText } from '../../translation/text.js';
import { readRequest, steerBy } from '../steering.js';
import { termsOf } from '../terms.js';
import {
  languageOf,
  sentencesOf,
  speakersOf,
  spokenText,
} from '../transcript.js';
import { createFactCheck } from './facts.js';
import { CHINESE_PROMPTS, ENGLISH_PROMPTS } from './prompts.js';

const TOKENS_OF_A_NAME = 4;

const checkAgainst = sentences =>
  createFactCheck(
    sentences
      .map(
        ({ speaker = '', text, written }) => `${speaker}: ${text} ${written}`,
      )
      .join('\n'),
  );

/** Going through Simplified would turn 鍾生 into 鐘生. */
function restorerOf(speakers) {
  const changed = speakers
    .map(name => [toTraditional(toSimplified(name)), name])
    .filter(([after, name]) => after !== name);
  return text =>
    changed.reduce(
      (restored, [after, name]) => restored.replaceAll(after, () => name),
      toTraditional(withChineseStops(text)),
    );
}

export async function readTranscript(writer, { transcript, request }, options) {
  const spoken = sentencesOf(transcript);
  const speakers = speakersOf(spoken);
  const language = languageOf(spokenText(spoken));
  const isChinese = language === 'zh-Hant';
  const toPlain = isChinese ? toSimplified : text => text;
  const sentences = spoken.map(sentence => {
    const written = toWritten(sentence.text);
    return {
      ...sentence,
      written,
      plain: toPlain(written),
      name: sentence.speaker && toPlain(sentence.speaker),
      terms: termsOf(`${sentence.text} ${written}`),
    };
  });
  const counts = await writer.countTokens(
    sentences.map(({ plain }) => plain),
    options,
  );
  sentences.forEach(
    (sentence, at) => (sentence.tokens = counts[at] + TOKENS_OF_A_NAME),
  );

  // A subject is looked for in the transcript's own language.
  const asked = readRequest(request);
  for (const clause of asked.clauses) {
    const from = languageOf(clause.subject);
    if (from !== language && termsOf(clause.subject).length > 0) {
      const text = clause.subject;
      clause.subject += ` ${await translateText(writer, { text, from, target: language }, options)}`;
    }
  }
  const steering = steerBy(asked.clauses, sentences, speakers);
  const prompts = isChinese ? CHINESE_PROMPTS : ENGLISH_PROMPTS;
  const wishes = asked.clauses.flatMap(({ text, subject, intent }) => {
    const isFound = steering.found.some(clause => clause.text === text);
    if (intent === 'keep') {
      return prompts.keep(toPlain(toWritten(subject)));
    }
    return intent === 'omit' && isFound
      ? []
      : prompts.request(JSON.stringify(toPlain(toWritten(text))));
  });

  const restoreChinese = isChinese && restorerOf(speakers);
  return {
    sentences,
    speakers,
    language,
    asked,
    steering,
    prompts,
    wishes,
    checkAgainst,
    restore(text) {
      const bare = text.replace(/\*\*|^\s*(?:[-•*]|\d+\.) /g, '').trim();
      return isChinese ? restoreChinese(bare) : bare;
    },
  };
}
