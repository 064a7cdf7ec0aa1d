import { speechPrice } from '../../../core/prices';
import { eraseRequest } from '../../api/requests';
import { fileNameFor } from '../../utils/format';
import { removeFile } from '../device/files';
import { newId } from '../device/ids';
import { shareFile } from '../device/share';
import { isLeaving } from '../runner';
import { workspace } from '../workspace';
import { soundAlike } from './readings';

const TITLE_CHARACTERS = 80;

export const clipFolder = id => `clips/${id}`;

export const titleOf = ({ title, text }) =>
  title ?? Array.from(text.split('\n')[0]).slice(0, TITLE_CHARACTERS).join('');

const fromRow = row =>
  row && {
    ...row,
    choices: JSON.parse(row.choices),
    roles: JSON.parse(row.roles),
    skipUnsayable: Boolean(row.skipUnsayable),
    parts: JSON.parse(row.parts),
  };

export const readClip = async (id, { db } = workspace()) =>
  fromRow(await db.get('SELECT * FROM clips WHERE id = ?', [id]));

const clipsOfText = async ({ text, voiceId, roles }, db) =>
  (
    await db.all(
      `SELECT * FROM clips WHERE text = ? AND voiceId = ? AND roles = ?
       AND NOT ${isLeaving('clips.id')} ORDER BY createdAt DESC`,
      [text, voiceId, JSON.stringify(roles)],
    )
  ).map(fromRow);

const withSameChoices = (clips, { choices }) =>
  clips.find(clip => JSON.stringify(clip.choices) === JSON.stringify(choices));

/**
 * The clip that already holds `{text, voiceId, roles, choices}`, or null. Reading
 * choices count only where they change how this text sounds.
 */
export async function findClip(request) {
  const clips = await clipsOfText(request, workspace().db);
  const same = withSameChoices(clips, request);
  if (same) {
    return same;
  }
  for (const clip of clips) {
    if (await soundAlike(request, clip.choices)) {
      return clip;
    }
  }
  return null;
}

/** Saves a request, and with it its refKey, before anything is sent. */
export const addClip = (request, speed) =>
  workspace().db.transaction(async tx => {
    const known = withSameChoices(await clipsOfText(request, tx), request);
    const id = known?.id ?? newId();
    const { text, voiceId, roles, choices } = request;
    if (!known) {
      await tx.insert('clips', {
        id,
        text,
        voiceId,
        speed,
        roles: JSON.stringify(roles),
        choices: JSON.stringify(choices),
        skipUnsayable: Boolean(request.skipUnsayable),
        credits: request.credits ?? speechPrice(text),
        createdAt: Date.now(),
      });
    }
    return readClip(id, { db: tx });
  });

/** An empty title gives back the text's first line. */
export const renameClip = (id, title) =>
  workspace().db.update('clips', { id }, { title: title.trim() || null });

export async function deleteClip(id, { db, path } = workspace()) {
  await db.run('DELETE FROM clips WHERE id = ?', [id]);
  await removeFile(path(clipFolder(id)));
}

export const clipEraser = { erase: deleteClip, eraseAtServer: eraseRequest };

export const exportClip = clip =>
  shareFile({
    path: workspace().path(clip.filePath),
    name: fileNameFor(titleOf(clip), 'm4a'),
    type: 'audio/mp4',
  });

/** A null `part` says that the text was heard to its end. */
export const savePlace = ({ clipId, part }, { db }) =>
  db.run(
    `INSERT OR REPLACE INTO clipPlaces (clipId, part)
     SELECT id, ? FROM clips WHERE id = ?`,
    [part, clipId],
  );

/** `{clipId, part}`: where listening last stopped in any of these clips, or null. */
export const readPlace = ids =>
  workspace().db.get(
    `SELECT clipId, part FROM clipPlaces
     WHERE clipId IN (SELECT value FROM json_each(?)) ORDER BY turn DESC LIMIT 1`,
    [JSON.stringify(ids)],
  );
