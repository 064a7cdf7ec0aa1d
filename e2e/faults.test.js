import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { videoOfLength } from '../server/testing/standIn/index.js';
import { until } from '../server/testing/client.js';
import {
  button,
  chargesOf,
  openTab,
  productUnderTest,
  shown,
  transcribeLink,
} from './testing/index.js';
import { holdClock, holdLongTimers } from './testing/holds.js';
import { mediaFolder, upload } from './testing/media.js';
import { assertWholeTranscript, untilDone } from './testing/transcript.js';

const product = productUnderTest({
  limits: { retryDelaysSec: [0.1, 0.1, 0.1] },
});
const media = mediaFolder();
afterEach(async () => {
  product.standIn.faults.reset();
  assert.deepEqual(await product.standIn.audit(), []);
});

const requestsTo = route =>
  product.standIn.requests.filter(request => request.route === route);

test('check 3: a segment whose reply was lost is charged once', async t => {
  const { page, ledger } = await product.newUser(t);
  product.standIn.faults.dropResponse('POST /segments', {
    times: 2,
    when: reply => reply.segment?.index === 4,
  });
  const releaseRetries = await holdLongTimers(page);
  const releaseClock = await holdClock(page);
  await upload(
    page,
    await media.make('talk.wav', '-f lavfi -i sine=d=180:r=16000'),
  );
  await shown(page, /Trying again in \d s/).waitFor();
  await releaseClock();
  await releaseRetries();
  await untilDone(page);
  await assertWholeTranscript(page, 6);
  assert.equal(requestsTo('POST /segments').length, 8);
  assert.deepEqual(
    chargesOf(await ledger()).map(key => key.split(':')[1]),
    ['0', '2', '4'],
  );

  await openTab(page, 'Account');
  await button(page, /Credit history/).click();
  await button(page, /talk/).click();
  await shown(page, /:4$/).waitFor();
  assert.equal(await shown(page, /:4$/).count(), 1);
});

test('credits run out midway: Top up, then one tap resumes', async t => {
  const { page, email, ledger } = await product.newUser(t, { credits: 2 });
  await transcribeLink(page, videoOfLength(300));
  await shown(page, /You are out of credits/).waitFor();
  await assertWholeTranscript(page, 4);

  await button(page, 'Top up').click();
  await button(page, /Order 60 credits/).click();
  await button(page, 'Order').click();
  await shown(page, 'Pending').waitFor();
  assert.equal((await ledger()).balance, 0);
  await product.standIn.settle(email, 'paid');
  await shown(page, 'Paid').waitFor();
  await button(page, 'Back').click();
  await button(page, 'Resume').click();
  await untilDone(page);
  await assertWholeTranscript(page, 10);
  assert.equal((await ledger()).balance, 57);
});

test('a segment that keeps failing is refunded, and Retry runs it alone', async t => {
  const { page, ledger } = await product.newUser(t);
  product.standIn.faults.failSegment(2, 4);
  await transcribeLink(page, videoOfLength(120));
  await button(page, 'Retry all').waitFor();
  await page.mouse.move(200, 400);
  await until(async () => {
    await page.mouse.wheel(0, 100);
    return shown(page, '1:00 to 1:30 failed').isVisible();
  }, 'the failed segment’s row');
  product.standIn.heard.length = 0;
  await button(page, 'Retry').click();
  await button(page, 'Retry all').waitFor({ state: 'detached' });
  await shown(page, /parts$/).waitFor({ state: 'detached' });
  await assertWholeTranscript(page, 4);
  assert.deepEqual(
    product.standIn.heard.map(({ index }) => index),
    [2],
  );
  assert.ok((await ledger()).balance >= 18);
});

test('a job carries on while the app is closed, and catches up', async t => {
  const { page, device, ledger } = await product.newUser(t);
  product.standIn.faults.holdSegments(4);
  await transcribeLink(page, videoOfLength(720));
  await shown(page, '4 of 24 parts').waitFor();
  await page.close();
  product.standIn.faults.releaseSegments();
  const again = await device.relaunch();
  await button(again, /煲湯入門/).click();
  await untilDone(again);
  await assertWholeTranscript(again, 24);
  assert.equal((await ledger()).balance, 8);
});

test('a silent stream is noticed, and broken ones give way to polling', async t => {
  const { page } = await product.newUser(t);
  const { faults } = product.standIn;
  faults.holdSegments(2);
  await transcribeLink(page, videoOfLength(240));
  await shown(page, '2 of 8 parts').waitFor();
  faults.stallStreams();
  faults.refuse('GET /jobs/:id/stream', 502, { times: 99 });
  faults.holdSegments(4);
  await shown(page, '4 of 8 parts').waitFor();
  faults.releaseSegments();
  await untilDone(page);
  await assertWholeTranscript(page, 8);
  assert.ok(requestsTo('GET /jobs/:id/stream').length <= 2);
});

test('a download cut short is not done, and Retry fetches the rest', async t => {
  const { page, ledger } = await product.newUser(t);
  await transcribeLink(page, 'https://youtu.be/cutShort000');
  await shown(page, /The download stopped early/).waitFor();
  await shown(page, 'Partial').waitFor();
  product.standIn.faults.link('cutShort000', { durationSec: 120 });
  await button(page, 'Retry').click();
  await untilDone(page);
  await assertWholeTranscript(page, 4);
  assert.equal((await ledger()).balance, 18);
});
