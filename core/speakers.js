export const SAME_SPEAKER_COSINE = 0.75;
export const MAX_SPEAKERS = 10;

// A voiceprint from little speech is unsteady: a short turn founds a speaker only
// when it is nothing like the others, and a very short one never does.
const STEADY_SECONDS = 3;
const LEAST_SECONDS = 0.4;
const UNLIKE_COSINE = 0.6;

const dot = (a, b) => a.reduce((sum, value, i) => sum + value * b[i], 0);

export function cosine(a, b) {
  const lengths = Math.sqrt(dot(a, a) * dot(b, b));
  return a.length === b.length && lengths > 0 ? dot(a, b) / lengths : 0;
}

function nearest(speakers, voiceprint) {
  return speakers.reduce(
    (best, speaker, index) => {
      const likeness = cosine(speaker.voiceprint, voiceprint);
      return likeness > best.likeness ? { index, likeness } : best;
    },
    { index: -1, likeness: -Infinity },
  );
}

function averageIn(speaker, voice) {
  const seconds = speaker.seconds + voice.seconds;
  const share = seconds > 0 ? voice.seconds / seconds : 0;
  const voiceprint = speaker.voiceprint.map(
    (value, i) => value + share * (voice.voiceprint[i] - value),
  );
  return { ...speaker, voiceprint, seconds };
}

/**
 * Gives each voice of a segment to one of the job's speakers, or to a new one.
 *
 * `speakers` are `{id, voiceprint, seconds}` and `voices` are `{voiceprint, seconds}`, in order of
 * first word. `assignments[v]` indexes the returned `speakers`, where new ones come last and have no id.
 */
export function matchVoices(speakers, voices) {
  const updated = [...speakers];
  const assignments = voices.map(voice => {
    const { index, likeness } = nearest(updated, voice.voiceprint);
    if (likeness >= SAME_SPEAKER_COSINE) {
      updated[index] = averageIn(updated[index], voice);
      return index;
    }
    const needed = likeness < UNLIKE_COSINE ? LEAST_SECONDS : STEADY_SECONDS;
    const founds = voice.seconds >= needed && updated.length < MAX_SPEAKERS;
    if (!founds && updated.length > 0) {
      return null;
    }
    const { voiceprint, seconds } = voice;
    return updated.push({ voiceprint, seconds }) - 1;
  });
  return {
    // Strays come last, so that they can join a speaker founded later in the segment. They leave the average alone.
    assignments: assignments.map(
      (index, v) => index ?? nearest(updated, voices[v].voiceprint).index,
    ),
    speakers: updated,
  };
}

/** A Map from each speaker's id to the speaker that they have been merged into, or themselves. */
export function resolveMerges(speakers) {
  const byId = new Map(speakers.map(speaker => [speaker.id, speaker]));
  const rootOf = speaker => {
    const path = [];
    for (let at = speaker; at; at = byId.get(at.mergedInto)) {
      // Two devices may each have merged one into the other.
      if (path.includes(at)) {
        return path
          .slice(path.indexOf(at))
          .sort((a, b) => (a.id < b.id ? -1 : 1))[0];
      }
      path.push(at);
    }
    return path.at(-1);
  };
  return new Map(speakers.map(speaker => [speaker.id, rootOf(speaker)]));
}
