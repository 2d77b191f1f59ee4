import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/colors';
import { useToday } from '@/context/selectedDate';
import type { HabitDayState } from '@/domain/habitSchedules';
import { useIsCompact } from '@/hooks/useIsCompact';

const MAX_FONT_SCALE = 1.3;

interface DayStyle {
  circleClass?: string;
  color: ColorName;
}

type DayStyles = Record<HabitDayState, DayStyle>;

export const DAY_STYLES: DayStyles = {
  done: { circleClass: 'bg-accent', color: 'onAccent' },
  extra: { circleClass: 'border border-dashed border-accent bg-accentTint', color: 'accent' },
  due: { circleClass: 'bg-muted opacity-20', color: 'text' },
  notDue: { color: 'muted' },
};

const TODAY_STYLES: DayStyles = {
  ...DAY_STYLES,
  due: { circleClass: 'border-2 border-accent', color: 'accent' },
  notDue: { circleClass: 'border border-muted opacity-30', color: 'muted' },
};

const FUTURE_STYLES: DayStyles = {
  ...DAY_STYLES,
  due: { circleClass: 'border border-border bg-field', color: 'muted' },
};

function getDayStyles(date: string | undefined, today: string): DayStyles {
  if (date === undefined || date < today) return DAY_STYLES;
  return date === today ? TODAY_STYLES : FUTURE_STYLES;
}

interface Props {
  text: string;
  state: HabitDayState;
  /** Omitted for a weekday of a schedule. */
  date?: string;
}

export function DayCircle({ text, state, date }: Props): ReactElement {
  const { circleClass, color } = getDayStyles(date, useToday())[state];
  const sizeClass = useIsCompact() ? 'h-8 w-8' : 'h-9 w-9';
  return (
    <View className={`items-center justify-center ${sizeClass}`}>
      {circleClass !== undefined && (
        <View className={`absolute inset-0 rounded-full ${circleClass}`} />
      )}
      <Text
        variant="detail"
        weight={state === 'notDue' ? 'regular' : 'semibold'}
        color={color}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {text}
      </Text>
    </View>
  );
}
