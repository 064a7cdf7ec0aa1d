// `chat` is how each model's own template opens a talk, and an answer without reasoning aloud,
// which would take minutes on a processor.
const file = (path, bytes, sha256) => ({ path, bytes, sha256 });

const QWEN = {
  id: 'unsloth/Qwen3.5-4B-GGUF',
  kind: 'qwen3.5-4b',
  revision: 'e87f176479d0855a907a41277aca2f8ee7a09523',
  licence: 'Apache-2.0',
  files: [
    file(
      'Qwen3.5-4B-Q4_K_M.gguf',
      2740937888,
      '00fe7986ff5f6b463e62455821146049db6f9313603938a70800d1fb69ef11a4',
    ),
  ],
  chat: { preamble: '', answerOpening: '<think>\n\n</think>\n\n' },
};

const SMOL_LM_3 = {
  id: 'HuggingFaceTB/SmolLM3-3B',
  kind: 'smollm3-3b',
  revision: 'fcdab600285a1a9288ed2b08a38e2499bb9cca79',
  licence: 'Apache-2.0',
  files: [
    file(
      'config.json',
      1915,
      'c72b1031274ff4626e434d0019e88e95a767460135db9ee492eb80652b786af1',
    ),
    file(
      'tokenizer.json',
      17208819,
      '7b6a500b662a34eb3f0374db856ba4ad7de4c81040571d78dc0d357238930005',
    ),
    file(
      'model-00001-of-00002.safetensors',
      4966315264,
      'e5eed4113a925264c33e3cdf76cd9f547c06a207ef2270914a7274a2bf685ffd',
    ),
    file(
      'model-00002-of-00002.safetensors',
      1183919744,
      '6c3ad90646457295723e4da5ee8afac47006e20407b122df5174693dd8d68a43',
    ),
  ],
  built: 'model-q4_0.gguf',
  splitter: 'smaug-bpe',
  chat: {
    preamble:
      '<|im_start|>system\n## Metadata\n\nReasoning Mode: /no_think\n\n<|im_end|>\n',
    answerOpening: '<think>\n\n</think>\n',
  },
};

export const NO_MODEL = { id: 'none', kind: 'none', files: [], module: null };

export const LANGUAGE_MODELS = [QWEN, SMOL_LM_3, NO_MODEL];
export const MODEL_WANTED = SMOL_LM_3.id;
