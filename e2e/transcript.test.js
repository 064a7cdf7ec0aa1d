import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { videoOfLength } from '../server/testing/standIn/index.js';
import {
  button,
  copiedText,
  field,
  openTab,
  productUnderTest,
  shown,
  transcribeLink,
  untilCount,
} from './testing/index.js';
import { holdLongTimers } from './testing/holds.js';
import { exportAs, untilDone, wordIn } from './testing/transcript.js';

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
  await page.getByTestId('draft').waitFor();
  await button(page, 'Rename Speaker 1').first().click();
  await field(page, 'Name').fill('Host');
  await button(page, 'Save').click();
  await shown(page, 'Host').nth(1).waitFor();
  assert.equal(await shown(page, 'Speaker 1').count(), 0);

  product.standIn.faults.releaseSegments();
  await untilDone(page);
  const { text } = await exportAs(page, 'TXT');
  const names = [...text.matchAll(/^\[[\d:]+\] ([^:]+):/gm)].map(
    match => match[1],
  );
  assert.deepEqual(
    names,
    Array.from({ length: 33 }, (_, turn) => (turn % 2 ? 'Speaker 2' : 'Host')),
  );
});

test('corrections made offline are offered elsewhere, undone, kept and exported', async t => {
  const { page, device } = await finishedTranscript(t);
  await device.context.setOffline(true);
  await wordIn(page, '粟米').click();
  await field(page, 'Line at 0:20').waitFor();
  await page.keyboard.insertText('馬蹄');
  await button(page, 'Remember “馬蹄”').click();
  await field(page, 'Name or term').press('Enter');
  await button(page, 'Remove').click();
  await untilCount(shown(page, /馬蹄/), 0);
  await button(page, 'Undo the last change').click();
  await shown(page, /馬蹄/).waitFor();

  await button(page, 'Search this transcript').click();
  await field(page, 'Search this transcript').fill('大家好今日');
  await shown(page, '1 of 1').waitFor();
  await button(page, 'Replace').click();
  await field(page, 'Replace with').fill('聽日');
  await button(page, 'Replace all').click();
  await shown(page, 'No matches').waitFor();
  await device.context.setOffline(false);

  const again = await device.relaunch();
  await button(again, /煲湯入門/).click();
  const srt = await exportAs(again, 'SRT');
  assert.equal(srt.name, '煲湯入門 EP2 🍲.srt');
  assert.match(
    srt.text,
    /^1\n00:00:00,000 --> 00:00:06,000\n聽日我哋傾下[^]*馬蹄/,
  );
  await again.getByRole('radio', { name: /書面語/ }).click();
  assert.match(
    (await exportAs(again, 'VTT')).text,
    /^WEBVTT\s+00:00:00\.000 --> 00:00:06\.000\n明天我們/,
  );

  await button(again, 'Back').click();
  await transcribeLink(again, videoOfLength(20));
  await untilDone(again);
  assert.ok(product.standIn.heard.at(-1).vocabulary.includes('馬蹄'));
});

test('the player runs over a join, speakers are regrouped, and lines are quoted', async t => {
  const { page } = await finishedTranscript(t);
  await button(page, 'Play from 0:20').click();
  await page.getByTestId('marked').waitFor();
  for (let second = 0; second < 7; second += 1) {
    await page.getByRole('slider').press('ArrowRight');
  }
  await shown(page, /^0:3[1-9]$/).waitFor();
  await button(page, 'Pause').click();

  await button(page, 'Speakers').click();
  await page.getByRole('radio', { name: '3 people' }).click();
  await button(page, 'Name or merge Speaker 3').click();
  await button(page, 'Merge with Speaker 2').click();
  await untilCount(button(page, 'Rename Speaker 3'), 0);

  await button(page, 'More').click();
  await button(page, /^Pick lines/).click();
  await page.getByRole('checkbox', { name: /^首先/ }).click();
  await button(page, 'Quote').click();
  assert.match(
    await copiedText(page),
    /^\[0:20\] Speaker 2: 首先.*\n.*\nhttps:.*&t=20s$/,
  );

  await page.getByRole('switch', { name: 'Jyutping' }).click();
  await shown(page, 'tong1').first().waitFor();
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
