import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { GoalDetail } from '@/components/goals/detail/GoalDetail';
import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { useGoal } from '@/hooks/goals/useGoals';

export default function GoalScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const goal = useGoal(id);
  return goal ? <GoalDetail goal={goal} /> : <NotFoundScreen />;
}
