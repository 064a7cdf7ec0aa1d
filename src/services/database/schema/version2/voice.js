export const steps = [
  'ALTER TABLE clips DROP COLUMN error',
  // Null until the person names the clip.
  'ALTER TABLE clips ADD COLUMN title TEXT',
  // JSON: a dialogue's [{name, voiceId}].
  `ALTER TABLE clips ADD COLUMN roles TEXT NOT NULL DEFAULT '[]'`,
  // What is still to be paid, which is nothing once the server has taken the request.
  'ALTER TABLE clips ADD COLUMN credits INTEGER NOT NULL DEFAULT 0',
  'UPDATE clips SET credits = (length(text) + 499) / 500 WHERE filePath IS NULL',
  // Where listening stopped. It is written every few seconds, so lists of clips do not read it.
  `CREATE TABLE clipPlaces (
    turn INTEGER PRIMARY KEY,
    clipId TEXT NOT NULL UNIQUE REFERENCES clips ON DELETE CASCADE,
    part INTEGER
  )`,
];
