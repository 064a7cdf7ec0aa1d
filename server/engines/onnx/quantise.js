import { toFloats } from './safetensors.js';

const BLOCK = 128;
const TINY = 1e-8;

const nearest = value => Math.floor(value + 0.5);

/**
 * Signed bytes, transposed, with a scale for each output.
 *
 * AVX2 adds each pair of neighbouring byte products in 16 bits, which overflows
 * when the two weights sum past 128. Scaling for the largest such sum, and not
 * halving every weight, is as safe and about a third more exact.
 */
export function quantiseRows({ data, shape: [rows, columns] }) {
  const bytes = new Int8Array(data.length);
  const scales = new Float32Array(rows);
  const sums = new Float32Array(rows);
  for (let row = 0; row < rows; row++) {
    const values = data.subarray(row * columns, (row + 1) * columns);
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

/**
 * `x · weightᵀ` on bytes, the fastest product for many rows. Each row of `x`
 * has its own scale, so that one outlying frame does not coarsen the others.
 * `floor` is the least value that `x` can take, where that is known; it frees
 * the sign bit. Returns the product and the bias that is still to be added.
 */
export function byteProduct(graph, x, weight, bias, floor) {
  const { bytes, scales, sums } = quantiseRows(weight);
  const signed = floor === undefined;
  const shifted = signed ? x : graph.op('Sub', [x, graph.scalar(floor)]);
  const reach = graph.op(
    'ReduceMax',
    [signed ? graph.op('Abs', [x]) : shifted],
    { axes: [1], keepdims: 0 },
  );
  const steps = graph.op('Div', [reach, graph.scalar(signed ? 127 : 255)]);
  const zero = signed ? 128 : 0;
  const zeros = graph.op('Expand', [
    graph.scalar(zero, Uint8Array),
    graph.op('Shape', [steps]),
  ]);
  const product = graph.contrib('MatMulIntegerToFloat', [
    graph.op('QuantizeLinear', [shifted, steps, zeros], { axis: 0 }),
    graph.constant({ data: bytes, shape: weight.shape.toReversed() }),
    graph.scalar(1),
    graph.constant({ data: scales }),
    graph.scalar(zero, Uint8Array),
  ]);
  const rowSteps = graph.op('Unsqueeze', [steps, graph.indexes(1)]);
  const offsets = bias.map((value, i) => value + (floor ?? 0) * sums[i]);
  return [
    graph.op('Mul', [product, rowSteps]),
    graph.constant({ data: offsets }),
  ];
}

/** `x · weightᵀ + bias` on blocks of bytes: nearly exact, and fast on few rows. */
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
