/**
 * The speech engine's twin: a note for each word, lasting as long as planned.
 *
 *   faults.failSpeech(atPart = 0, times = 1)   fails there, and is refunded
 *   faults.holdSpeech(fromPart = 0)            that part and later ones wait; call again to move the line
 *   faults.releaseSpeech()
 *   faults.paceSpeech(pace)                    says that a second of speech took that long to make
 *   faults.speechDown(on = true)               503 before any charge
 *   spoken                                     `{voiceId, parts}` of each text that it was given
 */
import { EventEmitter, once } from 'node:events';
import { VOICES } from '../../../core/voices.js';
import { SAMPLE_RATE } from '../../engines/speech/kokoro/timing.js';

const LOWEST_HZ = 220;
const LEVEL = 0.2;

function play(voiceId, { utterance, first, last, seconds, restSec }) {
  const hertz =
    LOWEST_HZ * 2 ** (VOICES.findIndex(({ id }) => id === voiceId) / 12);
  const tokens = utterance.tokens
    .slice(first, last)
    .filter(({ kind }) => kind !== 'pause');
  const noteSec = (seconds - restSec) / tokens.length;
  const samples = new Float32Array(Math.round(seconds * SAMPLE_RATE));
  for (let index = 0; index < (seconds - restSec) * SAMPLE_RATE; index++) {
    const time = index / SAMPLE_RATE;
    const swell = Math.abs(Math.sin((Math.PI * time) / noteSec));
    samples[index] = LEVEL * swell * Math.sin(2 * Math.PI * hertz * time);
  }
  const words = tokens.map(({ text }, index) => ({
    text,
    start: index * noteSec,
    end: (index + 1) * noteSec,
  }));
  return { samples, words };
}

export function createScriptedSpeech() {
  const changes = new EventEmitter().setMaxListeners(0);
  const spoken = [];
  let failure = null;
  let heldFrom = Infinity;
  let down = false;
  let pace = 0;

  function holdSpeech(fromPart = 0) {
    heldFrom = fromPart;
    changes.emit('hold');
  }

  async function* speak(voiceId, parts, { signal } = {}) {
    spoken.push({ voiceId, parts });
    for (const [index, part] of parts.entries()) {
      while (index >= heldFrom) {
        await once(changes, 'hold', { signal });
      }
      signal?.throwIfAborted();
      if (failure?.atPart === index && failure.times-- > 0) {
        throw new Error('The scripted speech engine failed.');
      }
      const made = play(part.voice?.id ?? voiceId, part);
      yield { ...made, workSec: pace * part.seconds };
    }
  }

  return {
    start() {},
    stop() {},
    wake() {},
    async fetchModels() {},
    status: () => ({
      ready: !down,
      model: 'scripted',
      skipped: [],
      ...(down && { problem: 'it is switched off' }),
    }),
    speak,
    spoken,
    faults: {
      failSpeech(atPart = 0, times = 1) {
        failure = { atPart, times };
      },
      holdSpeech,
      releaseSpeech: () => holdSpeech(Infinity),
      paceSpeech(next) {
        pace = next;
      },
      speechDown(on = true) {
        down = on;
      },
    },
    reset() {
      spoken.length = 0;
      failure = null;
      down = false;
      pace = 0;
      holdSpeech(Infinity);
    },
  };
}
