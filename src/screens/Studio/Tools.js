import { useNavigation, useRoute } from '@react-navigation/native';
import Captions from 'lucide-react-native/icons/captions';
import Mic from 'lucide-react-native/icons/mic';
import Music from 'lucide-react-native/icons/music';
import Scissors from 'lucide-react-native/icons/scissors';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { cutOffVoices, strandedClips } from '../../../core/studio/clipEdits';
import { useAutoCaption } from '../../hooks/useAutoCaption';
import { useVoiceOver } from '../../hooks/useProjects';
import { useStyleDesign } from '../../hooks/useStudioTools';
import { toast } from '../../stores/dialogs';
import {
  pause,
  showALine,
  useProject,
  useSelectedLayer,
} from '../../stores/editor';
import { useTheme } from '../../theme';
import {
  Button,
  Card,
  ErrorNotice,
  IconBadge,
  Label,
  Notice,
  Touchable,
} from '../../components/common';
import { HighlightSheet } from './HighlightSheet';
import { MusicSheet } from './MusicSheet';
import { VoiceOverSheet } from './VoiceOverSheet';
import { JobProgress } from '../Transcript/JobProgress';

const BADGE = 40;
const NAMED_LENGTH = 20;

function Tool({ name, icon, tone, busy = false, onPress }) {
  const { t } = useTranslation('studio');
  const { color } = useTheme();
  return (
    <Touchable
      aria-busy={busy}
      disabled={busy}
      style={styles.tool}
      onPress={onPress}
    >
      {busy ? (
        <ActivityIndicator color={color.text} style={styles.spinner} />
      ) : (
        <IconBadge icon={icon} tone={tone} size={BADGE} />
      )}
      <Label kind="tag" style={styles.name}>
        {t(`tools.${name}`)}
      </Label>
    </Touchable>
  );
}

function TranscriptWait({ job, onTakeReady }) {
  const { t } = useTranslation('studio');
  return (
    <Card title={t('transcribing')}>
      <JobProgress job={job} />
      {job.counts.done > 0 && (
        <Button title={t('takeReady')} kind="quiet" onPress={onTakeReady} />
      )}
    </Card>
  );
}

/** The Voice tab opens the editor with a `clipId` to insert, once. */
function useClipFromRoute(insert) {
  const navigation = useNavigation();
  const { clipId } = useRoute().params;
  useEffect(() => {
    if (clipId) {
      navigation.setParams({ clipId: undefined });
      insert(clipId);
    }
  }, [clipId, insert, navigation]);
}

/** The one-tap actions, their sheets, and what they have to report. */
export function Tools({ onOpenClip }) {
  const { t } = useTranslation('studio');
  const project = useProject();
  const layer = useSelectedLayer();
  const [sheet, setSheet] = useState(null);
  const captions = useAutoCaption(project.id);
  const voice = useVoiceOver();
  const design = useStyleDesign(project, ({ ground, place }) => {
    showALine();
    toast(`${t(`designed.${ground}`)} ${t(`designed.${place}`)}`);
  });
  useClipFromRoute(voice.mutate);
  const open = name => () => {
    pause();
    setSheet(name);
  };
  const close = () => setSheet(null);
  return (
    <>
      <View style={styles.tools}>
        <Tool
          name="caption"
          icon={Captions}
          tone="orange"
          busy={captions.busy}
          onPress={captions.start}
        />
        <Tool
          name="design"
          icon={Sparkles}
          tone="pink"
          busy={design.isPending}
          onPress={() => design.mutate(layer.id)}
        />
        <Tool
          name="voice"
          icon={Mic}
          tone="violet"
          busy={voice.isPending}
          onPress={open('voice')}
        />
        <Tool name="music" icon={Music} tone="teal" onPress={open('music')} />
        <Tool
          name="highlight"
          icon={Scissors}
          tone="info"
          onPress={open('highlight')}
        />
      </View>
      {captions.job && (
        <TranscriptWait
          job={captions.job}
          onTakeReady={captions.takeWhatIsReady}
        />
      )}
      <ErrorNotice error={captions.error} />
      <ErrorNotice error={design.error} />
      <ErrorNotice error={voice.error} />
      {cutOffVoices(project).length > 0 && (
        <Notice tone="waiting" message={t('voiceCutOff')} />
      )}
      {strandedClips(project).map(({ kind, clip }) => (
        <Notice
          key={clip.id}
          tone="waiting"
          message={t('stranded', { title: clip.title.slice(0, NAMED_LENGTH) })}
        >
          <Button
            title={t('moveOrRemove')}
            kind="outline"
            onPress={() => onOpenClip(kind, clip.id)}
          />
        </Notice>
      ))}
      {sheet === 'voice' && (
        <VoiceOverSheet onChoose={voice.mutate} onClose={close} />
      )}
      {sheet === 'music' && <MusicSheet onClose={close} />}
      {sheet === 'highlight' && <HighlightSheet onClose={close} />}
    </>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', gap: 4 },
  tool: { flex: 1, alignItems: 'center', gap: 4 },
  spinner: { height: BADGE },
  name: { textAlign: 'center' },
});
