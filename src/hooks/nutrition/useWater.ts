import { useTranslation } from 'react-i18next';

import { convertFromMl, sumVolumesMl } from '@/domain/units';
import type { WaterEntry } from '@/domain/water';
import { useProfile } from '@/hooks/settings/useProfile';
import { useTargets } from '@/hooks/settings/useTargets';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { useFormatter } from '@/hooks/useFormatter';
import { useLogConfirmation } from '@/hooks/useLogConfirmation';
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

/** The day's total and target, in the display unit. */
export function useWaterProgress(date: string): { value: number; target: number; unit: string } {
  const unit = useProfile().unitVolume;
  const amountsMl = useWaterEntries(date).map((entry) => entry.amountMl);
  return {
    value: convertFromMl(sumVolumesMl(amountsMl, unit), unit),
    target: convertFromMl(useTargets(date).waterTargetMl, unit),
    unit,
  };
}

interface WaterActions {
  logWater: (input: WaterEntryInput) => boolean;
  updateWater: (id: string, input: WaterEntryInput) => boolean;
  deleteWater: (entry: WaterEntry) => boolean;
}

export function useWaterActions(): WaterActions {
  const { t } = useTranslation();
  const { formatVolume } = useFormatter();
  const writeStore = useStoreWrite();
  const confirmLogged = useLogConfirmation((store, id) => deleteRow(store, waterEntries, id));
  const deleteWithUndo = useDeleteWithUndo(waterEntries);

  function confirmEntry(entry: WaterEntry): void {
    confirmLogged([entry], t('water.logged', { amount: formatVolume(entry.amountMl) }));
  }

  return {
    logWater: (input) => writeStore((store) => addWaterEntry(store, input), confirmEntry),
    updateWater: (id, input) => writeStore((store) => updateWaterEntry(store, id, input)),
    deleteWater: (entry) =>
      deleteWithUndo(entry, t('water.deleted', { amount: formatVolume(entry.amountMl) })),
  };
}
