/**
 * A summary from blocks of rows. A row is a string, or `{text, quote}` for a point that
 * rests on the sentence `quote`, with any `before` and `after`. An array is one row of points.
 */
export function layOut(blocks, { space }) {
  const textOf = row =>
    typeof row === 'string'
      ? row
      : [row]
          .flat()
          .map(({ before = '', text, after = '' }) => before + text + after)
          .join(space);
  return {
    text: blocks
      .map(rows => rows.map(textOf).join('\n'))
      .filter(Boolean)
      .join('\n\n'),
    points: blocks
      .flat(2)
      .filter(row => row.quote)
      .map(({ text, quote }) => ({ text, quote })),
  };
}

export const bulleted = points =>
  points.map(point => ({ ...point, before: `• ${point.before ?? ''}` }));

const orElse = (rows, ifNone) => (rows.length > 0 ? rows : [ifNone]);

/** The blocks of each format, from what was found. An empty list says so only once `isWhole`. */
export function blocksOf(format, found, words, isWhole = true) {
  const { speakers, points, decisions, tasks, exchanges } = found;
  const listed = (rows, ifNone) =>
    orElse(bulleted(rows), isWhole ? ifNone : '…');
  const labelled = (label, point) => ({
    ...point,
    before: label + words.colon,
  });
  return {
    highlights: () =>
      points.map((point, at) => [{ ...point, before: `${at + 1}. ` }]),
    paragraph: () => [[points]],
    bullets: () => [bulleted(points)],
    qa: () =>
      orElse(
        exchanges.map(({ question, answer }) => [
          labelled(words.question, question),
          labelled(words.answer, answer),
        ]),
        [isWhole ? words.noQuestions : ''],
      ),
    actions: () => [listed(tasks, words.noActions)],
    minutes: () => [
      speakers.length > 0
        ? [words.speakers + words.colon + speakers.join(words.list)]
        : [],
      points.length > 0 ? [words.discussion, ...bulleted(points)] : [],
      [words.decisions, ...listed(decisions, words.noDecisions)],
      [words.actions, ...listed(tasks, words.noActions)],
    ],
  }[format]();
}

/** How many points each format has, as a share of the usual number. */
export const SHARE_OF_POINTS = {
  highlights: 0.45,
  paragraph: 0.9,
  bullets: 1.25,
  qa: 0.75,
  minutes: 0.8,
  actions: 1,
};
