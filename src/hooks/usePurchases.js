import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { PurchaseService } from '../services/account/PurchaseService';
import { useAction } from './useAction';
import { useBalance } from './useCredits';

const WATCH_MS = 3000;

/** While on screen it keeps asking, since the operator may confirm at any moment. */
export function usePurchases() {
  const refetchInterval = useIsFocused() && WATCH_MS;
  return {
    balance: useBalance({ refetchInterval }),
    offer: useQuery({
      queryKey: ['credits', 'packs'],
      queryFn: () => PurchaseService.listPacks(),
    }),
    purchases:
      useQuery({
        queryKey: ['credits', 'purchases'],
        queryFn: PurchaseService.listPurchases,
        refetchInterval,
      }).data ?? [],
    buy: useAction(PurchaseService.buy),
  };
}
