import { useQuery } from '@tanstack/react-query';
import Minus from 'lucide-react-native/icons/minus';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import {
  Button,
  ErrorNotice,
  IconButton,
  Label,
  RangeSlider,
  Row,
  Sheet,
} from '../../../components/common';
import { useAction } from '../../../hooks/useAction';
import { useDesk, useDuration, usePlayer } from '../../../hooks/useDesk';
import { readLevels } from '../../../services/transcript/audio';
import {
  moveLine,
  SHORTEST_LINE_SEC,
} from '../../../services/transcript/edits';
import { themedStyles, useTheme } from '../../../theme';
import { formatClock } from '../../../utils/format';

const AROUND_SEC = 2;
const STEP_SEC = 0.05;
const NUDGE_SEC = 0.1;
const HEARD_SEC = 1.2;
const BARS = 100;
const HEIGHT = 64;

const hundredths = seconds => Math.round(seconds * 100);
const preciseClock = seconds =>
  `${formatClock(hundredths(seconds) / 100)}.${String(hundredths(seconds) % 100).padStart(2, '0')}`;

function Waveform({ shown, span }) {
  const { jobId } = useDesk();
  const { color, tone } = useTheme();
  const position = usePlayer(state => (state.playing ? state.position : null));
  const { data: levels = [], error } = useQuery({
    queryKey: ['levels', jobId, shown],
    queryFn: () => readLevels(jobId, shown.start, shown.end, BARS),
  });
  const xOf = seconds =>
    ((seconds - shown.start) * BARS) / (shown.end - shown.start);
  const [from, to] = [xOf(span.start), xOf(span.end)];
  const bars = isInside =>
    levels
      .map((level, at) => {
        const height = Math.max(2, level * (HEIGHT - 8));
        return (at + 0.5 >= from && at + 0.5 <= to) === isInside
          ? `M${at + 0.5} ${(HEIGHT - height) / 2}v${height}`
          : '';
      })
      .join('');
  return (
    <>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${BARS} ${HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Rect
          x={from}
          width={to - from}
          height={HEIGHT}
          fill={tone.info.tint}
        />
        <Path d={bars(false)} stroke={color.outline} strokeWidth={0.6} />
        <Path d={bars(true)} stroke={tone.info.text} strokeWidth={0.6} />
        {position !== null && (
          <Rect
            x={xOf(position)}
            width={0.5}
            height={HEIGHT}
            fill={color.text}
          />
        )}
      </Svg>
      <ErrorNotice error={error} />
    </>
  );
}

/** Moves a line's start and end against its sound. Each move plays the edge that moved. */
export function TimesSheet({ id, lines, onClose }) {
  const { t } = useTranslation('transcript');
  const styles = useStyles();
  const { jobId, player } = useDesk();
  const [{ line, before, after }] = useState(() => {
    const at = lines.findIndex(other => other.id === id);
    return { line: lines[at], before: lines[at - 1], after: lines[at + 1] };
  });
  const durationSec = Math.max(useDuration(jobId), line.end);
  const [span, setSpan] = useState({ start: line.start, end: line.end });
  const save = useAction(
    () => moveLine(line, span, { before, after }),
    onClose,
  );
  const shown = {
    start: Math.max(0, line.start - AROUND_SEC),
    end: Math.min(durationSec, line.end + AROUND_SEC),
  };
  // A neighbour gives up time, but never all of it.
  const limits = {
    start: [
      Math.min(
        line.start,
        Math.max(shown.start, before ? before.start + SHORTEST_LINE_SEC : 0),
      ),
      span.end - SHORTEST_LINE_SEC,
    ],
    end: [
      span.start + SHORTEST_LINE_SEC,
      Math.max(
        line.end,
        Math.min(shown.end, after ? after.end - SHORTEST_LINE_SEC : Infinity),
      ),
    ],
  };
  function move(edge, seconds) {
    const [least, most] = limits[edge];
    const moved = {
      ...span,
      [edge]: hundredths(Math.max(least, Math.min(most, seconds))) / 100,
    };
    setSpan(moved);
    return moved;
  }
  function moveAndHear(edge, seconds) {
    const { start, end } = move(edge, seconds);
    edge === 'start'
      ? player.play(start, Math.min(end, start + HEARD_SEC))
      : player.play(Math.max(start, end - HEARD_SEC), end);
  }
  return (
    <Sheet
      title={t('timesTitle')}
      onClose={onClose}
      footer={
        <Row>
          <Button
            kind="quiet"
            icon={Play}
            title={t('replay')}
            onPress={() => player.play(span.start, span.end)}
          />
          <Button
            title={t('save')}
            busy={save.busy}
            style={styles.fill}
            onPress={() => save.run()}
          />
        </Row>
      }
    >
      <Label numberOfLines={2}>{line.text}</Label>
      <View style={styles.wave}>
        <Waveform shown={shown} span={span} />
      </View>
      {['start', 'end'].map(edge => (
        <View key={edge}>
          <Row style={styles.edge}>
            <Label kind="strong" style={styles.fill}>
              {t(`edges.${edge}.name`)}
            </Label>
            <IconButton
              icon={Minus}
              label={t(`edges.${edge}.earlier`)}
              onPress={() => moveAndHear(edge, span[edge] - NUDGE_SEC)}
            />
            <Label kind="strong" style={styles.clock}>
              {preciseClock(span[edge])}
            </Label>
            <IconButton
              icon={Plus}
              label={t(`edges.${edge}.later`)}
              onPress={() => moveAndHear(edge, span[edge] + NUDGE_SEC)}
            />
          </Row>
          <RangeSlider
            label={t(`edges.${edge}.name`)}
            value={span[edge]}
            valueText={preciseClock(span[edge])}
            min={shown.start}
            max={shown.end}
            lowerLimit={limits[edge][0]}
            upperLimit={limits[edge][1]}
            step={STEP_SEC}
            onChange={seconds => move(edge, seconds)}
            onCommit={seconds => moveAndHear(edge, seconds)}
          />
        </View>
      ))}
      <ErrorNotice error={save.error} />
    </Sheet>
  );
}

const useStyles = themedStyles(({ space }) => ({
  fill: { flex: 1 },
  // In line with the centre of a slider's thumb.
  wave: { gap: space.sm, paddingHorizontal: 10 },
  edge: { marginBottom: -space.sm },
  clock: { fontVariant: ['tabular-nums'] },
}));
