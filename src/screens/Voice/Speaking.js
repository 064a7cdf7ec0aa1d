import { useIsFocused } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { findLabels } from '../../../core/dialogue';
import { findVoice } from '../../../core/voices';
import {
  Card,
  Columns,
  IconButton,
  Label,
  Page,
} from '../../components/common';
import { useIsTablet } from '../../hooks/useIsTablet';
import { usePreference } from '../../hooks/usePreference';
import { useDialogue, useSpeechRequests } from '../../hooks/useSpeech';
import { usePlace, usePlayerOf } from '../../hooks/useSpeechPlayer';
import { wakeVoices } from '../../services/voice/making';
import { forgetError } from '../../services/voice/playback';
import { ClipCard } from './ClipCard';
import { DialogueCard, DialogueOffer } from './Dialogue';
import { Listening } from './Listening';
import { PlaybackNotice } from './PlaybackNotice';
import { ReadingCard } from './ReadingCard';
import { SpeedControl } from './SpeedControl';
import { PlayButton } from './Transport';
import { VoiceList, VoicePicker } from './VoicePicker';

function Pieces({ piece, count, onTurn }) {
  const { t } = useTranslation('voice');
  return (
    <>
      <IconButton
        icon={ChevronLeft}
        label={t('previousPart')}
        disabled={piece === 0}
        onPress={() => onTurn(piece - 1)}
      />
      <Label kind="small" color="muted" testID="part">
        {t('partOf', { part: piece + 1, of: count })}
      </Label>
      <IconButton
        icon={ChevronRight}
        label={t('nextPart')}
        disabled={piece === count - 1}
        onPress={() => onTurn(piece + 1)}
      />
    </>
  );
}

function Voices({ text, voice, dialogue, onSelect }) {
  const { t } = useTranslation('voice');
  const isTablet = useIsTablet();
  if (dialogue.roles.length > 0) {
    const [first] = findLabels(text);
    const opensWithName =
      first?.start === 0 && dialogue.names.includes(first.name);
    return (
      <DialogueCard dialogue={dialogue}>
        {!opensWithName && (
          <VoicePicker
            speaker={t('opening')}
            voice={voice}
            onSelect={onSelect}
          />
        )}
      </DialogueCard>
    );
  }
  return isTablet ? (
    <Card title={t('voices')}>
      <VoiceList voice={voice} onSelect={onSelect} />
    </Card>
  ) : (
    <VoicePicker voice={voice} onSelect={onSelect} />
  );
}

/**
 * The page of the Voice tab and of Read aloud: voices, speed and player for `texts`,
 * each of which becomes a clip. `playerKey` tells it from other such pages, and `subject`
 * names its text in the small player. `children({price, piece, pieces})` draws the text.
 */
export function Speaking({ title, playerKey, subject, texts, children }) {
  const { t } = useTranslation('voice');
  const isTablet = useIsTablet();
  const [voiceId, setVoiceId] = usePreference('voiceId');
  const [speed, setSpeed] = usePreference('voiceSpeed');
  const voice = findVoice(voiceId);
  const whole = useMemo(() => texts.join('\n'), [texts]);
  const dialogue = useDialogue(whole, voice);
  const { requests, clips, price } = useSpeechRequests(
    texts,
    voice,
    dialogue.roles,
  );
  const player = usePlayerOf(playerKey, subject);
  const kept = usePlace(clips);
  const [turned, setTurned] = useState(null);
  const piece =
    player.isActive || player.error
      ? player.piece
      : (turned ?? kept?.piece ?? 0);
  // Another text, voice or reading is another speech.
  useEffect(() => forgetError(playerKey), [playerKey, requests, turned]);

  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) {
      wakeVoices();
    }
  }, [isFocused, requests]);

  function play(from, list = requests) {
    Keyboard.dismiss();
    setTurned(null);
    player.play(list, { piece, ...from, speed });
  }
  const playWithout = credits =>
    play(
      {},
      requests.map((request, index) => ({
        ...request,
        skipUnsayable: true,
        credits: index === piece ? credits : undefined,
      })),
    );
  const pieces = texts.length > 1 && (
    <Pieces
      piece={piece}
      count={texts.length}
      onTurn={next =>
        player.isActive ? play({ piece: next }) : setTurned(next)
      }
    />
  );
  if (player.isActive) {
    return <Listening title={title} toolbar={pieces} onSpeed={setSpeed} />;
  }

  const isDialogue = dialogue.roles.length > 0;
  const voices = (
    <Voices
      text={whole}
      voice={voice}
      dialogue={dialogue}
      onSelect={setVoiceId}
    />
  );
  const main = (
    <>
      {children({ price, piece, pieces })}
      {dialogue.names.length > 0 && !isDialogue && (
        <DialogueOffer dialogue={dialogue} />
      )}
      {isDialogue && !isTablet && voices}
      <SpeedControl speed={speed} onChange={setSpeed} />
      {clips.map(
        (clip, index) =>
          clip && (
            <ClipCard
              key={`${index}:${clip.id}`}
              clip={clip}
              speed={speed}
              partName={
                pieces
                  ? t('partOf', { part: index + 1, of: texts.length })
                  : null
              }
            />
          ),
      )}
      <ReadingCard request={requests[piece]} />
    </>
  );
  const footer = (
    <>
      <PlaybackNotice
        error={player.error}
        unfinished={clips.find(clip => clip && !clip.filePath)}
        needsServer={texts.length > 0 && !clips[piece]?.filePath}
        onVoice={isDialogue ? null : setVoiceId}
        onSkip={playWithout}
      />
      <PlayButton
        place={kept?.piece === piece ? kept : null}
        speed={speed}
        disabled={texts.length === 0}
        onPlay={play}
      />
    </>
  );
  return (
    <Page wide title={title} footer={footer}>
      {isTablet ? (
        <Columns shares={[5, 3]}>
          {main}
          {voices}
        </Columns>
      ) : (
        <>
          {!isDialogue && voices}
          {main}
        </>
      )}
    </Page>
  );
}
