import { excerptOf, searchPattern } from '../../../core/searchPattern';
import { JOB_STATE } from '../jobs/jobStore';
import { isLeaving } from '../runner';
import { CUT_SEC } from '../studio/projectStore';
import { workspace } from '../workspace';

// Each gives: kind, format, id, jobId, title, state, durationSec, time, and text that may match.
// ?1 is the query's `glob`, ?2 whether it `isLiteral`, and ?3 its `looseGlob`.
const SOURCES = {
  job: `SELECT source AS kind, NULL AS format, id, id AS jobId, title, ${JOB_STATE} AS state, durationSec, createdAt AS time,
    CASE WHEN ?1 IS NOT NULL THEN coalesce(
      (SELECT text FROM searchTexts WHERE jobId = jobs.id AND iif(?2, text, searchable) GLOB ?1 LIMIT 1),
      (SELECT group_concat(label, ' + ') FROM speakers WHERE jobId = jobs.id AND label GLOB ?3)
    ) END AS found FROM jobs`,
  summary: `SELECT 'summary', format, summaries.id, jobId, title, NULL, NULL, summaries.createdAt,
    CASE WHEN text GLOB ?3 THEN text END
    FROM summaries JOIN jobs ON jobs.id = jobId WHERE text IS NOT NULL AND NOT ${isLeaving('jobId')}`,
  clip: `SELECT 'clip', NULL, id, NULL, coalesce(title, substr(text, 1, 80)), NULL, durationSec, createdAt,
    CASE WHEN text GLOB ?3 THEN text END FROM clips`,
  project: `SELECT 'project', NULL, id, jobId, title, NULL, ${CUT_SEC}, updatedAt, NULL FROM projects`,
};

export const LIBRARY_TABLES = [
  'jobs',
  'searchTexts',
  'summaries',
  'clips',
  'projects',
  'work',
];
export const LIBRARY_GROUPS = Object.keys(SOURCES);

export const groupOf = ({ kind }) => (kind in SOURCES ? kind : 'job');

/**
 * Everything the person has made, newest first; with `query`, what matches it.
 * A match inside the text comes as `found: {query, runs}`.
 */
export async function readLibrary({ query = '', limit = -1 }) {
  const pattern = searchPattern(query);
  const rows = await workspace().db.all(
    `WITH items AS MATERIALIZED (${Object.values(SOURCES).join(' UNION ALL ')})
     SELECT * FROM items WHERE NOT ${isLeaving('id')}
     AND (?1 IS NULL OR found IS NOT NULL OR title GLOB ?3)
     ORDER BY time DESC LIMIT ?4`,
    [pattern?.glob, pattern?.isLiteral, pattern?.looseGlob, limit],
  );
  const matches = text => text !== null && pattern.regExp.test(text);
  return rows
    .filter(row => !pattern || matches(row.found) || matches(row.title))
    .map(({ found, ...item }) => ({
      ...item,
      found: !matches(found)
        ? null
        : {
            query,
            runs: excerptOf(found, pattern)
              .replace(/\s+/g, ' ')
              .split(pattern.regExp),
          },
    }));
}

/** How many summaries go with an item. */
export const countSummaries = async id =>
  (
    await workspace().db.get(
      `SELECT count(*) AS count FROM summaries
       WHERE jobId = ? AND text IS NOT NULL AND NOT ${isLeaving('id')}`,
      [id],
    )
  ).count;
