import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SEGMENT_SEC } from '../../../core/segmentGrid';
import {
  Button,
  ErrorNotice,
  Label,
  Notice,
  ProgressBar,
  Row,
  WorkNotice,
} from '../../components/common';
import { useAction } from '../../hooks/useAction';
import { useCountdown } from '../../hooks/useCountdown';
import { useJobState } from '../../hooks/useJobState';
import { useRecovery } from '../../hooks/useRecording';
import { useWork } from '../../hooks/useWork';
import { retryJob, stopJob } from '../../services/jobs';
import { stopRecordingOf } from '../../services/record';
import { isRecording, useRecorder } from '../../stores/recorder';
import { themedStyles } from '../../theme';
import { UploadSheet } from '../Home/UploadSheet';

/** Progress while a job runs, and the way forward when it waits. */
export function JobProgress({ job }) {
  const recovery = useRecovery({ jobId: job.id });
  if (job.state === 'done') {
    return null;
  }
  if (recovery.recording) {
    return <CutOff {...recovery} />;
  }
  const isRunning = job.state === 'running';
  const isRefused = job.command?.state === 'failed';
  return (
    <>
      {isRefused && <WorkNotice kind="linkCommand" id={job.id} />}
      {isRunning && <Running job={job} />}
      {!isRunning && !isRefused && <Waiting job={job} />}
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

const isFromElsewhere = job => job.source !== 'link' && Boolean(job.accepted);

function Waiting({ job }) {
  const { t } = useTranslation('work');
  const resume = useAction(() => retryJob(job.id));
  const extraction = useWork('extraction', job.id);
  const carryOn = title => (
    <Button title={title} busy={resume.busy} onPress={() => resume.run()} />
  );
  const otherWay = job.source === 'link' && <UploadInstead />;
  if (extraction?.state === 'failed') {
    return <WorkNotice kind="extraction" id={job.id} />;
  }
  if (job.state === 'needsCredit' || job.work?.state === 'failed') {
    return (
      <WorkNotice kind="job" id={job.id}>
        {otherWay}
      </WorkNotice>
    );
  }
  if (resume.error || job.error) {
    return (
      <ErrorNotice error={resume.error ?? job.error} onRetry={resume.run}>
        {otherWay}
      </ErrorNotice>
    );
  }
  if (isFromElsewhere(job) && job.counts.failed === 0) {
    return <Notice message={t('restElsewhere')} />;
  }
  return job.state === 'stopped' ? (
    <Notice tone="neutral" message={t('stopped')}>
      {carryOn(t('resume'))}
    </Notice>
  ) : (
    <Notice
      tone="danger"
      message={t('someFailed', { count: job.counts.failed })}
    >
      {carryOn(t('retryAll'))}
    </Notice>
  );
}

function UploadInstead() {
  const { t } = useTranslation('work');
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        kind="outline"
        title={t('uploadInstead')}
        onPress={() => setOpen(true)}
      />
      <UploadSheet visible={isOpen} onClose={() => setOpen(false)} />
    </>
  );
}

const minutesOf = segments => (segments * SEGMENT_SEC) / 60;

function Running({ job }) {
  const { t } = useTranslation('work');
  const styles = useStyles();
  const { blocker, trouble, retryAt, secondsLeft } = useJobState(job);
  const seconds = useCountdown(retryAt);
  const isLive = useRecorder(isRecording(job.id));
  const stop = useAction(() => (isLive ? stopRecordingOf : stopJob)(job.id));
  const order = job.command?.state !== 'failed' && job.command?.input;
  const isStopping = order ? order.stop : job.stopped;
  const isChecking = job.source === 'link' && !job.accepted;
  const total = job.segmentCount;
  const done = minutesOf(job.counts.done);
  const headline =
    (isStopping && t('stopping')) ||
    (order && t('resuming')) ||
    (isChecking && t('checkingLink')) ||
    (total
      ? t('progress', { done, total: Math.ceil(minutesOf(total)) })
      : t('progressOpen', { done }));
  const detail =
    (seconds > 0 && t('retryingIn', { seconds })) ||
    (trouble && t(trouble.state === 'lost' ? 'unanswered' : 'reconnecting')) ||
    (secondsLeft !== null &&
      t('minutesLeft', { count: Math.max(1, Math.round(secondsLeft / 60)) })) ||
    t('mayLeave');
  return (
    <>
      <ErrorNotice error={blocker ?? stop.error} />
      <Row>
        <View style={styles.progress}>
          <Label kind="strong">{headline}</Label>
          <ProgressBar
            label={headline}
            share={total ? job.counts.done / total : 0}
          />
          {!blocker && (
            <Label kind="small" color="muted">
              {detail}
            </Label>
          )}
        </View>
        {!isStopping && !isChecking && !isFromElsewhere(job) && (
          <Button
            kind="quiet"
            title={t('stop')}
            busy={stop.busy}
            onPress={() => stop.run()}
          />
        )}
      </Row>
    </>
  );
}

const useStyles = themedStyles(({ space }) => ({
  progress: { flex: 1, gap: space.xs, marginRight: space.sm },
}));
