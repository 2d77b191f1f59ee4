import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from './services';

/** Derives a value from the current time, and derives it again every minute and on foreground. */
export function useClockValue(deriveValue: (instant: number) => string): string {
  const { clock, appState } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribeClock = clock.subscribe(listener);
      const unsubscribeAppState = appState.subscribe(listener);
      return () => {
        unsubscribeClock();
        unsubscribeAppState();
      };
    },
    [clock, appState],
  );
  return useSyncExternalStore(subscribe, () => deriveValue(clock.getTime()));
}
