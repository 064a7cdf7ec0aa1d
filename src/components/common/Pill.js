import { View } from 'react-native';
import { themedStyles, useTheme } from '../../theme';
import { Label } from './Label';

/** A state: coloured text on a pale tint. `tone` is a key of `theme.tone`. */
export function Pill({ title, tone = 'neutral', style, ...rest }) {
  const styles = useStyles();
  const backgroundColor = useTheme().tone[tone].tint;
  return (
    <View style={[styles.pill, { backgroundColor }, style]} {...rest}>
      <Label kind="tag" color={tone} numberOfLines={1}>
        {title}
      </Label>
    </View>
  );
}

const useStyles = themedStyles(({ radius, space }) => ({
  pill: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.round,
  },
}));
