import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cosine, SAME_SPEAKER_COSINE } from '../../../core/speakers.js';
import { openEncoderVoices } from './encoderVoices.js';
import { createSpeakerFinder } from './index.js';
import { labelWords } from './labelWords.js';

const encoder = openEncoderVoices();
const SIZE = encoder.pointOf({ states: null }, {}).length;

/** A point at that squared distance from the origin; `side` turns it. */
const at = (distance, side = 0) =>
  Array.from(
    { length: SIZE },
    (_, i) => (side && i % 2 ? -1 : 1) * Math.sqrt(distance / SIZE),
  );
const [A, B, C] = [at(0), at(20), at(20, 1)];

/** Labels turns `[point, text]`, said at four characters a second. */
function label(turns, memory) {
  const words = turns
    .flatMap(([point, text]) =>
      text.match(/\p{L}\P{L}*/gu).map(w => ({ w, point })),
    )
    .map((word, i) => ({ ...word, start: i / 4, end: (i + 1) / 4 }));
  const pointOf = (_, phrase) => phrase.words[0].point;
  const result = labelWords({ ...encoder, pointOf }, { words, memory });
  return { ...result, voices: result.voices.join('') };
}

const LONG = '今日我哋主要想傾吓下一季嘅計劃。';

test('a question, a short answer and a shorter reply are A, B, A', () => {
  const { voices, voiceprints } = label([
    [A, '幾點開會？'],
    [B, '三點。'],
    [A, '好。'],
  ]);
  assert.equal(voices, '0000110');
  assert.ok(cosine(...voiceprints) < SAME_SPEAKER_COSINE);
});

test('voices are numbered in order of first word', () => {
  const { voices } = label([
    [C, '早晨呀。'],
    [A, LONG],
    [B, '冇問題。'],
    [C, '好呀。'],
  ]);
  assert.equal(voices, `000${'1'.repeat(15)}22200`);
});

test('a short phrase that sounds a little different is no new voice', () => {
  assert.equal(
    label([
      [A, LONG],
      [at(5), '係呀。'],
    ]).voiceprints.length,
    1,
  );
  assert.equal(
    label([
      [A, LONG],
      [at(5), LONG],
    ]).voiceprints.length,
    2,
  );
});

test('brief words that sound like either of two close voices do not merge them', () => {
  const { voiceprints } = label([
    [A, LONG],
    ...Array(6).fill([at(0.8), '係呀。']),
    [at(3.5), LONG],
  ]);
  assert.equal(voiceprints.length, 2);
});

test('the speaker changes more readily between sentences than inside one', () => {
  const doubtful = at(6);
  const lastVoice = text =>
    label([
      [B, LONG],
      [A, text],
      [doubtful, '係嘅。'],
    ]).voices.at(-1);
  assert.equal(lastVoice(LONG.replace('。', '，')), '1');
  assert.equal(lastVoice(LONG), '0');
});

test('a lone short turn takes the voiceprint of a speaker heard before', () => {
  const first = label([
    [A, LONG],
    [B, LONG],
  ]);
  const stored = JSON.parse(JSON.stringify(first.memory));
  const [alone] = label([[at(4), '好。']]).voiceprints;
  const [recalled] = label([[at(4), '好。']], stored).voiceprints;
  assert.ok(cosine(alone, first.voiceprints[0]) < SAME_SPEAKER_COSINE);
  assert.ok(cosine(recalled, first.voiceprints[0]) > 0.99);
});

test('late in a job a newcomer needs more than a word or two', () => {
  const { memory } = label(Array(10).fill([A, LONG]));
  assert.equal(label([[B, '好呀。']], memory).memory.known.length, 1);
  assert.equal(label([[B, LONG]], memory).memory.known.length, 2);
});

test('a segment without words has no voices and forgets nobody', () => {
  const { memory } = label([[A, LONG]]);
  assert.deepEqual(label([], memory), {
    voices: '',
    voiceprints: [],
    voiceModel: encoder.id,
    phrases: [],
    memory,
  });
});

test("another model's memory is not used", () => {
  const memory = { model: 'other', known: [{ point: [1], seconds: 60 }] };
  assert.deepEqual(label([[A, LONG]], memory), label([[A, LONG]]));
});

test('memory holds at most ten speakers', () => {
  const turns = Array.from({ length: 12 }, (_, i) => [at(20 * i * i), LONG]);
  assert.equal(label(turns).memory.known.length, 10);
});

test('a cosine of 0.75 is the limit for one voice, wherever the room puts it', () => {
  for (const room of [A, C]) {
    const moved = at(encoder.sameDistance).map((value, i) => value + room[i]);
    const likeness = cosine(
      encoder.voiceprintOf(room),
      encoder.voiceprintOf(moved),
    );
    assert.ok(Math.abs(likeness - SAME_SPEAKER_COSINE) < 1e-9);
  }
});

test('with no model to hear voices, everything is one voice', async () => {
  const finder = await createSpeakerFinder({});
  const words = [0, 5].map(start => ({ w: '好。', start, end: start + 3 }));
  assert.deepEqual(finder.label({ words, states: null }).voices, [0, 0]);
});
