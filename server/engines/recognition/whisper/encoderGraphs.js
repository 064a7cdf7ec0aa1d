import {
  blockProduct,
  byteProduct,
  lopsidedByteProduct,
} from '../../onnx/quantise.js';
import { logMel } from './melGraph.js';
import { layerNorm } from './weights.js';

const GELU_DEPTH = 0.17;
const afterGelu = (...args) => lopsidedByteProduct(...args, GELU_DEPTH);

function encoderLayer(graph, weights, config, x, n) {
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
  const mixed = graph.contrib(
    'MultiHeadAttention',
    ['q', 'k', 'v'].map(part =>
      graph.op('Unsqueeze', [
        linear(normed, `self_attn.${part}_proj`),
        graph.indexes(0),
      ]),
    ),
    { num_heads: config.encoder_attention_heads },
  );
  const attended = graph.op('Add', [
    x,
    linear(
      graph.op('Squeeze', [mixed, graph.indexes(0)]),
      'self_attn.out_proj',
    ),
  ]);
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

/** Samples to `[frames, width]`, 50 frames a second. */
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
  const frames = graph.op('Transpose', [
    graph.op('Squeeze', [x, graph.indexes(0)]),
  ]);
  const positions = graph.op('Slice', [
    graph.constant(weights.read('encoder.embed_positions.weight')),
    graph.indexes(0),
    graph.op('Shape', [frames], { end: 1 }),
  ]);
  return graph.op('Add', [frames, positions]);
}

/** Encoder layers `from` to `to`. The first stage takes samples; the last ends with the norm. */
export function writeEncoderStage(graph, weights, config, { from, to }) {
  let x =
    from === 0
      ? stem(graph, weights, config)
      : graph.input('x', ['frames', config.d_model]);
  for (let n = from; n < to; n++) {
    x = encoderLayer(graph, weights, config, x, n);
  }
  const isLast = to === config.encoder_layers;
  graph.finish({
    y: isLast ? layerNorm(graph, weights, x, 'encoder.layer_norm') : x,
  });
}
