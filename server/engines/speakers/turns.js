// Distances are squared. These four are in units of the noise that a point is expected to have.
const JOINING_ALLOWANCE = 1.5;
const FOUNDING_ALLOWANCE = 1.8;
const COST_OF_CHANGE = 0.2;
const COST_INSIDE_PHRASE = 3;
// Someone who has talked for this long has had time to sound unlike themselves.
const FAMILIAR_SEC = 40;
const FAMILIAR_LEEWAY = 0.5;
// A long job offers many chances for an odd phrase to pass as a newcomer, so one needs more speech.
const NEWCOMER_SHARE = 0.1;
const NEWCOMER_SEC = 3;
// A briefer phrase tells little of its voice, and would draw two close voices together.
const TELLING_SEC = 0.7;

const distance = (a, b) =>
  a.point.reduce((sum, value, i) => sum + (value - b.point[i]) ** 2, 0);

/** How far a point is expected to stray from its voice, by the accident of what was said. */
const noiseOf = ({ seconds }, model) => model.noise / (seconds + 0.1);

function pooled(a, b) {
  const seconds = a.seconds + b.seconds;
  const point = a.point.map(
    (value, i) => (value * a.seconds + b.point[i] * b.seconds) / seconds,
  );
  return { point, seconds };
}

/**
 * Voices on one microphone lie close together, and voices from different recordings far apart, as
 * do one person's own. So the limit for one voice stretches with the spread of all that was heard.
 */
function fittedTo(heard, model) {
  const middle = heard.reduce(pooled);
  const spread = heard.reduce(
    (sum, voice) =>
      sum +
      (distance(voice, middle) - noiseOf(voice, model)) *
        (voice.seconds / middle.seconds),
    0,
  );
  const least = model.sameDistance;
  return {
    ...model,
    sameDistance: Math.min(model.mostDistance, Math.max(least, spread)),
  };
}

function nearestPair(groups, model) {
  let best = null;
  groups.forEach((a, first) =>
    groups.slice(first + 1).forEach((b, offset) => {
      const apart = distance(a, b);
      const limit =
        model.sameDistance +
        JOINING_ALLOWANCE * (noiseOf(a, model) + noiseOf(b, model));
      if (!b.known && apart < limit && !(apart >= best?.apart)) {
        best = { apart, first, second: first + 1 + offset };
      }
    }),
  );
  return best;
}

/** Joins the nearest pair until none is near. Known speakers come first, and never join each other. */
function cluster(known, phrases, model) {
  const groups = [
    ...known.map(voice => ({ ...voice, known: voice })),
    ...phrases,
  ];
  for (let pair; (pair = nearestPair(groups, model));) {
    const [second] = groups.splice(pair.second, 1);
    const first = groups[pair.first];
    groups[pair.first] = { ...pooled(first, second), known: first.known };
  }
  return groups;
}

/** The phrases that are long enough to find voices by, or all if few are. */
function tellingOf(phrases) {
  const telling = phrases.filter(({ seconds }) => seconds >= TELLING_SEC);
  return telling.length > 1 ? telling : phrases;
}

const leewayOf = ({ known }) =>
  1 + FAMILIAR_LEEWAY * Math.min(1, (known?.seconds ?? 0) / FAMILIAR_SEC);

/** Drops each new group that is not clearly someone else: the less speech, the clearer it must be. */
function withoutDoubtful(groups, model) {
  const kept = groups.filter(group => group.known);
  const found = groups.filter(group => !group.known);
  const heardSec = kept.reduce((sum, { known }) => sum + known.seconds, 0);
  const leastSec = Math.min(NEWCOMER_SEC, NEWCOMER_SHARE * heardSec);
  for (const group of found.sort((a, b) => b.seconds - a.seconds)) {
    const isClearOf = other =>
      distance(group, other) >
      leewayOf(other) * model.sameDistance +
        FOUNDING_ALLOWANCE * (noiseOf(group, model) + noiseOf(other, model));
    if (group.seconds >= leastSec && kept.every(isClearOf)) {
      kept.push(group);
    }
  }
  return kept;
}

/** The likeliest group for each phrase (Viterbi), where a change of speaker has a cost. */
function bestPath(phrases, groups, model) {
  const cheapest = paths => paths.reduce((a, b) => (b.cost < a.cost ? b : a));
  let paths = groups.map(() => ({ cost: 0, chosen: [] }));
  for (const phrase of phrases) {
    const leader = cheapest(paths);
    const change = {
      ...leader,
      cost:
        leader.cost +
        COST_OF_CHANGE +
        COST_INSIDE_PHRASE * (1 - phrase.openness),
    };
    paths = paths.map((own, index) => {
      const { cost, chosen } = cheapest([own, change]);
      const misfit = distance(phrase, groups[index]) / noiseOf(phrase, model);
      return { cost: cost + misfit, chosen: [...chosen, index] };
    });
  }
  return cheapest(paths).chosen;
}

/**
 * Decides who says each phrase. `known` and `phrases` have `{point, seconds}`. Returns the
 * speakers, known ones included, each with the mean of all its speech and its `phrases`.
 */
export function findTurns(known, phrases, voiceModel) {
  const model = fittedTo([...known, ...phrases], voiceModel);
  const groups = withoutDoubtful(
    cluster(known, tellingOf(phrases), model),
    model,
  );
  const path = bestPath(phrases, groups, model);
  return groups.flatMap((group, index) => {
    const own = phrases.filter((_, i) => path[i] === index);
    const heard = group.known ? [group.known, ...own] : own;
    return heard.length ? [{ ...heard.reduce(pooled), phrases: own }] : [];
  });
}
