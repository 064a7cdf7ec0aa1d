import { MAX_SPEAKERS } from '../../../core/speakers.js';
import {
  distance,
  groupOf,
  leastOf,
  manyGroups,
  misfit,
  settled,
  sumOf,
} from './clusters.js';

// A briefer phrase tells little of its voice, and would draw two close voices together.
const TELLING_SEC = 0.6;
// The share of a second's noise that no length of phrase averages away.
const LASTING_NOISE = 0.15;
// Odd sounds take groups of their own, so more are made than there can be people.
const SPARE_GROUPS = 2;
// Of a voice's distance, the most that its timbre may add: music or a new microphone changes only that.
const MOST_TIMBRE = 0.45;
// In units of the noise of a group's longest turn, which counts for no more than this many seconds.
const TURN_ALLOWANCE = 1.3;
const MINORITY_ALLOWANCE = 1.2;
const LONGEST_TURN_SEC = 6;
// A group with less speech than both of these is a sound that someone made, not a person.
const LEAST_SEC = 2.5;
const LEAST_SHARE = 0.1;

const pairsOf = list =>
  list.flatMap((a, i) => list.slice(i + 1).map(b => [a, b]));

function longestTurnWeight({ members }) {
  let [turn, longest] = [0, 0];
  members.forEach(({ place, weight }, i) => {
    turn = weight + (members[i - 1]?.place === place - 1 ? turn : 0);
    longest = Math.max(longest, turn);
  });
  return longest;
}

/**
 * How far apart two groups are, where 1 is as far as one person's speech can be parted. The longer
 * a recording, the odder its oddest moments, so a small group beside a large one must differ more.
 * Speech is counted by the longest turn, since a habit of speech recurs as often as a person does.
 */
function apartness(pair, same, { noise, voiceSize }) {
  const [small, large] = pair.toSorted((a, b) => a.weight - b.weight);
  const voice = distance(small.point.subarray(0, voiceSize), large.point);
  const whole = distance(small.point, large.point);
  const [smallNoise, largeNoise] = [small, large].map(group =>
    Math.max(1 / longestTurnWeight(group), noise / LONGEST_TURN_SEC),
  );
  const limit =
    same +
    TURN_ALLOWANCE * (smallNoise + largeNoise) +
    MINORITY_ALLOWANCE * smallNoise * Math.log(large.weight / small.weight);
  return Math.min(whole, (1 + MOST_TIMBRE) * voice) / limit;
}

/**
 * Voices on one microphone lie close together, and voices from different recordings far apart, as
 * do one person's own. So the limit for one voice stretches with the spread of all that was heard.
 */
function limitForOneVoice(phrases, { sameDistance, mostDistance, stretch }) {
  const all = groupOf(phrases);
  const spread = sumOf(phrases, phrase => misfit(phrase, all) - 1) / all.weight;
  return Math.min(mostDistance, Math.max(sameDistance, stretch * spread));
}

/** Too many groups are made, and the least distinct joined, until `count` are left or all are distinct. */
function findPeople(heard, scale, count) {
  const phrases = heard.map((phrase, place) => ({ ...phrase, place }));
  const same = limitForOneVoice(phrases, scale);
  const apart = pair => apartness(pair, same, scale);
  const secondsOf = members => sumOf(members, ({ seconds }) => seconds);
  const leastSec = Math.min(LEAST_SEC, LEAST_SHARE * secondsOf(phrases));
  const isSlight = ({ members }) => secondsOf(members) < leastSec;
  const isDoubtful = pair => pair.some(isSlight) || apart(pair) < 1;

  const many = manyGroups(phrases, (count ?? MAX_SPEAKERS) + SPARE_GROUPS);
  let groups = settled(phrases, many, count);
  while (groups.length > (count ?? 1)) {
    const mustJoin = count || groups.length > MAX_SPEAKERS;
    const pairs = pairsOf(groups);
    const doubtful = pairs.filter(isDoubtful);
    if (doubtful.length === 0 && !mustJoin) {
      break;
    }
    const nearest = leastOf(doubtful.length > 0 ? doubtful : pairs, apart);
    const members = nearest.flatMap(group => group.members);
    const others = groups.filter(group => !nearest.includes(group));
    const joined = groupOf(members.sort((a, b) => a.place - b.place));
    groups = settled(phrases, [...others, joined], count);
  }
  return groups;
}

/**
 * Decides who says each of `heard`, `{point, seconds, openness}` in time order. `scale` is the
 * model's (catalogue.js), and `count` the number of people, if it is known. Returns `speakers`, a
 * number for each phrase in order of first appearance, and each speaker's mean in `points`.
 */
export function groupPhrases(heard, scale, count) {
  if (heard.length === 0) {
    return { speakers: [], points: [] };
  }
  const phrases = heard.map(({ point, seconds, openness }, index) => ({
    point: Float64Array.from(point),
    weight:
      1 / scale.noise / (1 / (Math.max(0, seconds) + 0.1) + LASTING_NOISE),
    seconds,
    openness,
    index,
  }));
  const telling = phrases.filter(({ seconds }) => seconds >= TELLING_SEC);
  const people = findPeople(
    telling.length >= Math.max(2, count ?? 0) ? telling : phrases,
    scale,
    count,
  );
  const groups = settled(phrases, people, count).sort(
    (a, b) => a.members[0].index - b.members[0].index,
  );
  const speakerOf = new Map(
    groups.flatMap(({ members }, speaker) =>
      members.map(({ index }) => [index, speaker]),
    ),
  );
  // Brief phrases are left out when giving them out would have cost one of `count` people.
  let latest = 0;
  return {
    speakers: phrases.map(
      ({ index }) => (latest = speakerOf.get(index) ?? latest),
    ),
    points: groups.map(({ point }) => Array.from(point)),
  };
}
