import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import {
  Button,
  ErrorNotice,
  Label,
  Notice,
  Row,
  Sheet,
} from '../../../components/common';
import { useAction } from '../../../hooks/useAction';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { usePreference } from '../../../hooks/usePreference';
import {
  copyTranscript,
  EXPORT_FORMATS,
  exportTranscript,
  previewOf,
  readMissing,
  ROW_WIDTHS,
  withDefaults,
} from '../../../services/transcript/exporting';
import { toast } from '../../../stores/dialogs';
import { themedStyles } from '../../../theme';
import { Segments } from '../Segments';
import { SmallButton } from '../SmallButton';
import { WordingSwitch } from '../ToolStrip';

const SWITCHES = {
  text: ['textNames', 'times', 'fillers'],
  captions: ['captionNames', 'punctuation', 'fillers'],
};

export function ExportSheet({ job, lines, roots, onClose }) {
  const { t } = useTranslation('transcript');
  const styles = useStyles();
  const [written] = usePreference('writtenChinese');
  const [stored, setStored] = usePreference('exportChoices');
  const choices = withDefaults(stored);
  const choose = change => setStored({ ...stored, ...change });
  const { data: missing = [] } = useLocalQuery({
    key: ['missing', job.id],
    tables: ['segments', 'captureGaps'],
    read: () => readMissing(job.id),
  });
  const save = useAction(() => exportTranscript(job.id, choices), onClose);
  const copy = useAction(
    () => copyTranscript(job.id, choices.format),
    () => toast(t('copied')),
  );
  const isText = choices.format === 'txt';
  // Written Chinese has no fillers to keep.
  const switches = SWITCHES[isText ? 'text' : 'captions'].filter(
    name => !written || name !== 'fillers',
  );
  return (
    <Sheet
      title={t('export')}
      onClose={onClose}
      footer={
        <Row>
          <Button
            kind="quiet"
            icon={Copy}
            title={t('copy')}
            busy={copy.busy}
            onPress={() => copy.run()}
          />
          <Button
            icon={Share}
            title={t('saveAs', { format: choices.format.toUpperCase() })}
            busy={save.busy}
            style={styles.fill}
            onPress={() => save.run()}
          />
        </Row>
      }
    >
      <Segments
        fill
        label={t('format')}
        options={EXPORT_FORMATS.map(value => ({
          value,
          title: value.toUpperCase(),
          label: `${value.toUpperCase()}: ${t(`formats.${value}`)}`,
        }))}
        selected={choices.format}
        onSelect={format => choose({ format })}
      />
      <ScrollView
        nestedScrollEnabled
        aria-label={t('preview')}
        style={styles.preview}
        contentContainerStyle={styles.page}
      >
        <Label testID="preview">
          {previewOf({ job, lines, roots, missing, written }, choices)}
        </Label>
      </ScrollView>
      <Row wrap style={styles.switches}>
        <WordingSwitch />
        {switches.map(name => (
          <SmallButton
            key={name}
            repeatable
            role="switch"
            aria-checked={choices[name]}
            icon={choices[name] ? Check : null}
            tone={choices[name] ? 'info' : 'neutral'}
            title={t(`choices.${name}`)}
            onPress={() => choose({ [name]: !choices[name] })}
          />
        ))}
      </Row>
      {!isText && (
        <Row spread wrap style={styles.switches}>
          <Label color="muted">{t('rowWidth')}</Label>
          <Segments
            label={t('rowWidth')}
            options={ROW_WIDTHS.map(value => ({ value, title: String(value) }))}
            selected={choices.rowWidth}
            onSelect={rowWidth => choose({ rowWidth })}
          />
        </Row>
      )}
      {job.status !== 'done' && (
        <Notice tone="waiting" message={t('unfinished')} />
      )}
      <ErrorNotice error={save.error ?? copy.error} />
    </Sheet>
  );
}

const useStyles = themedStyles(({ color, radius, space }) => ({
  fill: { flex: 1 },
  preview: {
    height: 200,
    flexGrow: 0,
    borderWidth: 1,
    borderColor: color.border,
    borderRadius: radius.card,
    backgroundColor: color.ground,
  },
  page: { padding: space.md },
  switches: { columnGap: 6, rowGap: 0 },
}));
