import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { PurchaseService } from '../services/account/PurchaseService';
import { refreshCredits } from '../services/queryClient';
import { useAction } from './useAction';
import { useBalance } from './useCredits';

const WATCH_MS = 3000;

/** While on screen it keeps asking, since the operator may confirm at any moment. */
export function usePurchases() {
  const refetchInterval = useIsFocused() && WATCH_MS;
  const { data: purchases = [] } = useQuery({
    queryKey: ['credits', 'purchases'],
    queryFn: PurchaseService.listPurchases,
    refetchInterval,
  });
  const paidCount = purchases.filter(({ status }) => status === 'paid').length;
  // Someone who sees Paid may leave before the balance is next asked for.
  useEffect(() => {
    if (paidCount > 0) {
      refreshCredits();
    }
  }, [paidCount]);
  return {
    balance: useBalance({ refetchInterval }),
    offer: useQuery({
      queryKey: ['credits', 'packs'],
      queryFn: () => PurchaseService.listPacks(),
    }),
    purchases,
    buy: useAction(PurchaseService.buy),
  };
}
