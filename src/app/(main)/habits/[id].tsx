import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { HabitDetail } from '@/components/habits/detail/HabitDetail';
import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { useHabit } from '@/hooks/habits/useHabits';

export default function HabitScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const habit = useHabit(id);
  return habit ? <HabitDetail habit={habit} /> : <NotFoundScreen />;
}
