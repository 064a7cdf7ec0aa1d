import assert from 'node:assert/strict';
import fs from 'node:fs';
import { mkdtemp } from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { sql } from 'kysely';
import { createLog } from '../log.js';
import { remove } from '../storage/files.js';
import { openDatabase } from './index.js';

const log = createLog('error');
let dataDir;
let database;

before(async () => {
  dataDir = await mkdtemp(path.join(tmpdir(), 'cantonese-embedded-'));
  // What a first start leaves when it is killed.
  fs.mkdirSync(path.join(dataDir, 'database.new'));
  fs.writeFileSync(path.join(dataDir, 'database.new', 'PG_VERSION'), '');
  database = await openDatabase({ dataDir }, log);
});
after(async () => {
  await database.close();
  await remove(dataDir);
});

const addTombstone = key =>
  database.transact(trx =>
    trx.insertInto('deletedJobs').values({ key }).execute(),
  );

test('a commit has synced the write-ahead log by the time it returns', async t => {
  const synced = [];
  const { fsyncSync } = fs;
  t.mock.method(fs, 'fsyncSync', fd => {
    synced.push(fs.fstatSync(fd).ino);
    fsyncSync(fd);
  });
  syncBuiltinESMExports();
  t.after(() => {
    t.mock.restoreAll();
    syncBuiltinESMExports();
  });

  await addTombstone('synced');
  const wal = path.join(dataDir, 'database', 'pg_wal');
  const walFiles = fs
    .readdirSync(wal)
    .map(name => fs.statSync(path.join(wal, name)).ino);
  assert.ok(synced.some(inode => walFiles.includes(inode)));
});

test('a second server is kept out of the folder until the first has closed', async () => {
  await addTombstone('kept');
  await assert.rejects(
    openDatabase({ dataDir }, log),
    /Another server is using/,
  );
  await database.close();
  database = await openDatabase({ dataDir }, log);
  const rows = await database.db
    .selectFrom('deletedJobs')
    .select('key')
    .execute();
  assert.ok(rows.some(({ key }) => key === 'kept'));
});

test('compacting stops a much-changed table from growing', async () => {
  const { db } = database;
  await sql`create table churn as select generate_series(1, 2000) as n`.execute(
    db,
  );
  const sizes = [];
  for (let round = 0; round < 8; round++) {
    await sql`update churn set n = n + 1`.execute(db);
    await database.compact();
    const { rows } =
      await sql`select pg_relation_size('churn')::integer as size`.execute(db);
    sizes.push(rows[0].size);
  }
  assert.ok(sizes.at(-1) <= sizes[0] * 1.2, String(sizes));
});

test('a damaged folder is refused, named and left as it is', async t => {
  const copy = await mkdtemp(path.join(tmpdir(), 'cantonese-damaged-'));
  t.after(() => remove(copy));
  fs.cpSync(dataDir, copy, { recursive: true });
  fs.mkdirSync(path.join(copy, 'audio', 'job'), { recursive: true });
  const listing = () =>
    fs
      .readdirSync(copy, { recursive: true })
      .map(name => [name, fs.statSync(path.join(copy, name)).mtimeMs]);
  for (const [name, told] of [
    ['database/pg_notify', /lacks the folders pg_notify\. .*make them again/],
    ['database/PG_VERSION', /lacks PG_VERSION\./],
    ['database/pg_wal', /lacks PG_VERSION, pg_wal\./],
    ['database', /has audio, but no folder named database/],
  ]) {
    await remove(path.join(copy, name));
    const found = listing();
    await assert.rejects(openDatabase({ dataDir: copy }, log), told);
    assert.deepEqual(listing(), found);
  }
});
