// Weighted k-means over phrases in time order. Distances are squared, and a `weight` is one over
// the distance by which a point is expected to stray from its voice.

const COST_OF_CHANGE = 0.2;
const COST_INSIDE_PHRASE = 1;
// A misfit counts less and less beyond this, so that a laugh or a shout stays with its sentence.
const ODD_MISFIT = 3;
const MOST_FOUNDERS = 200;
const MOST_ROUNDS = 8;

export function distance(a, b) {
  let sum = 0;
  for (let i = 0; i < a.length; i++) {
    const step = a[i] - b[i];
    sum += step * step;
  }
  return sum;
}

export const sumOf = (list, valueOf) =>
  list.reduce((sum, item) => sum + valueOf(item), 0);

export function leastOf(list, valueOf) {
  const values = list.map(valueOf);
  return list[values.indexOf(Math.min(...values))];
}

export function groupOf(members) {
  const weight = sumOf(members, member => member.weight);
  const point = new Float64Array(members[0].point.length);
  for (const member of members) {
    const share = member.weight / weight;
    for (let i = 0; i < point.length; i++) {
      point[i] += share * member.point[i];
    }
  }
  return { point, weight, members };
}

export const misfit = (phrase, group) =>
  distance(phrase.point, group.point) * phrase.weight;

const nearestEach = (phrases, groups) =>
  phrases.map(phrase => leastOf(groups, group => misfit(phrase, group)));

/** The likeliest group for each phrase (Viterbi), where a change of speaker has a cost. */
function likeliestPath(phrases, groups) {
  let paths = groups.map(() => ({ cost: 0 }));
  for (const phrase of phrases) {
    const leader = leastOf(paths, ({ cost }) => cost);
    const changed =
      leader.cost + COST_OF_CHANGE + COST_INSIDE_PHRASE * (1 - phrase.openness);
    paths = paths.map((own, i) => ({
      before: own.cost <= changed ? own : leader,
      cost:
        Math.min(own.cost, changed) +
        ODD_MISFIT * Math.log1p(misfit(phrase, groups[i]) / ODD_MISFIT),
      group: groups[i],
    }));
  }
  const chosen = [];
  let path = leastOf(paths, ({ cost }) => cost);
  for (; path.group; path = path.before) {
    chosen.push(path.group);
  }
  return chosen.reverse();
}

/** Gives out the phrases and takes new means, in turn, until nothing moves or fewer than `fewest` groups would be left. */
export function settled(phrases, first, fewest = 1, assign = likeliestPath) {
  let groups = first;
  for (let round = 0; round < MOST_ROUNDS; round++) {
    const chosen = assign(phrases, groups);
    const next = [...Map.groupBy(phrases, (_, i) => chosen[i]).values()].map(
      groupOf,
    );
    if (next.length < Math.min(fewest, groups.length)) {
      break;
    }
    const weights = groups.map(({ weight }) => weight);
    groups = next;
    if (next.every(({ weight }) => weights.includes(weight))) {
      break;
    }
  }
  return groups;
}

/** Up to `most` groups, added one at a time, each founded by the phrase that would explain the most. */
export function manyGroups(phrases, most) {
  const stride = Math.ceil(phrases.length / MOST_FOUNDERS);
  let groups = [groupOf(phrases)];
  while (groups.length < most) {
    const now = nearestEach(phrases, groups).map((group, i) => ({
      phrase: phrases[i],
      cost: misfit(phrases[i], group),
    }));
    const worst = now
      .filter(({ cost }) => cost > Number.EPSILON)
      .sort((a, b) => b.cost - a.cost)
      .slice(0, MOST_FOUNDERS);
    if (worst.length === 0) {
      break;
    }
    const sample = now.filter((_, i) => i % stride === 0);
    const costWith = ({ phrase: founder }) =>
      sumOf(sample, ({ phrase, cost }) => {
        const chance = phrase.weight / founder.weight;
        return Math.min(cost, Math.max(1, misfit(phrase, founder) - chance));
      });
    const founded = groupOf([leastOf(worst, costWith).phrase]);
    groups = settled(phrases, [...groups, founded], most, nearestEach);
  }
  return groups;
}
