import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useCountdown } from '../../hooks/useCountdown';
import { useMediaUri } from '../../hooks/useMediaUri';
import { useClip, usePlaybackState } from '../../hooks/useSpeech';
import { MediaView } from '../../services/device/MediaView';
import { totalSeconds } from '../../services/voice/timeline';
import { themedStyles, useTheme } from '../../theme';
import { formatClock } from '../../utils/format';
import {
  Button,
  IconButton,
  Label,
  RangeSlider,
  Row,
} from '../../components/common';

const SEEK_STEPS = 50;

/** Plays a saved clip's file, whose own seconds are shorter by its speed. */
function SavedAudio({ playback, clipId }) {
  const { status, speed, seekTo } = usePlaybackState(playback);
  const clip = useClip(clipId);
  const uri = useMediaUri(clip?.filePath);
  const player = useRef(null);
  // Saving at another speed swaps the file, so each one is sent to the position anew.
  const [loadedUri, setLoadedUri] = useState(null);
  const isLoaded = uri !== null && loadedUri === uri;
  const fileSpeed = clip?.speed;
  useEffect(() => {
    if (isLoaded) {
      player.current.seek(playback.store.getState().position / fileSpeed);
    }
  }, [isLoaded, seekTo, fileSpeed, playback]);
  useEffect(() => {
    if (clip === null) {
      playback.stop();
    }
  }, [clip, playback]);
  return uri && clip ? (
    <MediaView
      ref={player}
      uri={uri}
      paused={status !== 'playing' || !isLoaded}
      rate={speed / fileSpeed}
      playInBackground
      onLoad={() => setLoadedUri(uri)}
      onProgress={at => isLoaded && playback.filePlayed(at * fileSpeed)}
      onEnd={playback.finishPiece}
      onError={playback.stop}
    />
  ) : null;
}

function Progress({ playback }) {
  const { t } = useTranslation('voice');
  const styles = useStyles();
  const { color } = useTheme();
  const { parts, position, speed, waiting, retryAt } =
    usePlaybackState(playback);
  const [dragged, setDragged] = useState(null);
  const seconds = useCountdown(retryAt);
  const total = parts ? totalSeconds(parts) : 0;
  const shown = Math.min(total, dragged ?? position);
  const [now, end] = [shown, total].map(at => formatClock(at / speed));
  return (
    <View style={styles.progress}>
      <RangeSlider
        label={t('position')}
        value={shown}
        valueText={t('positionOf', { now, end })}
        min={0}
        max={total || 1}
        step={(total || 1) / SEEK_STEPS}
        onChange={setDragged}
        onCommit={to => {
          setDragged(null);
          playback.seek(to);
        }}
      />
      <Row spread style={styles.times}>
        <Label kind="small" color="muted" testID="elapsed">
          {now}
        </Label>
        {waiting && (
          <Row role="status" style={styles.waiting}>
            <ActivityIndicator size={14} color={color.muted} />
            <Label kind="small" color="muted" style={styles.waiting}>
              {seconds ? t('retryingIn', { seconds }) : t('making')}
            </Label>
          </Row>
        )}
        <Label kind="small" color="muted">
          {end}
        </Label>
      </Row>
    </View>
  );
}

/** The Play button, and in its place while there is sound: pause, seek and stop. */
export function Transport({ playback, onPlay, disabled }) {
  const { t } = useTranslation('voice');
  const status = usePlaybackState(playback, state => state.status);
  const fileId = usePlaybackState(
    playback,
    ({ source, clip }) => source === 'file' && clip.id,
  );
  if (status === 'idle') {
    return (
      <Button
        title={t('play')}
        icon={Play}
        disabled={disabled}
        onPress={onPlay}
      />
    );
  }
  const isPaused = status === 'paused';
  return (
    <Row>
      <IconButton
        filled
        icon={isPaused ? Play : Pause}
        label={t(isPaused ? 'resume' : 'pause')}
        onPress={isPaused ? playback.resume : playback.pause}
      />
      <Progress playback={playback} />
      <IconButton
        icon={CircleStop}
        iconSize={30}
        label={t('stop')}
        onPress={() => playback.stop()}
      />
      {fileId ? (
        <SavedAudio key={fileId} playback={playback} clipId={fileId} />
      ) : null}
    </Row>
  );
}

const useStyles = themedStyles(({ space }) => ({
  progress: { flex: 1, marginLeft: space.xs },
  times: { marginTop: -space.sm, pointerEvents: 'none' },
  waiting: { flexShrink: 1 },
}));
