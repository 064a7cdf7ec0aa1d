import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useIsTablet } from '../../hooks/useIsTablet';
import {
  usePlayback,
  usePlaybackState,
  useSpeechRequests,
  useVoiceSettings,
} from '../../hooks/useSpeech';
import { wakeVoices } from '../../services/voice/requests';
import { totalSeconds } from '../../services/voice/timeline';
import { Card, Columns, Page } from '../../components/common';
import { ClipCard } from './ClipCard';
import { PlaybackNotice } from './PlaybackNotice';
import { ReadingCard } from './ReadingCard';
import { SpeedControl } from './SpeedControl';
import { SpokenText } from './SpokenText';
import { Transport } from './Transport';
import { VoiceList, VoicePicker } from './VoicePicker';

/**
 * The page of the Voice tab and of Read aloud: voice, speed and player for `texts`,
 * each of which becomes a clip. `children({spoken, price, piece, turnTo})` draws the text's
 * panel, where `spoken` is the highlighted text while there is sound.
 */
export function Speaking({ title, texts, children }) {
  const { t } = useTranslation('voice');
  const isTablet = useIsTablet();
  const settings = useVoiceSettings();
  const { voice, setVoiceId, speed, setSpeed, choose } = settings;
  const { requests, clips, price } = useSpeechRequests(texts, settings);
  const playback = usePlayback();
  const isIdle = usePlaybackState(playback, ({ status }) => status === 'idle');
  const [firstPiece, setFirstPiece] = useState(0);
  const piece = usePlaybackState(playback, state =>
    state.status === 'idle' ? firstPiece : state.piece,
  );
  const parts = usePlaybackState(playback, state => state.parts);
  const hasFailed = usePlaybackState(playback, ({ error }) => error !== null);
  // Another text, voice or reading is another speech.
  useEffect(() => playback.stop(), [playback, requests]);

  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) {
      wakeVoices();
    }
  }, [isFocused, requests]);

  const play = (options, from = piece) => {
    Keyboard.dismiss();
    playback.speak(
      requests.map(request => ({ ...request, ...options })),
      speed,
      from,
    );
  };
  const turnTo = next => {
    setFirstPiece(next);
    if (!isIdle) {
      play({}, next);
    }
  };
  const spoken = !isIdle && texts[piece] && (
    <SpokenText
      playback={playback}
      text={texts[piece]}
      parts={parts}
      onPress={part => playback.seek(totalSeconds(parts.slice(0, part)))}
    />
  );
  const savedCount = clips.filter(clip => clip?.filePath).length;
  const clipCards = clips.map(
    (clip, index) =>
      clip && (
        <ClipCard
          key={`${index}:${clip.id}`}
          clip={clip}
          speed={speed}
          showsError={!hasFailed}
          title={
            texts.length > 1
              ? t('partOf', {
                  part: index + 1,
                  of: texts.length,
                })
              : undefined
          }
        />
      ),
  );
  const footer = (
    <>
      <PlaybackNotice
        playback={playback}
        needsServer={isIdle && savedCount < texts.length}
        price={price}
        onPlay={play}
      />
      <Transport
        playback={playback}
        disabled={texts.length === 0}
        onPlay={() => play()}
      />
    </>
  );
  const main = (
    <>
      {children({ spoken, price, piece, turnTo })}
      <SpeedControl playback={playback} speed={speed} onChange={setSpeed} />
      {clipCards}
      <ReadingCard request={requests[piece]} onChoose={choose} />
    </>
  );
  return (
    <Page wide title={title} footer={footer}>
      {isTablet ? (
        <Columns shares={[5, 3]}>
          {main}
          <Card title={t('voices')}>
            <VoiceList voice={voice} onSelect={setVoiceId} />
          </Card>
        </Columns>
      ) : (
        <>
          <VoicePicker voice={voice} onSelect={setVoiceId} />
          {main}
        </>
      )}
    </Page>
  );
}
