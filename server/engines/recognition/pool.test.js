import assert from 'node:assert/strict';
import { test } from 'node:test';
import { planPool } from './pool.js';

test('cores are shared among as many engines as memory allows', () => {
  for (const [cores, gigabytes, processes, threads] of [
    [1, 2, 1, 1],
    [2, 64, 1, 2],
    [8, 4, 1, 8],
    [4, 8, 2, 2],
    [32, 64, 16, 2],
  ]) {
    assert.deepEqual(planPool(cores, gigabytes * 1e9), { processes, threads });
  }
});
