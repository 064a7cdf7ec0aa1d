import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { encodeWav, floatToPcm } from '../../../../core/wav.js';
import { joinClips, readClips } from '../../trialClips/clips.js';
import { createLog } from '../../../plumbing/log.js';
import { readSettings } from '../../../settings.js';
import { createEnglishTranslator } from './index.js';

const SENTENCES = {
  'zh-HK_22308038': /month/i,
  'zh-HK_23675496': /continu|follow/i,
  'zh-HK_23397225': /slow|black|dark/i,
};

test('whisper-small translates every sentence of a window', async t => {
  const folder = await mkdtemp(join(tmpdir(), 'english-'));
  const english = createEnglishTranslator(readSettings(), createLog('silent'));
  t.after(() => Promise.all([english.stop(), rm(folder, { recursive: true })]));
  const clips = (await readClips()).filter(({ id }) => id in SENTENCES);
  const { samples } = await joinClips(clips, { pauseSec: 0 });
  const audioPath = join(folder, 'window.wav');
  await writeFile(audioPath, encodeWav(floatToPcm(samples)));

  const text = await english.translate({ audioPath, language: 'yue' });
  Object.values(SENTENCES).forEach(words => assert.match(text, words));
});
