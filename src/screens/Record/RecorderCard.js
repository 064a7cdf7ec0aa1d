import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Card, Label, Row } from '../../components/common';
import { useIsTablet } from '../../hooks/useIsTablet';
import { METER_BARS, useRecorder } from '../../stores/recorder';
import { themedStyles, useTheme } from '../../theme';
import { formatClock } from '../../utils/format';

const BAR_WIDTH = 4;
const BAR_STEP = 7;
const METER_HEIGHT = 44;

function LevelMeter({ ink }) {
  const { t } = useTranslation('record');
  const levels = useRecorder(state => state.levels);
  return (
    <Svg
      role="img"
      aria-label={t('level')}
      width={METER_BARS * BAR_STEP}
      height={METER_HEIGHT}
    >
      {levels.map((level, position) => {
        const height = Math.max(BAR_WIDTH, level ** 2 * METER_HEIGHT);
        return (
          <Rect
            key={position}
            x={position * BAR_STEP}
            y={(METER_HEIGHT - height) / 2}
            width={BAR_WIDTH}
            height={height}
            rx={BAR_WIDTH / 2}
            fill={ink}
          />
        );
      })}
    </Svg>
  );
}

/** What the recorder is doing, as a key of the `state` strings. */
export const selectState = ({ phase, trouble }) =>
  phase === 'recording' && trouble && trouble !== 'silent' ? trouble : phase;

export function RecorderCard() {
  const { t } = useTranslation('record');
  const styles = useStyles();
  const { color } = useTheme();
  const state = useRecorder(selectState);
  const seconds = useRecorder(recorder => recorder.seconds);
  const minHeight = useWindowDimensions().height * (useIsTablet() ? 0.4 : 0.25);
  const isLive = state === 'recording';
  const ink = isLive ? color.recording : color.outline;
  return (
    <Card style={[styles.card, { minHeight }, isLive && styles.live]}>
      <Row>
        <Mic size={22} color={ink} strokeWidth={1.8} />
        <Label kind="title" aria-live="polite">
          {t(`state.${state}`)}
        </Label>
      </Row>
      <Label kind="timer" role="timer" numberOfLines={1} adjustsFontSizeToFit>
        {formatClock(seconds)}
      </Label>
      <LevelMeter ink={ink} />
    </Card>
  );
}

const useStyles = themedStyles(({ color, radius, space, tone }) => ({
  card: {
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: space.sm,
    paddingVertical: space.gutter,
    borderRadius: radius.hero,
  },
  live: { borderColor: color.recording, backgroundColor: tone.danger.tint },
}));
