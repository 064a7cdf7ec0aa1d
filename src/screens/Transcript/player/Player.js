import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import {
  ErrorNotice,
  Label,
  RangeSlider,
  Row,
  Touchable,
} from '../../../components/common';
import { useDesk, usePlayer } from '../../../hooks/useDesk';
import { usePreference } from '../../../hooks/usePreference';
import { useSession } from '../../../stores/session';
import { themedStyles, useTheme } from '../../../theme';
import { formatClock } from '../../../utils/format';
import { TalkStrip } from './TalkStrip';

const BACK_SEC = 5;
const RATES = [0.75, 1, 1.25, 1.5, 2];
// Nearer the end than this, Play begins again.
const END_SEC = 0.3;

export function PlayerFault() {
  const error = usePlayer(state => state.error);
  const isOnline = useSession(({ online }) => online);
  const isOver = isOnline && error?.code === 'audio_not_on_device';
  return <ErrorNotice error={isOver ? null : error} />;
}

function PlayButton({ durationSec, large }) {
  const { t } = useTranslation('transcript');
  const styles = useStyles();
  const { color } = useTheme();
  const { player } = useDesk();
  const isPlaying = usePlayer(({ playing }) => playing);
  const isWaiting = usePlayer(({ waiting }) => waiting);
  const Icon = isPlaying ? Pause : Play;
  const play = () =>
    player.play(
      player.store.getState().position > durationSec - END_SEC ? 0 : undefined,
    );
  return (
    <Touchable
      aria-label={t(isPlaying ? 'pause' : 'play')}
      style={[styles.control, styles.play, large && styles.largePlay]}
      onPress={isPlaying ? player.pause : play}
    >
      {isWaiting ? (
        <ActivityIndicator color={color.hero} />
      ) : (
        <Icon size={large ? 26 : 19} color={color.hero} fill={color.hero} />
      )}
    </Touchable>
  );
}

function BackButton() {
  const { t } = useTranslation('transcript');
  const styles = useStyles();
  const { player } = useDesk();
  return (
    <Touchable
      repeatable
      aria-label={t('skipBack', { seconds: BACK_SEC })}
      style={styles.control}
      onPress={() => player.seek(player.store.getState().position - BACK_SEC)}
    >
      <RotateCcw size={28} strokeWidth={1.4} color={useTheme().color.onHero} />
      <Label kind="tag" color="onHero" style={styles.backCount}>
        {BACK_SEC}
      </Label>
    </Touchable>
  );
}

function RateButton() {
  const { t } = useTranslation('transcript');
  const styles = useStyles();
  const [rate, setRate] = usePreference('playbackRate');
  return (
    <Touchable
      repeatable
      aria-label={t('rate', { rate })}
      style={[styles.control, styles.rate]}
      onPress={() => setRate(RATES.find(other => other > rate) ?? RATES[0])}
    >
      <Label kind="strong" color="onHero">{`${rate}×`}</Label>
    </Touchable>
  );
}

function Scrubber({ durationSec, lines, roots, large }) {
  const { t } = useTranslation('transcript');
  const styles = useStyles();
  const { color } = useTheme();
  const { player } = useDesk();
  const position = usePlayer(state => Math.floor(state.position * 2) / 2);
  const [dragged, setDragged] = useState(null);
  const shown = Math.min(durationSec, dragged ?? position);
  const [now, end] = [shown, durationSec].map(formatClock);
  const times = (
    <Row spread style={large ? styles.largeTimes : styles.times}>
      <Label
        kind={large ? 'timer' : 'tag'}
        color="onHero"
        testID="position"
        style={large ? styles.largeClock : styles.clock}
      >
        {now}
      </Label>
      <Label
        kind={large ? 'body' : 'tag'}
        color="onHeroMuted"
        style={styles.clock}
      >
        {end}
      </Label>
    </Row>
  );
  return (
    <View style={!large && styles.fill}>
      {large && times}
      <View style={!large && styles.raised}>
        <TalkStrip
          {...{ durationSec, lines, roots }}
          height={large ? 28 : 10}
        />
        <RangeSlider
          label={t('position')}
          value={shown}
          valueText={t('positionOf', { now, end })}
          min={0}
          max={durationSec}
          step={1}
          minimumTrackTintColor={color.clear}
          maximumTrackTintColor={color.clear}
          thumbTintColor={color.onHero}
          onChange={setDragged}
          onCommit={seconds => {
            setDragged(null);
            player.seek(seconds);
          }}
        />
      </View>
      {!large && times}
    </View>
  );
}

/** A bar at the foot of a phone, and a `large` card in a tablet's side column. */
export function Player(props) {
  const styles = useStyles();
  return (
    <>
      <PlayerFault />
      {props.large ? (
        <View style={styles.card}>
          <Scrubber {...props} />
          <Row style={styles.controls}>
            <BackButton />
            <PlayButton {...props} />
            <RateButton />
          </Row>
        </View>
      ) : (
        <View style={styles.bar}>
          <PlayButton {...props} />
          <BackButton />
          <Scrubber {...props} />
          <RateButton />
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles(({ color, radius, space }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 6,
    paddingLeft: space.sm,
    borderRadius: radius.card,
    backgroundColor: color.hero,
  },
  card: {
    gap: space.md,
    padding: space.gutter,
    borderRadius: radius.hero,
    backgroundColor: color.hero,
  },
  controls: { justifyContent: 'space-evenly' },
  control: { alignItems: 'center', justifyContent: 'center' },
  play: { borderRadius: radius.round, backgroundColor: color.onHero },
  largePlay: { width: 64, height: 64 },
  backCount: { position: 'absolute', fontSize: 11 },
  rate: { minWidth: 52 },
  fill: { flex: 1 },
  raised: { marginTop: -space.sm },
  times: { marginTop: -space.sm, paddingHorizontal: 10, pointerEvents: 'none' },
  largeTimes: {
    alignItems: 'baseline',
    paddingHorizontal: 10,
    marginBottom: space.sm,
  },
  clock: { fontVariant: ['tabular-nums'] },
  largeClock: { fontSize: 34, lineHeight: 42 },
}));
