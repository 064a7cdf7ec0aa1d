import { BYTES_PER_SAMPLE, SPEECH_RATE } from '../../core/wav.js';
import { until } from '../../server/testing/client.js';
import { startRecording, timerAt } from './media.js';

async function journalBytes() {
  async function bytesIn(folder) {
    let bytes = 0;
    for await (const entry of folder.values()) {
      if (entry.kind === 'directory') {
        bytes += await bytesIn(entry);
      } else if (entry.name.endsWith('.pcm')) {
        bytes += (await entry.getFile()).size;
      }
    }
    return bytes;
  }
  // An append replaces the file, which may then be missing for a moment.
  return bytesIn(await navigator.storage.getDirectory()).catch(error => {
    if (error.name !== 'NotFoundError') {
      throw error;
    }
    return 0;
  });
}

/**
 * Records `seconds`, freezes the input, and lets the disk catch up with all but
 * a second. No more audio comes, so what the app holds back never gets there.
 * Resolves to the timer's reading.
 */
export async function recordAndFreeze(page, seconds) {
  await page.evaluate(() => {
    const { createMediaStreamSource } = AudioContext.prototype;
    AudioContext.prototype.createMediaStreamSource = function (stream) {
      window.freezeInput = () => this.suspend();
      return createMediaStreamSource.call(this, stream);
    };
  });
  await startRecording(page);
  await timerAt(page, seconds);
  await page.evaluate(() => window.freezeInput());
  const shownSec = await timerAt(page, seconds);
  const leastBytes = (shownSec - 1) * SPEECH_RATE * BYTES_PER_SAMPLE;
  await until(
    async () => (await page.evaluate(journalBytes)) >= leastBytes,
    'all but a second to be on disk',
  );
  return shownSec;
}
