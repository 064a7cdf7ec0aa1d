import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readText } from '../reading/index.js';
import { alternativesOf } from '../reading/syllables/index.js';
import { CANTONESE } from './cantonese.js';
import { drawnScore } from './drawnScore.js';
import { MANDARIN, TAIWANESE_MANDARIN } from './mandarin.js';
import { drawnSounds } from './phrasing.js';

const ACCENTS = { yue: CANTONESE, cmn: MANDARIN, 'cmn-TW': TAIWANESE_MANDARIN };

function soundsOf(text, language = 'yue') {
  const [sentence] = readText(text, { language }).sentences;
  return drawnSounds(sentence, ACCENTS[language]);
}
const symbolsOf = (...args) =>
  soundsOf(...args)
    .map(({ symbol }) => symbol)
    .join('')
    .trim();
const tonesOf = (...args) =>
  [...new Set(soundsOf(...args).flatMap(({ tone }) => tone ?? []))].map(
    ({ points }) => points,
  );
const slope = ([, middle, end]) => end - middle;
const lengthOf = (sounds, index) =>
  sounds
    .filter(({ token }) => token === index)
    .reduce((sum, { ms }) => sum + ms, 0);

test('every reading of every character can be drawn', () => {
  const characters = Array.from({ length: 0xa000 - 0x3400 }, (_, index) =>
    String.fromCodePoint(0x3400 + index),
  );
  for (const [language, accent] of Object.entries(ACCENTS)) {
    const readings = new Set(
      characters.flatMap(text => alternativesOf(text, language)),
    );
    assert.ok(readings.size > 1000);
    const failed = [...readings].filter(reading => {
      const tokens = [{ kind: 'syllable', text: '字', reading }];
      const { pitch } = drawnScore(drawnSounds({ tokens }, accent), 200);
      return !pitch.some(hertz => hertz > 100);
    });
    assert.deepEqual(failed, []);
  }
});

test('Jyutping becomes sounds that Kokoro knows', () => {
  assert.equal(symbolsOf('廣東話'), 'kwˈɔŋ tˈoŋ wˈa');
  assert.equal(symbolsOf('唔食五'), 'mm sˈek nŋ');
  assert.equal(symbolsOf('去雪'), 'hˈœy sˈyt');
});

test('呢啲嘢係佢嘅 has six syllables, and ends level', () => {
  const tones = tonesOf('呢啲嘢係佢嘅');
  assert.equal(tones.length, 6);
  assert.ok(Math.abs(slope(tones[5])) < 1);
});

test('a question rises at its end unless a word already asks it', () => {
  assert.ok(slope(tonesOf('你聽日去。').at(-1)) < 0);
  assert.ok(slope(tonesOf('你聽日去？').at(-1)) > 3);
  assert.ok(slope(tonesOf('你聽日去咩？').at(-1)) > 3);
  for (const asked of ['你去唔去？', '你幾時去？', '你去嗎？', '邊個去？']) {
    assert.ok(slope(tonesOf(asked).at(-1)) < 1, asked);
  }
});

test('pitch falls through a phrase and recovers after a pause, before which it slows', () => {
  const text = '今天東京剛剛開工，今天東京剛剛開工';
  const levels = tonesOf(text).map(([, middle]) => middle);
  assert.ok(
    levels[0] - levels[7] > 3 &&
      levels[8] - levels[7] > 2 &&
      levels[8] < levels[0],
  );
  const sounds = soundsOf('工工工，工');
  assert.ok(lengthOf(sounds, 2) > 1.2 * lengthOf(sounds, 1));
});

test('a Mandarin third tone rises before another, word by word', () => {
  const rising = text =>
    tonesOf(text, 'cmn')
      .slice(0, -1)
      .map(([, , end]) => end > 0);
  assert.deepEqual(rising('你好'), [true]);
  assert.deepEqual(rising('展览馆'), [true, true]);
  assert.deepEqual(rising('买雨伞'), [false, true]);
  assert.deepEqual(rising('好，好'), [false]);
});

test("Taiwan's accent has no retroflexes, and a narrower range", () => {
  assert.equal(symbolsOf('知識風', 'cmn').replace(/[→↗↓↘]/g, ''), 'ꭧɨ ʂɨ fəŋ');
  assert.equal(
    symbolsOf('知識風', 'cmn-TW').replace(/[→↗↓↘]/g, ''),
    'ʧɨ ʃɨ fʊŋ',
  );
  const rangeOf = language => {
    const points = tonesOf('山明水秀', language).flat();
    return Math.max(...points) - Math.min(...points);
  };
  assert.ok(rangeOf('cmn-TW') < 0.85 * rangeOf('cmn'));
});

test('English in Cantonese is high on its stress and low after it', () => {
  assert.match(symbolsOf('個schedule'), /skˈɛʤʊl$/);
  const [, stressed, after] = tonesOf('個schedule');
  assert.ok(stressed[1] - after[1] > 5);
});

test('a score has pitch and energy for every frame, and silent edges', () => {
  const { symbols, frames, pitch, energy, to } = drawnScore(
    soundsOf('你好，世界'),
    200,
  );
  assert.equal(frames.length, symbols.length);
  assert.equal(
    frames.reduce((sum, count) => sum + count),
    to,
  );
  assert.deepEqual([pitch.length, energy.length], [2 * to, 2 * to]);
  assert.deepEqual([pitch[0], pitch.at(-1)], [0, 0]);
});
