export const tables = [
  // `id` is the refKey. A row without `filePath` is still to be made.
  // `parts` is JSON: [{start, end, seconds}], in offsets of `text` and seconds at 1×.
  `CREATE TABLE clips (
    id TEXT PRIMARY KEY,
    text TEXT NOT NULL,
    voiceId TEXT NOT NULL,
    speed REAL NOT NULL,
    choices TEXT NOT NULL,
    skipUnsayable INTEGER NOT NULL,
    filePath TEXT,
    durationSec REAL,
    parts TEXT,
    error TEXT,
    createdAt INTEGER NOT NULL
  )`,
];
