// The engine with its real model, on recordings of people.
import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { encodeWav, floatToPcm } from '../../../core/wav.js';
import { decodeClip, readClips } from '../trialClips/clips.js';
import { createLog } from '../../plumbing/log.js';
import { readSettings } from '../../settings.js';
import { joinSamples, sampleAt } from '../audio/samples.js';
import { music } from '../audio/testing/music.js';
import { createRecognitionEngine } from './index.js';

const engine = createRecognitionEngine(
  {
    ...readSettings(),
    recogniser: 'whisper',
    speakerModel: 'whisper',
    threads: 2,
  },
  createLog('silent'),
);
const folder = await mkdtemp(join(tmpdir(), 'recognition-'));
const clips = await readClips();
before(() => engine.fetchModels());
after(async () => {
  await engine.stop();
  await rm(folder, { recursive: true });
});

const clip = id => decodeClip(clips.find(row => row.id === id).path);
const silence = seconds => new Float32Array(sampleAt(seconds));

async function saved(name, ...parts) {
  const audioPath = join(folder, `${name}.wav`);
  await writeFile(audioPath, encodeWav(floatToPcm(joinSamples(parts))));
  return audioPath;
}

const transcribe = (audioPath, request) =>
  engine.transcribe({ audioPath, startSec: 0, last: true, ...request });

test('music gives no text, and the speech after it has its own time', async () => {
  const speech = await clip('zh-HK_23656699');
  const { text, words, voiceprints } = await transcribe(
    await saved('music', music(sampleAt(4)), silence(2), speech),
  );
  assert.match(text, /^你太多心[啦喇][。！]$/);
  assert.ok(words.every(word => word.start > 6 && word.end < 8.6));
  assert.equal(voiceprints.length, 1);
});

test('Cantonese, quiet English and Mandarin in turn each stay as spoken', async () => {
  const [yue, en, cmn] = await Promise.all(
    ['zh-HK_23675496', 'en_699200', 'zh-CN_18978437'].map(clip),
  );
  const quiet = en.map(value => value / 25);
  const { text } = await transcribe(await saved('turns', yue, quiet, cmn));
  assert.match(
    text,
    /^有關事情我哋會.*first time.*the other.*包含了數百種發行版的/,
  );
});

test('another language is heard and named', async () => {
  const audioPath = await saved('japanese', await clip('ja_20074627'));
  const { text, language } = await engine.hear({ audioPath });
  assert.equal(language, 'ja');
  assert.match(text, /^日本人は.*を食べます/);
});

test('a single sample gives no text, and a file that is not audio is refused', async () => {
  assert.equal(
    (await transcribe(await saved('sample', Float32Array.of(0.5)))).text,
    '',
  );
  await assert.rejects(transcribe(import.meta.filename), /not a mono 16 kHz/);
});
