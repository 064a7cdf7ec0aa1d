// What a person can do to lines. `written` is the wording that they are looking at.
import { tidyText } from '../../../core/captions/words';
import { placeWords, retimeWords, spliced } from '../../../core/corrections';
import { changeTranscript } from './changes';
import { readLine } from './reading';
import { lineOf, linesOfSegments, NO_TEXT, textColumns, wordsOf } from './rows';
import { joinTexts, textIn, wordsIn } from './wording';

export const SHORTEST_LINE_SEC = 0.2;

export const oneLine = text => tidyText(text).replace(/\n/g, ' ');

function columnsFor(line, text, written) {
  if (oneLine(text) === textIn(line, written)) {
    return {};
  }
  return written
    ? { written: oneLine(text) }
    : textColumns(
        retimeWords(oneLine(text), { ...line, words: wordsOf(line) }),
      );
}

/**
 * `seen` is the line as the person last saw it stored. The next segment may have finished
 * its sentence since: those words are kept. Resolves to `{line, arrived}`, as now stored.
 */
export async function editLine(seen, { text, written = false, visit }) {
  let result;
  await changeTranscript(
    seen.jobId,
    async tx => {
      const stored = await readLine(seen.id, tx);
      const rest = stored.text.startsWith(seen.text)
        ? stored.text.slice(seen.text.length)
        : '';
      const arrived = textIn({ text: rest }, written);
      const columns = columnsFor(stored, text + arrived, written);
      result = { line: { ...stored, ...columns }, arrived };
      return { lines: [{ id: seen.id, ...columns }] };
    },
    { visit },
  );
  return result;
}

const changeEach = (jobId, ids, columns) =>
  changeTranscript(jobId, () => ({
    lines: ids.map(id => ({ id, ...columns })),
  }));

export const deleteLines = (jobId, ids) => changeEach(jobId, ids, NO_TEXT);

/** The line's written Chinese follows its spoken text again. */
export const forgetWritten = ({ jobId, id }) =>
  changeEach(jobId, [id], { written: null });

/** Nothing is left to check in the line's words from `start` to `end`. */
export const confirmWords = ({ jobId, id }, { start, end }, visit) =>
  changeTranscript(
    jobId,
    () => ({
      lines: [
        {
          id,
          change: line =>
            textColumns(
              wordsOf(line).map(({ doubt, ...word }) =>
                doubt && (word.start < start || word.end > end)
                  ? { ...word, doubt }
                  : word,
              ),
            ),
        },
      ],
    }),
    { visit },
  );

/**
 * Puts `text` in place of each match. A match is `[{line, from, to}]`, with more than one
 * part where it crosses lines. A line that has changed since it was searched is left alone.
 */
export function replaceMatches(jobId, matches, text, written) {
  const byLine = new Map();
  for (const parts of matches) {
    parts.forEach(({ line, from, to }, at) => {
      const changes = byLine.get(line) ?? byLine.set(line, []).get(line);
      changes.push({ from, to, text: at === 0 ? text : '' });
    });
  }
  return changeTranscript(jobId, () => ({
    lines: [...byLine].map(([line, changes]) => ({
      id: line.id,
      change(stored) {
        const before = textIn(line, written);
        return textIn(stored, written).startsWith(before)
          ? columnsFor(
              stored,
              spliced(textIn(stored, written), changes),
              written,
            )
          : {};
      },
    })),
  }));
}

/** How many of `words` lie before `offset`; a cut inside a word falls after it. */
const countBefore = (words, offset) =>
  placeWords(words).filter(word => word.from + word.w.search(/\S/) < offset)
    .length;

/** Cuts the line at `offset` of its text. Resolves to the second half's id, or null at an end. */
export async function splitLine({ jobId, id }, offset, written) {
  let secondId = null;
  await changeTranscript(jobId, async tx => {
    const line = await readLine(id, tx);
    const [spoken, shown] = [wordsOf(line), wordsIn(line, written)];
    const shownCut = countBefore(shown, offset);
    if (shownCut === 0 || shownCut === shown.length || spoken.length < 2) {
      return {};
    }
    const cutOf = words => {
      const cut = words.findIndex(word => word.start >= shown[shownCut].start);
      return Math.max(1, cut < 0 ? words.length - 1 : cut);
    };
    const cut = written ? cutOf(spoken) : shownCut;
    const near = await linesOfSegments(
      tx,
      jobId,
      line.segmentIndex - 1,
      line.segmentIndex + 1,
    );
    const taken = new Set(
      near.filter(other => other.text).map(other => other.id),
    );
    const { id: newId, ...second } = lineOf(spoken.slice(cut), line, taken);
    // Written words that the person has seen stay as they are, on their side of the cut.
    const writtenWords = wordsIn(line, true);
    const writtenCut = written ? shownCut : cutOf(writtenWords);
    const [writtenFirst, writtenSecond] =
      line.written === null
        ? [null, null]
        : [
            writtenWords.slice(0, writtenCut),
            writtenWords.slice(writtenCut),
          ].map(words => textColumns(words).text);
    secondId = newId;
    return {
      lines: [
        {
          id,
          ...textColumns(spoken.slice(0, cut)),
          end: spoken[cut - 1].end,
          written: writtenFirst,
        },
        {
          id: newId,
          ...second,
          end: line.end,
          assigned: line.assigned,
          written: writtenSecond,
        },
      ],
    };
  });
  return secondId;
}

/** Makes two neighbours one line, of the first one's speaker. */
export const joinLines = ({ jobId, id }, { id: nextId }) =>
  changeTranscript(jobId, async tx => {
    const [first, second] = [
      await readLine(id, tx),
      await readLine(nextId, tx),
    ];
    const words = [...wordsOf(first), ...wordsOf(second)];
    const span = {
      start: first.start,
      end: Math.max(first.end, second.end),
      words,
    };
    const written =
      (first.written ?? second.written) === null
        ? null
        : joinTexts(textIn(first, true), textIn(second, true));
    return {
      lines: [
        {
          id,
          ...textColumns(retimeWords(joinTexts(first.text, second.text), span)),
          end: span.end,
          written,
        },
        { id: nextId, ...NO_TEXT },
      ],
    };
  });

/** A longer line only stretches its outer words, so that the rest stay with their sound. */
function spanned(line, start, end) {
  const inner = [Math.max(start, line.start), Math.min(end, line.end)];
  const [from, to] = inner[0] < inner[1] ? inner : [start, end];
  const scale = (to - from) / (line.end - line.start || 1);
  const moved = time =>
    Math.round((from + (time - line.start) * scale) * 1000) / 1000;
  const words = wordsOf(line).map((word, at, all) => ({
    ...word,
    start: at === 0 ? start : moved(word.start),
    end: at === all.length - 1 ? end : moved(word.end),
  }));
  return { start, end, ...textColumns(words) };
}

/** A neighbour, `before` or `after`, gives up the time that the line takes from it. */
export const moveLine = ({ jobId, id }, { start, end }, { before, after }) =>
  changeTranscript(jobId, () => ({
    lines: [
      { id, change: line => spanned(line, start, end) },
      before?.end > start && {
        id: before.id,
        change: line => spanned(line, line.start, start),
      },
      after?.start < end && {
        id: after.id,
        change: line => spanned(line, end, line.end),
      },
    ].filter(Boolean),
  }));
