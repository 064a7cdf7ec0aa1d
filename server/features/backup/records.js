// A record is `{key, changedAt, value}`, kept for an account or for one of its jobs.
// The server never reads a value. For one key, the later `changedAt` wins.
import { sql } from 'kysely';
import { MAX_RECORDS_PER_REQUEST } from '../../../core/backup.js';
import { ApiError } from '../../plumbing/errors.js';
import { ownedKey } from '../../plumbing/storage/files.js';
import { withAccount } from '../credits/ledger.js';
import { requireJob } from '../jobs/lookups.js';
import { NEXT_STAMP } from './stamps.js';

const ROW_BYTES = 100;

export const showRecord = ({ key, changedAt, value }) => ({
  key,
  changedAt: Number(changedAt),
  value: JSON.parse(value),
});

export const recordsOf = (db, userId, jobKey) =>
  db
    .selectFrom('backups')
    .where('userId', '=', userId)
    .where('jobKey', jobKey ? '=' : 'is', jobKey);

const storable = text => text.toWellFormed().replaceAll('\0', '\ufffd');

function rowsOf(userId, records) {
  const latest = new Map();
  const inOrder = records.toSorted((a, b) => a.changedAt - b.changedAt);
  for (const { jobId, key, changedAt, value } of inOrder) {
    const jobKey = jobId ? ownedKey(userId, jobId) : null;
    const row = { userId, jobKey, key: storable(key), changedAt };
    latest.set(`${jobKey} ${row.key}`, {
      ...row,
      value: JSON.stringify(value),
      stamp: NEXT_STAMP,
    });
  }
  return [...latest.values()];
}

// A job's room grows with its audio, so nobody stores much without paying for it.
async function assertRoom(trx, limits, userId, job) {
  const { bytes } = await recordsOf(trx, userId, job?.key ?? null)
    .select(
      sql`sum(octet_length(key) + octet_length(value) + ${ROW_BYTES})`.as(
        'bytes',
      ),
    )
    .executeTakeFirst();
  const room = job
    ? limits.backupBytesPerSegment * ((job.tally.done ?? 0) + 1)
    : limits.backupBytesPerAccount;
  if (bytes > room) {
    throw new ApiError(
      413,
      'backup_full',
      `The backup of ${job ? `job ${job.id}` : 'the account'} may hold ${room} bytes.`,
    );
  }
}

/** Records of jobs that are unknown or deleted are dropped. */
export function saveRecords(context, userId, records) {
  const given = rowsOf(userId, records);
  const named = given.flatMap(({ jobKey }) => jobKey ?? []);
  return withAccount(context, userId, async trx => {
    const jobs = await trx
      .selectFrom('jobs')
      .select(['key', 'id', 'tally'])
      .where('key', '=', sql`any(${named})`)
      .execute();
    const jobOf = new Map(jobs.map(job => [job.key, job]));
    const rows = given.filter(({ jobKey }) => !jobKey || jobOf.has(jobKey));
    if (rows.length === 0) {
      return;
    }
    const written = await trx
      .insertInto('backups')
      .values(rows)
      .onConflict(conflict =>
        conflict
          .columns(['jobKey', 'userId', 'key'])
          .doUpdateSet(eb => ({
            changedAt: eb.ref('excluded.changedAt'),
            value: eb.ref('excluded.value'),
            stamp: eb.ref('excluded.stamp'),
          }))
          .whereRef('backups.changedAt', '<', 'excluded.changedAt'),
      )
      .returning('jobKey')
      .execute();
    const changed = [...new Set(written.map(({ jobKey }) => jobKey))];
    for (const jobKey of changed) {
      await assertRoom(trx, context.limits, userId, jobOf.get(jobKey));
    }
    await trx
      .updateTable('jobs')
      .set({
        stamp: NEXT_STAMP,
        backupStamp: sql`(select max(stamp) from backups where job_key = jobs.key)`,
      })
      .where('key', '=', sql`any(${changed.filter(Boolean)})`)
      .execute();
  });
}

export async function readJobRecords(db, userId, jobId, after) {
  const { key } = await requireJob(db, ownedKey(userId, jobId));
  const rows = await recordsOf(db, userId, key)
    .selectAll()
    .where('stamp', '>', after)
    .orderBy('stamp')
    .limit(MAX_RECORDS_PER_REQUEST)
    .execute();
  return {
    records: rows.map(showRecord),
    cursor: Number(rows.at(-1)?.stamp ?? after),
    more: rows.length === MAX_RECORDS_PER_REQUEST,
  };
}
