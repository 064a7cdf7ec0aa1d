import { lengthOf } from '../transcript.js';
import { BARE_ASSENT, QUESTION, TAG_QUESTION } from '../cues.js';

const SENTENCES_SEARCHED = 5;
const ENOUGH_OF_AN_ANSWER = 16;

const asks = ({ text }) => QUESTION.test(text);

/** What follows a question until the next one: another voice's reply, or its own. */
function answerTo(question, sentences) {
  const following = sentences.slice(
    question.index + 1,
    question.index + 1 + SENTENCES_SEARCHED,
  );
  const reply = following.findIndex(
    ({ speaker }) => speaker !== question.speaker,
  );
  const from = reply === 1 ? 1 : 0;
  const answer = [];
  for (const sentence of following.slice(from)) {
    const length = lengthOf(answer.map(({ text }) => text).join(' '));
    if (
      asks(sentence) ||
      length >= ENOUGH_OF_AN_ANSWER ||
      sentence.speaker !== following[from].speaker
    ) {
      break;
    }
    answer.push(sentence);
  }
  return answer;
}

/**
 * Each question that was answered, as one passage that can be ranked like a
 * sentence: `{index, speaker, text, terms, question, answer}`.
 */
export const findExchanges = sentences =>
  sentences
    .filter(
      sentence =>
        asks(sentence) &&
        !TAG_QUESTION.test(sentence.text) &&
        sentence.terms.length > 0,
    )
    .map(question => ({ question, answer: answerTo(question, sentences) }))
    .filter(({ answer }) => answer.some(({ text }) => !BARE_ASSENT.test(text)))
    .map(({ question, answer }) => ({
      index: question.index,
      text: answer.map(({ text }) => text).join(' '),
      terms: [...new Set([question, ...answer].flatMap(({ terms }) => terms))],
      question,
      answer,
    }));
