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
const OWNER_PACK = {
  id: 'owner',
  credits: 600,
  amountMinor: 0,
  currency: 'HKD',
};

const LISTED_PURCHASES = 100;
const SHOWN = ['packId', 'credits', 'amountMinor', 'currency', 'status'];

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

export async function giveOwnerPack(trx, userId) {
  await deliver(trx, await insert(trx, userId, 'owner', OWNER_PACK, 'paid'));
}

export const buyPack = (context, userId, { purchaseId, packId }) =>
  withAccount(context, userId, async trx => {
    const own = trx.selectFrom('purchases').where('userId', '=', userId);
    const earlier = await own
      .selectAll()
      .where('id', '=', purchaseId)
      .executeTakeFirst();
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
    const { count } = await own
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

// Clients choose their own ids, so the operator goes by the server's serial.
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

export async function settlePurchase(context, serial, status) {
  const find = db =>
    db
      .selectFrom('purchases')
      .selectAll()
      .where('serial', '=', serial)
      .executeTakeFirst();
  const found = await find(context.db);
  if (!found) {
    throw new ApiError(404, 'purchase_not_found', 'There is no such purchase.');
  }
  return withAccount(context, found.userId, async trx => {
    const purchase = await find(trx);
    if (purchase.status === status) {
      return show(purchase);
    }
    if (!canMovePurchase(purchase.status, status)) {
      throw new ApiError(
        409,
        'purchase_settled',
        `A ${purchase.status} purchase cannot become ${status}.`,
      );
    }
    if (status === 'paid') {
      await deliver(trx, purchase);
    } else if (status === 'refunded') {
      await takeBack(trx, purchase);
    }
    await trx
      .updateTable('purchases')
      .set({ status })
      .where('serial', '=', serial)
      .execute();
    return show({ ...purchase, status });
  });
}
