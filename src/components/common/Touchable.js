import { Pressable } from 'react-native';
import { themedStyles } from '../../theme';
import { guardTap } from './TapGuard';

/**
 * Anything that can be tapped: thumb-sized, and dimmed while pressed. A double
 * tap counts once, unless it is `repeatable`, as Undo or a skip is.
 */
export function Touchable({ style, disabled, repeatable, onPress, ...rest }) {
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
      onPress={event => {
        if (!repeatable) {
          guardTap(event?.nativeEvent);
        }
        onPress?.(event);
      }}
      {...rest}
    />
  );
}

const useStyles = themedStyles(({ size, pressed, disabled }) => ({
  target: { minHeight: size.touch, minWidth: size.touch },
  pressed,
  disabled,
}));
