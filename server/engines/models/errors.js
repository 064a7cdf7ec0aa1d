import { ApiError } from '../../plumbing/errors.js';

/** This model cannot be had or used here, so the next in its list is tried. */
export class ModelUnavailable extends Error {
  name = 'ModelUnavailable';
}

/** The hub gave no verdict. Never a reason to settle for a lesser model. */
export class HubUnreachable extends ApiError {
  name = 'HubUnreachable';

  constructor(why) {
    super(503, 'model_unreachable', `A model could not be fetched: ${why}`, {
      retryAfterSec: 60,
    });
  }
}
