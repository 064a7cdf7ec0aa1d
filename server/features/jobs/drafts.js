// A running segment's words so far. They travel as signals, and are not stored.
import { rowCount, secondsFromNow } from '../../plumbing/database/index.js';

// PostgreSQL refuses a signal of 8,000 bytes, and JSON may spend 6 on a character.
const LONGEST_DRAFT = 1200;

const DAY_SEC = 24 * 60 * 60;

export const draftTopic = jobKey => `${jobKey}:draft`;

// The engine's `onUpdate`. Words that come during a send wait, and the latest go.
export function draftSender({ db, log, signals }, jobKey, index) {
  let latest;
  let sending = false;
  return async ({ text }) => {
    latest = text.slice(0, LONGEST_DRAFT).toWellFormed();
    if (sending) {
      return;
    }
    sending = true;
    for (let sent; sent !== latest;) {
      sent = latest;
      await signals
        .send(db, draftTopic(jobKey), { index, text: sent })
        .catch(err => log.debug({ err }, 'A draft was not sent'));
    }
    sending = false;
  };
}

// Keeps each segment's latest draft. `take(index)` gives it, if it is news.
export function collectDrafts({ signals }, jobKey) {
  const latest = new Map();
  let taken;
  const stop = signals.on(draftTopic(jobKey), draft => {
    if (draft) {
      latest.set(draft.index, draft);
    }
  });
  function take(index) {
    const draft = latest.get(index);
    latest.delete(index);
    if (!draft || (taken?.index === index && taken.text === draft.text)) {
      return undefined;
    }
    taken = draft;
    return draft;
  }
  return { take, stop };
}

// Deleting a job refunds its running segments, whose drafts would then have been
// free. An account with many refunds in a day therefore gets none.
export async function mayHaveDrafts({ db, limits }, userId) {
  const { count } = await db
    .selectFrom('ledger')
    .select(rowCount)
    .where('userId', '=', userId)
    .where('reason', '=', 'refund')
    .where('jobId', 'is not', null)
    .where('createdAt', '>', secondsFromNow(-DAY_SEC))
    .executeTakeFirst();
  return count < limits.refundsWithDraftsPerDay;
}
