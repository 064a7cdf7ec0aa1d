import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../components/common';
import { useAction } from '../../hooks/useAction';
import { useJob } from '../../hooks/useJob';
import { describeError } from '../../i18n';
import { retryJob } from '../../services/jobs';
import { formatClock } from '../../utils/format';
import { SEGMENT_SEC } from '../../../core/segmentGrid';

export function FailedSegment({ segment: { jobId, index, endSec, error } }) {
  const { t } = useTranslation('work');
  const retry = useAction(() => retryJob(jobId, [index]));
  const job = useJob(jobId);
  // These wait for Resume, which retries this part too.
  const isHeld =
    job?.state === 'needsCredit' || (job?.stopped && job.source !== 'link');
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
      {!isHeld && (
        <Button
          kind="outline"
          title={t('retry')}
          busy={retry.busy || job?.command?.state === 'running'}
          onPress={() => retry.run()}
        />
      )}
    </Notice>
  );
}
