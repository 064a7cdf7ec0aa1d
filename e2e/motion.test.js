import assert from 'node:assert/strict';
import { test } from 'node:test';
import { button, productUnderTest } from './testing/index.js';

const product = productUnderTest();

/** Opens a sheet, and gives its `{opacity, below}` when first drawn and once it has arrived. */
async function entrance(t, reducedMotion) {
  const { page } = await product.newUser(t, { reducedMotion });
  await page.evaluate(() => {
    window.poses = [];
    new MutationObserver(() => {
      const sheet = document.querySelector('[data-testid=sheet]');
      if (sheet) {
        window.poses.push({
          opacity: Number(getComputedStyle(sheet).opacity),
          below: sheet.getBoundingClientRect().bottom - window.innerHeight,
        });
      }
    }).observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
    });
  });
  await button(page, 'Upload').click();
  await page.waitForFunction(() => window.poses.at(-1)?.below === 0);
  return page.evaluate(() => [window.poses[0], window.poses.at(-1)]);
}

const IN_PLACE = { opacity: 1, below: 0 };

test('a sheet fades in and rises to its place', async t => {
  const [first, last] = await entrance(t, 'no-preference');
  assert.ok(first.opacity < 1 && first.below > 0);
  assert.deepEqual(last, IN_PLACE);
});

test('with reduced motion a sheet is in its place at once', async t => {
  assert.deepEqual(await entrance(t, 'reduce'), [IN_PLACE, IN_PLACE]);
});
