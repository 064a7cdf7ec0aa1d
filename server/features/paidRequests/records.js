// The rows behind paid requests. Writers hold the account's lock.
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { refund, withAccount } from '../credits/ledger.js';
import {
  json,
  rowCount,
  secondsFromNow,
} from '../../plumbing/database/index.js';
import { ApiError, storedError } from '../../plumbing/errors.js';
import { ownedKey, remove } from '../../plumbing/storage/files.js';

const CLEARED = { progress: null, result: null, error: null, expiresAt: null };
const ERASED = { status: 'erased', fingerprint: '' };

export const erased = () =>
  new ApiError(410, 'request_erased', 'That request was erased.');

export const interrupted = () =>
  new ApiError(503, 'interrupted', 'The work was cut off. Send it again.');

export const findRequest = (db, key) =>
  db
    .selectFrom('paidRequests')
    .selectAll()
    .select(sql`lease_until > now()`.as('alive'))
    .where('key', '=', key)
    .executeTakeFirst();

export async function assertRoom(trx, limits, userId) {
  const { count } = await trx
    .selectFrom('paidRequests')
    .select(rowCount)
    .where('userId', '=', userId)
    .where('status', '=', 'running')
    .where('leaseUntil', '>', sql`now()`)
    .executeTakeFirst();
  if (count >= limits.runningRequestsPerUser) {
    throw new ApiError(
      429,
      'too_many_requests',
      `${count} requests of yours are already running.`,
      { retryAfterSec: 2 },
    );
  }
}

export async function saveAttempt(trx, limits, request, fingerprint) {
  const { userId, refKey, reason, jobId } = request;
  const key = ownedKey(userId, refKey);
  const attempt = { key, userId, refKey, reason, lease: randomUUID() };
  const values = {
    ...attempt,
    ...CLEARED,
    jobId,
    fingerprint,
    status: 'running',
    errorSeen: false,
    leaseUntil: secondsFromNow(limits.requestLeaseSec),
  };
  await trx
    .insertInto('paidRequests')
    .values(values)
    .onConflict(conflict => conflict.column('key').doUpdateSet(values))
    .execute();
  return attempt;
}

// Only the current attempt may write. Resolves to whether this one is.
export async function updateAttempt(db, { key, lease }, values) {
  const { numUpdatedRows } = await db
    .updateTable('paidRequests')
    .set(values)
    .where('key', '=', key)
    .where('lease', '=', lease)
    .where('status', '=', 'running')
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export const announceAttempt = (context, attempt, values, alongside) =>
  withAccount(context, attempt.userId, async trx => {
    const isCurrent = await updateAttempt(trx, attempt, values);
    if (isCurrent) {
      await alongside?.(trx);
      await context.signals.send(trx, attempt.key);
    }
    return isCurrent;
  });

export const failAttempt = (context, attempt, error) =>
  announceAttempt(
    context,
    attempt,
    {
      ...CLEARED,
      status: 'failed',
      error: json({ status: error.status, ...error.toJSON(), refunded: true }),
    },
    trx => refund(trx, attempt),
  );

export const keepResult = (trx, { userId, refKey, keepSec }) =>
  trx
    .updateTable('paidRequests')
    .set({ expiresAt: secondsFromNow(keepSec) })
    .where('key', '=', ownedKey(userId, refKey))
    .where('status', '=', 'done')
    .execute();

export async function takeFailure(db, { key, lease, error }) {
  await db
    .updateTable('paidRequests')
    .set({ errorSeen: true })
    .where('key', '=', key)
    .where('lease', '=', lease)
    .execute();
  return storedError(error);
}

// Refunds what is unfinished, and resolves to the keys whose files must go.
async function eraseRequests({ signals }, trx, which) {
  const chosen = eb => eb.and(which);
  const requests = await trx
    .selectFrom('paidRequests')
    .select(['key', 'userId', 'refKey', 'reason', 'status', 'progress'])
    .where(chosen)
    .execute();
  for (const request of requests.filter(({ status }) => status === 'running')) {
    // A speech's progress is its parts, which may already have been fetched.
    if (!(request.reason === 'tts' && request.progress)) {
      await refund(trx, request);
    }
    await signals.send(trx, request.key);
  }
  await trx
    .updateTable('paidRequests')
    .set({ ...CLEARED, ...ERASED })
    .where(chosen)
    .execute();
  return requests.map(({ key }) => key);
}

export const eraseJobRequests = (context, trx, userId, jobId) =>
  eraseRequests(context, trx, { userId, jobId });

// An unknown key is marked too, in case its request is still on the way.
export async function eraseRequest(context, userId, refKey) {
  const key = ownedKey(userId, refKey);
  await withAccount(context, userId, async trx => {
    await eraseRequests(context, trx, { key });
    await trx
      .insertInto('paidRequests')
      .values({
        key,
        userId,
        refKey,
        reason: '',
        lease: randomUUID(),
        ...ERASED,
      })
      .onConflict(conflict => conflict.doNothing())
      .execute();
  });
  await remove(context.storage.results(key));
}

// Work whose process died, and that nobody has sent again.
export async function refundAbandoned(context) {
  const abandoned = await context.db
    .selectFrom('paidRequests')
    .select(['key', 'lease', 'userId', 'refKey', 'reason'])
    .where('status', '=', 'running')
    .where(
      'leaseUntil',
      '<',
      secondsFromNow(-context.limits.abandonedRequestSec),
    )
    .execute();
  for (const attempt of abandoned) {
    if (await failAttempt(context, attempt, interrupted())) {
      await remove(context.storage.results(attempt.key, attempt.lease));
    }
  }
}

export async function expireResults({ db, storage }) {
  const expired = await db
    .updateTable('paidRequests')
    .set({ ...CLEARED, status: 'expired' })
    .where('expiresAt', '<', sql`now()`)
    .returning(['key', 'lease'])
    .execute();
  for (const { key, lease } of expired) {
    await remove(storage.results(key, lease));
  }
}

// At the start of the only process, no earlier attempt can still be running.
export const releaseAllAttempts = db =>
  db
    .updateTable('paidRequests')
    .set({ leaseUntil: sql`now()` })
    .where('status', '=', 'running')
    .execute();
