// Has the model write a line at a time, so that each can be checked before the next.
const TOKENS_A_CALL = 64;
const MOST_CALLS_A_LINE = 4;
const WARM = { temperature: 0.7, topP: 0.8, topK: 20 };

/** With a `variation` above 0 it samples, so that each variation reads differently. */
export function createPen(writer, { variation, ...options }) {
  /** `{text, end}`, however long the line. One that never ends is a loop, and has no text. */
  async function whole({ question, opening, isRetry, ...input }) {
    const sampling =
      isRetry || variation > 0
        ? { ...WARM, seed: 2 * variation + Number(isRetry) }
        : {};
    let text = '';
    for (let calls = 0; calls < MOST_CALLS_A_LINE; calls++) {
      const piece = await writer.writeLine(
        {
          ...input,
          ...sampling,
          turns: [question, opening + text],
          maxTokens: TOKENS_A_CALL,
        },
        options,
      );
      text += piece.text;
      if (piece.end !== 'limit') {
        return { text, end: piece.end };
      }
    }
    return { text: '', end: 'line' };
  }

  /** A line for which `accept(text)` gives a `value`, in two tries; else the last, with none. */
  async function line(input, accept) {
    for (const isRetry of [false, true]) {
      const written = await whole({ ...input, isRetry });
      const value = written.text.trim() ? accept(written.text) : undefined;
      if (value || isRetry || (written.end === 'answer' && !written.text)) {
        return { ...written, value };
      }
    }
  }

  /** The values of up to `most` lines that each begin with `marker`. */
  async function* list({ marker = '-', joint = '\n', most, ...input }, accept) {
    let opening = '';
    let failures = 0;
    for (let count = 0; count < most && failures < 2;) {
      const { text, end, value } = await line(
        { ...input, opening: opening + marker },
        accept,
      );
      // A refused line stays before the model, which would otherwise write it again.
      opening += marker + text + joint;
      if (value) {
        count += 1;
        yield value;
      } else {
        failures += 1;
      }
      if (end !== (joint ? 'line' : 'sentence')) {
        return;
      }
    }
  }

  return { whole, line, list };
}
