// The engine with its real model, on recordings of people.
import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { encodeWav, floatToPcm, SPEECH_RATE } from '../../../core/wav.js';
import { decodeClip, readClips } from '../trialClips/clips.js';
import { createLog } from '../../plumbing/log.js';
import { readSettings } from '../../settings.js';
import { joinSamples, sampleAt } from '../audio/samples.js';
import { createRecognitionEngine } from './index.js';

const engine = createRecognitionEngine(
  { ...readSettings(), recogniser: 'whisper', threads: 2 },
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

// Plucked chords, two a second.
const music = seconds =>
  silence(seconds).map((_, i) => {
    const time = i / SPEECH_RATE;
    const root = [220, 262, 196, 294][Math.floor(time * 2) % 4];
    const chord = [1, 1.26, 1.5, 2, 3].reduce(
      (sum, ratio) => sum + Math.sin(2 * Math.PI * root * ratio * time),
      0,
    );
    return 0.08 * chord * Math.exp(-4 * (time % 0.5));
  });

async function saved(name, ...parts) {
  const audioPath = join(folder, `${name}.wav`);
  await writeFile(audioPath, encodeWav(floatToPcm(joinSamples(parts))));
  return audioPath;
}

const transcribe = (audioPath, request) =>
  engine.transcribe({ audioPath, startSec: 0, last: true, ...request });

test('music and silence give no text, and the speech after them has its own time', async () => {
  const first = await saved('music', music(20), silence(10));
  const { text } = await transcribe(first, { last: false });
  assert.equal(text, '');
  const second = await transcribe(
    await saved('speech', silence(0.5), await clip('zh-HK_23656699')),
    {
      startSec: 29.5,
      previous: { audioPath: first, startSec: 0 },
    },
  );
  assert.match(second.text, /^你太多心[啦喇][。！]$/);
  assert.ok(second.words.every(word => word.start > 30 && word.end < 32.6));
  assert.equal(second.voiceprints.length, 1);
});

test('Cantonese, English and Mandarin in turn each stay as spoken', async () => {
  const turns = await Promise.all(
    ['zh-HK_23675496', 'en_699200', 'zh-CN_18978437'].map(clip),
  );
  const { text } = await transcribe(await saved('turns', ...turns));
  assert.match(
    text,
    /^有關事情我哋會.*first time.*the other.*包含了數百種發行版的/,
  );
});

test('a doubled syllable across a join is written twice, not more or less', async () => {
  const slowly = await clip('zh-HK_23397225');
  const { words } = await transcribe(await saved('alone', slowly));
  const all = joinSamples([silence(29.5 - words[0].start), slowly]);
  const first = await saved('before', all.subarray(0, sampleAt(30)));
  const { text } = await transcribe(first, { last: false });
  const rest = await transcribe(
    await saved('after', all.subarray(sampleAt(29.5))),
    {
      startSec: 29.5,
      previous: { audioPath: first, startSec: 0 },
    },
  );
  assert.match(text + rest.text, /^慢慢變黑又得/);
});

test('another language is heard and named', async () => {
  const audioPath = await saved('japanese', await clip('ja_20074627'));
  const { text, language } = await engine.hear({
    audioPath,
    task: 'transcribe',
  });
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
