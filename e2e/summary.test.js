import assert from 'node:assert/strict';
import { test } from 'node:test';
import { videoOfLength } from '../server/testing/standIn/index.js';
import {
  button,
  copiedText,
  field,
  openTab,
  productUnderTest,
  shown,
  transcribeLink,
} from './testing/index.js';

const product = productUnderTest();
const SUMMARISE = 'Summarise · 1 credit';

/** On the Summary screen of a finished two-minute job, with `credits` left. */
async function atSummary(t, credits) {
  const user = await product.newUser(t, { credits: credits + 2 });
  t.after(product.standIn.faults.reset);
  await transcribeLink(user.page, videoOfLength(120));
  await shown(user.page, 'Done').waitFor();
  await button(user.page, 'Summary').click();
  const charges = async () =>
    (await user.ledger()).entries.filter(({ reason }) => reason === 'summary')
      .length;
  return { ...user, charges };
}

async function openFromLibrary(page, format) {
  await openTab(page, 'Library');
  await button(page, new RegExp(`^Summary · ${format}`)).click();
}

test('check 7: an action list with "owners only" is saved and costs 1 credit', async t => {
  const { page, device, ledger } = await atSummary(t, 5);
  await page.getByRole('radio', { name: 'Action list' }).click();
  await field(page, 'Special request (optional)').fill('owners only');
  await button(page, SUMMARISE).click();
  await button(page, 'Copy').waitFor();
  const text = await page.getByTestId('summary').textContent();
  assert.match(text, /阿明.*星期五之前/);
  assert.equal((await ledger()).balance, 4);
  assert.match(
    product.standIn.engines.summary.summarised[0].transcript,
    /^Speaker 1: 大家好/,
  );
  await button(page, 'Copy').click();
  const copied = await copiedText(page);
  assert.equal(copied.replace(/\s/g, ''), text.replace(/\s|\d+:\d\d/g, ''));

  const relaunched = await device.relaunch();
  await openFromLibrary(relaunched, 'Action list');
  assert.equal(await relaunched.getByTestId('summary').textContent(), text);
  await shown(relaunched, 'Request: owners only').waitFor();
  await button(relaunched, 'Regenerate · 1 credit').click();
  await button(relaunched, /^Action list/).waitFor();
  await button(relaunched, 'Copy').waitFor();
  assert.equal((await ledger()).balance, 3);

  await button(relaunched, 'Delete this summary').click();
  await button(relaunched, /^Action list/).waitFor({ state: 'detached' });
  await relaunched
    .getByRole('link', { name: /^Hear it at/ })
    .first()
    .click();
  await button(relaunched, 'Summary').waitFor();
});

test('a summary outlives a relaunch and a lost reply, for one charge', async t => {
  const { page, device, charges } = await atSummary(t, 5);
  const { faults } = product.standIn;
  faults.holdSummaries();
  await button(page, SUMMARISE).click();
  await shown(page, '寫到一半').waitFor();
  faults.dropResponse('POST /summaries', { when: reply => reply.summary });
  const relaunched = await device.relaunch();
  faults.holdSummaries(false);
  await openFromLibrary(relaunched, 'Highlights');
  await button(relaunched, 'Copy').waitFor();
  assert.equal(await charges(), 1);
});

test('the form warns of quoting and stops a long request, and a refused summary waits for a tap', async t => {
  product.standIn.faults.quoteSummaries();
  const { page, email, charges } = await atSummary(t, 0);
  await shown(page, /will be sentences quoted/).waitFor();
  const request = field(page, 'Special request (optional)');
  await request.fill('字'.repeat(301));
  await shown(page, /Shorten it to 300/).waitFor();
  assert.ok(await button(page, SUMMARISE).isDisabled());
  await request.fill('');
  await button(page, SUMMARISE).click();
  await button(page, 'Top up').click();
  await product.standIn.grant(email, 1);
  await button(page, 'Back').click();
  await button(page, 'Resume').waitFor();
  assert.equal(await charges(), 0);
  await button(page, 'Resume').click();
  await button(page, 'Copy').waitFor();
  assert.equal(await charges(), 1);
});
