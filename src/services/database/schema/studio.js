export const tables = [
  `CREATE TABLE projects (
    id TEXT PRIMARY KEY,
    jobId TEXT REFERENCES jobs ON DELETE SET NULL,
    title TEXT NOT NULL,
    videoPath TEXT NOT NULL,
    aspect TEXT NOT NULL,
    fps REAL NOT NULL,
    durationSec REAL NOT NULL,
    hasSound INTEGER NOT NULL,
    speech TEXT NOT NULL,
    updatedAt INTEGER NOT NULL
  )`,
  `CREATE TABLE captionLayers (
    id TEXT PRIMARY KEY,
    projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
    templateId TEXT NOT NULL,
    font TEXT NOT NULL,
    color TEXT NOT NULL,
    animation TEXT NOT NULL,
    x REAL NOT NULL,
    y REAL NOT NULL,
    scale REAL NOT NULL,
    rotation REAL NOT NULL,
    zIndex INTEGER NOT NULL
  )`,
  `CREATE TABLE captionLines (
    id TEXT PRIMARY KEY,
    layerId TEXT NOT NULL REFERENCES captionLayers ON DELETE CASCADE,
    start REAL NOT NULL,
    "end" REAL NOT NULL,
    text TEXT NOT NULL,
    words TEXT NOT NULL
  )`,
  'CREATE INDEX captionLinesByLayer ON captionLines (layerId, start)',
  `CREATE TABLE tracks (
    id TEXT PRIMARY KEY,
    projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
    kind TEXT NOT NULL,
    clips TEXT NOT NULL
  )`,
];
