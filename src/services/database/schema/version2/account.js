export const steps = [
  // Made on another device, and its text is not fetched until it is opened.
  'ALTER TABLE jobs ADD COLUMN isListedOnly INTEGER NOT NULL DEFAULT 0',
  // A row for each job that the server has: how far its corrections are sent and fetched.
  `CREATE TABLE jobBackups (
    jobId TEXT PRIMARY KEY REFERENCES jobs ON DELETE CASCADE,
    sentRevision INTEGER NOT NULL DEFAULT 0,
    fetchedCursor INTEGER NOT NULL DEFAULT 0
  )`,
  // Titles, terms and the like, as last seen. `value` is JSON, and 'null' once removed.
  `CREATE TABLE facts (
    key TEXT PRIMARY KEY,
    jobId TEXT REFERENCES jobs ON DELETE CASCADE,
    value TEXT NOT NULL,
    changedAt INTEGER NOT NULL,
    isSent INTEGER NOT NULL DEFAULT 0
  )`,
  'CREATE INDEX factsByJob ON facts (jobId)',
  'CREATE TABLE newsCursor (id INTEGER PRIMARY KEY, cursor INTEGER NOT NULL)',
];
