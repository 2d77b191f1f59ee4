import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/services';
import { useShowToast } from '@/context/toast';
import type { PlanItem, PlanItemInput } from '@/domain/plan';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { useFormatter } from '@/hooks/useFormatter';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { useStoreWrite } from '@/hooks/useStoreWrite';
import {
  addPlanItem,
  listPlanItems,
  movePlanItem,
  setPlanItemDone,
  updatePlanItem,
} from '@/storage/plan/planItems';
import { planItems } from '@/storage/schema';

export function usePlanItems(date: string): PlanItem[] {
  return useStoreQuery(['planItems', date], [planItems], (store) => listPlanItems(store, date));
}

/** Updates the item `id` or adds one. A toast names the date if it is not `visibleDate`. */
export function useSavePlanItem(
  id: string | undefined,
  visibleDate: string,
): (input: PlanItemInput) => boolean {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const writeStore = useStoreWrite();
  const showToast = useShowToast();

  function confirmDate({ title, date }: PlanItemInput): void {
    if (date === visibleDate) return;
    showToast({ message: t('plan.plannedFor', { title, date: formatDate(date) }) });
  }

  return (input) =>
    writeStore(
      (store) => (id ? updatePlanItem(store, id, input) : addPlanItem(store, input)),
      () => confirmDate(input),
    );
}

interface PlanActions {
  setItemDone: (item: PlanItem, isDone: boolean) => boolean;
  moveItem: (item: PlanItem, toIndex: number) => boolean;
  deleteItem: (item: PlanItem) => boolean;
}

export function usePlanActions(): PlanActions {
  const { t } = useTranslation();
  const { systemUi } = useServices();
  const writeStore = useStoreWrite();
  const deleteWithUndo = useDeleteWithUndo(planItems);
  return {
    setItemDone: ({ id }, isDone) =>
      writeStore(
        (store) => setPlanItemDone(store, id, isDone),
        () => systemUi.playHaptic('light'),
      ),
    moveItem: ({ id }, toIndex) => writeStore((store) => movePlanItem(store, id, toIndex)),
    deleteItem: (item) => deleteWithUndo(item, t('plan.deleted', { title: item.title })),
  };
}
