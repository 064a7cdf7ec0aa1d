import { join } from 'node:path';
import { createEngineHost } from '../host/index.js';

// These models hold gigabytes, and load again in seconds.
const IDLE_MS = 5 * 60_000;

/**
 * Runs GGUF models through node-llama-cpp in child processes. `open` suits a model
 * choice: it loads a model, passes this to `check`, and then resolves to it:
 *
 *   write({system?, prompt, maxTokens, …sampling}, {signal}) → {text, cut}
 *   countTokens(texts, {signal}) → a count for each
 */
export function createLanguageModels({
  settings,
  log,
  check,
  contextSize,
  ...hosting
}) {
  const hosts = [];

  async function open(model, folder) {
    const host = createEngineHost({
      ...hosting,
      module: new URL('./worker.js', import.meta.url),
      options: {
        modelPath: join(folder, model.files[0].path),
        contextSize,
        threads: settings.threads,
      },
      idleMs: IDLE_MS,
      log,
    });
    hosts.push(host);
    const writer = {
      write: (input, options) => host.call('write', input, options),
      countTokens: (texts, options) => host.call('countTokens', texts, options),
    };
    try {
      await check(writer);
    } catch (error) {
      await host.stop();
      throw error;
    }
    return writer;
  }

  return { open, stop: () => Promise.all(hosts.map(host => host.stop())) };
}
