import assert from 'node:assert/strict';
import { test } from 'node:test';
import { textOf, timeWords } from './captions/words.js';
import { splitSentences } from './sentences.js';

const said = (text, start, speakerId = 'a') =>
  timeWords(text, { start, end: start + 1 }).map(word => ({
    ...word,
    speakerId,
  }));
const sentencesOf = (...parts) => splitSentences(parts.flat()).map(textOf);

test('a sentence ends at its mark, a change of speaker or a long pause', () => {
  assert.deepEqual(
    sentencesOf(
      said('佢話「得。」好，幾點', 0),
      said('三點', 1, 'b'),
      said('唔該', 5, 'b'),
    ),
    ['佢話「得。」', '好，幾點', '三點', '唔該'],
  );
});

test('a long run ends at a comma, and one without any still ends', () => {
  const lengths = text => sentencesOf(said(text, 0)).map(line => line.length);
  assert.deepEqual(lengths('一二三四五六七八九十，'.repeat(6)), [55, 11]);
  assert.deepEqual(lengths('好'.repeat(130)), [120, 10]);
});

test('the stop after a title ends no sentence', () =>
  assert.deepEqual(sentencesOf(said('Ask Dr. Wong at No. 8. No. Ask me.', 0)), [
    'Ask Dr. Wong at No. 8.',
    ' No.',
    ' Ask me.',
  ]));
