import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

const ENTRANCE = {
  toValue: 1,
  duration: 220,
  easing: Easing.out(Easing.cubic),
  useNativeDriver: Platform.OS !== 'web',
};

// Asked ahead, since the answer would come too late for the first frame.
let isMotionReduced = true;
const remember = isReduced => (isMotionReduced = isReduced);
AccessibilityInfo.isReduceMotionEnabled().then(remember);
AccessibilityInfo.addEventListener('reduceMotionChanged', remember);

/** An animated value that goes from 0 to 1 on mounting. With reduced motion it is 1 throughout. */
export function useEntrance() {
  const [progress] = useState(
    () => new Animated.Value(isMotionReduced ? 1 : 0),
  );
  useEffect(() => {
    const entrance = Animated.timing(progress, ENTRANCE);
    if (!isMotionReduced) {
      entrance.start();
    }
    return () => entrance.stop();
  }, [progress]);
  return progress;
}
