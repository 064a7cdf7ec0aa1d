import { MAX_SPEAKERS } from '../../../core/speakers.js';
import { pack } from './packing.js';
import { phrasesOf } from './phrases.js';
import { findTurns } from './turns.js';

const LEAST_PHRASE_SEC = 0.1;

const rounded = vector => vector.map(value => Math.round(value * 1e4) / 1e4);

function remembered(speakers, model) {
  const known = speakers
    .toSorted((a, b) => b.seconds - a.seconds)
    .slice(0, MAX_SPEAKERS)
    .map(({ point, seconds }) => ({ point: rounded(point), seconds }));
  return { model: model.id, known };
}

/**
 * Gives each word a voice, numbered in order of first word, and each voice a voiceprint.
 * `memory` is what the segment before returned: with it a short turn is compared with all that
 * each speaker has said.
 *
 * A `model` has:
 *   pointOf(segment, {start, end})  that speech as a point; distances between points are squared
 *   sameDistance, mostDistance      how far two long stretches of one voice may differ, on one
 *                                   microphone and on several
 *   noise                           how far one second of speech strays from its voice
 *   voiceprintOf(point)             scaled so that the app's cosine threshold parts two voices
 */
export function labelWords(model, segment) {
  const { words, memory } = segment;
  const known = memory?.model === model.id ? memory.known : [];
  const phrases = phrasesOf(words).map(phrase => ({
    ...phrase,
    point: model.pointOf(segment, phrase),
    seconds: Math.max(LEAST_PHRASE_SEC, phrase.end - phrase.start),
  }));
  const speakers = phrases.length ? findTurns(known, phrases, model) : known;
  const speakerOfWord = phrases.flatMap(phrase => {
    const speaker = speakers.find(found => found.phrases.includes(phrase));
    return phrase.words.map(() => speaker);
  });
  const heard = [...new Set(speakerOfWord)];
  return {
    voices: speakerOfWord.map(speaker => heard.indexOf(speaker)),
    voiceprints: heard.map(({ point }) => rounded(model.voiceprintOf(point))),
    voiceModel: model.id,
    phrases: phrases.map(({ start, end, point }) => ({
      start,
      end,
      voiceprint: pack(point),
    })),
    memory: remembered(speakers, model),
  };
}
