// A tap often replaces its own button, as Start does with Stop, and the second
// half of a double tap then lands on the new one. So the spot is guarded, not the button.
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const GUARD_MS = 350;
const REACH = 28;

const useGuard = create(() => ({ spot: null }));
let timer;

/** A press by key or screen reader has no place, and needs no guard. */
export function guardTap({ pageX, pageY } = {}) {
  if (pageX > 0 && pageY > 0) {
    clearTimeout(timer);
    timer = setTimeout(() => useGuard.setState({ spot: null }), GUARD_MS);
    useGuard.setState({ spot: { left: pageX - REACH, top: pageY - REACH } });
  }
}

const swallow = () => true;

export function TapGuard() {
  const spot = useGuard(guard => guard.spot);
  return (
    spot && (
      <View
        aria-hidden
        collapsable={false}
        onStartShouldSetResponder={swallow}
        style={[styles.guard, spot]}
      />
    )
  );
}

const styles = StyleSheet.create({
  guard: {
    position: 'absolute',
    width: 2 * REACH,
    height: 2 * REACH,
    userSelect: 'none',
  },
});
