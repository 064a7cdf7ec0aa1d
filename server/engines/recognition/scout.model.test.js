import assert from 'node:assert/strict';
import { test } from 'node:test';
import { folderOf } from '../models/testing/index.js';
import { decodeClip, readClips } from '../trialClips/clips.js';
import { WHISPER_TINY as model } from './catalogue.js';
import { openScout } from './senseVoice.js';

test('the scout finds speech in a language that is not on its list', async () => {
  const options = { model, folder: await folderOf(model), threads: 1 };
  const isOther = await openScout(options, ['zh', 'yue']);
  const clips = await readClips();
  for (const [id, expected] of [
    ['zh-HK_22240976', false],
    ['zh-HK_23397225', false],
    ['ja_20074627', true],
  ]) {
    const { path } = clips.find(clip => clip.id === id);
    assert.equal(await isOther(await decodeClip(path)), expected, id);
  }
});
