import { useState } from 'react';

import { useToday } from '@/context/selectedDate';
import { useCurrentSheet } from '@/context/sheets';
import { previewGoalEntry, type EntryPreview, type GoalEntry } from '@/domain/goalEntries';
import {
  createGoalEntrySchema,
  getDefaultEntryMode,
  toEntryFormOutput,
  toGoalEntryInput,
  type EntryMode,
} from '@/domain/goalForms';
import type { Goal } from '@/domain/goals';
import { useProfile } from '@/hooks/settings/useProfile';
import { useFormatter } from '@/hooks/useFormatter';
import { useValidatedForm, type ValidatedForm } from '@/hooks/useValidatedForm';

import { useGoalEntries, useSaveGoalEntry } from './useGoalEntries';

interface GoalEntryForm {
  form: ValidatedForm<{ mode: EntryMode; amount: string; date: string }>;
  /** Null while the form's values are invalid. */
  preview: EntryPreview | null;
}

export function useGoalEntryForm(
  goal: Goal,
  entry: GoalEntry | undefined,
  onAchieved: () => void,
): GoalEntryForm {
  const { formatInput } = useFormatter();
  const { closeSheet } = useCurrentSheet();
  const today = useToday();
  const schema = createGoalEntrySchema(useProfile().language);
  const saveEntry = useSaveGoalEntry(goal, entry?.id, onAchieved);
  const entries = useGoalEntries(goal);
  // Fixed at mount, so that the closing sheet does not count the saved entry twice.
  const [otherEntries] = useState(() => entries.filter(({ id }) => id !== entry?.id));

  const form = useValidatedForm({
    defaultValues: {
      mode: getDefaultEntryMode(goal, entry ?? otherEntries.at(-1)),
      amount: entry ? formatInput(toEntryFormOutput(entry).amount) : '',
      date: entry?.date ?? today,
    },
    schema,
    onSubmit: (output) => saveEntry(toGoalEntryInput(output)),
    onSaved: closeSheet,
  });

  if (!schema.isValidSync(form.values)) return { form, preview: null };
  const draft = { ...toGoalEntryInput(schema.cast(form.values)), createdAt: entry?.createdAt };
  return { form, preview: previewGoalEntry(goal.startValue, otherEntries, draft) };
}
