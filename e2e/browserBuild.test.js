// Hazards that only the browser build has.
import { test } from 'node:test';
import { videoOfLength } from '../server/testing/standIn/index.js';
import {
  button,
  productUnderTest,
  shown,
  transcribeLink,
} from './testing/index.js';
import { mediaFolder, upload } from './testing/media.js';
import { untilDone } from './testing/transcript.js';

const product = productUnderTest();
const media = mediaFolder();

// Runs in a worker, as the database of a closing tab does.
async function openEveryFile() {
  async function open(entry) {
    if (entry.kind === 'directory') {
      return Array.fromAsync(entry.values(), open);
    }
    return entry.createSyncAccessHandle().catch(() => open(entry));
  }
  self.handles = await open(await navigator.storage.getDirectory());
  self.postMessage('open');
}

test('a launch waits for the last tab’s database to let go of its files', async t => {
  const { page, device } = await product.newUser(t);
  const { url } = product.standIn;
  await transcribeLink(page, videoOfLength(30));
  await untilDone(page);
  await page.close();

  const closing = await device.context.newPage();
  await closing.goto(`${url}/icon.svg`);
  await closing.evaluate(async source => {
    const script = new Blob([source], { type: 'text/javascript' });
    window.database = new Worker(URL.createObjectURL(script));
    await new Promise(resolve => (window.database.onmessage = resolve));
  }, `(${openEveryFile})()`);

  const next = await device.context.newPage();
  await next.goto(url);
  await shown(next, /The app is open in another tab/).waitFor();
  await closing.close();
  await button(next, /煲湯入門/).waitFor();
});

test('a file arrives though memory is collected while it is being chosen', async t => {
  const { page } = await product.newUser(t, {
    args: ['--js-flags=--expose-gc'],
  });
  const file = await media.make('talk.wav', '-f lavfi -i sine=d=5:r=16000');
  await page.evaluate(() => {
    const { click } = HTMLElement.prototype;
    HTMLInputElement.prototype.click = function () {
      click.call(this);
      window.gc({ type: 'major', execution: 'async' });
    };
  });
  await upload(page, file);
  await untilDone(page);
});
