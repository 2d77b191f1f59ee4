import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { MEALS, type Meal } from '@/domain/nutrition';
import type { FieldProps } from '@/hooks/useValidatedForm';

export function MealPicker({ value, onChange }: FieldProps<Meal>): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      accessibilityLabel={t('nutrition.meal')}
      options={MEALS}
      getLabel={(meal) => t(`nutrition.shortMeals.${meal}`)}
      value={value}
      onChange={onChange}
    />
  );
}
