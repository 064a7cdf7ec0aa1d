// No money moves here: a purchase waits until the operator says it was paid.
import { canMovePurchase } from '../../../core/statuses.js';
import { rowCount } from '../../plumbing/database/index.js';
import { ApiError } from '../../plumbing/errors.js';
import {
  grant,
  keyConflict,
  readBalance,
  refund,
  withAccount,
} from './ledger.js';

export const PACKS = [
  { id: 'hour', credits: 60, amountMinor: 1800, currency: 'HKD' },
  { id: 'five-hours', credits: 300, amountMinor: 6800, currency: 'HKD' },
  { id: 'twenty-hours', credits: 1200, amountMinor: 19800, currency: 'HKD' },
];

const LISTED_PURCHASES = 100;
const SHOWN = [
  'number',
  'packId',
  'credits',
  'amountMinor',
  'currency',
  'status',
  'cancelled',
];

const ledgerKey = ({ serial }) => `purchase:${serial}`;

const show = row =>
  Object.fromEntries(
    ['id', ...SHOWN, 'createdAt'].map(field => [field, row[field]]),
  );

const insert = (trx, userId, id, { id: packId, ...price }, status) =>
  trx
    .insertInto('purchases')
    .values({ userId, id, packId, status, ...price })
    .returningAll()
    .executeTakeFirstOrThrow();

const deliver = (trx, purchase) =>
  grant(trx, {
    userId: purchase.userId,
    refKey: ledgerKey(purchase),
    credits: purchase.credits,
  });

export async function giveFreePack(trx, userId, id, credits) {
  const pack = { id, credits, amountMinor: 0, currency: 'HKD' };
  await deliver(trx, await insert(trx, userId, id, pack, 'paid'));
}

const notFound = () =>
  new ApiError(404, 'purchase_not_found', 'There is no such purchase.');

const settled = ({ status, cancelled }, wanted) =>
  new ApiError(
    409,
    'purchase_settled',
    `A ${cancelled ? 'cancelled' : status} purchase cannot become ${wanted}.`,
  );

/** Cancels the account's pending purchases, or the one with `id`. */
export const cancelPurchases = (trx, userId, id) =>
  trx
    .updateTable('purchases')
    .set({ status: 'failed', cancelled: true })
    .where(eb => eb.and({ userId, id, status: 'pending' }))
    .execute();

const findOwn = (trx, userId, id) =>
  trx
    .selectFrom('purchases')
    .selectAll()
    .where(eb => eb.and({ userId, id }))
    .executeTakeFirst();

export const cancelPurchase = (context, userId, id) =>
  withAccount(context, userId, async trx => {
    await cancelPurchases(trx, userId, id);
    const purchase = await findOwn(trx, userId, id);
    if (!purchase?.cancelled) {
      throw purchase ? settled(purchase, 'cancelled') : notFound();
    }
    return show(purchase);
  });

export const buyPack = (context, userId, { purchaseId, packId }) =>
  withAccount(context, userId, async trx => {
    const earlier = await findOwn(trx, userId, purchaseId);
    if (earlier) {
      if (earlier.packId !== packId) {
        throw keyConflict(purchaseId);
      }
      return show(earlier);
    }
    const pack = PACKS.find(({ id }) => id === packId);
    if (!pack) {
      throw new ApiError(422, 'unknown_pack', `There is no pack ${packId}.`);
    }
    const { count } = await trx
      .selectFrom('purchases')
      .where('userId', '=', userId)
      .select(rowCount)
      .where('status', '=', 'pending')
      .executeTakeFirst();
    if (count >= context.limits.pendingPurchasesPerUser) {
      throw new ApiError(
        429,
        'too_many_purchases',
        `${count} purchases are already waiting to be confirmed.`,
      );
    }
    return show(await insert(trx, userId, purchaseId, pack, 'pending'));
  });

export const listOwnPurchases = (db, userId) =>
  db
    .selectFrom('purchases')
    .select(['id', ...SHOWN, 'createdAt'])
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .limit(LISTED_PURCHASES)
    .execute();

// Clients choose their own ids, so the operator goes by the server's number or serial.
export const listAllPurchases = (db, status) =>
  db
    .selectFrom('purchases')
    .innerJoin('users', 'users.id', 'purchases.userId')
    .select(['serial', 'purchases.id', 'email', ...SHOWN])
    .select('purchases.createdAt')
    .$if(Boolean(status), query => query.where('status', '=', status))
    .orderBy('purchases.createdAt')
    .execute();

async function takeBack(trx, purchase) {
  const { userId, credits } = purchase;
  const balance = await readBalance(trx, userId);
  if (balance < credits) {
    throw new ApiError(
      409,
      'credits_spent',
      `The pack held ${credits} credits, and only ${balance} are left.`,
    );
  }
  await refund(trx, {
    userId,
    refKey: ledgerKey(purchase),
    reason: 'purchase',
  });
}

export async function settlePurchase(context, name, status) {
  const column = /^\d+$/.test(name) ? 'number' : 'serial';
  const find = db =>
    db
      .selectFrom('purchases')
      .selectAll()
      .where(column, '=', name)
      .executeTakeFirst();
  const found = await find(context.db);
  if (!found) {
    throw notFound();
  }
  return withAccount(context, found.userId, async trx => {
    const purchase = await find(trx);
    if (purchase.status === status) {
      return show(purchase);
    }
    if (!canMovePurchase(purchase.status, status)) {
      throw settled(purchase, status);
    }
    if (status === 'paid') {
      await deliver(trx, purchase);
    } else if (status === 'refunded') {
      await takeBack(trx, purchase);
    }
    await trx
      .updateTable('purchases')
      .set({ status })
      .where(column, '=', name)
      .execute();
    return show({ ...purchase, status });
  });
}
