import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useServices } from '@/context/services';
import { useSheets } from '@/context/sheets';
import { formatTimeRange } from '@/domain/format/plan';
import { hasStartTime, type PlanHighlight, type PlanItem } from '@/domain/plan';
import type { MoveAction } from '@/hooks/plan/useMoveActions';
import { useFormatter } from '@/hooks/useFormatter';

import { PlanItemSheet } from './PlanItemSheet';

export const DRAG_DELAY_MS = 300;

interface Props {
  item: PlanItem;
  highlightKind: PlanHighlight['kind'] | undefined;
  moveActions: readonly MoveAction[];
  /** Puts the time under the title instead of beside it. */
  isStacked: boolean;
}

/** The title and time of a row. A press edits the item, and a long press starts dragging it. */
export function PlanItemButton({
  item,
  highlightKind,
  moveActions,
  isStacked,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { systemUi } = useServices();
  const { openSheet } = useSheets();
  const formatter = useFormatter();
  const startDrag = useReorderableDrag();
  const timeRange = hasStartTime(item) ? formatTimeRange(item, formatter) : undefined;
  const highlightLabel = highlightKind && t(`plan.highlights.${highlightKind}`);

  function handleLongPress(): void {
    systemUi.playHaptic('light');
    startDrag();
  }

  return (
    <Touchable
      accessibilityLabel={[item.title, timeRange, highlightLabel].filter(Boolean).join(', ')}
      accessibilityActions={moveActions.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        moveActions.find(({ name }) => name === nativeEvent.actionName)?.onPress()
      }
      onPress={() => openSheet(<PlanItemSheet date={item.date} item={item} />)}
      onLongPress={handleLongPress}
      delayLongPress={DRAG_DELAY_MS}
      className="flex-1"
    >
      <View
        className={`min-h-14 py-2 ${isStacked ? 'justify-center' : 'flex-row items-center justify-between gap-3'}`}
      >
        <Text
          color={item.done ? 'muted' : 'text'}
          weight={highlightKind ? 'semibold' : 'regular'}
          numberOfLines={3}
          className={`min-w-0 shrink ${item.done ? 'line-through' : 'no-underline'}`}
        >
          {item.title}
        </Text>
        {timeRange !== undefined && (
          <View className={isStacked ? 'flex-row flex-wrap gap-x-2' : 'items-end'}>
            <Text
              variant="detail"
              weight={highlightKind ? 'semibold' : 'regular'}
              color={highlightKind ? 'accent' : 'muted'}
            >
              {timeRange}
            </Text>
            {highlightLabel !== undefined && (
              <Text variant="detail" color="accent">
                {highlightLabel}
              </Text>
            )}
          </View>
        )}
      </View>
    </Touchable>
  );
}
