// A player cannot send a bearer token, so its address carries a signed ticket
// instead, which opens one video for a while and nothing else.
import { createHmac, timingSafeEqual } from 'node:crypto';
import { ApiError } from '../../plumbing/errors.js';

export function createTickets(secret) {
  const sign = claim =>
    createHmac('sha256', secret).update(`watch:${claim}`).digest();

  function issue(url, lifeSec) {
    const claim = Buffer.from(
      JSON.stringify([url, Date.now() + lifeSec * 1000]),
    ).toString('base64url');
    return `${claim}.${sign(claim).toString('base64url')}`;
  }

  /** The address of the video that `ticket` opens. */
  function redeem(ticket) {
    const [claim, signature = ''] = ticket.split('.');
    const [given, expected] = [
      Buffer.from(signature, 'base64url'),
      sign(claim),
    ];
    if (given.length === expected.length && timingSafeEqual(given, expected)) {
      const [url, expiresAt] = JSON.parse(Buffer.from(claim, 'base64url'));
      if (Date.now() < expiresAt) {
        return url;
      }
    }
    throw new ApiError(
      403,
      'ticket_expired',
      'The ticket is wrong or has expired. Open the video again.',
    );
  }

  return { issue, redeem };
}
