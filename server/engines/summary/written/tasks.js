// Follows each task through the talk. Asked about a whole meeting, a small model keeps to the
// first name and date that it met. So it notes one sentence at a time, and the last note wins.
import { givesTask, REFUSAL, touchesTask } from '../cues.js';
import { createRanking } from '../ranking.js';
import { asDialogue, sharedTerms } from './material.js';
import { readNote } from './notes.js';

const LANE = { name: 'tasks', contextSize: 1536 };
const SENTENCES_BEFORE = 2;
const MOST_NOTES_KEPT = 8;
// One for every 400 tokens, and at least enough for a short meeting.
const FEWEST_NOTES = 25;
const TOKENS_A_NOTE = 400;

function worthNoting(sentences) {
  const touching = sentences.filter(
    ({ text }, at) =>
      touchesTask(text) ||
      (REFUSAL.test(text) && touchesTask(sentences[at - 1]?.text ?? '')),
  );
  const tokens = sentences.reduce((sum, sentence) => sum + sentence.tokens, 0);
  const most = Math.max(FEWEST_NOTES, Math.round(tokens / TOKENS_A_NOTE));
  if (touching.length <= most) {
    return touching;
  }
  const wanted = ({ text }) => givesTask(text);
  return createRanking(sentences, { wanted })(touching, most, {
    keepSimilar: true,
  });
}

const withSpeakerNamed = ({ plain, name }) =>
  name ? plain.replace(/我(?![们哋])/g, () => name) : plain;

const isSameTask = (one, other) =>
  2 * sharedTerms(one.terms, other.terms) >=
  Math.min(one.terms.length, other.terms.length);

/** `{text, terms, quote, owner?, deadline?}` for each task. `onShare` hears how far it has come. */
export async function findTasks(pen, reading, onShare) {
  const { sentences, prompts } = reading;
  const noted = worthNoting(sentences);
  const tasks = [];
  let notes = [];
  for (const [at, sentence] of noted.entries()) {
    const from = Math.max(
      sentence.index - SENTENCES_BEFORE,
      (noted[at - 1]?.index ?? -1) + 1,
    );
    const read = sentences.slice(from, sentence.index + 1);
    notes = notes.length < MOST_NOTES_KEPT ? notes : notes.slice(-2);
    const asked = `${asDialogue(read, withSpeakerNamed)}\n→`;
    const { text: line } = await pen.whole({
      lane: LANE,
      question: prompts.tasks,
      opening: `${prompts.tasksExample}\n\n${[...notes.map(note => note.text), asked].join('\n')}`,
    });
    notes.push({ text: asked + line, read });
    const note = readNote(
      line,
      notes.flatMap(earlier => earlier.read),
      reading,
    );
    const task = note && tasks.findLast(other => isSameTask(other, note));
    if (task) {
      task.owner = note.isRefused ? undefined : (note.owner ?? task.owner);
      task.deadline = note.deadline ?? task.deadline;
      task.quote = sentence.text;
    } else if (
      note &&
      !note.isRefused &&
      (note.owner || givesTask(sentence.text))
    ) {
      tasks.push({ ...note, quote: sentence.text });
    }
    await onShare((at + 1) / noted.length);
  }
  return tasks;
}
