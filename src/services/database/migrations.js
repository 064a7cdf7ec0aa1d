import { Failure } from '../../../core/failures';
import * as jobs from './schema/jobs';
import * as record from './schema/record';
import * as studio from './schema/studio';
import * as summary from './schema/summary';
import * as voice from './schema/voice';

// Entry n takes a database from version n to n + 1. A released entry never
// changes: add another.
const MIGRATIONS = [
  [jobs, record, summary, voice, studio].flatMap(area => area.tables),
];

export async function migrate(db) {
  const { user_version: current } = await db.get('PRAGMA user_version');
  if (current > MIGRATIONS.length) {
    throw new Failure('data_from_newer_app');
  }
  for (let version = current; version < MIGRATIONS.length; version += 1) {
    await db.transaction(async tx => {
      for (const statement of MIGRATIONS[version]) {
        await tx.run(statement);
      }
      await tx.run(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
