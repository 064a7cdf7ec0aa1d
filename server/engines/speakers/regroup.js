import { cosine, matchVoices, MAX_SPEAKERS } from '../../../core/speakers.js';

const voicesOf = ({ words, voiceprints }) =>
  voiceprints.map((voiceprint, voice) => ({
    voiceprint,
    seconds: words
      .filter(word => word.voice === voice)
      .reduce((sum, word) => sum + word.end - word.start, 0),
  }));

/**
 * Decides the speakers of a whole job from its stored segments, in order. `count` is how many
 * people there are, if that is known. Returns `{count, turns: [{start, end, speaker}]}`.
 */
export function regroup({ segments, count = MAX_SPEAKERS }) {
  const main = segments
    .reduce((known, part) => matchVoices(known, voicesOf(part)).speakers, [])
    .sort((a, b) => b.seconds - a.seconds)
    .slice(0, count);
  const order = [];
  const turns = [];
  for (const { words, voiceprints } of segments) {
    const speakers = voiceprints.map(voiceprint => {
      const likeness = main.map(one => cosine(one.voiceprint, voiceprint));
      return likeness.indexOf(Math.max(...likeness));
    });
    for (const { start, end, voice } of words) {
      if (!order.includes(speakers[voice])) {
        order.push(speakers[voice]);
      }
      const speaker = order.indexOf(speakers[voice]);
      if (turns.at(-1)?.speaker !== speaker) {
        turns.push({ start, end, speaker });
      }
      turns.at(-1).end = end;
    }
  }
  return { count: order.length, turns };
}
