import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useToday } from '@/context/selectedDate';
import { shiftDate } from '@/domain/dates';
import { includesPortions, type DatedMeal } from '@/domain/nutrition';
import { useFoodEntryActions, useMealEntries } from '@/hooks/nutrition/useFoodEntries';

/** Copies the meal of the day before `date`. Absent when that is empty or already copied. */
export function CopyMealButton({ date, meal }: DatedMeal): ReactElement | null {
  const { t } = useTranslation();
  const { copyEntries } = useFoodEntryActions();
  const isToday = useToday() === date;
  const entries = useMealEntries({ date, meal });
  const previousEntries = useMealEntries({ date: shiftDate(date, -1), meal });
  if (includesPortions(entries, previousEntries)) return null;

  const labelKey = isToday ? 'nutrition.copyFromYesterday' : 'nutrition.copyFromPreviousDay';
  return (
    <IconButton
      icon="copy-outline"
      color="muted"
      accessibilityLabel={t(labelKey, { meal: t(`nutrition.meals.${meal}`) })}
      onPress={() => copyEntries(previousEntries, date)}
    />
  );
}
