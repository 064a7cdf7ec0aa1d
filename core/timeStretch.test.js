import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TimeStretch } from './timeStretch.js';

const RATE = 24000;

// A low voice: 90 Hz and its harmonics.
const voice = Float32Array.from({ length: 3 * RATE }, (_, i) =>
  [1, 2, 3, 5].reduce(
    (sum, k) => sum + Math.sin((2 * Math.PI * 90 * k * i) / RATE) / (4 * k),
    0,
  ),
);

function play(rate, pieceLength) {
  const stretch = new TimeStretch(RATE);
  stretch.rate = rate;
  const output = [];
  for (let at = 0; at < voice.length; at += pieceLength) {
    stretch.add(voice.subarray(at, at + pieceLength));
    for (let block; (block = stretch.next());) {
      output.push(...block);
    }
  }
  return output;
}

const pitchOf = samples =>
  (samples.filter((x, i) => samples[i - 1] < 0 && x >= 0).length * RATE) /
  samples.length;
const largestStep = samples =>
  samples.reduce(
    (most, x, i) => Math.max(most, Math.abs(x - (samples[i - 1] ?? x))),
    0,
  );

test('at normal speed the samples pass unchanged, across the joins of parts', () => {
  const output = play(1, 7001);
  assert.ok(voice.length - output.length < 0.03 * RATE);
  assert.deepEqual(Float32Array.from(output), voice.slice(0, output.length));
});

for (const rate of [0.5, 0.8, 1.3, 2]) {
  test(`at ${rate}× the length changes, the pitch stays, and nothing clicks`, () => {
    const output = play(rate, 7001);
    assert.ok(Math.abs((output.length * rate) / voice.length - 1) < 0.02);
    assert.ok(Math.abs(pitchOf(output) - 90) < 1);
    assert.ok(largestStep(output) < 1.1 * largestStep(voice));
  });
}

test('how the input is cut into parts changes nothing', () => {
  assert.deepEqual(play(2, 100), play(2, voice.length));
});
