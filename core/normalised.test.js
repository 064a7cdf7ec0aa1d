import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hasTooManyMarks, normalised } from './normalised.js';

test('real writing is normalised as ever', () => {
  for (const text of ['Vie\u0323\u0302t', '𨋢\u{e0100}', 'ｶﾞ', '1️⃣', 'ཧྐྵྨླྺྼྻྂ']) {
    assert.equal(hasTooManyMarks(text), false);
    for (const form of ['NFC', 'NFKC', 'NFD']) {
      assert.equal(normalised(text, form), text.normalize(form));
    }
  }
});

test('a run of marks is cut to 30 before it is sorted', () => {
  for (const pair of ['\u0301\u0316', '\uff9e\u0316', '\u{1d165}\u0316']) {
    const flood = `x${pair.repeat(200_000)}好`;
    assert.equal(hasTooManyMarks(flood), true);
    assert.equal(
      normalised(flood, 'NFKD'),
      `x${pair.repeat(15)}好`.normalize('NFKD'),
    );
  }
});
