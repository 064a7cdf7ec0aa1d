import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import {
  scriptedSegment,
  videoOfLength,
} from '../server/testing/standIn/index.js';
import { until } from '../server/testing/client.js';
import {
  TABLET,
  button,
  chargesOf,
  field,
  openTab,
  productUnderTest,
  shown,
  signIn,
  transcribeLink,
  untilCount,
} from './testing/index.js';
import { slowPlayers } from './testing/holds.js';
import {
  chooseVoice,
  holdProgressAt,
  listenTo,
  pitchOf,
  setSpeed,
  slider,
  spokenSentence,
  textBox,
  trimmed,
  type,
  untilSound,
} from './testing/speech.js';
import { untilDone } from './testing/transcript.js';
import { probe, soundOf } from './testing/video.js';

const product = productUnderTest();
beforeEach(() => product.standIn.faults.reset());

const THREE = ['今日天氣好好。', '我哋去銀行攞錢。', '跟住一齊去飲茶。'];
const untilSaved = page => shown(page, 'Saved to Library').waitFor();
const untilIdle = page => button(page, 'Play').waitFor();
const latestParts = () => product.standIn.engines.speech.spoken.at(-1).parts;

const near = (actual, wanted, share) =>
  assert.ok(
    Math.abs(actual / wanted - 1) <= share,
    `${actual} is not near ${wanted}`,
  );

async function exported(page) {
  const downloading = page.waitForEvent('download');
  await button(page, 'Export').click();
  const download = await downloading;
  return { name: download.suggestedFilename(), file: await download.path() };
}

test('check 8: 600 characters in an English voice at 1.5× play, are saved and cost 2 credits', async t => {
  const { page, ledger, device } = await product.newUser(t);
  await listenTo(page);
  await openTab(page, 'Voice');
  assert.equal(await textBox(page).inputValue(), '');
  assert.ok(await button(page, 'Play').isDisabled());

  const text = `${'The ferry leaves at noon. '.repeat(23)}Go`;
  await textBox(page).fill(text);
  await shown(page, '600 / 5,000 · 2 credits').waitFor();
  // The server's model is woken ahead of the press.
  await until(() =>
    product.standIn.requests.some(({ route }) => route === 'GET /voices'),
  );
  await chooseVoice(page, /Grace, English/);
  await setSpeed(page, 1.5);
  assert.equal(
    await slider(page, 'Speed').getAttribute('aria-valuetext'),
    '1.5×',
  );
  await button(page, 'Play').click();
  await untilSound(page);
  await untilSaved(page);
  const credits = await ledger();
  assert.equal(credits.balance, 18);
  assert.equal(chargesOf(credits).length, 1);

  const again = await device.relaunch();
  await openTab(again, 'Voice');
  assert.equal(await textBox(again).inputValue(), text);
  await button(again, 'Voice: Grace, English').waitFor();
  assert.equal(
    await slider(again, 'Speed').getAttribute('aria-valuenow'),
    '1.5',
  );
  await shown(again, '600 / 5,000 · Already paid for').waitFor();
  await shown(again, /· 1\.5×$/).waitFor();
  await button(again, 'Rename').click();
  await field(again, 'Name').fill('Ferry times');
  await button(again, 'Save').click();
  await shown(again, 'Ferry times').waitFor();

  await device.context.setOffline(true);
  await openTab(again, 'Library');
  await button(again, /Ferry times/).click();
  await slowPlayers(again);
  await button(again, 'Play').click();
  await again.waitForFunction(
    () => document.querySelector('video')?.currentTime > 0.3,
  );
  await untilCount(spokenSentence(again), 1);
  const { name, file } = await exported(again);
  assert.equal(name, 'Ferry times.m4a');
  assert.equal((await probe(file)).streams[0].codec_name, 'aac');
  assert.equal((await ledger()).balance, 18);
});

test('sound starts before the rest is made, and pause, seek and stop follow the sentences, from other tabs too', async t => {
  const { page } = await product.newUser(t);
  const heard = await listenTo(page);
  product.standIn.faults.holdSpeech(1);
  await type(page, THREE.join(''));
  await setSpeed(page, 0.5);
  await holdProgressAt(page, 0.5);
  await button(page, 'Play').click();
  await untilSound(page);
  assert.equal(await spokenSentence(page).innerText(), THREE[0]);
  await holdProgressAt(page, Infinity);
  await shown(page, 'Making speech…').waitFor();
  await shown(page, 'Saving…').waitFor();

  await button(page, 'Pause').click();
  product.standIn.faults.releaseSpeech();
  await untilSaved(page);
  await heard();
  await button(page, THREE[2]).click();
  await spokenSentence(page).getByText(THREE[2]).waitFor();
  await slider(page, 'Position').press('Home');
  await spokenSentence(page).getByText(THREE[0]).waitFor();
  assert.equal(trimmed((await heard()).samples).length, 0);

  await holdProgressAt(page, latestParts()[0].seconds + 0.5);
  await openTab(page, 'Home');
  await button(page, 'Resume').click();
  await button(page, `Open ${THREE.join('')}`).click();
  await spokenSentence(page).getByText(THREE[1]).waitFor();
  await untilCount(page.getByTestId('small-player'), 0);
  const { height } = await page.getByTestId('spoken-text').boundingBox();
  assert.ok(height > page.viewportSize().height / 2);
  await button(page, 'Stop').click();
  assert.equal(await textBox(page).inputValue(), THREE.join(''));
});

test('parts meet with no gap, and the slider changes the pace at once, free, at the same pitch', async t => {
  const { page, ledger } = await product.newUser(t);
  const heard = await listenTo(page);
  // Pausing first lets every part arrive, so that a busy machine cannot cause a gap.
  async function hearAt(speed) {
    product.standIn.faults.holdSpeech();
    await button(page, 'Play').click();
    await button(page, 'Pause').click();
    const lastPart = page.waitForResponse(
      response =>
        response.url().endsWith('/parts/2') && response.status() === 200,
    );
    product.standIn.faults.releaseSpeech();
    await (await lastPart).finished();
    await untilSaved(page);
    await setSpeed(page, speed);
    await heard();
    await button(page, 'Resume').click();
    await untilIdle(page);
    const { samples, rate } = await heard();
    return { seconds: trimmed(samples).length / rate, samples, rate };
  }
  await type(page, THREE.join(''));
  const normal = await hearAt(1);
  const clip = await soundOf((await exported(page)).file);
  near(normal.seconds, clip.seconds, 0.1);
  assert.ok(normal.seconds <= clip.seconds);

  await textBox(page).fill(THREE.toReversed().join(''));
  const fast = await hearAt(2);
  near(fast.seconds, normal.seconds / 2, 0.05);
  near(pitchOf(fast), pitchOf(normal), 0.01);
  assert.equal((await ledger()).balance, 18);
});

test('a guess is heard and corrected free, and the correction is spoken', async t => {
  const { page, ledger, device } = await product.newUser(t);
  await listenTo(page);
  await type(page, '8/10我去銀行');
  await button(page, 'How it will be read').click();
  await button(page, '月 jyut6').click();
  await button(page, 'Hear Fraction').click();
  await untilSound(page);
  await page.getByRole('radio', { name: /^Fraction/ }).click();
  await button(page, '分 fan6').waitFor();
  await button(page, '行 hong4').click();
  await page.getByRole('radio', { name: /^haang4, as in/ }).click();
  await button(page, '行 haang4').waitFor();
  assert.equal((await ledger()).balance, 20);

  const again = await device.relaunch();
  await type(again, '去銀行');
  await button(again, '行 haang4').click();
  await button(again, 'Close').click();
  await button(again, 'Play').click();
  await untilSaved(again);
  assert.equal(latestParts()[0].utterance.tokens.at(-1).reading, 'haang4');
});

test('a dialogue with a pause is one clip, which can be saved at another speed free', async t => {
  const { page, ledger } = await product.newUser(t);
  await type(page, '陳太：早晨。\n阿明：早晨。');
  await button(page, 'Add a pause').click();
  await button(page, 'Give each a voice').click();
  await button(page, 'Voice of 阿明: Chi Ho, Cantonese').click();
  await page.getByRole('radio', { name: /Haoran/ }).click();
  await setSpeed(page, 2);
  await button(page, 'Play').click();
  await untilSaved(page);
  await untilIdle(page);
  assert.deepEqual(
    latestParts().map(({ voice, last }) => [voice.id, last]),
    [
      ['yue-female', 2],
      ['cmn-male', 2],
    ],
  );
  await setSpeed(page, 1);
  await button(page, 'Save at 1.0×, free').click();
  await shown(page, /· 1\.0×$/).waitFor();
  const { format } = await probe((await exported(page)).file);
  near(Number(format.duration), 4, 0.1);
  assert.equal((await ledger()).balance, 19);
});

test("a guest's text waits through signing in, a voice that cannot say it and a top-up", async t => {
  const { page, email, ledger } = await product.newUser(t, {
    credits: 0,
    signedIn: false,
  });
  await type(page, '多謝 OK');
  await chooseVoice(page, /Grace, English/);
  await button(page, 'Sign in').waitFor();
  await signIn(page, email, 'Add');
  await openTab(page, 'Voice');
  await button(page, 'Play').click();
  await shown(page, 'This voice cannot say: 多 謝').waitFor();
  await button(page, 'Use Ka Yan (Cantonese)').click();
  await button(page, 'Play').click();
  await button(page, 'Top up').click();
  await product.standIn.grant(email, 5);
  await button(page, 'Back').click();
  await shown(page, /^You have credits again/).waitFor();
  assert.equal((await ledger()).balance, 5);
  await button(page, 'Resume').click();
  await untilSaved(page);
  assert.equal((await ledger()).balance, 4);
});

test('a transcript is read aloud after its price is shown, and its clip can go to Studio', async t => {
  const { page, ledger } = await product.newUser(t);
  await listenTo(page);
  await transcribeLink(page, videoOfLength(30));
  await untilDone(page);
  await button(page, 'Read aloud').click();
  await shown(page, '1 credit in all').waitFor();
  assert.equal((await ledger()).balance, 19);
  await holdProgressAt(page, 1);
  await button(page, 'Play').click();
  await untilSound(page);
  const sentence = await spokenSentence(page).innerText();
  assert.ok(scriptedSegment(0).text.includes(sentence));
  await untilSaved(page);
  assert.equal((await ledger()).balance, 18);
  await button(page, 'Stop').click();
  await button(page, 'Add to Studio').click();
  await shown(page, /^Choose a project for the voice clip/).waitFor();
});

test('a tablet lists the voices by language, and a sample is free without signing in', async t => {
  const { page } = await product.newUser(t, {
    signedIn: false,
    viewport: TABLET,
  });
  await openTab(page, 'Voice');
  for (const name of [
    'Cantonese',
    'Mandarin',
    'Taiwanese Mandarin',
    'English',
  ]) {
    const group = page.getByRole('radiogroup', { name, exact: true });
    await group.waitFor();
    assert.equal(await group.getByRole('radio').count(), 2);
  }
  const releasePlayer = await slowPlayers(page);
  await button(page, 'Hear Chi Ho').click();
  await page.waitForFunction(
    () => document.querySelector('video')?.currentTime > 0.2,
  );
  await releasePlayer();
  await button(page, 'Hear Chi Ho').waitFor();
});
