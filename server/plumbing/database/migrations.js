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

const statements = list => ({
  async up(db) {
    for (const statement of list) {
      await sql.raw(statement).execute(db);
    }
  },
});

export const MIGRATIONS = {
  '001-first-release': statements(FIRST_RELEASE),
};
