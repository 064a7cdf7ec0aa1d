import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findVoice } from '../../../core/voices';
import {
  Columns,
  EmptyCard,
  ErrorNotice,
  IconButton,
  Label,
  Page,
} from '../../components/common';
import { ClipCard } from './ClipCard';
import { SpeedControl } from './SpeedControl';
import { SpokenText } from './SpokenText';
import { TextPanel } from './TextPanel';
import { Transport } from './Transport';
import { useVoiceWords } from './VoicePicker';
import { useAction } from '../../hooks/useAction';
import { useClip, usePlayback, usePlaybackState } from '../../hooks/useSpeech';
import { deleteClip } from '../../services/voice/clipStore';
import { totalSeconds } from '../../services/voice/timeline';
import { confirm } from '../../stores/dialogs';
import { themedStyles } from '../../theme';

export function ClipScreen({ route, navigation }) {
  const { t } = useTranslation('voice');
  const styles = useStyles();
  const wordsFor = useVoiceWords();
  const clip = useClip(route.params.clipId);
  const playback = usePlayback();
  const error = usePlaybackState(playback, state => state.error);
  const [movedSpeed, setSpeed] = useState(null);
  const removal = useAction(async () => {
    const question = {
      title: t('deleteTitle'),
      message: t('deleteMessage'),
      confirmLabel: t('delete'),
      danger: true,
    };
    if (await confirm(question)) {
      playback.stop();
      await deleteClip(clip.id);
      navigation.goBack();
    }
  });
  if (!clip) {
    return (
      <Page title={t('clip')}>
        {clip === null && <EmptyCard message={t('clipGone')} />}
      </Page>
    );
  }

  const speed = movedSpeed ?? clip.speed;
  const { name, language } = wordsFor(findVoice(clip.voiceId));
  const playFrom = part => {
    const position = totalSeconds(clip.parts.slice(0, part));
    if (playback.store.getState().status === 'idle') {
      playback.replay(clip, speed, position);
    } else {
      playback.seek(position);
    }
  };
  return (
    <Page
      wide
      title={t('clip')}
      actions={
        <IconButton
          icon={Trash}
          label={t('delete')}
          onPress={() => removal.run()}
        />
      }
      footer={
        <Transport
          playback={playback}
          disabled={!clip.filePath}
          onPlay={() => playFrom(0)}
        />
      }
    >
      <ErrorNotice error={error ?? removal.error} />
      <Columns>
        <TextPanel
          toolbar={
            <Label kind="small" color="muted" style={styles.voice}>
              {name} · {language}
            </Label>
          }
        >
          <SpokenText
            playback={playback}
            text={clip.text}
            parts={clip.parts}
            onPress={playFrom}
          />
        </TextPanel>
        <>
          <SpeedControl playback={playback} speed={speed} onChange={setSpeed} />
          <ClipCard clip={clip} speed={speed} />
        </>
      </Columns>
    </Page>
  );
}

const useStyles = themedStyles(({ space }) => ({
  voice: { marginLeft: space.md },
}));
