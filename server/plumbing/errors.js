/**
 * A failure that the caller may see, answered as `{code, message, ...details}`.
 * `retryAfterSec` says that retrying sooner will not help; it is also sent as
 * the Retry-After header. `cause` is for the log only.
 */
export class ApiError extends Error {
  constructor(status, code, message, { cause, ...details } = {}) {
    super(message, { cause });
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.details = details;
  }

  get retryAfterSec() {
    return this.details.retryAfterSec;
  }

  toJSON() {
    return { code: this.code, message: this.message, ...this.details };
  }
}

const STORAGE_FULL_CODES = ['ENOSPC', 'EDQUOT', 'EFBIG', '53100'];

// What the caller is told of any error. Unplanned messages stay on the server.
export function publicError(error, code, message) {
  if (error instanceof ApiError) {
    return error;
  }
  if (STORAGE_FULL_CODES.includes(error.code)) {
    return new ApiError(507, 'storage_full', "The server's disk is full.", {
      cause: error,
    });
  }
  return new ApiError(500, code, message, { cause: error });
}

// Refuses, before any charge, work for an engine whose status() is not ready.
export function assertEngineReady(name, { ready, problem }) {
  if (!ready) {
    throw new ApiError(
      503,
      'engine_unavailable',
      `The ${name} engine is ${problem ? 'not ready' : 'still starting'}.`,
      // The problem may name paths and hosts, so only the log has it.
      { retryAfterSec: 5, cause: problem },
    );
  }
}

export const timedOut = () =>
  new ApiError(500, 'timed_out', 'The server did not finish this in time.');

// The error that `{status, ...error.toJSON()}` was stored for.
export const storedError = ({ status, code, message, ...details }) =>
  new ApiError(status, code, message, details);
