import { MarkedText, RubyText } from '../../components/common';

/** Plain and marked runs in turn: the spoken word, or else what a search found. */
function runsOf(text, spoken, pattern) {
  if (spoken && spoken.index !== null && spoken.index >= 0) {
    const part = (from, to) =>
      spoken.words
        .slice(from, to)
        .map(word => word.w)
        .join('');
    const { index } = spoken;
    const runs = [part(0, index), part(index, index + 1), part(index + 1)];
    runs[index === 0 ? 1 : 0] = runs[index === 0 ? 1 : 0].trimStart();
    return runs;
  }
  return pattern ? text.split(pattern.regExp) : [text];
}

export function LineText({ text, spoken, pattern, readAs }) {
  const runs = runsOf(text, spoken, pattern);
  if (readAs) {
    const marks = runs.flatMap((run, at) =>
      Array(run.length).fill(at % 2 === 1),
    );
    const tokens = readAs(text).map(token => ({
      ...token,
      marked: marks[token.offset],
    }));
    return <RubyText tokens={tokens} />;
  }
  return <MarkedText kind="reading" testID="line" runs={runs} />;
}
