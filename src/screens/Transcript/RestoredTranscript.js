import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Label, Page, Working, WorkNotice } from '../../components/common';
import { useJob } from '../../hooks/useJob';
import { useWork } from '../../hooks/useWork';
import { askForNews, restoreJob } from '../../services/backup';
import { inBackground } from '../../services/runner';
import { TranscriptScreen } from './TranscriptScreen';

/** Another device's transcript is shown only with its corrections, so that none is typed over. */
export function RestoredTranscript(props) {
  const { jobId } = props.route.params;
  const job = useJob(jobId);
  useEffect(askForNews, [jobId]);
  return job?.isListedOnly ? (
    <Fetching key={jobId} job={job} />
  ) : (
    <TranscriptScreen {...props} />
  );
}

function Fetching({ job: { id, title } }) {
  const { t } = useTranslation('library');
  const work = useWork('restore', id);
  useEffect(() => {
    inBackground(() => restoreJob(id));
  }, [id]);
  return (
    <Page title={t('transcript:title')}>
      <Label kind="hero" role="heading">
        {title}
      </Label>
      {work?.error ? (
        <WorkNotice kind="restore" id={id} />
      ) : (
        <Working message={t('fetching')} />
      )}
    </Page>
  );
}
