import { listFolder, moveFile } from '../device/files';
import { GUEST, openWorkspace } from '../workspace';

const TABLES = `SELECT name FROM sqlite_schema
  WHERE type = 'table' AND name NOT LIKE 'sqlite%' ORDER BY rowid`;

// Stored files have an extension, and folders have none.
async function moveFiles(from, to) {
  for (const name of await listFolder(from)) {
    const isFile = name.includes('.');
    await (isFile ? moveFile : moveFiles)(`${from}/${name}`, `${to}/${name}`);
  }
}

/**
 * Gives what was recorded or edited while signed out to the account that signs
 * in next. Every step can be repeated, so an interrupted move is finished at launch.
 */
export async function adoptGuestWork(account) {
  const guest = await openWorkspace(GUEST);
  try {
    const tables = [];
    for (const { name } of await guest.db.all(TABLES)) {
      tables.push({ name, rows: await guest.db.all(`SELECT * FROM ${name}`) });
    }
    if (tables.every(({ rows }) => rows.length === 0)) {
      return;
    }
    await moveFiles(guest.folder, account.folder);
    await account.db.transaction(async tx => {
      await tx.run('PRAGMA defer_foreign_keys = ON');
      for (const { name, rows } of tables) {
        for (const row of rows) {
          await tx.insert(name, row, { unlessPresent: true });
        }
      }
    });
    await guest.db.transaction(async tx => {
      await tx.run('PRAGMA defer_foreign_keys = ON');
      for (const { name } of tables) {
        await tx.run(`DELETE FROM ${name}`);
      }
    });
  } finally {
    await guest.close();
  }
}
