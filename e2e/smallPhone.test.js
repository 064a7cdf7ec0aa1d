// What a tap brings must be in sight, also on the smallest phone.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { videoOfLength } from '../server/testing/standIn/index.js';
import { makeNumberedVideo } from '../server/testing/standIn/scriptedTranslation.js';
import { until } from '../server/testing/client.js';
import {
  button,
  field,
  productUnderTest,
  shown,
  transcribeLink,
} from './testing/index.js';
import { mediaFolder } from './testing/media.js';
import { choice, createProject, pickFile } from './testing/studio.js';
import { wordIn } from './testing/transcript.js';

const product = productUnderTest();
const video = await makeNumberedVideo(mediaFolder().at('clip.mp4'), 20);

const smallPhone = t =>
  product.newUser(t, { viewport: { width: 320, height: 568 } });

const isTopInSight = element => {
  const { x, y, width } = element.getBoundingClientRect();
  return element.contains(document.elementFromPoint(x + width / 2, y + 8));
};

const untilInSight = locator =>
  until(() => locator.evaluate(isTopInSight), `${locator} to be in sight`);

test('a new summary appears in sight, and New leads back to the formats', async t => {
  const { page } = await smallPhone(t);
  await transcribeLink(page, videoOfLength(120));
  await shown(page, 'Done').waitFor();
  await button(page, 'Summary').click();
  await button(page, /^Summarise/).click();
  await untilInSight(page.getByTestId('summary'));
  await button(page, 'New').click();
  await untilInSight(choice(page, 'Paragraph'));
  assert.equal(await button(page, /^Highlights/).count(), 1);
});

test('a line and its controls stay in sight in the room that a keyboard leaves', async t => {
  const { page } = await smallPhone(t);
  await transcribeLink(page, videoOfLength(30));
  await wordIn(page, '粟米').click();
  await page.setViewportSize({ width: 320, height: 310 });
  await untilInSight(button(page, 'Next line'));
  await untilInSight(field(page, 'Line at 0:20'));
});

test('a video chosen at the foot of Watch & Translate plays in sight', async t => {
  const { page } = await smallPhone(t);
  await button(page, 'Watch & Translate').click();
  await shown(page, /Watching again/).scrollIntoViewIfNeeded();
  await pickFile(page, /from Files/, video);
  await untilInSight(page.locator('video'));
});

test('choosing a panel in the editor brings it into sight', async t => {
  const { page } = await smallPhone(t);
  await createProject(page, video);
  await choice(page, 'Style').dispatchEvent('click');
  await untilInSight(choice(page, 'Classic'));
});

test('an order is acknowledged in sight', async t => {
  const { page } = await smallPhone(t);
  await button(page, '20 credits').click();
  await button(page, /Order 1,200 credits/).click();
  await button(page, 'Order').click();
  await untilInSight(shown(page, /^Order \d+ is placed/));
});
