import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/services';
import { useShowToast } from '@/context/toast';
import { sumValues } from '@/domain/numbers';
import type { WaterEntry } from '@/domain/water';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { useFormatter } from '@/hooks/useFormatter';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { useStoreWrite } from '@/hooks/useStoreWrite';
import {
  addWaterEntry,
  listWaterEntries,
  updateWaterEntry,
  type WaterEntryInput,
} from '@/storage/nutrition/waterEntries';
import { deleteRow } from '@/storage/rows';
import { waterEntries } from '@/storage/schema';

export function useWaterEntries(date: string): WaterEntry[] {
  return useStoreQuery(['waterEntries', date], [waterEntries], (store) =>
    listWaterEntries(store, date),
  );
}

export function useWaterTotalMl(date: string): number {
  return sumValues(useWaterEntries(date).map((entry) => entry.amountMl));
}

interface WaterActions {
  logWater: (input: WaterEntryInput) => boolean;
  updateWater: (id: string, input: WaterEntryInput) => boolean;
  deleteWater: (entry: WaterEntry) => boolean;
}

export function useWaterActions(): WaterActions {
  const { t } = useTranslation();
  const { systemUi } = useServices();
  const { formatVolume } = useFormatter();
  const writeStore = useStoreWrite();
  const showToast = useShowToast();
  const deleteWithUndo = useDeleteWithUndo(waterEntries);

  function confirmEntry(entry: WaterEntry): void {
    systemUi.playHaptic('light');
    showToast({
      message: t('water.logged', { amount: formatVolume(entry.amountMl) }),
      onUndo: () => writeStore((store) => deleteRow(store, waterEntries, entry.id)),
    });
  }

  return {
    logWater: (input) => writeStore((store) => addWaterEntry(store, input), confirmEntry),
    updateWater: (id, input) => writeStore((store) => updateWaterEntry(store, id, input)),
    deleteWater: (entry) =>
      deleteWithUndo(entry, t('water.deleted', { amount: formatVolume(entry.amountMl) })),
  };
}
