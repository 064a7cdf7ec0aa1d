import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_SUMMARY_REQUEST_CHARACTERS } from '../../../core/limits';
import { SUMMARY_PRICE } from '../../../core/prices';
import { countCharacters } from '../../../core/speechText';
import {
  Button,
  Card,
  Columns,
  EmptyCard,
  ErrorNotice,
  Field,
  ItemRow,
  Label,
  Notice,
  Page,
} from '../../components/common';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useJob } from '../../hooks/useJob';
import { usePreference } from '../../hooks/usePreference';
import { useSummaries, useWillQuote } from '../../hooks/useSummaries';
import { formatMoment } from '../../utils/format';
import { FORMAT_ICONS, FormatPicker } from './FormatPicker';
import { SummaryCard } from './SummaryCard';

function SummaryForm({ job, isWriting, start }) {
  const { t } = useTranslation('summary');
  const [format, setFormat] = usePreference('summaryFormat');
  const [request, setRequest] = useState('');
  const length = {
    used: countCharacters(request),
    most: MAX_SUMMARY_REQUEST_CHARACTERS,
  };
  const willQuote = useWillQuote();
  const tooLong = length.used > length.most;
  return (
    <Card>
      <Label kind="heading" numberOfLines={2}>
        {job?.title}
      </Label>
      <FormatPicker format={format} onChange={setFormat} />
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
      {willQuote && <Notice tone="info" message={t('willQuote')} />}
      <ErrorNotice error={start.error} />
      <Button
        title={t('summarise', {
          price: t('credits', { count: SUMMARY_PRICE }),
        })}
        busy={isWriting}
        disabled={tooLong}
        onPress={() => start.run({ format, request })}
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
  const isTablet = useIsTablet();
  const result = open && (
    <SummaryCard
      summary={open}
      job={job}
      isWriting={isWriting}
      onRegenerate={() =>
        start.run({ format: open.format, request: open.request })
      }
    />
  );
  const choices = (
    <>
      <SummaryForm job={job} isWriting={isWriting} start={start} />
      {others.map(({ id, format, request, text, createdAt }) => (
        <ItemRow
          key={id}
          icon={FORMAT_ICONS[format]}
          tone={text ? 'success' : 'waiting'}
          title={t(`formats.${format}`)}
          excerpt={request}
          detail={
            text ? formatMoment(createdAt, i18n.language) : t('notFinished')
          }
          onPress={() => show(id)}
        />
      ))}
    </>
  );
  return (
    <Page
      wide
      title={t('title')}
      showing={open?.id}
      actions={
        open &&
        !isTablet && (
          <Button
            kind="quiet"
            icon={Plus}
            title={t('another')}
            onPress={() => show(null)}
          />
        )
      }
    >
      {job === null && <EmptyCard message={t('jobGone')} />}
      {job !== null &&
        (isTablet ? (
          <Columns shares={[2, 3]}>
            {choices}
            {result || <EmptyCard icon={ListChecks} message={t('none')} />}
          </Columns>
        ) : (
          // Below the form, a phone would show no sign of a new summary.
          <>
            {result}
            {choices}
          </>
        ))}
    </Page>
  );
}
