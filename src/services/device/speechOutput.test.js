import { mockContexts } from 'react-native-audio-api';
import { openSpeechOutput } from './speechOutput';

// The queue source as the library's TypeScript and C++ sources behave.
jest.mock('react-native-audio-api', () => {
  class QueueSource {
    playbackRate = { value: 1 };
    buffers = [];
    enqueued = 0;
    playedSec = 0;
    state = 'new';
    connect(destination) {
      this.destination = destination;
    }
    disconnect() {
      this.destination = null;
    }
    start(when = 0, offset = -1) {
      if (when < 0 || offset < 0) {
        throw new RangeError('offset must be a finite non-negative number');
      }
      this.state = 'started';
      this.context.state ??= 'running';
    }
    stop() {
      this.state = 'stopped';
    }
    enqueueBuffer(buffer) {
      const bufferId = String(this.enqueued++);
      this.buffers.push({ ...buffer, bufferId });
      return bufferId;
    }
    /** Its position stops short of a buffer's end, and counts a silent tail when the queue empties. */
    playOne() {
      const { bufferId, seconds } = this.buffers.shift();
      this.onPositionChanged?.({ value: this.playedSec + seconds - 0.1 });
      this.playedSec += seconds + (this.buffers.length ? 0 : 0.03);
      this.onBufferEnded?.({ bufferId });
    }
  }
  const contexts = [];
  class AudioContext {
    destination = {};
    sources = [];
    constructor({ sampleRate }) {
      this.sampleRate = sampleRate;
      contexts.push(this);
    }
    createBufferQueueSource(options) {
      this.sources.push(
        Object.assign(new QueueSource(), options, { context: this }),
      );
      return this.sources[this.sources.length - 1];
    }
    // The queue does not resample.
    createBuffer(channels, length, sampleRate) {
      if (channels !== 1 || length <= 0 || sampleRate !== this.sampleRate) {
        throw new Error('Not a buffer that this context can play');
      }
      return { seconds: length / sampleRate, copyToChannel() {} };
    }
    async resume() {
      this.state = 'running';
    }
    async suspend() {
      this.state &&= 'suspended';
    }
    async close() {
      this.state = 'closed';
    }
  }
  return { AudioContext, mockContexts: contexts };
});

const seconds = count => new Float32Array(count * 24000);

function open() {
  const reports = [];
  const output = openSpeechOutput(played => reports.push(played));
  return { output, reports, context: mockContexts[mockContexts.length - 1] };
}

test('parts share one pitch-corrected queue, which follows the rate', () => {
  const { output, context } = open();
  output.setRate(1.5);
  output.add(seconds(1));
  output.add(seconds(1));
  expect(context.sources).toMatchObject([
    {
      pitchCorrection: true,
      state: 'started',
      destination: context.destination,
      playbackRate: { value: 1.5 },
      enqueued: 2,
    },
  ]);
  output.setRate(0.5);
  expect(context.sources[0].playbackRate.value).toBe(0.5);
});

test('progress reaches exactly what was added each time the queue empties', () => {
  const { output, context, reports } = open();
  output.add(seconds(1));
  output.add(seconds(2));
  const [source] = context.sources;
  source.playOne();
  source.playOne();
  expect(reports).toEqual([0.9, 2.9, 3]);
  output.add(seconds(1));
  source.playOne();
  expect(reports.pop()).toBe(4);
});

test('a pause before the first part holds when it arrives', async () => {
  const { output, context } = open();
  await output.pause();
  await output.add(seconds(1));
  expect(context.state).toBe('suspended');
  await output.resume();
  expect(context.state).toBe('running');
});

test('a restart silences the old queue and counts from zero', async () => {
  const { output, context, reports } = open();
  output.restart();
  output.add(seconds(5));
  const late = context.sources[0].onPositionChanged;
  output.restart();
  late({ value: 2 });
  output.add(seconds(1));
  context.sources[1].playOne();
  expect(reports).toEqual([0.9, 1]);
  await output.close();
  expect(context.sources.map(({ state }) => state)).toEqual([
    'stopped',
    'stopped',
  ]);
  expect(context.state).toBe('closed');
});
