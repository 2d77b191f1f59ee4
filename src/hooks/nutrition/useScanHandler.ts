import { useRef } from 'react';

import { useServices } from '@/context/services';
import { normalizeBarcode } from '@/domain/barcodes';

/** A scanned barcode must be out of view for this long before it counts as a new scan. */
const RESCAN_DELAY_MS = 1500;

/** Turns the camera's repeated detections into one `onScan`, with a haptic, for each scan. */
export function useScanHandler(
  isPaused: boolean,
  onScan: (barcode: string) => void,
): (text: string) => void {
  const { clock, systemUi } = useServices();
  const lastScan = useRef({ barcode: '', seenAt: 0 });
  return (text) => {
    const barcode = normalizeBarcode(text);
    if (barcode === null) return;

    const seenAt = clock.getTime();
    if (barcode === lastScan.current.barcode) {
      const isStillInView = seenAt - lastScan.current.seenAt < RESCAN_DELAY_MS;
      lastScan.current.seenAt = seenAt;
      if (isStillInView) return;
    }
    if (isPaused) return;

    lastScan.current = { barcode, seenAt };
    systemUi.playHaptic('success');
    onScan(barcode);
  };
}
