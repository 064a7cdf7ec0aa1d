import { Failure } from '../../../core/failures';
import { createTurns } from '../../utils/turns';
import { openSqlite } from '../device/sqlite';
import { migrate } from './migrations';

const WRITTEN_TABLE =
  /^\s*(?:INSERT(?: OR \w+)? INTO|UPDATE|DELETE FROM)\s+(\w+)/i;

// SQLite has no booleans, and a phone's driver refuses undefined.
const storable = value =>
  typeof value === 'boolean' ? Number(value) : (value ?? null);

/** `all`, `get`, `run`, `insert` and `update` on top of one `execute`. */
function statements(execute) {
  const all = async (sql, values = []) =>
    (await execute(sql, values.map(storable))).rows;
  const terms = (row, joint) =>
    Object.keys(row)
      .map(column => `"${column}" = ?`)
      .join(joint);
  return {
    all,
    run: all,
    get: async (sql, values) => (await all(sql, values))[0] ?? null,
    insert(table, row, { unlessPresent = false } = {}) {
      const columns = Object.keys(row).map(column => `"${column}"`);
      const marks = columns.map(() => '?');
      return all(
        `INSERT ${unlessPresent ? 'OR IGNORE ' : ''}INTO ${table} (${columns}) VALUES (${marks})`,
        Object.values(row),
      );
    },
    update: (table, where, changes) =>
      all(
        `UPDATE ${table} SET ${terms(changes, ', ')} WHERE ${terms(where, ' AND ')}`,
        [...Object.values(changes), ...Object.values(where)],
      ),
  };
}

/**
 * Opens and migrates a database. `onWrite(tables)` follows each commit.
 * Inside `transaction(tx => …)` use `tx` only: the outer object waits its turn.
 */
export async function openDatabase(name, onWrite) {
  const connection = await openSqlite(name);
  let isClosed = false;
  const takeTurn = createTurns();
  // One connection: without turns, a statement would join another's transaction.
  const inTurn = work =>
    takeTurn(async () => {
      // Work that outlives its account ends quietly.
      if (isClosed) {
        throw new Failure('cancelled');
      }
      const written = new Set();
      const value = await work((sql, values) => {
        written.add(WRITTEN_TABLE.exec(sql)?.[1]);
        return connection.execute(sql, values);
      });
      written.delete(undefined);
      if (written.size > 0) {
        onWrite(written);
      }
      return value;
    });
  const db = {
    ...statements((sql, values) => inTurn(execute => execute(sql, values))),
    transaction: work =>
      inTurn(async execute => {
        await execute('BEGIN IMMEDIATE');
        try {
          const value = await work(statements(execute));
          await execute('COMMIT');
          return value;
        } catch (error) {
          // A full disk has already rolled back, and that is the error to report.
          await Promise.allSettled([execute('ROLLBACK')]);
          throw error;
        }
      }),
    close: () =>
      inTurn(() => {
        isClosed = true;
        return connection.close();
      }),
  };
  await db.run('PRAGMA foreign_keys = ON');
  await migrate(db);
  return db;
}
