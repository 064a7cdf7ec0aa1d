const PAUSE_SEC = 0.25;
// A turn may change where the recogniser marked nothing, so long phrases are parted too.
const LONGEST_SEC = 3;
const SENTENCE_END = /[。！？.!?]\P{L}*$/u;
const CLAUSE_END = /[，、；：,;:]\P{L}*$/u;

/** How readily the speaker changes between two words, from 0 (inside a phrase) to 1. */
function opennessBetween(before, word) {
  const pause = Math.min(
    1,
    Math.max(0, word.start - before.end) / PAUSE_SEC / 2,
  );
  if (SENTENCE_END.test(before.w)) {
    return 0.8 + 0.2 * pause;
  }
  if (CLAUSE_END.test(before.w)) {
    return 0.4 + 0.4 * pause;
  }
  return pause >= 0.5 ? 0.7 * pause : 0;
}

function partLong(phrase) {
  const { words } = phrase;
  const [start, end] = [words[0].start, words.at(-1).end];
  if (end - start <= LONGEST_SEC || words.length < 2) {
    return [{ ...phrase, start, end }];
  }
  const merits = words.slice(1).map((word, i) => {
    const offCentre = Math.abs(word.start - (start + end) / 2) / (end - start);
    return word.start - words[i].end - offCentre / 2;
  });
  const cut = merits.indexOf(Math.max(...merits)) + 1;
  return [
    ...partLong({ ...phrase, words: words.slice(0, cut) }),
    ...partLong({ openness: 0, words: words.slice(cut) }),
  ];
}

/**
 * Runs of words that one person can be trusted to have said: `{words, start, end, openness}`,
 * where `openness` is how readily the speaker changes just before the run.
 */
export function phrasesOf(words) {
  const phrases = [];
  words.forEach((word, i) => {
    const openness = i ? opennessBetween(words[i - 1], word) : 1;
    if (openness > 0) {
      phrases.push({ openness, words: [] });
    }
    phrases.at(-1).words.push(word);
  });
  return phrases.flatMap(partLong);
}
