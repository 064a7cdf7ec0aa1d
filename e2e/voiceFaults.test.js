import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { until } from '../server/testing/client.js';
import {
  button,
  chargesOf,
  openTab,
  productUnderTest,
  shown,
  signIn,
  untilCount,
} from './testing/index.js';
import { slowPlayers } from './testing/holds.js';
import {
  holdProgressAt,
  listenTo,
  slider,
  textBox,
  type,
  untilSound,
} from './testing/speech.js';

const product = productUnderTest();
beforeEach(() => product.standIn.faults.reset());

const TEXT = '今日天氣好好。我哋去銀行攞錢。跟住一齊去飲茶。';
const untilSaved = page => shown(page, 'Saved to Library').waitFor();

async function play(page, text) {
  await type(page, text);
  await button(page, 'Play').click();
}

test('a reply lost after the charge still ends with sound and the clip, charged once', async t => {
  const { page, ledger } = await product.newUser(t);
  await listenTo(page);
  // Twice, since Chromium itself resends a request whose connection is cut.
  product.standIn.faults.dropResponse('POST /tts/speeches', { times: 2 });
  await play(page, TEXT);
  await untilSound(page);
  await untilSaved(page);
  const credits = await ledger();
  assert.equal(credits.balance, 19);
  assert.equal(chargesOf(credits).length, 1);
});

test('an app killed midway has the clip after a relaunch, charged once', async t => {
  const { page, ledger, device } = await product.newUser(t);
  await listenTo(page);
  product.standIn.faults.holdSpeech(1);
  await play(page, TEXT);
  await untilSound(page);
  await page.close();
  product.standIn.faults.releaseSpeech();

  const again = await device.relaunch();
  await openTab(again, 'Library');
  await button(again, /今日天氣好好/).click();
  await untilSaved(again);
  const credits = await ledger();
  assert.equal(credits.balance, 19);
  assert.equal(chargesOf(credits).length, 1);
});

test('speech that fails midway is refunded, and the retry ends with the clip', async t => {
  const { page, ledger } = await product.newUser(t);
  product.standIn.faults.failSpeech(1);
  await play(page, TEXT);
  await untilSaved(page);
  await button(page, 'Play').waitFor();
  const { balance, entries } = await ledger();
  assert.equal(balance, 20);
  assert.deepEqual(
    entries.map(({ reason }) => reason),
    ['refund', 'tts', 'purchase'],
  );
  assert.deepEqual(await product.standIn.audit(), []);
});

test('going offline midway finishes the clip on reconnecting', async t => {
  const { page, ledger, device } = await product.newUser(t);
  await listenTo(page);
  product.standIn.faults.holdSpeech(1);
  await play(page, TEXT);
  await untilSound(page);
  await device.context.setOffline(true);
  product.standIn.faults.releaseSpeech();
  await shown(page, /^You are offline\. New speech/).waitFor();
  await device.context.setOffline(false);
  await untilSaved(page);
  assert.equal((await ledger()).balance, 19);
});

test('signed out, then out of credit, the text waits and nothing is charged until Play', async t => {
  const { page, email, ledger } = await product.newUser(t, {
    credits: 0,
    signedIn: false,
  });
  await play(page, TEXT);
  await button(page, 'Sign in').waitFor();
  await signIn(page, email);
  await openTab(page, 'Voice');
  assert.equal(await textBox(page).inputValue(), TEXT);

  await button(page, 'Play').click();
  await button(page, 'Top up').click();
  await product.standIn.grant(email, 5);
  await button(page, 'Back').click();
  assert.equal(await textBox(page).inputValue(), TEXT);
  await untilCount(page.getByTestId('clip'), 0);
  await button(page, 'Play').click();
  await untilSaved(page);
  assert.equal((await ledger()).balance, 4);
});

test('nothing to say and characters that the voice lacks are named, free', async t => {
  const { page, ledger } = await product.newUser(t);
  await play(page, '😂😂！！');
  await shown(page, /^There is nothing here that this voice can say/).waitFor();
  await play(page, '多謝 안녕');
  await shown(page, 'This voice cannot say: 안 녕').waitFor();
  assert.equal((await ledger()).balance, 20);

  await button(page, 'Play without them').click();
  await untilSaved(page);
  assert.equal((await ledger()).balance, 19);
});

test('longer text is split, with the total price shown first, and Stop ends the spending', async t => {
  const { page, ledger } = await product.newUser(t, { credits: 30 });
  // Rules are silent, which keeps the speech short.
  const line = number => `第${number}行。\n${'-'.repeat(494)}\n`;
  await type(
    page,
    Array.from({ length: 21 }, (_, i) => line(i < 10 ? i : 9 - (i % 10))).join(
      '',
    ),
  );
  await shown(page, /characters more than one clip holds/).waitFor();
  assert.ok(await button(page, 'Play').isDisabled());
  await button(page, 'Read it in parts').click();
  await shown(page, '21 credits in all').waitFor();
  assert.equal((await ledger()).balance, 30);

  product.standIn.faults.holdSpeech(1);
  await button(page, 'Play').click();
  await until(async () => (await ledger()).balance === 20, 'the first charge');
  await button(page, 'Stop').click();
  product.standIn.faults.releaseSpeech();
  await untilSaved(page);
  await shown(page, '11 credits in all').waitFor();
  assert.equal((await ledger()).balance, 20);

  await slowPlayers(page);
  await holdProgressAt(page, 0);
  await button(page, 'Play').click();
  await shown(page, 'Already paid for').waitFor();
  await slider(page, 'Position').press('End');
  await page.getByTestId('part').getByText('Part 2 of 3').waitFor();
  await shown(page, 'Saved to Library').nth(2).waitFor();
  assert.equal((await ledger()).balance, 9);
});
