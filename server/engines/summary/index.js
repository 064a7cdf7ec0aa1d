/**
 * `summarise({transcript, format, request, variation}, {signal, onProgress})` → `{text, points,
 * model, quoted, isAsAsked}`. Progress is `{stage: 'download' | 'prepare' | 'write', share, text?}`.
 * Without a language model, the summary is quoted from the transcript.
 */
import PQueue from 'p-queue';
import { createEngineHost } from '../host/index.js';
import { NO_MODEL } from '../languageModel/catalogue.js';
import { writeSummary } from './written/index.js';

export const QUOTED = 'quoted';

export function createSummaryEngine(settings, log, languageModel) {
  const isPinned = settings.summariser === QUOTED;
  // Two at once would each push the other out of the model's memory.
  const writing = new PQueue({ concurrency: 1 });
  const quoter = createEngineHost({
    name: 'quoted summary',
    module: new URL('./quoted/worker.js', import.meta.url),
    idleMs: 60_000,
    log,
  });

  const choose = async options =>
    isPinned ? {} : languageModel.choose(options);

  async function summarise(input, { signal, onProgress }) {
    const { id, writer } = await choose({
      signal,
      onProgress: ({ stage = 'download', doneBytes, totalBytes }) =>
        onProgress({ stage, share: doneBytes / totalBytes }),
    });
    if (!writer) {
      const summary = await quoter.call('quote', input, { signal });
      return { ...summary, model: QUOTED, quoted: true };
    }
    const summary = await writing.add(
      () =>
        writeSummary(writer, input, {
          signal,
          onProgress: progress => onProgress({ stage: 'write', ...progress }),
        }),
      { signal },
    );
    return { ...summary, model: id, quoted: false, isAsAsked: true };
  }

  function status() {
    if (isPinned) {
      return { ready: true, model: QUOTED, skipped: [] };
    }
    const state = languageModel.status();
    return state.model === NO_MODEL.id
      ? { ...state, ready: true, model: QUOTED }
      : state;
  }

  return {
    start: languageModel.start,
    stop: () => Promise.all([languageModel.stop(), quoter.stop()]),
    status,
    fetchModels: onProgress => choose({ onProgress }),
    summarise,
  };
}
