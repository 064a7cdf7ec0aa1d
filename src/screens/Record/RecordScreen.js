import Coins from 'lucide-react-native/icons/coins';
import FileText from 'lucide-react-native/icons/file-text';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Mic from 'lucide-react-native/icons/mic';
import Pause from 'lucide-react-native/icons/pause';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Columns,
  ErrorNotice,
  IconBadge,
  IconButton,
  Label,
  Page,
  Row,
} from '../../components/common';
import { useRecordingControls } from '../../hooks/useRecording';
import { useRecorder } from '../../stores/recorder';
import { themedStyles } from '../../theme';
import { LiveResults } from './LiveResults';
import { RecorderCard, selectState } from './RecorderCard';
import { InputNotice, MicrophoneNotice, SendingNotice } from './RecordNotices';

const ABOUT = { text: FileText, saved: HardDrive, price: Coins };

function About() {
  const { t } = useTranslation('record', { keyPrefix: 'about' });
  const styles = useStyles();
  return (
    <Card title={t('title')}>
      {Object.entries(ABOUT).map(([key, icon]) => (
        <Row key={key}>
          <IconBadge icon={icon} size={32} />
          <Label color="muted" style={styles.fill}>
            {t(key)}
          </Label>
        </Row>
      ))}
    </Card>
  );
}

function Controls({ start, pause, resume, stop }) {
  const { t } = useTranslation('record');
  const styles = useStyles();
  const state = useRecorder(selectState);
  if (state === 'idle' || state === 'starting') {
    return (
      <Button
        title={t('start')}
        kind="danger"
        icon={Mic}
        busy={state === 'starting'}
        onPress={start}
      />
    );
  }
  const isSaving = state === 'saving';
  const isHalted = state !== 'recording' && !isSaving;
  return (
    <Row>
      <Button
        title={t(isHalted ? 'resume' : 'pause')}
        kind="outline"
        icon={isHalted ? Mic : Pause}
        disabled={isSaving}
        style={styles.fill}
        onPress={isHalted ? resume : pause}
      />
      <Button
        title={t('stop')}
        icon={Square}
        busy={isSaving}
        style={styles.fill}
        onPress={stop}
      />
    </Row>
  );
}

export function RecordScreen({ navigation }) {
  const { t } = useTranslation('record');
  const jobId = useRecorder(recorder => recorder.jobId);
  const endedBy = useRecorder(recorder => recorder.error);
  const { error, ...controls } = useRecordingControls(savedId =>
    navigation.replace('Transcript', { jobId: savedId }),
  );
  return (
    <Page
      wide
      title={t('title')}
      footer={<Controls {...controls} />}
      actions={
        jobId && (
          <IconButton
            icon={FileText}
            label={t('openTranscript')}
            onPress={() => navigation.navigate('Transcript', { jobId })}
          />
        )
      }
    >
      <Columns>
        <>
          <RecorderCard />
          <ErrorNotice error={error ?? endedBy} />
          <MicrophoneNotice />
          <InputNotice />
          <SendingNotice jobId={jobId} />
        </>
        {jobId ? <LiveResults jobId={jobId} /> : <About />}
      </Columns>
    </Page>
  );
}

const useStyles = themedStyles(() => ({ fill: { flex: 1 } }));
