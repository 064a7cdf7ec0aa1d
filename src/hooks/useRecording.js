import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { translate } from '../i18n';
import {
  askForMicrophone,
  checkMicrophone,
  openMicrophoneSettings,
} from '../services/device/microphoneAccess';
import { deleteJob } from '../services/jobs';
import { queryClient } from '../services/queryClient';
import {
  pauseRecording,
  readUnstoppedRecordings,
  recoverRecording,
  resumeRecording,
  startRecording,
  stopRecording,
} from '../services/record';
import { toast } from '../stores/dialogs';
import { useAction } from './useAction';
import { useLocalQuery } from './useLocalQuery';

const ACCESS = ['microphone'];

/** `access` is granted, denied or unasked. A browser has no `openSettings`. */
export function useMicrophoneAccess() {
  const { data: access, refetch } = useQuery({
    queryKey: ACCESS,
    queryFn: checkMicrophone,
  });
  // The person may be back from Settings.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', async state => {
      if (state === 'active' && (await checkMicrophone()) === 'granted') {
        refetch();
      }
    });
    return () => subscription.remove();
  }, [refetch]);
  return { access, openSettings: openMicrophoneSettings };
}

async function askAndStart() {
  const access =
    (await checkMicrophone()) === 'granted'
      ? 'granted'
      : await askForMicrophone();
  queryClient.setQueryData(ACCESS, access);
  if (access === 'granted') {
    await startRecording();
  }
}

const handOver = (jobId, onSaved) =>
  jobId ? onSaved(jobId) : toast(translate('record:nothingRecorded'));

/** The recorder's buttons. `onSaved(jobId)` follows a stop. */
export function useRecordingControls(onSaved) {
  const { run, error } = useAction(action => action());
  return {
    error,
    start: () => run(askAndStart),
    pause: () => run(pauseRecording),
    resume: () => run(resumeRecording),
    stop: () =>
      run(async () => {
        handOver(await stopRecording(), onSaved);
      }),
  };
}

/** A `recording` that was never stopped (`jobId`, or else the oldest), and what can be done with it. */
export function useRecovery({ jobId, onSaved = () => {} }) {
  const { data } = useLocalQuery({
    key: ['unstoppedRecordings'],
    tables: ['jobs', 'work'],
    read: readUnstoppedRecordings,
  });
  const recording = data?.find(({ id }) => !jobId || id === jobId);
  const { run, error, busy } = useAction(action => action(recording.id));
  return {
    recording,
    error,
    busy,
    recover: () =>
      run(async id => {
        handOver((await recoverRecording(id)) && id, onSaved);
      }),
    discard: () => run(deleteJob),
  };
}
