import { useQuery } from '@tanstack/react-query';
import {
  NEXT_ORDER,
  PurchaseService,
} from '../services/account/PurchaseService';
import { useAction } from './useAction';
import { useBalance } from './useCredits';
import { useWork } from './useWork';

export function usePurchases() {
  const { data: purchases = [] } = useQuery({
    queryKey: ['credits', 'purchases'],
    queryFn: ({ signal }) => PurchaseService.listPurchases(signal),
  });
  const order = useWork(NEXT_ORDER.kind, NEXT_ORDER.id);
  return {
    balance: useBalance(),
    offer: useQuery({
      queryKey: ['packs'],
      queryFn: () => PurchaseService.listPacks(),
    }),
    purchases,
    buy: useAction(PurchaseService.buy),
    isOrdering: Boolean(order) && order.state !== 'failed',
  };
}
