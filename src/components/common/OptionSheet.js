import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { themedStyles, useTheme } from '../../theme';
import { IconBadge } from './IconBadge';
import { Label } from './Label';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

/**
 * A modal list of `options`: `[{value, title, detail?, icon?, tone?}]`.
 * Choosing one closes the sheet, then calls `onSelect(value)`.
 */
export function OptionSheet({ options, selected, onSelect, ...sheet }) {
  const styles = useStyles();
  const { color } = useTheme();
  return (
    <Sheet {...sheet}>
      <View>
        {options.map(({ value, title, detail, icon, tone }) => (
          <Touchable
            key={value}
            aria-selected={value === selected}
            style={styles.option}
            onPress={() => {
              sheet.onClose();
              onSelect(value);
            }}
          >
            {icon && <IconBadge icon={icon} tone={tone} size={36} />}
            <View style={styles.words}>
              <Label kind="strong">{title}</Label>
              {detail ? (
                <Label kind="small" color="muted">
                  {detail}
                </Label>
              ) : null}
            </View>
            {value === selected && <Check size={20} color={color.text} />}
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = themedStyles(({ space }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
}));
