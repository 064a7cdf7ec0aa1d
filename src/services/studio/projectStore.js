import { Failure } from '../../../core/failures';
import { removeFile } from '../device/files';
import { workspace } from '../workspace';

export const projectFolder = id => `projects/${id}`;

/** SQL for the length of a row of `projects` as it is cut. */
export const CUT_SEC = `(SELECT sum((value ->> 'out') - (value ->> 'in'))
  FROM tracks, json_each(clips) WHERE projectId = projects.id AND kind = 'video')`;

export const listProjects = () =>
  workspace().db.all(
    `SELECT id, title, videoPath, durationSec, ${CUT_SEC} AS cutSec, updatedAt
     FROM projects ORDER BY updatedAt DESC`,
  );

export const findProjectOfJob = async jobId =>
  (
    await workspace().db.get(
      'SELECT id FROM projects WHERE jobId = ? ORDER BY updatedAt DESC',
      [jobId],
    )
  )?.id ?? null;

/** `{jobId}`, or null once the project is deleted. Undo leaves it alone. */
export const readProjectLink = id =>
  workspace().db.get('SELECT jobId FROM projects WHERE id = ?', [id]);

export const linkProjectToJob = (id, jobId) =>
  workspace().db.update('projects', { id }, { jobId });

export const storeTitle = (id, title) =>
  workspace().db.update('projects', { id }, { title });

export async function deleteProject(id) {
  const { db, path } = workspace();
  await db.run('DELETE FROM projects WHERE id = ?', [id]);
  await removeFile(path(projectFolder(id)));
}

async function readLayer(tx, { projectId, zIndex, ...layer }) {
  const rows = await tx.all(
    'SELECT id, start, "end", text, words, isTyped FROM captionLines WHERE layerId = ? ORDER BY start',
    [layer.id],
  );
  const lines = rows.map(row => ({
    ...row,
    words: JSON.parse(row.words),
    isTyped: row.isTyped === 1,
  }));
  return { ...layer, lines };
}

export const readProject = (id, db = workspace().db) =>
  db.transaction(async tx => {
    const row = await tx.get('SELECT * FROM projects WHERE id = ?', [id]);
    if (!row) {
      throw new Failure('studio_project_gone');
    }
    const partsIn = (table, order) =>
      tx.all(`SELECT * FROM ${table} WHERE projectId = ? ORDER BY ${order}`, [
        id,
      ]);
    const layers = [];
    for (const layer of await partsIn('captionLayers', 'zIndex')) {
      layers.push(await readLayer(tx, layer));
    }
    const tracks = await partsIn('tracks', 'kind');
    const { title, videoPath, fps, durationSec } = row;
    const [width, height] = row.aspect.split(':').map(Number);
    return {
      id,
      title,
      videoPath,
      video: { width, height, fps, durationSec, hasSound: row.hasSound === 1 },
      speech: JSON.parse(row.speech),
      layers,
      tracks: Object.fromEntries(
        tracks.map(({ kind, clips }) => [kind, JSON.parse(clips)]),
      ),
    };
  });

async function writeLines(tx, layerId, before, after) {
  const [old, kept] = [new Set(before), new Set(after)];
  for (const { id } of before.filter(line => !kept.has(line))) {
    await tx.run('DELETE FROM captionLines WHERE id = ?', [id]);
  }
  for (const line of after.filter(other => !old.has(other))) {
    const words = JSON.stringify(line.words);
    await tx.insert('captionLines', { ...line, layerId, words });
  }
}

async function writeLayers(tx, projectId, before, after) {
  const removed = before.filter(old => !after.some(({ id }) => id === old.id));
  for (const { id } of removed) {
    await tx.run('DELETE FROM captionLayers WHERE id = ?', [id]);
  }
  for (const [zIndex, { id, lines, ...style }] of after.entries()) {
    const old = before.find(layer => layer.id === id);
    await (old
      ? tx.update('captionLayers', { id }, { ...style, zIndex })
      : tx.insert('captionLayers', { id, projectId, ...style, zIndex }));
    await writeLines(tx, id, old?.lines ?? [], lines);
  }
}

export const insertProject = (db, project, jobId) =>
  db.transaction(async tx => {
    const { id, title, videoPath, speech, layers, tracks } = project;
    const { width, height, ...video } = project.video;
    await tx.insert('projects', {
      id,
      jobId,
      title,
      videoPath,
      aspect: `${width}:${height}`,
      ...video,
      speech: JSON.stringify(speech),
      updatedAt: Date.now(),
    });
    await writeLayers(tx, id, [], layers);
    for (const [kind, clips] of Object.entries(tracks)) {
      await tx.insert('tracks', {
        id: `${id}:${kind}`,
        projectId: id,
        kind,
        clips: JSON.stringify(clips),
      });
    }
  });

/** Takes the stored project from `before` to `after`, writing only the lines that differ. */
export const updateProject = (db, before, after) =>
  db.transaction(async tx => {
    const { id, speech, layers, tracks } = after;
    await tx.update(
      'projects',
      { id },
      { speech: JSON.stringify(speech), updatedAt: Date.now() },
    );
    await writeLayers(tx, id, before.layers, layers);
    for (const [kind, clips] of Object.entries(tracks)) {
      await tx.update(
        'tracks',
        { projectId: id, kind },
        { clips: JSON.stringify(clips) },
      );
    }
  });
