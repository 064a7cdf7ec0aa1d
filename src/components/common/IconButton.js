import { themedStyles, useTheme } from '../../theme';
import { Touchable } from './Touchable';

/** `label` is what a screen reader says. `filled` draws it as a dark disc. */
export function IconButton({
  icon: Icon,
  label,
  filled = false,
  iconSize = 22,
  color = filled ? 'onPrimary' : 'text',
  style,
  ...rest
}) {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <Touchable
      repeatable
      aria-label={label}
      style={[styles.button, filled && styles.filled, style]}
      {...rest}
    >
      <Icon
        size={iconSize}
        strokeWidth={1.8}
        color={theme.color[color] ?? theme.tone[color].text}
      />
    </Touchable>
  );
}

const useStyles = themedStyles(({ color, radius }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  filled: { backgroundColor: color.primary },
}));
