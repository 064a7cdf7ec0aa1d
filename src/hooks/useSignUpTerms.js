import { useQuery } from '@tanstack/react-query';
import { readSignUpTerms } from '../services/account/server';
import { useSession } from '../stores/session';

const UNTIL_KNOWN = { open: true, credits: 0 };

/** Whether the server takes new accounts, and the `credits` that one starts with. */
export function useSignUpTerms() {
  const serverUrl = useSession(session => session.serverUrl);
  const { data } = useQuery({
    queryKey: ['signUpTerms', serverUrl],
    queryFn: readSignUpTerms,
    enabled: Boolean(serverUrl),
  });
  return data ?? UNTIL_KNOWN;
}
