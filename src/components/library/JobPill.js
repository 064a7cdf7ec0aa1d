import { useTranslation } from 'react-i18next';
import { Pill } from '../common';

const TONES = {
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
  const pause = ['needsCredit', 'stopped'].find(flag => job[flag]);
  const state = job.status !== 'done' && pause ? pause : job.status;
  return <Pill title={t(`states.${state}`)} tone={TONES[state]} />;
}
