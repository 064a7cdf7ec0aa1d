import { NO_GUIDE } from './guide/index.js';
import { endingLoop } from './repeats.js';
import { speechSeconds } from '../audio/spans.js';
import { advance, focusOf, rewoundAt, START } from './progress.js';
import { appendBytes } from './tokens.js';
import { after, chain } from './tokenTree.js';

const BEAMS = 4;
// A rival this far behind the leader, in log-probability, is dropped. Where the
// model is sure, the beam thus costs no more than a greedy search.
const MARGIN = 4;
// The spare candidates stand in for those that would break a character.
const CANDIDATES = BEAMS + 6;
const LOOP = { rounds: 4, least: 14 };
// What a text loses for each second of speech that it stops short of, once past
// the time that its last few tokens take.
const COST_OF_SECOND_LEFT = 4;
const LAST_TOKENS_SEC = 1.2;
const FIT_WEIGHT = 0.15;
const NOT_HAN = /[[\p{L}\d]--\p{scx=Han}]/v;

function likeliestTokens(scores, tokens) {
  const best = [];
  let least = -Infinity;
  for (let id = 0; id <= tokens.end; id++) {
    if (scores[id] > least && tokens.isAllowed(id)) {
      best.push(id);
      best.sort((a, b) => scores[b] - scores[a]);
      best.length = Math.min(best.length, CANDIDATES);
      least = best.length < CANDIDATES ? least : scores[best.at(-1)];
    }
  }
  return best;
}

function continuations(beam, scores, { tokens, spans, forbidden }) {
  // The attention that chooses a token is that of the node before it.
  const { attention } = beam.node;
  const focus = focusOf(attention, spans.at(-1).end);
  const { pending, guide } = beam.last;
  const proposed = guide
    .proposals(pending)
    .flatMap(character => tokens.continuing(character, pending.length) ?? []);
  const candidates = new Set([...likeliestTokens(scores, tokens), ...proposed]);
  return [...candidates].flatMap(token => {
    const score = beam.score + scores[token];
    if (token === tokens.end) {
      return pending.length ? [] : [{ ...beam, score, isEnded: true }];
    }
    const written = appendBytes(pending, tokens.bytesOf(token));
    if (!written || forbidden?.test(written.text)) {
      return [];
    }
    const step = {
      token,
      attention,
      focus,
      ...written,
      guide: guide.after(written.text),
    };
    step.guided = step.guide.score(step.pending);
    return {
      node: after(beam.node, token),
      steps: [...beam.steps, step],
      last: step,
      score,
      progress: advance(beam.progress, step, beam.steps.length),
    };
  });
}

async function likeliestText(tree, options) {
  const { opening, spans, mostTokens, signal } = options;
  const { guide = NO_GUIDE } = options;
  const blank = { pending: Buffer.alloc(0), guide, guided: 0 };
  const shortfall = ({ progress }) =>
    COST_OF_SECOND_LEFT *
    Math.max(
      0,
      speechSeconds(spans, progress.reach, Infinity) - LAST_TOKENS_SEC,
    );
  const merit = beam =>
    beam.score +
    (beam.isEnded
      ? beam.last.guide.finalScore() - shortfall(beam)
      : beam.last.guided);
  const byMerit = (a, b) => merit(b) - merit(a);

  /** A step is sure if it leads its rivals, and fits the speech in itself. */
  function weigh(parent, rivals) {
    const open = rivals.filter(beam => !beam.isEnded);
    const gains = open.map(beam => merit(beam) - merit(parent));
    const total = gains.reduce((sum, gain) => sum + Math.exp(gain), 0);
    open.forEach(({ last }, i) => {
      const fit = Math.exp(FIT_WEIGHT * Math.min(0, gains[i]));
      last.sureness = (fit * Math.exp(gains[i])) / total;
    });
    return rivals;
  }

  function endIfAstray(beam) {
    const keep =
      rewoundAt(beam.progress) ??
      endingLoop(
        beam.steps.map(step => step.token),
        LOOP,
      )?.keep ??
      (beam.steps.length < mostTokens ? undefined : mostTokens);

    if (keep === undefined) {
      return beam;
    }
    const steps = beam.steps.slice(0, keep);
    return { ...beam, steps, last: steps.at(-1) ?? blank, isEnded: true };
  }

  let fresh = chain(null, opening);
  let beams = [
    { node: fresh.at(-1), steps: [], last: blank, score: 0, progress: START },
  ];
  let best;
  while (beams.length) {
    signal?.throwIfAborted();
    const scores = await tree.grow(
      fresh,
      beams.map(beam => beam.node),
    );
    const ranked = beams
      .flatMap((beam, i) =>
        weigh(beam, continuations(beam, scores[i], options)),
      )
      .sort(byMerit);
    const kept = ranked.length
      ? ranked
          .slice(0, BEAMS)
          .filter(beam => merit(beam) > merit(ranked[0]) - MARGIN)
          .map(endIfAstray)
      : [{ ...beams[0], isEnded: true }];
    // An ended text has paid for what it left out, and open ones have not yet.
    [best] = [best, ...kept, ...ranked]
      .filter(beam => beam?.isEnded)
      .sort(byMerit);
    beams = kept.filter(
      beam => !beam.isEnded && (!best || merit(beam) > merit(best)),
    );
    fresh = beams.map(beam => beam.node);
    options.onSteps?.((beams[0] ?? best).steps);
  }

  return { steps: best.steps, merit: merit(best) };
}

/**
 * The likeliest text after the `opening` tokens, as steps `{text, attention, sureness}`,
 * by a narrow beam search. It writes only whole characters and stops at a loop.
 * It writes nothing that matches `forbidden`. The text follows the speech: it may
 * not go back over it, nor stop short without cost. A `guide`
 * adds its own score to each text, and its own candidates. `onSteps` gets the
 * leading text after each step.
 */
export const search = async (tree, options) =>
  (await likeliestText(tree, options)).steps;

/**
 * The same for a short Chinese window. Whisper is apt to spell one in Latin
 * letters, which then crowd the characters out of the beam. So a text that has
 * any must beat the best one that has none.
 */
export async function searchShort(tree, { onSteps, ...options }) {
  const free = await likeliestText(tree, options);
  if (!free.steps.some(({ text }) => /[a-z]/i.test(text))) {
    return free.steps;
  }
  const chinese = await likeliestText(tree, { ...options, forbidden: NOT_HAN });
  return (chinese.merit > free.merit ? chinese : free).steps;
}
