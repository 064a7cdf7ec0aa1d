import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash-2';
import Volume from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { SUMMARY_PRICE } from '../../../core/prices';
import {
  Button,
  Card,
  IconBadge,
  IconButton,
  Label,
  Pill,
  ProgressBar,
  Row,
  WorkNotice,
} from '../../components/common';
import { removeWithUndo } from '../../hooks/useLibrary';
import { useWork } from '../../hooks/useWork';
import { copyText } from '../../services/device/clipboard';
import { inBackground } from '../../services/runner';
import { toast } from '../../stores/dialogs';
import { FORMAT_ICONS } from './FormatPicker';
import { SummaryText } from './SummaryText';

function Unfinished({ summary: { id, progress } }) {
  const { t } = useTranslation('summary');
  const work = useWork('summary', id);
  if (work?.error) {
    return <WorkNotice kind="summary" id={id} />;
  }
  const stage = t(`stages.${progress?.stage ?? 'write'}`);
  return (
    <>
      {progress?.text ? <SummaryText text={progress.text} /> : null}
      <Label role="status">{stage}</Label>
      <ProgressBar share={progress?.share} label={stage} />
      <Label kind="small" color="muted">
        {t('mayLeave')}
      </Label>
    </>
  );
}

export function SummaryCard({ summary, job, isWriting, onRegenerate }) {
  const { t } = useTranslation('summary');
  const navigation = useNavigation();
  const { id, format, request, text, moments, quoted } = summary;
  const name = t(`formats.${format}`);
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
            {name}
          </Label>
        </Row>
        <Row>
          {quoted ? <Pill tone="info" title={t('quoted')} /> : null}
          <IconButton
            icon={Trash}
            label={t('deleteSummary')}
            onPress={() => removeWithUndo({ kind: 'summary', id, title: name })}
          />
        </Row>
      </Row>
      {request ? (
        <Label kind="small" color="muted">
          {t('asked', { request })}
        </Label>
      ) : null}
      {text ? (
        <>
          <SummaryText
            text={text}
            moments={moments}
            onMoment={startSec =>
              navigation.navigate('Transcript', { jobId: job.id, startSec })
            }
          />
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
              onPress={() =>
                navigation.navigate('ReadAloud', { text, title: job?.title })
              }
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
          {quoted ? null : (
            <Label kind="small" color="muted">
              {t('mayErr')}
            </Label>
          )}
        </>
      ) : (
        <Unfinished summary={summary} />
      )}
    </Card>
  );
}
