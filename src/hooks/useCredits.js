import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import {
  readBalance,
  readReceipts,
  toReceipts,
} from '../services/account/credits';
import { useSignedIn } from '../stores/session';
import { usePreference } from './usePreference';

/** The balance; offline, the last one seen. Null when there is none to show. */
export function useBalance(options) {
  const signedIn = useSignedIn();
  const [balance] = usePreference('balance');
  useQuery({
    queryKey: ['credits', 'balance'],
    queryFn: readBalance,
    enabled: signedIn,
    ...options,
  });
  return signedIn ? balance : null;
}

export const useReceipts = () =>
  useInfiniteQuery({
    queryKey: ['credits', 'receipts'],
    queryFn: ({ pageParam }) => readReceipts(pageParam),
    initialPageParam: null,
    getNextPageParam: page => page.next,
    select: toReceipts,
  });
