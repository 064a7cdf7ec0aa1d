import CircleStop from 'lucide-react-native/icons/circle-stop';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import {
  Button,
  IconButton,
  Label,
  Notice,
  RangeSlider,
  Row,
} from '../../components/common';
import { useCountdown } from '../../hooks/useCountdown';
import {
  pause,
  resume,
  seek,
  startNow,
  stop,
  usePlayer,
} from '../../services/voice/playback';
import { totalSeconds } from '../../services/voice/timeline';
import { themedStyles, useTheme } from '../../theme';
import { formatClock } from '../../utils/format';

const SEEK_STEPS = 50;
// A shorter wait is over before it could be read about.
const TOLD_WAIT_SEC = 2;

function useLateStart() {
  const seconds = useCountdown(usePlayer(({ startsAt }) => startsAt));
  return seconds > TOLD_WAIT_SEC ? formatClock(seconds) : null;
}

/** What the player is waiting for, or null. */
export function useWaitingWords() {
  const { t } = useTranslation('voice');
  const time = useLateStart();
  const isWaiting = usePlayer(({ waiting }) => waiting);
  return isWaiting ? t(time ? 'startsIn' : 'making', { time }) : null;
}

export function PauseButton() {
  const { t } = useTranslation('voice');
  const isPaused = usePlayer(({ status }) => status === 'paused');
  return (
    <IconButton
      filled
      icon={isPaused ? Play : Pause}
      label={t(isPaused ? 'resume' : 'pause')}
      onPress={isPaused ? resume : pause}
    />
  );
}

function Progress() {
  const { t } = useTranslation('voice');
  const styles = useStyles();
  const { color } = useTheme();
  const { parts, position, speed } = usePlayer();
  const waiting = useWaitingWords();
  const [dragged, setDragged] = useState(null);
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
          seek(to);
        }}
      />
      <Row spread style={styles.times}>
        <Label kind="small" color="muted" testID="elapsed">
          {now}
        </Label>
        {waiting && (
          <Row style={styles.waiting}>
            <ActivityIndicator size={14} color={color.muted} />
            <Label
              kind="small"
              color="muted"
              numberOfLines={1}
              style={styles.waiting}
            >
              {waiting}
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

/** Pause, seek and stop, and the reason for a late start. */
export function Transport() {
  const { t } = useTranslation('voice');
  const isLate = useLateStart() !== null;
  return (
    <>
      {isLate && (
        <Notice role="status" message={t('startsLate')}>
          <Button kind="outline" title={t('startNow')} onPress={startNow} />
        </Notice>
      )}
      <Row>
        <PauseButton />
        <Progress />
        <IconButton
          icon={CircleStop}
          iconSize={30}
          label={t('stop')}
          onPress={() => stop()}
        />
      </Row>
    </>
  );
}

/** `onPlay(from)` goes on from the `place` where listening stopped, if there is one. */
export function PlayButton({ place, speed, disabled, onPlay }) {
  const { t } = useTranslation('voice');
  const styles = useStyles();
  return (
    <Row>
      {place ? (
        <IconButton
          icon={RotateCcw}
          label={t('fromStart')}
          disabled={disabled}
          onPress={() => onPlay({ piece: 0 })}
        />
      ) : null}
      <Button
        title={
          place?.part
            ? t('playFrom', { time: formatClock(place.position / speed) })
            : t('play')
        }
        icon={Play}
        disabled={disabled}
        style={styles.play}
        onPress={() => onPlay(place ?? {})}
      />
    </Row>
  );
}

const useStyles = themedStyles(({ space }) => ({
  play: { flex: 1 },
  progress: { flex: 1, marginLeft: space.xs },
  times: { marginTop: -space.sm, pointerEvents: 'none' },
  waiting: { flexShrink: 1 },
}));
