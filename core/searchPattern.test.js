import assert from 'node:assert/strict';
import { DatabaseSync } from 'node:sqlite';
import { test } from 'node:test';
import { excerptOf, searchPattern } from './searchPattern.js';

const glob = new DatabaseSync(':memory:').prepare('SELECT ? GLOB ? AS found');

for (const [query, text, found] of [
  ['煲汤', '今日煲湯', true],
  ['煲湯', '今日煲汤', true],
  ['裡面', '喺裏面', true],
  ['里面', '喺裡面', true],
  [' 𨋢\u200b ', '搭𨋢', true],
  ['ＥＰ２', '入門 ep2', true],
  ['power  BANK', '帶power bank', true],
  ['50%', '減50%', true],
  ['[a]*?', 'x[a]*?y', true],
  ['^_^', '好^_^', true],
  ['*', '冇星', false],
  ['?', '冇問號', false],
  ['.', '冇點', false],
  ['煲飯', '今日煲湯', false],
]) {
  test(`${query} ${found ? 'is' : 'is not'} in ${text}`, () => {
    const pattern = searchPattern(query);
    assert.equal(pattern.regExp.test(text), found);
    assert.equal(Boolean(glob.get(text, pattern.glob).found), found);
  });
}

test('a blank query is no search', () =>
  assert.equal(searchPattern(' 　'), null));

test('an excerpt starts just before the match', () => {
  const text = `${'𨋢'.repeat(50)}煲湯`;
  assert.equal(
    excerptOf(text, searchPattern('煲汤')),
    `…${'𨋢'.repeat(12)}煲湯`,
  );
});
