// An account is closed in one transaction and emptied afterwards. Upkeep finishes what a
// stop interrupted, and removes what requests that were already on their way have added.
import { sql } from 'kysely';
import { withAccount } from '../credits/ledger.js';
import { cancelPurchases } from '../credits/purchases.js';
import { deleteJob } from '../jobs/commands.js';
import { eraseRequest } from '../paidRequests/records.js';
import { updateUser } from './accounts.js';
import { checkPassword, NO_RESET_CODE } from './passwordChanges.js';

const TABLES_WITH_CONTENT = [
  'users',
  'jobs',
  'segments',
  'groupings',
  'paid_requests',
  'backups',
];

const HAS_CONTENT = sql`(exists (select from jobs where user_id = users.id)
  or exists (select from backups where user_id = users.id and job_key is null)
  or exists (select from paid_requests where user_id = users.id and status <> 'erased'))`;

async function empty(context, userId) {
  const { db } = context;
  const own = table => db.selectFrom(table).where('userId', '=', userId);
  await db
    .updateTable('users')
    .set({ scrubbed: false })
    .where('id', '=', userId)
    .execute();
  for (const { id } of await own('jobs').select('id').execute()) {
    await deleteJob(context, userId, id);
  }
  const requests = own('paidRequests').where('status', '<>', 'erased');
  for (const { refKey } of await requests.select('refKey').execute()) {
    await eraseRequest(context, userId, refKey);
  }
  await db
    .deleteFrom('backups')
    .where('userId', '=', userId)
    .where('jobKey', 'is', null)
    .execute();
  await db
    .updateTable('deletedJobs')
    .set({ userId: null, jobId: null })
    .where('userId', '=', userId)
    .execute();
}

const erasedUsers = (db, condition) =>
  db
    .selectFrom('users')
    .select('id')
    .where('erasedAt', 'is not', null)
    .where(condition)
    .execute();

async function scrubEmptied({ db, scrub }) {
  const due = await erasedUsers(db, sql`not scrubbed and not ${HAS_CONTENT}`);
  if (due.length > 0 && (await scrub(TABLES_WITH_CONTENT))) {
    await db
      .updateTable('users')
      .set({ scrubbed: true })
      .where('id', '=', sql`any(${due.map(({ id }) => id)})`)
      .execute();
  }
}

export async function finishErasures(context) {
  for (const { id } of await erasedUsers(context.db, HAS_CONTENT)) {
    await empty(context, id);
  }
  await scrubEmptied(context);
}

/** Its sessions stay, without power, so that each device learns of the erasure. */
export async function eraseAccount(context, userId, password) {
  await checkPassword(context.db, userId, password);
  await withAccount(context, userId, async trx => {
    await cancelPurchases(trx, userId);
    await updateUser(trx, userId)
      .set({
        email: null,
        passwordHash: null,
        ...NO_RESET_CODE,
        erasedAt: sql`now()`,
      })
      .execute();
  });
  await empty(context, userId);
  await scrubEmptied(context);
}
