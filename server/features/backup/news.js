import { sql } from 'kysely';
import { LISTED_PREFIX } from '../../../core/backup.js';
import { withAccount } from '../credits/ledger.js';
import { showJob } from '../jobs/views.js';
import { recordsOf, showRecord } from './records.js';
import { latestStamp } from './stamps.js';

const PAGE_CHANGES = 250;

async function withListedRecords(trx, jobs) {
  const listed = await trx
    .selectFrom('backups')
    .selectAll()
    .where('jobKey', '=', sql`any(${jobs.map(({ key }) => key)})`)
    .where('key', 'like', `${LISTED_PREFIX}%`)
    .execute();
  const byJob = Map.groupBy(listed, ({ jobKey }) => jobKey);
  return jobs.map(job => ({
    ...showJob(job),
    cursor: job.cursor,
    backupCursor: Number(job.backupStamp),
    records: (byJob.get(job.key) ?? []).map(showRecord),
  }));
}

/** A page of what changed in an account after a cursor, oldest first, without any text. */
export const readNews = (context, userId, given) =>
  withAccount(context, userId, async trx => {
    // A cursor from the future means that the database was restored.
    const after = given > (await latestStamp(trx)) ? 0 : given;
    const since = query =>
      query
        .selectAll()
        .where('stamp', '>', after)
        .orderBy('stamp')
        .limit(PAGE_CHANGES + 1)
        .execute();
    const own = table => trx.selectFrom(table).where('userId', '=', userId);
    const found = [
      await since(own('jobs')),
      await since(own('deletedJobs')),
      await since(recordsOf(trx, userId, null)),
    ];
    const stamps = found
      .flatMap(rows => rows.map(({ stamp }) => Number(stamp)))
      .sort((a, b) => a - b);
    const cursor = stamps.slice(0, PAGE_CHANGES).at(-1) ?? after;
    const [jobs, deleted, records] = found.map(rows =>
      rows.filter(({ stamp }) => stamp <= cursor),
    );
    return {
      jobs: await withListedRecords(trx, jobs),
      deleted: deleted.map(({ jobId }) => jobId),
      records: records.map(showRecord),
      cursor,
      more: stamps.length > PAGE_CHANGES,
      restarted: after !== given,
    };
  });
