import { openCampPlus } from './campPlus.js';
import { openEncoderVoices } from './encoderVoices.js';
import { labelWords } from './labelWords.js';

/**
 * Tells a segment's voices apart, with CAM++ if its folder is given and otherwise from Whisper's
 * encoder states. docs/speakers.md explains the method.
 *
 * `label({samples, words, states, voiceModel})` → `{voices, voiceprints, voiceModel, phrases}`
 */
export async function createSpeakerFinder({ campPlusFolder, threads }) {
  const models = [openEncoderVoices()];
  if (campPlusFolder) {
    models.unshift(await openCampPlus(campPlusFolder, threads));
  }
  // A job stays with the model that it began on, since voiceprints of two models cannot be compared.
  const modelFor = id => models.find(model => model.id === id) ?? models[0];
  return {
    label: segment => labelWords(modelFor(segment.voiceModel), segment),
  };
}
