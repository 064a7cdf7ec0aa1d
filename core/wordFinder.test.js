import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createWordFinder } from './wordFinder.js';

const findWords = createWordFinder(
  new Map(Object.entries({ 點: 90, 點解: 60, 解釋: 20, 搭: 9, 搭𨋢: 3 })),
);

test('the likeliest words win over the longest first match', () => {
  assert.deepEqual(findWords('點解釋'), ['點', '解釋']);
  assert.deepEqual(findWords('點解'), ['點解']);
});

test('unknown and rare characters stay whole', () => {
  assert.deepEqual(findWords('𠝹搭𨋢a'), ['𠝹', '搭𨋢', 'a']);
  assert.deepEqual(findWords(''), []);
});
