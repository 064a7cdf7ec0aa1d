/**
 * The one language model behind summaries and translation, in one child process.
 *
 *   choose({isUrgent, onProgress, signal}) → {id, trial, writer}; with no model, no writer
 *   writer.writeLine({lane, turns, maxTokens, until?, …sampling}, {signal}) → {text, end}
 *     `turns` are questions and answers in turn, and the last answer is carried on to the end
 *     of a `line`, `block`, `sentence` (where `until` matches), the `answer` or the `limit`.
 *     Each `lane`, `{name, contextSize}`, remembers its last prompt, and reads only what is new.
 *   writer.countTokens(texts, {signal}) → a count for each
 */
import { createHostedModel, createModelStore } from '../models/index.js';
import { LANGUAGE_MODELS } from './catalogue.js';
import { ensureGguf } from './gguf/index.js';
import { tryModel } from './trial.js';

// It holds gigabytes, and loads again in seconds.
const IDLE_MS = 2 * 60_000;

function writerOn(call) {
  return {
    async writeLine(input, options) {
      let line;
      do {
        line = await call('writeLine', input, options);
      } while (!line.end);
      return line;
    },
    countTokens: (texts, options) => call('countTokens', texts, options),
  };
}

export function createLanguageModel(
  settings,
  log,
  { candidates = LANGUAGE_MODELS, trial = tryModel } = {},
) {
  const stopping = new AbortController();
  let urgentAt = -Infinity;
  let isInBackground;
  let trialProgress;
  const isWatched = () => Date.now() - urgentAt < IDLE_MS;

  const hosted = createHostedModel({
    name: 'language',
    settings,
    log,
    candidates,
    pin: settings.languageModel,
    module: new URL('./worker.js', import.meta.url),
    idleMs: IDLE_MS,
    // A summary gives way to transcription, but a viewer is waiting.
    background: () => (isInBackground = !isWatched()),
    prepare: (model, onProgress, folder) =>
      model.built &&
      ensureGguf(model, folder, {
        store: createModelStore(settings, log),
        log,
        signal: stopping.signal,
        onProgress,
      }),
    async trial(call, { id }) {
      const onShare = share =>
        (trialProgress = {
          model: id,
          stage: 'prepare',
          doneBytes: Math.round(share * 100),
          totalBytes: 100,
        });
      onShare(0);
      try {
        return await trial(writerOn(call), onShare);
      } finally {
        trialProgress = undefined;
      }
    },
  });

  function setPace(isUrgent) {
    urgentAt = isUrgent ? Date.now() : urgentAt;
    // A process cannot raise its own priority, so another takes its place.
    if (isInBackground === isWatched()) {
      isInBackground = undefined;
      hosted.rest();
    }
  }

  async function choose({ isUrgent = false, onProgress, signal } = {}) {
    setPace(isUrgent);
    const {
      model,
      call,
      trial: figures,
    } = await hosted.choose(onProgress, signal);
    const paced = (method, input, options) => {
      setPace(isUrgent);
      return call(method, input, { ...options, priority: Number(isUrgent) });
    };
    return { id: model.id, trial: figures, writer: call && writerOn(paced) };
  }

  return {
    choose,
    start: hosted.preview,
    status: () => ({
      ...hosted.status(),
      ...(trialProgress && { progress: trialProgress }),
    }),
    pids: hosted.pids,
    stop() {
      stopping.abort();
      return hosted.stop();
    },
  };
}
