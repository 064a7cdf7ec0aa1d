import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createGuides } from './index.js';
import { framesOf } from './testing/frames.js';
import { BETWEEN_WORDS, createWordList, openWordList } from './wordList.js';

const WHOLE = Buffer.alloc(0);
const guideFor = createGuides(await openWordList());

function preferred(said, ...texts) {
  const guide = guideFor(framesOf(said));
  const scoreOf = text => guide.after(text).finalScore();
  return texts.sort((a, b) => scoreOf(b) - scoreOf(a))[0];
}

test('what was said wins over its written Chinese', () => {
  assert.equal(
    preferred('tau4 sin1 jau6 waa6', '剛才又說', '頭先又話'),
    '頭先又話',
  );
});

test('a word wins over other characters with its sound, in either script', () => {
  assert.equal(preferred('au4 juk6 jyun2', '牛肉園', '牛肉丸'), '牛肉丸');
  assert.equal(preferred('din6 waa2', '殿画', '电话'), '电话');
});

test('a syllable is neither dropped nor invented', () => {
  assert.equal(
    preferred('maan6 maan6 haang4', '慢行', '慢慢慢行', '慢慢', '慢慢行'),
    '慢慢行',
  );
});

test('English and digits stand for their syllables, and punctuation for none', () => {
  assert.equal(
    preferred(
      'daai3 foreign foreign foreign laa1',
      '帶啦',
      '帶尿袋啦',
      '帶power bank，啦。',
    ),
    '帶power bank，啦。',
  );
  assert.equal(
    preferred('saam1 baak3 man1', '蚊', 'sandbag蚊', '300蚊'),
    '300蚊',
  );
});

test('Cantonese spelt in Latin letters pays for each syllable as it goes', () => {
  const guide = guideFor(framesOf('ngo5 dei6 maan6 maan6 haang4'));
  for (const text of ['ngo ti man', 'ngotiman', 'NTM']) {
    assert.ok(guide.after(text).score(WHOLE) < -7, text);
  }
});

test('in Mandarin the guide only counts syllables, and refuses Cantonese words', () => {
  const guide = guideFor(framesOf('mandarin mandarin'));
  const scoreOf = text => guide.after(text).finalScore();
  assert.ok(Math.abs(scoreOf('他們') - scoreOf('霍姆')) < 0.1);
  assert.ok(scoreOf('他們') > scoreOf('佢哋') + 5);
  assert.deepEqual(guide.proposals(WHOLE), []);
});

test('proposals go on with the word, and with a character that has begun', () => {
  const guide = guideFor(framesOf('ci3 san1')).after('刺');
  assert.equal(guide.proposals(WHOLE)[0], '身');
  const begun = text => Buffer.from(text).subarray(0, 2);
  assert.deepEqual(guide.proposals(begun('新')), ['新']);
  assert.ok(guide.score(begun('身')) > guide.score(begun('貓')));
});

test('a text far longer than the speech still has a score', () => {
  const guide = guideFor(framesOf('hou2')).after('好'.repeat(50));
  assert.ok(Number.isFinite(guide.finalScore()));
});

test("the word list's chances sum to one after any text", () => {
  const { follow } = createWordList([
    ['乙', 3e6],
    ['甲', 1e6],
    ['甲乙', 2e6],
    ['甲𨋢', 4e6],
  ]);
  const { chance, context } = follow(BETWEEN_WORDS, '甲');
  const chances = [...'甲乙𨋢'].map(next => follow(context, next).chance);
  assert.deepEqual(
    [chance, ...chances].map(value => value.toFixed(3)),
    ['0.700', '0.100', '0.329', '0.571'],
  );
});
