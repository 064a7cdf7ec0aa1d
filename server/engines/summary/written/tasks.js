// Settles who does a task and by when. Given a whole meeting, a small model takes the
// first name and date that it met; given only the talk about one task, it takes the last.
import { DEADLINE, touchesTask } from '../cues.js';
import { asDialogue, closest, questionOn } from './material.js';

const LANE = { name: 'tasks', contextSize: 1024 };
const LIST_LANE = { name: 'task list', contextSize: 2048 };
const SENTENCES_READ_WHOLE = 20;
const SENTENCES_FOLLOWED = 4;
const MOST_TOKENS = 300;

/** Without an example, the model copies sentences instead of naming tasks. */
export function askForTasks(part, { tasks, tasksExample: [said, listed] }) {
  const isNearTask = (_, at) =>
    part.slice(at, at + 2).some(({ text }) => touchesTask(text));
  const read =
    part.length > SENTENCES_READ_WHOLE ? part.filter(isNearTask) : part;
  return {
    lane: LIST_LANE,
    example: [questionOn(said, tasks), listed],
    question: questionOn(asDialogue(read), tasks),
  };
}

/** For each task, the sentences that name it and those that follow until another is named. */
export function talkAbout(tasks, sentences) {
  const talk = new Map(tasks.map(task => [task, []]));
  let current;
  let since = 0;
  for (const sentence of sentences) {
    const named = closest(sentence.terms, tasks);
    [current, since] = named ? [named, 0] : [current, since + 1];
    if (current && since <= SENTENCES_FOLLOWED) {
      talk.get(current).push(sentence);
    }
  }
  return talk;
}

/** The end of `talk`, where the last word on it is, from as far back as fits. */
function latest(talk) {
  let tokens = 0;
  const first = talk.findLastIndex(
    sentence => (tokens += sentence.tokens) > MOST_TOKENS,
  );
  return talk.slice(Math.min(first + 1, talk.length - 1));
}

const isTime = text =>
  DEADLINE.test(text) ||
  /[\d前後內年月日天週午晚]|盡快|\b(?:by|before|after|in|on|next|soon)\b/i.test(
    text,
  );

const withSpeakerNamed = ({ plain, name }) =>
  name ? plain.replace(/我(?![们哋])/g, () => name) : plain;

/** `{owner?, deadline?}`, each of which occurs in the talk. */
export async function settleTask(
  task,
  talk,
  { pen, prompts, restore, checkAgainst },
) {
  const read = latest(talk);
  const dialogue = asDialogue(read, withSpeakerNamed);
  const entry = (said, name, answer) =>
    `${said}\n${prompts.task}${name}\n${prompts.settled}${answer}`;
  const inventions = checkAgainst(read);
  const stated = part =>
    part && !prompts.none.test(restore(part)) ? part : undefined;
  const { value } = await pen.line(
    {
      lane: LANE,
      question: prompts.settle,
      opening: [...prompts.examples, [dialogue, task.plain, '']]
        .map(parts => entry(...parts))
        .join('\n\n'),
    },
    text => {
      const [owner, deadline] = text
        .split(/[|｜]/)
        .map(part => stated(part.trim()));
      const isSaid =
        owner
          ?.split(/[、,，和及]| and /)
          .every(name => dialogue.includes(name.trim())) ?? true;
      return (
        isSaid && {
          owner: owner && restore(owner),
          deadline:
            deadline &&
            inventions(restore(deadline)).length === 0 &&
            isTime(restore(deadline))
              ? restore(deadline)
              : undefined,
        }
      );
    },
  );
  return value || {};
}
