import { useTranslation } from 'react-i18next';
import { MAX_SPEED, MIN_SPEED } from '../../../core/voices';
import { themedStyles } from '../../theme';
import { Label, RangeSlider, Row } from '../../components/common';

const STEP = 0.1;

export const formatSpeed = speed => `${speed.toFixed(1)}×`;

export function SpeedControl({ speed, plain = false, ...slider }) {
  const { t } = useTranslation('voice');
  const styles = useStyles();
  return (
    <Row style={[styles.row, !plain && styles.card]}>
      <Label kind="strong" aria-hidden>
        {t('speed')}
      </Label>
      <RangeSlider
        label={t('speed')}
        value={speed}
        valueText={formatSpeed(speed)}
        min={MIN_SPEED}
        max={MAX_SPEED}
        step={STEP}
        style={styles.slider}
        {...slider}
      />
      <Label kind="strong" aria-hidden style={styles.value}>
        {formatSpeed(speed)}
      </Label>
    </Row>
  );
}

const useStyles = themedStyles(({ color, radius, space }) => ({
  row: { gap: space.md },
  card: {
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: color.border,
    borderRadius: radius.card,
    backgroundColor: color.surface,
  },
  slider: { flex: 1 },
  value: { minWidth: 36, textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
