import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MAX_AUDIO_SEC } from '../../../core/limits.js';
import {
  minuteOfWindow,
  TRANSLATION_WINDOW_SEC,
} from '../../../core/prices.js';
import { assertOffered } from '../../engines/translation/offers.js';
import { ApiError, assertEngineReady } from '../../plumbing/errors.js';

const WAIT_FOR_MODELS_MS = 45_000;
const LISTEN_TIMEOUT_MS = 5 * 60_000;
const KEEP_SEC = 24 * 60 * 60;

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
 * Resolves to `{original, translated, language}` for one window, charging for its
 * minute. `content` identifies the audio, and `readWav()` gives it.
 */
export async function translateWindow(
  { paid, engines },
  { userId, refKey, target, content, readWav },
) {
  const { translation, recognition } = engines;
  const { watchId, window } = readWindowKey(refKey);
  const request = {
    userId,
    refKey,
    reason: 'translate',
    credits: 1,
    meter: { group: watchId, minute: minuteOfWindow(window) },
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
    await writeFile(audioPath, await readWav());
    const heard = await translation.listen(audioPath, { signal });
    assertOffered(offer, target, heard.language);
    return heard;
  }

  try {
    // Only the speech can say whether the pair is offered, so it is heard before the charge.
    // Listening also starts the engines, which a process without a worker has not.
    const heardFirst =
      (await paid.wouldStart({ ...request, assertReady() {} })) &&
      (await listen(AbortSignal.timeout(LISTEN_TIMEOUT_MS)));
    const { result } = await paid.run(request, async ({ signal }) => {
      const heard = heardFirst || (await listen(signal));
      const translated = await translation.translate(
        { audioPath, heard, target },
        { signal },
      );
      return { original: heard.text, translated, language: heard.language };
    });
    return result;
  } finally {
    await rm(folder, { recursive: true });
  }
}
