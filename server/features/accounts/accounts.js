import { sql } from 'kysely';
import { readBalance, withAccount } from '../credits/ledger.js';
import { giveFreePack } from '../credits/purchases.js';
import { secondsFromNow } from '../../plumbing/database/index.js';
import { ApiError } from '../../plumbing/errors.js';
import { sha256 } from '../../plumbing/storage/files.js';
import { hashPassword, isRightPassword, newToken } from './passwords.js';

const SIGN_UP_LOCK = 7_310_001;
const OWNER_CREDITS = 600;

export const normaliseEmail = email =>
  email.normalize('NFKC').trim().toLowerCase();

export const unauthorized = details =>
  new ApiError(
    401,
    'unauthorized',
    'The token is missing, wrong or expired.',
    details,
  );

export const updateUser = (db, userId) =>
  db
    .updateTable('users')
    .where('id', '=', userId)
    .where('erasedAt', 'is', null);

export const findUser = (db, email) =>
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

export async function openSession(db, limits, { id, email, createdAt }) {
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

// An erased account still counts, so that only one is ever the owner's.
const isFirstAccount = async db =>
  !(await db.selectFrom('users').select('id').limit(1).executeTakeFirst());

/** What a new account would meet. The owner's can be made although sign-up is closed. */
export async function signUpTerms(db, { isSignUpOpen, starterCredits }) {
  return (await isFirstAccount(db))
    ? { open: true, packId: 'owner', credits: OWNER_CREDITS }
    : { open: isSignUpOpen, packId: 'starter', credits: starterCredits };
}

export async function signUp(
  { transact, limits, settings },
  { email, password },
) {
  const passwordHash = await hashPassword(password, limits.passwordCost);
  return transact(async trx => {
    // Two first sign-ups at once must not both become the owner.
    await sql`select pg_advisory_xact_lock(${SIGN_UP_LOCK})`.execute(trx);
    const { open, packId, credits } = await signUpTerms(trx, settings);
    if (!open) {
      throw new ApiError(
        403,
        'sign_up_closed',
        'This server takes no new accounts.',
      );
    }
    if (await findUser(trx, email)) {
      throw new ApiError(409, 'email_taken', 'That email has an account.');
    }
    const user = await trx
      .insertInto('users')
      .values({ email: normaliseEmail(email), passwordHash })
      .returningAll()
      .executeTakeFirstOrThrow();
    if (credits > 0) {
      await giveFreePack(trx, user.id, packId, credits);
    }
    return openSession(trx, limits, user);
  });
}

const wrongCredentials = () =>
  new ApiError(401, 'wrong_credentials', 'Wrong email or password.');

export async function signIn(context, { email, password }) {
  const user = await findUser(context.db, email);
  if (!user || !(await isRightPassword(password, user.passwordHash))) {
    throw wrongCredentials();
  }
  return withAccount(context, user.id, async trx => {
    // The password may have been changed while it was being checked.
    if ((await findUser(trx, email))?.passwordHash !== user.passwordHash) {
      throw wrongCredentials();
    }
    return openSession(trx, context.limits, user);
  });
}

export const signOut = (db, token) =>
  db.deleteFrom('sessions').where('tokenHash', '=', sha256(token)).execute();

const selectSession = (db, tokenHash) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId', 'erasedAt'])
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', sql`now()`);

export const findSession = (db, tokenHash) =>
  selectSession(db, tokenHash).where('erasedAt', 'is', null).executeTakeFirst();

export async function authenticate(db, token) {
  const session = await selectSession(db, sha256(token)).executeTakeFirst();
  if (!session || session.erasedAt) {
    throw unauthorized(session && { erased: true });
  }
  return session.userId;
}

export const forgetExpiredSessions = db =>
  db
    .deleteFrom('sessions')
    .where('expiresAt', '<', sql`now()`)
    .execute();
