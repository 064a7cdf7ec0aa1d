import { readSpeech, secondsOf } from '../audio/samples.js';
import { listen, mainLanguage } from './listen.js';
import { writeNumbers } from './numbers.js';
import { punctuate } from './punctuation.js';
import { textOf } from '../words.js';

/** A short recording as plain text. `language` is that of the speech, whatever the task. */
export async function hearRecording(
  { recogniser, findSpeech },
  { audioPath, task },
  signal,
) {
  const samples = await readSpeech(audioPath);
  const spans = await findSpeech(samples);
  const audio = { samples, spans, from: 0, to: secondsOf(samples) };
  const { words } = await listen(recogniser, audio, {
    language: 'auto',
    task,
    signal,
  });
  return {
    text: textOf(writeNumbers(punctuate(words, spans))).trim(),
    language: mainLanguage(words),
  };
}
