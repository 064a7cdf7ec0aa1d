import { fileURLToPath } from 'node:url';
import { distance } from 'fastest-levenshtein';
import { hearRecording } from './hear.js';

// From Common Voice zh-HK (CC0).
const CLIP = fileURLToPath(new URL('./selfCheck.wav', import.meta.url));
const SAID = '有關事情我哋會繼續跟進番';
const MOST_ERRORS = 3;

/** Throws unless the recogniser hears a known clip rightly. This also warms it up. */
export async function checkTranscription(parts) {
  const { text } = await hearRecording(parts, {
    audioPath: CLIP,
    task: 'transcribe',
  });
  if (distance(text.replace(/\p{P}/gu, ''), SAID) > MOST_ERRORS) {
    throw new Error(`it heard "${text}" for "${SAID}"`);
  }
}
