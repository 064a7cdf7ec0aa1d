// What a person had been refused must not be bought by the upgrade.
const keepRefusals = (kind, table, condition) =>
  `INSERT OR IGNORE INTO work (kind, id, state, error)
   SELECT '${kind}', id, iif(error ->> 'status' = 402, 'needsCredit', 'failed'), error
   FROM ${table} WHERE ${condition} AND error ->> 'status' != 401`;

export const steps = [
  // Each row is a piece of unfinished work: see runner/workStore.js.
  `CREATE TABLE work (
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    input TEXT,
    state TEXT NOT NULL DEFAULT 'running',
    attempts INTEGER NOT NULL DEFAULT 0,
    retryAt INTEGER,
    error TEXT,
    isSetAside INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (kind, id)
  )`,
  keepRefusals('summary', 'summaries', 'text IS NULL'),
  keepRefusals('speech', 'clips', 'filePath IS NULL'),
  'ALTER TABLE jobs ADD COLUMN channel TEXT',
  'ALTER TABLE jobs ADD COLUMN charged INTEGER',
];
