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
  WorkNotice,
} from '../../components/common';
import { useAction } from '../../hooks/useAction';
import { useClip, usePlace, usePlayerOf } from '../../hooks/useSpeechPlayer';
import { deleteNow } from '../../services/runner';
import { SPEECH } from '../../services/voice/making';
import { confirm } from '../../stores/dialogs';
import { themedStyles } from '../../theme';
import { ClipCard } from './ClipCard';
import { Listening } from './Listening';
import { SpeedControl } from './SpeedControl';
import { SpokenText } from './SpokenText';
import { TextPanel } from './TextPanel';
import { PlayButton } from './Transport';
import { useVoiceWords } from './VoicePicker';

function Voices({ clip: { voiceId, roles } }) {
  const styles = useStyles();
  const wordsFor = useVoiceWords();
  const { name, language } = wordsFor(findVoice(voiceId));
  return (
    <Label kind="small" color="muted" numberOfLines={1} style={styles.voices}>
      {roles.map(role => role.name).join(' · ') || `${name} · ${language}`}
    </Label>
  );
}

export function ClipScreen({ route, navigation }) {
  const { t } = useTranslation('voice');
  const { clipId } = route.params;
  const clip = useClip(clipId);
  const player = usePlayerOf(clipId);
  const place = usePlace([clip]);
  const [movedSpeed, setSpeed] = useState(null);
  const removal = useAction(async () => {
    const question = {
      title: t('deleteTitle'),
      message: t('deleteMessage'),
      confirmLabel: t('delete'),
      danger: true,
    };
    if (await confirm(question)) {
      await deleteNow('clip', clipId);
      navigation.goBack();
    }
  });
  const title = clip?.title ?? t('clip');
  if (!clip) {
    return (
      <Page title={title}>
        {clip === null && <EmptyCard message={t('clipGone')} />}
      </Page>
    );
  }
  if (player.isActive) {
    return <Listening title={title} onSpeed={setSpeed} />;
  }

  const speed = movedSpeed ?? clip.speed;
  const play = ({ part }) => player.play([clip], { speed, part });
  return (
    <Page
      wide
      title={title}
      actions={
        <IconButton
          icon={Trash}
          label={t('delete')}
          onPress={() => removal.run()}
        />
      }
      footer={
        <>
          {!clip.filePath && <WorkNotice kind={SPEECH} id={clipId} />}
          <PlayButton
            place={place}
            speed={speed}
            disabled={!clip.parts}
            onPlay={play}
          />
        </>
      }
    >
      <ErrorNotice error={(clip.filePath && player.error) || removal.error} />
      <Columns>
        <TextPanel toolbar={<Voices clip={clip} />}>
          <SpokenText
            text={clip.text}
            parts={clip.parts}
            onPress={part => play({ part })}
          />
        </TextPanel>
        <>
          <SpeedControl speed={speed} onChange={setSpeed} />
          <ClipCard clip={clip} speed={speed} />
        </>
      </Columns>
    </Page>
  );
}

const useStyles = themedStyles(({ space }) => ({
  voices: { flex: 1, marginLeft: space.md },
}));
