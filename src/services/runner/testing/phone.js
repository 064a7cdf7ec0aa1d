// The app's services as launch starts them, on a clock that can jump.
import NetInfo from '@react-native-community/netinfo';
import { QueryObserver } from '@tanstack/react-query';
import { cancelRequests } from '../../../api/http';
import { closeToasts } from '../../../stores/dialogs';
import { IDLE_RECORDER, useRecorder } from '../../../stores/recorder';
import { useSession } from '../../../stores/session';
import { fireDueTimers } from '../../../utils/clock';
import { readBalance } from '../../account/credits';
import { signIn } from '../../account/session';
import { launch } from '../../launch';
import { queryClient } from '../../queryClient';
import { setWorkspace, workspace } from '../../workspace';
import { haltAllWork } from '..';
import { network } from './network';

const PASSWORD = 'correct horse';
const realNow = Date.now;
let skippedMs = 0;
let stopShowingBalance;

Date.now = () => realNow() + skippedMs;

export const breathe = ms => new Promise(resolve => setTimeout(resolve, ms));

// As Home does.
function showBalance() {
  stopShowingBalance?.();
  stopShowingBalance = new QueryObserver(queryClient, {
    queryKey: ['credits', 'balance'],
    queryFn: readBalance,
    // A clean-up timer would keep Jest running.
    gcTime: Infinity,
  }).subscribe(() => {});
}

export const phone = {
  /** No timer fires by itself meanwhile, as on a locked Android phone. */
  skip(seconds) {
    skippedMs += seconds * 1000;
    fireDueTimers();
  },

  setOnline(isConnected) {
    network.cutStreams();
    NetInfo.addEventListener.mock.lastCall[0]({ isConnected });
  },

  async signIn(email, isNew = false) {
    await signIn({ email, password: PASSWORD, isNew });
    showBalance();
  },

  /** The database goes first, so that nothing can tidy up. */
  async kill() {
    stopShowingBalance?.();
    cancelRequests();
    await Promise.all([workspace().close(), haltAllWork()]);
    await network.drained();
    setWorkspace(null);
    closeToasts();
    useRecorder.setState(IDLE_RECORDER);
    useSession.setState({ workspaceId: null, user: null, token: null });
  },

  async launch() {
    await launch();
    showBalance();
  },
};
