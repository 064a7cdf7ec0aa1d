// Relaying is free, so its bytes are rationed. They are counted in this process.
import { Readable } from 'node:stream';
import { ApiError } from '../../plumbing/errors.js';
import { ticketExpired } from './tickets.js';

// A player reads ahead, and throws that away at each seek.
const TIMES_A_FILE = 8;
const ACCOUNT_BYTES = 4 * 2 ** 30;
const ACCOUNT_MS = 6 * 60 * 60_000;
const PLAYLIST_BYTES = 2 ** 20;

const sizeOf = headers =>
  Number(
    headers['content-range']?.split('/')[1] ?? headers['content-length'],
  ) || PLAYLIST_BYTES;

export function createRelayMeter() {
  const tallies = new Map();

  function tallyOf(key, endsAt) {
    if (!tallies.has(key)) {
      tallies.set(key, { bytes: 0, most: Infinity, endsAt });
      setTimeout(() => tallies.delete(key), endsAt - Date.now()).unref();
    }
    return tallies.get(key);
  }

  /** The answer of `read()`, with a body that ends when the ticket or its account has had its share. */
  return async function metered({ id, userId, expiresAt }, part, read) {
    const file = tallyOf(`${id} ${part}`, expiresAt);
    const account = tallyOf(userId, Date.now() + ACCOUNT_MS);
    function assertShareLeft() {
      if (account.bytes >= ACCOUNT_BYTES) {
        const retryAfterSec = Math.ceil((account.endsAt - Date.now()) / 1000);
        throw new ApiError(
          429,
          'rate_limited',
          `An account may watch 4 GB of links in 6 hours. Try again in ${retryAfterSec} s.`,
          { retryAfterSec },
        );
      }
      if (file.bytes >= file.most) {
        throw ticketExpired();
      }
    }
    assertShareLeft();
    const answer = await read();
    file.most = TIMES_A_FILE * sizeOf(answer.headers);
    async function* counted() {
      for await (const chunk of answer.body) {
        assertShareLeft();
        file.bytes += chunk.length;
        account.bytes += chunk.length;
        yield chunk;
      }
    }
    return { ...answer, body: Readable.from(counted(), { objectMode: false }) };
  };
}
