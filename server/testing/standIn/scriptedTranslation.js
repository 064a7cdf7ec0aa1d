/**
 * The translation engine's twin. It names a window by its loudest sample in
 * thousands, so that a test can tell which it was.
 *
 *   faults.speakIn(language = 'yue')    what every window is heard as
 *   faults.failTranslation(times = 1)   fails after the charge, and is refunded
 *   faults.holdTranslations(on = true)  they wait
 *   listened                            the path of each window that it was given
 */
import { EventEmitter, once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { execa } from 'execa';
import { timeWords } from '../../../core/captions/words.js';
import {
  pcmToFloat,
  SPEECH_RATE,
  WAV_HEADER_BYTES,
} from '../../../core/wav.js';
import { offerOf } from '../../engines/translation/offers.js';
import { readSettings } from '../../settings.js';

const SENTENCE_SEC = 7;
const TRIAL = {
  intoChinese: 'yue cmn en ja',
  intoEnglish: 'yue cmn en ja',
  fromEnglish: 'zh-Hant zh-Hans en',
};

/** Writes an MP4 whose windows are heard as sentence 1, 2, 3 and so on. */
export async function makeNumberedVideo(file, seconds) {
  // Mixing to mono lowers it by √2.
  const sound = `aevalsrc='sin(2*PI*440*t)*(1+floor(t/10))*sqrt(2)/32.768':c=stereo:s=16000:d=${seconds}`;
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
  let held = false;
  const changes = new EventEmitter().setMaxListeners(0);

  async function listen({ audioPath }) {
    listened.push(audioPath);
    const samples = pcmToFloat(
      (await readFile(audioPath)).subarray(WAV_HEADER_BYTES),
    );
    const opening = samples.subarray(SPEECH_RATE, 2 * SPEECH_RATE);
    const peak = opening.reduce((most, sample) => Math.max(most, sample), 0);
    const text = `你聽唔聽到第 ${Math.round(peak * 32.768)} 句？`;
    return {
      words: timeWords(text, { start: 0, end: SENTENCE_SEC }),
      language,
    };
  }

  async function translate({ texts, target }, { signal }) {
    while (held) {
      await once(changes, 'hold', { signal });
    }
    if (failures-- > 0) {
      throw new Error('The translation was scripted to fail');
    }
    return texts.map(text => {
      const [number] = /\d+/.exec(text);
      return target === 'en'
        ? `Can you hear sentence ${number}?`
        : `你聽得到第 ${number} 句嗎？`;
    });
  }

  function holdTranslations(on = true) {
    held = on;
    changes.emit('hold');
  }

  return {
    status: () => ({ ready: true, model: 'scripted', skipped: [] }),
    offer: async () => offerOf(TRIAL),
    listen,
    translate,
    listened,
    faults: {
      speakIn: (spoken = 'yue') => (language = spoken),
      failTranslation: (times = 1) => (failures = times),
      holdTranslations,
    },
    reset() {
      listened.length = 0;
      language = 'yue';
      failures = 0;
      holdTranslations(false);
    },
  };
}
