import { secondsOf } from '../audio/samples.js';
import { createGuides } from '../whisper/guide/index.js';
import { openWordList } from '../whisper/guide/wordList.js';
import { timePieces } from '../whisper/alignment.js';
import {
  detectLanguage,
  languageToken,
  STRAY_LETTERS,
  turnsOf,
} from '../whisper/languages.js';
import { openModel } from '../whisper/model.js';
import { search } from '../whisper/search.js';
import { SYLLABLE_FRAME_SEC } from '../whisper/syllableGraph.js';
import { after } from '../whisper/tokenTree.js';

const MOST_TOKENS_A_SECOND = 20;
const SPARE_SEC = 0.5;

/** Whisper as a recogniser. The adapter, if there is one, serves the `transcribe` task. */
export async function openWhisper(options) {
  const { config, tokens, encode, openSyllableHead, openDecoder } =
    await openModel(options);
  const { adapterPath } = options.model;
  const hearSyllables = adapterPath && (await openSyllableHead(adapterPath));
  const guideFor = adapterPath && createGuides(await openWordList());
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
      latest = { bytes, ...(await encode(samples)) };
    }
    return latest;
  }

  async function recognise({ samples, spans }, { language, task, signal }) {
    const { states, layers, voiceStates } = await encodeOnce(samples);
    const frames = (adapterFor(task) ? await hearSyllables(layers) : []).slice(
      0,
      (secondsOf(samples) + SPARE_SEC) / SYLLABLE_FRAME_SEC,
    );
    const tree = await (await decoderFor(task))(states);
    const start = config.decoder_start_token_id;
    const [scores] = await tree.grow([after(null, start)]);
    const detected = detectLanguage(config, scores, language, frames);
    const isAdapted = detected === 'zh' && adapterFor(task);
    const opening = [
      start,
      languageToken(config, isAdapted ? 'yue' : detected),
      config.task_to_id.transcribe,
      config.no_timestamps_token_id,
    ];
    const steps = await search(tree, {
      opening,
      tokens,
      spans,
      inOrder: true,
      guide: isAdapted ? guideFor(frames) : undefined,
      forbidden: detected === 'zh' ? STRAY_LETTERS : undefined,
      mostTokens: Math.min(
        config.max_target_positions - opening.length,
        Math.ceil(MOST_TOKENS_A_SECOND * (secondsOf(samples) + SPARE_SEC)),
      ),
      signal,
    });
    return { turns: turnsOf(timePieces(steps, spans), detected), voiceStates };
  }

  return {
    recognise,
    async prepare(task) {
      await decoderFor(task);
    },
  };
}
