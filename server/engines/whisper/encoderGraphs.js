import { INT64 } from '../onnx/graphWriter.js';
import { BLOCK, blockProduct, byteProduct } from '../onnx/quantise.js';
import { mergeCopiedUnits } from './copiedUnits.js';
import { layerNorm, linear, productAfterGelu } from './layers.js';
import { logMel } from './melGraph.js';
import { narrowHeads } from './narrowHeads.js';

const floatProduct = (graph, x, weight) =>
  graph.op('Gemm', [x, graph.constant(weight)], { transB: 1 });

/** Attention in which each frame weighs as much as its count. */
function attention(graph, weights, config, { x, layer, logCounts }) {
  const heads = config.encoder_attention_heads;
  const projection = part => weights.linear(`${layer}.self_attn.${part}_proj`);
  const norm = `${layer}.self_attn_layer_norm`;
  const [[query, queryBias], [key]] = narrowHeads(
    ['q', 'k'].map(projection),
    heads,
    weights.read(`${norm}.weight`).data,
  );
  // The counts travel in each head's spare row: onnxruntime's fast attention takes no bias.
  const scale = (config.d_model / heads) ** -0.5;
  const spare = queryBias.map((_, i) => +!((i + 1) % (query.shape[0] / heads)));
  const normed = layerNorm(graph, weights, x, norm);
  const parts = [
    linear(graph, normed, [
      query,
      queryBias.map((b, i) => b + spare[i] / scale),
    ]),
    graph.op('Add', [
      byteProduct(graph, normed, key),
      graph.op('Mul', [logCounts, graph.constant({ data: spare })]),
    ]),
    linear(graph, normed, projection('v')),
  ];
  const batch = graph.indexes(0);
  const mixed = graph.contrib(
    'MultiHeadAttention',
    parts.map(part => graph.op('Unsqueeze', [part, batch])),
    { num_heads: heads, scale },
  );
  return linear(graph, graph.op('Squeeze', [mixed, batch]), projection('out'));
}

function feedForward(graph, weights, { x, layer, isEarly }) {
  const { distinct, merged } = mergeCopiedUnits(
    ['fc1', 'fc2'].map(name => weights.linear(`${layer}.${name}`)),
    BLOCK,
  );
  const normed = layerNorm(graph, weights, x, `${layer}.final_layer_norm`);
  const hiddenOf = ([[weight, bias]], multiply) =>
    graph.contrib('BiasGelu', [
      multiply(graph, normed, weight),
      graph.constant({ data: bias }),
    ]);
  const hidden = hiddenOf(distinct, byteProduct);
  // Most of the encoder's rounding error would arise here in its first layers.
  const change = isEarly
    ? blockProduct(graph, hidden, ...distinct[1])
    : linear(graph, hidden, distinct[1], productAfterGelu);
  if (!merged) {
    return change;
  }
  // Its summed weights are so large that, among bytes, they would coarsen all the rest.
  const shared = hiddenOf(merged, floatProduct);
  return graph.op('Add', [
    change,
    linear(graph, shared, merged[1], floatProduct),
  ]);
}

/** Samples to `[frames, width]`: their 20 ms frames at `sources`, placed at `positions`. */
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
  const rows = (table, name) =>
    graph.op('Gather', [table, graph.input(name, ['frames'], INT64)]);
  return graph.op('Add', [
    rows(
      graph.op('Transpose', [graph.op('Squeeze', [x, graph.indexes(0)])]),
      'sources',
    ),
    rows(
      graph.constant(weights.read('encoder.embed_positions.weight')),
      'positions',
    ),
  ]);
}

/**
 * Encoder layers `from` to `to`. The first stage takes samples; the last
 * ends with the norm. The states after each layer in `taps` come out too.
 */
export function writeEncoderStage(graph, weights, config, { from, to, taps }) {
  let x =
    from === 0
      ? stem(graph, weights, config)
      : graph.input('x', ['frames', config.d_model]);
  const logCounts = graph.op('Log', [graph.input('counts', ['frames', 1])]);
  const tapped = {};
  for (let n = from; n < to; n++) {
    const layer = `encoder.layers.${n}`;
    const isEarly = n < config.encoder_layers / 8;
    x = graph.op('Add', [
      x,
      attention(graph, weights, config, { x, layer, logCounts }),
    ]);
    x = graph.op('Add', [
      x,
      feedForward(graph, weights, { x, layer, isEarly }),
    ]);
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
