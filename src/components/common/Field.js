import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { themedStyles, useTheme } from '../../theme';
import { Label } from './Label';

/** A text input with its label, and its error or hint beside it. */
export function Field({
  label,
  hideLabel = false,
  icon: Icon,
  error,
  hint,
  accessory,
  style,
  inputStyle,
  onBlur,
  ...rest
}) {
  const styles = useStyles();
  const { color } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <Label kind="tag" color="muted">
          {label}
        </Label>
      )}
      <View
        style={[styles.box, focused && styles.focused, error && styles.invalid]}
      >
        {Icon && <Icon size={18} color={color.muted} style={styles.icon} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={color.muted}
          style={[styles.input, rest.multiline && styles.tall, inputStyle]}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          {...rest}
        />
        {accessory}
      </View>
      {error || hint ? (
        <Label
          kind="small"
          color={error ? 'danger' : 'muted'}
          role={error ? 'alert' : undefined}
        >
          {error || hint}
        </Label>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(({ color, radius, size, space, tone }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: color.outline,
    borderRadius: radius.control,
    backgroundColor: color.surface,
  },
  // The ring goes round the icon and the accessory too, in place of the browser's own.
  focused: {
    borderColor: color.text,
    outlineColor: color.text,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: tone.danger.text, outlineColor: tone.danger.text },
  icon: { marginLeft: space.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    padding: space.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontSize: 16,
    color: color.text,
  },
  tall: { minHeight: 112, textAlignVertical: 'top' },
}));
