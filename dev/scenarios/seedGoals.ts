import { shiftDate, toInstant } from '@/domain/dates';
import type { GoalEntry } from '@/domain/goalEntries';
import type { StoredGoal } from '@/domain/goals';
import type { RowFields } from '@/domain/rows';
import { goalEntries, goals } from '@/storage/schema';
import type { Store } from '@/storage/store';

import { insertRows, type SeedContext } from './seeding';

const DAYS_PER_ARCHIVED_GOAL = 180;

interface EntrySeries {
  kind: GoalEntry['kind'];
  intervalDays: number;
  values: number[];
}

function insertGoal(store: Store, goal: RowFields<StoredGoal>, series: EntrySeries): void {
  const goalId = store.createId();
  const updatedAt = store.getTime();
  const entries = series.values.map((value, index) => {
    const date = shiftDate(goal.startDate, (index + 1) * series.intervalDays);
    const createdAt = toInstant(date, '08:00');
    return { id: store.createId(), updatedAt, goalId, date, kind: series.kind, value, createdAt };
  });
  insertRows(store, goals, [{ ...goal, id: goalId, updatedAt }]);
  insertRows(store, goalEntries, entries);
}

function seedActiveGoals({ store, language, today }: SeedContext): void {
  insertGoal(
    store,
    {
      title: { en: 'Emergency fund', de: 'Notgroschen' }[language],
      unit: '€',
      startValue: 0,
      targetValue: 5000,
      startDate: shiftDate(today, -194),
      deadline: shiftDate(today, 159),
      status: 'active',
    },
    {
      kind: 'delta',
      intervalDays: 16,
      values: [300, 150, 200, 100, 450, 250, -180, 300, 800, 200, 380, 250],
    },
  );
  insertGoal(
    store,
    {
      title: { en: 'Reach 75 kg', de: '75 kg erreichen' }[language],
      unit: 'kg',
      startValue: 82,
      targetValue: 75,
      startDate: shiftDate(today, -84),
      deadline: null,
      status: 'active',
    },
    {
      kind: 'absolute',
      intervalDays: 7,
      values: [81.6, 81.1, 80.9, 80.4, 80.2, 79.7, 79.5, 79.1, 79.4, 79.2, 78.6, 78.3],
    },
  );
}

function seedArchivedGoals({ store, language, today, dates, random }: SeedContext): void {
  const startDates = dates.filter((_, index) => index % DAYS_PER_ARCHIVED_GOAL === 0);
  for (const startDate of startDates) {
    const deadline = shiftDate(startDate, 60);
    if (deadline > today) return;
    const runCount = random.getInteger(5, 10) * 2;
    const distanceKm = runCount * 5;
    insertGoal(
      store,
      {
        title: { en: `Run ${distanceKm} km`, de: `${distanceKm} km laufen` }[language],
        unit: 'km',
        startValue: 0,
        targetValue: distanceKm,
        startDate,
        deadline,
        status: 'archived',
      },
      {
        kind: 'delta',
        intervalDays: 3,
        values: Array.from({ length: runCount }, () => random.getInteger(50, 54) / 10),
      },
    );
  }
}

export function seedGoals(context: SeedContext): void {
  seedActiveGoals(context);
  seedArchivedGoals(context);
}
