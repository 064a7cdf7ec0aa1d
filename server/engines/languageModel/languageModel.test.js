import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import pino from 'pino';
import { createLanguageModels } from './index.js';

const WIDTH = 32;
const BYTE_TOKENS = Array.from(
  { length: 256 },
  (_, n) => `<0x${n.toString(16).toUpperCase().padStart(2, '0')}>`,
);
const TOKENS = ['<unk>', '<s>', '</s>', '好', ...BYTE_TOKENS];
const [UINT32, INT32, FLOAT32, STRING, ARRAY] = [4, 5, 6, 8, 9];

const bytesOf = typed => Buffer.from(typed.buffer);
const u32 = n => bytesOf(Uint32Array.of(n));
const u64 = n => bytesOf(BigUint64Array.of(BigInt(n)));
const text = string => [u64(Buffer.byteLength(string)), Buffer.from(string)];
const list = (type, items) => [u32(ARRAY), u32(type), u64(items.length), items];

/** A real GGUF file of a one-layer model that can only ever say 好. */
function parrot() {
  const whole = n => [u32(UINT32), u32(n)];
  const metadata = Object.entries({
    'general.architecture': [u32(STRING), text('llama')],
    'llama.context_length': whole(1024),
    'llama.embedding_length': whole(WIDTH),
    'llama.feed_forward_length': whole(WIDTH),
    'llama.block_count': whole(1),
    'llama.attention.head_count': whole(1),
    'llama.attention.layer_norm_rms_epsilon': [
      u32(FLOAT32),
      bytesOf(Float32Array.of(1e-5)),
    ],
    'tokenizer.ggml.model': [u32(STRING), text('llama')],
    'tokenizer.ggml.tokens': list(STRING, TOKENS.map(text)),
    'tokenizer.ggml.token_type': list(
      INT32,
      [2, 3, 3, 1, ...BYTE_TOKENS.map(() => 6)].map(u32),
    ),
  });
  const layer = (names, rows, value) =>
    names.map(name => [`blk.0.${name}`, rows, () => value]);
  const tensors = [
    ['token_embd', TOKENS.length, row => (TOKENS[row] === '好' ? 2 : 1)],
    ['output_norm', 1, () => 1],
    ...layer(['attn_norm', 'ffn_norm'], 1, 1),
    ...layer(
      [
        'attn_q',
        'attn_k',
        'attn_v',
        'attn_output',
        'ffn_gate',
        'ffn_up',
        'ffn_down',
      ],
      WIDTH,
      0,
    ),
  ];
  const data = tensors.map(([, rows, valueOf]) =>
    bytesOf(
      Float32Array.from({ length: rows * WIDTH }, (_, at) =>
        valueOf(Math.floor(at / WIDTH)),
      ),
    ),
  );
  const offsetOf = index => Buffer.concat(data.slice(0, index)).length;
  const head = Buffer.concat(
    [
      [Buffer.from('GGUF'), u32(3), u64(tensors.length), u64(metadata.length)],
      metadata.map(([key, value]) => [text(key), value]),
      tensors.map(([name, rows], index) => [
        text(`${name}.weight`),
        u32(2),
        u64(WIDTH),
        u64(rows),
        u32(0),
        u64(offsetOf(index)),
      ]),
    ].flat(Infinity),
  );
  return Buffer.concat([head, Buffer.alloc(-head.length & 31), ...data]);
}

test('llama.cpp loads a GGUF file, writes and counts tokens', async t => {
  const folder = await mkdtemp(join(tmpdir(), 'gguf-'));
  t.after(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, 'parrot.gguf'), parrot());
  const models = createLanguageModels({
    name: 'test',
    settings: { threads: 1 },
    log: pino({ enabled: false }),
    contextSize: 1024,
    check() {},
  });
  t.after(models.stop);
  const writer = await models.open(
    { files: [{ path: 'parrot.gguf' }] },
    folder,
  );

  for (const system of ['Be brief.', undefined]) {
    assert.deepEqual(
      await writer.write({ system, prompt: 'Hello', maxTokens: 3 }),
      { text: '好好好', cut: true },
    );
  }
  const [control, plain] = await writer.countTokens(['</s>', '<xs>']);
  assert.equal(control, plain, 'a control token in text stays text');
});
