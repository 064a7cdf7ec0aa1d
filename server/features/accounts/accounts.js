import { sql } from 'kysely';
import { readBalance } from '../credits/ledger.js';
import { giveOwnerPack } from '../credits/purchases.js';
import { secondsFromNow } from '../../plumbing/database/index.js';
import { ApiError } from '../../plumbing/errors.js';
import { sha256 } from '../../plumbing/storage/files.js';
import { hashPassword, isRightPassword, newToken } from './passwords.js';

const SIGN_UP_LOCK = 7_310_001;

export const normaliseEmail = email =>
  email.normalize('NFKC').trim().toLowerCase();

export const unauthorized = () =>
  new ApiError(401, 'unauthorized', 'The token is missing, wrong or expired.');

const findUser = (db, email) =>
  db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', normaliseEmail(email))
    .executeTakeFirst();

export async function userIdOf(db, email) {
  const user = await findUser(db, email);
  if (!user) {
    throw new ApiError(404, 'account_not_found', `No account uses ${email}.`);
  }
  return user.id;
}

async function openSession(db, limits, { id, email, createdAt }) {
  const token = newToken();
  await db
    .insertInto('sessions')
    .values({
      tokenHash: sha256(token),
      userId: id,
      expiresAt: secondsFromNow(limits.sessionSec),
    })
    .execute();
  const creditBalance = await readBalance(db, id);
  return { token, user: { id, email, createdAt, creditBalance } };
}

export async function signUp({ transact, limits }, { email, password }) {
  const passwordHash = await hashPassword(password, limits.passwordCost);
  return transact(async trx => {
    // Two first sign-ups at once must not both become the owner.
    await sql`select pg_advisory_xact_lock(${SIGN_UP_LOCK})`.execute(trx);
    if (await findUser(trx, email)) {
      throw new ApiError(409, 'email_taken', 'That email has an account.');
    }
    const anyone = await trx
      .selectFrom('users')
      .select('id')
      .limit(1)
      .executeTakeFirst();
    const user = await trx
      .insertInto('users')
      .values({ email: normaliseEmail(email), passwordHash })
      .returningAll()
      .executeTakeFirstOrThrow();
    if (!anyone) {
      await giveOwnerPack(trx, user.id);
    }
    return openSession(trx, limits, user);
  });
}

export async function signIn({ db, limits }, { email, password }) {
  const user = await findUser(db, email);
  if (!user || !(await isRightPassword(password, user.passwordHash))) {
    throw new ApiError(401, 'wrong_credentials', 'Wrong email or password.');
  }
  return openSession(db, limits, user);
}

export const signOut = (db, token) =>
  db.deleteFrom('sessions').where('tokenHash', '=', sha256(token)).execute();

export const findSession = (db, tokenHash) =>
  db
    .selectFrom('sessions')
    .select('userId')
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', sql`now()`)
    .executeTakeFirst();

export async function authenticate(db, token) {
  const session = await findSession(db, sha256(token));
  if (!session) {
    throw unauthorized();
  }
  return session.userId;
}

export async function resetPassword(
  { db, transact, limits },
  { email, password },
) {
  const userId = await userIdOf(db, email);
  const passwordHash = await hashPassword(password, limits.passwordCost);
  await transact(async trx => {
    await trx
      .updateTable('users')
      .set({ passwordHash })
      .where('id', '=', userId)
      .execute();
    await trx.deleteFrom('sessions').where('userId', '=', userId).execute();
  });
}

export const forgetExpiredSessions = db =>
  db
    .deleteFrom('sessions')
    .where('expiresAt', '<', sql`now()`)
    .execute();
