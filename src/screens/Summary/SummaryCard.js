import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Volume from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { SUMMARY_PRICE } from '../../../core/prices';
import {
  Button,
  Card,
  ErrorNotice,
  IconBadge,
  Label,
  Pill,
  ProgressBar,
  Row,
} from '../../components/common';
import { copyText } from '../../services/device/clipboard';
import { inBackground } from '../../services/resume';
import { deleteSummary, sendSummary } from '../../services/summaries';
import { toast } from '../../stores/dialogs';
import { FORMAT_ICONS } from './FormatPicker';
import { SummaryText } from './SummaryText';

function Unfinished({ summary: { id, error, progress } }) {
  const { t } = useTranslation('summary');
  if (error) {
    return (
      <ErrorNotice error={error} onRetry={() => sendSummary(id)}>
        <Button
          kind="quiet"
          title={t('discard')}
          onPress={() => inBackground(() => deleteSummary(id))}
        />
      </ErrorNotice>
    );
  }
  const stage = t(`stages.${progress?.stage ?? 'write'}`);
  return (
    <>
      <Label role="status">{stage}</Label>
      <ProgressBar share={progress?.share} label={stage} />
      <Label kind="small" color="muted">
        {t('mayLeave')}
      </Label>
    </>
  );
}

export function SummaryCard({ summary, title, isWriting, onRegenerate }) {
  const { t } = useTranslation('summary');
  const navigation = useNavigation();
  const { format, request, text, quoted } = summary;
  const copy = async () => {
    await copyText(text);
    toast(t('copied'));
  };
  return (
    <Card>
      <Row spread wrap>
        <Row>
          <IconBadge icon={FORMAT_ICONS[format]} tone="success" size={36} />
          <Label kind="heading" role="heading">
            {t(`formats.${format}`)}
          </Label>
        </Row>
        {quoted ? <Pill tone="info" title={t('quoted')} /> : null}
      </Row>
      {request ? (
        <Label kind="small" color="muted">
          {t('asked', { request })}
        </Label>
      ) : null}
      {text ? (
        <>
          <SummaryText text={text} />
          <Row wrap>
            <Button
              kind="quiet"
              icon={Copy}
              title={t('copy')}
              onPress={() => inBackground(copy)}
            />
            <Button
              kind="quiet"
              icon={Volume}
              title={t('readAloud')}
              onPress={() => navigation.navigate('ReadAloud', { text, title })}
            />
            <Button
              kind="quiet"
              icon={RefreshCw}
              title={t('regenerate', {
                price: t('credits', { count: SUMMARY_PRICE }),
              })}
              disabled={isWriting}
              onPress={onRegenerate}
            />
          </Row>
          {quoted ? (
            <Label kind="small" color="muted">
              {t('quotedDetail')}
            </Label>
          ) : null}
        </>
      ) : (
        <Unfinished summary={summary} />
      )}
    </Card>
  );
}
