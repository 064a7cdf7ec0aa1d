// Until `text` arrives, a row is the saved request, and its id is the charge's key.
export const tables = [
  `CREATE TABLE summaries (
    id TEXT PRIMARY KEY,
    jobId TEXT NOT NULL REFERENCES jobs ON DELETE CASCADE,
    format TEXT NOT NULL,
    request TEXT NOT NULL,
    transcript TEXT,
    progress TEXT,
    error TEXT,
    text TEXT,
    quoted INTEGER NOT NULL DEFAULT 0,
    createdAt INTEGER NOT NULL
  )`,
  'CREATE INDEX summariesByJob ON summaries (jobId)',
];
