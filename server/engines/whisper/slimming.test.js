import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Matrix } from 'ml-matrix';
import { mergeCopiedUnits } from './copiedUnits.js';
import { narrowHeads } from './narrowHeads.js';

const WIDTH = 96;

let drawn = 0;
const noise = (rows, columns) =>
  Matrix.rand(rows, columns, { random: () => Math.sin(++drawn * drawn) });

/** `[weight, bias]`, from rows that end with their bias. */
const layerOf = rows => [
  {
    data: Float32Array.from(rows.flatMap(row => row.slice(0, -1))),
    shape: [rows.length, rows[0].length - 1],
  },
  Float32Array.from(rows, row => row.at(-1)),
];

const through = (x, [{ data, shape }, bias]) =>
  x.mmul(Matrix.from1DArray(...shape, data).transpose()).addRowVector(bias);

const gapBetween = (ours, exact) =>
  Matrix.sub(ours, exact).norm() / exact.norm();

const inputs = noise(5, WIDTH);

function scoresOf(projections, head, count) {
  const [queries, keys] = projections.map(layer => {
    const all = through(inputs, layer);
    const size = all.columns / count;
    return all.subMatrix(0, all.rows - 1, head * size, (head + 1) * size - 1);
  });
  return queries.mmul(keys.transpose());
}

test('narrowed heads give the same scores, and keep a spare row', () => {
  const headOfRank = rank =>
    noise(32, rank)
      .mmul(noise(rank, WIDTH + 1))
      .to2DArray();
  const wide = [
    layerOf([3, 8].flatMap(headOfRank)),
    layerOf([32, 32].flatMap(headOfRank)),
  ];
  const gains = Float32Array.from({ length: WIDTH }, (_, i) => 1 + (i % 3));
  const narrow = narrowHeads(wide, 2, gains);

  for (const head of [0, 1]) {
    assert.ok(
      gapBetween(scoresOf(narrow, head, 2), scoresOf(wide, head, 2)) < 1e-3,
    );
  }
  for (const layer of narrow) {
    assert.deepEqual(layer[0].shape, [2 * 16, WIDTH]);
    assert.equal(through(inputs, layer).subMatrixColumn([15, 31]).norm(), 0);
  }
});

function blockWith(copies) {
  const [copied] = noise(1, WIDTH + 1).to2DArray();
  const units = noise(40, WIDTH + 1)
    .to2DArray()
    .map((row, i) => ((i * 7) % 40 < copies ? copied : row));
  return [layerOf(units), layerOf(noise(WIDTH, 41).to2DArray())];
}

test('copied units become one, and the block gives the same output', () => {
  const outputOf = ([widen, narrow]) =>
    through(through(inputs, widen).tanh(), narrow);
  const block = blockWith(26);
  const { distinct, merged } = mergeCopiedUnits(block, 8);
  assert.deepEqual(distinct[0][0].shape, [16, WIDTH]);
  assert.ok(
    gapBetween(outputOf(distinct).add(outputOf(merged)), outputOf(block)) <
      1e-4,
  );
});

test('a block without copies stays as it is', () => {
  const block = blockWith(0);
  assert.deepEqual(mergeCopiedUnits(block, 8), { distinct: block });
});
