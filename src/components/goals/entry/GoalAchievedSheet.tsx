import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/sheets/Sheet';
import { Text } from '@/components/ui/Text';
import { useCurrentSheet } from '@/context/sheets';
import type { Goal } from '@/domain/goals';
import { useGoalFormatter } from '@/hooks/goals/useGoalFormatter';

import { TrophyAnimation } from './TrophyAnimation';

export function GoalAchievedSheet({ goal }: { goal: Goal }): ReactElement {
  const { t } = useTranslation();
  const { formatValue } = useGoalFormatter();
  const { closeSheet } = useCurrentSheet();
  return (
    <Sheet
      title={t('goals.entry.achievedTitle')}
      footer={<Button label={t('common.done')} onPress={closeSheet} />}
    >
      <View className="items-center gap-1 pb-2">
        <TrophyAnimation />
        <Text variant="cardTitle" className="text-center">
          {goal.title}
        </Text>
        <Text color="muted" className="text-center">
          {t('goals.entry.achievedMessage', {
            start: formatValue(goal.startValue, goal.unit),
            target: formatValue(goal.targetValue, goal.unit),
          })}
        </Text>
      </View>
    </Sheet>
  );
}
