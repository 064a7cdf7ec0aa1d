import { act, renderHook } from '@testing-library/react-native';
import { fetchCredits, fetchPacks, fetchPurchases } from '../api/account';
import { queryClient, refreshCredits } from '../services/queryClient';
import { usePreferences } from '../stores/preferences';
import { useSession } from '../stores/session';
import { WITH_QUERIES } from '../testing/queries';
import { useBalance } from './useCredits';
import { usePurchases } from './usePurchases';

jest.mock('../api/account');
jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));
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

test('an order that shows as paid brings its credits without another poll', async () => {
  fetchPacks.mockResolvedValue({ packs: [] });
  fetchPurchases.mockResolvedValue({ purchases: [{ status: 'pending' }] });
  const { result } = await renderHook(usePurchases, WITH_QUERIES);
  await answer(0, 0);

  fetchPurchases.mockResolvedValue({ purchases: [{ status: 'paid' }] });
  fetchCredits.mockResolvedValue({ balance: 60 });
  await settle(() =>
    queryClient.refetchQueries({ queryKey: ['credits', 'purchases'] }),
  );
  await settle();
  expect(result.current.balance).toBe(60);
});
