import { sampleAt } from '../audio/samples.js';
import { groupPhrases } from './grouping.js';
import { pack } from './packing.js';
import { phrasesOf } from './phrases.js';
import { openProjection } from './projection.js';
import { meanSpectrum } from './spectrum.js';

const MARGIN_SEC = 0.05;

const projectSpectrum = openProjection('timbre');

/** How a phrase sounds at the microphone. In one room that tells people apart, and voice models ignore it. */
function timbreOf({ samples }, { start, end }) {
  const sound = samples.subarray(
    sampleAt(Math.max(0, start - MARGIN_SEC)),
    sampleAt(end + MARGIN_SEC),
  );
  return projectSpectrum(meanSpectrum(sound));
}

const rounded = (value, places) => Number(value.toFixed(places));

/**
 * Gives each word of a segment a voice, numbered in order of first word, and each voice a
 * voiceprint. `phrases` are what regroup.js needs to decide again over the whole job.
 *
 * A `model` is an entry of catalogue.js with:
 *   pointOf(segment, {start, end})  that speech as a point
 *   voiceprintOf(point)             scaled so that the app's cosine threshold parts two voices
 */
export function labelWords(model, segment) {
  const { timbreWeight, voiceSize } = model.scale;
  const phrases = phrasesOf(segment.words).map(phrase => ({
    ...phrase,
    point: [
      ...model.pointOf(segment, phrase),
      ...timbreOf(segment, phrase).map(value => timbreWeight * value),
    ],
    seconds: phrase.end - phrase.start,
  }));
  const { speakers, points } = groupPhrases(phrases, model.scale);
  return {
    voices: phrases.flatMap(({ words }, i) => words.map(() => speakers[i])),
    voiceprints: points.map(point =>
      model
        .voiceprintOf(point.slice(0, voiceSize))
        .map(value => rounded(value, 4)),
    ),
    voiceModel: model.id,
    phrases: phrases.map(({ start, end, openness, point }) => ({
      start,
      end,
      openness: rounded(openness, 2),
      voiceprint: pack(point),
    })),
  };
}
