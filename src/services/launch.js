import { AppState } from 'react-native';
import { restoreLanguage } from '../i18n';
import { useSession } from '../stores/session';
import { restoreSession } from './account/session';
import { watchConnection } from './device/network';
import { resumeWork } from './resume';

export async function launch() {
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
