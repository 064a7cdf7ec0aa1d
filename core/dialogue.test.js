import assert from 'node:assert/strict';
import { test } from 'node:test';
import { castRoles, findNames } from './dialogue.js';
import { findVoice } from './voices.js';

test('people who speak are found, however their lines are set out', () => {
  const dialogues = {
    '阿明：食咗飯未\n阿芳：食咗': ['阿明', '阿芳'],
    'A: Hi\nB: Hello\nA: Bye': ['A', 'B'],
    '**Mr. Chan:** Ready?\n- Mary (laughing): Yes.': ['Mr. Chan', 'Mary'],
    '[0:00] 講者 1：早晨\n[0:04] 講者 2：一陣見': ['講者 1', '講者 2'],
    '日期：5月3日\n侍應︰要咩？\n志強︰凍檸茶\n侍應︰好': ['侍應', '志強'],
  };
  for (const [text, names] of Object.entries(dialogues)) {
    assert.deepEqual(findNames(text), names);
  }
});

test('notices, menus, times and links are not dialogues', () => {
  for (const text of [
    '日期：5月3日\n地點：禮堂\n日期：5月4日\n地點：操場',
    '時間：下午三時。\n講者：陳博士\n主持人：李小姐',
    '餐湯：羅宋湯\n主菜：牛扒',
    'Date: 3 May\nVenue: Hall\nDress code: Casual.',
    'At 10:30 we go.\nBy 11:45 we stop.\nhttps://a.hk\nhttp://b.hk',
    '阿明：得我一個講。\n阿明：係。',
  ]) {
    assert.deepEqual(findNames(text), [], text);
  }
});

test('names get voices that suit them, that differ, and that were chosen', () => {
  const voicesOf = (names, chosen = {}) =>
    castRoles(names, findVoice('yue-female'), chosen).map(r => r.voiceId);
  assert.deepEqual(voicesOf(['甲', '乙']), ['yue-female', 'yue-male']);
  assert.deepEqual(voicesOf(['職員', '陳太']), ['yue-male', 'yue-female']);
  assert.deepEqual(voicesOf(['constructor', 'Tom'], { Tom: 'en-male' }), [
    'yue-female',
    'en-male',
  ]);
});
