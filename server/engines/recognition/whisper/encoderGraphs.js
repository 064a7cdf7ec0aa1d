import { INT64 } from '../../onnx/graphWriter.js';
import {
  blockProduct,
  byteProduct,
  lopsidedByteProduct,
} from '../../onnx/quantise.js';
import { logMel } from './melGraph.js';
import { layerNorm } from './weights.js';

const GELU_DEPTH = 0.17;
const afterGelu = (...args) => lopsidedByteProduct(...args, GELU_DEPTH);

function encoderLayer(graph, weights, config, x, n, attend) {
  const layer = `encoder.layers.${n}`;
  // The product, and the bias that is still to be added.
  function product(input, name, multiply = byteProduct) {
    const [weight, bias] = weights.linear(`${layer}.${name}`);
    return [multiply(graph, input, weight), graph.constant({ data: bias })];
  }
  const linear = (...args) => graph.op('Add', product(...args));
  const norm = (input, name) =>
    layerNorm(graph, weights, input, `${layer}.${name}`);

  const normed = norm(x, 'self_attn_layer_norm');
  const mixed = attend(
    ['q', 'k', 'v'].map(part => linear(normed, `self_attn.${part}_proj`)),
  );
  const attended = graph.op('Add', [x, linear(mixed, 'self_attn.out_proj')]);
  const hidden = graph.contrib(
    'BiasGelu',
    product(norm(attended, 'final_layer_norm'), 'fc1'),
  );
  // Most of the encoder's rounding error would arise here in its first layers.
  const change =
    n < config.encoder_layers / 8
      ? blockProduct(graph, hidden, ...weights.linear(`${layer}.fc2`))
      : linear(hidden, 'fc2', afterGelu);
  return graph.op('Add', [attended, change]);
}

/** Attention in which each frame weighs as much as its count. */
function countedAttention(graph, config) {
  const reshape = (x, ...shape) =>
    graph.op('Reshape', [x, graph.indexes(...shape)]);
  const logCounts = graph.op('Log', [graph.input('counts', ['frames'])]);
  const bias = graph.op('Expand', [
    logCounts,
    graph.op('Shape', [reshape(logCounts, 1, 1, -1, 1)]),
  ]);
  return function attend(queriesKeysValues) {
    const batches = queriesKeysValues.map(x =>
      reshape(x, 1, -1, config.d_model),
    );
    const mixed = graph.contrib(
      'MultiHeadAttention',
      [...batches, '', '', bias],
      { num_heads: config.encoder_attention_heads },
    );
    return reshape(mixed, -1, config.d_model);
  };
}

/** Samples to `[frames, width]`. `positions` picks among their 20 ms frames. */
function stem(graph, weights, config) {
  const samples = graph.input('x', [1, 'samples']);
  let x = logMel(graph, samples, config.num_mel_bins);
  for (const n of [1, 2]) {
    const convolved = graph.op(
      'Conv',
      [x, ...weights.constants(graph, `encoder.conv${n}`)],
      { pads: [1, 1], strides: [n] },
    );
    x = graph.contrib('Gelu', [convolved]);
  }
  const frames = graph.op('Add', [
    graph.op('Transpose', [graph.op('Squeeze', [x, graph.indexes(0)])]),
    graph.constant(weights.read('encoder.embed_positions.weight')),
  ]);
  const positions = graph.input('positions', ['frames'], INT64);
  return graph.op('Gather', [frames, positions]);
}

/**
 * Encoder layers `from` to `to`. The first stage takes 30 s of samples; the last
 * ends with the norm. The states after each layer in `taps` come out too.
 */
export function writeEncoderStage(graph, weights, config, { from, to, taps }) {
  let x =
    from === 0
      ? stem(graph, weights, config)
      : graph.input('x', ['frames', config.d_model]);
  const attend = countedAttention(graph, config);
  const tapped = {};
  for (let n = from; n < to; n++) {
    x = encoderLayer(graph, weights, config, x, n, attend);
    if (taps.includes(n + 1)) {
      tapped[`layer${n + 1}`] = x;
    }
  }
  const isLast = to === config.encoder_layers;
  graph.finish({
    ...tapped,
    y: isLast ? layerNorm(graph, weights, x, 'encoder.layer_norm') : x,
  });
}
