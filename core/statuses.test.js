import assert from 'node:assert/strict';
import { test } from 'node:test';
import { jobStatus } from './statuses.js';

const NOTHING = { total: null, done: 0, failed: 0, working: 0, waiting: 0 };

for (const [counts, status] of [
  [{}, 'queued'],
  [{ waiting: 2, failed: 1 }, 'queued'],
  [{ working: 1, failed: 1 }, 'processing'],
  [{ done: 1 }, 'partial'],
  [{ total: 2, done: 1, failed: 1 }, 'partial'],
  [{ done: 2, broken: true }, 'partial'],
  [{ total: 2, done: 2 }, 'done'],
  [{ total: 2, failed: 2 }, 'failed'],
  [{ broken: true }, 'failed'],
]) {
  test(`a job with ${JSON.stringify(counts)} is ${status}`, () => {
    assert.equal(jobStatus({ ...NOTHING, ...counts }), status);
  });
}
