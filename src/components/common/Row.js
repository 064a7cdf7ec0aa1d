import { View } from 'react-native';
import { themedStyles } from '../../theme';

/** Children side by side. `wrap` lets them run on; `spread` pushes them apart. */
export function Row({ wrap = false, spread = false, style, ...rest }) {
  const styles = useStyles();
  return (
    <View
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
      {...rest}
    />
  );
}

const useStyles = themedStyles(({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
}));
