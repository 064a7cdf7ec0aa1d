// What the app and the server agree on about backed-up records.

export const MAX_RECORDS_PER_REQUEST = 500;
export const MAX_RECORD_KEY_CHARACTERS = 400;

/** A job's records whose keys begin so are listed with it, and the others fetched when it is opened. */
export const LISTED_PREFIX = 'about:';
