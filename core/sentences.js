const SENTENCE_END = /[。！？!?.…][」』）)"”'’]*\s*$/;
const PHRASE_END = /[，、；：,;:]\s*$/;
const LONG_PAUSE_SEC = 1.5;
// Past the first, a line ends at the next comma; past the second, at once.
const COMFORTABLE_WORDS = 45;
const MOST_WORDS = 120;

const TITLE = /(?:^|[^A-Za-z])(?:Dr|Mr|Mrs|Ms|Prof|St|Mt|Rev)\.$/;
const NUMBER_SIGN = /(?:^|[^A-Za-z])No\.$/;

/** Whether `before` ends in a title whose name follows: Dr. Wong, No. 8. */
export const endsInTitle = (before, after) =>
  TITLE.test(before) || (NUMBER_SIGN.test(before) && /^\s*\d/.test(after));

export const endsSentence = (before, after) =>
  SENTENCE_END.test(before) && !endsInTitle(before, after);

/** Whether `next` carries on the sentence made of `words`. */
export function continuesSentence(words, next) {
  const last = words[words.length - 1];
  return (
    last.speakerId === next.speakerId &&
    next.start - last.end < LONG_PAUSE_SEC &&
    !endsSentence(last.w, next.w) &&
    words.length < (PHRASE_END.test(last.w) ? COMFORTABLE_WORDS : MOST_WORDS)
  );
}

/** Groups timed words into sentences of one speaker each. */
export function splitSentences(words) {
  const sentences = [];
  for (const word of words) {
    const open = sentences[sentences.length - 1];
    if (open && continuesSentence(open, word)) {
      open.push(word);
    } else {
      sentences.push([word]);
    }
  }
  return sentences;
}
