import { Children } from 'react';
import { View } from 'react-native';
import { useIsTablet } from '../../hooks/useIsTablet';
import { themedStyles } from '../../theme';

/** Each child is a column on a tablet, as wide as its entry in `shares`; on a phone they stack. */
export function Columns({ shares = [], children }) {
  const styles = useStyles();
  const isTablet = useIsTablet();
  return (
    <View style={[styles.stack, isTablet && styles.sideBySide]}>
      {Children.map(children, (child, at) => (
        <View style={[styles.stack, isTablet && { flex: shares[at] ?? 1 }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  stack: { gap: space.lg },
  sideBySide: { flexDirection: 'row', gap: space.gutter },
}));
