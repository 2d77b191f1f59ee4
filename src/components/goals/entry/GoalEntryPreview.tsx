import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '@/components/charts/ProgressBar';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { EntryPreview } from '@/domain/goalEntries';
import { calculateGoalProgress, type Goal } from '@/domain/goals';
import { useGoalFormatter } from '@/hooks/goals/useGoalFormatter';

interface Props {
  goal: Goal;
  /** Null shows the goal unchanged. */
  preview: EntryPreview | null;
}

/** The goal's progress as it would be after saving the form. */
export function GoalEntryPreview({ goal, preview }: Props): ReactElement {
  const { t } = useTranslation();
  const { describeValues, formatProgress } = useGoalFormatter();
  const previewedGoal = { ...goal, currentValue: preview?.currentValue ?? goal.currentValue };
  return (
    <>
      <View accessible className="gap-1 pt-1">
        <View className="flex-row items-center gap-3">
          <Text variant="label" weight="regular" color="muted" className="flex-1">
            {describeValues(previewedGoal)}
          </Text>
          <Text variant="label">{formatProgress(previewedGoal)}</Text>
        </View>
        <ProgressBar color="calories" progress={calculateGoalProgress(previewedGoal)} />
      </View>
      {preview?.isSuperseded && <Notice message={t('goals.entry.superseded')} />}
    </>
  );
}
