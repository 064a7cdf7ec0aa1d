import { Failure, isOffline } from '../../../core/failures';
import { fetchHealth, fetchSignUpTerms } from '../../api/account';
import { useSession } from '../../stores/session';
import { allowsPlainHttp } from '../device/network';
import { writeSetting } from '../device/settings';
import { TokenStore } from '../device/tokenStore';
import { queryClient } from '../queryClient';

const ADDRESS =
  /^(?:(https?):\/\/)?((?:[\w.-]+|\[[\da-f:]+\])(?::\d+)?)((?:\/[\w.~-]+)*)\/*$/i;

export const readHealth = () => fetchHealth();

export const readSignUpTerms = () => fetchSignUpTerms();

/** An address as typed or pasted, tidied. Without a scheme it is HTTPS. */
export function parseServerUrl(text) {
  const parts = ADDRESS.exec(text.normalize('NFKC').replace(/。/g, '.').trim());
  if (!parts) {
    throw new Failure('bad_server_url');
  }
  const [, scheme = 'https', host, folder] = parts;
  if (scheme.toLowerCase() === 'http' && !allowsPlainHttp) {
    throw new Failure('https_needed');
  }
  return `${scheme}://${host}`.toLowerCase() + folder;
}

async function assertIsServer(serverUrl) {
  const health = await fetchHealth(serverUrl).catch(error => {
    if (isOffline(error)) {
      throw error;
    }
  });
  if (!health?.engines) {
    throw new Failure('not_a_server');
  }
}

/** A token is never sent to a server that did not issue it. */
export async function changeServer(text) {
  const serverUrl = parseServerUrl(text);
  if (serverUrl !== useSession.getState().serverUrl) {
    await assertIsServer(serverUrl);
    await TokenStore.clear();
    await writeSetting('serverUrl', serverUrl);
    useSession.setState({ serverUrl, token: null });
    queryClient.invalidateQueries();
  }
}
