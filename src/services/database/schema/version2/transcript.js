import { searchable } from '../../../../../core/searchPattern';

async function fillSearchable(tx) {
  for (const { id } of await tx.all('SELECT id FROM jobs')) {
    const rows = await tx.all('SELECT * FROM searchTexts WHERE jobId = ?', [
      id,
    ]);
    await tx.run(
      `UPDATE searchTexts SET searchable = value ->> 1 FROM json_each(?2)
       WHERE jobId = ?1 AND segmentIndex = value ->> 0`,
      [
        id,
        JSON.stringify(
          rows.map(row => [row.segmentIndex, searchable(row.text)]),
        ),
      ],
    );
  }
}

const FOUND_SPEAKER_ID = `(SELECT jobId || ':s' || (SELECT count(*) FROM speakers AS earlier
  WHERE earlier.jobId = found.jobId AND earlier.voiceprint IS NOT NULL AND earlier.number <= found.number)
  FROM speakers AS found WHERE found.voiceprint IS NOT NULL AND found.id = `;

export const steps = [
  // `assigned`: the person chose its speaker. Version 1 did not tell that from other edits.
  'ALTER TABLE lines RENAME COLUMN edited TO assigned',
  // The person's written Chinese; null while it follows the rules.
  'ALTER TABLE lines ADD COLUMN written TEXT',
  'ALTER TABLE lines ADD COLUMN doubts INTEGER NOT NULL DEFAULT 0',
  // When the person last changed it, and the `[start, end]` of recognised speech that it stands for.
  'ALTER TABLE lines ADD COLUMN changedAt INTEGER',
  'ALTER TABLE lines ADD COLUMN covers TEXT',
  `UPDATE lines SET covers = json_array(start, "end"),
     changedAt = (SELECT updatedAt FROM jobs WHERE id = jobId) WHERE assigned`,
  'ALTER TABLE speakers ADD COLUMN mergedInto TEXT',
  'ALTER TABLE speakers ADD COLUMN changedAt INTEGER',
  'ALTER TABLE speakers ADD COLUMN revision INTEGER NOT NULL DEFAULT 1',
  `UPDATE speakers SET changedAt = (SELECT updatedAt FROM jobs WHERE id = jobId)
     WHERE label IS NOT NULL OR voiceprint IS NULL`,

  // The ids that any other device gives to the same lines and voices.
  `UPDATE OR IGNORE lines SET id = jobId || '@' || CAST(round(start * 1000) AS INTEGER)`,
  `UPDATE lines SET speakerId = coalesce(${FOUND_SPEAKER_ID} lines.speakerId), speakerId)`,
  `UPDATE speakers SET id = coalesce(${FOUND_SPEAKER_ID} speakers.id), id)`,

  `ALTER TABLE searchTexts ADD COLUMN searchable TEXT NOT NULL DEFAULT ''`,
  fillSearchable,

  // Finished transcripts keep the speakers that people know them by.
  'ALTER TABLE jobs ADD COLUMN regrouped INTEGER NOT NULL DEFAULT 0',
  "UPDATE jobs SET regrouped = 1 WHERE status = 'done'",
  `CREATE TABLE listeningPlaces (
    jobId TEXT PRIMARY KEY REFERENCES jobs ON DELETE CASCADE,
    seconds REAL NOT NULL
  )`,
  // The person's answer to "How many people?".
  `CREATE TABLE speakerCounts (
    jobId TEXT PRIMARY KEY REFERENCES jobs ON DELETE CASCADE,
    count INTEGER,
    changedAt INTEGER NOT NULL,
    revision INTEGER NOT NULL
  )`,
];
