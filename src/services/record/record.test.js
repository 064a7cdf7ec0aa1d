// The phone's recorder, session and files together, on a fake microphone and clock.
import { getFreeDiskStorage } from 'react-native-device-info';
import { Platform } from 'react-native';
import { floatToPcm } from '../../../core/wav';
import { useDialogs } from '../../stores/dialogs';
import { useRecorder } from '../../stores/recorder';
import { capturedAudio } from '../../testing/capturedAudio';
import '../../testing/unsentJobs';
import { phone } from 'react-native-audio-api';
import { readGaps } from '../capture/gaps';
import { listFolder } from '../device/files';
import { newId } from '../device/ids';
import { deleteJob, jobFolder, readJob, readSegments } from '../jobs';
import {
  leaveWorkspace,
  openWorkspace,
  setWorkspace,
  workspace,
} from '../workspace';
import {
  pauseRecording,
  resumeRecording,
  startRecording,
  stopRecording,
} from '.';

jest.setTimeout(180000);

const BLOCK_MS = 100;
const settle = () => new Promise(resolve => setImmediate(resolve));
const trouble = () => useRecorder.getState().trouble;
let blockCount;
let delivered;

// No two blocks are alike, so one that is lost or repeated shows.
function nextBlock() {
  const block = new Float32Array(1600).fill(0.25);
  block[0] = ++blockCount / 32768;
  return block;
}

/** Time passes with no timer firing, as on a locked Android phone. */
async function speak(seconds, makeBlock = nextBlock) {
  for (let ms = 0; ms < seconds * 1000; ms += BLOCK_MS) {
    jest.setSystemTime(Date.now() + BLOCK_MS);
    const block = makeBlock();
    if (phone.hear(block)) {
      delivered.push(Buffer.from(floatToPcm(block).buffer));
    }
    await settle();
  }
}

async function expectAllKept(jobId, seconds) {
  expect((await readJob(jobId)).durationSec).toBeCloseTo(seconds, 6);
  expect((await capturedAudio(jobId)).equals(Buffer.concat(delivered))).toBe(
    true,
  );
}

const gapsOf = async jobId =>
  (await readGaps(jobId)).map(gap => [
    gap.reason,
    Math.round(gap.atSec),
    Math.round(gap.durationSec),
  ]);

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  phone.reset();
  blockCount = 0;
  delivered = [];
  setWorkspace(await openWorkspace(newId()));
});
afterEach(leaveWorkspace);

describe.each(['ios', 'android'])('on %s', os => {
  beforeEach(async () => {
    Platform.OS = os;
    await startRecording();
  });

  test('45 s, a call, then 20 s more: all 65 s are kept and the gap is marked', async () => {
    await speak(45);
    phone.locked = true;
    phone.setCall(true);
    await speak(30);
    expect(trouble()).toBe('interrupted');
    phone.setCall(false);
    await settle();
    await speak(20);
    expect(trouble()).toBe(null);

    const jobId = await stopRecording();
    await expectAllKept(jobId, 65);
    expect(await gapsOf(jobId)).toEqual([['interrupted', 45, 30]]);
  });

  test('five minutes with the screen locked are kept, and queued as they come', async () => {
    phone.locked = true;
    await speak(300);
    expect(await readSegments(useRecorder.getState().jobId)).toHaveLength(9);

    const jobId = await stopRecording();
    await expectAllKept(jobId, 300);
    expect(await gapsOf(jobId)).toEqual([]);
  });

  test('lost input is reported, and marked once recording resumes', async () => {
    await speak(3);
    phone.breakInput();
    await speak(5);
    expect(trouble()).toBe('lost');
    await Promise.all([resumeRecording(), resumeRecording()]);
    await speak(2);

    const jobId = await stopRecording();
    await expectAllKept(jobId, 5);
    expect(await gapsOf(jobId)).toEqual([['lost', 3, 5]]);
  });

  test('a call that ends during a pause does not end the pause', async () => {
    await speak(2);
    await pauseRecording();
    phone.setCall(true);
    phone.setCall(false);
    await speak(12);
    expect(trouble()).toBe('paused');
    await resumeRecording();
    await speak(2);
    expect(trouble()).toBe(null);
    expect(await gapsOf(await stopRecording())).toEqual([['paused', 2, 12]]);
  });

  test('stopping releases the microphone and leaves only segments', async () => {
    await speak(30.4);
    const jobId = await stopRecording();
    expect(phone).toMatchObject({
      recorder: { state: 'idle', receive: null },
      session: { iosCategory: 'playback' },
      notification: null,
      observing: false,
    });
    expect(phone.listeners.size).toBe(0);
    // A tail under half a second rides on the segment before it.
    expect(await listFolder(workspace().path(jobFolder(jobId)))).toEqual([
      '0.wav',
    ]);
  });
});

describe('on Android', () => {
  beforeEach(async () => {
    Platform.OS = 'android';
    await startRecording();
  });

  test('an input that goes blank while locked is told in the notification, and marked', async () => {
    const blank = () => new Float32Array(1600);
    phone.locked = true;
    await speak(2);
    await speak(9.9, blank);
    expect(trouble()).toBe(null);
    await speak(5.1, blank);
    expect(phone.notification.title).toBe('No input detected');
    await speak(1);
    expect(phone.notification.title).toBe('Recording');
    expect(await gapsOf(await stopRecording())).toEqual([['silent', 2, 15]]);
  });

  test('a ringtone or music takes audio focus, and nothing is dropped', async () => {
    phone.interrupt('began');
    await speak(5);
    expect(trouble()).toBe(null);
    await expectAllKept(await stopRecording(), 5);
  });

  test("the notification's buttons pause and resume", async () => {
    await speak(1);
    phone.pressInNotification('Pause');
    await speak(4);
    expect(phone.notification).toMatchObject({ title: 'Paused', paused: true });
    phone.pressInNotification('Resume');
    await speak(1);
    expect(await gapsOf(await stopRecording())).toEqual([['paused', 1, 4]]);
  });

  test('input that stops unannounced shows the banner, and is marked', async () => {
    await speak(1);
    jest.advanceTimersByTime(10500);
    expect(trouble()).toBe('silent');
    await speak(2);
    expect((await gapsOf(await stopRecording()))[0].slice(0, 2)).toEqual([
      'lost',
      1,
    ]);
  });

  test('audio that a busy app receives late is no gap', async () => {
    await speak(1);
    jest.setSystemTime(Date.now() + 4000);
    Array.from({ length: 40 }, nextBlock).forEach(phone.hear);
    await speak(2);
    expect(await gapsOf(await stopRecording())).toEqual([]);
  });

  test('a nearly full disk ends the recording, keeps it and says why', async () => {
    getFreeDiskStorage.mockResolvedValueOnce(1e6);
    await speak(35);
    const { phase, jobId } = useRecorder.getState();
    expect(phase).toBe('idle');
    expect(useDialogs.getState().notes[0].message).toMatch(/almost full/);
    await expectAllKept(jobId, 30.6);
  });

  test('changing account saves the recording first', async () => {
    const { id } = workspace();
    const { jobId } = useRecorder.getState();
    await speak(2);
    await leaveWorkspace();
    setWorkspace(await openWorkspace(id));
    await expectAllKept(jobId, 2);
  });

  test('deleting the job ends its recording', async () => {
    const { jobId } = useRecorder.getState();
    await speak(2);
    await deleteJob(jobId);
    expect(phone.recorder.state).toBe('idle');
    expect(await listFolder(workspace().path('jobs'))).toEqual([]);
  });

  test('stopping before any audio leaves no job', async () => {
    const { jobId } = useRecorder.getState();
    expect(await stopRecording()).toBe(null);
    expect(await readJob(jobId)).toBe(null);
  });
});

test('starting during a call on iOS is refused, and leaves nothing behind', async () => {
  Platform.OS = 'ios';
  phone.inCall = true;
  await expect(startRecording()).rejects.toMatchObject({
    code: 'microphone_unavailable',
  });
  expect(await workspace().db.all('SELECT id FROM jobs')).toEqual([]);
  expect(phone.listeners.size).toBe(0);
  expect(useRecorder.getState().phase).toBe('idle');
});
