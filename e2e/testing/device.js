import path from 'node:path';
import { chromium } from 'playwright-core';
import { findChromium } from '../../scripts/setUp/findProgram.js';

export const WEB_DIR =
  process.env.WEB_DIR ?? path.join(import.meta.dirname, '../../web/dist');

// Only a fault waits this long. Speed is for the benchmarks to judge.
const PATIENCE_MS = Number(process.env.E2E_PATIENCE_MS ?? 180_000);

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1024, height: 1366 };

const browsers = new Map();
let holders = 0;

const launching = args => ({
  executablePath: findChromium(),
  args: ['--disable-gpu', '--disable-quic', '--mute-audio', ...args],
});

// Starting Chromium costs more than most tests, so devices share one where they can.
function browserWith(args) {
  const key = args.join(' ');
  if (!browsers.has(key)) {
    browsers.set(key, chromium.launch(launching(args)));
  }
  return browsers.get(key);
}

/** Keeps the browsers open until the function that it returns is called. */
export function holdBrowsers() {
  holders += 1;
  return async () => {
    if (--holders === 0) {
      const open = [...browsers.values()];
      browsers.clear();
      await Promise.all(open.map(async browser => (await browser).close()));
    }
  };
}

/** What a sign-in leaves on the device. */
const signedInAt = (origin, { user, token }) => ({
  cookies: [],
  origins: [
    {
      origin,
      localStorage: [
        { name: 'user', value: JSON.stringify(user) },
        { name: 'token', value: token },
      ],
    },
  ],
});

/**
 * A device with storage of its own, showing the app at `url`; with a `session`
 * from sign-up, it is already signed in. A shared browser keeps files in memory,
 * where SQLite is much slower, so benchmarks ask for one `onDisk`.
 * `relaunch()` closes the page without warning and opens a new one on the same
 * data, so read `device.page` again after it. `faults` lists uncaught errors.
 */
export async function openDevice(
  url,
  {
    viewport = PHONE,
    locale = 'en-GB',
    args = [],
    session,
    onDisk = false,
    ...options
  } = {},
) {
  const release = holdBrowsers();
  const settings = {
    permissions: ['clipboard-read', 'clipboard-write'],
    viewport,
    locale,
    // Or a press could land where a moving button has just been.
    reducedMotion: 'reduce',
    ...options,
  };
  const context = await (onDisk
    ? chromium.launchPersistentContext('', { ...launching(args), ...settings })
    : (await browserWith(args)).newContext(settings));
  if (session) {
    await context.setStorageState(signedInAt(url, session));
  }
  context.setDefaultTimeout(PATIENCE_MS);
  let closing = null;
  const device = {
    context,
    faults: [],
    async relaunch() {
      await device.page?.close();
      device.page = await context.newPage();
      device.page.on('pageerror', error => device.faults.push(error.stack));
      await device.page.goto(url);
      await device.page.getByRole('tablist').waitFor();
      return device.page;
    },
    close: () => (closing ??= context.close().then(release)),
  };
  await device.relaunch();
  return device;
}
