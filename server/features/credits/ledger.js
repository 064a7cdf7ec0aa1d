// The only code that changes a balance. docs/credits.md states the invariants.
import { refundKey } from '../../../core/prices.js';
import { ApiError } from '../../plumbing/errors.js';

export const keyConflict = key =>
  new ApiError(422, 'key_conflict', `${key} was used with other content.`);

/**
 * Runs `work(trx)` in a transaction that holds the account's lock. Every write
 * to an account's credits, jobs and requests takes this one lock, so no two can
 * race or deadlock. The functions below expect it to be held.
 */
export const withAccount = ({ transact }, userId, work) =>
  transact(async trx => {
    await trx
      .selectFrom('users')
      .select('id')
      .where('id', '=', userId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    return work(trx);
  });

export async function readBalance(db, userId) {
  const { balance } = await db
    .selectFrom('users')
    .select('balance')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return balance;
}

export const findEntry = (trx, userId, column, value) =>
  trx
    .selectFrom('ledger')
    .selectAll()
    .where('userId', '=', userId)
    .where(column, '=', value)
    .executeTakeFirst();

async function append(trx, entry) {
  await trx.insertInto('ledger').values(entry).execute();
  await trx
    .updateTable('users')
    .set(eb => ({ balance: eb('balance', '+', entry.delta) }))
    .where('id', '=', entry.userId)
    .execute();
}

// Whether the key is in the ledger already. It may not change its meaning.
async function isRecorded(trx, { userId, refKey, reason, delta }) {
  const earlier = await findEntry(trx, userId, 'refKey', refKey);
  if (earlier && (earlier.reason !== reason || earlier.delta !== delta)) {
    throw keyConflict(refKey);
  }
  return Boolean(earlier);
}

/**
 * The entry that a charge would add, or null if the key, or another key on the
 * same `meter` ({group, minute}), was ever charged. A refund does not undo
 * that, so a retry after one is free. Throws 402 if the balance is short.
 */
export async function entryDue(
  trx,
  { userId, refKey, reason, credits, jobId, meter },
) {
  const entry = {
    userId,
    refKey,
    reason,
    jobId,
    delta: -credits,
    groupKey: meter?.group ?? jobId ?? refKey,
    meter: meter && `${reason}:${meter.group}:${meter.minute}`,
  };
  if (
    (await isRecorded(trx, entry)) ||
    (meter && (await findEntry(trx, userId, 'meter', entry.meter)))
  ) {
    return null;
  }
  const balance = await readBalance(trx, userId);
  if (balance < credits) {
    throw new ApiError(
      402,
      'insufficient_credit',
      `Not enough credit: this costs ${credits}, and the balance is ${balance}.`,
      { needed: credits, balance },
    );
  }
  return entry;
}

// Resolves to the credits taken.
export async function charge(trx, request) {
  const entry = await entryDue(trx, request);
  if (entry) {
    await append(trx, entry);
  }
  return entry ? request.credits : 0;
}

// Reverses the key's entry, if it has one for that reason, at most once.
// Resolves to the credits given back.
export async function refund(trx, { userId, refKey, reason }) {
  const original = await findEntry(trx, userId, 'refKey', refKey);
  if (
    original?.reason !== reason ||
    (await findEntry(trx, userId, 'refKey', refundKey(refKey)))
  ) {
    return 0;
  }
  await append(trx, {
    userId,
    refKey: refundKey(refKey),
    reason: 'refund',
    delta: -original.delta,
    groupKey: original.groupKey,
    jobId: original.jobId,
  });
  return -original.delta;
}

export async function grant(trx, { userId, refKey, credits }) {
  const entry = { userId, refKey, reason: 'purchase', delta: credits };
  if (!(await isRecorded(trx, entry))) {
    await append(trx, { ...entry, groupKey: refKey });
  }
}
