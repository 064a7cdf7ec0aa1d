import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { videoOfLength, videoUrl } from '../server/testing/standIn/index.js';
import { until } from '../server/testing/client.js';
import {
  button,
  chargesOf,
  openTab,
  productUnderTest,
  shown,
  swipeAway,
  transcribeLink,
} from './testing/index.js';
import { holdLongTimers } from './testing/holds.js';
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
  const { faults } = product.standIn;
  let wasLost = false;
  faults.dropResponse('POST /segments', {
    when: reply => (wasLost = reply.segment?.index === 4),
  });
  // Nor can the app learn at once what became of it, and so it has to retry.
  faults.refuse('GET /jobs/:id/segments', 502, {
    when: () => requestsTo('POST /segments').length === 5,
  });
  await upload(
    page,
    await media.make('talk.wav', '-f lavfi -i sine=d=180:r=16000'),
  );
  await untilDone(page);
  await assertWholeTranscript(page, 6);
  assert.ok(wasLost);
  assert.deepEqual(
    chargesOf(await ledger()).map(key => key.split(':')[1]),
    ['0', '2', '4'],
  );

  await openTab(page, 'Account');
  await button(page, /Credit history/).click();
  await button(page, /talk/).click();
  await shown(page, 'Transcription, 2:00 to 3:00').waitFor();
  await button(page, 'Show keys').click();
  await shown(page, /:4$/).waitFor();
  assert.equal(await shown(page, /:4$/).count(), 1);
});

test('credits run out midway: Top up, then one tap resumes', async t => {
  const { page, email, ledger } = await product.newUser(t, { credits: 2 });
  await transcribeLink(page, videoOfLength(300));
  await shown(page, /^This needs .* Top up/).waitFor();
  await assertWholeTranscript(page, 4);

  await button(page, 'Top up').click();
  await button(page, /Order 60 credits/).click();
  await button(page, 'Order').dblclick();
  await shown(page, 'Pending').waitFor();
  assert.equal(await page.getByRole('dialog').count(), 0);
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await product.standIn.settle(email, 'paid');
  await button(page, '60 credits').waitFor();
  assert.equal(requestsTo('POST /jobs/:id/retry').length, 0);
  await button(page, 'Resume all · 3 credits').click();
  await button(page, /^Link/).click();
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
  await page.mouse.move(200, 400);
  await until(async () => {
    await page.mouse.wheel(0, -1000);
    return shown(page, 'Done').isVisible();
  }, 'the job to be done');
  await assertWholeTranscript(page, 4);
  assert.deepEqual(
    product.standIn.heard.map(({ index }) => index),
    [2],
  );
  assert.ok((await ledger()).balance >= 18);
});

test('each deletion can be undone, and one that is not outlives a relaunch', async t => {
  const { page, device } = await product.newUser(t);
  for (const title of ['First', 'Second']) {
    const id = title.padEnd(11, '0');
    product.standIn.faults.link(id, { title, durationSec: 10 });
    await transcribeLink(page, videoUrl(id));
    await untilDone(page);
    await button(page, 'Back').click();
  }
  await openTab(page, 'Library');
  await button(page, /First/).waitFor();
  await holdLongTimers(page);
  for (const title of [/First/, /Second/]) {
    await swipeAway(page, button(page, title));
    await button(page, title).waitFor({ state: 'detached' });
  }
  await page
    .getByRole('status')
    .filter({ hasText: 'Deleted “First”' })
    .getByRole('button', { name: 'Undo' })
    .click();
  await button(page, /First/).waitFor();

  const again = await device.relaunch();
  await button(again, /First/).waitFor();
  assert.equal(await button(again, /Second/).count(), 0);
  await until(() => requestsTo('DELETE /jobs/:id').length === 1);
});

test('a silent stream is noticed, and broken ones give way to polling', async t => {
  const { page } = await product.newUser(t);
  const { faults } = product.standIn;
  faults.holdSegments(2);
  await transcribeLink(page, videoOfLength(240));
  await shown(page, '1 of 4 min').waitFor();
  faults.stallStreams();
  faults.refuse('GET /jobs/:id/stream', 502, { times: 99 });
  faults.holdSegments(4);
  await shown(page, '2 of 4 min').waitFor();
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
