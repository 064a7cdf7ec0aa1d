import { TextInput, View } from 'react-native';
import { themedStyles, useTheme } from '../../theme';
import { Label } from './Label';

/** A text input with its label, and its error or hint beside it. */
export function Field({
  label,
  hideLabel = false,
  error,
  hint,
  accessory,
  style,
  inputStyle,
  ...rest
}) {
  const styles = useStyles();
  const { color } = useTheme();
  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <Label kind="tag" color="muted">
          {label}
        </Label>
      )}
      <View style={[styles.box, error && styles.invalid]}>
        <TextInput
          aria-label={label}
          placeholderTextColor={color.muted}
          style={[styles.input, rest.multiline && styles.tall, inputStyle]}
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
  invalid: { borderColor: tone.danger.text },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    padding: space.md,
    borderRadius: radius.control,
    fontSize: 16,
    color: color.text,
  },
  tall: { minHeight: 112, textAlignVertical: 'top' },
}));
