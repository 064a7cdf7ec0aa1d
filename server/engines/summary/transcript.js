// A transcript is plain text with a `Speaker: words` line for each turn.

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

/** `{index, turn, speaker, text}` for each sentence. A very long one comes in passages. */
export const sentencesOf = transcript =>
  turnsOf(transcript)
    .flatMap(({ speaker, text }, turn) =>
      text
        .match(SENTENCE)
        .flatMap(passagesOf)
        .filter(passage => lengthOf(passage) > 0)
        .map(passage => ({ turn, speaker, text: passage.trim() })),
    )
    .map((sentence, index) => ({ ...sentence, index }));

/** Whether Chinese outweighs the rest, English words in Cantonese speech included. */
export function isChinese(sentences) {
  const text = sentences.map(sentence => sentence.text).join(' ');
  const count = pattern => text.match(pattern)?.length ?? 0;
  const han = count(/\p{sc=Han}/gu);
  return han * 2 > lengthOf(text) && count(/\p{sc=Hiragana}/gu) * 10 < han;
}
