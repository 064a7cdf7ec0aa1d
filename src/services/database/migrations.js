import { Failure } from '../../../core/failures';
import * as jobs from './schema/jobs';
import * as record from './schema/record';
import * as studio from './schema/studio';
import * as summary from './schema/summary';
import { version2 } from './schema/version2';
import * as voice from './schema/voice';

// Entry n takes a database from version n to n + 1. A released entry never
// changes: add another. A step is SQL, or a function of the transaction.
const MIGRATIONS = [
  [jobs, record, summary, voice, studio].flatMap(area => area.tables),
  version2,
];

export async function migrate(db) {
  const { user_version: current } = await db.get('PRAGMA user_version');
  if (current > MIGRATIONS.length) {
    throw new Failure('data_from_newer_app');
  }
  for (let version = current; version < MIGRATIONS.length; version += 1) {
    await db.transaction(async tx => {
      for (const step of MIGRATIONS[version]) {
        await (typeof step === 'string' ? tx.run(step) : step(tx));
      }
      await tx.run(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
