// A speech's `parts` are `[{start, end, seconds}]`: the offsets of a part's sentence
// in the text, and its length at normal speed. Positions are seconds at that speed.

export const totalSeconds = parts =>
  parts.reduce((sum, { seconds }) => sum + seconds, 0);

/** The part that holds `position`, and how far into it that is. */
export function locate(parts, position) {
  let [index, offset] = [0, Math.max(0, position)];
  // A player may land a hair short of where it was sent.
  while (index < parts.length - 1 && offset >= parts[index].seconds - 0.005) {
    offset -= parts[index++].seconds;
  }
  return { index, offset: Math.max(0, offset) };
}

/** A row for each sentence: `{start, text, firstPart}`. Silent text joins the row after it. */
export function sentencesOf(text, parts) {
  const rows = [];
  parts.forEach(({ start, end }, index) => {
    if (start !== rows[rows.length - 1]?.start) {
      rows.push({ start, end, firstPart: index });
    }
  });
  return rows.map(({ start, end, firstPart }, i) => ({
    start,
    firstPart,
    text: text
      .slice(rows[i - 1]?.end ?? 0, i === rows.length - 1 ? text.length : end)
      .trim(),
  }));
}
