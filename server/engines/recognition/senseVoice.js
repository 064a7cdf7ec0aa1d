import { join } from 'node:path';
import { SPEECH_RATE } from '../../../core/wav.js';
import { secondsOf } from '../audio/samples.js';
import { turnsOf } from '../whisper/languages.js';
import { openModel } from '../whisper/model.js';
import { OTHER_LANGUAGE } from './catalogue.js';
import { openWhisper } from './whisperRecogniser.js';

const ITS_LANGUAGES = ['yue', 'cmn', 'en', 'ja', 'ko'];
// SenseVoice gives only the start of each token.
const LONGEST_TOKEN_SEC = 0.4;

// Its own tag is often wrong, so the letters that it wrote decide.
function languageOf(text) {
  if (/[\p{sc=Hiragana}\p{sc=Katakana}]/u.test(text)) {
    return 'ja';
  }
  return /\p{sc=Hangul}/u.test(text) ? 'ko' : 'zh';
}

/** One of sherpa-onnx's results as turns. */
export function turnsOfResult({ lang, tokens, timestamps }, durationSec) {
  const pieces = tokens
    .map((text, i) => ({
      text: text.replaceAll('▁', ' '),
      start: timestamps[i],
      end: Math.min(
        timestamps[i + 1] ?? durationSec,
        timestamps[i] + LONGEST_TOKEN_SEC,
      ),
    }))
    .filter(({ text }) => !text.startsWith('<|'));
  return lang === '<|nospeech|>'
    ? []
    : turnsOf(pieces, languageOf(tokens.join('')));
}

/**
 * SenseVoice as a recogniser. It takes any speech for one of its five languages, so `scout`, a
 * small Whisper, listens first when the language is not set.
 */
export async function openSenseVoice({ folder, threads, scout, voiceEncoder }) {
  const { default: sherpa } = await import('sherpa-onnx-node');
  // sherpa-onnx fixes the language when the model is loaded.
  const load = language =>
    new sherpa.OfflineRecognizer({
      featConfig: { sampleRate: SPEECH_RATE, featureDim: 80 },
      modelConfig: {
        // Without inverse text normalisation it writes no punctuation.
        senseVoice: {
          model: join(folder, 'model.int8.onnx'),
          language,
          useInverseTextNormalization: 1,
        },
        tokens: join(folder, 'tokens.txt'),
        numThreads: threads,
        provider: 'cpu',
      },
    });
  const loaded = { auto: load('auto') };
  const ahead = scout && (await openWhisper({ ...scout, threads }));
  // Without CAM++, voices are told apart by the first layers of Whisper.
  const whisper =
    voiceEncoder && (await openModel({ ...voiceEncoder, threads }));

  async function refuseOtherLanguages(window, options) {
    const { turns } = await ahead.recognise(window, {
      ...options,
      onTurns: undefined,
    });
    if (turns.some(({ language }) => !ITS_LANGUAGES.includes(language))) {
      const error = new Error('SenseVoice does not know this language.');
      throw Object.assign(error, { code: OTHER_LANGUAGE });
    }
  }

  async function recognise(window, options) {
    const { samples } = window;
    const language = options.language === 'auto' ? 'auto' : 'yue';
    if (language === 'auto' && ahead) {
      await refuseOtherLanguages(window, options);
    }
    const recogniser = (loaded[language] ??= load(language));
    const stream = recogniser.createStream();
    stream.acceptWaveform({ samples, sampleRate: SPEECH_RATE });
    const result = await recogniser.decodeAsync(stream);
    return {
      turns: turnsOfResult(result, secondsOf(samples)),
      voiceStates: (await whisper?.encodeEarly(samples))?.voiceStates,
    };
  }

  return { recognise };
}
