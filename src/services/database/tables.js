export const listTables = async db =>
  (
    await db.all(
      `SELECT name FROM sqlite_schema
       WHERE type = 'table' AND name NOT LIKE 'sqlite%' ORDER BY rowid`,
    )
  ).map(({ name }) => name);

/** Leaves nothing of the rows in the file. A browser's database cannot be deleted. */
export async function emptyTables(db) {
  await db.transaction(async tx => {
    await tx.run('PRAGMA defer_foreign_keys = ON');
    for (const name of await listTables(tx)) {
      await tx.run(`DELETE FROM ${name}`);
    }
  });
  await db.run('VACUUM');
}
