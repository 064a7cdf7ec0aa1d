// Every change that a person makes goes through `changeTranscript`, and so can
// be undone, and is stamped for other devices.
import { create } from 'zustand';
import { workspace } from '../workspace';
import { NO_TEXT, putLines, putSpeakers, rowsIn } from './rows';

const ROWS_PER_WRITE = 60;
const MOST_STEPS = 500;
const NO_STEPS = { undo: [], redo: [] };

// `absent` is what undoing a new row leaves of it: a speaker without lines is never shown.
const TABLES = {
  speakers: { put: putSpeakers, absent: {} },
  lines: { put: putLines, absent: NO_TEXT },
};

/** For each job, the steps that can be undone and redone, until the app closes. */
export const useHistories = create(() => ({}));

const historyKey = jobId => `${workspace().id} ${jobId}`;

export const historyIn = (histories, jobId) =>
  histories[historyKey(jobId)] ?? NO_STEPS;

function stamped(table, stored, row) {
  const changedAt = Math.max(Date.now(), (stored?.changedAt ?? 0) + 1);
  const isFirstChange = table === 'lines' && stored?.text && !stored.changedAt;
  return {
    ...row,
    changedAt,
    ...(isFirstChange && {
      covers: JSON.stringify([stored.start, stored.end]),
    }),
  };
}

/**
 * Writes a change, `{lines?, speakers?, isAutomatic?}`, and returns the one that reverses it.
 * A patch is `{id, ...columns}`, or `{id, change(row)}` to work them out as the row is written.
 * An automatic change leaves its rows free for the next regrouping.
 */
export async function writeChange(tx, jobId, { isAutomatic, ...patches }) {
  const reverse = { isAutomatic, lines: [], speakers: [] };
  for (const [table, { put, absent }] of Object.entries(TABLES)) {
    const all = patches[table] ?? [];
    for (let from = 0; from < all.length; from += ROWS_PER_WRITE) {
      const some = all.slice(from, from + ROWS_PER_WRITE);
      const read = await rowsIn(
        tx,
        table,
        jobId,
        'id',
        some.map(({ id }) => id),
      );
      const rows = some.flatMap(({ id, change, ...given }) => {
        const stored = read.find(row => row.id === id);
        const columns = change ? change(stored) : given;
        const names = Object.keys(columns).filter(
          name => columns[name] !== stored?.[name],
        );
        if (names.length === 0) {
          return [];
        }
        const before = stored
          ? Object.fromEntries(names.map(name => [name, stored[name]]))
          : absent;
        reverse[table].push({ id, ...before });
        const row = { ...stored, id, ...columns };
        return isAutomatic ? row : stamped(table, stored, row);
      });
      await put(tx, jobId, rows);
    }
  }
  return reverse;
}

// Steps of one `visit` are undone together, back to what the first of them found.
function withStep(steps, step) {
  const last = steps.at(-1);
  if (!step.visit || step.visit !== last?.visit) {
    return [...steps.slice(1 - MOST_STEPS), step];
  }
  const lines = [{ ...step.lines[0], ...last.lines[0] }];
  return [...steps.slice(0, -1), { ...last, lines }];
}

/**
 * Makes the change that `plan(tx)` resolves to, as one step of the history. Changes to
 * one line that name the same `visit` in a row, as typing does, are one step.
 */
export async function changeTranscript(
  jobId,
  plan,
  { visit, db = workspace().db } = {},
) {
  const key = historyKey(jobId);
  const reverse = await db.transaction(async tx =>
    writeChange(tx, jobId, await plan(tx)),
  );
  if (reverse.lines.length + reverse.speakers.length > 0) {
    useHistories.setState(({ [key]: { undo } = NO_STEPS }) => ({
      [key]: { undo: withStep(undo, { ...reverse, visit }), redo: [] },
    }));
  }
}

/** `way` is undo or redo. Resolves to the ids of the lines that changed. */
export async function stepHistory(jobId, way) {
  const key = historyKey(jobId);
  const other = way === 'undo' ? 'redo' : 'undo';
  // Read inside the transaction, so that quick taps take one step each.
  const reverse = await workspace().db.transaction(async tx => {
    const history = useHistories.getState()[key] ?? NO_STEPS;
    const step = history[way].at(-1);
    if (!step) {
      return null;
    }
    const written = await writeChange(tx, jobId, step);
    useHistories.setState({
      [key]: {
        [way]: history[way].slice(0, -1),
        [other]: [...history[other], written],
      },
    });
    return written;
  });
  return reverse?.lines.map(line => line.id) ?? [];
}
