// One account on two devices.
import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { until } from '../server/testing/client.js';
import { videoOfLength } from '../server/testing/standIn/index.js';
import {
  button,
  field,
  openDevice,
  openTab,
  PASSWORD,
  productUnderTest,
  shown,
  signIn,
  TABLET,
  transcribeLink,
} from './testing/index.js';
import { exportAs, untilDone, wordIn } from './testing/transcript.js';

const product = productUnderTest();
afterEach(() => product.standIn.faults.reset());

const VIDEO = videoOfLength(60);

async function secondDevice(t, email) {
  const device = await openDevice(product.standIn.url, { viewport: TABLET });
  t.after(async () => {
    await device.close();
    assert.deepEqual(device.faults, []);
  });
  await signIn(device.page, email);
  return device;
}

async function correct(page, wrong, right) {
  await wordIn(page, wrong).click();
  await field(page, /^Line at/).waitFor();
  await page.keyboard.insertText(right);
  await button(page, 'Finish editing').click();
}

const untilBackedUp = text =>
  until(() =>
    product.standIn.context.db
      .selectFrom('backups')
      .select('key')
      .where('value', 'like', `%${text}%`)
      .executeTakeFirst(),
  );

async function reopen(page) {
  await button(page, 'Back').click();
  await button(page, /煲湯入門/).click();
}

test('a transcript comes back free, takes edits from both devices, and is deleted from both', async t => {
  const { page: phone, device, email, ledger } = await product.newUser(t);
  await transcribeLink(phone, VIDEO);
  await untilDone(phone);
  await button(phone, 'Rename Speaker 1').first().click();
  await field(phone, 'Name').fill('Host');
  await button(phone, 'Save').click();
  await untilBackedUp('Host');

  const { page: tablet } = await secondDevice(t, email);
  await button(tablet, /煲湯入門/).waitFor();
  await transcribeLink(tablet, VIDEO);
  await shown(tablet, 'Host').first().waitFor();

  await device.context.setOffline(true);
  await correct(phone, '粟米', '馬蹄');
  await correct(tablet, '大家', '各位');
  await untilBackedUp('各');
  await device.context.setOffline(false);
  await shown(phone, /各位/).waitFor();
  await untilBackedUp('蹄');
  await reopen(tablet);
  await shown(tablet, /馬蹄/).waitFor();
  assert.equal(
    (await exportAs(tablet, 'TXT')).text,
    (await exportAs(phone, 'TXT')).text,
  );
  assert.equal((await ledger()).balance, 19);

  await button(tablet, 'More').click();
  await button(tablet, 'Delete').click();
  await tablet
    .getByRole('dialog')
    .getByRole('button', { name: 'Delete' })
    .click();
  await until(() =>
    product.standIn.requests.some(({ route }) => route === 'DELETE /jobs/:id'),
  );
  await openTab(phone, 'Library');
  await shown(phone, 'Nothing yet. Paste a link or record.').waitFor();
});

// Whether the page's own storage, database files included, holds the text.
const stores = (page, text) =>
  page.evaluate(async wanted => {
    async function holds(folder) {
      for await (const entry of folder.values()) {
        const isFound =
          entry.kind === 'file'
            ? (await (await entry.getFile()).text()).includes(wanted)
            : await holds(entry);
        if (isFound) {
          return true;
        }
      }
      return false;
    }
    return (
      JSON.stringify(localStorage).includes(wanted) ||
      holds(await navigator.storage.getDirectory())
    );
  }, text);

test('erasing the account needs its password, and empties both devices', async t => {
  const { page: phone, email } = await product.newUser(t);
  await transcribeLink(phone, VIDEO);
  await untilDone(phone);
  const { page: tablet } = await secondDevice(t, email);
  await button(tablet, /煲湯入門/).click();
  await untilDone(tablet);

  await openTab(phone, 'Account');
  await button(phone, 'Erase account').click();
  await shown(phone, 'You will lose your 19 credits.').waitFor();
  await phone.getByTestId('password').fill('not the password');
  await button(phone, 'Erase for good').click();
  await shown(phone, 'That is not your password.').waitFor();
  assert.ok(await stores(tablet, '煲湯'));
  await phone.getByTestId('password').fill(PASSWORD);
  await button(phone, 'Erase for good').click();
  await button(phone, 'Sign in').waitFor();

  await openTab(tablet, 'Library');
  await button(tablet, /Try a sample/).waitFor();
  for (const page of [phone, tablet]) {
    assert.equal(await stores(page, '煲湯'), false);
    assert.equal(await stores(page, email), false);
  }
});
