import { useTranslation } from 'react-i18next';
import { useRecorder } from '../../stores/recorder';
import { Pill } from '../common';

const TONES = {
  recording: 'danger',
  draft: 'waiting',
  queued: 'waiting',
  needsCredit: 'waiting',
  stopped: 'neutral',
  processing: 'info',
  partial: 'info',
  done: 'success',
  failed: 'danger',
};

export function JobPill({ job }) {
  const { t } = useTranslation('library');
  const isRecording = useRecorder(
    ({ jobId, phase }) => jobId === job.id && phase === 'recording',
  );
  const pause = ['needsCredit', 'stopped'].find(flag => job[flag]);
  const state =
    (isRecording && 'recording') ||
    (job.status !== 'done' && pause) ||
    job.status;
  return <Pill title={t(`states.${state}`)} tone={TONES[state]} />;
}
