// Summaries written by a language model, in the transcript's language. Each line is checked
// against the transcript, and only then translated, if another language was asked for.
import { translateText } from '../../translation/text.js';
import { DECISION } from '../cues.js';
import { blocksOf, layOut, SHARE_OF_POINTS } from '../layout.js';
import { createRanking } from '../ranking.js';
import { termsOf } from '../terms.js';
import { languageOf, usualPoints } from '../transcript.js';
import { CHINESE, ENGLISH } from '../words.js';
import { asDialogue, closest, partsOf, sharedTerms } from './material.js';
import { createPen } from './pen.js';
import { readTranscript } from './reading.js';
import { findTasks } from './tasks.js';

const LANE = { name: 'summary', contextSize: 3072 };
const SENTENCE_END = /[。！？][」”]?|(?<!\b(?:Mrs?|Ms|Dr|St|No))[.!?](?=\s)/;
const MOST_LISTED_A_PART = 10;
const MOST_POINTS_A_PART = 12;
const MOST_SHARED_TERMS = 0.8;
const SHARE_OF_TIME_ON_TASKS = 0.4;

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
    return isSound && { text, terms, quote: source.text };
  };
  const translated = async point => ({
    ...point,
    original: point.text,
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
      question: [
        `<transcript>\n${asDialogue(part)}\n</transcript>`,
        task,
        ...wishes,
      ].join('\n'),
    });
    if (format === 'qa') {
      await addExchanges(part, { ...asking(prompts.qa(most)), most });
    } else {
      const prose = format === 'paragraph' && {
        marker: '',
        joint: '',
        until: SENTENCE_END,
      };
      const task = (prompts[format] ?? prompts.points)(most);
      await add(found.points, part, { ...asking(task), most, ...prose });
    }
    const decided = part.filter(({ text }) => DECISION.test(text));
    if (format === 'minutes' && decided.length > 0) {
      await add(found.decisions, decided, asking(prompts.decisions, []));
    }
  }

  async function addTasks() {
    const before = share;
    const tasks = await findTasks(pen, reading, done => {
      share = before + done * (1 - before);
      return report();
    });
    const wanted = tasks.filter(
      ({ owner, ...task }) =>
        steering.allowed({ ...task, speaker: owner }) &&
        (owner || !asked.ownersOnly),
    );
    for (const { owner, deadline, ...task } of wanted.slice(
      0,
      format === 'actions' ? asked.size(Infinity) : Infinity,
    )) {
      found.tasks.push({
        ...(await translated(task)),
        before: (owner ?? words.noOwner) + words.colon,
        after:
          deadline &&
          words.aside(words.due + words.colon + (await translate(deadline))),
      });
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
        !said.some(point => test({ ...point, text: point.original }))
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
  const allowed = sentences.filter(steering.allowed);
  const parts =
    format === 'actions'
      ? []
      : partsOf(allowed.length > 0 ? allowed : sentences, {
          most: Math.ceil(count / 2),
          wanted: sentence =>
            steering.wanted(sentence) ||
            (hasTasks && DECISION.test(sentence.text)),
        });
  const dueBy = at => Math.ceil((count * at) / parts.length);
  await report();
  for (const [at, part] of parts.entries()) {
    await readPart(
      part,
      Math.min(MOST_POINTS_A_PART, dueBy(at + 1) - dueBy(at)),
    );
    share += (hasTasks ? 1 - SHARE_OF_TIME_ON_TASKS : 1) / parts.length;
    await report();
  }
  if (hasTasks) {
    await addTasks();
  }
  await keepPromised();
  if (!hasHeadings && found.points.length === 0) {
    throw new Error(
      'The language model wrote nothing that the transcript bears out.',
    );
  }
  return layOut(blocksOf(format, found, words), words);
}
