import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sampleAt } from '../../audio/samples.js';
import { captionOf } from './caption.js';
import { cutPhrases } from './phrases.js';

// The times of each phrase's speech, in ten seconds that are loud but for `lulls`.
function phrasesOf(speech, lulls = []) {
  const samples = new Float32Array(sampleAt(10)).fill(0.5);
  lulls.forEach(at =>
    samples.fill(0, sampleAt(at - 0.02), sampleAt(at + 0.02)),
  );
  const spans = speech.map(([start, end]) => ({ start, end }));
  return cutPhrases(samples, spans).map(phrase =>
    [phrase.spans[0].start, phrase.spans.at(-1).end].map(time =>
      Number(phrase.sourceTime(time).toFixed(1)),
    ),
  );
}

test('each pause ends a phrase', () => {
  const speech = [
    [0, 2],
    [2.2, 5],
    [7, 10],
  ];
  assert.deepEqual(phrasesOf(speech), speech);
  assert.deepEqual(phrasesOf([]), []);
});

test('a stray word joins the nearer phrase, and is kept if there is none', () => {
  assert.deepEqual(
    phrasesOf([
      [0, 0.3],
      [0.5, 2],
      [4, 4.3],
      [4.5, 6],
      [6.5, 6.8],
    ]),
    [
      [0, 2],
      [4, 6.8],
    ],
  );
  assert.deepEqual(phrasesOf([[3, 3.3]]), [[3, 3.3]]);
});

test('talk without a pause is cut where it is quietest', () => {
  assert.deepEqual(phrasesOf([[0, 10]], [0.5, 3, 6.5]), [
    [0, 3],
    [3, 6.5],
    [6.5, 10],
  ]);
});

test('a caption makes a sentence of each phrase', () => {
  assert.equal(
    captionOf([
      ' you have not slept?',
      ' ...',
      ' iPhones cost more,',
      ' Please understand',
    ]),
    'You have not slept? iPhones cost more. Please understand.',
  );
});

test('a sign-off is kept only if someone gave thanks', () => {
  const texts = [' Chaozhou beef balls', ' Thank you for watching!'];
  assert.equal(
    captionOf(texts, '潮州牛肉丸。不世之功。'),
    'Chaozhou beef balls.',
  );
  for (const said of ['潮州牛肉丸。多謝收睇！', 'Merci de votre attention.']) {
    assert.match(captionOf(texts, said), /Thank you for watching!$/);
  }
});
