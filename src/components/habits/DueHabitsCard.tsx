import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { DividedList } from '@/components/ui/DividedList';
import { Icon } from '@/components/ui/Icon';
import { LinkCard } from '@/components/ui/LinkCard';
import { Touchable } from '@/components/ui/Touchable';
import { isHabitDue } from '@/domain/habitSchedules';
import { useHabitStatuses } from '@/hooks/habits/useHabitChecks';

import { HabitRow } from './HabitRow';

function openGoalsTab(): void {
  router.navigate('/goals');
}

/** The habits that are due on `date`, and any others that were checked on it. */
export function DueHabitsCard({ date }: { date: string }): ReactElement {
  const { t } = useTranslation();
  const allStatuses = useHabitStatuses(date);
  const statuses = allStatuses.filter(
    ({ habit, isDone }) => isDone || isHabitDue(habit.schedules, date),
  );

  if (statuses.length === 0) {
    return (
      <LinkCard
        icon="repeat"
        color="steps"
        title={t('habits.title')}
        subtitle={t(allStatuses.length === 0 ? 'habits.noneCreated' : 'habits.noneDue')}
        onPress={openGoalsTab}
      />
    );
  }

  const progressText = t('habits.doneCount', {
    doneCount: statuses.filter(({ isDone }) => isDone).length,
    totalCount: statuses.length,
  });
  return (
    <Card padding="rows">
      <DividedList>
        <Touchable
          accessibilityLabel={`${t('habits.title')}, ${progressText}`}
          onPress={openGoalsTab}
        >
          <CardHeader title={t('habits.title')} status={progressText}>
            <Icon name="chevron-forward" color="muted" size={15} />
          </CardHeader>
        </Touchable>
        {statuses.map((status) => (
          <HabitRow key={status.habit.id} status={status} date={date} />
        ))}
      </DividedList>
    </Card>
  );
}
