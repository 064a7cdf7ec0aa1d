import { ApiError, publicError } from '../errors.js';

export const badRequest = message => new ApiError(400, 'bad_request', message);

// Words the first of Ajv's errors, which must have been made with `verbose`.
export function describeInvalid([first], whole) {
  const { instancePath, keyword, parentSchema, params, message } = first;
  const name = instancePath.slice(1) || whole;
  if (keyword === 'pattern' && parentSchema.description) {
    return badRequest(`${name} must be ${parentSchema.description}.`);
  }
  if (keyword === 'enum') {
    return badRequest(`${name} must be ${params.allowedValues.join(' or ')}.`);
  }
  return badRequest(`${name} ${message}.`);
}

function translate(error, limits) {
  if (error.statusCode === 413) {
    return new ApiError(
      413,
      'too_large',
      `The request is too large: JSON may have ${limits.jsonBytes} bytes, and a form one audio file of ${limits.audioBytes}.`,
    );
  }
  if (!(error instanceof ApiError) && error.statusCode < 500) {
    return new ApiError(error.statusCode, 'bad_request', error.message);
  }
  return publicError(error, 'internal_error', 'The server met a fault.');
}

export const errorReplier = limits => (thrown, request, reply) => {
  const error = translate(thrown, limits);
  if (error.cause) {
    const level = error === thrown ? 'warn' : 'error';
    request.log[level]({ err: error.cause, code: error.code }, error.message);
  }
  if (error.retryAfterSec) {
    reply.header('retry-after', Math.ceil(error.retryAfterSec));
  }
  // The route may already have chosen another type, such as audio.
  reply.code(error.status).type('application/json').send(error.toJSON());
};

export function replyNotFound({ method, url }) {
  const [route] = url.split('?');
  throw new ApiError(404, 'not_found', `There is no ${method} ${route}.`);
}
