import { Failure } from '../../../core/failures';
import { postSpeech } from '../../api/speech';
import { whenMade } from './requests';

jest.mock('../../api/speech', () => ({ postSpeech: jest.fn() }));
jest.useFakeTimers();

const clip = { id: 'key', text: '好', voiceId: 'yue-female', choices: [] };
const expired = new Failure('not_found', '', { status: 404 });

beforeEach(() => postSpeech.mockReset().mockResolvedValue({ parts: [] }));

test('a held request is repeated without asking for the speech again', async () => {
  const get = jest.fn().mockResolvedValueOnce(null).mockResolvedValue('part');
  expect(await whenMade(clip, get, {})).toBe('part');
  expect(postSpeech).not.toHaveBeenCalled();
});

test('an expired speech is asked for again under its key, but not for ever', async () => {
  const get = jest
    .fn()
    .mockRejectedValueOnce(expired)
    .mockResolvedValue('part');
  expect(await whenMade(clip, get, {})).toBe('part');
  expect(postSpeech.mock.calls[0][0].refKey).toBe('key');
  await expect(whenMade(clip, () => Promise.reject(expired), {})).rejects.toBe(
    expired,
  );
});

test('a failing speech is asked for three more times, then reported', async () => {
  const failed = new Failure('engine_failed', '', { status: 500 });
  const outcome = whenMade(clip, () => Promise.reject(failed), {}).catch(
    error => error,
  );
  await jest.advanceTimersByTimeAsync(40000);
  expect(await outcome).toBe(failed);
  expect(postSpeech).toHaveBeenCalledTimes(3);
});
