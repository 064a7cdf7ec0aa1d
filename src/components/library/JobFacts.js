import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { jobPrice } from '../../../core/prices';
import { formatClock } from '../../utils/format';
import { Label } from '../common';
import { JobPill } from './JobPill';

/** A job's length and state, with its price while it runs and what it has cost otherwise. */
export function JobFacts({ job }) {
  const { t } = useTranslation('work');
  const { durationSec, state, charged } = job;
  const credits = count => t('credits', { count });
  const price = credits(jobPrice(durationSec));
  const cost =
    (state === 'running' && price) ||
    (state === 'done' && (charged === null ? price : credits(charged))) ||
    t('chargedOf', { charged: charged ?? 0, price });
  return (
    <>
      {durationSec > 0 && (
        <Label color="muted">{`${formatClock(durationSec)} · ${cost}`}</Label>
      )}
      <JobPill job={job} />
      {job.source === 'sample' && (
        <Label kind="small" color="muted" style={styles.credit}>
          {t('home:sample.credit')}
        </Label>
      )}
    </>
  );
}

const styles = StyleSheet.create({ credit: { width: '100%' } });
