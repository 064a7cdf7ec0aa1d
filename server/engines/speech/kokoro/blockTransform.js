import { Matrix, solve } from 'ml-matrix';

// Where the polynomials are evaluated, besides 0, ∞ and ±1: at ±x and ±1/x for each
// real, and on the unit circle at each angle. A real point is cheaper, but rounding
// errors grow with their number. These were searched for to keep them inaudible.
const POINTS = {
  3: { reals: [2], angles: [] },
  7: { reals: [1.28, 1.85, 3.61], angles: [] },
  11: { reals: [1.18, 1.47, 2.07, 3.99], angles: [1.3, Math.PI - 1.3] },
};

const listOf = (length, at) => Array.from({ length }, (_, n) => at(n));

/** The powers of `x`, scaled so that ∞ is a point like any other. */
const powers = (x, length) =>
  listOf(
    length,
    n =>
      Math.sin(Math.atan(x)) ** n * Math.cos(Math.atan(x)) ** (length - 1 - n),
  );
const cosines = (angle, length) => listOf(length, n => Math.cos(angle * n));
const sines = (angle, length) => listOf(length, n => Math.sin(angle * n));

/**
 * Matrices that turn a convolution over blocks of time into fewer products.
 *
 * A block of `size` inputs yields `hop` outputs as
 * `output · ((kernel · taps) ⊙ (input · block))`, with `count` products. This is
 * Toom-Cook multiplication, transposed, with each complex product done as three
 * real ones. Eleven taps then cost 1.9 products an output, and not 11.
 */
export function blockTransform(taps) {
  const { reals, angles } = POINTS[taps];
  const points = [
    0,
    Infinity,
    1,
    -1,
    ...reals.flatMap(x => [x, -x, 1 / x, -1 / x]),
  ];
  const size = points.length + 2 * angles.length;
  const count = points.length + 3 * angles.length;
  const hop = size - taps + 1;

  const factors = length => [
    ...points.map(x => powers(x, length)),
    ...angles.flatMap(angle => {
      const [real, imaginary] = [cosines(angle, length), sines(angle, length)];
      return [real, imaginary, real.map((value, n) => value + imaginary[n])];
    }),
  ];
  const values = [
    ...points.map(x => powers(x, size)),
    ...angles.flatMap(angle => [cosines(angle, size), sines(angle, size)]),
  ];
  // How the products add up to the whole polynomial's value at each point.
  const sums = Matrix.zeros(size, count);
  points.forEach((_, index) => sums.set(index, index, 1));
  angles.forEach((_, index) =>
    sums.setSubMatrix(
      [
        [1, -1, 0],
        [-1, -1, 1],
      ],
      points.length + 2 * index,
      points.length + 3 * index,
    ),
  );
  const flat = matrix => Float32Array.from(matrix.to1DArray());
  return {
    size,
    hop,
    count,
    input: flat(solve(values, sums).transpose()),
    kernel: flat(new Matrix(factors(taps))),
    output: flat(new Matrix(factors(hop)).transpose()),
  };
}

/**
 * Which rows of a signal go into each block, and where each output row lies.
 * `split` is [size, blocks]; row `length` stands for the zeros beyond each end.
 * `join` indexes the flattened [hop, blocks] result.
 */
export function blockIndexes({ size, hop }, dilation, length) {
  const reach = (size - hop) / 2;
  const blocks = Math.ceil(length / (hop * dilation)) * dilation;
  const split = new Int32Array(size * blocks);
  const join = new Int32Array(length);

  for (let block = 0; block < blocks; block++) {
    const phase = block % dilation;
    const first = (block - phase) * hop + phase;
    for (let n = 0; n < size; n++) {
      const row = first + (n - reach) * dilation;
      split[n * blocks + block] = row >= 0 && row < length ? row : length;
    }
    for (let n = 0; n < hop && first + n * dilation < length; n++) {
      join[first + n * dilation] = n * blocks + block;
    }
  }
  return { split, join };
}
