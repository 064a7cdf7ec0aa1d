import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { SPEECH_RATE } from '../core/wav.js';
import { scriptedSegment } from '../server/testing/standIn/index.js';
import {
  button,
  openTab,
  productUnderTest,
  shown,
  signIn,
  untilCount,
} from './testing/index.js';
import { recordAndFreeze } from './testing/journal.js';
import {
  OVERLAP_SAMPLES,
  heardSegments,
  loudness,
  mediaFolder,
  microphonePlaying,
  startRecording,
  timerAt,
  withoutOverlaps,
} from './testing/media.js';

const product = productUnderTest();
const media = mediaFolder();
let voice;
let muted;

before(async () => {
  voice = microphonePlaying(
    await media.make('voice.wav', '-f lavfi -i anoisesrc=d=10:c=pink:a=0.5'),
  );
  muted = microphonePlaying(
    await media.make('muted.wav', '-f lavfi -i anullsrc -t 2'),
  );
});

const openingOf = index => new RegExp(scriptedSegment(index).text.slice(0, 6));

// Recording takes real time, so the short tests run beside the long one.
describe('Record', { concurrency: 2 }, () => {
  test('check 2: text arrives while recording, and the last segment after stopping', async t => {
    const user = await product.newUser(t, voice);
    const { page, ledger } = user;
    await startRecording(page);
    await timerAt(page, 65);
    for (const index of [0, 1]) {
      await shown(page, `${index + 1} · Done`).waitFor();
      await shown(page, openingOf(index)).waitFor();
    }
    assert.equal(await shown(page, openingOf(2)).count(), 0);
    assert.equal(await shown(page, 'No input detected').count(), 0);

    await button(page, 'Stop').click();
    await button(page, 'Summary').waitFor();
    await shown(page, openingOf(2)).waitFor();
    assert.equal((await ledger()).balance, 18);

    const segments = await heardSegments(product.standIn, user);
    assert.deepEqual(
      segments.slice(0, 2).map(samples => samples.length / SPEECH_RATE),
      [30, 30.5],
    );
    for (const index of [1, 2]) {
      assert.deepEqual(
        segments[index].subarray(0, OVERLAP_SAMPLES),
        segments[index - 1].subarray(-OVERLAP_SAMPLES),
      );
    }
    const audio = withoutOverlaps(segments);
    assert.ok(audio.length >= 65 * SPEECH_RATE);
    assert.ok(loudness(audio) > 0.01);
  });

  test('check 4: a recording is recovered after a force-quit, all but a second', async t => {
    const user = await product.newUser(t, voice);
    const { page, device } = user;
    const shownSec = await recordAndFreeze(page, 5);

    const reopened = await device.relaunch();
    await shown(reopened, 'Recover your recording?').waitFor();
    await button(reopened, 'Recover and transcribe').click();
    await shown(reopened, openingOf(0)).waitFor();

    const [samples] = await heardSegments(product.standIn, user);
    assert.ok(samples.length / SPEECH_RATE >= shownSec - 1);
    await untilCount(shown(reopened, 'Recover your recording?'), 0);
  });

  test('a recovery that was put off is offered on the recording’s own screen', async t => {
    const { page, device } = await product.newUser(t, voice);
    await recordAndFreeze(page, 3);

    const reopened = await device.relaunch();
    await button(reopened, 'Close').click();
    await button(reopened, /^Recording/).click();
    await button(reopened, 'Recover and transcribe').click();
    await shown(reopened, openingOf(0)).waitFor();
    await untilCount(button(reopened, 'Recover and transcribe'), 0);
  });

  test('check 5: a muted input is reported after 10 seconds', async t => {
    const { page } = await product.newUser(t, muted);
    const startedAt = Date.now();
    await startRecording(page);
    await shown(page, 'No input detected').waitFor();
    assert.ok(Date.now() - startedAt >= 10_000);
    await timerAt(page, 10);
  });

  test("a guest's recording carries on through signing in", async t => {
    const user = await product.newUser(t, { ...voice, signedIn: false });
    const { page, email } = user;
    await startRecording(page);
    await timerAt(page, 2);
    await signIn(page, email, 'Add');
    await button(page, /^Recording · /).click();
    const seconds = await timerAt(page, (await timerAt(page, 2)) + 2);
    await button(page, 'Stop').click();
    await shown(page, openingOf(0)).waitFor();
    const heard = withoutOverlaps(await heardSegments(product.standIn, user));
    assert.ok(heard.length >= seconds * SPEECH_RATE);
  });

  test('records offline and signed out, marks a pause, and sends later', async t => {
    const { page, device, email, ledger } = await product.newUser(t, {
      ...voice,
      signedIn: false,
    });
    await device.context.setOffline(true);
    await startRecording(page);
    await shown(page, /You are offline. The audio is kept/).waitFor();
    await timerAt(page, 1);
    await button(page, 'Pause').click();
    await shown(page, 'Paused').waitFor();
    // A pause under 2 seconds leaves no mark.
    await page.waitForTimeout(2500);
    await button(page, 'Resume').click();
    await timerAt(page, 3);

    await openTab(page, 'Library');
    await button(page, /^Recording · /).click();
    await button(page, 'Stop').click();
    await shown(page, /Paused for 0:/).waitFor();

    await device.context.setOffline(false);
    await signIn(page, email, 'Add');
    await shown(page, /^Recording, /).click();
    await shown(page, openingOf(0)).waitFor();
    await shown(page, /Paused for 0:/).waitFor();
    assert.equal((await ledger()).balance, 19);
  });

  test('a double tap on Start records, and Stop on the transcript ends it', async t => {
    const { page } = await product.newUser(t, voice);
    await button(page, 'Record').click();
    await button(page, 'Start recording').dblclick({ delay: 60 });
    await timerAt(page, 2);
    await button(page, /transcript/i).click();
    await button(page, 'Stop').click();
    await shown(page, openingOf(0)).waitFor();
    assert.equal(await button(page, /^Recording · /).count(), 0);
  });

  test('a denied microphone is explained, and no job is made', async t => {
    const { page } = await product.newUser(t, {
      args: ['--use-fake-device-for-media-stream', '--deny-permission-prompts'],
      permissions: [],
    });
    await button(page, 'Record').click();
    await button(page, 'Start recording').click();
    await shown(page, 'The microphone is turned off for this app').waitFor();
    await openTab(page, 'Library');
    await shown(page, 'Nothing yet. Paste a link or record.').waitFor();
  });
});
