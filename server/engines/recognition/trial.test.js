import assert from 'node:assert/strict';
import { test } from 'node:test';
import { judge, TURNS } from './trial.js';

const perfect = TURNS.flatMap(({ start, end, text }, turn) => {
  const step = (end - start) / text.length;
  return [...text].map((w, i) => ({
    w,
    start: start + i * step,
    end: start + (i + 1) * step,
    voice: turn % 2,
  }));
});

test('a recogniser passes with figures, and fails on wrong words or times', () => {
  assert.deepEqual(judge(perfect), {
    'character errors': '0%',
    'word times off by': '0.00 s',
    'voices A, B, A heard as': 'A, B, A',
  });
  assert.throws(() => judge(perfect.slice(0, 22)), /it heard/);
  for (const move of [time => time + 0.6, time => time / 4, () => 0]) {
    const moved = perfect.map(word => ({
      ...word,
      start: move(word.start),
      end: move(word.end),
    }));
    assert.throws(() => judge(moved), /not timed/);
  }
});
