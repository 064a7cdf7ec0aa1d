import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFactCheck } from './facts.js';

const inventions = createFactCheck(
  '陳生: 報價八十萬，七成做好，百分之五失敗。Mandy 禮拜三同阿強傾，三月十五號上架，聽日出兩萬五。We need two hundred and twenty chairs.',
);

test('a name, figure or date may be spelt another way', () => {
  for (const text of [
    '陳先生說報價是80萬，即 $800,000。',
    '已完成70%，5%失敗。',
    '阿強和Mandy星期三商量，3月15日上架。',
    '明天付25,000元。',
    'They need 220 chairs, said Mandy.',
  ]) {
    assert.deepEqual(inventions(text), [], text);
  }
});

test('one that was not said is found', () => {
  for (const text of [
    '報價八萬。',
    '3月16日上架。',
    '星期四商量。',
    '月底上架。',
    '阿明負責。',
    '李先生同意。',
    'Peter負責。',
    'They need thirty chairs.',
    'It goes to Peter.',
    'It opens in June.',
  ]) {
    assert.equal(inventions(text).length, 1, text);
  }
});
