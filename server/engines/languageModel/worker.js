import {
  getLlama,
  LlamaChatSession,
  QwenChatWrapper,
  resolveChatWrapper,
} from 'node-llama-cpp';

// Reasoning aloud would take minutes on a processor, and add nothing here.
const chatWrapperFor = model =>
  model.architecture === 'qwen35'
    ? new QwenChatWrapper({ variation: '3.5', thoughts: 'discourage' })
    : resolveChatWrapper(model);

export default async function open({ modelPath, contextSize, threads }) {
  const llama = await getLlama({
    build: 'never',
    maxThreads: threads,
    progressLogs: false,
  });
  const model = await llama.loadModel({ modelPath });
  const context = await model.createContext({ contextSize, threads });
  const contextSequence = context.getSequence();
  const chatWrapper = chatWrapperFor(model);

  // The library tokenises a message as plain text, so it cannot hold control tokens.
  async function write({ system, prompt, ...sampling }, { signal }) {
    const session = new LlamaChatSession({ contextSequence, chatWrapper });
    // Left to itself, the session would add a system prompt of its own.
    session.setChatHistory(system ? [{ type: 'system', text: system }] : []);
    try {
      const { responseText, stopReason } = await session.promptWithMeta(
        prompt,
        {
          ...sampling,
          signal,
        },
      );
      return {
        text: responseText.replaceAll('\uFFFD', '').trim(),
        cut: stopReason === 'maxTokens',
      };
    } finally {
      session.dispose();
    }
  }

  return {
    write,
    countTokens: texts => texts.map(text => model.tokenize(text).length),
  };
}
