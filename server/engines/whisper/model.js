import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { floats, integers, openSession, rowOf } from '../onnx/session.js';
import { FRAME_SEC } from './alignment.js';
import { writeDecoder, writeListener } from './decoderGraphs.js';
import { writeEncoderStage } from './encoderGraphs.js';
import { cachedGraph } from './graphCache.js';
import { thinSilence } from './silence.js';
import { SYLLABLE_LAYERS, writeSyllableHead } from './syllableGraph.js';
import { openTokens } from './tokens.js';
import { TokenTree } from './tokenTree.js';

const SAMPLES_PER_FRAME = 320;
const PADDING_SEC = 0.3;

/** Any Whisper checkpoint in the hub's layout, with its graphs cached beside it. */
export async function openModel({ model, folder, threads }) {
  const json = async name =>
    JSON.parse(await readFile(join(folder, `${name}.json`), 'utf8'));
  const config = {
    ...(await json('config')),
    ...(await json('generation_config')),
  };
  const tokens = openTokens(
    await json('tokenizer'),
    await json('tokenizer_config'),
    config,
  );
  const width = config.d_model;

  async function open(name, write, adapterPath) {
    const path = await cachedGraph(join(folder, 'graphs'), name, {
      recipe: model.revision,
      checkpointPath: join(folder, 'model.safetensors'),
      adapterPath,
      write: (graph, weights) => write(graph, weights, config),
    });
    // Each session's arena would keep its own peak; malloc lets them share one.
    return openSession(path, { threads, enableCpuMemArena: false });
  }

  const stage = (from, to) =>
    open(`encoder-${from}-${to}`, (...source) =>
      writeEncoderStage(...source, { from, to, taps: SYLLABLE_LAYERS }),
    );
  const quarter = config.encoder_layers / 4;
  const early = await stage(0, quarter);
  let late;
  const openLateLayers = () => (late ??= stage(quarter, config.encoder_layers));

  /** The first quarter of the layers, whose states tell voices apart. */
  async function encodeEarly(samples, paddingSec = PADDING_SEC) {
    const heard = Math.ceil(samples.length / SAMPLES_PER_FRAME);
    const all = config.max_source_positions;
    const kept = thinSilence(heard + paddingSec / FRAME_SEC, all);
    const { length } = kept.positions;
    const counts = floats(Float32Array.from(kept.counts), length, 1);
    const padded = new Float32Array(
      (kept.sources.at(-1) + 1) * SAMPLES_PER_FRAME,
    );
    padded.set(samples);
    const { y } = await early.run({
      x: floats(padded, 1, padded.length),
      positions: integers(kept.positions, length),
      sources: integers(kept.sources, length),
      counts,
    });
    return {
      onward: { x: y, counts },
      voiceStates: { data: y.data.subarray(0, heard * width), width },
    };
  }

  /** The states of `samples`. The silence after them is thinned from `paddingSec` on. */
  async function encode(samples, paddingSec) {
    const { onward, voiceStates } = await encodeEarly(samples, paddingSec);
    const layers = await (await openLateLayers()).run(onward);
    return { states: layers.y, layers, voiceStates };
  }

  /** A function from the encoder's `layers` to frames of syllable chances. */
  async function openSyllableHead(adapterPath) {
    const head = await open('syllables', writeSyllableHead, adapterPath);
    return async layers => {
      const { chances } = await head.run(layers);
      return Array.from({ length: chances.dims[0] }, (_, row) =>
        rowOf(chances, row),
      );
    };
  }

  /** A function from encoder states to a TokenTree. */
  async function openDecoder(adapterPath) {
    const variant = adapterPath ? 'adapted' : 'plain';
    const listener = await open(
      `listener-${variant}`,
      writeListener,
      adapterPath,
    );
    const decoder = await open(`decoder-${variant}`, writeDecoder, adapterPath);
    return async states =>
      new TokenTree(decoder, config, await listener.run({ x: states }));
  }

  return {
    config,
    tokens,
    encodeEarly,
    encode,
    openLateLayers,
    openSyllableHead,
    openDecoder,
  };
}
