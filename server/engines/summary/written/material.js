// Chooses what the model reads. It reads about as fast as people talk five times over,
// so of a long recording it gets the weightiest third.
import { createRanking } from '../ranking.js';
import { packInto } from '../transcript.js';

const PART_TOKENS = 900;
const PARTS_READ_WHOLE = 3;
const SHARE_READ = 1 / 3;
const MOST_PARTS = 15;

const tokensOf = sentences =>
  sentences.reduce((sum, { tokens }) => sum + tokens, 0);

function weightiest(stretch, wanted) {
  const choose = createRanking(stretch, { wanted });
  let chosen = stretch;
  while (tokensOf(chosen) > PART_TOKENS && chosen.length > 1) {
    const count = Math.floor((chosen.length * PART_TOKENS) / tokensOf(chosen));
    chosen = choose(chosen, Math.max(1, count), { keepSimilar: true });
  }
  return chosen;
}

/** The sentences to read, in at most `most` parts that each fit the model. */
export function partsOf(sentences, { most = MOST_PARTS, wanted }) {
  const total = tokensOf(sentences);
  const whole = Math.ceil(total / PART_TOKENS);
  const count = Math.min(
    most,
    whole,
    Math.max(PARTS_READ_WHOLE, Math.ceil(whole * SHARE_READ)),
  );
  const sizes = sentences.map(({ tokens }) => tokens);
  const stretches = packInto(
    total / count + Math.max(...new Set(sizes)),
    sentences,
    sizes,
  );
  return stretches.map(stretch => weightiest(stretch, wanted));
}

/** One line a turn. `textOf` gives the wording of a sentence. */
export const asDialogue = (sentences, textOf = ({ plain }) => plain) =>
  sentences
    .map((sentence, at) =>
      sentence.turn === sentences[at - 1]?.turn
        ? ` ${textOf(sentence)}`
        : `\n${sentence.name ? `${sentence.name}: ` : ''}${textOf(sentence)}`,
    )
    .join('')
    .replace(/(?<=[。！？，]) /g, '')
    .trim();

export const sharedTerms = (terms, others) =>
  terms.filter(term => others.includes(term)).length;

/** The one of `candidates` that has most of `terms`, if any has one. The later wins a tie. */
export function closest(terms, candidates) {
  let best;
  let most = 1;
  for (const candidate of candidates) {
    const shared = sharedTerms(terms, candidate.terms);
    if (shared >= most) {
      [best, most] = [candidate, shared];
    }
  }
  return best;
}
