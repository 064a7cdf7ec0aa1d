import {
  postErasure,
  postPassword,
  postReset,
  requestToken,
  revokeToken,
} from '../../api/account';
import { cancelRequests } from '../../api/http';
import { translate } from '../../i18n';
import { toast } from '../../stores/dialogs';
import { erasePreferences, loadPreferences } from '../../stores/preferences';
import { useSession } from '../../stores/session';
import { emptyTables } from '../database/tables';
import { removeFile } from '../device/files';
import { defaultServerUrl } from '../device/network';
import { readSetting, writeSetting } from '../device/settings';
import { forgetSharedFile } from '../device/share';
import { TokenStore } from '../device/tokenStore';
import { queryClient } from '../queryClient';
import { holdRecording } from '../record';
import { inBackground, wakeWork } from '../runner';
import { pickUpDraft } from '../voice/draft';
import {
  enterWorkspace,
  GUEST,
  leaveWorkspace,
  openWorkspace,
  workspace,
} from '../workspace';
import { adoptGuestWork, offerGuestWork } from './guestWork';

/** Opens the data of `user`, or the guest's, and carries on with its work. */
async function enter(user, token, whileClosed) {
  const id = user?.id ?? GUEST;
  if (workspace()?.id === id) {
    useSession.setState({ user, token });
  } else {
    cancelRequests();
    useSession.setState({ workspaceId: null, user: null, token: null });
    await leaveWorkspace();
    await whileClosed?.();
    const next = await openWorkspace(id);
    await adoptGuestWork(next);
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

async function beginSession({ token, user }) {
  const isAdopting = await offerGuestWork(user);
  // In this order, a kill never leaves one person's data with another's token.
  await TokenStore.clear();
  await writeSetting('user', user);
  await TokenStore.write(token);
  if (!isAdopting) {
    return enter(user, token);
  }
  await pickUpDraft();
  await holdRecording(() => enter(user, token));
}

// What is refused with `code` may have been done already, its reply lost. `otherwise` finds out.
const unlessDone = (request, code, otherwise) =>
  request.catch(error =>
    error.code === code
      ? otherwise().catch(() => Promise.reject(error))
      : Promise.reject(error),
  );

export async function signIn({ email, password, isNew }) {
  const credentials = { email: email.trim(), password };
  await beginSession(
    await unlessDone(requestToken(credentials, isNew), 'email_taken', () =>
      requestToken(credentials),
    ),
  );
}

export async function signInWithCode({ email: typed, code, newPassword }) {
  const email = typed.trim();
  await beginSession(
    await unlessDone(
      postReset({ email, code, newPassword }),
      'wrong_code',
      () => requestToken({ email, password: newPassword }),
    ),
  );
}

export const changePassword = ({ password, newPassword }) =>
  unlessDone(postPassword({ password, newPassword }), 'wrong_password', () =>
    postPassword({ password: newPassword, newPassword }),
  );

async function forgetSession() {
  await TokenStore.clear();
  await writeSetting('user', null);
}

export async function signOut() {
  // Signing out works offline: the device forgets the token either way.
  await Promise.allSettled([revokeToken()]);
  await forgetSession();
  await enter(null, null);
}

let forgetting = null;

// The token goes last: after a kill, the server's answer to it starts this again.
async function eraseData({ id }) {
  await enter(null, null, async () => {
    const account = await openWorkspace(id);
    await emptyTables(account.db).finally(account.close);
    await removeFile(account.folder);
    await forgetSharedFile();
    await erasePreferences(id);
    await forgetSession();
  });
  toast(translate('account:erase.done'));
}

/** For when the server says that the account is no more, whichever device erased it. */
export function forgetErasedAccount() {
  const { user } = useSession.getState();
  if (user) {
    forgetting ??= eraseData(user).finally(() => (forgetting = null));
  }
  return forgetting;
}

export async function eraseAccount({ password }) {
  await postErasure(password);
  await forgetErasedAccount();
}
