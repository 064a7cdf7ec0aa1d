import { AudioContext } from 'react-native-audio-api';
import { VOICE_SAMPLE_RATE } from '../../../core/voices';

const PROGRESS_MS = 100;

/**
 * Plays mono samples end to end as they are added, at any rate and the same pitch.
 * `onProgress(seconds)` tells how much has been played since `restart`, and gives
 * exactly the seconds added once all of it has.
 */
export function openSpeechOutput(onProgress, sampleRate = VOICE_SAMPLE_RATE) {
  const context = new AudioContext({ sampleRate });
  // Until it has run once, suspending does nothing, and starting a source would start it.
  const running = context.resume();
  const onceRunning = act => () => running.then(act);
  let queue = null;
  let rate = 1;

  function restart() {
    if (queue) {
      queue.node.onPositionChanged = null;
      queue.node.onBufferEnded = null;
      queue.node.stop();
      queue.node.disconnect();
    }
    queue = null;
  }

  function openQueue() {
    const node = context.createBufferQueueSource({ pitchCorrection: true });
    const opened = { node, samples: 0, lastId: null };
    const report = seconds =>
      opened === queue &&
      onProgress(Math.min(seconds, opened.samples / sampleRate));
    node.playbackRate.value = rate;
    node.onPositionChangedInterval = PROGRESS_MS;
    node.onPositionChanged = ({ value }) => report(value);
    // An empty queue reports no position.
    node.onBufferEnded = ({ bufferId }) =>
      bufferId === opened.lastId && report(Infinity);
    node.connect(context.destination);
    // The library refuses its own default offset of -1.
    node.start(0, 0);
    return opened;
  }

  return {
    add(samples) {
      queue = queue ?? openQueue();
      const buffer = context.createBuffer(1, samples.length, sampleRate);
      buffer.copyToChannel(samples, 0);
      queue.samples += samples.length;
      queue.lastId = queue.node.enqueueBuffer(buffer);
      return running;
    },
    setRate(next) {
      rate = next;
      if (queue) {
        queue.node.playbackRate.value = rate;
      }
    },
    restart,
    pause: onceRunning(() => context.suspend()),
    resume: onceRunning(() => context.resume()),
    async close() {
      restart();
      await Promise.allSettled([running]);
      await context.close();
    },
  };
}
