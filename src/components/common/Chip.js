import { themedStyles } from '../../theme';
import { Label } from './Label';
import { Touchable } from './Touchable';

/** One of several choices. Pass `role="switch"` for one that stands alone. */
export function Chip({ title, selected = false, style, ...rest }) {
  const styles = useStyles();
  return (
    <Touchable
      repeatable
      role="radio"
      aria-checked={selected}
      style={[styles.chip, selected && styles.selected, style]}
      {...rest}
    >
      <Label kind="strong" color={selected ? 'onPrimary' : 'text'}>
        {title}
      </Label>
    </Touchable>
  );
}

const useStyles = themedStyles(({ color, radius, space }) => ({
  chip: {
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderColor: color.border,
    borderRadius: radius.round,
    backgroundColor: color.surface,
  },
  selected: { borderColor: color.primary, backgroundColor: color.primary },
}));
