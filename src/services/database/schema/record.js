export const tables = [
  // Where a recording or an upload lacks audio, in seconds of the audio that was kept.
  `CREATE TABLE captureGaps (
    jobId TEXT NOT NULL REFERENCES jobs ON DELETE CASCADE,
    atSec REAL NOT NULL,
    durationSec REAL NOT NULL,
    reason TEXT NOT NULL,
    PRIMARY KEY (jobId, atSec, reason)
  )`,
  // Uploads whose audio is still to be cut from the file at `path`.
  `CREATE TABLE extractions (
    jobId TEXT PRIMARY KEY REFERENCES jobs ON DELETE CASCADE,
    path TEXT NOT NULL
  )`,
];
