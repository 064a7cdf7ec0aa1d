/**
 * `summarise({transcript, format, request}, {signal, onProgress})` → `{text, model,
 * quoted}`. Progress is `{stage: 'download' | 'write', share}`. The language model
 * is fetched and checked at the first summary. Where it cannot be had, the summary
 * is quoted from the transcript.
 */
import { createModelChoice, createModelStore } from '../models/index.js';
import { createEngineHost } from '../host/index.js';
import { createLanguageModels } from '../languageModel/index.js';
import { CONTEXT_TOKENS, writeSummary } from './written.js';

const QWEN = {
  id: 'unsloth/Qwen3.5-4B-GGUF',
  revision: 'e87f176479d0855a907a41277aca2f8ee7a09523',
  licence: 'Apache-2.0',
  files: [
    {
      path: 'Qwen3.5-4B-Q4_K_M.gguf',
      bytes: 2740937888,
      sha256:
        '00fe7986ff5f6b463e62455821146049db6f9313603938a70800d1fb69ef11a4',
    },
  ],
};
const QUOTED = { id: 'quoted', files: [] };

async function check(writer) {
  const prompt = 'What is the capital of France? Answer in one word.';
  const { text } = await writer.write({ prompt, maxTokens: 24 });
  if (!/paris/i.test(text)) {
    throw new Error(`it answered a simple question with "${text}"`);
  }
}

export function createSummaryEngine(settings, log, { models = [QWEN] } = {}) {
  // Transcription and speech have someone waiting, so they get the processor first.
  const writers = createLanguageModels({
    name: 'summary',
    background: true,
    contextSize: CONTEXT_TOKENS,
    settings,
    log,
    check,
  });
  const quoter = createEngineHost({
    name: 'quoted summary',
    module: new URL('./quoted/worker.js', import.meta.url),
    idleMs: 60_000,
    log,
  });
  const choice = createModelChoice({
    store: createModelStore(settings, log),
    candidates:
      settings.summariser === 'quoted' ? [QUOTED] : [...models, QUOTED],
    open: (model, folder) =>
      model === QUOTED ? null : writers.open(model, folder),
    log,
  });

  async function summarise(input, { signal, onProgress }) {
    const { model, opened } = await choice.choose(
      ({ doneBytes, totalBytes }) =>
        onProgress({ stage: 'download', share: doneBytes / totalBytes }),
      signal,
    );
    const text = opened
      ? await writeSummary(opened, input, {
          signal,
          onProgress: share => onProgress({ stage: 'write', share }),
        })
      : await quoter.call('quote', input, { signal });
    return { text, model: model.id, quoted: !opened };
  }

  function stop() {
    choice.stop();
    return Promise.all([writers.stop(), quoter.stop()]);
  }

  // Some candidate always serves, so only a lost connection can refuse a request.
  const status = () => ({ ...choice.status(), ready: true });

  return {
    start: choice.preview,
    stop,
    status,
    fetchModels: choice.choose,
    summarise,
  };
}
