// Brings one job's text and corrections from the server. It only reads, so it never charges.
import { LISTED_PREFIX } from '../../../core/backup';
import { fetchJobRecords } from '../../api/backup';
import { settledWithin } from '../../utils/clock';
import { pollJob } from '../jobs/followJob';
import { readJob } from '../jobs/jobStore';
import { continueWork, runWork, startWork } from '../runner';
import { applyChanges } from '../transcript/records';

// With no worker running, the text should not wait for its speakers.
const REGROUPING_PATIENCE_MS = 10_000;

async function fetchCorrections({ db, id, signal }) {
  const stored = await db.get('SELECT * FROM jobBackups WHERE jobId = ?', [id]);
  const records = [];
  let page = { cursor: stored?.fetchedCursor ?? 0, more: true };
  while (page.more) {
    page = await fetchJobRecords(id, page.cursor, signal);
    records.push(...page.records);
  }
  return {
    cursor: page.cursor,
    records: records
      .filter(({ key }) => !key.startsWith(LISTED_PREFIX))
      .map(({ changedAt, value }) => ({ ...value, changedAt })),
  };
}

async function regroup({ db, id }) {
  await db.update('jobs', { id }, { regrouped: false });
  if ((await readJob(id, db))?.status === 'done') {
    await settledWithin(REGROUPING_PATIENCE_MS, runWork('regroup', id));
  }
}

export const restoreKind = {
  name: 'restore',
  async run(task) {
    const { db, id } = task;
    const before = await readJob(id, db);
    if (!before) {
      return;
    }
    // Before the segments, so that every correction finds the text that it is about.
    const { records, cursor } = await fetchCorrections(task);
    await pollJob(task);
    // In the order in which the other device met them, so that speakers get the same ids.
    if (before.isListedOnly) {
      await regroup(task);
    }
    const counts = records.filter(({ kind }) => kind === 'count');
    if (await applyChanges(db, id, counts)) {
      await regroup(task);
    }
    await applyChanges(db, id, records);
    await db.transaction(async tx => {
      await tx.update('jobBackups', { jobId: id }, { fetchedCursor: cursor });
      await tx.update('jobs', { id }, { isListedOnly: false });
    });
    const job = await readJob(id, db);
    const hasMoved = before.isListedOnly || job?.cursor > before.cursor;
    if (hasMoved && before.status !== 'done') {
      // Following buys nothing, but sending this device's own audio would.
      await (before.accepted ? startWork : continueWork)('job', id);
    }
  },
};
