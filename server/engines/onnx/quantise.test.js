import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { GraphWriter } from './graphWriter.js';
import { blockProduct, byteProduct, lopsidedByteProduct } from './quantise.js';
import { floats, openSession } from './session.js';

const [ROWS, COLUMNS, OUTPUTS] = [4, 1024, 96];
const folder = await mkdtemp(join(tmpdir(), 'quantise-'));
after(() => rm(folder, { recursive: true }));

const wave = (length, shape) =>
  Float32Array.from({ length }, (_, i) => shape(Math.sin(i * i), i));

/** The relative error of the worst row. */
async function errorOf(product, x, data) {
  const path = join(await mkdtemp(join(folder, 'graph-')), 'graph.onnx');
  const graph = new GraphWriter(path);
  const input = graph.input('x', ['rows', COLUMNS]);
  graph.finish({
    y: product(graph, input, { data, shape: [OUTPUTS, COLUMNS] }),
  });
  const session = await openSession(path, { threads: 1 });
  const { y } = await session.run({ x: floats(x, ROWS, COLUMNS) });
  const errors = Array.from({ length: ROWS }, (_, row) => {
    const values = x.subarray(row * COLUMNS, (row + 1) * COLUMNS);
    const exact = Array.from({ length: OUTPUTS }, (__, output) =>
      values.reduce(
        (sum, value, i) => sum + value * data[output * COLUMNS + i],
        0,
      ),
    );
    const misses = exact.map(
      (value, output) => value - y.data[row * OUTPUTS + output],
    );
    return Math.hypot(...misses) / Math.hypot(...exact);
  });
  return Math.max(...errors);
}

const mixed = wave(OUTPUTS * COLUMNS, value => value);
const positive = wave(OUTPUTS * COLUMNS, value => 1 + value / 4);

for (const product of [byteProduct, blockProduct]) {
  test(`${product.name}: one huge row does not coarsen the others`, async () => {
    const x = wave(
      ROWS * COLUMNS,
      (value, i) => (i < COLUMNS ? 500 : 1) * value ** 3,
    );
    assert.ok((await errorOf(product, x, mixed)) < 0.02);
  });

  test(`${product.name}: the largest values of one sign do not overflow`, async () => {
    assert.ok(
      (await errorOf(
        product,
        wave(ROWS * COLUMNS, () => 1),
        positive,
      )) < 0.01,
    );
  });
}

test('lopsidedByteProduct: rows that are mostly zero gain no bias', async () => {
  const x = wave(ROWS * COLUMNS, (value, i) =>
    i % 100 ? 0 : 2 + 2.17 * value,
  );
  const product = (...args) => lopsidedByteProduct(...args, 0.17);
  assert.ok((await errorOf(product, x, positive)) < 0.01);
});
