const lettersOf = text => text.replace(/[^\p{L}\p{N}]/gu, '');

/** `{text, startSec}` for each point whose `quote` is still in the transcript's `lines`. */
export function momentsOf(points, lines) {
  let whole = '';
  const ends = lines.map(({ text }) => (whole += lettersOf(text)).length);
  return points.flatMap(({ text, quote }) => {
    const at = whole.indexOf(lettersOf(quote));
    const line = at >= 0 && lines[ends.findIndex(end => end > at)];
    return line ? [{ text, startSec: line.start }] : [];
  });
}
