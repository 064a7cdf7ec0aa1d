// Limits that the app checks before sending and the server enforces.

export const MAX_AUDIO_SEC = 3 * 60 * 60;
export const MAX_UPLOAD_BYTES = 2 * 1024 ** 3;

export const MAX_SPEAKERS = 20;

export const MAX_SUMMARY_REQUEST_CHARACTERS = 300;

export const MAX_VOCABULARY_TERMS = 200;
export const MAX_VOCABULARY_TERM_CHARACTERS = 40;

export const MIN_PASSWORD_CHARACTERS = 8;
export const MAX_PASSWORD_CHARACTERS = 200;

// Full-width ＠ comes from a Chinese keyboard.
export const EMAIL_PATTERN =
  '^\\s{0,9}[^\\s@＠\\p{C}]{1,64}[@＠][^\\s@＠\\p{C}]{1,189}\\s{0,9}$';
