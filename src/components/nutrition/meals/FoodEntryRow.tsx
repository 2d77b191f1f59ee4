import { memo, type ReactElement } from 'react';

import { EntryRow } from '@/components/nutrition/EntryRow';
import { FoodEntrySheet } from '@/components/nutrition/forms/FoodEntrySheet';
import { useSheets } from '@/context/sheets';
import type { FoodEntry } from '@/domain/nutrition';
import { useFoodEntryActions } from '@/hooks/nutrition/useFoodEntries';
import { useNutrientFormatter } from '@/hooks/nutrition/useNutrientFormatter';
import { useFormatter } from '@/hooks/useFormatter';

interface Props {
  entry: FoodEntry;
}

export const FoodEntryRow = memo(function FoodEntryRow({ entry }: Props): ReactElement {
  const { formatNumber } = useFormatter();
  const { formatGrams, formatProtein } = useNutrientFormatter();
  const { openSheet } = useSheets();
  const { deleteEntry } = useFoodEntryActions();
  return (
    <EntryRow
      title={entry.foodName}
      subtitle={`${formatGrams(entry.amountG)} · ${formatProtein(entry.proteinG)}`}
      value={formatNumber(entry.kcal)}
      unit="kcal"
      origin={entry.origin}
      onPress={() => openSheet(<FoodEntrySheet entry={entry} />)}
      onDelete={() => deleteEntry(entry)}
    />
  );
});
