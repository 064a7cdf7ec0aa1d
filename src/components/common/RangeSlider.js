import Slider from '@react-native-community/slider';
import { Platform, View } from 'react-native';
import { themedStyles, useTheme } from '../../theme';

const STEPS = {
  increment: 1,
  decrement: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  End: Infinity,
  Home: -Infinity,
};
const READER_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

// Phones take only whole numbers here, and read out the text instead.
const numericValue = (now, min, max) =>
  Platform.OS === 'web' && {
    'aria-valuenow': now,
    'aria-valuemin': min,
    'aria-valuemax': max,
  };

/**
 * A slider that also answers keys and screen readers, which the library's does
 * not in a browser. `onChange` fires while it moves, `onCommit` on release.
 */
export function RangeSlider({
  label,
  value,
  valueText = String(value),
  min,
  max,
  step,
  onChange,
  onCommit,
  style,
  ...rest
}) {
  const styles = useStyles();
  const { color } = useTheme();
  const settle = raw => Number(Math.min(max, Math.max(min, raw)).toFixed(4));
  const nudge = name => {
    const next = settle(value + STEPS[name] * step);
    onChange?.(next);
    onCommit?.(next);
  };
  const onKeyDown = event => {
    if (event.nativeEvent.key in STEPS) {
      event.preventDefault();
      nudge(event.nativeEvent.key);
    }
  };
  return (
    <View
      accessible
      focusable
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      {...numericValue(value, min, max)}
      accessibilityActions={READER_ACTIONS}
      onAccessibilityAction={event => nudge(event.nativeEvent.actionName)}
      onKeyDown={onKeyDown}
      style={style}
    >
      <View aria-hidden>
        <Slider
          style={styles.slider}
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={step}
          onValueChange={raw => onChange?.(settle(raw))}
          onSlidingComplete={raw => onCommit?.(settle(raw))}
          minimumTrackTintColor={color.primary}
          maximumTrackTintColor={color.outline}
          thumbTintColor={color.primary}
          tapToSeek
          {...rest}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ size }) => ({
  slider: { height: size.touch },
}));
