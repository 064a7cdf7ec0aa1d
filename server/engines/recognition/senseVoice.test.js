// The real sherpa-onnx on a graph that has SenseVoice's inputs and metadata but
// always gives the same scores. It tests our calls, and nothing of the model.
import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import onnxProto from 'onnx-proto';
import { GraphWriter } from '../onnx/graphWriter.js';
import { hearRecording } from './hear.js';
import { openSenseVoice } from './senseVoice.js';
import { openVoiceActivity } from '../audio/voiceActivity.js';

const { ModelProto, TensorProto } = onnxProto.onnx;
const FEATURES = 560;
const FRAMES = 100;
const SAID = [
  '<|yue|>',
  '<|NEUTRAL|>',
  '<|Speech|>',
  '<|withitn|>',
  ...'呢只猫唔系我嘅，',
  '▁sorry',
];
const TOKENS = ['<blank>', ...SAID];
const METADATA = {
  vocab_size: TOKENS.length,
  lfr_window_size: 7,
  lfr_window_shift: 6,
  normalize_samples: 0,
  with_itn: 14,
  without_itn: 15,
  lang_auto: 0,
  lang_zh: 3,
  lang_en: 4,
  lang_yue: 7,
  lang_ja: 11,
  lang_ko: 12,
  neg_mean: Array(FEATURES).fill(0),
  inv_stddev: Array(FEATURES).fill(1),
};

async function writeModel(folder) {
  const path = join(folder, 'model.int8.onnx');
  const graph = new GraphWriter(path);
  graph.input('x', [1, 'frames', FEATURES]);
  for (const name of ['x_length', 'language', 'text_norm']) {
    graph.input(name, [1], TensorProto.DataType.INT32);
  }
  const data = new Float32Array(FRAMES * TOKENS.length);
  // Four tags come first, and then a token every 240 ms.
  SAID.forEach(
    (_, i) => (data[(i < 4 ? i : 4 * (i - 2)) * TOKENS.length + i + 1] = 1),
  );
  graph.finish({
    logits: graph.constant({ data, shape: [1, FRAMES, TOKENS.length] }),
  });
  const model = ModelProto.decode(await readFile(path));
  model.metadataProps = Object.entries(METADATA).map(([key, value]) => ({
    key,
    value: String(value),
  }));
  await writeFile(path, ModelProto.encode(model).finish());
  await writeFile(
    join(folder, 'tokens.txt'),
    TOKENS.map((token, id) => `${token} ${id}\n`),
  );
}

test("SenseVoice's tokens come through sherpa-onnx as Hong Kong text", async t => {
  const folder = await mkdtemp(join(tmpdir(), 'sensevoice-'));
  t.after(() => rm(folder, { recursive: true }));
  await writeModel(folder);
  const parts = {
    findSpeech: await openVoiceActivity(),
    recogniser: await openSenseVoice({ folder, threads: 1 }),
  };
  const audioPath = fileURLToPath(new URL('./selfCheck.wav', import.meta.url));
  assert.deepEqual(
    await hearRecording(parts, { audioPath, task: 'transcribe' }),
    {
      text: '呢隻貓唔係我嘅，sorry。',
      language: 'yue',
    },
  );
});
