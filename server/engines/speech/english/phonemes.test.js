import assert from 'node:assert/strict';
import { test } from 'node:test';
import { phonemesOf } from './phonemes.js';

const word = (text, spell) => phonemesOf([{ kind: 'english', text, spell }], 0);
const inPhrase = (phrase, index) =>
  phonemesOf(
    phrase.split(' ').map(text => ({ kind: 'english', text })),
    index,
  );

test('words come from the dictionary, however they are typed', () => {
  assert.equal(word('schedule'), 'skˈɛʤʊl');
  assert.equal(word('butter'), 'bˈʌTəɹ');
  assert.equal(word('CAFE'), word('cafe'));
  assert.equal(word('constructor'), 'kənstɹˈʌktəɹ');
});

test('British spellings, endings and joined words are built from known ones', () => {
  assert.equal(word('prioritise'), word('prioritize'));
  assert.equal(word('vapours'), word('vapors'));
  assert.equal(word("Kowloon's"), `${word('Kowloon')}z`);
  assert.equal(word('WhatsApped'), `${word('WhatsApp')}t`);
  assert.equal(word('unmute'), `ˌʌn${word('mute')}`);
  assert.equal(word('PayMe'), word('pay') + word('me'));
});

test('letters are spelt', () => {
  assert.equal(word('MTR', true), 'ˌɛmtˌiˈɑɹ');
  assert.equal(word('A', true), 'ˈA');
  assert.equal(word('CDs', true), 'sˌidˈiz');
  assert.equal(word('xkcd'), word('XKCD', true));
  assert.equal(word('OPEN', true), word('open'));
});

test('an unknown word is guessed, with a stress', () => {
  assert.equal(word('blorf'), 'blˈɔɹf');
});

test('neighbours choose among the sounds of a word', () => {
  assert.equal(inPhrase('we live here', 1), 'lˈɪv');
  assert.equal(inPhrase('a live show', 1), 'lˈIv');
  assert.equal(inPhrase('please record it', 1), 'ɹɪkˈɔɹd');
  assert.equal(inPhrase('have read it', 1), 'ɹˈɛd');
  assert.equal(inPhrase('the apple', 0), 'ði');
  assert.equal(inPhrase('the one', 0), 'ðə');
  assert.equal(inPhrase('want to go', 1), 'tə');
  assert.equal(inPhrase('want to', 1), 'tˈu');
});
