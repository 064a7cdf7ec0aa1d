import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import {
  readBalance,
  readEntries,
  readReceipts,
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

const joinPages = ({ pages }) => ({
  rows: pages.flatMap(page => page.rows),
  staleBecause: pages[0].staleBecause,
});

const usePages = (key, read) =>
  useInfiniteQuery({
    queryKey: ['credits', ...key],
    queryFn: ({ pageParam }) => read(pageParam),
    initialPageParam: null,
    getNextPageParam: page => page.next,
    select: joinPages,
  });

export const useReceipts = () => usePages(['receipts'], readReceipts);

export const useEntries = group =>
  usePages(['entries', group], before => readEntries(group, before));
