import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useSelectedDate } from '@/context/selectedDate';
import { useServices } from '@/context/services';
import { toLocalTime } from '@/domain/dates';
import { getMealForTime, MEALS, type DatedMeal, type Meal } from '@/domain/nutrition';

/** The meal that a screen logs to: the route's `meal` parameter, or else by the time of day. */
export function useMealSelection(): DatedMeal & { setMeal: (meal: Meal) => void } {
  const { clock } = useServices();
  const { selectedDate } = useSelectedDate();
  const params = useLocalSearchParams<{ meal?: string }>();
  const [meal, setMeal] = useState(
    () =>
      MEALS.find((option) => option === params.meal) ??
      getMealForTime(toLocalTime(clock.getTime())),
  );
  return { date: selectedDate, meal, setMeal };
}
