// A player cannot send a bearer token, so its address carries a signed ticket
// instead, which opens one video while the session that asked for it lasts.
import { createHmac, timingSafeEqual } from 'node:crypto';
import { ApiError } from '../../plumbing/errors.js';
import { findSession } from '../accounts/accounts.js';

export const ticketExpired = () =>
  new ApiError(
    403,
    'ticket_expired',
    'The ticket is wrong, used up or expired. Open the video again.',
  );

export function createTickets({ db, secret }) {
  const sign = claim =>
    createHmac('sha256', secret).update(`watch:${claim}`).digest();

  function issue({ url, tokenHash, lifeSec }) {
    const claim = Buffer.from(
      JSON.stringify([url, Date.now() + lifeSec * 1000, tokenHash]),
    ).toString('base64url');
    return `${claim}.${sign(claim).toString('base64url')}`;
  }

  /** `{id, url, userId, expiresAt}`: which video `ticket` opens, and for whom. */
  async function redeem(ticket) {
    const [claim, signature = ''] = ticket.split('.');
    const [given, expected] = [
      Buffer.from(signature, 'base64url'),
      sign(claim),
    ];
    if (given.length === expected.length && timingSafeEqual(given, expected)) {
      const [url, expiresAt, tokenHash = ''] = JSON.parse(
        Buffer.from(claim, 'base64url'),
      );
      const session =
        Date.now() < expiresAt && (await findSession(db, tokenHash));
      if (session) {
        return { id: claim, url, userId: session.userId, expiresAt };
      }
    }
    throw ticketExpired();
  }

  return { issue, redeem };
}
