import assert from 'node:assert/strict';
import { test } from 'node:test';
import { liftQuiet, loudnessOf } from './level.js';
import { joinSamples, sampleAt, samplesIn } from './samples.js';
import { withMasked, withRaised } from './voiceActivity.js';

const tones = (...levels) =>
  joinSamples(
    levels.map(level =>
      Float32Array.from({ length: sampleAt(2) }, (_, i) => level * Math.sin(i)),
    ),
  );

test('a quiet speaker is raised, and the others and silence stay as they are', () => {
  const lifted = liftQuiet(tones(0.5, 0.02, 0.3, 0));
  const peaks = [1, 3, 5, 7].map(
    start =>
      loudnessOf(samplesIn(lifted, { start, end: start + 0.2 })) * Math.SQRT2,
  );
  assert.deepEqual(
    peaks.map(peak => peak.toFixed(2)),
    ['0.50', '0.17', '0.30', '0.00'],
  );
});

test('a loud pause may hide speech, and a quiet one does not', () => {
  const speech = { start: 2, end: 4 };
  assert.deepEqual(withMasked(tones(0.2, 0.3, 0.01), [speech]), [
    { start: 0, end: 2, unsure: true },
    speech,
  ]);
  assert.deepEqual(withMasked(tones(0.001), []), []);
});

test('raising adds a quiet sentence but no click, and takes no speech away', () => {
  const [loud, click, quiet] = [
    { start: 0, end: 3 },
    { start: 4, end: 4.3 },
    { start: 5, end: 7 },
  ];
  assert.deepEqual(withRaised([loud], [{ start: 1, end: 2 }, click, quiet]), [
    loud,
    quiet,
  ]);
});
