import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '../../theme';
import { formatClock } from '../../utils/format';
import { Label } from '../common';

/** Says, between two lines, that audio is missing there and why. */
export function GapMark({ gap }) {
  const { t } = useTranslation('record');
  const styles = useStyles();
  return (
    <View style={styles.mark}>
      <View style={styles.rule} />
      <Label kind="tag" color="waiting" style={styles.words}>
        {t(`gap.${gap.reason}`, {
          at: formatClock(gap.atSec),
          length: formatClock(Math.round(gap.durationSec)),
        })}
      </Label>
      <View style={styles.rule} />
    </View>
  );
}

const useStyles = themedStyles(({ color, space }) => ({
  mark: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
  },
  rule: { flexGrow: 1, minWidth: 12, height: 1, backgroundColor: color.border },
  words: { flexShrink: 1, textAlign: 'center' },
}));
