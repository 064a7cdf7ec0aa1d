import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  ErrorNotice,
  Label,
  Notice,
  ProgressBar,
  Row,
} from '../../components/common';
import { useAction } from '../../hooks/useAction';
import { useCountdown } from '../../hooks/useCountdown';
import { useBalance } from '../../hooks/useCredits';
import { useJobState } from '../../hooks/useJobState';
import { useRecovery } from '../../hooks/useRecording';
import { retryJob, stopJob } from '../../services/jobs';
import { themedStyles } from '../../theme';
import { UploadSheet } from '../Home/UploadSheet';

/** Progress while a job runs, and the way forward when it waits. */
export function JobProgress({ job }) {
  const { t } = useTranslation('transcript');
  const state = useJobState(job);
  const resume = useAction(() => retryJob(job.id));
  const stop = useAction(() => stopJob(job.id));
  const [uploading, setUploading] = useState(false);
  const recovery = useRecovery({ jobId: job.id });
  if (job.status === 'done') {
    return null;
  }
  if (recovery.recording) {
    return <CutOff {...recovery} />;
  }
  const carryOn = (title, kind) => (
    <Button
      title={title}
      kind={kind}
      busy={resume.busy}
      onPress={() => resume.run()}
    />
  );
  const waiting = () => {
    if (job.needsCredit) {
      return <OutOfCredit carryOn={carryOn} />;
    }
    if (job.error) {
      return (
        <ErrorNotice error={job.error}>
          <>
            {carryOn(t('retry'), 'outline')}
            {job.source === 'link' && (
              <Button
                kind="outline"
                title={t('uploadInstead')}
                onPress={() => setUploading(true)}
              />
            )}
          </>
        </ErrorNotice>
      );
    }
    return job.counts.failed > 0 && !job.stopped ? (
      <Notice
        tone="danger"
        message={t('someFailed', { count: job.counts.failed })}
      >
        {carryOn(t('retryAll'))}
      </Notice>
    ) : (
      <Notice tone="neutral" message={t('stopped')}>
        {carryOn(t('resume'))}
      </Notice>
    );
  };
  return (
    <>
      <ErrorNotice error={state.blocker ?? resume.error ?? stop.error} />
      {state.running && <Running job={job} state={state} stop={stop} />}
      {!state.running && !state.blocker && waiting()}
      <UploadSheet visible={uploading} onClose={() => setUploading(false)} />
    </>
  );
}

function CutOff({ recording, recover, busy, error }) {
  const { t } = useTranslation('record', { keyPrefix: 'recovery' });
  return (
    <>
      <Notice tone="waiting" message={t('message', { title: recording.title })}>
        <Button title={t('recover')} busy={busy} onPress={recover} />
      </Notice>
      <ErrorNotice error={error} />
    </>
  );
}

function OutOfCredit({ carryOn }) {
  const { t } = useTranslation('transcript');
  const navigation = useNavigation();
  return useBalance() > 0 ? (
    <Notice tone="success" message={t('creditArrived')}>
      {carryOn(t('resume'))}
    </Notice>
  ) : (
    <Notice tone="waiting" message={t('outOfCredit')}>
      <Button title={t('topUp')} onPress={() => navigation.navigate('TopUp')} />
    </Notice>
  );
}

function Running({ job, state, stop }) {
  const { t } = useTranslation('transcript');
  const styles = useStyles();
  const seconds = useCountdown(state.retryAt);
  const { done } = job.counts;
  const total = job.segmentCount;
  const headline =
    (job.stopped && t('stopping')) ||
    (job.source === 'link' && !job.accepted && t('checkingLink')) ||
    (total
      ? t('progress', { done, total })
      : t('progressOpen', { count: done }));
  const detail =
    (seconds > 0 && t('retryingIn', { seconds })) ||
    (state.lostContact && t('reconnecting')) ||
    (state.secondsLeft !== null &&
      t('minutesLeft', {
        count: Math.max(1, Math.round(state.secondsLeft / 60)),
      })) ||
    t('mayLeave');
  return (
    <Row>
      <View style={styles.progress}>
        <Label kind="strong">{headline}</Label>
        <ProgressBar label={headline} share={total ? done / total : 0} />
        <Label kind="small" color="muted">
          {detail}
        </Label>
      </View>
      {state.canStop && (
        <Button
          kind="quiet"
          title={t('stop')}
          busy={stop.busy}
          onPress={() => stop.run()}
        />
      )}
    </Row>
  );
}

const useStyles = themedStyles(({ space }) => ({
  progress: { flex: 1, gap: space.xs, marginRight: space.sm },
}));
