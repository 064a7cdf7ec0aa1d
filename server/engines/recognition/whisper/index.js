import { secondsOf } from '../audio.js';
import { timePieces } from './alignment.js';
import {
  detectLanguage,
  languageToken,
  strayLetters,
  turnsOf,
} from './languages.js';
import { openModel } from './model.js';
import { search } from './search.js';
import { after } from './tokenTree.js';

// Stock Whisper knows only full windows, and drops text from shorter ones.
const FULL_WINDOW_SEC = 30;
const MOST_TOKENS_A_SECOND = 20;

export const openWhisper = async options =>
  createRecogniser(await openModel(options), options.model.adapterPath);

/** Whisper as a recogniser. The adapter, if there is one, serves the `transcribe` task. */
export function createRecogniser(
  { config, tokens, encode, openDecoder },
  adapterPath,
) {
  const adapterFor = task => (task === 'transcribe' ? adapterPath : undefined);
  const decoders = new Map();
  let latest;

  async function decoderFor(task) {
    const path = adapterFor(task);
    if (!decoders.has(path)) {
      decoders.set(path, await openDecoder(path));
    }
    return decoders.get(path);
  }

  // Translation asks for two texts of the same audio, one after the other.
  async function encodeOnce(samples) {
    const bytes = Buffer.from(
      samples.buffer,
      samples.byteOffset,
      samples.byteLength,
    );
    if (!latest?.bytes.equals(bytes)) {
      latest = {
        bytes,
        ...(await encode(samples, adapterPath ? undefined : FULL_WINDOW_SEC)),
      };
    }
    return latest;
  }

  async function recognise({ samples, spans }, { language, task, signal }) {
    const { states, voiceStates } = await encodeOnce(samples);
    const tree = await (await decoderFor(task))(states);
    const start = config.decoder_start_token_id;
    const [scores] = await tree.grow([after(null, start)]);
    const detected = detectLanguage(config, scores, language);
    const translates = task === 'translate';
    const opening = [
      start,
      languageToken(
        config,
        detected === 'zh' && adapterFor(task) ? 'yue' : detected,
      ),
      config.task_to_id[translates ? 'translate' : 'transcribe'],
      config.no_timestamps_token_id,
    ];
    const steps = await search(tree, {
      opening,
      tokens,
      spans,
      inOrder: !translates,
      forbidden: strayLetters(translates, detected),
      mostTokens: Math.min(
        config.max_target_positions - opening.length,
        Math.ceil(MOST_TOKENS_A_SECOND * (secondsOf(samples) + 0.5)),
      ),
      signal,
    });
    const pieces = timePieces(steps, spans);
    const spoken = detected === 'zh' ? 'yue' : detected;
    return {
      turns: translates
        ? [{ language: spoken, pieces }]
        : turnsOf(pieces, detected),
      voiceStates,
    };
  }

  return {
    recognise,
    async prepare(task) {
      await decoderFor(task);
    },
  };
}
