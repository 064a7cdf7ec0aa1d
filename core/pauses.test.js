import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findPauses } from './pauses.js';

const secondsIn = text => findPauses(text).map(({ seconds }) => seconds);

test('a pause is understood however people write it', () => {
  const marks = {
    '（停頓三秒）': 3,
    '(停顿两秒钟)': 2,
    '【停頓 ２．５ 秒】': 2.5,
    '（停頓半秒）': 0.5,
    '（停頓一秒半）': 1.5,
    '（停頓十秒）': 10,
    '（暫停二十五秒）': 25,
    '（停頓一分鐘）': 60,
    '（停頓）': 1,
    '[pause 3s]': 3,
    '[Pause: 500 ms]': 0.5,
    '(pause for 2 seconds)': 2,
    '[pause 4]': 4,
  };
  for (const [mark, seconds] of Object.entries(marks)) {
    assert.deepEqual(findPauses(`好${mark}好`), [
      { start: 1, end: 1 + mark.length, seconds },
    ]);
  }
});

test('other brackets are words', () => {
  assert.deepEqual(
    secondsIn(
      '泳池（暫停）（停3分鐘）(pause the video) 停頓三秒 [pause 1.2.3s]',
    ),
    [],
  );
});
