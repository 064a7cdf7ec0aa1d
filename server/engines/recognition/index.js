/**
 * Speech recognition, in child processes. docs/recognition.md has the details.
 *
 *   transcribe(request, {signal, priority, onUpdate}) → a segment's result (transcribe.js)
 *   hear({audioPath, task}, {signal, priority}) → {text, language}
 *     `task` is transcribe or written-chinese.
 *   prepare(task, onProgress) fetches, builds and checks the model for that task.
 *   regroup({segments, count}, {signal}) → {count, turns}, with no model (speakers/regroup.js)
 *   status().slots is the number of segments that it takes at once.
 */
import { SILERO } from '../audio/catalogue.js';
import { createEngineHost } from '../host/index.js';
import { createHostedModel, createModelStore } from '../models/index.js';
import { CAM_PLUS, ENCODER_VOICES } from '../speakers/catalogue.js';
import { SENSE_VOICE, WHISPER_TURBO } from './catalogue.js';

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
  let detectorFolder;
  const recognising = {
    name: 'recognition',
    settings,
    log,
    module: new URL('./worker.js', import.meta.url),
    env: FRUGAL_MEMORY,
    trial: call => call('checkTranscription'),
  };

  // A bad model ends its process, so it is tried in one of its own, and then runs in the recogniser's.
  const voices = createHostedModel({
    name: 'speakers',
    settings,
    log,
    candidates: [CAM_PLUS, { ...WHISPER_TURBO, module: null }],
    pin: settings.speakerModel,
    module: new URL('../speakers/trialWorker.js', import.meta.url),
    idleMs: 1,
    onReplaced: () => main.rest(),
  });

  const main = createHostedModel({
    ...recognising,
    candidates,
    pin: settings.recogniser,
    async prepare(_, onProgress) {
      detectorFolder = await store.ensure(SILERO, { onProgress });
      await voices.choose(onProgress);
    },
    options: () => ({ detectorFolder, ...speakerOptions(voices.chosen()) }),
  });

  const polyglot = createHostedModel({
    ...recognising,
    candidates: [WHISPER_TURBO],
    options: () => ({ detectorFolder }),
    idleMs: IDLE_MS,
  });

  const grouper = createEngineHost({
    name: 'speaker grouping',
    module: new URL('../speakers/regroupWorker.js', import.meta.url),
    idleMs: IDLE_MS,
    log,
  });

  // SenseVoice knows five languages, so hearing any other takes Whisper.
  async function whisper(onProgress) {
    const chosen = await main.choose(onProgress);
    return chosen.model.kind === 'whisper'
      ? chosen
      : polyglot.choose(onProgress);
  }

  function status() {
    const { model, skipped } = voices.status();
    const state = main.status();
    return {
      ...state,
      skipped: [...state.skipped, ...skipped],
      speakerModel: model === WHISPER_TURBO.id ? ENCODER_VOICES.id : model,
      slots: 1,
    };
  }

  const parts = [main, voices, polyglot, grouper];
  return {
    start: main.start,
    status,
    fetchModels: main.choose,
    transcribe: (request, options) => main.call('transcribe', request, options),
    async hear(request, options) {
      return (await whisper()).call('hear', request, options);
    },
    async prepare(task, onProgress) {
      await (await whisper(onProgress)).call('prepare', task);
    },
    regroup: (request, options) => grouper.call('regroup', request, options),
    pids: () => parts.flatMap(part => part.pids()),
    async stop() {
      await Promise.all(parts.map(part => part.stop()));
    },
  };
}
