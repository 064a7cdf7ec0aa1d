/**
 * Translates short windows of speech. Its models are fetched at first use.
 *
 *   offer(signal) → {spoken, targets, missingModel}, once it is ready (offers.js)
 *   listen({audioPath, watch}, {signal}) → {words, language}
 *   translate({texts, from, target, watch, window}, {signal}) → a translation of each text.
 *     Those of the `watch`'s window before are its context.
 */
import { offerOf } from './offers.js';
import { translateText } from './text.js';

// Someone is watching, so a window goes ahead of a job's segments.
const PRIORITY = 10;
const REMEMBERED_MS = 2 * 60_000;

export function createTranslationEngine(recognition, languageModel) {
  const watches = new Map();

  async function fetchModels(onProgress) {
    await recognition.prepare(onProgress);
    await languageModel.choose({ isUrgent: true, onProgress });
  }

  function memoryOf(watch) {
    const memory = watches.get(watch) ?? { heardLanguages: {} };
    clearTimeout(memory.timer);
    memory.timer = setTimeout(
      () => watches.delete(watch),
      REMEMBERED_MS,
    ).unref();
    watches.set(watch, memory);
    return memory;
  }

  async function listen({ audioPath, watch }, { signal }) {
    const { heardLanguages } = memoryOf(watch);
    const heard = await recognition.hear(
      { audioPath, heardLanguages },
      { signal, priority: PRIORITY },
    );
    if (heard.text) {
      heardLanguages[heard.language] =
        (heardLanguages[heard.language] ?? 0) + heard.text.length;
    }
    return heard;
  }

  async function translate({ texts, from, target, watch, window }, { signal }) {
    const { writer } = await languageModel.choose({ isUrgent: true, signal });
    const memory = memoryOf(watch);
    const placeOf = number => [from, target, number].join(' ');
    const context = memory.place === placeOf(window - 1) ? memory.context : [];
    const translations = [];
    for (const text of texts) {
      translations.push(
        await translateText(
          writer,
          { text, from, target, context },
          { signal },
        ),
      );
    }
    Object.assign(memory, { place: placeOf(window), context });
    return translations;
  }

  return {
    start: languageModel.start,
    stop: languageModel.stop,
    status: languageModel.status,
    fetchModels,
    offer: async signal =>
      offerOf((await languageModel.choose({ isUrgent: true, signal })).trial),
    listen,
    translate,
  };
}
