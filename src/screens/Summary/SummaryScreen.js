import ListChecks from 'lucide-react-native/icons/list-checks';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_SUMMARY_REQUEST_CHARACTERS } from '../../../core/limits';
import { SUMMARY_PRICE } from '../../../core/prices';
import { countCharacters } from '../../../core/speechText';
import { SUMMARY_FORMATS } from '../../../core/summaries';
import {
  Button,
  Card,
  Chip,
  Columns,
  EmptyCard,
  ErrorNotice,
  Field,
  ItemRow,
  Label,
  Notice,
  Page,
  Row,
} from '../../components/common';
import { useJob } from '../../hooks/useJob';
import { usePreference } from '../../hooks/usePreference';
import { useSummaries } from '../../hooks/useSummaries';
import { formatMoment } from '../../utils/format';
import { SummaryCard } from './SummaryCard';

function SummaryForm({ job, isWriting, start }) {
  const { t } = useTranslation('summary');
  const [format, setFormat] = usePreference(
    'summaryFormat',
    SUMMARY_FORMATS[0],
  );
  const [request, setRequest] = useState('');
  const length = {
    used: countCharacters(request),
    most: MAX_SUMMARY_REQUEST_CHARACTERS,
  };
  const tooLong = length.used > length.most;
  return (
    <Card>
      <Label kind="heading" numberOfLines={2}>
        {job?.title}
      </Label>
      <Row wrap role="radiogroup" aria-label={t('format')}>
        {SUMMARY_FORMATS.map(value => (
          <Chip
            key={value}
            title={t(`formats.${value}`)}
            selected={value === format}
            onPress={() => setFormat(value)}
          />
        ))}
      </Row>
      <Field
        label={t('request')}
        placeholder={t('requestExample')}
        value={request}
        onChangeText={setRequest}
        hint={`${length.used} / ${length.most}`}
        error={tooLong ? t('requestTooLong', length) : undefined}
      />
      {job && job.status !== 'done' && (
        <Notice tone="waiting" message={t('unfinished')} />
      )}
      <ErrorNotice error={start.error} />
      <Button
        title={t('summarise', {
          price: t('credits', { count: SUMMARY_PRICE }),
        })}
        busy={isWriting}
        disabled={tooLong}
        onPress={() => start.run({ format, request: request.normalize('NFC') })}
      />
    </Card>
  );
}

export function SummaryScreen({ route: { params } }) {
  const { t, i18n } = useTranslation('summary');
  const job = useJob(params.jobId);
  const { open, others, isWriting, show, start } = useSummaries(
    params.jobId,
    params.summaryId,
  );
  const form = (
    <SummaryForm key="form" job={job} isWriting={isWriting} start={start} />
  );
  const results = (
    <Fragment key="results">
      {open ? (
        <SummaryCard
          summary={open}
          title={job?.title}
          isWriting={isWriting}
          onRegenerate={() =>
            start.run({ format: open.format, request: open.request })
          }
        />
      ) : (
        <EmptyCard message={t('none')} />
      )}
      {others.map(({ id, format, request, text, createdAt }) => (
        <ItemRow
          key={id}
          icon={ListChecks}
          tone={text ? 'success' : 'waiting'}
          title={t(`formats.${format}`)}
          excerpt={request}
          detail={
            text ? formatMoment(createdAt, i18n.language) : t('notFinished')
          }
          onPress={() => show(id)}
        />
      ))}
    </Fragment>
  );
  // Opened from Library, the summary itself comes first.
  const columns = params.summaryId ? [results, form] : [form, results];
  return (
    <Page wide title={t('title')}>
      {job === null ? (
        <EmptyCard message={t('jobGone')} />
      ) : (
        <Columns>{columns}</Columns>
      )}
    </Page>
  );
}
