import assert from 'node:assert/strict';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import pino from 'pino';
import { HubUnreachable } from '../models/index.js';
import { createTranslationEngine } from './index.js';

const HEARD = { 'written-chinese': '他們現在吃飯。' };
const english = {
  prepare() {},
  translate: ({ language }) => `English from ${language}`,
  stop() {},
};

function withWhisperAlone(t, prepare = () => {}) {
  const recognition = { prepare, hear: ({ task }) => ({ text: HEARD[task] }) };
  const settings = { modelsDir: join(tmpdir(), 'no-models'), hubOffline: true };
  const engine = createTranslationEngine(
    settings,
    pino({ enabled: false }),
    recognition,
    { english },
  );
  t.after(engine.stop);
  return engine;
}

test('without Hy-MT2, each pair takes the Whisper task that it needs, or none', async t => {
  const engine = withWhisperAlone(t);
  assert.match((await engine.offer()).missingModel, /Hy-MT2/);
  for (const [text, language, target, expected] of [
    ['佢哋而家食飯。', 'yue', 'en', 'English from yue'],
    ['佢哋而家食飯。', 'yue', 'zh-Hant', '他們現在吃飯。'],
    ['佢哋而家食飯。', 'yue', 'zh-Hans', '他们现在吃饭。'],
    ['說話', 'cmn', 'zh-Hans', '说话'],
    ['Hello.', 'en', 'en', 'Hello.'],
    ['', null, 'en', ''],
  ]) {
    assert.equal(
      await engine.translate({ heard: { text, language }, target }, {}),
      expected,
    );
  }
});

test('a lost connection while fetching Whisper is tried again', async t => {
  let online = false;
  const engine = withWhisperAlone(
    t,
    () => online || Promise.reject(new HubUnreachable('no route')),
  );
  await assert.rejects(engine.offer(), { code: 'model_unreachable' });
  online = true;
  assert.equal((await engine.offer()).targets[0].id, 'en');
});
