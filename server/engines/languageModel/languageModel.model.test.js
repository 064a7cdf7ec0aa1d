import assert from 'node:assert/strict';
import { link, mkdir, mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import pino from 'pino';
import { readSettings } from '../../settings.js';
import { createModelStore } from '../models/index.js';
import { translateText } from '../translation/text.js';
import { createLanguageModel } from './index.js';
import { tryModel } from './trial.js';

const DOWNLOADS = {
  id: 'HuggingFaceTB/SmolLM2-135M-Instruct',
  revision: '12fd25f77366fa6b3b4b768ec3050bf629380bac',
  files: [
    [
      'config.json',
      861,
      '8eb740e8bbe4cff95ea7b4588d17a2432deb16e8075bc5828ff7ba9be94d982a',
    ],
    [
      'tokenizer.json',
      2104556,
      '9ca9acddb6525a194ec8ac7a87f24fbba7232a9a15ffa1af0c1224fcd888e47c',
    ],
    [
      'model.safetensors',
      269060552,
      '5af571cbf074e6d21a03528d2330792e532ca608f24ac70a143f6b369968ab8c',
    ],
  ].map(([path, bytes, sha256]) => ({ path, bytes, sha256 })),
};
const SMALL = {
  ...DOWNLOADS,
  built: 'model.gguf',
  splitter: 'smollm',
  chat: { preamble: '', answerOpening: '' },
};

test('a small model is written to GGUF over a damaged file, answers, and fails the trial', async t => {
  const log = pino({ enabled: false });
  const settings = { ...readSettings(), languageModel: undefined, threads: 1 };
  const kept = await createModelStore(settings, log).ensure(DOWNLOADS);
  const modelsDir = await mkdtemp(join(kept, 'test-'));
  const folder = join(modelsDir, SMALL.id);
  await mkdir(folder, { recursive: true });
  await Promise.all(
    SMALL.files.map(({ path }) => link(join(kept, path), join(folder, path))),
  );
  await writeFile(join(folder, SMALL.built), 'GGUF');
  const model = createLanguageModel({ ...settings, modelsDir }, log, {
    candidates: [SMALL],
    trial: async () => ({}),
  });
  t.after(() => model.stop().then(() => rm(modelsDir, { recursive: true })));

  const stages = new Set();
  const { writer } = await model.choose({
    isUrgent: true,
    onProgress: ({ stage }) => stages.add(stage),
  });
  assert.ok(stages.has('prepare'));
  assert.ok(
    !(await readdir(folder)).includes('model.safetensors'),
    'only the result is kept',
  );

  const ask = (turns, more) =>
    writer.writeLine({
      lane: { name: 'test', contextSize: 512 },
      turns,
      maxTokens: 12,
      ...more,
    });
  const question = `${'We sat by the river all day. '.repeat(15)}My dog is called Biscuit. What is my dog called?`;
  assert.match((await ask([question, 'Your dog is called'])).text, /Biscuit/);
  assert.deepEqual(
    await ask(['What is the capital of France?', 'The capital of France is'], {
      until: /\./,
    }),
    {
      text: ' Paris.',
      end: 'sentence',
    },
  );
  const [control] = await writer.countTokens(['<|im_end|>']);
  assert.ok(control > 3, 'a control token in text stays text');

  assert.match(
    await translateText(writer, {
      text: 'Bonjour, mon ami.',
      from: 'fr',
      target: 'en',
    }),
    /friend/i,
  );
  // The trial's summaries run for real. Its thirty translations would take a minute.
  const mute = { text: '', end: 'answer' };
  const writeLine = input =>
    input.lane.name === 'translation' ? mute : writer.writeLine(input);
  await assert.rejects(
    tryModel({ ...writer, writeLine }, () => {}),
    /cannot translate/,
  );
});
