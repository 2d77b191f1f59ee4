import { useRef, useState } from 'react';
import type { ReorderableListReorderEvent as DropEvent } from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

import type { PlanItem } from '@/domain/plan';

import { usePlanActions } from './usePlan';

/** Longer than the list's drop animation, after which it calls `onReorder`. */
const REORDER_TIMEOUT_MS = 500;

interface PlanDrop {
  /** Changes when the list's cells must remount to discard their translations. */
  resetCount: number;
  onDragEnd: (event: DropEvent) => void;
  onReorder: (event: DropEvent) => void;
}

/** Saves a drop. The list omits `onReorder` for a drop exactly on a row's offset; a timeout covers it. */
export function usePlanDrop(items: readonly PlanItem[]): PlanDrop {
  const { moveItem } = usePlanActions();
  const [resetCount, setResetCount] = useState(0);
  const reorderTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  function saveDrop({ from, to }: DropEvent): boolean {
    const item = items[from];
    return item !== undefined && moveItem(item, to);
  }

  function resetList(): void {
    setResetCount((count) => count + 1);
  }

  function startReorderTimer(event: DropEvent): void {
    reorderTimer.current = setTimeout(() => {
      saveDrop(event);
      resetList();
    }, REORDER_TIMEOUT_MS);
  }

  return {
    resetCount,
    onDragEnd: (event) => {
      'worklet';
      if (event.from !== event.to) scheduleOnRN(startReorderTimer, event);
    },
    onReorder: (event) => {
      clearTimeout(reorderTimer.current);
      if (!saveDrop(event)) resetList();
    },
  };
}
