import { workspace } from '../workspace';

export const storedError = error =>
  error &&
  JSON.stringify({
    code: error.code,
    message: error.message,
    status: error.status,
    details: error.details,
  });

const fromRow = row =>
  row && { ...row, input: JSON.parse(row.input), error: JSON.parse(row.error) };

/**
 * `{state, error, retryAt, attempts, input}`, or null once it is finished.
 *
 *   running      under way, or about to be
 *   retrying     a passing fault; tried again at `retryAt`
 *   lost         still unanswered after the retries; goes on trying
 *   blocked      offline or signed out; carries on when that ends
 *   needsCredit  waits for the person
 *   failed       waits for the person
 */
export const readWork = async (kind, id, db = workspace().db) =>
  fromRow(
    await db.get('SELECT * FROM work WHERE kind = ? AND id = ?', [kind, id]),
  );

export const waitsForPerson = work =>
  ['needsCredit', 'failed'].includes(work.state);

export const UNTROUBLED = {
  state: 'running',
  attempts: 0,
  retryAt: null,
  error: null,
};

/** An `input` of undefined keeps the one that is stored. */
export const saveAsked = (db, kind, id, { input, delayMs }) =>
  db.run(
    `INSERT INTO work (kind, id, input, retryAt) VALUES (?1, ?2, ?3, ?4)
     ON CONFLICT DO UPDATE SET input = coalesce(?3, input), retryAt = ?4,
       state = 'running', attempts = 0, error = NULL, isSetAside = 0`,
    [kind, id, JSON.stringify(input), delayMs && Date.now() + delayMs],
  );
