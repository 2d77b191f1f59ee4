import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { IconName } from '@/constants/icons';
import type { PlanItem } from '@/domain/plan';

import { usePlanActions } from './usePlan';

const MOVES = [
  { name: 'moveUp', icon: 'arrow-up', indexOffset: -1 },
  { name: 'moveDown', icon: 'arrow-down', indexOffset: 1 },
] as const;

export interface MoveAction {
  name: string;
  label: string;
  icon: IconName;
  isAvailable: boolean;
  onPress: () => void;
}

/** The alternatives to dragging the item at `index`: arrow buttons and accessibility actions. */
export function useMoveActions(item: PlanItem, index: number, itemCount: number): MoveAction[] {
  const { t } = useTranslation();
  const { moveItem } = usePlanActions();

  function moveToIndex(toIndex: number): void {
    if (!moveItem(item, toIndex)) return;
    AccessibilityInfo.announceForAccessibility(
      t('plan.position', { position: toIndex + 1, itemCount }),
    );
  }

  return MOVES.map(({ name, icon, indexOffset }) => {
    const toIndex = index + indexOffset;
    return {
      name,
      icon,
      label: t(`plan.${name}`),
      isAvailable: toIndex >= 0 && toIndex < itemCount,
      onPress: () => moveToIndex(toIndex),
    };
  });
}
