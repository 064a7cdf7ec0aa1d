import { until } from '../../server/testing/client.js';

export const PASSWORD = 'correct horse battery';

const TABS = ['Home', 'Library', 'Studio', 'Voice', 'Account'];

export const button = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' });

export const field = (page, name) =>
  page.getByRole('textbox', { name, exact: true });

/** Text on the screen in front; the screens beneath it stay in the page. */
export const shown = (page, text) =>
  page
    .getByText(text, { exact: typeof text === 'string' })
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });

export const untilCount = (locator, count) =>
  until(
    async () => (await locator.count()) === count,
    `${count} of ${locator}`,
  );

/** Waits for the device's first copy. */
export const copiedText = page =>
  until(() => page.evaluate(() => navigator.clipboard.readText()), 'a copy');

/** Takes the English name, in either language. */
export const openTab = (page, name) =>
  page
    .getByRole('tablist')
    .last()
    .getByRole('tab')
    .nth(TABS.indexOf(name))
    .click();

/** Signs in through the form, in either language, and ends on Home. `answer` is for a guest's work. */
export async function signIn(page, email, answer) {
  await openTab(page, 'Account');
  await page.getByTestId('email').fill(email);
  await page.getByTestId('password').fill(PASSWORD);
  await page.getByTestId('password').press('Enter');
  if (answer) {
    await page
      .getByRole('dialog')
      .getByRole('button', { name: answer })
      .click();
  }
  await page.getByTestId('password').waitFor({ state: 'detached' });
  await openTab(page, 'Home');
}

export async function transcribeLink(page, link) {
  await openTab(page, 'Home');
  await page.getByTestId('link').fill(link);
  await page.getByTestId('link').press('Enter');
}

export async function swipeAway(page, row) {
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 - 150, y + height / 2, { steps: 8 });
  await page.mouse.up();
}

/** Calls the API as a client would. Resolves to the parsed body. */
export async function callApi(url, endpoint, { token, body } = {}) {
  const response = await fetch(url + endpoint, {
    method: body ? 'POST' : 'GET',
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(body && { 'Content-Type': 'application/json' }),
    },
    body: body && JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${endpoint}: ${await response.text()}`);
  }
  return response.json();
}

export const chargesOf = ({ entries }) =>
  entries
    .filter(({ delta }) => delta < 0)
    .map(({ refKey }) => refKey)
    .reverse();
