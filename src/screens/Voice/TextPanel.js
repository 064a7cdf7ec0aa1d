import { View, useWindowDimensions } from 'react-native';
import { themedStyles } from '../../theme';
import { Row } from '../../components/common';

// Leaves the speed slider in sight on a small phone, and on a tablet on its side.
const WINDOW_SHARE = 0.27;
const LEAST_HEIGHT = 140;

/** The card that holds the text while it is not being spoken, with a toolbar under it. */
export function TextPanel({ toolbar, invalid = false, children }) {
  const styles = useStyles();
  const height = Math.max(
    LEAST_HEIGHT,
    useWindowDimensions().height * WINDOW_SHARE,
  );
  return (
    <View style={[styles.panel, invalid && styles.invalid]}>
      <View style={{ height }}>{children}</View>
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
  toolbar: {
    gap: 0,
    minHeight: size.touch + 1,
    paddingLeft: space.xs,
    paddingRight: space.lg,
    borderTopWidth: 1,
    borderColor: color.border,
  },
}));
