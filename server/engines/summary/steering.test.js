import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readRequest } from './steering.js';

test('a request is never read as its opposite', () => {
  const cases = {
    keep: [
      '唔好漏咗管理費',
      "don't forget the budget",
      'Don’t leave out the budget',
      '不要遗漏管理费',
      '記得提埋管理費',
    ],
    omit: [
      '唔好提管理費',
      "don't mention the budget",
      'skip the budget',
      '不要管理费',
      'forget the budget',
    ],
    only: ['只要管理費', 'just the budget'],
    favour: ['管理費', '特別留意管理費', 'focus on the budget'],
  };
  for (const [intent, requests] of Object.entries(cases)) {
    for (const request of requests) {
      const [clause] = readRequest(request).clauses;
      assert.equal(clause.intent, intent, request);
      assert.match(clause.subject, /管理費|budget/);
    }
  }
});

test('a language is asked for, and not merely named', () => {
  for (const [request, language] of [
    ['用英文', 'en'],
    ['English please', 'en'],
    ['三點，翻译成日文', 'ja'],
    ['用簡體中文寫', 'zh-Hans'],
    ['write it in Chinese', 'zh-Hant'],
    ['唔好用英文', undefined],
    ['集中講英文考試', undefined],
    ['英文考試', undefined],
  ]) {
    assert.equal(readRequest(request).language, language, request);
  }
});

test('a length is read', () => {
  for (const [request, size] of [
    ['兩點就夠', 2],
    ['5 points', 5],
    ['詳細啲', 12],
    ['唔使太詳細', 3],
    ["don't be too long", 3],
    ['', 6],
  ]) {
    assert.equal(readRequest(request).size(6), size, request);
  }
});
