import { View } from 'react-native';
import { useIsTablet } from '../../hooks/useIsTablet';
import { themedStyles } from '../../theme';
import { Row } from '../common';

/** The card that holds the text, typed or spoken, with a toolbar under it. */
export function TextPanel({ toolbar, invalid = false, children }) {
  const styles = useStyles();
  const isTablet = useIsTablet();
  return (
    <View style={[styles.panel, invalid && styles.invalid]}>
      <View style={isTablet ? styles.tall : styles.short}>{children}</View>
      <Row style={styles.toolbar}>{toolbar}</Row>
    </View>
  );
}

const useStyles = themedStyles(({ color, radius, size, space, tone }) => ({
  panel: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: color.border,
    borderRadius: radius.card,
    backgroundColor: color.surface,
  },
  invalid: { borderColor: tone.danger.text },
  short: { height: 220 },
  tall: { height: 420 },
  toolbar: {
    gap: 0,
    minHeight: size.touch + 1,
    paddingLeft: space.xs,
    paddingRight: space.lg,
    borderTopWidth: 1,
    borderColor: color.border,
  },
}));
