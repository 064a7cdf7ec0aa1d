// A summary made of the transcript's own sentences, for a server with no language model.
import { isChinese, lengthOf, sentencesOf } from '../transcript.js';
import { findActions } from './actions.js';
import { DECISION, OPENING_FILLER, QUESTION } from './cues.js';
import { findExchanges } from './questions.js';
import { createRanking } from './ranking.js';
import { readRequest } from './steering.js';
import { subjectsOf, termsOf } from './terms.js';
import { CHINESE, ENGLISH } from './words.js';

const MOST_DECISIONS = 20;
const MOST_ACTIONS = 40;
const MOST_SUBJECTS = 6;
const FEWEST_TERMS = 3;

function readSentences(transcript) {
  return sentencesOf(transcript).map(sentence => {
    const bare = sentence.text.replace(OPENING_FILLER, '');
    const text = lengthOf(bare) > 0 ? bare : sentence.text;
    return { ...sentence, text, terms: termsOf(text) };
  });
}

function study({ transcript, request = '' }) {
  const sentences = readSentences(transcript);
  const steering = readRequest(request, sentences);
  const choose = createRanking(sentences, {
    wanted: passage =>
      (passage.question
        ? [passage.question, ...passage.answer]
        : [passage]
      ).some(steering.wanted),
  });
  const allowed = sentences.filter(steering.allowed);
  // Three points for a minute of speech, and fifteen for three hours.
  const usual = Math.max(
    3,
    Math.round(2.4 * Math.log(lengthOf(transcript) / 80)),
  );

  function keyPoints(share, except = []) {
    const rest = allowed.filter(sentence => !except.includes(sentence));
    const full = rest.filter(({ terms }) => terms.length >= FEWEST_TERMS);
    const pool =
      [full, rest, except.length ? [] : sentences].find(
        some => some.length > 0,
      ) ?? [];
    return choose(pool, steering.size(Math.max(3, Math.round(usual * share))));
  }

  function actions() {
    const found = new Map(
      findActions(sentences)
        .filter(
          ({ sentence, owner }) =>
            steering.allowed(sentence) && (owner || !steering.ownersOnly),
        )
        .map(action => [action.sentence, action]),
    );
    return choose([...found.keys()], steering.size(MOST_ACTIONS), {
      keepSimilar: true,
    }).map(sentence => found.get(sentence));
  }

  const decisions = () =>
    choose(
      allowed.filter(({ text }) => DECISION.test(text) && !QUESTION.test(text)),
      MOST_DECISIONS,
      { keepSimilar: true },
    );

  const exchanges = () =>
    choose(
      findExchanges(sentences).filter(({ question, answer }) =>
        [question, ...answer].some(steering.allowed),
      ),
      steering.size(Math.max(4, Math.round(usual * 0.75))),
    );

  return {
    words: isChinese(sentences) ? CHINESE : ENGLISH,
    speakers: [
      ...new Set(sentences.map(({ speaker }) => speaker).filter(Boolean)),
    ],
    subjects: () => subjectsOf(allowed, MOST_SUBJECTS),
    ownersOnly: steering.ownersOnly,
    keyPoints,
    actions,
    decisions,
    exchanges,
  };
}

// A passage cut from a longer sentence trails off.
const quote = ({ text }) =>
  text
    .replace(/[，,；;、]$/, '…')
    .replace(/^[a-z](?=[a-z]* [a-z])/, first => first.toUpperCase());

/** Each format as a list of blocks, and each block as a list of lines. */
function formatsOf({ words, speakers, ownersOnly, ...find }) {
  const labelled = (label, text) => `${label}${words.colon}${text}`;
  const listed = (label, items) =>
    items.length ? [labelled(label, items.join(words.list))] : [];
  const by = speaker =>
    speaker && speakers.length > 1 ? words.aside(speaker) : '';
  const point = sentence => `• ${quote(sentence)}${by(sentence.speaker)}`;
  const prose = sentences => sentences.map(quote).join(words.space);
  const task = ({ sentence, owner, deadline }) =>
    `• ${labelled(owner ?? words.noOwner, quote(sentence))}${deadline ? words.aside(labelled(words.due, deadline)) : ''}`;
  const section = (heading, lines, ifNone) => [
    heading,
    ...(lines.length ? lines : [ifNone]),
  ];
  const noActions = ownersOnly ? words.noOwnedActions : words.noActions;
  const orKeyPoints = (blocks, ifNone) =>
    blocks.flat().length
      ? blocks
      : [[ifNone], [words.keyPoints, ...find.keyPoints(0.5).map(point)]];

  return {
    highlights: () => [
      ...find
        .keyPoints(0.45)
        .map((sentence, at) => [
          `${at + 1}. ${quote(sentence)}${by(sentence.speaker)}`,
        ]),
      listed(words.subjects, find.subjects()),
    ],
    paragraph: () => [[prose(find.keyPoints(0.9))]],
    bullets: () => [find.keyPoints(1.25).map(point)],
    qa: () =>
      orKeyPoints(
        find
          .exchanges()
          .map(({ question, answer }) => [
            labelled(words.question, quote(question)),
            labelled(words.answer, prose(answer) + by(answer[0].speaker)),
          ]),
        words.noQuestions,
      ),
    actions: () => orKeyPoints([find.actions().map(task)], noActions),
    minutes() {
      const actions = find.actions();
      const decisions = find.decisions();
      const discussion = find.keyPoints(0.8, [
        ...decisions,
        ...actions.map(({ sentence }) => sentence),
      ]);
      return [
        [
          ...listed(words.speakers, speakers),
          ...listed(words.subjects, find.subjects()),
        ],
        discussion.length ? [words.discussion, ...discussion.map(point)] : [],
        section(words.decisions, decisions.map(point), words.noDecisions),
        section(words.actions, actions.map(task), noActions),
      ];
    },
  };
}

export function quoteSummary({ format, ...input }) {
  const studied = study(input);
  return [...formatsOf(studied)[format](), [studied.words.label]]
    .filter(lines => lines.length > 0)
    .map(lines => lines.join('\n'))
    .join('\n\n');
}
