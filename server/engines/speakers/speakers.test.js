import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cosine, SAME_SPEAKER_COSINE } from '../../../core/speakers.js';
import { openEncoderVoices } from './encoderVoices.js';
import { createSpeakerFinder } from './index.js';
import { labelWords } from './labelWords.js';
import { regroup } from './regroup.js';

const encoder = openEncoderVoices();
const SIZE = encoder.scale.voiceSize;
const SILENCE = new Float32Array(0);

/** A point at that squared distance from the origin, along one axis. */
const at = (distance, axis = 0) =>
  Array.from({ length: SIZE }, (_, i) =>
    i === axis ? Math.sqrt(distance) : 0,
  );
const spreadOut = (distance, sign = () => 1) =>
  Array.from({ length: SIZE }, (_, i) => sign(i) * Math.sqrt(distance / SIZE));
const [A, B, C] = [at(0), spreadOut(20), spreadOut(20, i => (-1) ** i)];
const LONG = '今日我哋主要想傾吓下一季嘅計劃。';

/** The stored result for turns `[point, text]`, said at four characters a second. */
function segmentOf(turns, startSec = 0) {
  const words = turns
    .flatMap(([point, text]) =>
      text.match(/\p{L}\P{L}*/gu).map(w => ({ w, point })),
    )
    .map((word, i) => ({
      ...word,
      start: startSec + i / 4,
      end: startSec + (i + 1) / 4,
    }));
  const pointOf = (_, phrase) => phrase.words[0].point;
  const { voices, ...rest } = labelWords(
    { ...encoder, pointOf },
    { words, samples: SILENCE },
  );
  return {
    ...rest,
    words: words.map((word, i) => ({ ...word, voice: voices[i] })),
  };
}

const voicesOf = turns =>
  segmentOf(turns)
    .words.map(({ voice }) => voice)
    .join('');
const jobOf = (...segments) =>
  segments.map((turns, i) => segmentOf(turns, 30 * i));
const orderOf = (segments, count) =>
  regroup({ segments, count })
    .turns.map(({ speaker }) => speaker)
    .join('');

test('a question, a short answer and a shorter reply are A, B, A', () => {
  const turns = [
    [A, '幾點開會？'],
    [B, '三點半。'],
    [A, '好。'],
  ];
  assert.equal(voicesOf(turns), '00001110');
  assert.ok(cosine(...segmentOf(turns).voiceprints) < SAME_SPEAKER_COSINE);
});

test('a short phrase that sounds a little different is no new voice', () => {
  assert.equal(
    segmentOf([
      [A, LONG],
      [at(5), '係咁呀。'],
    ]).voiceprints.length,
    1,
  );
  assert.equal(
    segmentOf([
      [A, LONG],
      [at(5), LONG],
    ]).voiceprints.length,
    2,
  );
});

test('the speaker changes more readily between sentences than inside one', () => {
  const lastVoice = text =>
    voicesOf([
      [B, LONG],
      [A, text],
      [spreadOut(6.5), '係嘅。'],
    ]).at(-1);
  assert.equal(lastVoice(LONG.replace('。', '，')), '1');
  assert.equal(lastVoice(LONG), '0');
});

test('a cosine of 0.75 is the same distance, wherever the room puts a voice', () => {
  for (const room of [A, C]) {
    const moved = spreadOut(2).map((value, i) => value + room[i]);
    const likeness = cosine(...[room, moved].map(encoder.voiceprintOf));
    assert.ok(Math.abs(likeness - SAME_SPEAKER_COSINE) < 1e-9);
  }
});

test('silence without states is one voice, and no words are none', async () => {
  const { label } = await createSpeakerFinder({});
  const words = [0, 5].map(start => ({ w: '好。', start, end: start + 3 }));
  assert.deepEqual(
    label({ words, samples: SILENCE, states: null }).voices,
    [0, 0],
  );
  assert.deepEqual(label({ words: [], samples: SILENCE }).voiceprints, []);
  assert.deepEqual(regroup({ segments: jobOf([]), count: 2 }), {
    count: 0,
    turns: [],
  });
});

test('a job is regrouped across its segments, numbered by first appearance', () => {
  const segments = jobOf(
    [
      [C, LONG],
      [A, LONG],
    ],
    [],
    [
      [A, LONG],
      [B, LONG],
      [C, '好呀。'],
    ],
  );
  assert.deepEqual(regroup({ segments }), {
    count: 3,
    turns: [
      { start: 0, end: 3.75, speaker: 0 },
      { start: 3.75, end: 63.75, speaker: 1 },
      { start: 63.75, end: 67.5, speaker: 2 },
      { start: 67.5, end: 68, speaker: 0 },
    ],
  });
});

test('a stated number parts close voices, or joins the nearest', () => {
  const segments = jobOf([
    [A, LONG],
    [at(1), LONG],
    [B, LONG],
    [A, LONG],
  ]);
  assert.deepEqual(
    [undefined, 1, 2, 3, 9].map(count => orderOf(segments, count)),
    ['010', '0', '010', '0120', '0120'],
  );
});

test('one odd sound in a long talk is nobody, but one question is someone', () => {
  const talk = Array(20).fill([
    [A, LONG],
    [A, LONG],
  ]);
  assert.equal(orderOf(jobOf(...talk, [[B, '哈哈哈哈。']], ...talk)), '0');
  assert.equal(orderOf(jobOf(...talk, [[B, LONG]], ...talk)), '010');
});

test('a job has at most ten speakers', () => {
  const segments = jobOf(
    ...Array.from({ length: 14 }, (_, i) => [[at(20, i), LONG]]),
  );
  assert.equal(regroup({ segments }).count, 10);
});

test('segments without phrases, or of another model, are regrouped by their voices', () => {
  const segments = jobOf(
    [
      [A, LONG],
      [B, LONG],
    ],
    [
      [C, LONG],
      [A, LONG],
    ],
  );
  delete segments[0].phrases;
  assert.equal(orderOf(segments), '0120');
  const other = {
    ...segmentOf([[A, LONG]], 60),
    voiceModel: 'other',
    voiceprints: [[1, 0]],
  };
  assert.equal(orderOf([...segments, other]), '01203');
  assert.equal(regroup({ segments: [...segments, other], count: 2 }).count, 2);
});

test("an odd sound does not take a stated person's place", () => {
  const talk = Array(4).fill([
    [A, LONG],
    [at(8), LONG],
  ]);
  const segments = jobOf(...talk, [[spreadOut(200), '哈哈哈哈。']]);
  assert.match(orderOf(segments, 2), /^01010101/);
});
