// Holds the model's note on a task to the talk: it keeps only what was said, and where the
// sentence's own wording is plain, that comes first.
import { DEADLINE, givesTask, REFUSAL } from '../cues.js';
import { termsOf } from '../terms.js';
import { sharedTerms } from './material.js';

const DEADLINES = new RegExp(DEADLINE, 'giu');
const TIME_WORD = /[\d前後內]|盡快|\b(?:by|before|after|in|on|next|soon)\b/i;
const VOLUNTEERS =
  /^[^你]*(?<![畀俾覆給同])我(?![哋們覺想估諗知話要])|交[畀俾給]我啦|\bI(?:['’]ll| will)\b/u;
const IS_GIVEN_TO = /由 ?([^，。,由]{2,8}?) ?(?:負責|安排|跟進|處理)/u;

function ownerOf(noted, talk, speakers) {
  const { text, speaker } = talk.at(-1);
  if (noted && text.includes(noted) && !DEADLINE.test(noted)) {
    return speakers.find(name => name === `阿${noted}`) ?? noted;
  }
  if (VOLUNTEERS.test(text)) {
    return speaker;
  }
  const said = talk
    .map(sentence => `${sentence.speaker} ${sentence.text}`)
    .join();
  const isSaid = name => said.includes(name.trim()) && !DEADLINE.test(name);
  return (
    speakers.find(name => text.includes(`${name}你`)) ??
    IS_GIVEN_TO.exec(text)?.[1] ??
    (noted?.split(/[、,，和及]| and /).every(isSaid) ? noted : undefined)
  );
}

function deadlineOf(noted, { written }, inventions) {
  const said = written.match(DEADLINES) ?? [];
  const isSound =
    noted &&
    (DEADLINE.test(noted) || TIME_WORD.test(noted)) &&
    inventions(noted).length === 0;
  if (!isSound) {
    return REFUSAL.test(written) ? undefined : said.at(-1);
  }
  // The model drops the 下 of 下星期四, or adds a verb.
  return (
    said.findLast(date => date.includes(noted) || noted.includes(date)) ?? noted
  );
}

/** `{text, terms, owner?, deadline?, isRefused}` from `task | owner | deadline`, on the last sentence of `talk`. */
export function readNote(
  line,
  talk,
  { prompts, restore, checkAgainst, speakers },
) {
  const [name = '', notedOwner, notedDeadline] = line
    .split(/[|｜]/)
    .map(part => restore(part))
    .map(part => (part && !prompts.none.test(part) ? part : undefined));
  const sentence = talk.at(-1);
  const terms = termsOf(name);
  const inventions = checkAgainst(talk);
  const isSpokenOf =
    talk.some(other => sharedTerms(terms, other.terms) > 0) ||
    sharedTerms(name.match(/\p{sc=Han}/gu) ?? [], sentence.written) >= 2;
  const isNamed =
    terms.length > 0 && isSpokenOf && inventions(name).length === 0;
  // A task that somebody plainly takes is quoted, rather than lost for a bad name.
  if (!isNamed && !(name && notedOwner && givesTask(sentence.text))) {
    return null;
  }
  const owner = ownerOf(notedOwner, talk, speakers);
  // The model names whoever refuses, so only a name after the refusal counts.
  const refusedAt = sentence.text.search(REFUSAL);
  return {
    ...(isNamed
      ? { text: name, terms }
      : { text: sentence.written, terms: sentence.terms }),
    owner,
    deadline: deadlineOf(notedDeadline, sentence, inventions),
    isRefused:
      refusedAt >= 0 && !(owner && sentence.text.includes(owner, refusedAt)),
  };
}
