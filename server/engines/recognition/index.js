/**
 * Speech recognition, in child processes. docs/recognition.md has the details.
 *
 *   transcribe({audioPath, startSec, last, language, vocabulary, previous, voiceModel}, {signal, priority})
 *     → {text, words: [{w, start, end, voice}], voiceprints, voiceModel, language, carry}
 *   hear({audioPath, task}, {signal, priority}) → {text, language}
 *     `task` is transcribe or written-chinese.
 *   prepare(task, onProgress) fetches, builds and checks the model for that task.
 */
import { createModelChoice, createModelStore } from '../models/index.js';
import { createEngineHost } from '../host/index.js';
import { recognisers, WHISPER_TURBO } from './catalogue.js';
import { CAM_PLUS, ENCODER_VOICES } from '../speakers/catalogue.js';

const WORKER = new URL('./worker.js', import.meta.url);
const IDLE_MS = 2 * 60 * 1000;
// One glibc heap, from which even the encoder's largest buffers are reused
// without new page faults, and a small young generation for V8.
const FRUGAL_MEMORY = {
  MALLOC_ARENA_MAX: '1',
  MALLOC_MMAP_THRESHOLD_: String(32 * 2 ** 20),
  MALLOC_TRIM_THRESHOLD_: String(128 * 2 ** 20),
  NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --max-semi-space-size=8`,
};
const ONE_VOICE = { id: 'none', files: [] };

export function createRecognitionEngine(
  settings,
  log,
  { candidates = recognisers(settings.recogniser) } = {},
) {
  const store = createModelStore(settings, log);
  const hosts = new Set();

  async function startChecked(check, options, idleMs) {
    const host = createEngineHost({
      name: 'recognition',
      module: WORKER,
      options: { ...options, threads: settings.threads },
      env: FRUGAL_MEMORY,
      idleMs,
      log,
    });
    hosts.add(host);
    await host.call(check).catch(async error => {
      await host.stop();
      throw error;
    });
    return host;
  }

  const voices = createModelChoice({
    store,
    log,
    candidates: [CAM_PLUS, WHISPER_TURBO, ONE_VOICE],
    async open(model, folder) {
      if (model === CAM_PLUS) {
        // A bad model ends its process, so it is tried in one of its own.
        const options = { campPlusFolder: folder };
        await (await startChecked('checkSpeakers', options)).stop();
        return options;
      }
      return model === ONE_VOICE ? {} : { voiceEncoder: { model, folder } };
    },
  });

  const main = createModelChoice({
    // Fetched here, so that a lost connection is retried and rejects no recogniser.
    store: {
      async ensure(model, options) {
        const folder = await store.ensure(model, options);
        await voices.choose(options.onProgress);
        return folder;
      },
    },
    log,
    candidates,
    async open(model, folder) {
      const { opened } = await voices.choose();
      return startChecked('checkTranscription', { model, folder, ...opened });
    },
  });

  const polyglot = createModelChoice({
    store,
    log,
    candidates: [WHISPER_TURBO],
    open: (model, folder) =>
      startChecked('checkTranscription', { model, folder }, IDLE_MS),
  });

  // SenseVoice knows five languages, so hearing any other takes Whisper.
  async function whisperHost(onProgress) {
    await main.choose(onProgress);
    const running = candidates.find(({ id }) => id === main.status().model);
    const choice = running?.kind === 'sensevoice' ? polyglot : main;
    return (await choice.choose(onProgress)).opened;
  }

  function status() {
    const { model, skipped } = voices.status();
    const state = main.status();
    return {
      ...state,
      skipped: [...state.skipped, ...skipped],
      speakerModel: model === WHISPER_TURBO.id ? ENCODER_VOICES.id : model,
    };
  }

  return {
    start: main.start,
    status,
    fetchModels: main.choose,
    async transcribe(request, options) {
      const { opened: host } = await main.choose();
      return host.call('transcribe', request, options);
    },
    async hear(request, options) {
      return (await whisperHost()).call('hear', request, options);
    },
    async prepare(task, onProgress) {
      await (await whisperHost(onProgress)).call('prepare', task);
    },
    pids: () => [...hosts].map(host => host.pid()).filter(Boolean),
    async stop() {
      [main, voices, polyglot].forEach(choice => choice.stop());
      await Promise.all([...hosts].map(host => host.stop()));
    },
  };
}
