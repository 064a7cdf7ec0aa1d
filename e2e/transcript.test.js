import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { videoOfLength } from '../server/testing/standIn/index.js';
import {
  button,
  copiedText,
  exportAs,
  field,
  openTab,
  productUnderTest,
  shown,
  transcribeLink,
  untilCount,
} from './testing/index.js';
import { holdLongTimers, slowPlayers } from './testing/holds.js';
import { untilDone } from './testing/transcript.js';

const product = productUnderTest();
afterEach(() => product.standIn.faults.reset());

async function finishedTranscript(t) {
  const user = await product.newUser(t);
  await transcribeLink(user.page, videoOfLength(60));
  await untilDone(user.page);
  return user;
}

test('check 6: renaming a speaker updates all their lines, later ones too', async t => {
  const { page } = await product.newUser(t);
  product.standIn.faults.holdSegments(1);
  await transcribeLink(page, videoOfLength(330));
  await button(page, 'Rename Speaker 1').first().click();
  await field(page, 'Name').fill('Host');
  await button(page, 'Save').click();
  await shown(page, 'Host').nth(1).waitFor();
  assert.equal(await shown(page, 'Speaker 1').count(), 0);

  product.standIn.faults.releaseSegments();
  await untilDone(page);
  const { text } = await exportAs(page, /^TXT/);
  const names = [...text.matchAll(/^\[[\d:]+\] ([^:]+):/gm)].map(
    match => match[1],
  );
  assert.deepEqual(
    names,
    Array.from({ length: 33 }, (_, turn) => (turn % 2 ? 'Speaker 2' : 'Host')),
  );
});

test('an edit made offline is kept, exported, and offered to the vocabulary', async t => {
  const { page, device } = await finishedTranscript(t);
  await device.context.setOffline(true);
  await button(page, 'Edit the line at 0:00').click();
  await field(page, 'Text').fill('大家好，今日我哋傾下點樣保糖。');
  await page.getByRole('radio', { name: 'Someone else' }).click();
  await holdLongTimers(page);
  await button(page, 'Save').click();
  await shown(page, 'Prefer “保糖” next time?').waitFor();
  await button(page, 'Add').click();
  await field(page, 'Name or term').press('Enter');
  await field(page, 'Name or term').waitFor({ state: 'detached' });
  await device.context.setOffline(false);

  const again = await device.relaunch();
  await button(again, /煲湯入門/).click();
  await shown(again, 'Speaker 3').waitFor();
  const srt = await exportAs(again, /^SRT/);
  assert.equal(srt.name, '煲湯入門 EP2 🍲.srt');
  assert.match(
    srt.text,
    /^1\r?\n00:00:00,000 --> 00:00:06,\d{3}\r?\n大家好，\s*今日我哋傾下點樣保糖/,
  );
  assert.match(
    (await exportAs(again, /^VTT/)).text,
    /^WEBVTT\s+00:00:00\.000 -->/,
  );

  await button(again, 'Back').click();
  await transcribeLink(again, videoOfLength(20));
  await untilDone(again);
  assert.deepEqual(product.standIn.heard.at(-1).vocabulary, ['保糖']);
});

test('tapping a line plays it with the spoken word marked', async t => {
  const { page } = await finishedTranscript(t);
  const releasePlayer = await slowPlayers(page);
  await shown(page, '咁要煲幾耐先夠火候呀？').click();
  const marked = page.getByTestId('marked');
  await marked.filter({ hasText: /[咁要煲]/ }).waitFor();
  await page.locator('video').evaluate(video => (video.currentTime += 3));
  await marked.filter({ hasText: /[先夠火候呀]/ }).waitFor();
  await releasePlayer();
  await marked.waitFor({ state: 'detached' });
  assert.ok(
    product.standIn.requests.some(({ url }) =>
      url.endsWith('/segments/1/audio'),
    ),
  );
});

test('search takes either script, Jyutping shows, and Copy takes all', async t => {
  const { page } = await finishedTranscript(t);
  await button(page, 'Search this transcript').click();
  await field(page, 'Search this transcript').fill('红萝卜');
  await page.getByTestId('marked').waitFor();
  assert.deepEqual(await page.getByTestId('marked').allTextContents(), [
    '紅蘿蔔',
  ]);
  await untilCount(page.getByTestId('line').filter({ visible: true }), 1);
  await button(page, 'End search').click();

  await page.getByRole('switch', { name: 'Jyutping' }).click();
  await shown(page, 'tong1').first().waitFor();

  await holdLongTimers(page);
  await button(page, 'More').click();
  await button(page, 'Copy all text').click();
  await shown(page, 'Copied').waitFor();
  assert.match(await copiedText(page), /\[0:10\] Speaker 2: 好呀/);
});

test('a search narrows the list within the keystroke, where nothing can interrupt it', async t => {
  const { page } = await finishedTranscript(t);
  await shown(page, /紅蘿蔔/).waitFor();
  await button(page, 'Search this transcript').click();
  await page.evaluate(() =>
    window.addEventListener('input', () => {
      window.marks = document.querySelectorAll('[data-testid=marked]').length;
    }),
  );
  await field(page, 'Search this transcript').fill('紅蘿蔔');
  assert.equal(await page.evaluate(() => window.marks), 1);
});

test('Library finds a word inside a transcript, and a swipe deletes with undo', async t => {
  const { page } = await finishedTranscript(t);
  await openTab(page, 'Library');
  const search = field(page, 'Search titles and text');
  await search.fill('冇呢句');
  await shown(page, /Nothing matches/).waitFor();
  await search.fill('街市');
  await shown(page, /去街市買齊/).waitFor();
  assert.equal(await page.getByTestId('marked').textContent(), '街市');
  await search.fill('煲汤入门');
  await shown(page, /去街市買齊/).waitFor({ state: 'detached' });

  const row = button(page, /煲湯入門 EP2 🍲/);
  async function swipe() {
    // Waits for the row to come to rest.
    await row.hover();
    const { x, y, width, height } = await row.boundingBox();
    await page.mouse.move(x + width - 30, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(x + 100, y + height / 2, { steps: 12 });
    await page.mouse.up();
    await row.waitFor({ state: 'hidden' });
  }
  const releaseToast = await holdLongTimers(page);
  await swipe();
  await button(page, 'Undo').click();
  await row.waitFor();
  const deleting = page.waitForResponse(
    response => response.request().method() === 'DELETE',
  );
  await swipe();
  await releaseToast();
  assert.equal((await deleting).status(), 204);
});
