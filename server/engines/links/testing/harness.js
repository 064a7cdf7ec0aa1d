import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after } from 'node:test';
import { execa } from 'execa';
import pino from 'pino';
import { readSettings } from '../../../settings.js';
import { createLinkSource } from '../index.js';
import { startLoopbackPlatform } from './loopbackPlatform.js';

/** A loopback platform and link sources on it, which last for one test file. */
export async function startLinkHarness() {
  const folder = await mkdtemp(join(tmpdir(), 'links-'));
  const platform = await startLoopbackPlatform();
  const settings = {
    ...readSettings(),
    dataDir: folder,
    ytDlp: platform.ytDlp,
  };
  after(async () => {
    await platform.close();
    await rm(folder, { recursive: true });
  });

  /** Makes a file from ffmpeg's generators, such as `sine=d=5`. */
  async function makeMedia(name, generators, outputArgs = []) {
    const file = join(folder, name);
    const inputs = generators.flatMap(generator => [
      '-f',
      'lavfi',
      '-i',
      generator,
    ]);
    await execa(settings.ffmpeg, [
      '-v',
      'error',
      ...inputs,
      ...outputArgs,
      file,
    ]);
    return file;
  }

  // Every direct request lands on the loopback platform, whatever host it names.
  const toLoopback = (url, options) =>
    fetch(platform.origin + new URL(url).pathname, options);

  const newSource = ({ fetchPlatform = toLoopback, ...more } = {}) =>
    createLinkSource({ ...settings, ...more }, pino({ enabled: false }), {
      fetchPlatform,
    });

  return { folder, platform, makeMedia, newSource };
}
