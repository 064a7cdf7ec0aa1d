import { Failure } from '../../core/failures';
import { withRetries } from './retries';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

async function secondsOfTries(error, options) {
  const seconds = [];
  const outcome = withRetries(async () => {
    seconds.push(Date.now() / 1000);
    throw error;
  }, options).catch(thrown => thrown);
  await jest.runAllTimersAsync();
  expect(await outcome).toBe(error);
  return seconds;
}

const answer = (status, details) =>
  new Failure('any', 'Any.', { status, details });

test.each([new Failure('unreachable'), answer(503)])(
  '%s is tried again after 2, 8 and 30 seconds',
  async error => expect(await secondsOfTries(error)).toEqual([0, 2, 10, 40]),
);

test.each([
  new Failure('offline'),
  new Failure('sign_in_needed'),
  answer(402),
  answer(404),
  answer(503, { retryAfterSec: 600 }),
])('%s uses up no retry', async error =>
  expect(await secondsOfTries(error)).toEqual([0]),
);

test('a stored count and wait carry on after a relaunch', async () => {
  const stored = { attempts: 2, retryAt: 5000 };
  expect(await secondsOfTries(answer(500), stored)).toEqual([5, 35]);
});
