/** This model cannot be had or used here, so the next in its list is tried. */
export class ModelUnavailable extends Error {
  name = 'ModelUnavailable';
}

/** The hub gave no verdict. Never a reason to settle for a lesser model. */
export class HubUnreachable extends Error {
  name = 'HubUnreachable';
}
