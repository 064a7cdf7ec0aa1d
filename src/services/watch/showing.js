// What is on the picture at a moment.
import { reflowLine } from '../../../core/captions/lines';
import { timeWords } from '../../../core/captions/words';
import { TRANSLATION_WINDOW_SEC } from '../../../core/prices';

const LINGER_SEC = 1.5;

/** The sentence being said at `seconds`, timed from the video's start. It may have begun in the window before. */
export function sentenceAt(captions, window, seconds) {
  const begun = [window - 1, window]
    .flatMap(number =>
      (captions[number]?.sentences ?? []).map(sentence => ({
        ...sentence,
        start: number * TRANSLATION_WINDOW_SEC + sentence.start,
        end: number * TRANSLATION_WINDOW_SEC + sentence.end,
      })),
    )
    .filter(({ start }) => start <= seconds)
    .at(-1);
  return begun && seconds < begun.end + LINGER_SEC ? begun : null;
}

/** `text` as pages of at most two rows, `rowWidth` characters wide, that share its time. */
export function pagesOf(text, { start, end }, rowWidth) {
  const words = timeWords(text, { start, end });
  return words.length > 0 ? reflowLine({ start, end, words }, rowWidth) : [];
}
