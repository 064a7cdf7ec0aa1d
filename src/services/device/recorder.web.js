import { Failure } from '../../../core/failures';
import { SPEECH_RATE } from '../../../core/wav';
import { openMicrophoneStream } from './microphoneAccess';

// Runs on the audio thread, which a hidden tab does not slow down.
const BLOCK_COLLECTOR = `
registerProcessor('blocks', class extends AudioWorkletProcessor {
  block = new Float32Array(${SPEECH_RATE / 10});
  filled = 0;
  process([[samples = []]]) {
    for (const sample of samples) {
      this.block[this.filled++] = sample;
      if (this.filled === this.block.length) {
        this.port.postMessage(this.block);
        this.filled = 0;
      }
    }
    return true;
  }
});`;

const warnBeforeLeaving = event => event.preventDefault();

async function createCollector(context) {
  const module = URL.createObjectURL(
    new Blob([BLOCK_COLLECTOR], { type: 'text/javascript' }),
  );
  await context.audioWorklet.addModule(module);
  URL.revokeObjectURL(module);
  return new AudioWorkletNode(context, 'blocks', {
    numberOfOutputs: 0,
    channelCount: 1,
    channelCountMode: 'explicit',
  });
}

export async function openRecorder({ onAudio, onHalt, onFlow }) {
  const context = new AudioContext({ sampleRate: SPEECH_RATE });
  let collector = null;
  let source = null;
  let track = null;

  function release() {
    source?.disconnect();
    track?.stop();
    source = null;
    track = null;
  }

  async function connect() {
    const stream = await openMicrophoneStream();
    release();
    [track] = stream.getAudioTracks();
    // A phone's browser mutes the track during a call.
    track.onmute = () => onHalt('interrupted');
    track.onunmute = onFlow;
    track.onended = () => {
      release();
      onHalt('lost');
    };
    try {
      source = context.createMediaStreamSource(stream);
      source.connect(collector);
      await context.resume();
    } catch (cause) {
      release();
      throw new Failure('microphone_unavailable', cause.message, { cause });
    }
  }

  async function close() {
    window.removeEventListener('beforeunload', warnBeforeLeaving);
    release();
    await context.close();
  }

  try {
    collector = await createCollector(context);
    collector.port.onmessage = ({ data }) => {
      if (track && !track.muted) {
        onAudio(data);
      }
    };
    await connect();
  } catch (error) {
    await close();
    throw error;
  }
  window.addEventListener('beforeunload', warnBeforeLeaving);

  return {
    async pause() {
      release();
      onHalt('paused');
    },
    async resume() {
      await connect();
      onFlow();
    },
    // A browser shows its own sign that the microphone is open.
    async showNotice() {},
    close,
  };
}
