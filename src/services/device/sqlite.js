import { openAsync } from '@op-engineering/op-sqlite';

/** op-sqlite also runs in the browser, so this file has no twin. */
export async function openSqlite(name) {
  const connection = await openAsync({ name });
  return {
    execute: (sql, values) => connection.execute(sql, values),
    close: () => connection.closeAsync(),
  };
}
