import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isFreeTail, jobPrice, minuteOfWindow, speechPrice } from './prices.js';
import { segmentCountOf, segmentSamples } from './segmentGrid.js';

test('a job costs its started minutes, and a tail under half a second is free', () => {
  const lengths = [0.2, 30, 60, 60.49, 60.5, 65, 720, 720.02, 10800];
  assert.deepEqual(lengths.map(jobPrice), [1, 1, 1, 1, 2, 2, 12, 12, 180]);
  assert.deepEqual(
    lengths.map(segmentCountOf),
    [1, 1, 2, 2, 3, 3, 24, 24, 360],
  );
});

test('only a short final segment after the first is a free tail', () => {
  assert.ok(isFreeTail({ index: 2, endSec: 60.3, last: true }));
  assert.ok(!isFreeTail({ index: 2, endSec: 60.5, last: true }));
  assert.ok(!isFreeTail({ index: 2, endSec: 60.3, last: false }));
  assert.ok(!isFreeTail({ index: 0, endSec: 0.3, last: true }));
});

test('segments overlap by half a second', () => {
  assert.deepEqual(segmentSamples(0), { start: 0, end: 480_000 });
  assert.deepEqual(segmentSamples(1), { start: 472_000, end: 960_000 });
});

test('speech costs its started 500 characters, as a person counts them', () => {
  assert.equal(speechPrice(` ${'𨋢'.repeat(500)}\n`), 1);
  assert.equal(speechPrice('e\u0301'.repeat(500)), 1);
  assert.equal(speechPrice('好'.repeat(501)), 2);
});

test('six translation windows make a minute', () => {
  assert.deepEqual([0, 5, 6, 11, 12].map(minuteOfWindow), [0, 0, 1, 1, 2]);
});
