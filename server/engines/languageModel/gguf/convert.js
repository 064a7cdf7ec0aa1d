// Writes a model of Llama's shape, as the hub stores it, as one GGUF file.
import { open, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { openSafetensors } from '../../onnx/safetensors.js';
import { F32, Q4_0, Q8_0 } from './blocks.js';
import {
  boolean,
  float32,
  headerOf,
  int32,
  paddingAfter,
  string,
  uint32,
} from './header.js';

const TOKEN_KINDS = { normal: 1, control: 3, added: 4 };
const LAYER_TENSORS = {
  attn_norm: 'input_layernorm',
  attn_q: 'self_attn.q_proj',
  attn_k: 'self_attn.k_proj',
  attn_v: 'self_attn.v_proj',
  attn_output: 'self_attn.o_proj',
  ffn_norm: 'post_attention_layernorm',
  ffn_gate: 'mlp.gate_proj',
  ffn_up: 'mlp.up_proj',
  ffn_down: 'mlp.down_proj',
};
const ROTATED = /\.attn_[qk]\./;

const headSizeOf = config => config.hidden_size / config.num_attention_heads;

function shapeMetadata(config) {
  const values = {
    block_count: uint32(config.num_hidden_layers),
    context_length: uint32(config.max_position_embeddings),
    embedding_length: uint32(config.hidden_size),
    feed_forward_length: uint32(config.intermediate_size),
    vocab_size: uint32(config.vocab_size),
    'attention.head_count': uint32(config.num_attention_heads),
    'attention.head_count_kv': uint32(config.num_key_value_heads),
    'attention.layer_norm_rms_epsilon': float32(config.rms_norm_eps),
    'rope.freq_base': float32(config.rope_theta),
    'rope.dimension_count': uint32(headSizeOf(config)),
  };
  return Object.fromEntries([
    ['general.architecture', string(config.model_type)],
    ...Object.entries(values).map(([key, value]) => [
      `${config.model_type}.${key}`,
      value,
    ]),
  ]);
}

function tokenMetadata(config, { model, added_tokens: added }, splitter) {
  const texts = Array(config.vocab_size);
  const kinds = Array(config.vocab_size).fill(TOKEN_KINDS.normal);
  for (const [text, id] of Object.entries(model.vocab)) {
    texts[id] = text;
  }
  for (const { id, content, special } of added) {
    texts[id] = content;
    kinds[id] = special ? TOKEN_KINDS.control : TOKEN_KINDS.added;
  }
  return {
    'tokenizer.ggml.model': string('gpt2'),
    'tokenizer.ggml.pre': string(splitter),
    'tokenizer.ggml.tokens': string(texts),
    'tokenizer.ggml.token_type': int32(kinds),
    'tokenizer.ggml.merges': string(
      model.merges.map(pair => [pair].flat().join(' ')),
    ),
    'tokenizer.ggml.bos_token_id': uint32(config.bos_token_id),
    'tokenizer.ggml.eos_token_id': uint32(config.eos_token_id),
    'tokenizer.ggml.add_bos_token': boolean(false),
  };
}

function tensorsOf(config, files) {
  const layers = Array.from({ length: config.num_hidden_layers }, (_, layer) =>
    Object.entries(LAYER_TENSORS).map(([ours, theirs]) => [
      `blk.${layer}.${ours}`,
      `layers.${layer}.${theirs}`,
    ]),
  );
  return [
    // The embeddings also score the next token, so they keep more bits.
    ['token_embd', 'embed_tokens', Q8_0],
    ['output_norm', 'norm'],
    ...layers.flat(),
  ].map(([ours, theirs, matrixType = Q4_0]) => {
    const source = `model.${theirs}.weight`;
    const file = files.find(candidate => candidate.has(source));
    const shape = file.shapeOf(source);
    const rows = shape.length === 1 ? 1 : shape[0];
    const type = rows === 1 ? F32 : matrixType;
    return {
      name: `${ours}.weight`,
      shape,
      rows,
      type,
      bytes: type.bytesFor(rows * shape.at(-1)),
      read: (first, count) => file.readRows(source, first, count),
    };
  });
}

/** One head's rows for llama.cpp, which rotates neighbours where the hub's code rotates halves. */
function interleave(head, rows) {
  const width = head.length / rows;
  const paired = new Float32Array(head.length);
  for (let row = 0; row < rows; row++) {
    const from = (Math.floor(row / 2) + (row % 2) * (rows / 2)) * width;
    paired.set(head.subarray(from, from + width), row * width);
  }
  return paired;
}

/**
 * `weightFiles` are safetensors files in `folder`, and `splitter` is llama.cpp's
 * name for the tokeniser's way of splitting words. Only one head's rows are in
 * memory at a time.
 */
export async function writeGguf(
  { folder, weightFiles, splitter, path },
  onShare,
) {
  const readJson = async name =>
    JSON.parse(await readFile(join(folder, name), 'utf8'));
  const config = await readJson('config.json');
  const metadata = {
    ...shapeMetadata(config),
    ...tokenMetadata(config, await readJson('tokenizer.json'), splitter),
  };
  const files = weightFiles.map(name => openSafetensors(join(folder, name)));
  const output = await open(path, 'w');
  try {
    const tensors = tensorsOf(config, files);
    const step = headSizeOf(config);
    await output.appendFile(headerOf(metadata, tensors));
    for (const [
      index,
      { name, rows, type, bytes, read },
    ] of tensors.entries()) {
      for (let first = 0; first < rows; first += step) {
        const weights = read(first, Math.min(step, rows - first));
        await output.appendFile(
          type.encode(ROTATED.test(name) ? interleave(weights, step) : weights),
        );
      }
      await output.appendFile(paddingAfter(bytes));
      onShare((index + 1) / tensors.length);
    }
    await output.sync();
  } finally {
    files.forEach(file => file.close());
    await output.close();
  }
}
