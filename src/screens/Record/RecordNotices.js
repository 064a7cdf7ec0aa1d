import { useTranslation } from 'react-i18next';
import { Button, Notice, WorkNotice } from '../../components/common';
import { useJob } from '../../hooks/useJob';
import { useMicrophoneAccess } from '../../hooks/useRecording';
import { useRecorder } from '../../stores/recorder';
import { useOnline, useSignedIn } from '../../stores/session';
import { FailedSegment } from '../Transcript/FailedSegment';

export function MicrophoneNotice() {
  const { t } = useTranslation('record', { keyPrefix: 'microphone' });
  const { access, openSettings } = useMicrophoneAccess();
  if (access === 'denied') {
    return (
      <Notice
        tone="danger"
        title={t('deniedTitle')}
        message={t(openSettings ? 'denied' : 'deniedInBrowser')}
      >
        {openSettings && (
          <Button title={t('settings')} onPress={() => openSettings()} />
        )}
      </Notice>
    );
  }
  return (
    access === 'unasked' && (
      <Notice title={t('unaskedTitle')} message={t('unasked')} />
    )
  );
}

export function InputNotice() {
  const { t } = useTranslation('record');
  const trouble = useRecorder(recorder => recorder.trouble);
  return (
    trouble !== null &&
    trouble !== 'paused' && (
      <Notice
        tone="waiting"
        title={trouble === 'silent' && t('state.silent')}
        message={t(`advice.${trouble}`)}
      />
    )
  );
}

/** Why segments are not turning into text. */
export function SendingNotice({ jobId }) {
  const { t } = useTranslation('record');
  const job = useJob(jobId);
  const online = useOnline();
  const signedIn = useSignedIn();
  if (!online || !signedIn) {
    return (
      <Notice message={t(online ? 'waiting.signedOut' : 'waiting.offline')} />
    );
  }
  if (job?.work?.error) {
    return <WorkNotice kind="job" id={jobId} />;
  }
  const failed = job?.troubled.find(({ status }) => status === 'failed');
  return failed ? <FailedSegment segment={failed} /> : null;
}
