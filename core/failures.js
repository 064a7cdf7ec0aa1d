/** An error that the app can put into words: `code` picks the sentence. */
export class Failure extends Error {
  constructor(code, message = code, { status, details, cause } = {}) {
    super(message, { cause });
    Object.assign(this, { code, status, details });
  }
}

export const needsSignIn = error => error.code === 'sign_in_needed';
export const needsCredit = error => error.status === 402;
export const isOffline = error => error.code === 'offline';
export const isCancelled = error => error.code === 'cancelled';

/** Work that waits for the person or the network, and uses up no retry. */
export const isWaiting = error =>
  needsSignIn(error) || needsCredit(error) || isOffline(error);

/** A fault that may be gone in a few seconds. */
export const isPassing = error =>
  error.code === 'unreachable' || error.status >= 500 || error.status === 429;

/** The server may or may not have done it: no answer came, or only a proxy's. */
export const isUnanswered = error =>
  error.code === 'unreachable' ||
  (error.code === 'server_fault' && error.status >= 502);
