import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { tapTargets } from './tapTargets.js';

const PAGE = { start: 100, end: 400 };
const LEAST = 44;

const targetsOf = spans =>
  tapTargets(
    spans.map(([start, end]) => ({ start, end })),
    PAGE,
    LEAST,
  );

const outline = (...spans) =>
  targetsOf(spans).map(({ start, end, blocks }) => [start, end, blocks.length]);

test('a short block borrows from long neighbours, and stays on the page', () => {
  assert.deepEqual(outline([100, 198], [198, 202], [202, 398], [398, 400]), [
    [100, 178, 1],
    [178, 222, 1],
    [222, 356, 1],
    [356, 400, 1],
  ]);
});

test('crowded blocks share a target, and so does one that lies over another', () => {
  assert.deepEqual(outline([198, 202], [202, 210]), [[178, 222, 2]]);
  assert.deepEqual(outline([200, 260], [150, 350]), [[150, 350, 2]]);
});

test('every block of any track is reached through a thumb-sized target', () => {
  const cuts = fc.uniqueArray(fc.integer({ min: PAGE.start, max: PAGE.end }), {
    maxLength: 30,
    size: 'max',
  });
  const tracks = cuts.chain(times => {
    const edges = times.toSorted((a, b) => a - b);
    return fc.subarray(edges.slice(1).map((end, i) => [edges[i], end]));
  });
  fc.assert(
    fc.property(tracks, spans => {
      const reached = [];
      let edge = PAGE.start;
      for (const target of targetsOf(spans)) {
        assert.ok(target.start >= edge && target.end <= PAGE.end);
        assert.ok(target.end - target.start >= LEAST);
        edge = target.end;
        for (const { start, end } of target.blocks) {
          const quarter = (end - start) / 4;
          assert.ok(target.start <= start + quarter);
          assert.ok(target.end >= end - quarter);
          reached.push([start, end]);
        }
      }
      assert.deepEqual(reached, spans);
    }),
    { numRuns: 2000, seed: 1 },
  );
});
