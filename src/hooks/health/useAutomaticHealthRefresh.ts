import { useEffect } from 'react';

import { useHealthConnection } from '@/context/health';
import { useToday } from '@/context/selectedDate';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';

/** Checks the platform and reads it on mount, on a new day and on foreground. */
export function useAutomaticHealthRefresh(): void {
  const { refreshSamples, isBackingOff } = useHealthConnection();
  const today = useToday();
  useEffect(() => void refreshSamples(), [refreshSamples, today]);
  useForegroundEffect(() => {
    if (!isBackingOff()) void refreshSamples();
  });
}
