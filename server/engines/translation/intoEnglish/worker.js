import { readSpeech, secondsOf } from '../../audio/samples.js';
import { openVoiceActivity } from '../../audio/voiceActivity.js';
import { languageToken } from '../../whisper/languages.js';
import { openModel } from '../../whisper/model.js';
import { search } from '../../whisper/search.js';
import { speechSeconds } from '../../audio/windows.js';
import { discourageEarlyEnd } from './earlyEnd.js';
import { cutPhrases } from './phrases.js';

const WHISPER_CODES = { yue: 'zh', cmn: 'zh' };
const MOST_TOKENS_A_SECOND = 10;
const SPARE_TOKENS = 10;
// Asked to translate Cantonese, Whisper often writes it down instead. A token
// that completes no character is the start of a Chinese one.
const NOT_ENGLISH = /[^\p{sc=Latin}\p{sc=Common}]|^$/u;

export default async function open(options) {
  const { config, tokens, encode, openDecoder } = await openModel(options);
  const startDecoding = await openDecoder();
  const findSpeech = await openVoiceActivity();

  async function translatePhrase({ samples, spans }, language, signal) {
    const { states } = await encode(samples);
    const opening = [
      config.decoder_start_token_id,
      languageToken(config, WHISPER_CODES[language] ?? language),
      config.task_to_id.translate,
      config.no_timestamps_token_id,
    ];
    const tree = discourageEarlyEnd(await startDecoding(states), {
      opening,
      endToken: tokens.end,
      speechSec: speechSeconds(spans, 0, Infinity),
    });
    const steps = await search(tree, {
      opening,
      tokens,
      spans,
      inOrder: false,
      forbidden: NOT_ENGLISH,
      mostTokens:
        SPARE_TOKENS + Math.ceil(MOST_TOKENS_A_SECOND * secondsOf(samples)),
      signal,
    });
    return steps.map(({ text }) => text).join('');
  }

  return {
    // Given several sentences at once, Whisper translates one and drops the rest.
    async translatePhrases({ audioPath, language }, { signal }) {
      const samples = await readSpeech(audioPath);
      const texts = [];
      for (const phrase of cutPhrases(samples, await findSpeech(samples))) {
        texts.push(await translatePhrase(phrase, language, signal));
      }
      return texts;
    },
  };
}
