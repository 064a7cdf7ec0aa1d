import { useTranslation } from 'react-i18next';
import { isRecording, useRecorder } from '../../stores/recorder';
import { Pill } from '../common';

const TONES = {
  recording: 'danger',
  running: 'info',
  needsCredit: 'waiting',
  stopped: 'neutral',
  partial: 'waiting',
  done: 'success',
  failed: 'danger',
};

export function JobPill({ job }) {
  const { t } = useTranslation('library');
  const isLive = useRecorder(isRecording(job.id));
  const state = isLive ? 'recording' : job.state;
  return <Pill title={t(`states.${state}`)} tone={TONES[state]} />;
}
