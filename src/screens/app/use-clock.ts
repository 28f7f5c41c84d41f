import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const TICK_MS = 5000;

function onTick(tick: () => void): () => void {
  const timer = setInterval(tick, TICK_MS);
  const waking = AppState.addEventListener('change', tick);
  return () => {
    clearInterval(timer);
    waking.remove();
  };
}

/** Something read from the clock, such as the date. The screen is drawn again only when it changes. */
export const useClock = <Value extends string | number | boolean>(read: () => Value): Value =>
  useSyncExternalStore(onTick, read);
