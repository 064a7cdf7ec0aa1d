import { View } from 'react-native';
import { themedStyles } from '../../theme';

/** `share` runs from 0 to 1. */
export function ProgressBar({ share, label }) {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, share || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles(({ color, radius }) => ({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: color.border,
  },
  fill: { height: '100%', backgroundColor: color.primary },
}));
