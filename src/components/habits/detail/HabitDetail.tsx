import type { ReactElement } from 'react';

import { ArchivableItemHeader } from '@/components/goals/archive/ArchivableItemHeader';
import { ArchivedNotice } from '@/components/goals/archive/ArchivedNotice';
import { HabitSheet } from '@/components/habits/HabitSheet';
import { Screen } from '@/components/navigation/Screen';
import { useToday } from '@/context/selectedDate';
import { useSheets } from '@/context/sheets';
import type { Habit } from '@/domain/habits';
import { calculateHabitStatistics } from '@/domain/habitStatistics';
import { useDoneDates } from '@/hooks/habits/useHabitChecks';
import { useHabitArchiveActions } from '@/hooks/habits/useHabits';

import { HabitCalendar } from './HabitCalendar';
import { HabitMonthsCard } from './HabitMonthsCard';
import { HabitSummaryCard } from './HabitSummaryCard';

export function HabitDetail({ habit }: { habit: Habit }): ReactElement {
  const { openSheet } = useSheets();
  const doneDates = useDoneDates(habit.id);
  const today = useToday();
  const statistics = calculateHabitStatistics({ schedules: habit.schedules, doneDates, today });
  const actions = useHabitArchiveActions();
  return (
    <Screen
      header={
        <ArchivableItemHeader
          area="habits"
          item={habit}
          isArchived={habit.archived}
          actions={actions}
          onEdit={() => openSheet(<HabitSheet habit={habit} />)}
        />
      }
    >
      {habit.archived && <ArchivedNotice onRestore={() => actions.setArchived(habit, false)} />}
      <HabitSummaryCard habit={habit} statistics={statistics} />
      <HabitCalendar habit={habit} doneDates={doneDates} />
      {statistics.scheduledCount > 0 && (
        <HabitMonthsCard completionByMonth={statistics.completionByMonth} />
      )}
    </Screen>
  );
}
