const SENTENCE_END = /[。！？!?.…][」』）)"”'’]*\s*$/;
const PHRASE_END = /[，、；：,;:]\s*$/;
const LONG_PAUSE_SEC = 1.5;
// Past the first, a line ends at the next comma; past the second, at once.
const COMFORTABLE_WORDS = 45;
const MOST_WORDS = 120;

/** Whether `next` carries on the sentence made of `words`. */
export function continuesSentence(words, next) {
  const last = words[words.length - 1];
  return (
    last.speakerId === next.speakerId &&
    next.start - last.end < LONG_PAUSE_SEC &&
    !SENTENCE_END.test(last.w) &&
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
