import { FLOAT, INT64 } from '../onnx/graphWriter.js';
import { byteProduct } from '../onnx/quantise.js';
import { layerNorm, linear, productAfterGelu } from './layers.js';

/** `k0, v0, k1, …`: one name for each layer's keys and values. */
export const cacheNames = config =>
  Array.from({ length: config.decoder_layers }, (_, n) => [
    `k${n}`,
    `v${n}`,
  ]).flat();

const headSize = config => config.d_model / config.decoder_attention_heads;

// `[rows, width]` to `[heads, rows, headSize]`.
const splitHeads = (graph, config, x) =>
  graph.op(
    'Transpose',
    [graph.op('Reshape', [x, graph.indexes(0, -1, headSize(config))])],
    { perm: [1, 0, 2] },
  );

/** Encoder states to the keys and values that the decoder listens to. */
export function writeListener(graph, weights, config) {
  const states = graph.input('x', ['frames', config.d_model]);
  const outputs = cacheNames(config).map(name => {
    const layer = `decoder.layers.${name.slice(1)}.encoder_attn.${name[0]}_proj`;
    const projected = linear(graph, states, weights.linear(layer));
    return [`audio_${name}`, splitHeads(graph, config, projected)];
  });
  graph.finish(Object.fromEntries(outputs));
}

function embed(graph, weights) {
  const rows = (input, table) => {
    const picked = graph.op('Gather', [
      graph.constant(weights.stored(`decoder.${table}.weight`)),
      graph.input(input, ['new'], INT64),
    ]);
    return graph.op('Cast', [picked], { to: FLOAT });
  };
  return graph.op('Add', [
    rows('tokens', 'embed_tokens'),
    rows('positions', 'embed_positions'),
  ]);
}

/**
 * One step for any number of new tokens. `mask` says which cached and new
 * tokens each may see, so rival hypotheses share one cache and one pass over
 * the weights. Only the rows in `wanted` get scores.
 */
export function writeDecoder(graph, weights, config) {
  const mask = graph.input('mask', ['new', 'all']);

  const audioShape = [
    config.decoder_attention_heads,
    'frames',
    headSize(config),
  ];
  const project = (x, name, multiply) =>
    linear(graph, x, weights.linear(name), multiply);
  const norm = (x, name) => layerNorm(graph, weights, x, name);

  function attend(name, query, [keys, values], bias) {
    const scores = graph.contrib(
      'FusedMatMul',
      [splitHeads(graph, config, project(query, `${name}.q_proj`)), keys],
      { transB: 1, alpha: headSize(config) ** -0.5 },
    );
    const shares = graph.op('Softmax', [
      bias ? graph.op('Add', [scores, bias]) : scores,
    ]);
    const mixed = graph.op(
      'Transpose',
      [graph.op('MatMul', [shares, values])],
      {
        perm: [1, 0, 2],
      },
    );
    const joined = graph.op('Reshape', [mixed, graph.indexes(0, -1)]);
    return { shares, change: project(joined, `${name}.out_proj`) };
  }

  const outputs = {};
  const alignment = [];
  let x = embed(graph, weights);
  for (let n = 0; n < config.decoder_layers; n++) {
    const layer = `decoder.layers.${n}`;
    const normed = norm(x, `${layer}.self_attn_layer_norm`);
    const text = ['k', 'v'].map(part => {
      const past = graph.input(`past_${part}${n}`, ['past', config.d_model]);
      const fresh = project(normed, `${layer}.self_attn.${part}_proj`);
      outputs[`new_${part}${n}`] = fresh;
      return splitHeads(
        graph,
        config,
        graph.op('Concat', [past, fresh], { axis: 0 }),
      );
    });
    x = graph.op('Add', [
      x,
      attend(`${layer}.self_attn`, normed, text, mask).change,
    ]);

    const { shares, change } = attend(
      `${layer}.encoder_attn`,
      norm(x, `${layer}.encoder_attn_layer_norm`),
      ['k', 'v'].map(part => graph.input(`audio_${part}${n}`, audioShape)),
    );
    x = graph.op('Add', [x, change]);
    const aligned = config.alignment_heads.filter(([at]) => at === n);
    if (aligned.length) {
      const chosen = graph.indexes(...aligned.map(([, head]) => head));
      alignment.push(graph.op('Gather', [shares, chosen]));
    }

    const hidden = project(
      norm(x, `${layer}.final_layer_norm`),
      `${layer}.fc1`,
    );
    x = graph.op('Add', [
      x,
      project(
        graph.contrib('Gelu', [hidden]),
        `${layer}.fc2`,
        productAfterGelu,
      ),
    ]);
  }

  const wanted = graph.op('Gather', [
    x,
    graph.input('wanted', ['rows'], INT64),
  ]);
  const logits = byteProduct(
    graph,
    norm(wanted, 'decoder.layer_norm'),
    weights.stored('decoder.embed_tokens.weight'),
  );
  graph.finish({
    ...outputs,
    scores: graph.op('LogSoftmax', [logits]),
    attention: graph.op('Concat', alignment, { axis: 0 }),
  });
}
