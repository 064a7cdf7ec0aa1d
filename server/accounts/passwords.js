import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

// One of OWASP's equivalent settings, at 32 MB a hash.
const COST = { N: 2 ** 15, r: 8, p: 3 };
const MAX_MEMORY_BYTES = 2 ** 27;
const KEY_BYTES = 32;

export const newToken = (bytes = 32) =>
  randomBytes(bytes).toString('base64url');

// NFKC, so that a Chinese keyboard's full-width letters make the same password.
const derive = (password, salt, cost) =>
  promisify(scrypt)(password.normalize('NFKC'), salt, KEY_BYTES, {
    ...cost,
    maxmem: MAX_MEMORY_BYTES,
  });

export async function hashPassword(password) {
  const salt = randomBytes(16).toString('hex');
  const key = await derive(password, salt, COST);
  return [COST.N, COST.r, COST.p, salt, key.toString('hex')].join(':');
}

// Without a hash it takes as long to say no, which hides who has an account.
export async function isRightPassword(password, hash) {
  if (!hash) {
    await hashPassword(password);
    return false;
  }
  const [N, r, p, salt, key] = hash.split(':');
  const cost = { N: Number(N), r: Number(r), p: Number(p) };
  return timingSafeEqual(
    await derive(password, salt, cost),
    Buffer.from(key, 'hex'),
  );
}
