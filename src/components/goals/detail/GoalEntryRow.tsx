import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GoalEntrySheet } from '@/components/goals/entry/GoalEntrySheet';
import { ListRow } from '@/components/ui/ListRow';
import { SwipeableRow } from '@/components/ui/SwipeableRow';
import { useSheets } from '@/context/sheets';
import type { AppliedGoalEntry } from '@/domain/goalEntries';
import type { Goal } from '@/domain/goals';
import { useDeleteGoalEntry } from '@/hooks/goals/useGoalEntries';
import { useGoalFormatter } from '@/hooks/goals/useGoalFormatter';
import { useFormatter } from '@/hooks/useFormatter';

interface Props {
  goal: Goal;
  entry: AppliedGoalEntry;
}

export function GoalEntryRow({ goal, entry }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const { formatValue, formatChange } = useGoalFormatter();
  const { openSheet } = useSheets();
  const deleteEntry = useDeleteGoalEntry();
  const total = formatValue(entry.resultingValue, goal.unit);
  const isDelta = entry.kind === 'delta';
  return (
    <SwipeableRow onDelete={() => deleteEntry(entry)}>
      <ListRow
        title={formatRelativeDate(entry.date, 'medium')}
        subtitle={isDelta ? t('goals.detail.total', { total }) : undefined}
        value={isDelta ? formatChange(entry.value, goal.unit) : total}
        hasChevron
        onPress={() => openSheet(<GoalEntrySheet goal={goal} entry={entry} />)}
      />
    </SwipeableRow>
  );
}
