import { randomInt } from 'node:crypto';
import { sql } from 'kysely';
import { secondsFromNow } from '../../plumbing/database/index.js';
import { ApiError } from '../../plumbing/errors.js';
import { sha256 } from '../../plumbing/storage/files.js';
import { withAccount } from '../credits/ledger.js';
import {
  findUser,
  openSession,
  unauthorized,
  updateUser,
  userIdOf,
} from './accounts.js';
import { hashPassword, isRightPassword } from './passwords.js';

// Digits, since the operator may read the code out.
const CODE_GROUPS = 3;

export const NO_RESET_CODE = { resetCodeHash: null, resetCodeExpiresAt: null };

const hashOfCode = code => sha256(code.normalize('NFKC').replace(/\D/g, ''));

/** Resolves to the hash that matched. It is no 401, which would mean a bad token. */
export async function checkPassword(db, userId, password) {
  const { passwordHash } = await db
    .selectFrom('users')
    .select('passwordHash')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  if (!passwordHash) {
    throw unauthorized({ erased: true });
  }
  if (!(await isRightPassword(password, passwordHash))) {
    throw new ApiError(403, 'wrong_password', 'That is not the password.');
  }
  return passwordHash;
}

/**
 * Ends every session but `keptToken`'s, and resolves to what `then(trx, user)` does.
 * Throws `refusal` unless the account still meets `proof` once it is locked.
 */
async function replacePassword(
  context,
  userId,
  password,
  { proof = sql`true`, refusal = unauthorized(), keptToken = '', then } = {},
) {
  const passwordHash = await hashPassword(
    password,
    context.limits.passwordCost,
  );
  return withAccount(context, userId, async trx => {
    const user = await updateUser(trx, userId)
      .set({ passwordHash, ...NO_RESET_CODE })
      .where(proof)
      .returningAll()
      .executeTakeFirst();
    if (!user) {
      throw refusal;
    }
    await trx
      .deleteFrom('sessions')
      .where('userId', '=', userId)
      .where('tokenHash', '<>', sha256(keptToken))
      .execute();
    return then?.(trx, user);
  });
}

export async function changePassword(
  context,
  { userId, token, password, newPassword },
) {
  const hash = await checkPassword(context.db, userId, password);
  await replacePassword(context, userId, newPassword, {
    proof: sql`password_hash = ${hash}`,
    keptToken: token,
  });
}

export const resetPassword = async (context, { email, password }) =>
  replacePassword(context, await userIdOf(context.db, email), password);

/** It replaces any earlier code. The password works until the code is used. */
export async function issueResetCode({ db, limits }, email) {
  const code = Array.from({ length: CODE_GROUPS }, () =>
    String(randomInt(10_000)).padStart(4, '0'),
  ).join('-');
  const { resetCodeExpiresAt: expiresAt } = await updateUser(
    db,
    await userIdOf(db, email),
  )
    .set({
      resetCodeHash: hashOfCode(code),
      resetCodeExpiresAt: secondsFromNow(limits.resetCodeSec),
    })
    .returning('resetCodeExpiresAt')
    .executeTakeFirstOrThrow();
  return { code, expiresAt };
}

export async function redeemResetCode(context, { email, code, newPassword }) {
  const refusal = new ApiError(
    401,
    'wrong_code',
    'The email or code is wrong, or the code is used or expired.',
  );
  const user = await findUser(context.db, email);
  if (!user) {
    throw refusal;
  }
  return replacePassword(context, user.id, newPassword, {
    proof: sql`reset_code_hash = ${hashOfCode(code)} and reset_code_expires_at > now()`,
    refusal,
    then: (trx, changed) => openSession(trx, context.limits, changed),
  });
}
