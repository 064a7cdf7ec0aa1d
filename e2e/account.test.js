import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { videoOfLength } from '../server/testing/standIn/index.js';
import {
  button,
  callApi,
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
  await field(page, 'Email').fill('chan tai@example.com');
  await button(page, 'Create account').click();
  await shown(page, /^Enter an email address/).waitFor();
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

test("a second account sees nothing of the first's, not even a link that waited for its sign-in", async t => {
  const { page, email } = await product.newUser(t);
  await transcribeLink(page, videoOfLength(30));
  await untilDone(page);
  await button(page, 'Back').click();
  await product.standIn.faults.expireTokens(email);
  // The Library asks the server, and so learns of it.
  await openTab(page, 'Library');
  await openTab(page, 'Account');
  await shown(page, /Please sign in again/).waitFor();
  await transcribeLink(page, videoOfLength(60));
  await shown(page, 'Next, this link is transcribed').waitFor();
  await signIn(page, (await product.newAccount(5)).email);
  await button(page, '5 credits').waitFor();
  await shown(page, 'Nothing yet. Paste a link or record.').waitFor();
  assert.equal(await linkField(page).inputValue(), '');
  assert.equal(await page.getByText(/煲湯/).count(), 0);

  await signOut(page);
  await openTab(page, 'Voice');
  await page.getByRole('textbox').fill('訪客嘅草稿');
  await signIn(page, email, 'Leave out');
  await button(page, /煲湯入門/).waitFor();
  await openTab(page, 'Voice');
  assert.equal(await page.getByRole('textbox').inputValue(), '');
});

test('a newcomer tries the sample, pastes a link, makes an account and is shown the price', async t => {
  const { page, email } = await product.newUser(t, { signedIn: false });
  await button(page, /Try a sample/).click();
  await shown(page, 'Speaker 2').first().waitFor();
  await shown(page, /Hong Kong Cantonese Corpus/).waitFor();
  await button(page, 'Play').click();
  await shown(page, /^0:02/).first().waitFor();
  await button(page, 'Back').click();

  await transcribeLink(page, videoOfLength(120));
  await field(page, 'Email').fill(`new-${email}`);
  await page.getByTestId('password').fill(PASSWORD);
  await button(page, 'Create account').click();
  await shown(page, /^This needs 2 credits/).waitFor();
});

test("a forgotten password is replaced with the operator's code, and then changed", async t => {
  const { page, email, ledger } = await product.newUser(t, { signedIn: false });
  const { url, operatorToken: token } = product.standIn;
  const { code } = await callApi(url, '/operator/reset-code', {
    token,
    body: { email },
  });
  const inSheet = name => page.getByTestId('sheet').getByTestId(name);
  await openTab(page, 'Account');
  await button(page, 'Forgot your password?').click();
  await inSheet('email').fill(email);
  await inSheet('code').fill(code);
  await inSheet('newPassword').fill('short');
  await button(page, 'Set password and sign in').click();
  await page
    .getByRole('alert')
    .getByText(/at least 8/)
    .waitFor();
  await inSheet('newPassword').fill('second password');
  await button(page, 'Set password and sign in').click();
  await button(page, '20 credits').waitFor();
  await assert.rejects(ledger(), /unauthorized/);

  await openTab(page, 'Account');
  await button(page, 'Change password').click();
  await inSheet('password').fill('second password');
  await inSheet('newPassword').fill('third password');
  await button(page, 'Save').click();
  await shown(page, 'Your password is changed.').waitFor();
  await callApi(url, '/auth/signin', {
    body: { email, password: 'third password' },
  });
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
