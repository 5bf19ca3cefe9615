import { startOfHour } from 'date-fns/startOfHour';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const POLL_INTERVAL_MS = 60_000;

function subscribeToClock(onChange: () => void): () => void {
  const intervalId = setInterval(onChange, POLL_INTERVAL_MS);
  // Timers do not run in the background.
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(intervalId);
    subscription.remove();
  };
}

/** Returns the start of the current hour, so a screen that stays mounted follows the date. */
export function useCurrentHour(): Date {
  const timestamp = useSyncExternalStore(subscribeToClock, () => startOfHour(new Date()).getTime());
  return new Date(timestamp);
}
