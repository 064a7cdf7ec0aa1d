import assert from 'node:assert/strict';
import { DatabaseSync } from 'node:sqlite';
import { test } from 'node:test';
import {
  excerptOf,
  matchesIn,
  searchable,
  searchPattern,
  surestMatches,
} from './searchPattern.js';

const glob = new DatabaseSync(':memory:').prepare('SELECT ? GLOB ? AS found');

for (const [query, text, found] of [
  ['煲汤', '今日煲湯', true],
  ['煲湯', '今日煲汤', true],
  ['裡面', '喺裏面', true],
  ['里面', '喺裡面', true],
  [' 𨋢\u200b ', '搭𨋢', true],
  ['ＥＰ２', '入門 ep2', true],
  ['power  BANK', '帶power bank', true],
  ['大家好今日', '大家好，今日我哋', true],
  ['大家好，今日', '大家好今日我哋', true],
  ['SEND埋', '我 send 埋個 link', true],
  ['ep2', '入門ＥＰ２', true],
  ['3.5', '加35蚊', false],
  ['35', '加3.5蚊', false],
  ['，', '好，得', true],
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
    const stored = pattern.isLiteral ? text : searchable(text);
    assert.equal(Boolean(glob.get(stored, pattern.glob).found), found);
    assert.ok(glob.get(text, pattern.looseGlob).found || !found);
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

test('a match may run from one line into the next', () =>
  assert.deepEqual(
    matchesIn(['大家好！', '今日好', '', '今晚好今'], searchPattern('好今')),
    [
      [
        { index: 0, from: 2, to: 4 },
        { index: 1, from: 0, to: 1 },
      ],
      [
        { index: 1, from: 2, to: 3 },
        { index: 2, from: 0, to: 0 },
        { index: 3, from: 0, to: 1 },
      ],
      [{ index: 3, from: 2, to: 4 }],
    ],
  ));

test('Replace all takes what was typed, and its other forms only when that is absent', () => {
  const surest = (query, ...found) => surestMatches(found, query, text => text);
  assert.deepEqual(surest('大家', '大家', '大，家', null), ['大家']);
  assert.deepEqual(surest('Send埋', 'send 埋', 'send，埋'), ['send 埋']);
  assert.deepEqual(surest('煲汤', '煲湯', null), ['煲湯']);
});
