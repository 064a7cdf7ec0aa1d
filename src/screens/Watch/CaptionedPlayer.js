import { useIsFocused } from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Failure } from '../../../core/failures';
import { MAX_AUDIO_SEC } from '../../../core/limits';
import {
  Button,
  ErrorNotice,
  IconButton,
  Label,
  RangeSlider,
  Row,
} from '../../components/common';
import { useCaptions } from '../../hooks/useWatch';
import { MediaView } from '../../services/device/MediaView';
import { claimSound } from '../../services/sound';
import { themedStyles } from '../../theme';
import { formatClock } from '../../utils/format';
import { CaptionRows } from './CaptionRows';

/** Waits for a caption that is on its way, unless told not to, and plays on without one that is not. */
export function CaptionedPlayer({ video, target, onReopen }) {
  const { t } = useTranslation('watch');
  const styles = useStyles();
  const player = useRef(null);
  const isFocused = useIsFocused();
  const screen = useWindowDimensions();
  // About square, but with room below for the controls and a notice.
  const height = Math.min(screen.width * 0.9, screen.height * 0.55);
  const [playing, setPlaying] = useState(true);
  const [seconds, setSeconds] = useState(0);
  const [dragged, setDragged] = useState(null);
  const [durationSec, setDurationSec] = useState(0);
  const [width, setWidth] = useState(screen.width);
  const [waits, setWaits] = useState(true);
  const isPlaying = playing && isFocused;
  const [fault, setFault] = useState(null);
  const { sentence, isLate, error, refusal, retry } = useCaptions({
    video,
    target,
    seconds,
    durationSec,
    isPlaying,
  });
  const isHeld = isLate && waits && !fault;
  useEffect(
    () => (isPlaying ? claimSound(() => setPlaying(false)) : undefined),
    [isPlaying],
  );
  useEffect(() => {
    if (!isLate) {
      setWaits(true);
    }
  }, [isLate]);

  const seek = to => {
    player.current.seek(to);
    setSeconds(to);
    setDragged(null);
  };
  const onLoad = loaded => {
    setFault(null);
    // A file that was written as it was recorded states no length.
    setDurationSec(
      Number.isFinite(loaded.durationSec) && loaded.durationSec > 0
        ? loaded.durationSec
        : (video.durationSec ?? MAX_AUDIO_SEC),
    );
    // A link that was opened again carries on from the same place.
    if (seconds > 0) {
      seek(seconds);
    }
  };
  const onEnd = () => {
    setPlaying(false);
    seek(0);
  };
  const shownSec = Math.floor(dragged ?? seconds);
  const clock = `${formatClock(shownSec)} / ${formatClock(durationSec)}`;
  const needsReopening = fault || error?.code === 'ticket_expired';

  return (
    <>
      <View
        style={[styles.stage, { height }]}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <MediaView
          ref={player}
          uri={video.uri}
          paused={!isPlaying || isHeld}
          style={StyleSheet.absoluteFill}
          onLoad={onLoad}
          onProgress={setSeconds}
          onEnd={onEnd}
          onError={cause =>
            setFault(new Failure('playback_failed', undefined, { cause }))
          }
        />
        <CaptionRows
          sentence={sentence}
          seconds={seconds}
          width={width}
          isLate={isLate && !fault}
        />
      </View>
      <Row>
        <IconButton
          filled
          icon={playing ? Pause : Play}
          label={t(playing ? 'pause' : 'play')}
          onPress={() => setPlaying(!playing)}
        />
        <RangeSlider
          label={t('position')}
          style={styles.slider}
          value={shownSec}
          valueText={clock}
          min={0}
          max={Math.max(1, Math.floor(durationSec))}
          step={1}
          onChange={setDragged}
          onCommit={seek}
        />
        <Label kind="small" color="muted" style={styles.clock}>
          {clock}
        </Label>
      </Row>
      <ErrorNotice
        error={fault ?? error ?? refusal}
        onRetry={needsReopening ? onReopen : error && retry}
      />
      <Label kind="strong" numberOfLines={2}>
        {video.title}
      </Label>
      {isHeld && (
        <Button
          kind="quiet"
          title={t('playOn')}
          onPress={() => setWaits(false)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles(({ color, radius, space }) => ({
  stage: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    padding: space.sm,
    borderRadius: radius.card,
    backgroundColor: color.video,
  },
  slider: { flex: 1 },
  clock: { fontVariant: ['tabular-nums'] },
}));
