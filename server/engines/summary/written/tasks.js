// Follows each task through the talk. Asked about a whole meeting, a small model keeps to the
// first name and date that it met. So it notes one sentence at a time, and the last note wins.
import { DEADLINE, givesTask, REFUSAL, touchesTask } from '../cues.js';
import { createRanking } from '../ranking.js';
import { termsOf } from '../terms.js';
import { asDialogue, sharedTerms } from './material.js';

const LANE = { name: 'tasks', contextSize: 1536 };
const SENTENCES_BEFORE = 2;
const MOST_NOTES_KEPT = 8;
// One for every 400 tokens, and at least enough for a short meeting.
const FEWEST_NOTES = 25;
const TOKENS_A_NOTE = 400;
const VOLUNTEERS = /^[^你]*(?<![畀俾覆給同])我(?![哋們覺想估諗知話要])|交[畀俾給]我啦|\bI(?:['’]ll| will)\b/u;
const TIME_WORD = /[\d前後內年月日天週午晚]|盡快|\b(?:by|before|after|in|on|next|soon)\b/i;

function worthNoting(sentences) {
  const touching = sentences.filter(
    ({ text }, at) => touchesTask(text) || (REFUSAL.test(text) && touchesTask(sentences[at - 1]?.text ?? '')),
  );
  const tokens = sentences.reduce((sum, sentence) => sum + sentence.tokens, 0);
  const most = Math.max(FEWEST_NOTES, Math.round(tokens / TOKENS_A_NOTE));
  if (touching.length <= most) {
    return touching;
  }
  const wanted = ({ text }) => givesTask(text);
  return createRanking(sentences, { wanted })(touching, most, { keepSimilar: true });
}

const withSpeakerNamed = ({ plain, name }) => (name ? plain.replace(/我(?![们哋])/g, () => name) : plain);

const isSameTask = (one, other) =>
  2 * sharedTerms(one.terms, other.terms) >= Math.min(one.terms.length, other.terms.length) ;

/** The note `task | owner | deadline`, with only what the `talk` bears out. */
function readNote(line, talk, { prompts, restore, checkAgainst }) {
  const [text, owner, deadline] = line
    .split(/[|｜]/)
    .map(part => restore(part))
    .map(part => (part && !prompts.none.test(part) ? part : undefined));
  const terms = termsOf(text ?? '');
  const inventions = checkAgainst(talk);
  const said = talk.map(({ speaker, text: spoken, written }) => `${speaker} ${spoken} ${written}`).join();
  if (!talk.some(sentence => sharedTerms(terms, sentence.terms)) || inventions(text).length > 0) {
    return null;
  }
  const isOwner = owner?.split(/[、,，和及]| and /).every(name => said.includes(name.trim()) && !DEADLINE.test(name));
  const isDeadline = deadline && (DEADLINE.test(deadline) || TIME_WORD.test(deadline)) && inventions(deadline).length === 0;
  return { text, terms, owner: isOwner ? owner : undefined, deadline: isDeadline ? deadline : undefined };
}

/** `{text, terms, quote, owner?, deadline?}` for each task. `onShare` hears how far it has come. */
export async function findTasks(pen, reading, onShare) {
  const { sentences, prompts } = reading;
  const noted = worthNoting(sentences);
  const tasks = [];
  let notes = [];
  for (const [at, sentence] of noted.entries()) {
    const from = Math.max(sentence.index - SENTENCES_BEFORE, (noted[at - 1]?.index ?? -1) + 1);
    const read = sentences.slice(from, sentence.index + 1);
    notes = notes.length < MOST_NOTES_KEPT ? notes : notes.slice(-2);
    const asked = `${asDialogue(read, withSpeakerNamed)}\n→`;
    const { text: line } = await pen.whole({
      lane: LANE,
      question: prompts.tasks,
      opening: `${prompts.tasksExample}\n\n${[...notes.map(note => note.text), asked].join('\n')}`,
    });
    notes.push({ text: asked + line, read });
    const note = readNote(line, notes.flatMap(earlier => earlier.read), reading);
    if (note && VOLUNTEERS.test(sentence.text) && !sentence.text.includes(note.owner)) {
      note.owner = sentence.speaker;
    }
    const task = note && tasks.findLast(other => isSameTask(other, note));
    // The model names whoever refuses, so only a name after the refusal counts.
    const refusedAt = sentence.text.search(REFUSAL);
    const isRefused = refusedAt >= 0 && !sentence.text.includes(note?.owner, refusedAt);
    if (task) {
      task.owner = isRefused ? undefined : (note.owner ?? task.owner);
      task.deadline = note.deadline ?? task.deadline;
      task.quote = sentence.text;
    } else if (note && !isRefused && (note.owner || givesTask(sentence.text))) {
      tasks.push({ ...note, quote: sentence.text });
    }
    await onShare((at + 1) / noted.length);
  }
  return tasks;
}
