import { readSpeech } from '../audio/samples.js';
import { inSequence, textOf } from '../words.js';
import { listen, mainLanguage } from './listen.js';
import { writeNumbers } from './numbers.js';

/** A short recording's `{text, words: [{w, start, end}], language}`, with no speakers. */
export async function hearRecording(
  parts,
  { audioPath, language = 'auto', heardLanguages },
  signal,
) {
  const heard = await listen(
    parts,
    { samples: await readSpeech(audioPath) },
    { language, heardLanguages, signal },
  );
  const words = writeNumbers(inSequence(heard.words, 0));
  return {
    text: textOf(words).trim(),
    words: words.map(({ w, start, end }) => ({ w, start, end })),
    language: mainLanguage(words),
  };
}
