import {
  MAX_SPEAKERS,
  SAME_SPEAKER_COSINE,
} from '../../../../core/speakers.js';
import { phrasesOf } from './phrases.js';
import { findTurns } from './turns.js';

const LEAST_PHRASE_SEC = 0.1;

const rounded = vector => vector.map(value => Math.round(value * 1e4) / 1e4);

function unit(vector) {
  const length = Math.hypot(...vector) || 1;
  return vector.map(value => value / length);
}

/** Appends the constant c for which (cosine + c²) / (1 + c²) carries the model's threshold to the app's. */
function scaled(voiceprint, { sameCosine }) {
  const squared =
    (SAME_SPEAKER_COSINE - sameCosine) / (1 - SAME_SPEAKER_COSINE);
  return rounded(unit([...unit(voiceprint), Math.sqrt(squared)]));
}

function remembered(speakers, model) {
  const known = speakers
    .toSorted((a, b) => b.seconds - a.seconds)
    .slice(0, MAX_SPEAKERS)
    .map(({ voiceprint, seconds }) => ({
      voiceprint: rounded(voiceprint),
      seconds,
    }));
  return { model: model.id, known };
}

/**
 * Gives each word a voice, numbered in order of first word, and each voice a voiceprint.
 *
 * `model` is `{id, size, sameCosine, noiseSec, embed(segment, {start, end})}`. `memory` is what the
 * segment before returned: with it a short turn is matched against all that its speaker has said.
 */
export function labelWords(model, segment) {
  const { words, memory } = segment;
  const known = memory?.model === model.id ? memory.known : [];
  const phrases = phrasesOf(words).map(phrase => ({
    ...phrase,
    voiceprint: unit(model.embed(segment, phrase) ?? Array(model.size).fill(0)),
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
    voiceprints: heard.map(speaker => scaled(speaker.voiceprint, model)),
    voiceModel: model.id,
    memory: remembered(speakers, model),
  };
}
