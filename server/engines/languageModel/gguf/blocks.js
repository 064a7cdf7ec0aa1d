// ggml's ways to store weights. A block is 32 of them: one half-precision scale,
// then a whole number for each.
const BLOCK = 32;
const SMALLEST_NORMAL = 2 ** -14;

/** The bits of the half-precision number nearest to `value`. Node 22 has no Float16Array. */
function halfOf(value) {
  const size = Math.abs(value);
  const exponent = Math.floor(Math.log2(Math.max(size, SMALLEST_NORMAL)));
  const steps = Math.round(size * 2 ** (10 - exponent));
  return (value < 0 ? 0x8000 : 0) + (exponent + 14) * 0x400 + steps;
}

/** The weight furthest from zero in the block at `start`, with its sign. */
function peakOf(weights, start) {
  let least = 0;
  let most = 0;
  for (let i = start; i < start + BLOCK; i++) {
    least = Math.min(least, weights[i]);
    most = Math.max(most, weights[i]);
  }
  return most > -least ? most : least;
}

function blockType(id, blockBytes, writeBlock) {
  const bytesFor = count => (count / BLOCK) * blockBytes;
  function encode(weights) {
    const bytes = Buffer.alloc(bytesFor(weights.length));
    for (let start = 0; start < weights.length; start += BLOCK) {
      const at = bytesFor(start);
      const scale = writeBlock(weights, start, bytes, at + 2);
      bytes.writeUInt16LE(halfOf(scale), at);
    }
    return bytes;
  }
  return { id, bytesFor, encode };
}

export const F32 = {
  id: 0,
  bytesFor: count => 4 * count,
  encode: weights => Buffer.from(weights.buffer),
};

export const Q4_0 = blockType(2, 18, (weights, start, bytes, at) => {
  const perStep = -8 / (peakOf(weights, start) || 1);
  let along = 0;
  let squares = 0;
  for (let i = 0; i < BLOCK / 2; i++) {
    const first = weights[start + i];
    const second = weights[start + i + BLOCK / 2];
    const low = Math.min(15, Math.trunc(first * perStep + 8.5));
    const high = Math.min(15, Math.trunc(second * perStep + 8.5));
    bytes[at + i] = low + 16 * high;
    along += first * (low - 8) + second * (high - 8);
    squares += (low - 8) * (low - 8) + (high - 8) * (high - 8);
  }
  // The scale that fits the rounded numbers best, by least squares.
  return along / (squares || 1);
});

export const Q8_0 = blockType(8, 34, (weights, start, bytes, at) => {
  const scale = Math.abs(peakOf(weights, start)) / 127;
  for (let i = 0; i < BLOCK; i++) {
    bytes[at + i] = Math.round(weights[start + i] / (scale || 1));
  }
  return scale;
});
