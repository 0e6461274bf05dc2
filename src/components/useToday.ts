import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getToday, MINUTE_MS, type Day } from '@/src/core/dates';

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, MINUTE_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Today's date, updated after midnight and when the app returns to the foreground. */
export function useToday(): Day {
  return useSyncExternalStore(subscribeToClock, getToday);
}
