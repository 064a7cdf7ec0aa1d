import { secondsOf } from '../audio.js';
import { timePieces } from './alignment.js';
import { openModel } from './model.js';
import { search } from './search.js';
import { after } from './tokenTree.js';

export const openWhisper = async options =>
  createRecogniser(await openModel(options), options.model.adapterPath);

export function createRecogniser(
  { config, tokens, encode, openDecoder },
  adapterPath,
) {
  const idOf = code => config.lang_to_id[`<|${code}|>`];
  const decoders = new Map();
  async function decoderFor(task) {
    const path = task === 'transcribe' ? adapterPath : undefined;
    if (!decoders.has(path)) {
      decoders.set(path, await openDecoder(path));
    }
    return decoders.get(path);
  }

  async function recognise({ samples, spans }, { language, task, signal }) {
    const { states, sizes, voiceStates } = await encode(
      samples,
      adapterPath ? undefined : 30,
    );
    const tree = await (await decoderFor(task))(states);
    const audioMask = new Float32Array(states.dims[0]);
    const [scores] = await tree.grow(
      [after(null, config.decoder_start_token_id)],
      audioMask,
    );
    const codes = Object.keys(config.lang_to_id).map(name => name.slice(2, -2));
    let code = codes.reduce((a, b) =>
      scores[idOf(a)] >= scores[idOf(b)] ? a : b,
    );
    if (code === 'zh' || language === 'yue') {
      code = 'yue';
    }
    const token =
      code === 'yue' && !(adapterPath && task === 'transcribe') ? 'zh' : code;
    const steps = await search(tree, {
      opening: [
        config.decoder_start_token_id,
        idOf(token),
        config.task_to_id[task] ?? config.task_to_id.transcribe,
        config.no_timestamps_token_id,
      ],
      audioMask,
      spans,
      inOrder: task === 'transcribe',
      leaning: text =>
        code === 'yue' && /[的是了在們他她這那沒還說看]/.test(text)
          ? -(+process.env.W_LEAN || 0)
          : 0,
      tokens,
      mostTokens: Math.min(440, 10 + 20 * secondsOf(samples)),
      signal,
    });
    return {
      turns: [{ language: code, pieces: timePieces(steps, spans) }],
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
