// A span is `{start, end}` in seconds. An `unsure` one may hold speech that was not made out.

export const SHORTEST_PAUSE_SEC = 0.15;

export const lengthOf = spans =>
  spans.reduce((sum, span) => sum + span.end - span.start, 0);

/** What `spans` have between `from` and `to`. */
export const spansWithin = (spans, from, to) =>
  spans
    .map(span => ({
      ...span,
      start: Math.max(from, span.start),
      end: Math.min(to, span.end),
    }))
    .filter(span => span.start < span.end);

export const speechSeconds = (spans, from, to) =>
  lengthOf(spansWithin(spans, from, to));

/** What lies between `from` and `to` and in none of `spans`. */
export const gapsOf = (spans, from, to) =>
  spansWithin(
    [{ end: from }, ...spans].map(({ end }, i) => ({
      start: end,
      end: spans[i]?.start ?? to,
    })),
    from,
    to,
  );

export const inOrder = spans => spans.toSorted((a, b) => a.start - b.start);

/** `spans` in order, with those that no pause parts made one. */
export function mergeSpans(spans) {
  const merged = [];
  for (const { start, end } of inOrder(spans)) {
    if (start - merged.at(-1)?.end < SHORTEST_PAUSE_SEC) {
      merged.at(-1).end = Math.max(end, merged.at(-1).end);
    } else {
      merged.push({ start, end });
    }
  }
  return merged;
}
