export const steps = [
  // The runner keeps what went wrong.
  'ALTER TABLE summaries DROP COLUMN error',
  // JSON: [{text, startSec}], where each point of the text was said.
  `ALTER TABLE summaries ADD COLUMN moments TEXT NOT NULL DEFAULT '[]'`,
];
