import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { oneRow } from '../../../core/captions/words.js';
import { MAX_AUDIO_SEC } from '../../../core/limits.js';
import {
  minuteOfWindow,
  TRANSLATION_WINDOW_SEC,
} from '../../../core/prices.js';
import { BYTES_PER_SAMPLE, encodeWav, SPEECH_RATE } from '../../../core/wav.js';
import { assertOffered } from '../../engines/translation/offers.js';
import { ownSentences } from '../../engines/translation/sentences.js';
import { ApiError, assertEngineReady } from '../../plumbing/errors.js';

const WAIT_FOR_MODELS_MS = 45_000;
const LISTEN_TIMEOUT_MS = 5 * 60_000;
const KEEP_SEC = 24 * 60 * 60;

const joined = texts => oneRow(texts.join('\n'));

export function readWindowKey(refKey) {
  const [watchId, window] = refKey.split(':');
  if (window * TRANSLATION_WINDOW_SEC >= MAX_AUDIO_SEC) {
    throw new ApiError(422, 'bad_segment', 'That window lies past 3 hours.');
  }
  return { watchId, window: Number(window) };
}

/** What the engine offers, or null if its models are still arriving after `waitMs`. */
export async function offerWithin(translation, waitMs) {
  const patience = AbortSignal.timeout(waitMs);
  try {
    return await translation.offer(patience);
  } catch (error) {
    if (patience.aborted) {
      return null;
    }
    assertEngineReady('translation', translation.status());
    throw error;
  }
}

/**
 * Resolves to `{original, translated, language, sentences, nextSkipSec}` for one window. It is
 * charged with the window `ahead` before it. `content` identifies the audio, and `readPcm()` gives it.
 */
export async function translateWindow(
  { paid, engines },
  {
    userId,
    refKey,
    target,
    skipSec = 0,
    ahead = 0,
    content,
    readPcm,
    rationed,
  },
) {
  const { translation, recognition } = engines;
  const { watchId, window } = readWindowKey(refKey);
  const watch = `${userId} ${watchId}`;
  const request = {
    userId,
    refKey,
    reason: 'translate',
    credits: 1,
    meter: {
      group: watchId,
      minute: minuteOfWindow(Math.max(0, window - ahead)),
    },
    content: [target, content],
    keepSec: KEEP_SEC,
    assertReady: () => assertEngineReady('recognition', recognition.status()),
  };
  const folder = await mkdtemp(join(tmpdir(), 'window-'));
  const audioPath = join(folder, 'audio.wav');

  async function listen(signal) {
    const offer = await offerWithin(translation, WAIT_FOR_MODELS_MS);
    assertEngineReady('translation', {
      ready: Boolean(offer),
      problem: 'its models are being fetched',
    });
    assertOffered(offer, target);
    const pcm = (await readPcm()).subarray(
      Math.round(skipSec * SPEECH_RATE) * BYTES_PER_SAMPLE,
    );
    await writeFile(audioPath, encodeWav(pcm));
    const { words, language } =
      pcm.length > 0
        ? await translation.listen({ audioPath, watch }, { signal })
        : { words: [] };
    const heard = ownSentences(words, skipSec);
    assertOffered(offer, target, heard.sentences.length > 0 && language);
    return { ...heard, language };
  }

  try {
    // Only the speech can say whether the pair is offered, so it is heard before the charge.
    // Listening also starts the engines, which a process without a worker has not.
    const heardFirst =
      (await paid.wouldStart({ ...request, assertReady() {} })) &&
      (await rationed(() => listen(AbortSignal.timeout(LISTEN_TIMEOUT_MS))));
    const { result } = await paid.run(request, async ({ signal }) => {
      const { sentences, language, nextSkipSec } =
        heardFirst || (await listen(signal));
      const texts = sentences.map(({ original }) => original);
      const translations = await translation.translate(
        {
          texts,
          from: language,
          target,
          watch,
          window,
        },
        { signal },
      );
      return {
        original: joined(texts),
        translated: joined(translations),
        language,
        sentences: sentences.map((sentence, at) => ({
          ...sentence,
          translated: translations[at],
        })),
        nextSkipSec,
      };
    });
    // Release 0.1.0 stored a window as one text.
    const { original, translated } = result;
    return {
      sentences: [
        { start: 0, end: TRANSLATION_WINDOW_SEC, original, translated },
      ],
      ...result,
    };
  } finally {
    await rm(folder, { recursive: true });
  }
}
