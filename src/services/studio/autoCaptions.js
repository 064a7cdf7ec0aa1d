// Fills a caption layer when its transcript is ready, whichever project is open by then.
import { Failure } from '../../../core/failures';
import { captionLayer } from '../../../core/studio/captionEdits';
import {
  edit,
  layerOrFirst,
  saveProject,
  useEditor,
} from '../../stores/editor';
import { newId } from '../device/ids';
import { cancelWork, startWork } from '../runner';
import { workspace } from '../workspace';
import { readProject, updateProject } from './projectStore';
import { transcriptWords } from './transcripts';

const KIND = 'captions';

const contentOf = ({ lines }) => lines.map(line => line.text).join('\n');

const READY = `SELECT projects.id FROM projects JOIN jobs ON jobs.id = jobId
  WHERE wantedCaptions IS NOT NULL AND status = 'done'`;

/** `{jobId, layerId, replaces}` while a project waits for captions, or null. */
export async function readWantedCaptions(projectId, db = workspace().db) {
  const row = await db.get(
    'SELECT jobId, wantedCaptions FROM projects WHERE id = ? AND jobId IS NOT NULL',
    [projectId],
  );
  return row?.wantedCaptions
    ? { jobId: row.jobId, ...JSON.parse(row.wantedCaptions) }
    : null;
}

const saveWish = (db, id, wish) =>
  db.update(
    'projects',
    { id },
    { wantedCaptions: wish && JSON.stringify(wish) },
  );

/** Fills the layer with what has been heard so far. */
export const fillCaptions = projectId => startWork(KIND, projectId);

/** The person agrees to lose the lines that `layer` has now, and no later ones. */
export async function wantCaptions(projectId, layer) {
  const { db } = workspace();
  await cancelWork(projectId, KIND);
  await saveWish(db, projectId, {
    layerId: layer.id,
    replaces: contentOf(layer),
  });
  if (await db.get(`${READY} AND projects.id = ?`, [projectId])) {
    await fillCaptions(projectId);
  }
}

export async function forgetCaptions(projectId) {
  await saveWish(workspace().db, projectId, null);
  await cancelWork(projectId, KIND);
}

async function changeProject(db, id, change) {
  const saved = await readProject(id, db);
  const { project, stored } = useEditor.getState();
  if (project?.id === id && stored.db === db) {
    edit(change);
    await saveProject();
  } else {
    await updateProject(db, saved, change(saved));
  }
}

export const captionsKind = {
  name: KIND,
  follows: 'job',
  unfinished: db => db.all(READY),
  async run({ db, id }) {
    const wish = await readWantedCaptions(id, db);
    if (!wish) {
      return;
    }
    const words = await transcriptWords(wish.jobId);
    if (words.length === 0) {
      throw new Failure('studio_no_speech');
    }
    await changeProject(db, id, project => {
      const layer = layerOrFirst(project, wish.layerId);
      if (![wish.replaces, ''].includes(contentOf(layer))) {
        throw new Failure('lines_changed');
      }
      return captionLayer(project, layer.id, words, newId);
    });
    await saveWish(db, id, null);
  },
};
