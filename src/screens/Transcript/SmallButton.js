import { View } from 'react-native';
import { Label, Touchable } from '../../components/common';
import { themedStyles, useTheme } from '../../theme';

/** A low, tinted button that is still thumb-sized to the touch. */
export function SmallButton({
  icon: Icon,
  title,
  tone = 'neutral',
  kind = 'strong',
  ...rest
}) {
  const styles = useStyles();
  const theme = useTheme();
  const { text, tint } = theme.tone[tone];
  const isPlain = tone === 'neutral';
  return (
    <Touchable style={styles.target} {...rest}>
      <View
        style={[
          styles.face,
          isPlain ? styles.plain : { backgroundColor: tint },
        ]}
      >
        {Icon && <Icon size={16} color={text} />}
        <Label
          kind={kind}
          color={isPlain ? 'text' : tone}
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </Label>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ color, radius, space }) => ({
  target: { justifyContent: 'center', maxWidth: '100%' },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 34,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
  },
  plain: {
    borderWidth: 1,
    borderColor: color.border,
    backgroundColor: color.surface,
  },
  title: { flexShrink: 1 },
}));
