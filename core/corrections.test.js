import assert from 'node:assert/strict';
import { test } from 'node:test';
import { correctedTerm } from './corrections.js';

for (const [before, after, term] of [
  ['我去堅泥地成', '我去堅尼地城', '尼地城'],
  ['阿名負責', '阿明負責', '阿明'],
  ['立壞咗', '𨋢壞咗', '𨋢壞'],
  ['用 Figmar 畫', '用 Figmah 畫', 'Figmah'],
  ['好呀好呀', '好呀，好呀', null],
  ['我哋哋去', '我哋去', null],
  ['冇改', '冇改', null],
  ['短句', '成句由頭到尾都重新寫過晒嘅長句子', null],
]) {
  test(`${before} to ${after} suggests ${term}`, () =>
    assert.equal(correctedTerm(before, after), term));
}
