import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { chromium } from 'playwright-core';
import { findChromium } from '../../scripts/setUp/findProgram.js';

export const WEB_DIR =
  process.env.WEB_DIR ?? path.join(import.meta.dirname, '../../web/dist');

// Only a fault waits this long. Speed is for the benchmarks to judge.
const PATIENCE_MS = Number(process.env.E2E_PATIENCE_MS ?? 180_000);

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1024, height: 1366 };

/**
 * Chromium with a profile of its own, showing the app at `url`.
 * `relaunch()` closes the page without warning and opens a new one on the same
 * data, so read `device.page` again after it. `faults` lists uncaught errors.
 */
export async function openDevice(
  url,
  { viewport = PHONE, locale = 'en-GB', args = [], ...options } = {},
) {
  const profile = await mkdtemp(path.join(tmpdir(), 'device-'));
  const context = await chromium.launchPersistentContext(profile, {
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic', '--mute-audio', ...args],
    permissions: ['clipboard-read', 'clipboard-write'],
    viewport,
    locale,
    // Or a press could land where a moving button has just been.
    reducedMotion: 'reduce',
    ...options,
  });
  context.setDefaultTimeout(PATIENCE_MS);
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
    async close() {
      await context.close();
      await rm(profile, { recursive: true, force: true, maxRetries: 3 });
    },
  };
  await device.relaunch();
  return device;
}
