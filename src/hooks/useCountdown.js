import { useEffect, useReducer } from 'react';

/** Whole seconds left until `time` (ms), ticking down to 0. */
export function useCountdown(time) {
  const [, tick] = useReducer(count => count + 1, 0);
  const seconds = time ? Math.max(0, Math.ceil((time - Date.now()) / 1000)) : 0;
  const running = seconds > 0;
  useEffect(() => {
    const timer = running && setInterval(tick, 500);
    return () => clearInterval(timer);
  }, [running]);
  return seconds;
}
