/**
 * A writer that says `lines` in turn, and keeps each input in `asked`. A line is text that
 * ends with "\n" if the answer goes on, or `{text, end}`.
 */
export function scriptedWriter(...lines) {
  const asked = [];
  return {
    asked,
    async writeLine(input) {
      asked.push(input);
      const line = lines.shift() ?? '';
      return line.end
        ? line
        : {
            text: line.replace('\n', ''),
            end: line.endsWith('\n') ? 'line' : 'answer',
          };
    },
    countTokens: async texts => texts.map(text => text.length),
  };
}
