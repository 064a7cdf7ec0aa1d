import { join } from 'node:path';
import { SPEECH_RATE } from '../../../core/wav.js';
import { secondsOf } from '../audio/samples.js';
import { turnsOf } from '../whisper/languages.js';
import { openModel } from '../whisper/model.js';
import { after } from '../whisper/tokenTree.js';
import { OTHER_LANGUAGE } from './catalogue.js';

const ITS_LANGUAGES = ['yue', 'zh', 'en', 'ja', 'ko'];
// The scout takes a few words of Cantonese for another language now and then.
const SURE = 0.9;
const TELLING_SEC = 3.5;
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

/** A function from samples to whether Whisper is sure that their language is none of `known`. */
export async function openScout(options, known = ITS_LANGUAGES) {
  const { config, encode, openDecoder } = await openModel(options);
  const treeFor = await openDecoder();
  return async samples => {
    if (secondsOf(samples) < TELLING_SEC) {
      return false;
    }
    const tree = await treeFor((await encode(samples)).states);
    const [scores] = await tree.grow([
      after(null, config.decoder_start_token_id),
    ]);
    let [other, all] = [0, 0];
    for (const [name, token] of Object.entries(config.lang_to_id)) {
      const chance = Math.exp(scores[token]);
      all += chance;
      other += known.includes(name.slice(2, -2)) ? 0 : chance;
    }
    return other / all > SURE;
  };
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
  const isOtherLanguage = scout && (await openScout({ ...scout, threads }));
  // Without CAM++, voices are told apart by the first layers of Whisper.
  const whisper =
    voiceEncoder && (await openModel({ ...voiceEncoder, threads }));

  async function recognise({ samples }, options) {
    const language = options.language === 'auto' ? 'auto' : 'yue';
    if (language === 'auto' && (await isOtherLanguage?.(samples))) {
      const error = new Error('SenseVoice does not know this language.');
      throw Object.assign(error, { code: OTHER_LANGUAGE });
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
