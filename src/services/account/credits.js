import { Failure, isWaiting, isPassing } from '../../../core/failures';
import { fetchCredits, fetchReceipts } from '../../api/account';
import { setPreference } from '../../stores/preferences';
import { workspace } from '../workspace';

export async function readBalance({ signal }) {
  const { balance } = await fetchCredits();
  // A newer read has begun, and its reply may have come first.
  if (signal.aborted) {
    throw new Failure('cancelled');
  }
  await setPreference('balance', balance);
  return balance;
}

/**
 * Fetches a page and keeps a copy of its rows in `table`. When a first page cannot
 * be had, the copies stand in, with `staleBecause`.
 */
async function readMirrored({
  table,
  column,
  before,
  fetchPage,
  where = 'true',
  values,
}) {
  const { db } = workspace();
  try {
    const { rows, next } = await fetchPage();
    await db.run(
      `INSERT OR REPLACE INTO ${table}
       SELECT value ->> 'id', value ->> 'createdAt', value FROM json_each(?)`,
      [JSON.stringify(rows)],
    );
    return { rows, next };
  } catch (error) {
    if (before || !(isWaiting(error) || isPassing(error))) {
      throw error;
    }
    const stored = await db.all(
      `SELECT ${column} AS json FROM ${table} WHERE ${where} ORDER BY createdAt DESC`,
      values,
    );
    const rows = stored.map(row => JSON.parse(row.json));
    return { rows, next: null, staleBecause: error };
  }
}

/** A page of whole receipts, one for each job or request, with the jobs' titles. */
export async function readReceipts(before) {
  const page = await readMirrored({
    table: 'receipts',
    column: 'receipt',
    before,
    async fetchPage() {
      const { receipts, next } = await fetchReceipts({ before });
      return { rows: receipts.map(row => ({ ...row, id: row.group })), next };
    },
  });
  const jobs = await workspace().db.all('SELECT id, title FROM jobs');
  const titles = new Map(jobs.map(job => [job.id, job.title]));
  const rows = page.rows.map(row => ({ ...row, title: titles.get(row.jobId) }));
  return { ...page, rows };
}

/** A page of one receipt's entries, newest first. */
export const readEntries = (group, before) =>
  readMirrored({
    table: 'creditEntries',
    column: 'entry',
    before,
    where: "entry ->> 'group' = ?",
    values: [group],
    async fetchPage() {
      const { entries, next } = await fetchCredits({ group, before });
      return { rows: entries, next };
    },
  });
