/**
 * Speech recognition, in child processes. docs/recognition.md has the details.
 *
 *   transcribe(request, {signal, priority, onUpdate}) → a segment's result (transcribe.js)
 *   hear(request, {signal, priority}) → a short recording's words (hear.js)
 *   prepare(onProgress) resolves once a recogniser runs
 *   regroup({segments, count}, {signal}) → {count, turns}, with no model (speakers/regroup.js)
 *   status().slots is the number of segments that it takes at once.
 */
import { SILERO } from '../audio/catalogue.js';
import { createEngineHost } from '../host/index.js';
import { createHostedModel, createModelStore } from '../models/index.js';
import { CAM_PLUS, ENCODER_VOICES } from '../speakers/catalogue.js';
import {
  OTHER_LANGUAGE,
  SENSE_VOICE,
  WHISPER_TINY,
  WHISPER_TURBO,
} from './catalogue.js';
import { planPool } from './pool.js';
import { tryRecogniser } from './trial.js';

const IDLE_MS = 2 * 60 * 1000;
// One glibc heap, from which even the encoder's largest buffers are reused
// without new page faults, and a small young generation for V8.
const FRUGAL_MEMORY = {
  MALLOC_ARENA_MAX: '1',
  MALLOC_MMAP_THRESHOLD_: String(32 * 2 ** 20),
  MALLOC_TRIM_THRESHOLD_: String(128 * 2 ** 20),
  NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --max-semi-space-size=8`,
};

function speakerOptions({ model, folder }) {
  return model === CAM_PLUS
    ? { campPlusFolder: folder }
    : { voiceEncoder: { model: WHISPER_TURBO, folder } };
}

export function createRecognitionEngine(
  settings,
  log,
  { candidates = [SENSE_VOICE, WHISPER_TURBO] } = {},
) {
  const store = createModelStore(settings, log);
  const pool = planPool(settings.cores);
  const folders = new Map();
  const fetched = model => ({ model, folder: folders.get(model) });

  // A bad model ends its process, so it is tried in one of its own, and then runs in the recogniser's.
  const voices = createHostedModel({
    name: 'speakers',
    settings,
    log,
    candidates: [CAM_PLUS, { ...WHISPER_TURBO, module: null }],
    pin: settings.speakerModel,
    module: new URL('../speakers/trialWorker.js', import.meta.url),
    options: () => ({ ffmpeg: settings.ffmpeg }),
    trial: call => call('trial'),
    onReplaced: () => [main, polyglot, voices].forEach(part => part.rest()),
  });

  const recognising = {
    name: 'recognition',
    settings,
    log,
    module: new URL('./worker.js', import.meta.url),
    env: FRUGAL_MEMORY,
    async prepare(model, onProgress) {
      const helpers = model === SENSE_VOICE ? [SILERO, WHISPER_TINY] : [SILERO];
      for (const helper of helpers) {
        folders.set(helper, await store.ensure(helper, { onProgress }));
      }
      await voices.choose(onProgress);
      voices.rest();
    },
    options: () => ({
      detectorFolder: folders.get(SILERO),
      scout: fetched(WHISPER_TINY),
      ...speakerOptions(voices.chosen()),
    }),
    trial: tryRecogniser,
  };

  const main = createHostedModel({
    ...recognising,
    ...pool,
    candidates,
    pin: settings.recogniser,
  });

  const polyglot = createHostedModel({
    ...recognising,
    candidates: [WHISPER_TURBO],
    idleMs: IDLE_MS,
  });

  const grouper = createEngineHost({
    name: 'speaker grouping',
    module: new URL('../speakers/regroupWorker.js', import.meta.url),
    idleMs: IDLE_MS,
    log,
  });

  // Speech in a language that SenseVoice lacks goes to Whisper.
  const inAnyLanguage = method => async (request, options) => {
    try {
      return await main.call(method, request, options);
    } catch (error) {
      if (error.code !== OTHER_LANGUAGE) {
        throw error;
      }
      return polyglot.call(method, request, options);
    }
  };

  async function fetchModels(onProgress) {
    await main.choose(onProgress);
    await store.ensure(WHISPER_TURBO, { onProgress });
  }

  function status() {
    const { model, skipped, progress, trial } = voices.status();
    const state = main.status();
    return {
      ...state,
      progress: state.progress ?? progress,
      trial: state.trial && { ...state.trial, ...trial },
      skipped: [...state.skipped, ...skipped],
      speakerModel: model === WHISPER_TURBO.id ? ENCODER_VOICES.id : model,
      slots: pool.processes,
    };
  }

  const parts = [main, voices, polyglot, grouper];
  return {
    start: main.start,
    status,
    fetchModels,
    prepare: main.choose,
    transcribe: inAnyLanguage('transcribe'),
    hear: inAnyLanguage('hear'),
    regroup: (request, options) => grouper.call('regroup', request, options),
    pids: () => parts.flatMap(part => part.pids()),
    async stop() {
      await Promise.all(parts.map(part => part.stop()));
    },
  };
}
