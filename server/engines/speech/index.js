/**
 * Text to speech with Kokoro, in a child process.
 *
 *   const parts = planParts(readText(text, {language}).sentences);
 *   for await (const {samples, words} of engine.speak(voiceId, parts, {signal})) …
 *
 * `samples` are a part's floats at SAMPLE_RATE and normal speed. `words` are
 * `{text, start, end}` for each syllable or English word, in seconds of them.
 */
import { VOICE_LANGUAGES } from '../../../core/voices.js';
import { createModelChoice, createModelStore } from '../models/index.js';
import { createEngineHost } from '../host/index.js';
import { KOKORO } from './catalogue.js';
import { encodeClip } from './clip.js';
import { SAMPLE_RATE } from './kokoro/timing.js';
import { planParts } from './plan.js';
import { readText, warmUp } from './reading/index.js';

const SELF_CHECK = [
  ['yue-female', 'yue', '你好'],
  ['en-female', 'en', 'Hello'],
];
const AUDIBLE = 0.05;
// Its 0.7 GB is held only while somebody is using the voices.
const IDLE_MS = 15 * 60_000;

async function* speakOn(host, voiceId, parts, { signal } = {}) {
  let overhang;
  let madeSec = 0;
  for (const part of parts) {
    // Whoever has least in hand goes first, so a long text never delays a first sound.
    const options = { signal, priority: -madeSec };
    const made = await host.call('speak', { voiceId, part, overhang }, options);
    ({ overhang } = made);
    madeSec += made.samples.length / SAMPLE_RATE;
    yield { samples: made.samples, words: made.words };
  }
}

async function selfCheck(host, settings) {
  VOICE_LANGUAGES.forEach(language => warmUp(language));
  for (const [voiceId, language, text] of SELF_CHECK) {
    const parts = planParts(readText(text, { language }).sentences);
    for await (const { samples } of speakOn(host, voiceId, parts)) {
      if (!samples.some(sample => sample > AUDIBLE)) {
        throw new Error(`${voiceId} made no sound`);
      }
    }
  }
  await encodeClip([Buffer.alloc(SAMPLE_RATE)], { ffmpeg: settings.ffmpeg });
}

export function createSpeechEngine(settings, log) {
  let host;
  const hostFor = folder =>
    createEngineHost({
      name: 'speech',
      module: new URL('./worker.js', import.meta.url),
      options: { folder, threads: settings.threads },
      // Without it glibc keeps 350 MB that loading the model has freed.
      env: { MALLOC_MMAP_THRESHOLD_: String(256 * 1024) },
      idleMs: IDLE_MS,
      log,
    });
  const choice = createModelChoice({
    store: createModelStore(settings, log),
    log,
    candidates: [KOKORO],
    async open(_, folder) {
      host = hostFor(folder);
      await selfCheck(host, settings).finally(() => host.stop());
      host = hostFor(folder);
    },
  });

  /** Loads the model ahead of a first sentence. It never rejects. */
  async function wake() {
    if (choice.status().ready) {
      await host
        .call('wake')
        .catch(err => log.warn({ err }, 'The voices could not be loaded'));
    }
  }

  return {
    start: choice.start,
    status: choice.status,
    fetchModels: choice.choose,
    speak: (voiceId, parts, options) => speakOn(host, voiceId, parts, options),
    wake,
    pid: () => host?.pid(),
    async stop() {
      choice.stop();
      await host?.stop();
    },
  };
}
