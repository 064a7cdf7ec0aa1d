// JSON Schema for the fields that several routes take.
import {
  EMAIL_PATTERN,
  MAX_PASSWORD_CHARACTERS,
  MAX_VOCABULARY_TERM_CHARACTERS,
  MAX_VOCABULARY_TERMS,
  MIN_PASSWORD_CHARACTERS,
} from '../../../core/limits.js';
import { LANGUAGES } from '../../../core/statuses.js';

export const fields = (required, optional = {}) => ({
  type: 'object',
  required: Object.keys(required),
  properties: { ...required, ...optional },
});

// A pattern's description completes the error "NAME must be …".
export const matching = (pattern, description) => ({
  type: 'string',
  pattern,
  description,
});

export const CLIENT_ID_PATTERN = '[\\w-]{1,64}';

export const CLIENT_ID = matching(
  `^${CLIENT_ID_PATTERN}$`,
  '1 to 64 letters, digits, - or _',
);
export const REF_KEY = matching(
  '^(?!.*:refund$)[ -~]{1,200}$',
  '1 to 200 printable ASCII characters that do not end in :refund',
);
export const UUID = matching(
  '^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$',
  'a UUID',
);
export const WHOLE_NUMBER = matching('^\\d{1,9}$', 'a whole number');
export const POSITION = matching('^\\d{0,15}$', "an earlier page's next");
export const EMAIL = matching(EMAIL_PATTERN, 'an email address');
export const PASSWORD = { type: 'string', maxLength: MAX_PASSWORD_CHARACTERS };
export const NEW_PASSWORD = {
  ...PASSWORD,
  minLength: MIN_PASSWORD_CHARACTERS,
};
export const LANGUAGE = { type: 'string', enum: LANGUAGES };
export const VOCABULARY = {
  type: 'array',
  maxItems: MAX_VOCABULARY_TERMS,
  items: {
    type: 'string',
    minLength: 1,
    maxLength: MAX_VOCABULARY_TERM_CHARACTERS,
  },
};

// Marks a route in the OpenAPI description as needing no token.
export const NO_TOKEN = { security: [] };

// Route options for a body that may be left out.
export const OPTIONAL_BODY = {
  preValidation: async request => {
    request.body ??= {};
  },
};
