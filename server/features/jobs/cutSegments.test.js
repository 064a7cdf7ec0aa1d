import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { segmentCountOf } from '../../../core/segmentGrid.js';
import { cutSegments } from './cutSegments.js';

const SECOND = 32_000;
const AUDIO = randomBytes(125 * SECOND);

function* inChunks(bytes, size) {
  for (let at = 0; at < bytes.length; at += size) {
    yield bytes.subarray(at, at + size);
  }
}

test('any length, in any chunks, is cut on the grid with no sample lost', () => {
  const nearBoundary = fc
    .tuple(
      fc.integer({ min: 1, max: 4 }),
      fc.constantFrom(-1, 0, 1, 7999, 8000),
    )
    .map(([segments, offset]) => segments * 480_000 + offset);
  return fc.assert(
    fc.asyncProperty(
      fc.oneof(nearBoundary, fc.integer({ min: 1, max: AUDIO.length / 2 })),
      fc.integer({ min: 4001, max: 3_000_000 }),
      async (samples, chunkBytes) => {
        const audio = AUDIO.subarray(0, samples * 2);
        const cut = await Array.fromAsync(
          cutSegments(inChunks(audio, chunkBytes)),
        );
        assert.equal(cut.length, segmentCountOf(audio.length / SECOND));
        cut.forEach(({ index, pcm, last }, position) => {
          assert.deepEqual(
            [index, last],
            [position, position === cut.length - 1],
          );
          const from = Math.max(0, 30 * index - 0.5) * SECOND;
          const to = last ? audio.length : 30 * (index + 1) * SECOND;
          assert.ok(pcm.equals(audio.subarray(from, to)));
        });
      },
    ),
    { seed: 1 },
  );
});

test('a broken stream yields only whole segments, none of them last', async () => {
  function* broken() {
    yield AUDIO.subarray(0, 50 * SECOND);
    throw new Error('cut short');
  }
  const segments = cutSegments(broken());
  assert.equal((await segments.next()).value.last, false);
  await assert.rejects(segments.next(), /cut short/);
});

test('no audio, and more than 3 hours of it, are refused', async () => {
  await assert.rejects(cutSegments([]).next(), { code: 'no_audio' });
  function* endless() {
    for (;;) {
      yield AUDIO;
    }
  }
  let lastIndex;
  await assert.rejects(
    async () => {
      for await (const { index } of cutSegments(endless())) {
        lastIndex = index;
      }
    },
    { code: 'video_too_long' },
  );
  assert.equal(lastIndex, 359);
});
