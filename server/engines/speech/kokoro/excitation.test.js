import assert from 'node:assert/strict';
import { test } from 'node:test';
import { excitation } from './excitation.js';

const MIXER = { weights: [0.5, -0.3, 0.2], bias: -0.03 };
const COLUMNS_PER_FRAME = 120;

test('a piece is the same as that stretch of the whole', () => {
  const pitch = Float32Array.from({ length: 40 }, (_, step) =>
    step % 13 < 3 ? 0 : 150 + 3 * step,
  );
  const whole = excitation(pitch, MIXER, 0, 20);
  const piece = excitation(pitch, MIXER, 7, 12);
  const [, rows, columns] = piece.shape;
  assert.equal(columns, 5 * COLUMNS_PER_FRAME + 1);
  for (let row = 0; row < rows; row++) {
    const first = row * whole.shape[2] + 7 * COLUMNS_PER_FRAME;
    assert.deepEqual(
      piece.data.subarray(row * columns, (row + 1) * columns),
      whole.data.subarray(first, first + columns),
    );
  }
});

test('unvoiced sound is noise in the high bins, and voiced sound is not', () => {
  const highLevel = hertz => {
    const { data, shape } = excitation(
      new Float32Array(8).fill(hertz),
      MIXER,
      1,
      3,
    );
    return Math.hypot(...data.subarray(8 * shape[2], 9 * shape[2]));
  };
  assert.ok(highLevel(0) > 5 * highLevel(200));
});
