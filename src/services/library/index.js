import { excerptOf, searchPattern } from '../../../core/searchPattern';
import { deleteJob } from '../jobs';
import { deleteProject } from '../studio/projectStore';
import { deleteSummary } from '../summaries/summaryStore';
import { deleteClip } from '../voice/clipStore';
import { workspace } from '../workspace';

// Each gives: kind, format, id, jobId, title, status, durationSec, time, and the text that matches ?1.
const SOURCES = {
  job: `SELECT source AS kind, NULL AS format, id, id AS jobId, title, status, needsCredit, stopped, durationSec, createdAt AS time,
    CASE WHEN ?1 IS NOT NULL THEN (SELECT text FROM searchTexts
      WHERE jobId = jobs.id AND text GLOB ?1 LIMIT 1) END AS found FROM jobs`,
  summary: `SELECT 'summary', format, summaries.id, jobId, title, NULL, 0, 0, NULL, summaries.createdAt,
    CASE WHEN text GLOB ?1 THEN text END
    FROM summaries JOIN jobs ON jobs.id = jobId WHERE text IS NOT NULL`,
  clip: `SELECT 'clip', NULL, id, NULL, substr(text, 1, 80), NULL, 0, 0, durationSec, createdAt,
    CASE WHEN text GLOB ?1 THEN text END FROM clips`,
  project: `SELECT 'project', NULL, id, jobId, title, NULL, 0, 0, durationSec, updatedAt, NULL FROM projects`,
};

export const LIBRARY_TABLES = [
  'jobs',
  'searchTexts',
  'summaries',
  'clips',
  'projects',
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
     SELECT * FROM items WHERE ?1 IS NULL OR found IS NOT NULL OR title GLOB ?1
     ORDER BY time DESC LIMIT ?2`,
    [pattern?.glob, limit],
  );
  return rows.map(({ found, ...item }) => ({
    ...item,
    found: found && {
      query,
      runs: excerptOf(found, pattern)
        .replace(/\s+/g, ' ')
        .split(pattern.regExp),
    },
  }));
}

const DELETERS = {
  job: deleteJob,
  summary: deleteSummary,
  clip: deleteClip,
  project: deleteProject,
};

export const deleteItem = item => DELETERS[groupOf(item)](item.id);
