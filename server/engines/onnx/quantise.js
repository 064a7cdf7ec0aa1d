import { UINT8 } from './graphWriter.js';
import { toFloats } from './safetensors.js';

export const BLOCK = 128;
const TINY = 1e-8;

const nearest = value => Math.floor(value + 0.5);

/**
 * Signed bytes, transposed, with a scale for each output.
 *
 * AVX2 adds each pair of neighbouring byte products in 16 bits, which overflows
 * when the two weights sum past 128. Scaling for the largest such sum, and not
 * halving every weight, is as safe and about a third more exact.
 */
function quantiseRows({ data, shape: [rows, columns] }) {
  const bytes = new Int8Array(data.length);
  const scales = new Float32Array(rows);
  const sums = new Float32Array(rows);
  for (let row = 0; row < rows; row++) {
    const values = toFloats(data.subarray(row * columns, (row + 1) * columns));
    let largest = TINY;
    for (let i = 0; i < columns; i += 2) {
      const a = values[i];
      const b = values[i + 1];
      largest = Math.max(largest, Math.abs(a), Math.abs(b), Math.abs(a + b));
    }
    const inverse = 127 / largest;
    let sum = 0;
    for (let i = 0; i < columns; i++) {
      const byte = nearest(values[i] * inverse);
      bytes[i * rows + row] = byte;
      sum += byte;
    }
    scales[row] = 1 / inverse;
    sums[row] = sum / inverse;
  }
  return { bytes, scales, sums };
}

const rowMax = (graph, x) =>
  graph.op('ReduceMax', [x], { axes: [1], keepdims: 0 });

const asColumn = (graph, x) => graph.op('Unsqueeze', [x, graph.indexes(1)]);

function multiplyBytes(graph, weight, { bytes, scales }, inputs, zero) {
  return graph.contrib('MatMulIntegerToFloat', [
    graph.op('QuantizeLinear', inputs, { axis: 0 }),
    graph.constant({ data: bytes, shape: weight.shape.toReversed() }),
    graph.scalar(1),
    graph.constant({ data: scales }),
    ...(zero ? [zero] : []),
  ]);
}

/**
 * `x · weightᵀ` on bytes, the fastest product. Each row of `x`
 * has its own scale, so that one outlying frame does not coarsen the others.
 */
export function byteProduct(graph, x, weight) {
  const reach = rowMax(graph, graph.op('Abs', [x]));
  const steps = graph.op('Div', [reach, graph.scalar(127)]);
  const zero = graph.scalar(128, Uint8Array);
  const zeros = graph.op('Expand', [zero, graph.op('Shape', [steps])]);
  const product = multiplyBytes(
    graph,
    weight,
    quantiseRows(weight),
    [x, steps, zeros],
    zero,
  );
  return graph.op('Mul', [product, asColumn(graph, steps)]);
}

/**
 * The same for an `x` that is never below `-depth`, which frees most of the sign
 * bit. Zero must stay a whole step: after a GELU most values are near it, and
 * would all be rounded the same way.
 */
export function lopsidedByteProduct(graph, x, weight, depth) {
  const quantised = quantiseRows(weight);
  const below = graph.scalar(depth);
  const range = graph.op('Add', [graph.op('Relu', [rowMax(graph, x)]), below]);
  const steps = graph.op('Div', [range, graph.scalar(254)]);
  const zeros = graph.op('Ceil', [graph.op('Div', [below, steps])]);
  const inputs = [x, steps, graph.op('Cast', [zeros], { to: UINT8 })];
  const product = graph.op('Sub', [
    multiplyBytes(graph, weight, quantised, inputs),
    graph.op('Mul', [
      asColumn(graph, zeros),
      graph.constant({ data: quantised.sums }),
    ]),
  ]);
  return graph.op('Mul', [product, asColumn(graph, steps)]);
}

/** `x · weightᵀ + bias` on blocks of bytes: nearly exact, at a third of the speed. */
export function blockProduct(graph, x, weight, bias) {
  const [rows, columns] = weight.shape;
  const bytes = new Uint8Array(rows * columns);
  const scales = new Float32Array(bytes.length / BLOCK);
  for (let block = 0; block < scales.length; block++) {
    const from = block * BLOCK;
    const values = toFloats(weight.data.subarray(from, from + BLOCK));
    let largest = TINY;
    for (let i = 0; i < BLOCK; i++) {
      largest = Math.max(largest, Math.abs(values[i]));
    }
    scales[block] = largest / 127;
    for (let i = 0; i < BLOCK; i++) {
      bytes[from + i] = nearest((values[i] * 127) / largest) + 128;
    }
  }
  return graph.contrib(
    'MatMulNBits',
    [
      x,
      graph.constant({ data: bytes, shape: [rows, columns / BLOCK, BLOCK] }),
      graph.constant({ data: scales }),
      ...(bias ? ['', '', graph.constant({ data: bias })] : []),
    ],
    { K: columns, N: rows, bits: 8, block_size: BLOCK, accuracy_level: 4 },
  );
}
