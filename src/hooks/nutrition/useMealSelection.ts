import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useSelectedDate } from '@/context/selectedDate';
import { useServices } from '@/context/services';
import { MINUTE_MS, toLocalTime } from '@/domain/dates';
import { getMealForTime, MEALS, type DatedMeal, type Meal } from '@/domain/nutrition';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';

const MAX_SELECTION_AGE_MS = 60 * MINUTE_MS;

/** The meal that a screen logs to: the route's `meal` parameter, or else by the time of day. */
export function useMealSelection(): DatedMeal & { setMeal: (meal: Meal) => void } {
  const { clock } = useServices();
  const { selectedDate } = useSelectedDate();
  const params = useLocalSearchParams<{ meal?: string }>();
  const getCurrentMeal = (): Meal => getMealForTime(toLocalTime(clock.getTime()));
  const [selection, setSelection] = useState(() => ({
    meal: MEALS.find((option) => option === params.meal) ?? getCurrentMeal(),
    selectedAt: clock.getTime(),
  }));

  function setMeal(meal: Meal): void {
    setSelection({ meal, selectedAt: clock.getTime() });
  }

  // The screen stays open after logging, so the app often resumes on it at the next meal.
  useForegroundEffect(() => {
    if (clock.getTime() - selection.selectedAt > MAX_SELECTION_AGE_MS) setMeal(getCurrentMeal());
  });

  return { date: selectedDate, meal: selection.meal, setMeal };
}
