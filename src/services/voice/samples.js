// Free sounds: a voice's preview, and a reading in its example word.
import { VOICE_SAMPLE_RATE } from '../../../core/voices';
import { prepareRequest } from '../../api/http';
import { postSample, previewEndpoint } from '../../api/speech';
import { openSpeechOutput } from '../device/speechOutput';
import { claimSound } from '../sound';
import { samplesOf } from './liveSpeech';

/** It needs a connection and no account. */
export const previewUri = voiceId =>
  prepareRequest({ anonymous: true }).serverUrl + previewEndpoint(voiceId);

/** Resolves when the sample ends, or `lifetime` is aborted, as another sound does. */
export async function playSample(request, lifetime) {
  const { signal } = lifetime;
  const stop = () => lifetime.abort();
  const stopped = new Promise(resolve =>
    signal.addEventListener('abort', resolve),
  );
  const release = claimSound(stop);
  let length = Infinity;
  // Opened at once, since a browser lets sound start only during a press.
  const output = openSpeechOutput(seconds => seconds >= length && stop());
  try {
    const samples = samplesOf(await postSample(request, signal));
    length = samples.length / VOICE_SAMPLE_RATE;
    await output.add(samples);
    await stopped;
  } catch (error) {
    if (!signal.aborted) {
      throw error;
    }
  } finally {
    release();
    await output.close();
  }
}
