import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { readHealth } from '../services/account/server';
import { useSession } from '../stores/session';

const WHILE_STARTING_MS = 3000;

export function useHealth() {
  const serverUrl = useSession(session => session.serverUrl);
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: ['health', serverUrl],
    queryFn: readHealth,
    enabled: Boolean(serverUrl) && isFocused,
    refetchInterval: ({ state }) => !state.data?.ready && WHILE_STARTING_MS,
  });
}
