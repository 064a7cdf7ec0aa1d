import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { videoOfLength } from '../server/testing/standIn/index.js';
import {
  button,
  field,
  openTab,
  PASSWORD,
  productUnderTest,
  shown,
  signIn,
  transcribeLink,
} from './testing/index.js';
import { assertWholeTranscript, untilDone } from './testing/transcript.js';

const product = productUnderTest();
afterEach(() => product.standIn.faults.reset());

// Its role tells a Home in front from one beneath another tab.
const linkField = page =>
  page.getByRole('textbox').and(page.getByTestId('link'));

async function signOut(page) {
  await openTab(page, 'Account');
  await button(page, 'Sign out').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
  await linkField(page).waitFor();
  await button(page, 'Sign in').waitFor();
}

test('signing up shows each error beside its field', async t => {
  const { page, email } = await product.newUser(t, { signedIn: false });
  await openTab(page, 'Account');
  await field(page, 'Email').fill(email);
  await page.getByTestId('password').fill('not the password');
  await button(page, 'Sign in').click();
  await shown(page, 'The email or password is wrong.').waitFor();
  await button(page, /Create an account/).click();
  await button(page, 'Create account').click();
  await shown(page, /already has an account/).waitFor();
  await field(page, 'Email').fill(` New-${email} `);
  await button(page, 'Create account').click();
  await button(page, '0 credits').waitFor();
  await linkField(page).waitFor();
});

test('a 401 leads to Account, loses nothing, and the job resumes after sign-in', async t => {
  const { page, email } = await product.newUser(t);
  const { faults } = product.standIn;
  faults.holdSegments(2);
  await transcribeLink(page, videoOfLength(180));
  await shown(page, '1 of 3 min').waitFor();
  await faults.expireTokens(email);
  faults.cutStreams();
  await shown(page, /Please sign in again/).waitFor();
  faults.releaseSegments();
  await openTab(page, 'Home');
  await assertWholeTranscript(page, 2);

  await openTab(page, 'Account');
  await page.getByTestId('password').fill(PASSWORD);
  await button(page, 'Sign in').click();
  await page.getByTestId('balance').waitFor();
  await openTab(page, 'Home');
  await untilDone(page);
  await assertWholeTranscript(page, 6);
});

test('a second account on the device sees nothing of the first', async t => {
  const { page, email } = await product.newUser(t);
  await transcribeLink(page, videoOfLength(30));
  await untilDone(page);
  await signOut(page);
  await signIn(page, (await product.newAccount(5)).email);
  await button(page, '5 credits').waitFor();
  await shown(page, 'Nothing yet. Paste a link or record.').waitFor();
  assert.equal(await page.getByText(/煲湯/).count(), 0);
  await signOut(page);
  await signIn(page, email);
  await button(page, /煲湯入門/).waitFor();
});

test('the chosen language survives a relaunch', async t => {
  const { page, device } = await product.newUser(t, { signedIn: false });
  await openTab(page, 'Account');
  await page.getByRole('radio', { name: '繁體中文' }).click();
  await shown(page, '我的詞彙').waitFor();
  await button(await device.relaunch(), '開始轉錄').waitFor();
});

test('a history that cannot be fetched is not called empty', async t => {
  const { page, device } = await product.newUser(t);
  await openTab(page, 'Account');
  await device.context.setOffline(true);
  await button(page, /Credit history/).click();
  await shown(page, /You are offline/).waitFor();
  assert.equal(await shown(page, /No charges/).count(), 0);
});
