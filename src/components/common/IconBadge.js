import { View } from 'react-native';
import { themedStyles, useTheme } from '../../theme';

/** A thin icon in a pale circle of its own colour. */
export function IconBadge({ icon: Icon, tone = 'neutral', size = 40 }) {
  const styles = useStyles();
  const { text, tint } = useTheme().tone[tone];
  return (
    <View
      style={[
        styles.badge,
        { width: size, height: size, backgroundColor: tint },
      ]}
    >
      <Icon size={size * 0.46} color={text} strokeWidth={1.8} />
    </View>
  );
}

const useStyles = themedStyles(({ radius }) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
}));
