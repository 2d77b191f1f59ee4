import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/context/services';

/** Calls `onForeground` each time the app becomes active again. */
export function useForegroundEffect(onForeground: () => void): void {
  const { appState } = useServices();
  const handleForeground = useEffectEvent(onForeground);
  useEffect(
    () =>
      appState.subscribe((status) => {
        if (status === 'active') handleForeground();
      }),
    [appState],
  );
}
