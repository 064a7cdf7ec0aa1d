/**
 * Rewrites the eight residual blocks of Kokoro's waveform generator, which are
 * nine tenths of its cost, to compute the same values with less work:
 * convolutions in blocks (blockTransform.js), and sines from a table.
 */
import { Tensor } from 'onnxruntime-node';
import { blockIndexes, blockTransform } from './blockTransform.js';
import { createGraphEditor, FLOAT, INT32 } from './graphEditor.js';

const NODES = '/decoder/decoder/generator';
const WEIGHTS = 'decoder.decoder.generator';
const DILATIONS = [1, 3, 5];
const STAGES = [
  {
    channels: 256,
    rowsOf: frames => frames * 20,
    blocks: {
      'noise_res.0': 7,
      'resblocks.0': 3,
      'resblocks.1': 7,
      'resblocks.2': 11,
    },
  },
  {
    channels: 128,
    rowsOf: frames => frames * 120 + 1,
    blocks: {
      'noise_res.1': 11,
      'resblocks.3': 3,
      'resblocks.4': 7,
      'resblocks.5': 11,
    },
  },
];
// Steps of the table in one period of sin², and rows that threads share out.
const TABLE_STEPS = 16384;
const TABLE_ROWS = 8;

const TRANSFORMS = Object.fromEntries(
  [3, 7, 11].map(taps => [taps, blockTransform(taps)]),
);
const layoutName = (channels, taps, dilation) =>
  `layout/${channels}/${taps}/${dilation}`;

/** Adds the fast blocks to `graph`, and returns the inputs that they need. */
export function addFastGenerator(graph) {
  const { op, constant, ints, scalar, reshape } = createGraphEditor(graph);
  const inputsOf = output =>
    graph.node.find(node => node.output[0] === `${output}_output_0`).input;
  const stepsPerRadian = TABLE_STEPS / Math.PI;
  const table = constant(
    Float32Array.from(
      { length: TABLE_ROWS * TABLE_STEPS },
      (_, step) => stepsPerRadian * Math.sin(step / stepsPerRadian) ** 2,
    ),
    [TABLE_ROWS, TABLE_STEPS],
  );
  const inputs = {};

  // Instance norm and the style's scale and shift, all times `gain`.
  function normalise(x, { channels, gain, style, averager }) {
    const average = rows => reshape(op('MatMul', [averager, rows]), [-1]);
    const half = index =>
      op('Gather', [
        reshape(style, [2, channels]),
        constant(Int32Array.of(index), []),
      ]);
    const mean = average(x);
    const variance = op('Sub', [
      average(op('Mul', [x, x])),
      op('Mul', [mean, mean]),
    ]);
    return op('BatchNormalization', [
      x,
      op('Mul', [op('Add', [half(0), scalar(1)]), gain]),
      op('Mul', [half(1), gain]),
      mean,
      op('Relu', [variance]),
    ]);
  }

  // x + sin²x, in steps of the table. ONNX Runtime's Sin runs on one thread.
  function snake(steps, channels) {
    const index = op('BitwiseAnd', [
      op('Cast', [reshape(steps, [TABLE_ROWS, -1])], { to: INT32 }),
      constant(Int32Array.of(TABLE_STEPS - 1), []),
    ]);
    const ripple = op('GatherElements', [table, index], { axis: 1 });
    return op('Add', [steps, reshape(ripple, [-1, channels])]);
  }

  // `x` is [time, channels] and `kernel` is [taps, in, out].
  function convolve(x, kernel, { channels, taps, dilation }) {
    const { size, hop, count, ...matrices } = TRANSFORMS[taps];
    const times = (name, rows, columns, value) =>
      op('MatMul', [
        constant(matrices[name], [rows, columns]),
        reshape(value, [columns, -1]),
      ]);
    const layout = layoutName(channels, taps, dilation);
    inputs[`${layout}/split`] = inputs[`${layout}/join`] = INT32;

    const zeros = constant(new Float32Array(channels), [1, channels]);
    const padded = op('Concat', [x, zeros], { axis: 0 });
    const blocks = op('Gather', [padded, `${layout}/split`]);
    const products = op('MatMul', [
      reshape(times('input', count, size, blocks), [count, -1, channels]),
      // Constant, so worked out once as the model loads.
      op('Einsum', [constant(matrices.kernel, [count, taps]), kernel], {
        equation: 'pt,tio->pio',
      }),
    ]);
    const rows = reshape(times('output', hop, count, products), [-1, channels]);
    return op('Gather', [rows, `${layout}/join`]);
  }

  function addBlock(block, taps, channels) {
    const [, input] = inputsOf(`${NODES}/${block}/Add_2`);
    let stream = op('Transpose', [reshape(input, [channels, -1])]);
    const rows = op('Shape', [input], { start: 2 });
    const averager = op('Expand', [
      op('Reciprocal', [op('Cast', [rows], { to: FLOAT })]),
      op('Concat', [ints([1]), rows], { axis: 0 }),
    ]);

    function layer(x, name, dilation) {
      const alpha = reshape(`${WEIGHTS}.${block}.alpha${name}`, [-1]);
      const gain = op('Mul', [alpha, scalar(stepsPerRadian)]);
      const style = `${NODES}/${block}/adain${name}/fc/Gemm_output_0`;
      const [, weights] = inputsOf(`${NODES}/${block}/convs${name}/Conv`);
      const kernel = op('Div', [
        op('Transpose', [weights], { perm: [2, 1, 0] }),
        reshape(gain, [-1, 1]),
      ]);
      const steps = normalise(x, { channels, gain, style, averager });
      return convolve(snake(steps, channels), kernel, {
        channels,
        taps,
        dilation,
      });
    }

    DILATIONS.forEach((dilation, index) => {
      const inner = layer(stream, `1.${index}`, dilation);
      stream = op('Add', [stream, layer(inner, `2.${index}`, 1)]);
    });
    // A norm cancels any bias before it, so only those on the way out count.
    const bias = op(
      'Sum',
      DILATIONS.map((_, index) => `${WEIGHTS}.${block}.convs2.${index}.bias`),
    );
    op(
      'Add',
      [op('Transpose', [stream]), reshape(bias, [1, -1, 1])],
      {},
      `${NODES}/${block}/Add_8_output_0`,
    );
  }

  for (const { channels, blocks } of STAGES) {
    for (const [block, taps] of Object.entries(blocks)) {
      addBlock(block, taps, channels);
    }
  }
  return inputs;
}

/** Values for the inputs of `addFastGenerator`, for a sound of that length. */
export function blockLayouts(frames) {
  const feeds = {};
  for (const { channels, rowsOf } of STAGES) {
    for (const [taps, transform] of Object.entries(TRANSFORMS)) {
      for (const dilation of DILATIONS) {
        const { split, join } = blockIndexes(
          transform,
          dilation,
          rowsOf(frames),
        );
        const layout = layoutName(channels, taps, dilation);
        feeds[`${layout}/split`] = new Tensor(split);
        feeds[`${layout}/join`] = new Tensor(join);
      }
    }
  }
  return feeds;
}
