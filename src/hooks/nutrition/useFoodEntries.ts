import { useTranslation } from 'react-i18next';

import type { FoodEntryInput } from '@/domain/foodForms';
import type { Food } from '@/domain/foods';
import { sumNutrients, type DatedMeal, type FoodEntry, type Nutrients } from '@/domain/nutrition';
import type { RowFields } from '@/domain/rows';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { useLogConfirmation } from '@/hooks/useLogConfirmation';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { useStoreWrite } from '@/hooks/useStoreWrite';
import {
  addFoodEntry,
  copyFoodEntries,
  listFoodEntries,
  updateFoodEntry,
} from '@/storage/nutrition/foodEntries';
import { addFood } from '@/storage/nutrition/foods';
import { deleteRow } from '@/storage/rows';
import { foodEntries } from '@/storage/schema';

import { useNutrientFormatter } from './useNutrientFormatter';

export function useFoodEntries(date: string): FoodEntry[] {
  return useStoreQuery(['foodEntries', date], [foodEntries], (store) =>
    listFoodEntries(store, date),
  );
}

export function useMealEntries({ date, meal }: DatedMeal): FoodEntry[] {
  return useFoodEntries(date).filter((entry) => entry.meal === meal);
}

export function useNutrientTotals(date: string): Nutrients {
  return sumNutrients(useFoodEntries(date));
}

interface FoodEntryActions {
  logFood: (food: Food, input: FoodEntryInput) => boolean;
  /** Saves the food and its first entry together. Undo removes only the entry. */
  logNewFood: (food: RowFields<Food>, input: FoodEntryInput) => boolean;
  copyEntries: (entries: readonly FoodEntry[], date: string) => boolean;
  updateEntry: (id: string, input: FoodEntryInput) => boolean;
  deleteEntry: (entry: FoodEntry) => boolean;
}

export function useFoodEntryActions(): FoodEntryActions {
  const { t } = useTranslation();
  const { formatGrams } = useNutrientFormatter();
  const writeStore = useStoreWrite();
  const confirmLogged = useLogConfirmation((store, id) => deleteRow(store, foodEntries, id));
  const deleteWithUndo = useDeleteWithUndo(foodEntries);

  function confirmEntry(entry: FoodEntry): void {
    const amount = formatGrams(entry.amountG);
    confirmLogged([entry], t('nutrition.logged', { amount, name: entry.foodName }));
  }

  return {
    logFood: (food, input) => writeStore((store) => addFoodEntry(store, food, input), confirmEntry),
    logNewFood: (food, input) =>
      writeStore((store) => addFoodEntry(store, addFood(store, food), input), confirmEntry),
    copyEntries: (entries, date) =>
      writeStore(
        (store) => copyFoodEntries(store, entries, date),
        (copies) => confirmLogged(copies, t('nutrition.copied', { count: copies.length })),
      ),
    updateEntry: (id, input) => writeStore((store) => updateFoodEntry(store, id, input)),
    deleteEntry: (entry) => deleteWithUndo(entry, t('nutrition.deleted', { name: entry.foodName })),
  };
}
