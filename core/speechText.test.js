import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  countCharacters,
  splitForSpeech,
  withoutCharacters,
} from './speechText.js';

test('characters are code points after NFC, trimming and one kind of line end', () => {
  assert.equal(countCharacters(' 搭𨋢\r\ne\u0301 '), 4);
});

test('text within the limit is one piece, and blank text none', () => {
  assert.deepEqual(splitForSpeech('𨋢'.repeat(5000)), ['𨋢'.repeat(5000)]);
  assert.deepEqual(splitForSpeech(' \n'), []);
});

test('longer text is cut after a sentence, and loses nothing', () => {
  const text = '今日天氣好好，我哋去飲茶。'.repeat(900);
  const pieces = splitForSpeech(text);
  assert.deepEqual(pieces.map(countCharacters), [4992, 4992, 1716]);
  assert.equal(pieces.join(''), text);
});

test('an English cut falls between words, never inside a price', () => {
  const pieces = splitForSpeech('pay $3.50 now '.repeat(400));
  assert.equal(pieces.join(' '), 'pay $3.50 now '.repeat(400).trim());
});

test('text with no place to cut is cut between whole characters', () => {
  const pieces = splitForSpeech(`a${'𨋢'.repeat(5000)}`);
  assert.deepEqual(pieces, [`a${'𨋢'.repeat(4999)}`, '𨋢']);
});

test('what is left unsaid takes its punctuation with it, and no other', () => {
  assert.equal(withoutCharacters('好，𨋢。OK, go!', ['好', '𨋢']), 'OK, go!');
});
