import { readWaitingWork, readWork } from '../services/runner';
import { useBalance } from './useCredits';
import { useLocalQuery } from './useLocalQuery';

// The operator may add credits at any moment.
const BALANCE_CHECK_MS = 8000;

/** What `readWork` gives, kept current; undefined while loading. */
export const useWork = (kind, id) =>
  useLocalQuery({
    key: ['work', kind, id],
    tables: ['work'],
    read: () => readWork(kind, id),
    enabled: Boolean(id),
  }).data;

/** The `balance`, and the `items` that wait for credit, each with `isAffordable`. */
export function useWaitingWork() {
  const { data } = useLocalQuery({
    key: ['waitingWork'],
    tables: ['work', 'jobs'],
    read: readWaitingWork,
  });
  const balance = useBalance({
    refetchInterval: data?.length > 0 && BALANCE_CHECK_MS,
  });
  return {
    balance,
    items: data?.map(item => ({
      ...item,
      isAffordable: balance >= item.needed,
    })),
  };
}
