import { AppState } from 'react-native';
import { restoreLanguage } from '../i18n';
import { closeToasts } from '../stores/dialogs';
import { useSession } from '../stores/session';
import { restoreSession } from './account/session';
import { watchConnection } from './device/network';
import { KINDS } from './kinds';
import { leaveRecorder } from './record';
import { resumeWork } from './resume';
import { haltAllWork, inBackground, setKinds } from './runner';
import { clearIncoming } from './upload';
import { removeLeftovers } from './watch/videos';
import { setLeavingTasks } from './workspace';

export async function launch() {
  setKinds(KINDS);
  setLeavingTasks([leaveRecorder, haltAllWork, closeToasts]);
  await restoreLanguage();
  await restoreSession();
  inBackground(clearIncoming);
  inBackground(removeLeftovers);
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
