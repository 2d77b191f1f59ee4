import { useState } from 'react';

import type { FoodInput } from '@/domain/foodForms';
import type { Food, RankedFood } from '@/domain/foods';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { useStoreWrite } from '@/hooks/useStoreWrite';
import { listRankedFoods, updateFood } from '@/storage/nutrition/foods';
import { deleteRow, findRow } from '@/storage/rows';
import { foodEntries, foods } from '@/storage/schema';

/** Keeps the order of the first render, so that logging moves no row. New foods come first. */
export function useRankedFoods(): RankedFood[] {
  const rankedFoods = useStoreQuery(['rankedFoods'], [foods, foodEntries], listRankedFoods);
  const [ranksById] = useState(() => new Map(rankedFoods.map(({ id }, rank) => [id, rank])));
  const getRank = ({ id }: Food): number => ranksById.get(id) ?? -1;
  return [...rankedFoods].sort((a, b) => getRank(a) - getRank(b));
}

export function useFood(id: string): Food | null {
  return useStoreQuery(['food', id], [foods], (store) => findRow(store, foods, id) ?? null);
}

interface FoodActions {
  updateFood: (id: string, input: FoodInput) => boolean;
  deleteFood: (id: string) => boolean;
}

export function useFoodActions(): FoodActions {
  const writeStore = useStoreWrite();
  return {
    updateFood: (id, input) => writeStore((store) => updateFood(store, id, input)),
    deleteFood: (id) => writeStore((store) => deleteRow(store, foods, id)),
  };
}
