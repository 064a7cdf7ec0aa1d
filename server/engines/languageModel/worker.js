import { join } from 'node:path';
import { getLlama } from 'node-llama-cpp';

// Reading more at once would keep the other feature waiting for its turn.
const TOKENS_A_CALL = 96;
const CHECKPOINTS = 3;

export default async function open({
  model: { built, files, chat },
  folder,
  threads,
}) {
  const llama = await getLlama({
    build: 'never',
    maxThreads: threads,
    progressLogs: false,
  });
  // llama.cpp repacks the weights, so a mapped file would be in memory twice.
  const model = await llama.loadModel({
    modelPath: join(folder, built ?? files[0].path),
    useMmap: false,
  });
  const sequences = new Map();

  async function sequenceFor({ name, contextSize }) {
    if (!sequences.has(name)) {
      const context = await model.createContext({
        contextSize,
        batchSize: TOKENS_A_CALL,
        threads,
      });
      sequences.set(
        name,
        context.getSequence({ checkpoints: { max: CHECKPOINTS } }),
      );
    }
    return sequences.get(name);
  }

  const marks = text => model.tokenize(text, true);
  // llama.cpp finds added tokens such as <think> even in plain text.
  const plain = text => model.tokenize(text.replace(/<(?=[a-z/|])/gi, '‹'));

  /** ChatML for questions and answers in turn. The last answer is left open. */
  const tokensOf = turns => [
    ...marks(chat.preamble),
    ...turns.flatMap((text, index) => [
      ...marks(index ? '<|im_end|>\n' : ''),
      ...marks(
        index % 2
          ? `<|im_start|>assistant\n${chat.answerOpening}`
          : '<|im_start|>user\n',
      ),
      ...plain(text),
    ]),
  ];

  /** Gives no `end` while there is more of the prompt to read. */
  async function writeLine(
    { lane, turns, maxTokens, until, ...sampling },
    { signal },
  ) {
    const sequence = await sequenceFor(lane);
    const prompt = tokensOf(turns);
    if (prompt.length + maxTokens >= lane.contextSize) {
      return { text: '', end: 'limit' };
    }
    await sequence.adaptStateToTokens(prompt.slice(0, -1), false);
    // A recurrent model, such as Qwen3.5, can only go back to a saved state.
    await sequence.takeCheckpoint();
    const unread = prompt.slice(sequence.nextTokenIndex);
    if (unread.length > TOKENS_A_CALL) {
      await sequence.evaluateWithoutGeneratingNewTokens(
        unread.slice(0, TOKENS_A_CALL),
      );
      return {};
    }
    const written = [];
    let text = '';
    for await (const token of sequence.evaluate(unread, sampling)) {
      signal.throwIfAborted();
      written.push(token);
      text = model.detokenize(written).replaceAll('\uFFFD', '');
      const [line, after] = text.split(/\n(.*)/s);
      if (after !== undefined) {
        return { text: line, end: after.includes('\n') ? 'block' : 'line' };
      }
      const stop = until?.exec(text);
      if (stop) {
        return {
          text: text.slice(0, stop.index + stop[0].length),
          end: 'sentence',
        };
      }
      if (written.length === maxTokens) {
        return { text, end: 'limit' };
      }
    }
    return { text, end: 'answer' };
  }

  return {
    writeLine,
    countTokens: texts => texts.map(text => plain(text).length),
  };
}
