import { useTranslation } from 'react-i18next';

import type { NutrientsPer100 } from '@/domain/foods';
import { sumNutrients, type Nutrients } from '@/domain/nutrition';
import { useFormatter } from '@/hooks/useFormatter';

interface NutrientFormatter {
  formatGrams: (amountG: number | null) => string;
  formatKcal: (kcal: number | null) => string;
  /** "8.1 g protein" */
  formatProtein: (proteinG: number | null) => string;
  /** "228 kcal · 8.1 g protein" */
  formatMealTotals: (entries: readonly Nutrients[]) => string;
  formatNutrientsPer100: (values: NutrientsPer100) => string;
}

export function useNutrientFormatter(): NutrientFormatter {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const formatGrams = (amountG: number | null): string => `${formatNumber(amountG, 2)} g`;
  const formatKcal = (kcal: number | null): string => `${formatNumber(kcal)} kcal`;
  const formatProtein = (proteinG: number | null): string =>
    t('nutrition.proteinAmount', { amount: formatGrams(proteinG) });
  const formatNutrients = ({ kcal, proteinG }: Nutrients): string =>
    `${formatKcal(kcal)} · ${formatProtein(proteinG)}`;
  return {
    formatGrams,
    formatKcal,
    formatProtein,
    formatMealTotals: (entries) =>
      entries.length > 0 ? formatNutrients(sumNutrients(entries)) : t('nutrition.emptyMeal'),
    formatNutrientsPer100: ({ kcalPer100, proteinPer100 }) =>
      t('nutrition.per100', {
        nutrients: formatNutrients({ kcal: kcalPer100, proteinG: proteinPer100 }),
      }),
  };
}
