import { fileNameFor } from '../../utils/format';
import { removeFile } from '../device/files';
import { newId } from '../device/ids';
import { shareFile } from '../device/share';
import { workspace } from '../workspace';

export const clipFolder = id => `clips/${id}`;

const fromRow = row =>
  row && {
    ...row,
    choices: JSON.parse(row.choices),
    skipUnsayable: Boolean(row.skipUnsayable),
    parts: JSON.parse(row.parts),
    error: JSON.parse(row.error),
  };

export const readClip = async (id, { db } = workspace()) =>
  fromRow(await db.get('SELECT * FROM clips WHERE id = ?', [id]));

export const readUnfinishedClips = async () =>
  (
    await workspace().db.all(
      'SELECT * FROM clips WHERE filePath IS NULL ORDER BY createdAt',
    )
  ).map(fromRow);

/** The clip that already holds this request, and so costs nothing to hear again. */
export const findClip = async (
  { text, voiceId, choices },
  db = workspace().db,
) =>
  fromRow(
    await db.get(
      'SELECT * FROM clips WHERE text = ? AND voiceId = ? AND choices = ?',
      [text, voiceId, JSON.stringify(choices)],
    ),
  );

/** Saves a request, and with it its refKey, before anything is sent. */
export const findOrAddClip = request =>
  workspace().db.transaction(async tx => {
    const known = await findClip(request, tx);
    if (known) {
      return known;
    }
    const { text, voiceId, speed, choices, skipUnsayable = false } = request;
    await tx.insert('clips', {
      id: newId(),
      text,
      voiceId,
      speed,
      choices: JSON.stringify(choices),
      skipUnsayable,
      createdAt: Date.now(),
    });
    return findClip(request, tx);
  });

export async function deleteClip(id, { db, path } = workspace()) {
  await db.run('DELETE FROM clips WHERE id = ?', [id]);
  await removeFile(path(clipFolder(id)));
}

export const exportClip = ({ filePath, text }) =>
  shareFile({
    path: workspace().path(filePath),
    name: fileNameFor(text.split('\n')[0], 'm4a'),
    type: 'audio/mp4',
  });
