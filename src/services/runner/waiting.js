// The 402 rule: refused work is bought only when the person resumes it.
import { workspace } from '../workspace';
import { isLeaving } from './deleting';
import { kindNamed, startWork } from './runs';

/**
 * `[{kind, id, title, credits, needed, isLive, isSetAside}]`, oldest first.
 * `needed` is the least balance with which it can go on.
 */
export async function readWaitingWork() {
  const { db } = workspace();
  const rows = await db.all(
    `SELECT kind, id, isSetAside, coalesce(error ->> '$.details.needed', 1) AS needed
     FROM work AS waiting
     WHERE state = 'needsCredit' AND NOT ${isLeaving('waiting.id')} ORDER BY rowid`,
  );
  const waiting = [];
  for (const row of rows) {
    const kind = kindNamed(row.kind);
    const about = await kind?.describe(db, row.id);
    if (about) {
      waiting.push({ ...row, ...about, isLive: kind.isLive?.(row.id) });
    }
  }
  return waiting;
}

/** The person's Resume or Retry. */
export const resumeWork = ({ kind, id }) =>
  kindNamed(kind).resume?.(id) ?? startWork(kind, id);

/** Takes it off the waiting list. Its own screen can still resume it. */
export const setAside = ({ kind, id }) =>
  workspace().db.update('work', { kind, id }, { isSetAside: true });
