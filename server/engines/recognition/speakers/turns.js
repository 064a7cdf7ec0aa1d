import { averageIn, cosine } from '../../../../core/speakers.js';

export const K = {
  SW: 0.25,
  SW0: 0.02,
  ZM: 0.15,
  CAP: 20,
  ADJ: 0.15,
  FM: 0.05,
};

/** The share of a voiceprint that is the voice, and not the accident of what was said. */
const steadiness = ({ seconds }, { noiseSec }) =>
  Math.sqrt(seconds / (seconds + noiseSec));

/** How far two voices are above the cosine at which that much speech is one person's. */
const margin = (a, b, model) =>
  cosine(a.voiceprint, b.voiceprint) -
  model.sameCosine * steadiness(a, model) * steadiness(b, model);

const joined = (a, b) => ({
  ...averageIn(a, b),
  phrases: [...a.phrases, ...b.phrases],
});

function likeliestPair(groups, model) {
  let best = null;
  groups.forEach((a, first) =>
    groups.slice(first + 1).forEach((b, offset) => {
      const likeness = cosine(a.voiceprint, b.voiceprint);
      if (
        !b.known &&
        margin(a, b, model) > 0 &&
        !(likeness <= best?.likeness)
      ) {
        best = { likeness, first, second: first + 1 + offset };
      }
    }),
  );
  return best;
}

/** Joins the likeliest pair until none is left. Known speakers come first, and never join each other. */
function cluster(known, phrases, model) {
  const groups = [
    ...known.map(voice => ({ ...voice, known: voice, phrases: [] })),
    ...phrases.map(phrase => ({ ...phrase, phrases: [phrase] })),
  ];
  for (let pair; (pair = likeliestPair(groups, model));) {
    const [second] = groups.splice(pair.second, 1);
    groups[pair.first] = joined(groups[pair.first], second);
  }
  return groups;
}

/** Drops each new group that is not clearly someone else: the less speech, the clearer it must be. */
function withoutDoubtful(groups, model) {
  const kept = groups.filter(group => group.known);
  const found = groups.filter(group => !group.known);
  for (const group of found.sort((a, b) => b.seconds - a.seconds)) {
    const doubt = K.FM + K.ZM / group.seconds;
    if (kept.every(other => margin(group, other, model) < -doubt)) {
      kept.push(group);
    }
  }
  return kept;
}

/** The likeliest group for each phrase (Viterbi), where a change of speaker has a cost. */
function bestPath(phrases, groups, model) {
  let paths = groups.map(() => ({ score: 0, chosen: [] }));
  for (const phrase of phrases) {
    const leader = paths.reduce((a, b) => (b.score > a.score ? b : a));
    const cost = K.SW0 + K.SW * (1 - phrase.openness);
    paths = paths.map((own, index) => {
      const changes = leader.score - cost > own.score;
      const group = groups[index];
      const fit =
        (cosine(phrase.voiceprint, group.voiceprint) /
          steadiness(group, model)) *
        Math.sqrt(phrase.seconds);
      return {
        score: (changes ? leader.score - cost : own.score) + fit,
        chosen: [...(changes ? leader : own).chosen, index],
      };
    });
  }
  return paths.reduce((a, b) => (b.score > a.score ? b : a)).chosen;
}

/**
 * Decides who says each phrase. `known` and `phrases` have `{voiceprint, seconds}`. Returns the
 * speakers, known ones included, each with its running average and its `phrases`.
 */
export function findTurns(known, phrases, model) {
  const groups = withoutDoubtful(cluster(known, phrases, model), model);
  const path = bestPath(phrases, groups, model);
  return groups.flatMap((group, index) => {
    const own = phrases.filter((_, i) => path[i] === index);
    const heard = group.known ? [group.known, ...own] : own;
    if (heard.length === 0) {
      return [];
    }
    const { voiceprint, seconds } = heard.reduce(averageIn);
    return [{ voiceprint, seconds, phrases: own }];
  });
}
