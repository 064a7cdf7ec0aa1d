import { useIsFocused } from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Failure } from '../../../core/failures';
import {
  ErrorNotice,
  IconButton,
  Label,
  RangeSlider,
  Row,
} from '../../components/common';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useCaptions } from '../../hooks/useWatch';
import { MediaView } from '../../services/device/MediaView';
import { themedStyles } from '../../theme';
import { formatClock } from '../../utils/format';

function CaptionRows({ caption, isLate }) {
  const { t } = useTranslation('watch');
  const styles = useStyles();
  const isTablet = useIsTablet();
  const rows = [
    ['original', caption?.original, isTablet ? 'reading' : 'body'],
    [
      'translated',
      isLate ? t('translating') : caption?.translated,
      isTablet ? 'hero' : 'heading',
    ],
  ].filter(([, text]) => text);
  return (
    rows.length > 0 && (
      <View style={styles.captions} aria-live="polite">
        {rows.map(([name, text, kind]) => (
          <Label
            key={name}
            testID={name}
            kind={kind}
            color="onVideo"
            style={styles.caption}
          >
            {text}
          </Label>
        ))}
      </View>
    )
  );
}

/** Waits for a caption that is on its way, and plays on without one that is not. */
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
  const [fault, setFault] = useState(null);
  const { caption, isLate, error, retry } = useCaptions({
    video,
    target,
    seconds,
    durationSec,
  });

  const seek = to => {
    player.current.seek(to);
    setSeconds(to);
    setDragged(null);
  };
  const onLoad = loaded => {
    setFault(null);
    setDurationSec(loaded.durationSec);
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
      <View style={[styles.stage, { height }]}>
        <MediaView
          ref={player}
          uri={video.uri}
          paused={!playing || isLate || !isFocused}
          style={StyleSheet.absoluteFill}
          onLoad={onLoad}
          onProgress={setSeconds}
          onEnd={onEnd}
          onError={cause =>
            setFault(new Failure('playback_failed', undefined, { cause }))
          }
        />
        <CaptionRows caption={caption} isLate={isLate && !fault} />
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
        error={fault ?? error ?? caption?.refusal}
        onRetry={needsReopening ? onReopen : error && retry}
      />
      <Label kind="strong" numberOfLines={2}>
        {video.title}
      </Label>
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
  captions: {
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: color.videoWash,
  },
  caption: { textAlign: 'center' },
  slider: { flex: 1 },
  clock: { fontVariant: ['tabular-nums'] },
}));
