import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { PillButton } from '@/components/ui/PillButton';
import { useSheets } from '@/context/sheets';
import { useGoals } from '@/hooks/goals/useGoals';

import { GoalCard } from './GoalCard';
import { GoalSheet } from './GoalSheet';

export function GoalList(): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const goals = useGoals('active');
  if (goals.length === 0) {
    return (
      <Card>
        <EmptyState icon="flag" title={t('goals.emptyTitle')} message={t('goals.emptyMessage')}>
          <PillButton icon="add" label={t('goals.add')} onPress={() => openSheet(<GoalSheet />)} />
        </EmptyState>
      </Card>
    );
  }
  return (
    <>
      {goals.map((goal) => (
        <GoalCard key={goal.id} goal={goal} />
      ))}
    </>
  );
}
