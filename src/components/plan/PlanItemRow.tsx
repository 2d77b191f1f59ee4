import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsActive } from 'react-native-reorderable-list';

import { Checkbox } from '@/components/ui/Checkbox';
import { Divider } from '@/components/ui/Divider';
import { IconButton } from '@/components/ui/IconButton';
import { SwipeableRow } from '@/components/ui/SwipeableRow';
import { SHADOWS } from '@/constants/layout';
import type { PlanHighlight, PlanItem } from '@/domain/plan';
import { useMoveActions } from '@/hooks/plan/useMoveActions';
import { usePlanActions } from '@/hooks/plan/usePlan';
import { useIsCompact } from '@/hooks/useIsCompact';

import { PlanItemButton } from './PlanItemButton';

interface Props {
  item: PlanItem;
  index: number;
  itemCount: number;
  highlightKind: PlanHighlight['kind'] | undefined;
  /** Shows the arrow buttons. */
  isReordering: boolean;
}

export function PlanItemRow(props: Props): ReactElement {
  const { item, index, itemCount, highlightKind, isReordering } = props;
  const { setItemDone, deleteItem } = usePlanActions();
  const moveActions = useMoveActions(item, index, itemCount);
  const isDragged = useIsActive();
  const isCompact = useIsCompact();
  return (
    <View className="pl-2 pr-4">
      <View className="pl-2">
        <Divider />
      </View>
      {isDragged && (
        <View
          className="absolute inset-x-2 inset-y-0 rounded-control border border-border bg-field"
          style={SHADOWS.control}
        />
      )}
      <SwipeableRow onDelete={() => deleteItem(item)}>
        <View className="flex-row items-center gap-1 pl-2">
          <Checkbox
            accessibilityLabel={item.title}
            isChecked={item.done}
            onChange={(isDone) => setItemDone(item, isDone)}
          />
          <PlanItemButton
            item={item}
            highlightKind={highlightKind}
            moveActions={moveActions.filter(({ isAvailable }) => isAvailable)}
            isStacked={isCompact || isReordering}
          />
          {isReordering &&
            moveActions.map(({ name, icon, label, isAvailable, onPress }) => (
              <IconButton
                key={name}
                icon={icon}
                variant="circle"
                accessibilityLabel={`${label}: ${item.title}`}
                isDisabled={!isAvailable}
                onPress={onPress}
              />
            ))}
        </View>
      </SwipeableRow>
    </View>
  );
}
