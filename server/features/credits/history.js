// Reads the ledger. Each read takes the lock, so that its balance and its rows
// are of one moment.
import { sql } from 'kysely';
import { newestFirst, rowCount } from '../../plumbing/database/index.js';
import { readBalance, withAccount } from './ledger.js';

const PAGE_ENTRIES = 100;
const PAGE_RECEIPTS = 50;

const entriesOf = (trx, userId) =>
  trx.selectFrom('ledger').where('userId', '=', userId);

export const readCredits = (context, userId, { before, group }) =>
  withAccount(context, userId, async trx => {
    const { rows, next } = await newestFirst(
      entriesOf(trx, userId)
        .select(['id', 'delta', 'reason', 'refKey', 'jobId', 'createdAt'])
        .select('groupKey as group')
        .$if(Boolean(group), query => query.where('groupKey', '=', group)),
      {
        before:
          before &&
          entriesOf(trx, userId).select('position').where('id', '=', before),
        size: PAGE_ENTRIES,
      },
    );
    return {
      balance: await readBalance(trx, userId),
      entries: rows,
      next: next && rows.at(-1).id,
    };
  });

// Each group's latest entry stands for it.
const latestEntries = (trx, userId, before) =>
  newestFirst(
    entriesOf(trx, userId)
      .select(['id', 'groupKey as group', 'jobId', 'createdAt', 'position'])
      .where(
        'position',
        '=',
        sql`(select max(position) from ledger later
          where later.user_id = ledger.user_id and later.group_key = ledger.group_key)`,
      ),
    { before, size: PAGE_RECEIPTS },
  );

export const readReceipts = (context, userId, { before }) =>
  withAccount(context, userId, async trx => {
    const { rows, next } = await latestEntries(trx, userId, before);
    const sums = await entriesOf(trx, userId)
      .select(['groupKey', 'reason', rowCount])
      .select(sql`sum(delta)::integer`.as('delta'))
      .where('groupKey', '=', sql`any(${rows.map(({ group }) => group)})`)
      .groupBy(['groupKey', 'reason'])
      .orderBy(sql`min(position)`)
      .execute();
    const receipts = rows.map(({ id, group, jobId, createdAt }) => {
      const parts = sums
        .filter(({ groupKey }) => groupKey === group)
        .map(({ reason, delta, count }) => ({ reason, delta, count }));
      const delta = parts.reduce((sum, part) => sum + part.delta, 0);
      const [{ reason }] = parts;
      return { id, group, jobId, reason, delta, createdAt, parts };
    });
    return { balance: await readBalance(trx, userId), receipts, next };
  });
