import { requestToken, revokeToken } from '../../api/account';
import { cancelRequests } from '../../api/http';
import { loadPreferences } from '../../stores/preferences';
import { useSession } from '../../stores/session';
import { defaultServerUrl } from '../device/network';
import { readSetting, writeSetting } from '../device/settings';
import { TokenStore } from '../device/tokenStore';
import { queryClient } from '../queryClient';
import { inBackground, wakeWork } from '../runner';
import {
  enterWorkspace,
  GUEST,
  leaveWorkspace,
  openWorkspace,
  workspace,
} from '../workspace';
import { adoptGuestWork } from './guestWork';

/** Opens the data of `user`, or the guest's, and carries on with its work. */
async function enter(user, token) {
  const id = user?.id ?? GUEST;
  if (workspace()?.id === id) {
    useSession.setState({ user, token });
  } else {
    cancelRequests();
    useSession.setState({ workspaceId: null, user: null, token: null });
    await leaveWorkspace();
    const next = await openWorkspace(id);
    if (user) {
      await adoptGuestWork(next);
    }
    await loadPreferences(id);
    await enterWorkspace(next);
    queryClient.clear();
    useSession.setState({ workspaceId: id, user, token });
  }
  inBackground(wakeWork);
}

export async function restoreSession() {
  const user = await readSetting('user');
  const serverUrl = (await readSetting('serverUrl')) ?? defaultServerUrl;
  useSession.setState({ serverUrl });
  await enter(user, user && (await TokenStore.read()));
}

export async function signIn({ email, password, isNew }) {
  const { token, user } = await requestToken(
    { email: email.trim(), password },
    isNew,
  );
  // In this order, a kill never leaves one person's data with another's token.
  await TokenStore.clear();
  await writeSetting('user', user);
  await TokenStore.write(token);
  await enter(user, token);
}

export async function signOut() {
  // Signing out works offline: the device forgets the token either way.
  await Promise.allSettled([revokeToken()]);
  await TokenStore.clear();
  await writeSetting('user', null);
  await enter(null, null);
}
