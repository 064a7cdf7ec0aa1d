import { AppState } from 'react-native';
import { whenAccountIsErased } from '../api/http';
import { restoreLanguage } from '../i18n';
import { closeToasts } from '../stores/dialogs';
import { useSession } from '../stores/session';
import { forgetErasedAccount, restoreSession } from './account/session';
import { noticePreferences, noticeWrites } from './backup';
import { watchConnection } from './device/network';
import { KINDS } from './kinds';
import { leaveRecorder } from './record';
import { haltAllWork, inBackground, setKinds, wakeWork } from './runner';
import { clearIncoming } from './upload';
import { putDownDraft } from './voice/draft';
import { removeLeftovers } from './watch/videos';
import { setWorkspaceTasks } from './workspace';

export async function launch() {
  setKinds(KINDS);
  setWorkspaceTasks({
    entering: [putDownDraft],
    leaving: [leaveRecorder, haltAllWork, closeToasts],
    written: [noticeWrites],
  });
  noticePreferences();
  whenAccountIsErased(() => inBackground(forgetErasedAccount));
  await restoreLanguage();
  await restoreSession();
  inBackground(clearIncoming);
  inBackground(removeLeftovers);
  const resume = () =>
    useSession.getState().workspaceId && inBackground(wakeWork);
  watchConnection(online => {
    const returned = online && !useSession.getState().online;
    useSession.setState({ online });
    if (returned) {
      resume();
    }
  });
  AppState.addEventListener('change', state => state === 'active' && resume());
}
