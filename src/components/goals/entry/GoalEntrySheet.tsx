import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountField } from '@/components/ui/AmountField';
import { DateField } from '@/components/ui/DateField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { FormSheet } from '@/components/ui/sheets/FormSheet';
import { useToday } from '@/context/selectedDate';
import { useSheets } from '@/context/sheets';
import type { GoalEntry } from '@/domain/goalEntries';
import { ENTRY_MODES } from '@/domain/goalForms';
import type { Goal } from '@/domain/goals';
import { useDeleteGoalEntry } from '@/hooks/goals/useGoalEntries';
import { useGoalEntryForm } from '@/hooks/goals/useGoalEntryForm';
import { useGoalFormatter } from '@/hooks/goals/useGoalFormatter';

import { GoalAchievedSheet } from './GoalAchievedSheet';
import { GoalEntryPreview } from './GoalEntryPreview';

/** Adds an entry to `goal`, or edits `entry`. */
export function GoalEntrySheet({ goal, entry }: { goal: Goal; entry?: GoalEntry }): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const { isPrefixUnit } = useGoalFormatter();
  const today = useToday();
  const deleteEntry = useDeleteGoalEntry();
  const { form, preview } = useGoalEntryForm(goal, entry, () =>
    openSheet(<GoalAchievedSheet goal={goal} />),
  );
  const unitProps = isPrefixUnit(goal.unit) ? { prefix: goal.unit } : { unit: goal.unit };
  return (
    <FormSheet
      title={entry ? t('goals.entry.editTitle') : goal.title}
      form={form}
      onDelete={entry && (() => deleteEntry(entry))}
    >
      <SegmentedControl
        accessibilityLabel={t('goals.entry.mode')}
        options={ENTRY_MODES}
        getLabel={(mode) => t(`goals.entry.modes.${mode}`)}
        {...form.getFieldProps('mode')}
      />
      <AmountField
        accessibilityLabel={t('goals.entry.amount')}
        onSubmit={form.submit}
        {...unitProps}
        {...form.getFieldProps('amount')}
      />
      <GoalEntryPreview goal={goal} preview={preview} />
      <DateField label={t('common.date')} maxDate={today} {...form.getFieldProps('date')} />
    </FormSheet>
  );
}
