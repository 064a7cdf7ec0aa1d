/**
 * Text to speech with Kokoro, in a child process.
 *
 *   const parts = planParts(readText(text, {language}).sentences);
 *   for await (const {samples, words, workSec} of engine.speak(voiceId, parts, {signal, free})) …
 *
 * `samples` are a part's floats at SAMPLE_RATE and normal speed. `words` are
 * `{text, start, end}` for each syllable or English word, in seconds of them.
 * `workSec` is how long the part took, turns waited for included. A part's own
 * `voice` outranks `voiceId`, and `free` speech yields to all other.
 */
import { VOICE_LANGUAGES } from '../../../core/voices.js';
import { createHostedModel } from '../models/index.js';
import { KOKORO } from './catalogue.js';
import { encodeClip } from './clip.js';
import { SAMPLE_RATE } from './kokoro/timing.js';
import { planParts } from './plan.js';
import { readText, warmUp } from './reading/index.js';

const TRIAL = [
  ['yue-female', 'yue', '你好'],
  ['en-female', 'en', 'Hello'],
];
const AUDIBLE = 0.05;
// Its 0.7 GB is held only while somebody is using the voices.
const IDLE_MS = 15 * 60_000;

async function* speakWith(call, voiceId, parts, { signal, free } = {}) {
  let madeSec = 0;

  async function make(part, overhang) {
    const began = performance.now();
    const made = await call(
      'speak',
      { voiceId: part.voice?.id ?? voiceId, part, overhang },
      // Whoever has least in hand goes first, so a long text never delays a first sound.
      { signal, priority: free ? -Infinity : -madeSec },
    );
    madeSec += made.samples.length / SAMPLE_RATE;
    // Loading the model says nothing of how fast the next part will be.
    const workMs = Math.min(performance.now() - began, made.openMs);
    return { ...made, workSec: workMs / 1000 };
  }

  // The model starts on each part while the caller stores the one before.
  let coming = parts[0] && make(parts[0]);
  for (let next = 1; coming; next++) {
    const { samples, words, workSec, overhang } = await coming;
    coming = parts[next] && make(parts[next], overhang);
    // Its failure is thrown above, unless the caller has left by then.
    coming?.catch(() => {});
    yield { samples, words, workSec };
  }
}

async function trial(call) {
  for (const [voiceId, language, text] of TRIAL) {
    const parts = planParts(readText(text, { language }).sentences);
    for await (const { samples } of speakWith(call, voiceId, parts)) {
      if (!samples.some(sample => sample > AUDIBLE)) {
        throw new Error(`${voiceId} made no sound`);
      }
    }
  }
}

export function createSpeechEngine(settings, log) {
  const hosted = createHostedModel({
    name: 'speech',
    settings,
    log,
    candidates: [KOKORO],
    module: new URL('./worker.js', import.meta.url),
    // Without it glibc keeps 350 MB that loading the model has freed.
    env: { MALLOC_MMAP_THRESHOLD_: String(256 * 1024) },
    idleMs: IDLE_MS,
    trial,
    async prepare() {
      VOICE_LANGUAGES.forEach(language => warmUp(language));
      await encodeClip([Buffer.alloc(SAMPLE_RATE)], settings);
    },
  });

  /** Loads the model ahead of a first sentence. It never rejects. */
  async function wake() {
    if (hosted.status().ready) {
      await hosted
        .call('wake')
        .catch(err => log.warn({ err }, 'The voices could not be loaded'));
    }
  }

  return {
    start: hosted.start,
    status: hosted.status,
    fetchModels: hosted.choose,
    speak: (...request) => speakWith(hosted.call, ...request),
    wake,
    pids: hosted.pids,
    stop: hosted.stop,
  };
}
