import { excerptOf } from '../../../core/searchPattern';
import { deleteJob } from '../jobs';
import { deleteProject } from '../studio/projectStore';
import { deleteSummary } from '../summaries/summaryStore';
import { deleteClip } from '../voice/clipStore';
import { workspace } from '../workspace';

// Each gives: id, jobId, title, status, durationSec, time, and the text that matches ?1.
const SOURCES = {
  job: `SELECT source AS kind, id, id AS jobId, title, status, needsCredit, stopped, durationSec, createdAt AS time,
    CASE WHEN ?1 IS NOT NULL THEN (SELECT text FROM searchTexts
      WHERE jobId = jobs.id AND text GLOB ?1 LIMIT 1) END AS found FROM jobs`,
  summary: `SELECT 'summary', summaries.id, jobId, title, NULL, 0, 0, NULL, summaries.createdAt,
    CASE WHEN text GLOB ?1 THEN text END
    FROM summaries JOIN jobs ON jobs.id = jobId WHERE text IS NOT NULL`,
  clip: `SELECT 'clip', id, NULL, substr(text, 1, 80), NULL, 0, 0, durationSec, createdAt,
    CASE WHEN text GLOB ?1 THEN text END FROM clips`,
  project: `SELECT 'project', id, jobId, title, NULL, 0, 0, NULL, updatedAt, NULL FROM projects`,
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

/** Everything the person has made, newest first; with `pattern`, what matches it. */
export async function readLibrary({ pattern, limit = -1 }) {
  const rows = await workspace().db.all(
    `WITH items AS MATERIALIZED (${Object.values(SOURCES).join(' UNION ALL ')})
     SELECT * FROM items WHERE ?1 IS NULL OR found IS NOT NULL OR title GLOB ?1
     ORDER BY time DESC LIMIT ?2`,
    [pattern?.glob, limit],
  );
  return rows.map(({ found, ...item }) => ({
    ...item,
    excerpt: found && excerptOf(found, pattern),
  }));
}

const DELETERS = {
  job: deleteJob,
  summary: deleteSummary,
  clip: deleteClip,
  project: deleteProject,
};

export const deleteItem = item => DELETERS[groupOf(item)](item.id);
