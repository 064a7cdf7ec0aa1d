import { execFile } from 'node:child_process';
import { mkdtempSync } from 'node:fs';
import { readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after } from 'node:test';
import { promisify } from 'node:util';
import { OVERLAP_SEC } from '../../core/segmentGrid.js';
import { SPEECH_RATE, parseWav, pcmToFloat } from '../../core/wav.js';
import { userIdOf } from '../../server/features/accounts/accounts.js';
import { readSettings } from '../../server/settings.js';
import { ownedKey } from '../../server/plumbing/storage/files.js';
import { until } from '../../server/testing/client.js';
import { button } from './actions.js';

/** A folder for a test file's media: `at(name)`, and `make(name, 'ffmpeg arguments')`. */
export function mediaFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'media-'));
  after(() => rm(folder, { recursive: true }));
  const at = name => path.join(folder, name);
  return {
    at,
    async make(name, args) {
      await promisify(execFile)(readSettings(process.env).ffmpeg, [
        ...`-v error ${args}`.split(' '),
        at(name),
      ]);
      return at(name);
    },
  };
}

export async function readSamples(file) {
  const bytes = await readFile(file);
  const { dataOffset, dataBytes } = parseWav(bytes);
  return pcmToFloat(bytes.subarray(dataOffset, dataOffset + dataBytes));
}

/** Waits for the last segment of an account's newest paid job, and gives the samples of each. */
export async function heardSegments(standIn, { email, ledger }) {
  const { refKey } = (await ledger()).entries.find(
    ({ reason }) => reason === 'transcribe',
  );
  const userId = await userIdOf(standIn.context.db, email);
  const folder = ownedKey(userId, refKey.split(':')[0]);
  const heard = () =>
    standIn.heard.filter(({ audioPath }) => audioPath.includes(folder));
  await until(() => heard().some(({ last }) => last), 'the last segment');
  return Promise.all(
    heard()
      .sort((a, b) => a.index - b.index)
      .map(({ audioPath }) => readSamples(audioPath)),
  );
}

export const OVERLAP_SAMPLES = OVERLAP_SEC * SPEECH_RATE;

export function withoutOverlaps(segments) {
  const parts = segments.map((samples, index) =>
    samples.subarray(index > 0 ? OVERLAP_SAMPLES : 0),
  );
  const joined = Buffer.concat(
    parts.map(
      part => new Uint8Array(part.buffer, part.byteOffset, part.byteLength),
    ),
  );
  return new Float32Array(joined.buffer, joined.byteOffset, joined.length / 4);
}

export const loudness = samples =>
  Math.sqrt(samples.reduce((sum, x) => sum + x * x, 0) / samples.length);

/** Options for `openDevice`: Chromium loops the WAV file as its microphone. */
export const microphonePlaying = file => ({
  permissions: ['microphone'],
  args: [
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-audio-capture=${file}`,
  ],
});

/** Uploads a file from Home. */
export async function upload(page, file) {
  const source = button(page, /from Files/);
  if (!(await source.isVisible())) {
    await button(page, 'Upload').click();
  }
  const chooser = page.waitForEvent('filechooser');
  await source.click();
  await (await chooser).setFiles(file);
}

export async function startRecording(page) {
  await button(page, 'Record').click();
  await button(page, 'Start recording').click();
  await button(page, 'Stop').waitFor();
}

/** Waits for the timer to reach `seconds`, and resolves to what it shows. */
export async function timerAt(page, seconds) {
  const reading = await page.waitForFunction(
    least => {
      const timer = document.querySelector('[role="timer"]');
      const [minutes, rest] = timer.textContent.split(':').map(Number);
      return minutes * 60 + rest >= least && minutes * 60 + rest;
    },
    seconds,
    { polling: 50 },
  );
  return reading.jsonValue();
}
