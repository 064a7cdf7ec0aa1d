// Summaries written by a language model, in the transcript's language. Each line is checked
// against the transcript, and only then translated, if another language was asked for.
import { translateText } from '../../translation/text.js';
import { DECISION, givesTask, touchesTask } from '../cues.js';
import { blocksOf, layOut, SHARE_OF_POINTS } from '../layout.js';
import { createRanking } from '../ranking.js';
import { termsOf } from '../terms.js';
import { languageOf, usualPoints } from '../transcript.js';
import { CHINESE, ENGLISH } from '../words.js';
import {
  asDialogue,
  closest,
  partsOf,
  questionOn,
  sharedTerms,
} from './material.js';
import { createPen } from './pen.js';
import { readTranscript } from './reading.js';
import { askForTasks, settleTask, talkAbout } from './tasks.js';

const LANE = { name: 'summary', contextSize: 3072 };
const SENTENCE_END = /[。！？][」”]?|(?<!\b(?:Mrs?|Ms|Dr|St|No))[.!?](?=\s)/;
const MOST_LISTED_A_PART = 10;
const MOST_POINTS_A_PART = 12;
const MOST_SHARED_TERMS = 0.8;
const SHARE_OF_TIME_SETTLING = 0.2;

async function wordsIn(language, translate) {
  if (['zh-Hant', 'yue', 'en'].includes(language)) {
    return language === 'en' ? ENGLISH : CHINESE;
  }
  const words = { ...(language === 'zh-Hans' ? CHINESE : ENGLISH) };
  for (const [key, text] of Object.entries(words)) {
    if (
      key !== 'label' &&
      typeof text === 'string' &&
      /\p{L}{2}|\p{sc=Han}/u.test(text)
    ) {
      words[key] = await translate(text, languageOf(text));
    }
  }
  return words;
}

/** `{text, points}`. `onProgress({share, text})` gets the text so far. */
export async function writeSummary(
  writer,
  { transcript, format, request = '', variation = 0 },
  { signal, onProgress },
) {
  const reading = await readTranscript(
    writer,
    { transcript, request },
    { signal },
  );
  const { sentences, language, asked, steering, prompts, restore } = reading;
  const target = asked.language ?? language;
  const translate = (text, from = language) =>
    translateText(writer, { text, from, target }, { signal });
  const hasHeadings = ['minutes', 'actions', 'qa'].includes(format);
  const words = await wordsIn(
    hasHeadings || /^(zh|yue)/.test(target) ? target : 'en',
    translate,
  );
  const hasTasks = ['minutes', 'actions'].includes(format);
  const inventions = reading.checkAgainst(sentences);
  const pen = createPen(writer, { signal, variation });
  const found = {
    speakers: reading.speakers,
    points: [],
    decisions: [],
    tasks: [],
    exchanges: [],
  };
  const taskNames = [];
  let share = 0;

  const report = () =>
    onProgress({
      share,
      text: layOut(blocksOf(format, found, words, false), words).text,
    });

  /** Accepts a line that rests on a sentence of `part`, invents nothing and is not among `earlier`. */
  const pointFrom = (part, earlier) => plain => {
    const text = restore(plain);
    const terms = termsOf(text);
    const source = closest(terms, part);
    const isSound =
      source &&
      !prompts.none.test(text.length < 8 ? text : '') &&
      inventions(text).length === 0 &&
      !steering.unwanted({ text, terms }) &&
      !earlier.some(
        other =>
          sharedTerms(terms, other.terms) > MOST_SHARED_TERMS * terms.length,
      );
    return isSound && { plain: plain.trim(), text, terms, quote: source.text };
  };
  const translated = async point => ({
    ...point,
    text: await translate(point.text),
  });

  async function add(list, part, input) {
    for await (const point of pen.list(input, pointFrom(part, list))) {
      list.push(await translated(point));
      await report();
    }
  }

  async function addExchanges(part, { most, ...input }) {
    let opening = '';
    for (let count = 0; count < most; count++) {
      const questions = found.exchanges.map(({ question }) => question);
      opening += prompts.question;
      const question = await pen.line(
        { ...input, opening },
        pointFrom(part, questions),
      );
      opening += `${question.text}\n${prompts.answer}`;
      const answer = await pen.line({ ...input, opening }, plain =>
        pointFrom(part, [])(`${question.text} ${plain}`),
      );
      opening += `${answer.text}\n\n`;
      if (question.value && answer.value) {
        found.exchanges.push({
          question: await translated({ ...question.value, quote: undefined }),
          answer: await translated({
            ...answer.value,
            text: restore(answer.text),
          }),
        });
        await report();
      }
      if (answer.end === 'answer') {
        return;
      }
    }
  }

  async function readPart(part, most) {
    const asking = (task, wishes = reading.wishes) => ({
      lane: LANE,
      most: MOST_LISTED_A_PART,
      question: questionOn(asDialogue(part), task, ...wishes),
    });
    if (format === 'qa') {
      await addExchanges(part, { ...asking(prompts.qa(most)), most });
    } else if (format !== 'actions') {
      const prose = format === 'paragraph' && {
        marker: '',
        joint: '',
        until: SENTENCE_END,
      };
      const task = (prompts[format] ?? prompts.points)(most);
      await add(found.points, part, { ...asking(task), most, ...prose });
    }
    if (format === 'minutes' && part.some(({ text }) => DECISION.test(text))) {
      await add(found.decisions, part, asking(prompts.decisions, []));
    }
    if (hasTasks && part.some(({ text }) => touchesTask(text))) {
      const input = { ...askForTasks(part, prompts), most: MOST_LISTED_A_PART };
      for await (const task of pen.list(input, pointFrom(part, taskNames))) {
        taskNames.push(task);
      }
    }
  }

  async function settleTasks() {
    const most = format === 'actions' ? asked.size(Infinity) : Infinity;
    for (const [task, talk] of talkAbout(taskNames, sentences)) {
      if (talk.length === 0 || found.tasks.length >= most) {
        continue;
      }
      const { owner, deadline } = await settleTask(task, talk, {
        ...reading,
        pen,
      });
      const text = `${task.text} ${deadline ?? ''}`;
      if (
        steering.allowed({ ...task, text, speaker: owner }) &&
        (owner ||
          (!asked.ownersOnly &&
            talk.some(sentence => givesTask(sentence.text))))
      ) {
        found.tasks.push({
          ...(await translated({
            ...task,
            text: task.text.replace(/[。.]$/, ''),
          })),
          before: (owner ?? words.noOwner) + words.colon,
          after:
            deadline &&
            words.aside(words.due + words.colon + (await translate(deadline))),
        });
      }
      share += SHARE_OF_TIME_SETTLING / taskNames.length;
      await report();
    }
  }

  /** What had to be kept, and was not, is quoted. */
  async function keepPromised() {
    const said = [
      ...found.points,
      ...found.decisions,
      ...found.tasks,
      ...found.exchanges.flatMap(Object.values),
    ];
    for (const { intent, test } of steering.found) {
      if (
        intent === 'keep' &&
        !said.some(point => test({ ...point, text: restore(point.plain) }))
      ) {
        const [best] = createRanking(sentences, steering)(
          sentences.filter(test),
          1,
        );
        found.points.push(
          await translated({ text: best.written, quote: best.text }),
        );
      }
    }
  }

  const count = asked.size(
    Math.max(3, Math.round(usualPoints(transcript) * SHARE_OF_POINTS[format])),
  );
  // Who takes a task over may be said in a sentence that the request would leave out.
  const allowed = sentences.filter(
    format === 'actions' ? () => true : steering.allowed,
  );
  const parts = partsOf(allowed.length > 0 ? allowed : sentences, {
    most: hasTasks ? undefined : Math.ceil(count / 2),
    wanted: steering.wanted,
    forTasks: hasTasks,
  });
  for (const [at, part] of parts.entries()) {
    await report();
    const due =
      Math.ceil((count * (at + 1)) / parts.length) -
      Math.ceil((count * at) / parts.length);
    await readPart(part, Math.min(MOST_POINTS_A_PART, Math.max(1, due)));
    share += (hasTasks ? 1 - SHARE_OF_TIME_SETTLING : 1) / parts.length;
  }
  await settleTasks();
  await keepPromised();
  if (!hasHeadings && found.points.length === 0) {
    throw new Error(
      'The language model wrote nothing that the transcript bears out.',
    );
  }
  return layOut(blocksOf(format, found, words), words);
}
