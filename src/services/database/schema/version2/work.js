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
  keepRefusals('job', 'jobs', "source = 'link' AND NOT accepted"),
  `INSERT INTO work (kind, id, state, error)
   SELECT 'job', id, 'needsCredit', '{"code":"insufficient_credit","status":402}'
   FROM jobs WHERE needsCredit AND NOT active AND status != 'done'`,
  "UPDATE jobs SET needsCredit = 0 WHERE source != 'link'",
  "UPDATE jobs SET error = NULL, retryAt = NULL WHERE source != 'link' OR NOT accepted",
  "UPDATE segments SET error = NULL, retryAt = NULL WHERE status = 'uploading'",
  "INSERT INTO work (kind, id) SELECT 'deletion', 'job:' || id FROM deletedJobs",
  'DROP TABLE deletedJobs',
  'ALTER TABLE jobs DROP COLUMN attempts',
  'ALTER TABLE jobs ADD COLUMN fingerprint TEXT',
  // A recording is not sent, and so costs nothing, until it holds a sound.
  'ALTER TABLE jobs ADD COLUMN isSilent INTEGER NOT NULL DEFAULT 0',
  // JSON: the layer that waits for the transcript, and the lines that it may replace.
  'ALTER TABLE projects ADD COLUMN wantedCaptions TEXT',
  `CREATE TABLE receipts (id TEXT PRIMARY KEY, createdAt TEXT, receipt TEXT)`,
  `INSERT INTO receipts
   SELECT "group", max(createdAt), json_object('id', "group", 'group', "group",
     'jobId', max(jobId), 'createdAt', max(createdAt), 'delta', sum(delta),
     'reason', coalesce(max(nullif(reason, 'refund')), 'refund'),
     'parts', json_group_array(json_object('reason', reason, 'delta', delta, 'count', count)))
   FROM (SELECT entry ->> 'group' AS "group", entry ->> 'reason' AS reason,
       max(entry ->> 'jobId') AS jobId, max(createdAt) AS createdAt,
       sum(entry ->> 'delta') AS delta, count(*) AS count
     FROM creditEntries GROUP BY 1, 2)
   GROUP BY "group"`,
  'ALTER TABLE jobs ADD COLUMN channel TEXT',
  'ALTER TABLE jobs ADD COLUMN charged INTEGER',
];
