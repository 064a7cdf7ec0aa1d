import { formatClock } from '../../utils/format';

/** 75.26 → 1:15.3 */
export function preciseClock(seconds) {
  const tenths = Math.round(seconds * 10);
  return `${formatClock(tenths / 10)}.${tenths % 10}`;
}

export const spanText = ({ start, end }) =>
  `${preciseClock(start)} – ${preciseClock(end)}`;
