import { useTranslation } from 'react-i18next';

import { useAppearance } from '@/context/appearance';
import { useToday } from '@/context/selectedDate';
import { createGoalFormatter, type GoalFormatter } from '@/domain/format/goals';
import { useFormatter } from '@/hooks/useFormatter';

export function useGoalFormatter(): GoalFormatter {
  const { t } = useTranslation();
  const { language } = useAppearance();
  return createGoalFormatter({ formatter: useFormatter(), today: useToday(), language, t });
}
