import assert from 'node:assert/strict';
import { test } from 'node:test';
import { discourageEarlyEnd } from './earlyEnd.js';

test('ending costs less as a text grows, and nothing once it is long enough', async () => {
  const tree = discourageEarlyEnd(
    { grow: (_, wanted) => wanted.map(() => [-1, -1]) },
    { opening: [7, 8], endToken: 1, speechSec: 2 },
  );
  const nodes = [1, 4, 7, 20].map(position => ({ position }));
  assert.deepEqual(await tree.grow(nodes, nodes), [
    [-1, -7],
    [-1, -4],
    [-1, -1],
    [-1, -1],
  ]);
});
