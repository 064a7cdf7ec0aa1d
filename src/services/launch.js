import { AppState } from 'react-native';
import { restoreLanguage } from '../i18n';
import { useSession } from '../stores/session';
import { restoreSession } from './account/session';
import { watchConnection } from './device/network';
import { KINDS } from './kinds';
import { resumeWork } from './resume';
import { haltAllWork, setKinds } from './runner';
import { beforeWorkspaceChange } from './workspace';

export async function launch() {
  setKinds(KINDS);
  beforeWorkspaceChange(haltAllWork);
  await restoreLanguage();
  await restoreSession();
  const resume = () => useSession.getState().workspaceId && resumeWork();
  watchConnection(online => {
    const returned = online && !useSession.getState().online;
    useSession.setState({ online });
    if (returned) {
      resume();
    }
  });
  AppState.addEventListener('change', state => state === 'active' && resume());
}
