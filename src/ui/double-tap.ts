import type { GestureResponderEvent } from 'react-native';

export const DOUBLE_TAP_MS = 400;
const WITHIN_POINTS = 32;

let last = { timestamp: -Infinity, pageX: 0, pageY: 0 };

/** Whether this is the second half of a double tap, which often lands on whatever the first half put in that place. */
export function isSecondTap({ nativeEvent }: GestureResponderEvent): boolean {
  // A click or a key press comes with its own count. A touch does not.
  if ('detail' in nativeEvent) return Number(nativeEvent.detail) > 1;
  const { timestamp, pageX, pageY } = nativeEvent;
  const isSecond =
    timestamp - last.timestamp < DOUBLE_TAP_MS && Math.hypot(pageX - last.pageX, pageY - last.pageY) < WITHIN_POINTS;
  if (!isSecond) last = { timestamp, pageX, pageY };
  return isSecond;
}
