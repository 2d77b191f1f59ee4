import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Checkbox } from '@/components/ui/Checkbox';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useToday } from '@/context/selectedDate';
import type { HabitStatus } from '@/domain/habits';
import { isHabitDue } from '@/domain/habitSchedules';
import { useSaveHabitCheck } from '@/hooks/habits/useHabitChecks';
import { useFormatter } from '@/hooks/useFormatter';

interface Props {
  status: HabitStatus;
  date: string;
  /** Makes the row the heading of a card. */
  subtitle?: string;
}

/** The check for `date`, then the title and streak, which open the habit. */
export function HabitRow({ status, date, subtitle }: Props): ReactElement {
  const { habit, isDone, streak } = status;
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const today = useToday();
  const saveCheck = useSaveHabitCheck(habit.id, date);
  // An unchecked past date has ended its streak, and a future date has none yet.
  const showsStreak = isDone || date === today;
  const labelParts = [habit.title, subtitle, showsStreak && t('habits.streakLabel', { streak })];
  return (
    <View className="flex-row items-center gap-1">
      <View className={isDone || isHabitDue(habit.schedules, date) ? 'opacity-100' : 'opacity-50'}>
        <Checkbox
          accessibilityLabel={habit.title}
          isChecked={isDone}
          isDisabled={date > today}
          onChange={saveCheck}
        />
      </View>
      <Touchable
        accessibilityLabel={labelParts.filter(Boolean).join(', ')}
        onPress={() => router.navigate(`/habits/${habit.id}`)}
        className="flex-1"
      >
        <View className="min-h-14 flex-row items-center gap-3 py-2">
          <View className="flex-1">
            <Text weight={subtitle ? 'semibold' : 'regular'} numberOfLines={3}>
              {habit.title}
            </Text>
            {subtitle !== undefined && (
              <Text variant="detail" color="muted">
                {subtitle}
              </Text>
            )}
          </View>
          {showsStreak && (
            <View className="flex-row items-center gap-0.5">
              <Icon name="flame" size={16} color={streak > 0 ? 'steps' : 'muted'} />
              <Text variant="label" color={streak > 0 ? 'text' : 'muted'}>
                {formatNumber(streak)}
              </Text>
            </View>
          )}
        </View>
      </Touchable>
    </View>
  );
}
