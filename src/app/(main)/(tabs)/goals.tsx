import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GoalList } from '@/components/goals/GoalList';
import { GoalsTabActions } from '@/components/goals/GoalsTabActions';
import { HabitList } from '@/components/habits/HabitList';
import { TabScreen } from '@/components/navigation/TabScreen';

export default function GoalsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('tabs.goals')} actions={<GoalsTabActions />}>
      <GoalList />
      <HabitList />
    </TabScreen>
  );
}
