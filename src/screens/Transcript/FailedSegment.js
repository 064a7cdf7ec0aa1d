import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../components/common';
import { useAction } from '../../hooks/useAction';
import { describeError } from '../../i18n';
import { retryJob } from '../../services/jobs';
import { formatClock } from '../../utils/format';
import { SEGMENT_SEC } from '../../../core/segmentGrid';

export function FailedSegment({ segment: { jobId, index, endSec, error } }) {
  const { t } = useTranslation('transcript');
  const retry = useAction(() => retryJob(jobId, [index]));
  const cause = retry.error ?? error;
  return (
    <Notice
      tone="danger"
      title={t('segmentFailed', {
        from: formatClock(index * SEGMENT_SEC),
        to: formatClock(endSec),
      })}
      message={cause && describeError(cause)}
    >
      <Button
        kind="outline"
        title={t('retry')}
        busy={retry.busy}
        onPress={() => retry.run()}
      />
    </Notice>
  );
}
