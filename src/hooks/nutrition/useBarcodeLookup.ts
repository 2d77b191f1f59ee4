import { useEffect, useEffectEvent, useState } from 'react';

import { createApiClient } from '@/api/client';
import { useServices } from '@/context/services';
import { useStore } from '@/context/store';
import type { LookupResult } from '@/domain/foods';
import { lookUpBarcode } from '@/storage/nutrition/lookUpBarcode';

interface BarcodeLookup {
  /** The barcode that is being looked up. */
  pendingBarcode: string | null;
  /** Does nothing while a lookup is pending. */
  startLookup: (barcode: string) => void;
  cancelLookup: () => void;
}

/** Runs one lookup at a time. Cancelling or unmounting aborts it without calling `onResult`. */
export function useBarcodeLookup(onResult: (result: LookupResult) => void): BarcodeLookup {
  const store = useStore();
  const { apiUrl, networkStatus } = useServices();
  const [pendingBarcode, setPendingBarcode] = useState<string | null>(null);
  const handleResult = useEffectEvent(onResult);

  useEffect(() => {
    if (pendingBarcode === null) return;
    const controller = new AbortController();
    const { signal } = controller;
    const client = createApiClient(apiUrl);
    const isOnline = networkStatus.isOnline();
    void lookUpBarcode(pendingBarcode, { store, client, isOnline, signal }).then((result) => {
      if (signal.aborted) return;
      setPendingBarcode(null);
      handleResult(result);
    });
    return () => controller.abort();
  }, [pendingBarcode, store, apiUrl, networkStatus]);

  return {
    pendingBarcode,
    startLookup: (barcode) => setPendingBarcode((current) => current ?? barcode),
    cancelLookup: () => setPendingBarcode(null),
  };
}
