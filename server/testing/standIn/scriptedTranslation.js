/**
 * The translation engine's twin. It offers what Whisper alone can do, and names a
 * window by its loudest sample in thousands, so that a test can tell which it was.
 *
 *   faults.speakIn(language = 'yue')    what every window is heard as
 *   faults.failTranslation(times = 1)   fails after the charge, and is refunded
 *   listened                            the path of each window that it was given
 */
import { readFile } from 'node:fs/promises';
import { execa } from 'execa';
import { pcmToFloat, WAV_HEADER_BYTES } from '../../../core/wav.js';
import { WHISPER_OFFER } from '../../engines/translation/offers.js';
import { readSettings } from '../../settings.js';

/** Writes an MP4 whose windows are heard as sentence 1, 2, 3 and so on. */
export async function makeNumberedVideo(file, seconds) {
  const sound = `aevalsrc='sin(2*PI*440*t)*(1+floor(t/10))/32.768':s=16000:d=${seconds}`;
  const picture = `testsrc=s=160x90:r=2:d=${seconds}`;
  await execa(readSettings().ffmpeg, [
    ...[
      '-v',
      'error',
      '-f',
      'lavfi',
      '-i',
      sound,
      '-f',
      'lavfi',
      '-i',
      picture,
    ],
    // Every build of Chromium plays these.
    ...[
      '-c:a',
      'libopus',
      '-c:v',
      'libvpx-vp9',
      '-pix_fmt',
      'yuv420p',
      '-g',
      '4',
      file,
    ],
  ]);
  return file;
}

export function createScriptedTranslation() {
  const listened = [];
  let language = 'yue';
  let failures = 0;

  async function listen(audioPath) {
    listened.push(audioPath);
    const samples = pcmToFloat(
      (await readFile(audioPath)).subarray(WAV_HEADER_BYTES),
    );
    const middle = samples.subarray(samples.length >> 2, samples.length >> 1);
    const peak = middle.reduce((most, sample) => Math.max(most, sample), 0);
    return { text: `你聽唔聽到第 ${Math.round(peak * 32.768)} 句？`, language };
  }

  async function translate({ heard, target }) {
    if (failures-- > 0) {
      throw new Error('The translation was scripted to fail');
    }
    const [number] = /\d+/.exec(heard.text);
    return target === 'en'
      ? `Can you hear sentence ${number}?`
      : `你聽得到第 ${number} 句嗎？`;
  }

  return {
    status: () => ({ ready: true, model: 'scripted', skipped: [] }),
    offer: async () => WHISPER_OFFER,
    listen,
    translate,
    listened,
    faults: {
      speakIn: (spoken = 'yue') => (language = spoken),
      failTranslation: (times = 1) => (failures = times),
    },
    reset() {
      listened.length = 0;
      language = 'yue';
      failures = 0;
    },
  };
}
