import assert from 'node:assert/strict';
import { test } from 'node:test';
import { blockIndexes, blockTransform } from './blockTransform.js';

const dot = (a, b) =>
  a.reduce((sum, value, index) => sum + value * b[index], 0);
const times = (matrix, vector) =>
  Array.from({ length: matrix.length / vector.length }, (_, row) =>
    dot(vector, matrix.subarray(row * vector.length)),
  );
const wavy = (length, seed) =>
  Array.from({ length }, (_, n) => Math.sin(seed * (n + 1) ** 2));

function inBlocks(signal, taps, dilation) {
  const transform = blockTransform(taps.length);
  const { split, join } = blockIndexes(transform, dilation, signal.length);
  const blocks = split.length / transform.size;
  const kernel = times(transform.kernel, taps);
  const outputs = Array.from({ length: blocks }, (_, block) => {
    const rows = split.filter((__, index) => index % blocks === block);
    const input = times(
      transform.input,
      Array.from(rows, row => signal[row] ?? 0),
    );
    return times(
      transform.output,
      input.map((value, index) => value * kernel[index]),
    );
  });
  return Array.from(join, at => outputs[at % blocks][Math.floor(at / blocks)]);
}

test('blocks give the plain convolution, to the edges, at any length', () => {
  for (const count of [3, 7, 11]) {
    for (const dilation of [1, 3, 5]) {
      for (const length of [1, 18, 90, 121]) {
        const [signal, taps] = [wavy(length, 1), wavy(count, 2)];
        inBlocks(signal, taps, dilation).forEach((value, row) => {
          const near = taps.map(
            (_, tap) => signal[row + (tap - (count - 1) / 2) * dilation] ?? 0,
          );
          assert.ok(
            Math.abs(value - dot(taps, near)) < 1e-4,
            `${count}×${dilation}, row ${row} of ${length}`,
          );
        });
      }
    }
  }
});
