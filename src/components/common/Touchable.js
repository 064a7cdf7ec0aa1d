import { Pressable } from 'react-native';
import { themedStyles } from '../../theme';

/** Anything that can be tapped: thumb-sized, and dimmed while pressed. */
export function Touchable({ style, disabled, ...rest }) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const useStyles = themedStyles(({ size, pressed, disabled }) => ({
  target: { minHeight: size.touch, minWidth: size.touch },
  pressed,
  disabled,
}));
