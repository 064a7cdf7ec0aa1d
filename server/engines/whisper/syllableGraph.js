import { GROUPS } from './guide/syllables.js';

/** The encoder layers that the syllable head reads, besides the last. */
export const SYLLABLE_LAYERS = [20, 28];
export const SYLLABLE_FRAME_SEC = 0.04;
const BLOCKS = 2;

/** The adapter's syllable head: encoder states to the chances of each frame. */
export function writeSyllableHead(graph, weights, config) {
  const tensor = name => weights.added(`syllables.${name}`);
  const pair = name =>
    ['weight', 'bias'].map(part => graph.constant(tensor(`${name}.${part}`)));
  const [width] = tensor('input.bias').shape;

  const linear = (x, name) =>
    graph.op('Gemm', [x, ...pair(name)], { transB: 1 });
  const gelu = x => graph.contrib('Gelu', [x]);
  const norm = (x, size = width) =>
    graph.op('LayerNormalization', [
      x,
      graph.constant({ data: new Float32Array(size).fill(1) }),
    ]);
  function overTime(x, name, attributes) {
    const batch = graph.indexes(0);
    const channels = graph.op('Unsqueeze', [graph.op('Transpose', [x]), batch]);
    const convolved = graph.op('Conv', [channels, ...pair(name)], attributes);
    return graph.op('Transpose', [graph.op('Squeeze', [convolved, batch])]);
  }

  const states = [...SYLLABLE_LAYERS.map(n => `layer${n}`), 'y'].map(name =>
    norm(graph.input(name, ['frames', config.d_model]), config.d_model),
  );
  let x = gelu(linear(graph.op('Concat', states, { axis: 1 }), 'input'));
  x = overTime(x, 'pool', { strides: [2], pads: [1, 1] });
  for (let n = 0; n < BLOCKS; n++) {
    const mixed = overTime(x, `mix.${n}`, { pads: [3, 3], group: width });
    const hidden = gelu(linear(norm(mixed), `widen.${n}`));
    x = graph.op('Add', [x, linear(hidden, `narrow.${n}`)]);
  }

  const scores = linear(norm(x), 'output');
  let at = 0;
  const chances = GROUPS.map(({ length }) => {
    const range = [at, (at += length), 1].map(index => graph.indexes(index));
    return graph.op('Softmax', [graph.op('Slice', [scores, ...range])]);
  });
  graph.finish({ chances: graph.op('Concat', chances, { axis: 1 }) });
}
