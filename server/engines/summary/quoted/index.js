// A summary made of the transcript's own sentences, for a server with no language model.
// It names no owner and no deadline of its own, since wording alone gets them wrong.
import { DECISION, givesTask, OPENING_FILLER, QUESTION } from '../cues.js';
import { blocksOf, layOut, SHARE_OF_POINTS } from '../layout.js';
import { createRanking } from '../ranking.js';
import { readRequest, steerBy } from '../steering.js';
import {
  languageOf,
  sentencesOf,
  speakersOf,
  spokenText,
  usualPoints,
} from '../transcript.js';
import { CHINESE, ENGLISH } from '../words.js';
import { findExchanges } from './questions.js';

const MOST_LISTED = 40;
const FEWEST_TERMS = 3;

// A passage cut from a longer sentence trails off.
const tidied = text =>
  (text.replace(OPENING_FILLER, '') || text).replace(/[，,；;、]$/, '…');

/** `{text, points, isAsAsked}`. It cannot be in another language than the transcript's. */
export function quoteSummary({ transcript, format, request = '' }) {
  const sentences = sentencesOf(transcript);
  const speakers = speakersOf(sentences);
  const language = languageOf(spokenText(sentences));
  const words = language === 'zh-Hant' ? CHINESE : ENGLISH;
  const asked = readRequest(request);
  const steering = steerBy(asked.clauses, sentences, speakers);
  const choose = createRanking(sentences, steering);
  const allowed = sentences.filter(steering.allowed);
  const count = asked.size(
    Math.max(3, Math.round(usualPoints(transcript) * SHARE_OF_POINTS[format])),
  );

  const pointOf = ({ text, speaker }) => ({
    text: tidied(text),
    quote: text,
    after:
      speaker && speakers.length > 1 && format !== 'paragraph'
        ? words.aside(speaker)
        : '',
  });
  const all = (test, most) =>
    choose(
      allowed.filter(({ text }) => test(text)),
      most,
      { keepSimilar: true },
    );
  const tasks = all(
    givesTask,
    format === 'actions' ? asked.size(MOST_LISTED) : MOST_LISTED,
  );
  const decisions = all(
    text => DECISION.test(text) && !QUESTION.test(text),
    MOST_LISTED,
  );

  function keyPoints() {
    const said = new Set(format === 'minutes' ? [...tasks, ...decisions] : []);
    const rest = (allowed.length > 0 ? allowed : sentences).filter(
      sentence => !said.has(sentence),
    );
    const full = rest.filter(({ terms }) => terms.length >= FEWEST_TERMS);
    return choose(full.length > 0 ? full : rest, count);
  }

  const exchanges = () =>
    choose(findExchanges(sentences).filter(steering.allowed), count).map(
      ({ question, answer }) => ({
        question: { text: tidied(question.text) },
        answer: pointOf({
          ...answer[0],
          text: answer.map(({ text }) => text).join(words.space),
        }),
      }),
    );

  const found = {
    speakers,
    tasks: tasks.map(pointOf),
    decisions: decisions.map(pointOf),
    points: keyPoints().map(pointOf),
    exchanges: format === 'qa' ? exchanges() : [],
  };
  return {
    ...layOut([...blocksOf(format, found, words), [words.label]], words),
    isAsAsked: (asked.language ?? language) === language,
  };
}
