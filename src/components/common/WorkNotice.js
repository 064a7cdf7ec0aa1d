import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useCountdown } from '../../hooks/useCountdown';
import { useWaitingWork, useWork } from '../../hooks/useWork';
import { describeError } from '../../i18n';
import { isUnanswered } from '../../../core/failures';
import { resumeWork } from '../../services/runner';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { Notice } from './Notice';

/** What holds a piece of work up, and the way on. `children` are more ways out of a failure. */
export function WorkNotice({ kind, id, children }) {
  const { t } = useTranslation('work');
  const work = useWork(kind, id);
  const seconds = useCountdown(work?.state === 'retrying' && work.retryAt);
  const resume = useAction(() => resumeWork({ kind, id }));
  if (!work?.error) {
    return null;
  }
  const { state, error } = work;
  if (state === 'needsCredit') {
    return <OutOfCredit kind={kind} id={id} resume={resume} />;
  }
  if (state === 'blocked') {
    return <ErrorNotice error={error} />;
  }
  if (state === 'failed') {
    return (
      <ErrorNotice error={resume.error ?? error} onRetry={resume.run}>
        {children}
      </ErrorNotice>
    );
  }
  return (
    <Notice
      tone="waiting"
      title={seconds > 0 ? t('retryingIn', { seconds }) : t('reconnecting')}
      message={isUnanswered(error) ? t('unanswered') : describeError(error)}
    />
  );
}

function OutOfCredit({ kind, id, resume }) {
  const { t } = useTranslation('work');
  const navigation = useNavigation();
  const item = useWaitingWork().items?.find(
    other => other.kind === kind && other.id === id,
  );
  if (!item) {
    return null;
  }
  const price = t('credits', { count: item.credits });
  return item.isAffordable && !item.isLive ? (
    <Notice tone="success" message={t('creditArrived', { price })}>
      <Button
        title={t('resume')}
        busy={resume.busy}
        onPress={() => resume.run()}
      />
    </Notice>
  ) : (
    <Notice
      tone="waiting"
      message={t(item.isLive ? 'outOfCreditLive' : 'outOfCredit', { price })}
    >
      <Button title={t('topUp')} onPress={() => navigation.navigate('TopUp')} />
    </Notice>
  );
}
