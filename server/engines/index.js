/**
 * The real engines. Each has `start()`, `stop()`, `fetchModels(onProgress)` and
 * a synchronous `status()`: `{ready, model, skipped: [{id, why}], problem?,
 * progress?}`. None does any work before it is started or first used.
 */
import { createLanguageModel } from './languageModel/index.js';
import { createRecognitionEngine } from './recognition/index.js';
import { createSpeechEngine } from './speech/index.js';
import { createSummaryEngine } from './summary/index.js';
import { createTranslationEngine } from './translation/index.js';

export function createEngines(settings, log) {
  const recognition = createRecognitionEngine(settings, log);
  const languageModel = createLanguageModel(settings, log);
  return {
    recognition,
    speech: createSpeechEngine(settings, log),
    summary: createSummaryEngine(settings, log, languageModel),
    translation: createTranslationEngine(recognition, languageModel),
  };
}
