// The server groups a whole job's speech by voice, and knows nothing of the
// names and merges on the device. This decides who each of its groups is.

/** `word => group`: that of the nearest of `turns`, which are in time order. */
export function groupFinder(turns) {
  return ({ start, end }) => {
    const middle = (start + end) / 2;
    let [low, high] = [0, turns.length - 1];
    while (low < high) {
      const at = Math.ceil((low + high) / 2);
      [low, high] = turns[at].start <= middle ? [at, high] : [low, at - 1];
    }
    const [turn, next] = [turns[low], turns[low + 1]];
    return next && next.start - middle < middle - turn.end
      ? next.speaker
      : turn.speaker;
  };
}

/**
 * `shares` are `[{speakerId, group, seconds}]`: how long each speaker talks in each group.
 * `speakers` are `[{id, label, mergedInto}]`, and `count` is the person's, if they gave one.
 *
 * Returns `owners`, a Map from group to speaker's id that lacks the groups of new people, and
 * `kept`, the ids of those whose lines must stay theirs, or a name would be lost.
 */
export function matchGroups(shares, speakers, count = null) {
  const ordered = [...shares].sort((a, b) => b.seconds - a.seconds);
  const byId = new Map(speakers.map(speaker => [speaker.id, speaker]));
  const isMain = share =>
    share === ordered.find(other => other.speakerId === share.speakerId);
  const owners = new Map();
  const owns = id => [...owners.values()].includes(id);
  const give = mayTake => {
    for (const share of ordered) {
      const speaker = byId.get(share.speakerId);
      if (
        !owners.has(share.group) &&
        !owns(speaker.id) &&
        mayTake(speaker, share)
      ) {
        owners.set(share.group, speaker.id);
      }
    }
  };
  // A name or a merge is about the voice that a speaker mostly is, and passes to no other.
  give((speaker, share) => speaker.label && isMain(share));
  give(
    (speaker, share) =>
      !speaker.label && (!speaker.mergedInto || isMain(share)),
  );

  const named = [...new Set(shares.map(share => share.speakerId))].filter(
    id => byId.get(id).label,
  );
  const namesFit = count === null || named.length <= count;
  return {
    owners,
    kept: new Set(namesFit ? named.filter(id => !owns(id)) : []),
  };
}
