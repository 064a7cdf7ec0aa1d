/**
 * Matrices that turn a convolution over blocks of time into fewer products.
 *
 * A block of `size` inputs yields `hop` outputs as
 * `output · ((kernel · taps) ⊙ (input · block))`. This is overlap-save by the
 * discrete Fourier transform, with each complex product done as three real
 * ones. Eleven taps then cost 2.3 products an output, and not 11.
 */
export function blockTransform(taps) {
  // Longer blocks save products but cost more in the transforms themselves.
  const size = 2 * (taps + 3);
  const hop = size - taps + 1;
  const products = [];

  for (let bin = 0; bin <= size / 2; bin++) {
    const cos = n => Math.cos((2 * Math.PI * bin * n) / size);
    const sin = n => Math.sin((2 * Math.PI * bin * n) / size);
    const sum = n => cos(n) + sin(n);
    const difference = n => sin(n) - cos(n);
    if (bin === 0 || bin === size / 2) {
      products.push({ input: cos, kernel: cos, output: n => cos(n) / size });
    } else {
      products.push(
        { input: sum, kernel: cos, output: n => (2 * sum(n)) / size },
        { input: sin, kernel: difference, output: n => (2 * cos(n)) / size },
        { input: cos, kernel: sum, output: n => (-2 * sin(n)) / size },
      );
    }
  }

  const count = products.length;
  return {
    size,
    hop,
    count,
    input: matrix(count, size, (p, n) => products[p].input(n)),
    kernel: matrix(count, taps, (p, n) => products[p].kernel(n)),
    output: matrix(hop, count, (n, p) => products[p].output(n)),
  };
}

const matrix = (rows, columns, at) =>
  Float32Array.from({ length: rows * columns }, (_, i) =>
    at(Math.floor(i / columns), i % columns),
  );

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
