import assert from 'node:assert/strict';
import { test } from 'node:test';
import { until } from '../server/testing/client.js';
import { videoUrl } from '../server/testing/standIn/index.js';
import { makeNumberedVideo } from '../server/testing/standIn/scriptedTranslation.js';
import { button, productUnderTest, shown } from './testing/index.js';
import { slowPlayers } from './testing/holds.js';
import { mediaFolder } from './testing/media.js';

const product = productUnderTest();
const file = await makeNumberedVideo(mediaFolder().at('煲湯 片段.mp4'), 115);

async function atWatch(t, credits) {
  const user = await product.newUser(t, { credits });
  t.after(product.standIn.faults.reset);
  await slowPlayers(user.page);
  await button(user.page, 'Watch & Translate').click();
  return user;
}

async function pickFile(page) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /from Files/).click();
  await (await chooser).setFiles(file);
}

async function openLink(page, text) {
  await page.getByTestId('watchLink').fill(text);
  await button(page, 'Watch').click();
}

async function seekTo(page, seconds) {
  const slider = page.getByRole('slider', { name: 'Position in the video' });
  const { width, height } = await slider.boundingBox();
  await slider.click({
    position: { x: (width * seconds) / 115, y: height / 2 },
  });
}

const sentence = (page, number) =>
  shown(page, `Can you hear sentence ${number}?`).waitFor();

async function assertPlaying(page) {
  const from = await page.locator('video').evaluate(video => video.currentTime);
  await page.waitForFunction(
    start => document.querySelector('video').currentTime > start + 0.1,
    from,
  );
}

test('a local video gets both rows, follows a seek, sends only sound, and is free to watch again', async t => {
  const { page, ledger } = await atWatch(t, 5);
  await shown(
    page,
    /Understands speech in Cantonese, Mandarin, English, Japanese/,
  ).waitFor();
  await pickFile(page);
  await sentence(page, 1);
  assert.equal(
    await page.getByTestId('original').textContent(),
    '你聽唔聽到第 1 句？',
  );
  await assertPlaying(page);
  await seekTo(page, 73);
  await sentence(page, 8);
  assert.equal((await ledger()).balance, 3);

  await button(page, 'Choose another video').click();
  await pickFile(page);
  await sentence(page, 1);
  assert.equal((await ledger()).balance, 3);
  const posts = product.standIn.requests.filter(({ route }) =>
    /^POST \/(?!auth)/.test(route),
  );
  assert.deepEqual(
    [...new Set(posts.map(({ route }) => route))],
    ['POST /translate'],
  );
});

test('a link plays on when credit runs out, and its captions return after a top-up', async t => {
  const { page, email } = await atWatch(t, 1);
  product.standIn.faults.link('k3Vx9LmQw7A', { file, durationSec: 115 });
  await openLink(page, 'youtube.com/@cook');
  await shown(page, /That is a channel/).waitFor();
  await openLink(page, videoUrl('privateVid0'));
  await shown(page, "This video can't be accessed.").waitFor();
  await openLink(page, 'youtu.be/k3Vx9LmQw7A');
  await sentence(page, 1);
  await seekTo(page, 73);
  await button(page, 'Top up').waitFor();
  await assertPlaying(page);

  await button(page, 'Top up').click();
  await product.standIn.grant(email, 1);
  await button(page, 'Back').click();
  await shown(page, /Can you hear sentence [89]/).waitFor();
});

test('a hung request can be played past, and speech that cannot be translated is free', async t => {
  const { page, ledger } = await atWatch(t, 2);
  const { faults } = product.standIn;
  faults.holdTranslations();
  await pickFile(page);
  await button(page, 'Play on without waiting').click();
  await assertPlaying(page);

  await until(async () => (await ledger()).balance === 1, 'the charge');
  faults.speakIn('ko');
  await button(page, 'Translate into: English').click();
  await button(page, /^Traditional Chinese/).click();
  await shown(page, /cannot translate the language spoken/).waitFor();
  await assertPlaying(page);
  assert.equal((await ledger()).balance, 1);
});
