// Released migrations never change: add a new one.
import { sql } from 'kysely';

const FIRST_RELEASE = [
  `create table users (
    id uuid primary key default gen_random_uuid(),
    email text not null unique,
    password_hash text not null,
    balance integer not null default 0 check (balance >= 0),
    created_at timestamptz not null default now()
  )`,
  `create table sessions (
    token_hash text primary key,
    user_id uuid not null references users,
    expires_at timestamptz not null
  )`,
  'create index on sessions (user_id)',

  // A meter names the minute that a charge paid for.
  `create table ledger (
    id uuid primary key default gen_random_uuid(),
    position bigint generated always as identity,
    user_id uuid not null references users,
    delta integer not null check (delta <> 0),
    reason text not null,
    ref_key text not null,
    group_key text not null,
    job_id text,
    meter text,
    created_at timestamptz not null default now(),
    unique (user_id, ref_key),
    unique (user_id, meter)
  )`,
  'create index on ledger (user_id, position)',
  `create function refuse_change() returns trigger language plpgsql
    as $$ begin raise exception 'The ledger is append-only'; end $$`,
  `create trigger append_only before update or delete or truncate on ledger
    for each statement execute function refuse_change()`,
  `create table purchases (
    serial uuid primary key default gen_random_uuid(),
    user_id uuid not null references users,
    id text not null,
    pack_id text not null,
    credits integer not null,
    amount_minor integer not null,
    currency text not null,
    status text not null,
    created_at timestamptz not null default now(),
    unique (user_id, id)
  )`,

  // A job has at most one transcription (its turn) and one download on the
  // queue. A task names the queue entry; a lease names the attempt at it.
  `create table jobs (
    key text primary key,
    user_id uuid not null references users,
    id text not null,
    source text not null,
    language text not null default 'auto',
    vocabulary json not null default '[]',
    fingerprint text,
    video json,
    duration_sec double precision,
    segment_count integer,
    end_known boolean not null default false,
    tally json not null default '{}',
    cursor integer not null default 0,
    needs_credit boolean not null default false,
    stopped boolean not null default false,
    voice_model text,
    turn_task uuid,
    turn_lease uuid,
    turn_index integer,
    turn_deadline timestamptz,
    download_task uuid,
    download_lease uuid,
    download_attempts integer not null default 0,
    download_error json,
    download_retry_at timestamptz,
    created_at timestamptz not null default now()
  )`,
  'create index on jobs (user_id)',
  'create index on jobs (turn_deadline) where turn_deadline is not null',
  `create table deleted_jobs (
    key text primary key,
    deleted_at timestamptz not null default now()
  )`,
  // A null cursor marks a segment that clients have not been told of yet.
  `create table segments (
    job_key text not null references jobs on delete cascade,
    index integer not null,
    end_sec double precision not null,
    last boolean not null,
    file text not null,
    fingerprint text not null,
    language text not null,
    vocabulary json,
    status text not null default 'pending',
    attempts integer not null default 0,
    retry_at timestamptz,
    error json,
    result json,
    carry json,
    cursor integer,
    primary key (job_key, index)
  )`,

  `create table paid_requests (
    key text primary key,
    user_id uuid not null references users,
    ref_key text not null,
    reason text not null,
    job_id text,
    fingerprint text not null,
    status text not null,
    lease uuid not null,
    lease_until timestamptz,
    progress json,
    result json,
    error json,
    error_seen boolean not null default false,
    expires_at timestamptz
  )`,
  'create index on paid_requests (user_id, job_id) where job_id is not null',
  "create index on paid_requests (user_id) where status = 'running'",
  'create index on paid_requests (expires_at) where expires_at is not null',

  `create table workers (
    id uuid primary key,
    recognition json not null,
    seen_at timestamptz not null
  )`,
];

const SEGMENTS_SIDE_BY_SIDE = [
  // Turns move from the job to its segments, and take work under way along.
  `alter table segments
    add task uuid, add lease uuid, add deadline timestamptz,
    add began_alone boolean not null default false,
    add phrases json,
    drop carry`,
  `update segments s
    set task = j.turn_task, lease = j.turn_lease, deadline = j.turn_deadline
    from jobs j where j.key = s.job_key and j.turn_index = s.index`,
  `update segments s set began_alone = true
    where status = 'done' and index > 0 and not exists (
      select from segments where job_key = s.job_key and index = s.index - 1)`,
  'create index on segments (deadline) where deadline is not null',

  `alter table jobs
    add position bigint generated by default as identity,
    add video_key text,
    add minutes_inherited integer not null default 0,
    add charged integer not null default 0,
    add heard_languages json not null default '{}',
    add front_index integer,
    add spare_task uuid,
    drop turn_task, drop turn_lease, drop turn_index, drop turn_deadline`,
  'create index on ledger (user_id, group_key, position)',
  "create index on ledger (user_id, created_at) where reason = 'refund'",
  `update jobs j set
    position = ranked.place,
    video_key = (video ->> 'platform') || ':'
      || regexp_replace(video ->> 'id', '(?<=.).{28}$', '')
      || coalesce(':' || nullif(video ->> 'item', '1'), ''),
    front_index = (select min(index) from segments
      where job_key = j.key and status = 'transcribing'),
    charged = (select coalesce(-sum(delta), 0) from ledger l
      where l.user_id = j.user_id and l.group_key = j.id and 'transcribe' = (
        select reason from ledger where user_id = l.user_id
          and ref_key = regexp_replace(l.ref_key, ':refund$', '')))
    from (select key, row_number() over (order by created_at) as place from jobs) ranked
    where ranked.key = j.key`,
  'create index on jobs (user_id, position)',
  'create index on jobs (user_id, video_key)',
  'create index on jobs (user_id) where front_index is not null',
  'drop index jobs_user_id_idx',

  // `people` is the number that was asked for, or 0 for the server's own count.
  `create table groupings (
    job_key text not null references jobs on delete cascade,
    people integer not null,
    done_count integer not null,
    task uuid not null,
    result json,
    error json,
    primary key (job_key, people)
  )`,
];

const ACCOUNTS_THAT_FOLLOW = [
  // An erased account keeps its row, since the ledger names it.
  `alter table users
    alter email drop not null, alter password_hash drop not null,
    add reset_code_hash text, add reset_code_expires_at timestamptz,
    add erased_at timestamptz,
    add scrubbed boolean not null default false`,
  'create index on users (id) where erased_at is not null',
  "create index on paid_requests (user_id) where status <> 'erased'",

  `alter table purchases
    add number integer unique generated by default as identity (start with 1001),
    add cancelled boolean not null default false`,

  // A stamp is taken under the account's lock, so an account's stamps commit in order.
  'create sequence stamps',
  `alter table jobs
    add stamp bigint not null default nextval('stamps'),
    add backup_stamp bigint not null default 0`,
  'create index on jobs (user_id, stamp)',
  'alter table deleted_jobs add user_id uuid, add job_id text, add stamp bigint',
  'create index on deleted_jobs (user_id, stamp)',
  `create table backups (
    user_id uuid not null references users,
    job_key text references jobs on delete cascade,
    key text not null,
    changed_at bigint not null,
    value text not null,
    stamp bigint not null,
    unique nulls not distinct (job_key, user_id, key)
  )`,
  'create index on backups (user_id, stamp) where job_key is null',
  'create index on backups (job_key, stamp)',
];

const statements = list => ({
  async up(db) {
    for (const statement of list) {
      await sql.raw(statement).execute(db);
    }
  },
});

export const MIGRATIONS = {
  '001-first-release': statements(FIRST_RELEASE),
  '002-segments-side-by-side': statements(SEGMENTS_SIDE_BY_SIDE),
  '003-accounts-that-follow': statements(ACCOUNTS_THAT_FOLLOW),
};
