import { act, renderHook } from '@testing-library/react-native';
import { fetchCredits } from '../api/account';
import { queryClient, refreshCredits } from '../services/queryClient';
import { usePreferences } from '../stores/preferences';
import { useSession } from '../stores/session';
import { WITH_QUERIES } from '../testing/queries';
import { useBalance } from './useCredits';

jest.mock('../api/account');
jest.useFakeTimers();

const settle = step =>
  act(async () => {
    step?.();
    await jest.advanceTimersByTimeAsync(10);
  });

let replies;
const answer = (request, balance) =>
  settle(() => replies[request]({ balance }));

beforeEach(() => {
  queryClient.clear();
  useSession.setState({ token: 'token' });
  usePreferences.setState({ key: 'preferences', values: {} });
  replies = [];
  fetchCredits.mockImplementation(
    () => new Promise(resolve => replies.push(resolve)),
  );
});

test('a late reply does not replace a newer balance', async () => {
  const { result } = await renderHook(useBalance, WITH_QUERIES);
  await answer(0, 20);
  await settle(refreshCredits);
  await settle(refreshCredits);
  await answer(2, 8);
  await answer(1, 9);
  expect(result.current).toBe(8);
});

test('a charge during the first read of the balance is not missed', async () => {
  const { result } = await renderHook(useBalance, WITH_QUERIES);
  fetchCredits.mockResolvedValue({ balance: 19 });
  await settle(refreshCredits);
  await answer(0, 20);
  expect(result.current).toBe(19);
});
