import { createScriptedRecognition } from './scriptedRecognition.js';
import { createScriptedSpeech } from './scriptedSpeech.js';
import { createScriptedSummary } from './scriptedSummary.js';
import { createScriptedTranslation } from './scriptedTranslation.js';

// The scripted twin of each engine in ../engines/index.js. A twin may also have
// `faults`, which join the stand-in's, and `reset()`.
export const createScriptedEngines = options => ({
  recognition: createScriptedRecognition(options),
  speech: createScriptedSpeech(),
  summary: createScriptedSummary(),
  translation: createScriptedTranslation(),
});
