import { bodyOf, isUnspaced, middleOf, partsOfWord } from '../words.js';

const SENTENCE_PAUSE_SEC = 0.8;
const PHRASE_PAUSE_SEC = 0.45;
const FULL_WIDTH = {
  ',': '，',
  '.': '。',
  '?': '？',
  '!': '！',
  ':': '：',
  ';': '；',
};
const ANY_STOP = /[，。？！：；、,.?!:;…]/;
const QUESTION_ENDING = /(嗎|[咗過飽完得好].?未|係咪|好唔好|得唔得)$/u;

function markFor(words, index, pause) {
  if (pause < SENTENCE_PAUSE_SEC) {
    return pause < PHRASE_PAUSE_SEC ? '' : ',';
  }
  const ending = words.slice(Math.max(0, index - 2), index + 1);
  return QUESTION_ENDING.test(ending.map(bodyOf).join('')) ? '?' : '.';
}

// The longest silence between two words, or after the last.
function pauseBetween(word, next, spans) {
  const until = next ? middleOf(next) : Infinity;
  const pauses = spans
    .filter(span => span.end > middleOf(word) && span.end < Infinity)
    .map(({ end }) => {
      const resumes = spans.find(span => span.start >= end)?.start ?? Infinity;
      return (end + resumes) / 2 <= until ? resumes - end : 0;
    });
  return Math.max(0, ...pauses);
}

/**
 * Adds the stops that the recogniser left out at pauses, and sets marks and
 * spaces as each script has them: full width and no spaces beside Chinese.
 * A span that ends at Infinity is speech that goes on.
 */
export function punctuate(words, spans) {
  return words.map((word, i) => {
    const [previous, next] = [words[i - 1], words[i + 1]];
    let { before, body, after } = partsOfWord(word);
    const isChinese =
      isUnspaced(body) || ['yue', 'cmn'].includes(word.language);
    if (!ANY_STOP.test(after)) {
      const mark = markFor(words, i, pauseBetween(word, next, spans));
      // English has commas by grammar, and its speakers pause anywhere.
      after += isChinese || word.language !== next?.language ? mark : '';
    }
    if (isChinese) {
      after = after
        .replace(/\.{2,}/, '…')
        .replace(/[,.?!:;]/g, mark => FULL_WIDTH[mark]);
    }
    return {
      ...word,
      w: spaceAfter(previous, word) + before.trimStart() + body + after,
    };
  });
}

/** The space, or none, that belongs between two words. */
export function spaceAfter(previous, word) {
  if (
    !previous ||
    isUnspaced(previous.w) ||
    /[，。？！：；、]$/.test(previous.w)
  ) {
    return '';
  }
  return isUnspaced(word.w) && !/[,.?!:;]$/.test(previous.w) ? '' : ' ';
}
