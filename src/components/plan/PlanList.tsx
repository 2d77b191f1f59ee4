import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { NestedReorderableList } from 'react-native-reorderable-list';

import { TAB_BAR_HEIGHT } from '@/constants/layout';
import { useToday } from '@/context/selectedDate';
import { useClockValue } from '@/context/useClockValue';
import { toLocalTime } from '@/domain/dates';
import { findPlanHighlight, type PlanItem } from '@/domain/plan';
import { usePlanDrop } from '@/hooks/plan/usePlanDrop';

import { DRAG_DELAY_MS } from './PlanItemButton';
import { PlanItemRow } from './PlanItemRow';

/**
 * Until the pan activates, scrolling and swiping get the touch. Its activation cancels the row's
 * press, so it must come after the long press that starts the drag.
 */
const PAN_DELAY_MS = DRAG_DELAY_MS + 60;
const CELL_ANIMATIONS = { opacity: 1 };
const AUTOSCROLL_OFFSET = { end: TAB_BAR_HEIGHT };

interface Props {
  date: string;
  items: PlanItem[];
  isReordering: boolean;
}

export function PlanList({ date, items, isReordering }: Props): ReactElement {
  const { resetCount, ...dropHandlers } = usePlanDrop(items);
  const panGesture = useMemo(() => Gesture.Pan().activateAfterLongPress(PAN_DELAY_MS), []);
  const today = useToday();
  const time = useClockValue(toLocalTime);
  const highlight = date === today ? findPlanHighlight(items, time) : null;
  return (
    // The list clips its cells, so it spans the card's padding to leave room for a dragged row.
    <View className="-mx-4">
      <NestedReorderableList
        data={items}
        // Cells record their offset by index, so a new item count remounts and measures them.
        keyExtractor={(item) => `${item.id}/${items.length}/${resetCount}`}
        scrollEnabled={false}
        initialNumToRender={items.length}
        panGesture={panGesture}
        cellAnimations={CELL_ANIMATIONS}
        autoscrollThresholdOffset={AUTOSCROLL_OFFSET}
        shouldUpdateActiveItem
        renderItem={({ item, index }) => (
          <PlanItemRow
            item={item}
            index={index}
            itemCount={items.length}
            highlightKind={highlight?.itemId === item.id ? highlight.kind : undefined}
            isReordering={isReordering}
          />
        )}
        {...dropHandlers}
      />
    </View>
  );
}
