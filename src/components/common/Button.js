import { ActivityIndicator } from 'react-native';
import { themedStyles, useTheme } from '../../theme';
import { Label } from './Label';
import { Touchable } from './Touchable';

const INK = {
  filled: 'onPrimary',
  outline: 'text',
  quiet: 'text',
  danger: 'onRecording',
  onHero: 'hero',
  quietOnHero: 'onHero',
};

/** `kind`: filled, outline, quiet, danger, onHero or quietOnHero. */
export function Button({
  title,
  icon: Icon,
  kind = 'filled',
  busy = false,
  disabled = false,
  style,
  ...rest
}) {
  const styles = useStyles();
  const ink = useTheme().color[INK[kind]];
  return (
    <Touchable
      aria-label={title}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[kind], style]}
      {...rest}
    >
      {busy && <ActivityIndicator size="small" color={ink} />}
      {!busy && Icon && <Icon size={18} color={ink} strokeWidth={2} />}
      <Label kind="strong" color={INK[kind]} style={styles.title}>
        {title}
      </Label>
    </Touchable>
  );
}

const useStyles = themedStyles(({ color, radius, space }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  title: { flexShrink: 1, textAlign: 'center' },
  filled: { backgroundColor: color.primary },
  outline: { borderWidth: 1.5, borderColor: color.primary },
  quiet: { backgroundColor: color.quiet },
  danger: { backgroundColor: color.recording },
  onHero: { backgroundColor: color.onHero },
  quietOnHero: { backgroundColor: color.heroWash },
}));
