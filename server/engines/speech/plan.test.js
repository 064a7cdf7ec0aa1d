import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { CASTING } from './casting.js';
import { planParts } from './plan.js';
import { drawnScore } from './prosody/drawnScore.js';
import { drawnSounds } from './prosody/phrasing.js';
import { readText } from './reading/index.js';

const sentencesOf = (text, language = 'yue') =>
  readText(text, { language }).sentences;
const tokensOf = ({ utterance, first, last }) =>
  utterance.tokens.slice(first, last);
const wordsOf = tokens =>
  tokens
    .filter(({ kind }) => kind !== 'pause')
    .map(({ text }) => text)
    .join('');

test('every word is in one part, in order, and can be drawn', async () => {
  const { accent, baseHz } = CASTING['yue-male'];
  const piece = fc.constantFrom(
    '香港',
    '好',
    '嘅',
    '，',
    '、',
    '。',
    '？',
    '\n',
    ' ',
    'check',
    'W',
    'xq',
    'x',
    '7',
    '$25',
    '——',
  );
  const run = fc
    .tuple(piece, fc.constantFrom(1, 1, 1, 3, 200))
    .map(([text, count]) => text.repeat(count));
  await fc.assert(
    fc.property(fc.array(run, { maxLength: 20 }), runs => {
      const sentences = sentencesOf(runs.join(''));
      const parts = planParts(sentences);
      assert.equal(
        wordsOf(parts.flatMap(tokensOf)),
        wordsOf(sentences.flatMap(({ tokens }) => tokens)),
      );
      for (const part of parts) {
        assert.ok(part.seconds < 8);
        assert.notEqual(tokensOf(part)[0].kind, 'pause');
      }
      for (const utterance of new Set(parts.map(part => part.utterance))) {
        const { pitch } = drawnScore(drawnSounds(utterance, accent), baseHz);
        assert.ok(pitch.every(Number.isFinite));
      }
    }),
    { numRuns: 60, seed: 1 },
  );
});

test('the first part is short, and the same however much follows', () => {
  const opening = '香港天文台預測今日下晝有幾陣驟雨';
  const [few, many] = [3, 300].map(
    count => planParts(sentencesOf(opening.repeat(count)))[0],
  );
  assert.ok(few.seconds <= 2);
  assert.deepEqual(tokensOf(many), tokensOf(few));
});

test('parts grow no faster than they can be made at double speed', () => {
  const WORK_PER_SECOND = 0.3;
  const [first, ...rest] = planParts(
    sentencesOf('The weather will be fine and dry today '.repeat(30), 'en'),
  );
  let inHand = first.seconds / 2;
  for (const { seconds } of rest) {
    inHand -= WORK_PER_SECOND * seconds;
    assert.ok(inHand > 0);
    inHand += seconds / 2;
  }
});

test('a cut falls at a pause when one is near, and never inside a word', () => {
  const parts = planParts(
    sentencesOf('各位同事，香港天文台預測今日下晝有幾陣驟雨同埋雷暴'),
  );
  assert.equal(wordsOf(tokensOf(parts[0])), '各位同事');
  assert.ok(parts.every(part => tokensOf(part)[0].wordStart));
});

test('a paragraph is followed by a longer rest than a sentence', () => {
  const [sentence, paragraph, end] = planParts(sentencesOf('好。好。\n好。'));
  assert.ok(
    paragraph.restSec > sentence.restSec && sentence.restSec > end.restSec,
  );
});
