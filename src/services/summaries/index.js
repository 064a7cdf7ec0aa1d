import {
  Failure,
  isCancelled,
  isPassing,
  isWaiting,
} from '../../../core/failures';
import { postSummary } from '../../api/summaries';
import { newId } from '../device/ids';
import { transcriptText } from '../jobs';
import { storedError } from '../jobs/jobStore';
import { refreshCredits } from '../queryClient';
import { inBackground, onResume } from '../resume';
import { withRetries } from '../retries';
import { workspace } from '../workspace';

export { deleteSummary, readSummaries } from './summaryStore';

const running = new Set();

/** Sends the saved request until it is answered. The server holds each send for a few seconds. */
async function follow({ db, signal }, id) {
  const change = changes => db.update('summaries', { id }, changes);
  const unfinished = () =>
    db.get(
      'SELECT jobId, format, request, transcript FROM summaries WHERE id = ? AND text IS NULL',
      [id],
    );
  try {
    await change({ error: null });
    for (let saved = await unfinished(); saved; saved = await unfinished()) {
      const send = () => postSummary({ refKey: id, ...saved }, signal);
      const { summary, progress } = await withRetries(send, { signal });
      await change(
        summary
          ? {
              text: summary.text,
              quoted: summary.quoted,
              transcript: null,
              progress: null,
            }
          : { progress: JSON.stringify(progress) },
      );
    }
  } catch (error) {
    if (!signal.aborted && !isCancelled(error)) {
      await change({ error: storedError(error), progress: null });
    }
  }
}

/** Carries a summary to its end, whichever screen is open. Its key never charges twice. */
export function sendSummary(id) {
  if (!running.has(id)) {
    running.add(id);
    inBackground(() =>
      follow(workspace(), id).finally(() => {
        running.delete(id);
        refreshCredits();
      }),
    );
  }
}

/** Saves the request, with the transcript as it is now, and resolves to the summary's id. */
export async function startSummary({ jobId, format, request }) {
  const { db } = workspace();
  const transcript = await transcriptText(jobId);
  if (!transcript) {
    throw new Failure('empty_transcript');
  }
  const asked = { jobId, format, request: request.trim(), transcript };
  const id = await db.transaction(async tx => {
    // Asking again after a lost reply must reuse the key that may have paid.
    const same = await tx.get(
      'SELECT id FROM summaries WHERE jobId = ? AND format = ? AND request = ? AND transcript = ?',
      Object.values(asked),
    );
    const row = { ...asked, id: same?.id ?? newId(), createdAt: Date.now() };
    await tx.insert('summaries', row, { unlessPresent: true });
    return row.id;
  });
  sendSummary(id);
  return id;
}

onResume(async () => {
  const unfinished = await workspace().db.all(
    'SELECT id, error FROM summaries WHERE text IS NULL',
  );
  for (const row of unfinished) {
    const error = JSON.parse(row.error);
    // A fault that the server reported waits for Retry; a lost connection does not.
    if (!error || isWaiting(error) || (isPassing(error) && !error.status)) {
      sendSummary(row.id);
    }
  }
});
