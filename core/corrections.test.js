import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as jyutping from 'to-jyutping';
import { textOf, timeWords } from './captions/words.js';
import {
  correctionIn,
  doubtsIn,
  occurrencesOf,
  retimeWords,
  wordAround,
} from './corrections.js';
import { createHomophoneFinder } from './homophones.js';

for (const [before, after, wrong, right] of [
  ['我去同羅灣', '我去銅鑼灣', '同羅灣', '銅鑼灣'],
  ['阿名負責', '阿明負責', '阿名', '阿明'],
  ['立壞咗', '𨋢壞咗', '立壞', '𨋢壞'],
  ['用 Figmar 畫', '用 Figmah 畫', 'Figmar', 'Figmah'],
  ['今日保糖', '今日煲湯', '保糖', '煲湯'],
  ['點樣煲。', '點樣炆燉。', '樣煲', '樣炆燉'],
  ['介紹名仔。', '介紹明仔。', '名仔', '明仔'],
  ['好呀好呀', '好呀，好呀'],
  ['我哋哋去', '我哋去'],
  ['冇改', '冇改'],
  ['短句', '成段由頭到尾都重新寫過晒嘅長篇文字'],
]) {
  test(`${before} to ${after} corrects ${wrong ?? 'no word'}`, () =>
    assert.deepEqual(
      correctionIn(before, after),
      wrong ? { wrong, right } : null,
    ));
}

test('of two corrections, the one at the caret is meant', () => {
  const [before, after] = ['千奇唔好喺度保糖', '千祈唔好喺度煲湯'];
  assert.equal(correctionIn(before, after, 2).right, '千祈');
  assert.equal(correctionIn(before, after, 8).right, '煲湯');
});

test('other occurrences are whole words, and not the right word itself', () => {
  const starts = (wrong, right, text) =>
    occurrencesOf({ wrong, right }, text).map(({ from }) => from);
  assert.deepEqual(starts('Ann', 'Anne', 'Ann, Annual 同Ann'), [0, 13]);
  assert.deepEqual(starts('蘿蔔', '紅蘿蔔', '蘿蔔同紅蘿蔔'), [0]);
});

test('words that stay keep their times and doubts, wherever the changes are', () => {
  const words = [...'我去街市買菜'].map((w, i) => ({
    w,
    start: i * 2,
    end: i * 2 + (i === 1 ? 1 : 2),
    doubt: true,
  }));
  const retimed = text => retimeWords(text, { start: 0, end: 12, words });
  const starts = text => retimed(text).map(word => word.start);
  assert.deepEqual(starts('佢哋去街市，買餸'), [0, 1, 2, 4, 6, 8, 10]);
  assert.deepEqual(starts('我去咗街市買啲菜'), [0, 2, 3, 4, 6, 8, 9, 10]);
  assert.deepEqual(starts('噉我買菜'), [0, 1, 8, 10]);
  assert.deepEqual(starts(' '), []);
  assert.equal(
    textOf(retimed('我去街市，買餸').filter(word => word.doubt)),
    '我去街市，買',
  );
});

test('doubtful words come in runs, without their punctuation', () => {
  const text = '夠火候，粟米 send 咗';
  const words = timeWords(text, { start: 0, end: 7 }).map((word, i) => ({
    ...word,
    doubt: [1, 2, 3, 5].includes(i),
  }));
  assert.deepEqual(
    doubtsIn(words).map(({ from, to }) => text.slice(from, to)),
    ['火候', '粟', 'send'],
  );
});

test('a tap takes the whole word, in either language', () => {
  const text = '聽日去街市 shopping 先';
  const at = offset => {
    const { from, to } = wordAround(text, offset);
    return text.slice(from, to);
  };
  assert.deepEqual([1, 3, 9].map(at), ['聽日', '街市', 'shopping']);
});

test('same-sounding words reach into neighbours, and the person’s own come first', () => {
  const find = createHomophoneFinder(jyutping);
  const offers = (text, from, to, terms) =>
    find(text, { from, to }, terms).map(offer => offer.text);
  assert.deepEqual(
    find('你千奇唔好遲', { from: 2, to: 3 })[0].text.slice(0, 2),
    '千祈',
  );
  assert.ok(offers('李好嗎', 0, 1).includes('你'));
  assert.ok(offers('一間公私', 2, 4).slice(0, 2).includes('公司'));
  assert.equal(offers('搵陳家明傾', 3, 4, ['陳嘉明'])[0], '陳嘉明');
  assert.deepEqual(offers('send 咗', 0, 4), []);
});

test('correcting one character of a word clears the doubt of all of it', () => {
  const words = [...'份布紙飲茶'].map((w, start) => ({
    w,
    start,
    end: start + 1,
    doubt: true,
  }));
  const corrected = retimeWords('份報紙飲茶', { start: 0, end: 5, words });
  assert.equal(
    corrected
      .filter(word => word.doubt)
      .map(word => word.w)
      .join(''),
    '份飲茶',
  );
});
