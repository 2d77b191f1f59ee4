import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useHealthStores } from '@/context/health';
import { useServices } from '@/context/services';
import type { ExportArea, ExportFormat } from '@/domain/export/formats';
import { useProfile } from '@/hooks/settings/useProfile';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { countAreaRows } from '@/storage/export/exportRows';
import { EXPORT_TABLES } from '@/storage/export/exportTables';
import { shareExport } from '@/storage/export/shareExport';

export function useAreaRowCount(area: ExportArea): number {
  const stores = useHealthStores();
  const tables = EXPORT_TABLES.filter((entry) => entry.area === area).map(({ table }) => table);
  return useStoreQuery(['exportRowCount', area], tables, () => countAreaRows(stores, area));
}

interface ExportControls {
  /** From 0 to 1; null while no export is running. */
  progress: number | null;
  hasFailed: boolean;
  startExport: (format: ExportFormat) => void;
  cancelExport: () => void;
}

/** Runs one export at a time, and cancels it when its screen closes. */
export function useExport(): ExportControls {
  const { t } = useTranslation();
  const { fileSharing, crashReporter } = useServices();
  const { currency } = useProfile();
  const stores = useHealthStores();
  const [progress, setProgress] = useState<number | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const runningExport = useRef<AbortController | null>(null);

  useEffect(() => () => runningExport.current?.abort(), []);

  function startExport(format: ExportFormat): void {
    if (runningExport.current) return;
    runningExport.current = new AbortController();
    const { signal } = runningExport.current;
    setHasFailed(false);
    setProgress(0);
    shareExport(fileSharing, { stores, format, currency, t, signal, onProgress: setProgress })
      .finally(() => {
        runningExport.current = null;
        setProgress(null);
      })
      .catch((error) => {
        crashReporter.reportError(error);
        setHasFailed(true);
      });
  }

  return { progress, hasFailed, startExport, cancelExport: () => runningExport.current?.abort() };
}
