// The ledger's invariants, as queries that find what breaks them. Each is one
// statement, so it sees one moment and can run on a busy server.
import { access } from 'node:fs/promises';
import { sql } from 'kysely';
import { selectSegments } from '../jobs/lookups.js';

const EXAMPLES = 5;
const OVERDUE = "now() - interval '1 hour'";

// The same key as ownedKey in plumbing/storage/files.js.
const ownedKey = id =>
  `left(encode(sha256(convert_to(l.user_id || ':' || ${id}, 'utf8')), 'hex'), 32)`;
const SEGMENT_INDEX = `(case when l.reason = 'transcribe'
  then split_part(l.ref_key, ':', 2) end)::integer`;
const REFUNDED = `exists (select from ledger r
  where r.user_id = l.user_id and r.ref_key = l.ref_key || ':refund')`;
const SEGMENT_OF_CHARGE = `segments s
  where s.job_key = ${ownedKey('l.job_id')} and s.index = ${SEGMENT_INDEX}`;

const RULES = {
  'The balance is the sum of the entries, and was never negative': `
    select id::text as example from users u
    where balance <> (select coalesce(sum(delta), 0) from ledger where user_id = u.id)
    union all
    select ref_key from (
      select ref_key, sum(delta) over (partition by user_id order by position) as total
      from ledger
    ) running where total < 0`,

  'A key has at most one entry': `
    select ref_key as example from ledger
    group by user_id, ref_key having count(*) > 1`,

  'A refund reverses one entry exactly': `
    select ref_key as example from ledger r where reason = 'refund' and not exists (
      select from ledger l where l.user_id = r.user_id and l.reason <> 'refund'
        and l.ref_key = left(r.ref_key, -length(':refund')) and l.delta = -r.delta)`,

  'A job costs at most one credit for each started minute': `
    select l.job_id as example from ledger l where l.reason = 'transcribe'
    group by l.user_id, l.job_id, ${SEGMENT_INDEX} / 2 having sum(l.delta) < -1
    union all
    select l.ref_key from ledger l where l.reason = 'transcribe' and exists (
      select from ${SEGMENT_OF_CHARGE}
        and s.index > 0 and s.last and s.end_sec < 30 * s.index + 0.5
        and l.meter <> 'transcribe:' || l.job_id || ':' || (s.index - 1) / 2)`,

  'A job shows what it was charged': `
    select id as example from jobs j where charged <> (
      select count(*) from ledger l where l.user_id = j.user_id
        and l.group_key = j.id and l.reason = 'transcribe' and not ${REFUNDED})`,

  'A charge for a segment has a result, a refund or work under way': `
    select l.ref_key as example from ledger l
    where l.reason = 'transcribe' and not ${REFUNDED}
      and not exists (select from deleted_jobs where key = ${ownedKey('l.job_id')})
      and not exists (select from ${SEGMENT_OF_CHARGE}
        and (s.status = 'transcribing' or s.result is not null))`,

  'Any other charge has a result, a refund or work under way': `
    select l.ref_key as example from ledger l
    where l.reason in ('summary', 'tts', 'translate') and not ${REFUNDED}
      and not exists (select from paid_requests p where p.key = ${ownedKey('l.ref_key')}
        and (p.status in ('done', 'expired', 'erased')
          or p.status = 'running' and p.lease_until > ${OVERDUE}))`,

  'Accepted segments and downloads are on the queue, within their deadline': `
    select id as example from jobs join segments on job_key = key
    where status = 'transcribing'
    group by key having count(task) = 0 or min(deadline) < ${OVERDUE}
    union all
    select id from (
      select id, unnest(array[spare_task, download_task]) as task from jobs
      union all
      select id, task from jobs join segments on job_key = key
    ) tasks
    where task is not null and not exists (
      select from pgboss.job q where q.id = task and q.state < 'completed')`,

  'A paid purchase has its credits, and no other has': `
    select serial::text as example from purchases p
    where (case when status = 'paid' then credits else 0 end) <> (
      select coalesce(sum(delta), 0) from ledger where user_id = p.user_id
        and ref_key in ('purchase:' || p.serial, 'purchase:' || p.serial || ':refund'))`,

  "A job's cursor and counts cover its segments": `
    select id as example from jobs j
    where exists (select from segments s where s.job_key = j.key and (
        s.cursor >= j.cursor or s.cursor is null and s.status in ('done', 'failed')))
      or coalesce((tally ->> 'done')::integer, 0) <> (
        select count(*) from segments where job_key = j.key and status = 'done')`,

  'A deleted job stays deleted': `
    select id as example from jobs join deleted_jobs using (key)
    union all
    select l.ref_key from paid_requests l
    join deleted_jobs d on d.key = ${ownedKey('l.job_id')} where l.status <> 'erased'`,
};

const isMissing = file =>
  access(file).then(
    () => false,
    () => true,
  );

async function segmentsWithoutAudio({ db, storage }) {
  const lost = [];
  for (const job of await db
    .selectFrom('jobs')
    .select(['key', 'id'])
    .execute()) {
    const segments = selectSegments(db, job.key).select(['index', 'file']);
    for (const { index, file } of await segments.execute()) {
      // Asked again, since the job may have been deleted meanwhile.
      if (
        (await isMissing(storage.audio(job.key, file))) &&
        (await segments.executeTakeFirst())
      ) {
        lost.push(`${job.id}:${index}`);
      }
    }
  }
  return lost;
}

// Resolves to the broken rules, each with its count and some examples.
export async function audit(context) {
  const found = [];
  for (const [rule, query] of Object.entries(RULES)) {
    const { rows } = await sql.raw(query).execute(context.db);
    found.push([rule, rows.map(({ example }) => example)]);
  }
  found.push(['A segment has its audio', await segmentsWithoutAudio(context)]);
  return found
    .filter(([, cases]) => cases.length > 0)
    .map(([rule, cases]) => ({
      rule,
      count: cases.length,
      examples: cases.slice(0, EXAMPLES),
    }));
}
