import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { durationOf } from '../../../core/studio/timeline';
import { pause, play, seek, useEditor } from '../../stores/editor';
import { themedStyles } from '../../theme';
import { IconButton, Label, RangeSlider, Row } from '../../components/common';
import { preciseClock } from './preciseClock';

export function Transport() {
  const { t } = useTranslation('studio');
  const styles = useStyles();
  const playing = useEditor(state => state.playing);
  const time = useEditor(state => state.time);
  const duration = useEditor(state => durationOf(state.project));
  return (
    <Row style={styles.bar}>
      <IconButton
        icon={playing ? Pause : Play}
        label={t(playing ? 'pause' : 'play')}
        onPress={playing ? pause : play}
      />
      <RangeSlider
        label={t('playhead')}
        value={time}
        valueText={preciseClock(time)}
        min={0}
        max={duration}
        step={0.1}
        onChange={seek}
        style={styles.slider}
      />
      <Label kind="small" color="muted" style={styles.clock}>
        {preciseClock(time)} / {preciseClock(duration)}
      </Label>
    </Row>
  );
}

const useStyles = themedStyles(({ color, space }) => ({
  bar: {
    paddingLeft: space.sm,
    paddingRight: space.gutter,
    borderBottomWidth: 1,
    borderColor: color.border,
    backgroundColor: color.surface,
  },
  slider: { flex: 1 },
  clock: { fontVariant: ['tabular-nums'] },
}));
