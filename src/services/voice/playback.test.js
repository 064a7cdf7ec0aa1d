import { Failure } from '../../../core/failures';
import { VOICE_SAMPLE_RATE } from '../../../core/voices';
import { encodeWav } from '../../../core/wav';
import * as api from '../../api/speech';
import { useSession } from '../../stores/session';
import { openSpeechOutput } from '../device/speechOutput';
import { downloadFile } from '../downloads';
import {
  deletionKinds,
  haltAllWork,
  readWaitingWork,
  readWork,
  resumeWork,
  setKinds,
  wakeWork,
} from '../runner';
import { claimSound } from '../sound';
import { openWorkspace, setWorkspace, workspace } from '../workspace';
import { deleteClip, findClip, readPlace } from './clipStore';
import { SPEECH, speechKind } from './making';
import {
  filePlayed,
  finishPiece,
  pause,
  resume,
  seek,
  speak,
  startNow,
  stop,
  usePlayer,
} from './playback';

jest.mock('../../api/speech');
jest.mock('../device/speechOutput');
jest.mock('../downloads');
jest.useFakeTimers();

const PARTS = Array.from({ length: 10 }, (_, start) => ({
  start,
  end: start + 1,
  seconds: 6,
}));
const WAV = encodeWav(new Int16Array(6 * VOICE_SAMPLE_RATE), VOICE_SAMPLE_RATE);
const { getState: player } = usePlayer;
const pass = (seconds = 0) => jest.advanceTimersByTimeAsync(seconds * 1000);
const never = signal =>
  new Promise((_, reject) =>
    signal.addEventListener('abort', () => reject(new Failure('cancelled'))),
  );
const refusal = (code, status) => new Failure(code, '', { status });
const requestOf = (text, choices = []) => ({
  text,
  voiceId: 'yue-female',
  roles: [],
  choices,
});
const keysSent = () =>
  new Set(api.postSpeech.mock.calls.map(([{ refKey }]) => refKey));
let output;
let accounts = 0;

async function play(requests, options) {
  speak(requests, { origin: { key: 'test' }, speed: 1, ...options });
  await pass();
}

const keepMaking = () =>
  downloadFile.mockImplementation((_, __, { signal }) => never(signal));

beforeEach(async () => {
  setWorkspace(await openWorkspace(`voice${accounts++}`));
  setKinds([
    speechKind,
    ...deletionKinds({ clip: { erase: deleteClip } }, () => {}),
  ]);
  useSession.setState({ token: 'token', online: true, serverUrl: 'server' });
  api.postSpeech.mockReset().mockResolvedValue({ parts: PARTS });
  api.getPart.mockReset().mockResolvedValue(WAV);
  api.getProgress.mockReset().mockResolvedValue({ partsMade: 10, pace: 0 });
  downloadFile.mockReset().mockResolvedValue({ status: 200 });
  openSpeechOutput.mockImplementation(played => {
    output = { played };
    for (const name of 'add setRate restart pause resume close'.split(' ')) {
      output[name] = jest.fn();
    }
    return output;
  });
});

afterEach(async () => {
  stop();
  await haltAllWork();
});

test('the next piece of a long text is bought only when it is nearly reached', async () => {
  await play(['一', '二', '三'].map(text => requestOf(text)));
  output.played(1);
  pause();
  seek(55);
  await pass(600);
  expect(keysSent().size).toBe(1);

  resume();
  output.played(0.1);
  await pass(600);
  expect(keysSent().size).toBe(2);
});

test('a saved clip plays at once at any speed, and playing changes nothing', async () => {
  await play([requestOf('好')], { speed: 1.5 });
  const saved = await findClip(requestOf('好'));
  api.postSpeech.mockClear();
  await play([requestOf('好')], { speed: 0.8 });
  expect(player()).toMatchObject({
    source: 'file',
    speed: 0.8,
    waiting: false,
  });
  expect(api.postSpeech).not.toHaveBeenCalled();
  expect(await findClip(requestOf('好'))).toEqual({ ...saved, speed: 1.5 });
});

test('only a choice that changes a text makes it another clip', async () => {
  api.postReading.mockImplementation(async ({ text, choices }) => ({
    applied: choices.filter(({ word }) => text.includes(word)),
  }));
  const [own, other] = ['行', '長'].map(word => ({
    word,
    at: 0,
    reading: 'a',
  }));
  await play([requestOf('行')]);
  await play([requestOf('行', [other])]);
  expect(keysSent().size).toBe(1);
  await play([requestOf('行', [other, own])]);
  await play([requestOf('行', [own])]);
  expect(keysSent().size).toBe(2);

  api.postReading.mockRejectedValue(new Failure('unreachable'));
  await play([requestOf('行', [own, other])]);
  expect(keysSent().size).toBe(2);
});

test('a clip refused for credit waits to be resumed, and a refused text leaves nothing', async () => {
  api.postSpeech.mockRejectedValueOnce(refusal('insufficient_credits', 402));
  await play([requestOf('好'.repeat(501))]);
  await pass(600);
  expect([player().status, api.postSpeech.mock.calls.length]).toEqual([
    'idle',
    1,
  ]);
  const waiting = await readWaitingWork();
  expect(waiting).toMatchObject([{ kind: SPEECH, credits: 2 }]);
  await resumeWork(waiting[0]);
  await pass();
  expect((await findClip(requestOf('好'.repeat(501)))).filePath).toBeTruthy();
  expect(keysSent().size).toBe(1);

  api.postSpeech.mockRejectedValueOnce(refusal('nothing_to_say', 422));
  await play([requestOf('🎉')]);
  expect(player().error.code).toBe('nothing_to_say');
  expect(await findClip(requestOf('🎉'))).toBeNull();
  expect(await workspace().db.all('SELECT * FROM work')).toEqual([]);
});

test('a speech that keeps failing is sent four times, by the sender alone', async () => {
  const failed = refusal('engine_failed', 500);
  [downloadFile, api.getPart, api.getProgress].forEach(call =>
    call.mockRejectedValue(failed),
  );
  await play([requestOf('好')]);
  await pass(39);
  expect(player()).toMatchObject({ status: 'playing', waiting: true });
  await pass(60);
  expect(api.postSpeech).toHaveBeenCalledTimes(4);
  expect(player().status).toBe('idle');
  expect((await readWork(SPEECH, [...keysSent()][0])).state).toBe('failed');
});

test('a lost reply is sent again under its key, and then heard', async () => {
  api.postSpeech.mockRejectedValueOnce(new Failure('unreachable'));
  keepMaking();
  await play([requestOf('好')]);
  await pass(2);
  expect(output.add).toHaveBeenCalled();
  expect(keysSent().size).toBe(1);
  expect(await readWork(SPEECH, [...keysSent()][0])).toMatchObject({
    error: null,
  });
});

test('the request leaves once its key is saved, before its work is, and only once', async () => {
  keepMaking();
  let stored;
  api.postSpeech.mockImplementation(async () => {
    stored = workspace().db.all(
      "SELECT id FROM clips UNION ALL SELECT 'work' FROM work",
    );
    return { parts: PARTS };
  });
  await play([requestOf('好')]);
  expect(await stored).toEqual([{ id: player().clip.id }]);
  expect(api.postSpeech).toHaveBeenCalledTimes(1);
});

test('a relaunch midway finishes the clip under the same key, in silence', async () => {
  keepMaking();
  await play([requestOf('好')]);
  output.played(1);
  stop();
  await haltAllWork();
  await workspace().db.close();
  setWorkspace(await openWorkspace(`voice${accounts - 1}`));
  expect((await findClip(requestOf('好'))).filePath).toBeNull();

  downloadFile.mockResolvedValue({ status: 200 });
  await wakeWork();
  await pass();
  const clip = await findClip(requestOf('好'));
  expect(clip.filePath).toBeTruthy();
  expect([...keysSent()]).toEqual([clip.id]);
  expect(player().status).toBe('idle');
});

test('going offline midway plays out what has come, and reconnecting finishes the clip', async () => {
  const offline = new Failure('offline');
  let cutOff;
  const cut = new Promise((_, reject) => (cutOff = () => reject(offline)));
  downloadFile.mockReturnValue(cut);
  api.getPart.mockImplementation(async (_, index) => (index < 2 ? WAV : cut));
  await play([requestOf('好')]);
  const { id } = player().clip;
  cutOff();
  output.played(5);
  await pass(5);
  expect(player()).toMatchObject({ status: 'playing', waiting: false });
  expect((await readWork(SPEECH, id)).state).toBe('blocked');
  output.played(12);
  await pass(2);
  expect(player().status).toBe('idle');

  downloadFile.mockResolvedValue({ status: 200 });
  await wakeWork();
  await pass();
  expect((await findClip(requestOf('好'))).filePath).toBeTruthy();
  expect([...keysSent()]).toEqual([id]);
  expect(await readPlace([id])).toEqual({ clipId: id, part: 2 });
});

/** Each part takes `pace` of its length to make. */
function makeSlowly(pace) {
  keepMaking();
  const began = Date.now();
  const partMs = 6000 * pace;
  const untilMade = count =>
    new Promise(resolve =>
      setTimeout(resolve, began + Math.min(10, count) * partMs - Date.now()),
    );
  api.getPart.mockImplementation((_, index) =>
    untilMade(index + 1).then(() => WAV),
  );
  api.getProgress.mockImplementation(async (_, count) => {
    await untilMade(count);
    const partsMade = Math.min(10, Math.floor((Date.now() - began) / partMs));
    return { partsMade, pace };
  });
}

test.each([
  [0.25, 2, 1.5],
  [0.75, 1, 4.5],
  [0.75, 2, 24],
  [2, 2, 100],
])(
  'speech made at a pace of %d plays at %d× with no gap, within %d s',
  async (pace, speed, latest) => {
    makeSlowly(pace);
    await play([requestOf('好')], { speed });
    await pass(latest);
    expect(output.add).toHaveBeenCalled();
    for (let heard = 0.5; heard < 60; heard += 0.5) {
      await pass(0.5 / speed);
      expect(6 * output.add.mock.calls.length).toBeGreaterThan(heard);
      output.played(heard);
    }
  },
);

test('a first part that is longer than its estimate starts as soon as it comes', async () => {
  keepMaking();
  const parts = [{ ...PARTS[0], seconds: 3 }, PARTS[1]];
  api.postSpeech.mockResolvedValue({ parts });
  api.getProgress.mockImplementation((_, count, signal) =>
    count === 1 ? { partsMade: 1, pace: 0.9 } : never(signal),
  );
  api.getPart.mockImplementation((_, index, signal) =>
    index === 0
      ? new Promise(resolve => setTimeout(resolve, 20, WAV))
      : never(signal),
  );
  await play([requestOf('好')]);
  await pass(0.02);
  expect(output.add).toHaveBeenCalledTimes(1);
});

test('a late start is announced, and can be cut short', async () => {
  makeSlowly(1);
  await play([requestOf('好')], { speed: 2 });
  await pass(7);
  expect(output.add).not.toHaveBeenCalled();
  expect(player().startsAt - Date.now()).toBeGreaterThan(20000);
  startNow();
  await pass();
  expect(output.add).toHaveBeenCalledTimes(1);
  expect(player()).toMatchObject({ waiting: false, startsAt: null });
});

test('the place is kept until the text has been heard to its end', async () => {
  const requests = ['一', '二'].map(text => requestOf(text));
  await play(requests, { piece: 1 });
  await play(requests, { piece: 1 });
  filePlayed(20);
  stop();
  const { id } = await findClip(requests[1]);
  expect(await readPlace([undefined, id])).toEqual({ clipId: id, part: 3 });

  await play(requests, { piece: 1, part: 3 });
  expect(player().position).toBe(18);
  finishPiece();
  expect((await readPlace([id])).part).toBeNull();
});

test('speech and another player take the sound from each other', async () => {
  const stopVideo = jest.fn();
  await play([requestOf('好')]);
  claimSound(stopVideo);
  expect(player().status).toBe('paused');
  resume();
  expect(stopVideo).toHaveBeenCalledTimes(1);
});
