import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import {
  TABLET,
  button,
  field,
  productUnderTest,
  shown,
} from './testing/index.js';
import { stallNewWorkers } from './testing/holds.js';
import { type } from './testing/speech.js';
import {
  choice,
  createProject,
  exportTo,
  fillSheet,
  slideTo,
} from './testing/studio.js';
import {
  cuesIn,
  frameAt,
  isWhite,
  isYellow,
  makeVideo,
  markRotated,
  overlap,
  probe,
  scratchFiles,
  soundOf,
} from './testing/video.js';

const product = productUnderTest();
const file = scratchFiles();
const PORTRAIT = { width: 360, height: 640 };
const FILM_HZ = 3000;

test('check 9: the MP4 has burned-in captions and the voice, and the SRT the lines’ timings', async t => {
  const { page, ledger } = await product.newUser(t, { credits: 5 });
  await type(page, '歡迎收睇');
  await button(page, 'Play').click();
  await shown(page, 'Saved to Library').waitFor();
  await button(page, /Studio/).click();
  await shown(page, /^Choose a project for the voice clip/).waitFor();
  await createProject(page, await makeVideo(file('煲湯.mp4'), { seconds: 12 }));
  await button(page, /^Voice-over,/).click();
  await button(page, 'Remove').click();
  await button(page, 'Auto-caption').click();
  await shown(page, 'Transcribe for 1 credit?').waitFor();
  await button(page, 'Transcribe').click();
  await button(page, 'Edit line 1').click();
  await fillSheet(page, { 'Start (s)': '0.5', 'End (s)': '3,25' });
  await button(page, 'Add voice').click();
  await button(page, /歡迎收睇/).click();
  await button(page, /^Voice-over,/).click();
  await fillSheet(page, { 'Starts at (s)': 4 });
  await shown(page, '0:00.5 – 0:03.3').waitFor();
  await shown(page, '0:06.0 – 0:09.6').waitFor();

  const mp4 = await exportTo(page, file('check.mp4'));
  const lines = [
    { start: 0.5, end: 3.25, text: '大家好，\n今日我哋傾下點樣煲湯。' },
    { start: 6, end: 9.6, text: '好呀，我一直都想學，\n但係成日都煲到冇味。' },
  ];
  assert.deepEqual(await cuesIn(await exportTo(page, file('a.srt'))), lines);
  assert.deepEqual(await cuesIn(await exportTo(page, file('a.vtt'))), lines);
  assert.match(
    await readFile(file('a.srt'), 'utf8'),
    /^1\n00:00:00,500 --> 00:00:03,250\n/,
  );

  const { streams, format } = await probe(mp4);
  assert.deepEqual(
    streams.map(stream => stream.codec_name),
    ['h264', 'aac'],
  );
  assert.equal(Math.round(format.duration * 10), 120);
  for (const time of [0.35, 0.55, 3.15, 3.3, 5.9, 6.05, 9.5, 9.65]) {
    const ink = (await frameAt(mp4, time, PORTRAIT)).find(isWhite);
    const isDue = lines.some(({ start, end }) => time >= start && time < end);
    assert.ok(
      isDue ? ink.count > 1500 && ink.top > 460 : ink.count === 0,
      `${time} s`,
    );
  }
  const sound = await soundOf(mp4);
  const voiceLevel = (from, to) =>
    Math.abs(
      sound.level(from, to) ** 2 - sound.tone(FILM_HZ, from, to) ** 2 / 2,
    ) ** 0.5;
  assert.ok(
    sound.tone(FILM_HZ, 1, 2) > 0.1 && sound.tone(FILM_HZ, 4, 4.5) > 0.1,
  );
  assert.ok(voiceLevel(4, 4.5) > 0.06);
  assert.ok(voiceLevel(3, 3.9) < 0.02 && voiceLevel(9, 10) < 0.02);

  assert.equal((await ledger()).balance, 3);
});

test('a rotated video exports as it previews: rare characters, markup, boxes and turned layers', async t => {
  const { page } = await product.newUser(t, {
    signedIn: false,
    viewport: TABLET,
  });
  const picture = 'color=0x204080:960x540:10,drawbox=w=60:h=540:c=red:t=fill';
  const sideways = await makeVideo(file('flat.mp4'), { seconds: 2, picture });
  await createProject(page, await markRotated(sideways, file('IMG_1.mov')));
  await button(page, 'Add line').click();
  await fillSheet(page, { Text: '搭𨋢去攞𠝹刀啩\n{\\b1} \\N --> <i>' });
  await choice(page, 'Punch').click();
  await button(page, 'Add layer').click();
  await fillSheet(page, { Text: '深水埗 Tour' });
  await choice(page, 'Sticker').click();
  await slideTo(page, 'Size', 22);
  await slideTo(page, 'Down', 35);
  for (let degrees = 0; degrees < 20; degrees++) {
    await page.getByRole('slider', { name: 'Rotation' }).press('ArrowRight');
  }
  await slideTo(page, 'Playhead', 10);
  await page.evaluate(() => document.fonts.ready);
  await page.getByTestId('picture').screenshot({ path: file('preview.png') });

  const mp4 = await exportTo(page, file('rotated.mp4'));
  await shown(page, 'Your video is ready.').waitFor();
  const size = { width: 540, height: 960 };
  const [{ width, height }] = (await probe(mp4)).streams;
  assert.deepEqual({ width, height }, size);
  const exported = await frameAt(mp4, 1, size);
  const previewed = await frameAt(file('preview.png'), 0, size);
  const isRed = (red, green) => red > 200 && green < 60;
  for (const [colour, least] of [
    [isRed, 0.9],
    [isWhite, 0.85],
    [isYellow, 0.65],
  ]) {
    const shared = overlap(exported.find(colour), previewed.find(colour));
    assert.ok(shared > least, `${colour.name}: ${shared}`);
  }
});

test('an export is blocked by low storage, can be cancelled, and first names what it cannot draw', async t => {
  const { page } = await product.newUser(t, { signedIn: false });
  await createProject(
    page,
    await makeVideo(file('short.mp4'), { seconds: 11 }),
  );
  await button(page, 'Add line').click();
  await field(page, 'Text').fill('𨋢𠝹这🍲');
  await button(page, 'Close').click();
  await button(page, 'Export').click();
  await shown(page, /font has no 🍲, which/).waitFor();
  const setFreeBytes = quota =>
    page.evaluate(
      space => {
        navigator.storage.estimate = async () => space;
      },
      { quota, usage: 0 },
    );
  const downloads = [];
  page.on('download', download => downloads.push(download));

  // The estimate is 1.045 MB.
  await setFreeBytes(2.08e6);
  await button(page, 'Export MP4').click();
  await shown(page, /needs 3 MB free, and there is 2 MB/).waitFor();
  await setFreeBytes(2.1e6);
  const releaseFfmpeg = await stallNewWorkers(page);
  await button(page, 'Export MP4').click();
  await button(page, 'Cancel').click();
  await button(page, 'Export MP4').waitFor();
  assert.match(await page.getByRole('alert').innerText(), /font has no/);
  assert.deepEqual(downloads, []);

  await releaseFfmpeg();
  await exportTo(page, file('again.mp4'));
  await shown(page, 'Your video is ready.').waitFor();
});
