import { View } from 'react-native';
import { Label, Touchable } from '../../components/common';
import { themedStyles } from '../../theme';

/** A few choices side by side: `[{value, title, label?}]`. With `fill` they share the width. */
export function Segments({ label, options, selected, onSelect, fill = false }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <View style={styles.track} />
      {options.map(({ value, title, label: name }) => (
        <Touchable
          key={value}
          repeatable
          role="radio"
          aria-label={name}
          aria-checked={value === selected}
          style={[styles.option, fill && styles.fill]}
          onPress={() => onSelect(value)}
        >
          <View style={[styles.face, value === selected && styles.chosen]}>
            <Label
              kind="strong"
              color={value === selected ? 'onPrimary' : 'muted'}
              numberOfLines={1}
            >
              {title}
            </Label>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ color, radius, space }) => ({
  group: { flexDirection: 'row', paddingHorizontal: 2 },
  track: {
    position: 'absolute',
    top: 5,
    right: 0,
    bottom: 5,
    left: 0,
    borderWidth: 1,
    borderColor: color.border,
    borderRadius: radius.round,
    backgroundColor: color.surface,
  },
  option: { paddingVertical: 7 },
  fill: { flex: 1 },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.round,
  },
  chosen: { backgroundColor: color.primary },
}));
