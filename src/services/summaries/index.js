import { Failure } from '../../../core/failures';
import { normalised } from '../../../core/normalised';
import { SUMMARY_PRICE } from '../../../core/prices';
import { postSummary } from '../../api/summaries';
import { translate } from '../../i18n';
import { newId } from '../device/ids';
import { isLeaving, startWork } from '../runner';
import { transcriptText } from '../transcript/reading';
import { workspace } from '../workspace';
import { momentsOf } from './moments';

export { fetchSummariser } from '../../api/summaries';
export { readSummaries, summaryEraser } from './summaryStore';

/** Sends the saved request until it is answered. Its id is its key, which never charges twice. */
async function run({ id, db, signal, advanced }) {
  const unfinished = () =>
    db.get(
      'SELECT jobId, format, request, transcript FROM summaries WHERE id = ? AND text IS NULL',
      [id],
    );
  async function finished({ text, quoted, points = [] }, jobId) {
    const lines = await db.all(
      'SELECT start, text FROM lines WHERE jobId = ? ORDER BY start',
      [jobId],
    );
    const moments = JSON.stringify(momentsOf(points, lines));
    return { text, quoted, moments, transcript: null, progress: null };
  }
  for (let saved = await unfinished(); saved; saved = await unfinished()) {
    const { summary, progress } = await postSummary(
      { refKey: id, ...saved },
      signal,
    );
    await db.update(
      'summaries',
      { id },
      summary
        ? await finished(summary, saved.jobId)
        : { progress: JSON.stringify(progress) },
    );
    await advanced();
  }
}

export const summaryKind = {
  name: 'summary',
  unfinished: db => db.all('SELECT id FROM summaries WHERE text IS NULL'),
  run,
  async describe(db, id) {
    const row = await db.get(
      'SELECT format, title FROM summaries JOIN jobs ON jobs.id = jobId WHERE summaries.id = ?',
      [id],
    );
    return (
      row && {
        title: `${translate(`summary:formats.${row.format}`)} · ${row.title}`,
        credits: SUMMARY_PRICE,
      }
    );
  },
};

/** Saves the request, with the transcript as it is now, and resolves to the summary's id. */
export async function startSummary({ jobId, format, request }) {
  const { db } = workspace();
  const transcript = await transcriptText(jobId);
  if (!transcript) {
    throw new Failure('empty_transcript');
  }
  const asked = {
    jobId,
    format,
    request: normalised(request).trim(),
    transcript,
  };
  const id = await db.transaction(async tx => {
    // Asking again after a lost reply must reuse the key that may have paid.
    const same = await tx.get(
      `SELECT id FROM summaries WHERE jobId = ? AND format = ? AND request = ? AND transcript = ?
       AND NOT ${isLeaving('summaries.id')}`,
      Object.values(asked),
    );
    const row = { ...asked, id: same?.id ?? newId(), createdAt: Date.now() };
    await tx.insert('summaries', row, { unlessPresent: true });
    return row.id;
  });
  await startWork(summaryKind.name, id);
  return id;
}
