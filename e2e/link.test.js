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
  transcribeLink,
  untilCount,
} from './testing/index.js';
import { assertWholeTranscript, untilDone } from './testing/transcript.js';

const product = productUnderTest();
afterEach(() => product.standIn.faults.reset());

test('check 1: a 12-minute link streams in order and reaches done', async t => {
  const { page, ledger } = await product.newUser(t, { credits: 20 });
  const { faults } = product.standIn;
  faults.holdSegments(1);
  await transcribeLink(page, '睇下：https://youtu.be/gzIYf0gxpFA?si=x，好正');
  await shown(page, '0.5 of 12 min').waitFor();
  await shown(page, '12:00 · 12 credits').waitFor();
  await shown(page, '大家好，今日我哋傾下點樣煲湯。').waitFor();
  await untilCount(page.getByTestId('line'), 3);

  faults.holdSegments(6);
  await shown(page, '3 of 12 min').waitFor();
  const reading = shown(page, '咁要煲幾耐先夠火候呀？').first();
  const before = await reading.boundingBox();
  faults.releaseSegments();
  await untilDone(page);
  assert.deepEqual(await reading.boundingBox(), before);
  await assertWholeTranscript(page, 24);
  assert.equal((await ledger()).balance, 8);
  await button(page, 'Back').click();
  await shown(page, '8 credits').waitFor();
});

test('check 11: an unsupported link gets an inline error and makes no job', async t => {
  const { page, ledger } = await product.newUser(t);
  await transcribeLink(page, 'https://www.facebook.com/reel/1234567890123456');
  await shown(page, 'Only YouTube and Instagram links work.').waitFor();
  await transcribeLink(
    page,
    'https://www.youtube.com/playlist?list=PLx7Kq2Vn9',
  );
  await shown(page, /That is a playlist/).waitFor();
  await openTab(page, 'Library');
  await shown(page, 'Nothing yet. Paste a link or record.').waitFor();
  assert.ok(!product.standIn.requests.some(({ url }) => url.includes('/jobs')));
  assert.equal((await ledger()).balance, 20);
});

test('Paste takes the link from a message, and a known video offers its job', async t => {
  const { page, ledger } = await product.newUser(t);
  const link = videoOfLength(60);
  await transcribeLink(page, link);
  await untilDone(page);
  await button(page, 'Back').click();
  await page.evaluate(
    text => navigator.clipboard.writeText(text),
    `「${link}」好正`,
  );
  await button(page, 'Paste').click();
  await page.waitForFunction(
    () => document.querySelector('[data-testid=link]').value,
  );
  assert.doesNotMatch(await page.getByTestId('link').inputValue(), /好正/);
  await button(page, 'Transcribe').click();
  await shown(page, /^You already have this video/).waitFor();
  await untilDone(page);
  assert.equal((await ledger()).balance, 19);
});

test('private videos and platform faults are told apart, and cost nothing', async t => {
  const { page, ledger } = await product.newUser(t);
  await transcribeLink(page, videoUrl('privateVid0'));
  await shown(page, "This video can't be accessed.").waitFor();
  await shown(page, 'Nothing yet. Paste a link or record.').waitFor();
  assert.match(await page.getByTestId('link').inputValue(), /privateVid0/);

  await transcribeLink(page, videoUrl('botCheck000'));
  await shown(page, /This is temporary/).waitFor();
  await button(page, 'Upload').waitFor();
  const asked = product.standIn.requests.filter(
    ({ url }) => url === '/jobs/link',
  );
  assert.equal(asked.length, 2);
  assert.equal((await ledger()).balance, 20);

  product.standIn.faults.link('botCheck000', { durationSec: 30 });
  await button(page, 'Retry').click();
  await untilDone(page);
});

test('Stop charges no further, and Resume finishes the job, though their replies are lost', async t => {
  const { page, ledger } = await product.newUser(t);
  product.standIn.faults.holdSegments(2);
  await transcribeLink(page, videoOfLength(600));
  await shown(page, '1 of 10 min').waitFor();
  await until(
    () => product.standIn.heard.some(({ index }) => index === 2),
    'a segment for Stop to wait on',
  );
  product.standIn.faults.dropResponse('POST /jobs/:id/stop', { times: 9 });
  product.standIn.faults.dropResponse('POST /jobs/:id/retry', { times: 9 });
  await button(page, 'Stop').click();
  await shown(page, 'Stopping…').waitFor();
  product.standIn.faults.releaseSegments();
  await shown(page, /The rest has not been charged/).waitFor();
  const charged = chargesOf(await ledger()).length;
  assert.ok(charged <= 3);
  await shown(page, `10:00 · ${charged} of 10 credits charged`).waitFor();
  await button(page, 'Resume').click();
  await untilDone(page);
  await assertWholeTranscript(page, 20);
  assert.equal((await ledger()).balance, 10);
});

test('offline, Home says what is needed', async t => {
  const { page, device } = await product.newUser(t, { signedIn: false });
  await device.context.setOffline(true);
  await shown(page, /You are offline/).waitFor();
  for (const name of ['Transcribe', 'Upload', 'Watch & Translate']) {
    assert.ok(await button(page, name).isDisabled(), name);
  }
  assert.ok(await button(page, 'Record').isEnabled());
});
