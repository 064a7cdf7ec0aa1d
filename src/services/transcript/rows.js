// How lines and speakers are stored. A line without text is a tombstone.
import { textOf } from '../../../core/captions/words';
import { doubtsIn } from '../../../core/corrections';
import { searchable } from '../../../core/searchPattern';

// Long work goes through the database in pieces, and the screen draws between them.
const SEGMENTS_PER_PAGE = 10;

export const NO_TEXT = { text: '', words: '[]', doubts: 0 };

export const inTimeOrder = (a, b) =>
  a.start - b.start || (a.id < b.id ? -1 : 1);

/** Each write takes the job's next revision, so readers fetch only what changed. */
export async function nextRevision(tx, jobId) {
  const { revision } = await tx.get(
    'UPDATE jobs SET revision = revision + 1 WHERE id = ? RETURNING revision',
    [jobId],
  );
  return revision;
}

export const textColumns = words => ({
  text: textOf(words).trim(),
  words: JSON.stringify(words.map(({ speakerId, ...word }) => word)),
  doubts: doubtsIn(words).length,
});

export const wordsOf = line =>
  JSON.parse(line.words).map(word => ({ ...word, speakerId: line.speakerId }));

/**
 * A line for `words`. Its id comes from its time, and so is the same on every
 * device. `taken` is a Set of the ids in use, and gains this one.
 */
export function lineOf(words, { jobId, segmentIndex }, taken) {
  const [{ start, speakerId }] = words;
  let id = `${jobId}@${Math.round(start * 1000)}`;
  while (taken.has(id)) {
    id += '+';
  }
  taken.add(id);
  const { end } = words.at(-1);
  return {
    id,
    jobId,
    segmentIndex,
    start,
    end,
    speakerId,
    ...textColumns(words),
  };
}

const LINE_DEFAULTS = {
  assigned: 0,
  written: null,
  changedAt: null,
  covers: null,
};
const SPEAKER_DEFAULTS = {
  label: null,
  voiceprint: null,
  seconds: 0,
  mergedInto: null,
  changedAt: null,
};

/** Inserts or replaces rows with the same columns, in one statement. */
export async function putRows(tx, table, rows) {
  if (rows.length > 0) {
    const columns = Object.keys(rows[0]);
    await tx.run(
      `INSERT OR REPLACE INTO ${table} (${columns.map(name => `"${name}"`)})
       SELECT ${columns.map((_, at) => `value ->> ${at}`)} FROM json_each(?)`,
      [JSON.stringify(rows.map(row => columns.map(name => row[name])))],
    );
  }
}

export const rowsIn = (tx, table, jobId, column, values) =>
  tx.all(
    `SELECT * FROM ${table} WHERE ${column === 'id' ? '+' : ''}jobId = ?
     AND ${column} IN (SELECT value FROM json_each(?))`,
    [jobId, JSON.stringify(values)],
  );

/** Every line stored under the segments `from` to `to`, tombstones too, in order. */
export const linesOfSegments = async (tx, jobId, from, to) =>
  (
    await tx.all(
      'SELECT * FROM lines WHERE jobId = ? AND segmentIndex BETWEEN ? AND ?',
      [jobId, from, to],
    )
  ).sort(inTimeOrder);

/** Calls `visit(lines)` for all of a job's lines, tombstones too, some minutes at a time. */
export async function forEachPage(tx, jobId, visit) {
  const { last } = await tx.get(
    'SELECT max(segmentIndex) AS last FROM lines WHERE jobId = ?',
    [jobId],
  );
  for (let from = 0; from <= (last ?? -1); from += SEGMENTS_PER_PAGE) {
    await visit(
      await linesOfSegments(tx, jobId, from, from + SEGMENTS_PER_PAGE - 1),
    );
  }
}

// Library scans these rows, which are far fewer than the lines. Each runs on
// into the next segment's first line, so that a phrase is found across a join.
async function refreshSearchTexts(tx, jobId, changed) {
  const indexes = [...new Set(changed.flatMap(index => [index - 1, index]))];
  const read = await rowsIn(tx, 'lines', jobId, 'segmentIndex', [
    ...indexes,
    ...changed.map(index => index + 1),
  ]);
  const lines = read.filter(line => line.text).sort(inTimeOrder);
  const rows = indexes
    .filter(index => index >= 0)
    .map(segmentIndex => {
      const own = lines.filter(line => line.segmentIndex === segmentIndex);
      const next = lines.find(line => line.segmentIndex === segmentIndex + 1);
      const text = [
        ...own.map(line => line.text),
        ...(next ? [next.text] : []),
        ...own.flatMap(line => line.written || []),
      ].join(' ');
      return { jobId, segmentIndex, text, searchable: searchable(text) };
    });
  await putRows(tx, 'searchTexts', rows);
}

export async function putLines(tx, jobId, lines) {
  if (lines.length > 0) {
    const revision = await nextRevision(tx, jobId);
    await putRows(
      tx,
      'lines',
      lines.map(line => ({ ...LINE_DEFAULTS, ...line, jobId, revision })),
    );
    await refreshSearchTexts(
      tx,
      jobId,
      lines.map(line => line.segmentIndex),
    );
  }
}

export async function putSpeakers(tx, jobId, speakers) {
  if (speakers.length > 0) {
    const revision = await nextRevision(tx, jobId);
    await putRows(
      tx,
      'speakers',
      speakers.map(speaker => ({
        ...SPEAKER_DEFAULTS,
        ...speaker,
        jobId,
        revision,
      })),
    );
  }
}

export const speakersOf = (db, jobId) =>
  db.all('SELECT * FROM speakers WHERE jobId = ? ORDER BY number, id', [jobId]);

export const nextSpeakerNumber = speakers =>
  Math.max(0, ...speakers.map(speaker => speaker.number)) + 1;
