// A transcript is plain text with a `Speaker: words` line for each turn.
import { termsOf } from './terms.js';

const SPEAKER =
  /^([^:：。，！？]{1,60}):(?:\s+|$)|^([^\s:：。，！？]{1,12}|Speaker \d+|講者 \d+)(?:：|:(?=\p{sc=Han}))\s*/u;
const SENTENCE =
  /[^]*?(?:[。！？!?]+[」』”"']*|(?<!\b(?:Mrs?|Ms|Dr|No|vs|[A-Z]|[ap]\.m))\.(?=\s)|$)/g;
const CLAUSE = /[^]*?(?:[，；;]|,(?!\d)|(?<=\p{sc=Han}) (?=\p{sc=Han})|$)/gu;
// At most about ten words, for speech that came without any punctuation.
const RUN = /(?:\s*(?:[\w'’.:%$-]{1,40}|\S)){1,10}/gu;
const UNIT =
  /\p{sc=Han}|[\p{sc=Hiragana}\p{sc=Katakana}]|[^\P{L}\p{sc=Han}]{1,20}|\d{1,20}/gu;

const LONGEST_SENTENCE = 64;
const PASSAGE = 40;

/** Length in Chinese characters and other words. */
export const lengthOf = text => text.match(UNIT)?.length ?? 0;

export function turnsOf(transcript) {
  return transcript
    .split(/[\r\n]+/)
    .map(line => {
      const [prefix = '', spaced, tight] = SPEAKER.exec(line.trim()) ?? [];
      return {
        speaker: spaced ?? tight,
        text: line.trim().slice(prefix.length),
      };
    })
    .filter(({ text }) => lengthOf(text) > 0);
}

/** Neighbouring `parts` joined into groups whose sizes add up to at most `limit`. */
export function packInto(limit, parts, sizes) {
  const groups = [];
  let room = -1;
  parts.forEach((part, index) => {
    if (sizes[index] > room) {
      groups.push([]);
      room = limit;
    }
    groups.at(-1).push(part);
    room -= sizes[index];
  });
  return groups;
}

function passagesOf(sentence) {
  if (lengthOf(sentence) <= LONGEST_SENTENCE) {
    return [sentence];
  }
  const parts = sentence
    .match(CLAUSE)
    .flatMap(clause =>
      lengthOf(clause) > LONGEST_SENTENCE ? clause.match(RUN) : [clause],
    );
  return packInto(PASSAGE, parts, parts.map(lengthOf)).map(group =>
    group.join(''),
  );
}

/** `{index, turn, speaker, text, terms}` for each sentence. A very long one comes in passages. */
export const sentencesOf = transcript =>
  turnsOf(transcript)
    .flatMap(({ speaker, text }, turn) =>
      text
        .match(SENTENCE)
        .flatMap(passagesOf)
        .filter(passage => lengthOf(passage) > 0)
        .map(passage => ({ turn, speaker, text: passage.trim() })),
    )
    .map((sentence, index) => ({
      ...sentence,
      index,
      terms: termsOf(sentence.text),
    }));

export const speakersOf = sentences => [
  ...new Set(sentences.map(({ speaker }) => speaker).filter(Boolean)),
];

/** Three points for a minute of speech, and fifteen for three hours. */
export const usualPoints = transcript =>
  Math.max(3, Math.round(2.4 * Math.log(lengthOf(transcript) / 80)));

/** The language by its script. English words in Cantonese speech leave it Chinese. */
export function languageOf(text) {
  const count = pattern => text.match(pattern)?.length ?? 0;
  const han = count(/\p{sc=Han}/gu);
  if (count(/\p{sc=Hiragana}/gu) * 10 > han) {
    return 'ja';
  }
  if (han * 2 > lengthOf(text)) {
    return 'zh-Hant';
  }
  return count(/\p{sc=Hangul}/gu) > lengthOf(text) ? 'ko' : 'en';
}

export const spokenText = sentences =>
  sentences.map(({ text }) => text).join(' ');
