import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/colors';
import type { HabitDayState } from '@/domain/habitSchedules';
import { useIsCompact } from '@/hooks/useIsCompact';

const MAX_FONT_SCALE = 1.3;

interface DayStyle {
  circleClass?: string;
  color: ColorName;
}

export const DAY_STYLES: Record<HabitDayState, DayStyle> = {
  done: { circleClass: 'border-accent bg-accent', color: 'onAccent' },
  extra: { circleClass: 'border-dashed border-accent bg-accentTint', color: 'accent' },
  due: { circleClass: 'border-muted bg-muted opacity-20', color: 'text' },
  notDue: { color: 'muted' },
};

const TODAY_STYLES: Record<HabitDayState, DayStyle> = {
  ...DAY_STYLES,
  due: { circleClass: 'border-2 border-accent bg-transparent', color: 'accent' },
  notDue: { color: 'accent' },
};

interface Props {
  text: string;
  state: HabitDayState;
  isToday?: boolean;
}

export function DayCircle({ text, state, isToday = false }: Props): ReactElement {
  const { circleClass, color } = (isToday ? TODAY_STYLES : DAY_STYLES)[state];
  const sizeClass = useIsCompact() ? 'h-8 w-8' : 'h-9 w-9';
  return (
    <View className={`items-center justify-center ${sizeClass}`}>
      {circleClass !== undefined && (
        <View className={`absolute inset-0 rounded-full border ${circleClass}`} />
      )}
      <Text
        variant="detail"
        weight={state === 'notDue' && !isToday ? 'regular' : 'semibold'}
        color={color}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {text}
      </Text>
    </View>
  );
}
