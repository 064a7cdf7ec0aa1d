import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import { videoOfLength } from '../server/testing/standIn/index.js';
import {
  TABLET,
  button,
  field,
  openTab,
  productUnderTest,
  shown,
  transcribeLink,
} from './testing/index.js';
import { holdLongTimers, slowPlayers } from './testing/holds.js';
import { upload } from './testing/media.js';
import {
  choice,
  createProject,
  exportTo,
  fillSheet,
  pickFile,
  slideTo,
  slider,
} from './testing/studio.js';
import { cuesIn, ffmpeg, makeVideo, scratchFiles } from './testing/video.js';

const product = productUnderTest();
const file = scratchFiles();
const video = await makeVideo(file('廚房.mp4'), { seconds: 24 });

const FIRST_LINE = /^大家好，/;
const valueOf = async (page, name) =>
  Number(await slider(page, name).getAttribute('aria-valuenow'));

test('a paid transcript is reused: from its own screen, and for the same video picked again', async t => {
  const { page, ledger } = await product.newUser(t, { credits: 1 });
  await upload(page, video);
  await shown(page, FIRST_LINE).waitFor();
  await button(page, 'Open in Studio').click();
  await button(page, 'Edit line 3').waitFor();
  await createProject(page, video);
  await button(page, 'Auto-caption').click();
  await button(page, 'Edit line 3').waitFor();
  assert.equal(
    (await ledger()).entries.filter(entry => entry.delta < 0).length,
    1,
  );
});

test('a link’s transcript asks for its video, and refuses a file that is none', async t => {
  const { page } = await product.newUser(t);
  await transcribeLink(page, videoOfLength(24));
  await shown(page, FIRST_LINE).waitFor();
  await button(page, 'Open in Studio').click();
  await writeFile(file('notes.mp4'), 'not a video');
  await pickFile(page, 'Choose from files', file('notes.mp4'));
  await shown(page, /This file is not a video/).waitFor();
  await pickFile(page, 'Create from a video', video);
  await button(page, 'Edit line 3').waitFor();
});

test('at 0 credits Auto-caption waits with Top up', async t => {
  const { page } = await product.newUser(t, { credits: 0 });
  await createProject(page, video);
  await button(page, 'Auto-caption').click();
  await button(page, 'Transcribe').click();
  await button(page, 'Top up').waitFor();
  assert.equal(await button(page, 'Edit line 1').count(), 0);
});

test('edits made offline undo, redo and outlast a relaunch', async t => {
  const { device, page } = await product.newUser(t, {
    signedIn: false,
    viewport: TABLET,
  });
  await createProject(page, video);
  await button(page, 'Auto-caption').click();
  await shown(page, /Sign in to carry on/).waitFor();
  await device.context.setOffline(true);
  await button(page, 'Add line').click();
  await field(page, 'Text').fill('我去街');
  await fillSheet(page, { 'End (s)': 999 });
  await shown(page, /^Enter 0.1 to/).waitFor();
  await field(page, 'End (s)').fill('6');
  await choice(page, '去').click();
  await fillSheet(page, { Word: '出', 'Word start (s)': 1.5 });
  await choice(page, 'Karaoke').click();
  await choice(page, 'Green').click();
  await button(page, 'Undo').click();
  await button(page, 'Undo').click();
  await button(page, 'Redo').click();

  const { x, y, width, height } = await page
    .getByTestId('picture')
    .boundingBox();
  await page.mouse.move(x + width / 2, y + height * 0.8);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height * 0.3, { steps: 40 });
  await page.mouse.up();
  await page.getByText(/^3[0-4]%$/).waitFor();
  const down = await valueOf(page, 'Down');

  await device.context.setOffline(false);
  await button(page, 'Back').click();
  // Another project opens only after the last save of this one.
  await createProject(page, await makeVideo(file('next.mp4'), { seconds: 1 }));
  const again = await device.relaunch();
  await openTab(again, 'Studio');
  await button(again, /^廚房/).click();
  assert.equal(await valueOf(again, 'Down'), down);
  assert.ok(await choice(again, 'Karaoke').isChecked());
  assert.ok(await choice(again, 'White').isChecked());
  await button(again, 'Edit line 1').click();
  await choice(again, '出').click();
  assert.equal(await field(again, 'Word start (s)').inputValue(), '1.5');
});

test('the caption that is dragged moves, and the list has the cut and its new name', async t => {
  const { page } = await product.newUser(t, {
    signedIn: false,
    viewport: TABLET,
  });
  await createProject(page, video);
  await button(page, 'Add line').click();
  await fillSheet(page, { Text: '字幕' });
  await button(page, 'Add layer').click();
  await fillSheet(page, { Text: '標題', 'Start (s)': 4, 'End (s)': 6 });
  const { x, y, width, height } = await page
    .getByTestId('picture')
    .boundingBox();
  await page.mouse.move(x + width / 2, y + height * 0.8);
  await page.mouse.down();
  await page.getByTestId('selection').waitFor();
  await page.mouse.move(x + width / 2, y + height * 0.5, { steps: 20 });
  await page.mouse.up();
  await page.getByText(/^5[1-4]%$/).waitFor();

  await button(page, /^Video, /)
    .first()
    .click();
  await fillSheet(page, { 'Trim to (s)': 3 });
  await button(page, 'Back').click();
  await button(page, /^Rename/).click();
  await field(page, 'Name').fill('新名');
  await button(page, 'Save').click();
  await button(page, /^新名\s*0:03/).waitFor();
});

test('a change of style brings a line into the preview, and the list shows a poster', async t => {
  const { page } = await product.newUser(t, {
    signedIn: false,
    viewport: TABLET,
  });
  await createProject(page, video);
  await button(page, 'Add line').click();
  await fillSheet(page, { Text: '我去街' });
  await slider(page, 'Playhead').press('End');
  const caption = page.getByTestId('picture').getByText('我去街').first();
  await caption.waitFor({ state: 'detached' });
  await choice(page, 'Boxed').click();
  await caption.waitFor();

  await button(page, 'Back').click();
  const poster = page.getByTestId('poster').locator('img');
  assert.equal(
    await poster.evaluate(image =>
      image.decode().then(() => image.naturalWidth),
    ),
    240,
  );
});

test('two fingers scale and turn the layer, as one step of undo', async t => {
  const { device, page } = await product.newUser(t, {
    signedIn: false,
    viewport: TABLET,
    hasTouch: true,
  });
  await createProject(page, video);
  await button(page, 'Add line').click();
  await fillSheet(page, { Text: '字幕' });
  const { x, y, width, height } = await page
    .getByTestId('picture')
    .boundingBox();
  const session = await device.context.newCDPSession(page);
  const touch = (type, share) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [1, -1].map(side => ({
        x: x + width / 2 + side * 100 * (1 + share) * Math.cos(share),
        y: y + height / 2 + side * 100 * (1 + share) * Math.sin(share),
      })),
    });
  await touch('touchStart', 0);
  for (let step = 1; step <= 30; step++) {
    await touch('touchMove', step / 30);
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await page.getByText(/^[45]\d°$/).waitFor();
  assert.ok((await valueOf(page, 'Size')) > 1.5);
  await button(page, 'Undo').click();
  await page.getByText('0°', { exact: true }).waitFor();
  assert.equal(await valueOf(page, 'Size'), 1);
});

test('style design, music and a highlight cut, which the preview and subtitles follow', async t => {
  const { page } = await product.newUser(t, { viewport: TABLET });
  await createProject(page, video);
  await button(page, 'Auto-caption').click();
  await button(page, 'Transcribe').click();
  await button(page, 'Edit line 3').waitFor();
  const releaseToast = await holdLongTimers(page);
  await button(page, 'Style design').click();
  await shown(page, /so the text is light/).waitFor();
  await releaseToast();
  assert.ok(await choice(page, 'Yellow').isChecked());

  await button(page, 'Add music').click();
  await button(page, /^Calm.*Fits this video/).click();
  await button(page, /^Music,/).waitFor();
  await ffmpeg('-f', 'lavfi', '-i', 'sine=d=30', file('我的歌.mp3'));
  await button(page, 'Add music').click();
  await pickFile(page, 'Your own file', file('我的歌.mp3'));
  await shown(page, '我的歌').waitFor();

  await button(page, 'Highlight cut').click();
  await slideTo(page, 'Target length', 3);
  await button(page, /^Cut to 0:05/).click();
  const releasePlayer = await slowPlayers(page);
  await button(page, 'Play').click();
  await button(page, 'Pause').waitFor();
  await releasePlayer();
  await button(page, 'Play').waitFor();
  const length = await valueOf(page, 'Playhead');
  assert.ok(length >= 5 && length <= 6);
  const cues = await cuesIn(await exportTo(page, file('cut.srt')));
  assert.equal(cues.length, 1);
  assert.ok(cues[0].start <= 0.2 && cues[0].end > length - 0.3);
});

test('the preview plays clips in their new order, past the end of the source', async t => {
  const { page } = await product.newUser(t, { signedIn: false });
  await createProject(page, await makeVideo(file('b.mp4'), { seconds: 4 }));
  await slideTo(page, 'Playhead', 25);
  await button(page, /^Video,/).click();
  await button(page, 'Split at playhead').click();
  await button(page, 'Video, 0:02.5 – 0:04.0').click();
  await button(page, 'Move earlier').click();
  await button(page, 'Video, 0:01.5 – 0:04.0').click();
  await fillSheet(page, { 'Trim to (s)': 1 });
  await slideTo(page, 'Playhead', 0);
  await button(page, 'Play').click();
  await shown(page, '0:02.5 / 0:02.5').waitFor();
  const played = await page
    .locator('video')
    .evaluate(({ played: ranges }) =>
      Array.from({ length: ranges.length }, (_, i) => [
        ranges.start(i),
        ranges.end(i),
      ]),
    );
  assert.ok(played[0][0] < 0.1 && played[0][1] >= 1);
  assert.ok(played.at(-1)[1] > 3.9);
});

test('very short lines take a thumb’s tap, and crowded ones open a list', async t => {
  const { page } = await product.newUser(t, { signedIn: false });
  await createProject(page, video);
  for (const [text, start] of [
    ['一', 0],
    ['二', 0.3],
    ['三', 3],
  ]) {
    await slideTo(page, 'Playhead', start * 10);
    await button(page, 'Add line').click();
    await fillSheet(page, { Text: text, 'End (s)': start + 0.2 });
  }
  async function tapEdge(name) {
    const target = button(page, `Captions, ${name}`);
    const { width, height } = await target.boundingBox();
    assert.ok(width >= 44 && height >= 44);
    await target.click({ position: { x: 42, y: 22 } });
  }
  await tapEdge('0:03.0 – 0:03.2');
  assert.equal(await field(page, 'Text').inputValue(), '三');
  await button(page, 'Done').click();
  await tapEdge('0:00.0 – 0:00.2 and 1 more');
  await page.getByRole('dialog').getByText('0:00.3 – 0:00.5').click();
  assert.equal(await field(page, 'Text').inputValue(), '二');
});
