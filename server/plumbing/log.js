import pino from 'pino';

// Only these fields of an error are logged. The others can quote people's
// content: a database error's `detail`, a child process's output.
const describeError = error => ({
  message: error.message,
  code: error.code,
  stack: error.stack,
  cause: error.cause instanceof Error ? describeError(error.cause) : undefined,
});

// JSON lines on standard error, which leaves standard output for people.
export const createLog = (level, destination = pino.destination(2)) =>
  pino({ level, serializers: { err: describeError } }, destination);
