import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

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

export async function hashPassword(password, cost) {
  const salt = randomBytes(16).toString('hex');
  const key = await derive(password, salt, cost);
  return [cost.N, cost.r, cost.p, salt, key.toString('hex')].join(':');
}

export async function isRightPassword(password, hash) {
  const [N, r, p, salt, key] = hash.split(':');
  const cost = { N: Number(N), r: Number(r), p: Number(p) };
  return timingSafeEqual(
    await derive(password, salt, cost),
    Buffer.from(key, 'hex'),
  );
}
