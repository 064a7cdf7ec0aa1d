// The 402 rule: refused work is bought only when the person resumes it.
import { workspace } from '../workspace';
import { isLeaving } from './deleting';
import { kindNamed, startWork } from './runs';

/** `[{kind, id, title, credits}]`, oldest first. */
export async function readWaitingWork() {
  const { db } = workspace();
  const rows = await db.all(
    `SELECT kind, id FROM work AS waiting WHERE state = 'needsCredit'
     AND NOT ${isLeaving('waiting.id')} ORDER BY rowid`,
  );
  const waiting = [];
  for (const { kind, id } of rows) {
    const { describe, isLive } = kindNamed(kind);
    const about = !isLive?.(id) && (await describe(db, id));
    if (about) {
      waiting.push({ kind, id, ...about });
    }
  }
  return waiting;
}

/** Takes the items that the person was shown, so that no later one is bought with them. */
export async function resumeWaitingWork(items) {
  for (const { kind, id } of items) {
    await (kindNamed(kind).resume?.(id) ?? startWork(kind, id));
  }
}
