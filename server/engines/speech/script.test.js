import assert from 'node:assert/strict';
import { test } from 'node:test';
import { planParts } from './plan.js';
import { describeScript, readScript } from './script.js';

const voiceId = 'yue-female';
const rolesOf = voices =>
  Object.entries(voices).map(([name, id]) => ({ name, voiceId: id }));

test('each turn has its voice, a shared voice another pitch, and no name is said', () => {
  const text = '開場\n甲：早晨。\n你好。\n乙（笑）：好\n地點：禮堂\n丙：再見';
  const roles = rolesOf({ 甲: 'yue-male', 乙: 'cmn-male', 丙: 'yue-male' });
  const { sentences } = readScript(text, { voiceId, roles });
  assert.deepEqual(
    sentences.map(({ spoken, voice }) => [spoken, voice.id, voice.semitones]),
    [
      ['開場', 'yue-female', 0],
      ['早晨', 'yue-male', 0],
      ['你好', 'yue-male', 0],
      ['好', 'cmn-male', 0],
      ['地點：禮堂', 'cmn-male', 0],
      ['再見', 'yue-male', 3],
    ],
  );
  assert.equal(text.slice(sentences[1].start, sentences[1].end), '甲：早晨。');
  assert.equal(
    describeScript(text, { voiceId, roles }).spoken,
    '開場。\n早晨。\n你好。\n好。\n地點：禮堂。\n再見。',
  );
  assert.match(describeScript(text, { voiceId }).spoken, /甲：早晨/);
});

test('a choice holds only in its own language', () => {
  const roles = rolesOf({ 甲: 'cmn-male', 乙: 'tw-male' });
  const choices = [{ word: '行', at: 0, reading: 'hang2', language: 'cmn-TW' }];
  const { tokens } = describeScript('甲：行\n乙：行', {
    voiceId,
    roles,
    choices,
  });
  assert.deepEqual(
    tokens.map(({ reading }) => reading),
    ['xing2', 'hang2'],
  );
});

test('pauses are silence of their length, first, inside a sentence and last', () => {
  const text = '[pause 1s]蘋果（停頓十秒）香蕉。（停頓半秒）';
  const { sentences, pauses } = readScript(text, { voiceId });
  assert.deepEqual(
    planParts(sentences, pauses).map(part =>
      part.utterance ? `rests ${part.restSec}` : part.seconds,
    ),
    [1, 'rests 0', 5, 5, 'rests 0', 0.5],
  );
  assert.equal(
    text.slice(sentences[0].start, sentences[0].end),
    '蘋果（停頓十秒）',
  );
  assert.equal(describeScript(text, { voiceId }).spoken, '蘋果。\n香蕉。');
});
