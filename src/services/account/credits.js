import { Failure, isWaiting, isPassing } from '../../../core/failures';
import { fetchCredits } from '../../api/account';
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

async function mirror(db, entries) {
  await db.run(
    `INSERT OR IGNORE INTO creditEntries
     SELECT value ->> 'id', value ->> 'createdAt', value FROM json_each(?)`,
    [JSON.stringify(entries)],
  );
}

const mirrored = async db =>
  (await db.all('SELECT entry FROM creditEntries ORDER BY createdAt DESC')).map(
    row => JSON.parse(row.entry),
  );

/** A page of the ledger with its jobs' titles; offline, all that has been seen. */
export async function readReceipts(before) {
  const { db } = workspace();
  let page;
  try {
    page = await fetchCredits({ before });
    await mirror(db, page.entries);
  } catch (error) {
    if (before || !(isWaiting(error) || isPassing(error))) {
      throw error;
    }
    page = { entries: await mirrored(db), next: null, staleBecause: error };
  }
  const titles = await db.all(
    'SELECT id, title FROM jobs WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(page.entries.map(entry => entry.jobId))],
  );
  return { ...page, titles };
}

/** Entries of one job or one request make a receipt, newest first. */
export function toReceipts({ pages }) {
  const titles = new Map(
    pages.flatMap(page => page.titles).map(job => [job.id, job.title]),
  );
  const receipts = new Map();
  for (const entry of pages.flatMap(page => page.entries)) {
    const receipt = receipts.get(entry.group) ?? {
      id: entry.group,
      title: titles.get(entry.jobId),
      createdAt: entry.createdAt,
      total: 0,
      entries: [],
    };
    receipt.total += entry.delta;
    receipt.entries.push(entry);
    // The oldest entry says what the receipt is for.
    receipt.reason = entry.reason;
    receipts.set(entry.group, receipt);
  }
  return {
    receipts: [...receipts.values()],
    staleBecause: pages[0].staleBecause,
  };
}
