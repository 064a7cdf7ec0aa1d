import { lengthOf } from './transcript.js';
import {
  COURTESY,
  DECISION,
  DEPENDENT,
  EMPHASIS,
  FIGURE,
  QUESTION,
} from './cues.js';

const WEIGHT_OF_CUE = [
  [DECISION, 1.7],
  [EMPHASIS, 1.3],
  [FIGURE, 1.3],
  [QUESTION, 0.3],
  [COURTESY, 0.5],
  [DEPENDENT, 0.65],
];
const WEIGHT_OF_REQUEST = 4;
const WEIGHT_ONCE_SAID = 0.35;
const SHORTEST_WHOLE_THOUGHT = 18;
const MOST_SHARED_TERMS = 0.7;
const POINTS_PER_STRETCH = 3;

/** A term matters when it keeps returning, unless it is in nearly every sentence. */
function weighTerms(sentences) {
  const counts = new Map();
  for (const term of sentences.flatMap(({ terms }) => terms)) {
    counts.set(term, (counts.get(term) ?? 0) + 1);
  }
  const weigh = count =>
    (0.25 + Math.log(count)) * Math.log(1 + sentences.length / count);
  return new Map([...counts].map(([term, count]) => [term, weigh(count)]));
}

function merit(sentence, steering) {
  const length = lengthOf(sentence.text);
  const cues = WEIGHT_OF_CUE.reduce(
    (product, [cue, weight]) =>
      cue.test(sentence.text) ? product * weight : product,
    steering.wanted(sentence) ? WEIGHT_OF_REQUEST : 1,
  );
  return (
    (cues * Math.min(1, length / SHORTEST_WHOLE_THOUGHT)) / Math.sqrt(length)
  );
}

const repeats = (sentence, said) =>
  sentence.terms.filter(term => said.terms.includes(term)).length >
  MOST_SHARED_TERMS * sentence.terms.length;

/**
 * `choose(candidates, count)` gives the weightiest in the order spoken. Each
 * choice makes its terms lighter, so that the next says something new, and
 * choices are spread over the whole recording. Two tasks may differ by one word,
 * so `keepSimilar` drops only exact repeats.
 */
export function createRanking(sentences, steering) {
  const baseWeights = weighTerms(sentences);

  return function choose(candidates, count, { keepSimilar = false } = {}) {
    const weights = new Map(baseWeights);
    const stretches = Math.ceil(count / POINTS_PER_STRETCH);
    const taken = new Array(stretches).fill(0);
    const first = sentences[0].index;
    const stretchOf = ({ index }) =>
      Math.floor(
        ((index - first) * stretches) / (sentences.at(-1).index - first + 1),
      );
    const scoreOf = ({ sentence, worth }) =>
      (worth *
        sentence.terms.reduce((sum, term) => sum + weights.get(term), 0.01)) /
      (1 + Math.floor(taken[stretchOf(sentence)] / POINTS_PER_STRETCH));

    let pool = candidates.map(sentence => ({
      sentence,
      worth: merit(sentence, steering),
    }));
    const chosen = [];
    while (chosen.length < count && pool.length > 0) {
      const scores = pool.map(scoreOf);
      const best = scores.reduce(
        (top, score, at) => (score > scores[top] ? at : top),
        0,
      );
      const { sentence } = pool[best];
      chosen.push(sentence);
      taken[stretchOf(sentence)] += 1;
      sentence.terms.forEach(term =>
        weights.set(term, weights.get(term) * WEIGHT_ONCE_SAID),
      );
      pool = pool.filter(
        ({ sentence: other }) =>
          other.text !== sentence.text &&
          (keepSimilar || !repeats(other, sentence)),
      );
    }
    return chosen.sort((a, b) => a.index - b.index);
  };
}
