// The real sherpa-onnx on a graph that has SenseVoice's inputs and metadata but
// says the same for any sound. It tests our calls, and nothing of the model.
import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import onnxProto from 'onnx-proto';
import { FLOAT, GraphWriter } from '../onnx/graphWriter.js';
import { openSenseVoice, turnsOfResult } from './senseVoice.js';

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
  // The last token is said only when a language is given.
  const last = new Float32Array(data.length);
  const at = data.lastIndexOf(1);
  [data[at], last[at]] = [-1, 1];
  const [always, whenTold] = [data, last].map(scores =>
    graph.constant({ data: scores, shape: [1, FRAMES, TOKENS.length] }),
  );
  const told = graph.op('Cast', ['language'], { to: FLOAT });
  graph.finish({
    logits: graph.op('Add', [always, graph.op('Mul', [whenTold, told])]),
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

const folder = await mkdtemp(join(tmpdir(), 'sensevoice-'));
after(() => rm(folder, { recursive: true }));
await writeModel(folder);
const samples = new Float32Array(4 * 16000);

const wording = turns =>
  turns.map(({ language, pieces }) => [
    language,
    pieces.map(({ text }) => text).join(''),
  ]);

test('the language setting reaches the model', async () => {
  const { recognise } = await openSenseVoice({ folder, threads: 1 });
  for (const [language, text] of [
    ['auto', '呢只猫唔系我嘅，'],
    ['yue', '呢只猫唔系我嘅， sorry'],
    ['mixed', '呢只猫唔系我嘅， sorry'],
  ]) {
    const { turns } = await recognise({ samples, spans: [] }, { language });
    assert.deepEqual(wording(turns), [['yue', text]]);
  }
});

test('the wording decides the language, whatever the tag', () => {
  for (const [lang, text, language] of [
    ['<|zh|>', '唔好郁', 'yue'],
    ['<|ja|>', '今日开会', 'yue'],
    ['<|yue|>', '他们没来', 'cmn'],
    ['<|zh|>', 'ごはんを食べます', 'ja'],
    ['<|ko|>', '안녕', 'ko'],
  ]) {
    const tokens = [...text];
    const timestamps = tokens.map((_, i) => i / 4);
    assert.deepEqual(wording(turnsOfResult({ lang, tokens, timestamps }, 3)), [
      [language, text],
    ]);
  }
});
