import { segmentSamples } from '../../../core/segmentGrid';
import { encodeWav, SPEECH_RATE } from '../../../core/wav';
import { writeFile } from '../device/files';
import { openSpeechOutput } from '../device/speechOutput';
import { claimSound } from '../sound';
import { createPlayer } from './player';
import { newDevice } from './testing/talk';

jest.mock('../device/speechOutput');

// Its last segment carries a free tail.
const DURATION_SEC = 60.25;
const sampleAt = at => at % 30011;

let heard, player, device;

/** Plays whatever has been added until the player stops. */
async function playOut() {
  const [onProgress] = openSpeechOutput.mock.lastCall;
  while (player.store.getState().playing) {
    await new Promise(setImmediate);
    onProgress(
      heard.reduce((sum, samples) => sum + samples.length, 0) / SPEECH_RATE,
    );
  }
  return heard.flatMap(samples =>
    Array.from(samples, sample => sample * 32768),
  );
}

beforeEach(async () => {
  device = await newDevice();
  await device.db.update('jobs', { id: 'job' }, { durationSec: DURATION_SEC });
  for (const index of [0, 1]) {
    const { start, end } = segmentSamples(index);
    const length = (index === 1 ? DURATION_SEC * SPEECH_RATE : end) - start;
    const samples = Int16Array.from({ length }, (_, at) =>
      sampleAt(start + at),
    );
    await writeFile(device.path(`jobs/job/${index}.wav`), encodeWav(samples));
  }
  const idle = () => {};
  openSpeechOutput.mockReturnValue({
    add: samples => heard.push(samples),
    restart() {
      heard = player.store.getState().playing ? heard : [];
    },
    ...{ setRate: idle, pause: idle, resume: idle, close: idle },
  });
  player = createPlayer('job');
});

test('every sample is played once, across the join and to the end, text or no text', async () => {
  player.play(28);
  const samples = await playOut();
  expect(samples).toHaveLength((DURATION_SEC - 28) * SPEECH_RATE);
  expect(
    samples.findIndex(
      (sample, at) => sample !== sampleAt(28 * SPEECH_RATE + at),
    ),
  ).toBe(-1);
});

test('a span stops at its end, and the place is kept', async () => {
  player.play(29, 31);
  expect(await playOut()).toHaveLength(2 * SPEECH_RATE);
  const next = createPlayer('job');
  await next.restorePlace();
  expect(next.store.getState().position).toBe(31);
});

test('what is on the device is heard before the rest is found missing', async () => {
  await device.db.update('jobs', { id: 'job' }, { durationSec: 120 });
  player.play(58);
  expect(await playOut()).toHaveLength(2 * SPEECH_RATE);
  expect(player.store.getState()).toMatchObject({
    position: 60,
    error: expect.any(Error),
  });
});

test('another sound pauses it', () => {
  player.play(0);
  claimSound(() => {});
  expect(player.store.getState().playing).toBe(false);
});
