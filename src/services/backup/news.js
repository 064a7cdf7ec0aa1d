// Learns what the account's other devices have made, changed and deleted. It fetches no text.
import { fetchNews } from '../../api/backup';
import { translate } from '../../i18n';
import { followedColumns } from '../jobs/serverChanges';
import { deleteLater, startWork } from '../runner';
import { putRows } from '../transcript/rows';
import { applyFacts, noteStandInTitles } from './facts';
import { hasUnsent, noteChanges } from './sending';

export const WHOLE_ACCOUNT = 'account';

const listedColumns = job => ({
  ...followedColumns(job),
  status: job.status,
  charged: job.charged,
});

const listedRow = job => ({
  ...listedColumns(job),
  id: job.id,
  source: job.source,
  sourceUrl: job.url,
  title: job.title ?? job.url ?? translate('upload:untitled'),
  language: job.language,
  isListedOnly: true,
  // Or it would be regrouped before it has any lines.
  regrouped: true,
  createdAt: Date.parse(job.createdAt),
  updatedAt: Date.now(),
});

// Those that this device has deleted are left out, although the server has yet to hear of it.
// One that is being fetched counts as fetched, so that it misses nothing meanwhile.
const readStored = async (tx, ids) =>
  new Map(
    (
      await tx.all(
        `SELECT value AS id, jobs.id IS NULL AS isNew, cursor, fetchedCursor,
           isListedOnly AND value NOT IN (SELECT id FROM work WHERE kind = 'restore') AS isListedOnly,
           EXISTS (SELECT 1 FROM work WHERE kind = 'job' AND work.id = value
             AND state NOT IN ('needsCredit', 'failed')) AS isFollowed
         FROM json_each(?) LEFT JOIN jobs ON jobs.id = value LEFT JOIN jobBackups ON jobId = value
         WHERE jobs.id IS NOT NULL OR 'job:' || value NOT IN (SELECT id FROM work)`,
        [JSON.stringify(ids)],
      )
    ).map(row => [row.id, row]),
  );

const isBehind = (stored, job) =>
  !stored.isNew &&
  !stored.isListedOnly &&
  (job.backupCursor > stored.fetchedCursor ||
    (job.cursor > stored.cursor && !stored.isFollowed));

/** Resolves to the ids of the jobs here that are `behind` the server's, or `gone` from it. */
async function storeNews(tx, news) {
  if (news.restarted) {
    // The server was put back to an older state, so everything is sent again.
    await tx.run('UPDATE jobBackups SET sentRevision = 0, fetchedCursor = 0');
    await tx.run('UPDATE facts SET isSent = 0 WHERE changedAt > 0');
  }
  await noteChanges(tx);
  const stored = await readStored(tx, [
    ...news.jobs.map(({ id }) => id),
    ...news.deleted,
  ]);
  const jobs = news.jobs.filter(({ id }) => stored.has(id));
  const added = jobs.filter(({ id }) => stored.get(id).isNew).map(listedRow);
  await putRows(tx, 'jobs', added);
  await noteStandInTitles(tx, added);
  for (const job of jobs.filter(({ id }) => stored.get(id).isListedOnly)) {
    await tx.update('jobs', { id: job.id }, listedColumns(job));
  }
  await applyFacts(tx, [
    ...news.records,
    ...jobs.flatMap(({ id, records }) =>
      records.map(record => ({ ...record, jobId: id })),
    ),
  ]);
  return {
    behind: jobs
      .filter(job => isBehind(stored.get(job.id), job))
      .map(({ id }) => id),
    gone: news.deleted.filter(id => stored.get(id)?.isNew === 0),
  };
}

export const newsKind = {
  name: 'news',
  neverGivesUp: true,
  // News that was on its way may have listed the deleted job again.
  follows: 'deletion',
  unfinished: async () => [{ id: WHOLE_ACCOUNT }],
  async run({ db, signal, advanced }) {
    for (let more = true; more;) {
      const { cursor = 0 } = (await db.get('SELECT * FROM newsCursor')) ?? {};
      const news = await fetchNews(cursor, signal);
      await advanced();
      if (news.cursor !== cursor || news.restarted) {
        const { behind, gone } = await db.transaction(tx =>
          storeNews(tx, news),
        );
        for (const id of gone) {
          await deleteLater('job', id, 0);
        }
        for (const id of behind) {
          await startWork('restore', id);
        }
        await db.run('INSERT OR REPLACE INTO newsCursor VALUES (1, ?)', [
          news.cursor,
        ]);
      }
      more = news.more;
    }
    if (await hasUnsent(db)) {
      await startWork('backup', WHOLE_ACCOUNT);
    }
  },
};
