import { join } from 'node:path';
import { SPEECH_RATE } from '../../../core/wav.js';
import { secondsOf } from '../audio/samples.js';
import { openModel } from '../whisper/model.js';

// SenseVoice gives only the start of each token.
const LONGEST_TOKEN_SEC = 0.4;

/** One of sherpa-onnx's results as a turn. Its `lang` looks like `<|yue|>`. */
export function turnOfResult({ lang, tokens, timestamps }, durationSec) {
  const code = lang.replace(/[<|>]/g, '');
  const pieces = tokens.map((text, i) => ({
    text: text.replaceAll('▁', ' '),
    start: timestamps[i],
    end: Math.min(
      timestamps[i + 1] ?? durationSec,
      timestamps[i] + LONGEST_TOKEN_SEC,
    ),
  }));
  return {
    language: code === 'zh' ? 'cmn' : code,
    pieces:
      code === 'nospeech'
        ? []
        : pieces.filter(({ text }) => !text.startsWith('<|')),
  };
}

export async function openSenseVoice({ folder, threads, voiceEncoder }) {
  const { default: sherpa } = await import('sherpa-onnx-node');
  const recogniser = new sherpa.OfflineRecognizer({
    featConfig: { sampleRate: SPEECH_RATE, featureDim: 80 },
    modelConfig: {
      // Without inverse text normalisation it writes no punctuation.
      senseVoice: {
        model: join(folder, 'model.int8.onnx'),
        language: 'auto',
        useInverseTextNormalization: 1,
      },
      tokens: join(folder, 'tokens.txt'),
      numThreads: threads,
      provider: 'cpu',
    },
  });

  // Without CAM++, voices are told apart by the first layers of Whisper.
  const whisper =
    voiceEncoder && (await openModel({ ...voiceEncoder, threads }));

  async function recognise({ samples }) {
    const stream = recogniser.createStream();
    stream.acceptWaveform({ samples, sampleRate: SPEECH_RATE });
    const result = await recogniser.decodeAsync(stream);
    return {
      turns: [turnOfResult(result, secondsOf(samples))],
      voiceStates: (await whisper?.encodeEarly(samples))?.voiceStates,
    };
  }

  return { recognise };
}
