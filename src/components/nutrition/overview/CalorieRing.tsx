import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { ProgressRing } from '@/components/charts/ProgressRing';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useNutrientTotals } from '@/hooks/nutrition/useFoodEntries';
import { useNutrientFormatter } from '@/hooks/nutrition/useNutrientFormatter';
import { useTargets } from '@/hooks/settings/useTargets';
import { useFormatter } from '@/hooks/useFormatter';

const MIN_WIDTH_FOR_LARGE_RING = 390;
const MAX_KCAL_FOR_LARGE_TEXT = 9999;
/** The ring has a fixed size, so the text inside it can grow only a little. */
const INNER_TEXT_PROPS = { maxFontSizeMultiplier: 1.1, numberOfLines: 1 };

interface Props {
  date: string;
  onPress: () => void;
}

export function CalorieRing({ date, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatter();
  const { formatKcal } = useNutrientFormatter();
  const isLarge = useWindowDimensions().width >= MIN_WIDTH_FOR_LARGE_RING;
  const { kcalTarget } = useTargets(date);
  const kcal = Math.round(useNutrientTotals(date).kcal);
  const size = isLarge ? 140 : 120;

  function describeDifference(): string {
    if (kcal === kcalTarget) return t('nutrition.targetReached');
    const amount = formatKcal(Math.abs(kcalTarget - kcal));
    return t(kcal < kcalTarget ? 'nutrition.left' : 'nutrition.over', { amount });
  }

  const label = t('today.ringLabel', {
    name: t('metrics.names.calories'),
    value: formatNumber(kcal),
    target: formatKcal(kcalTarget),
  });
  const percentage = formatPercent(kcal / kcalTarget);
  return (
    <Touchable
      accessibilityLabel={`${label}, ${percentage}`}
      onPress={() => onPress()}
      className="gap-2"
      style={{ width: size }}
    >
      <ProgressRing
        progress={kcal / kcalTarget}
        color="calories"
        size={size}
        strokeWidth={size / 10}
      >
        <Text {...INNER_TEXT_PROPS} variant="footnote" weight="semibold" color="muted">
          {percentage}
        </Text>
        <Text
          {...INNER_TEXT_PROPS}
          variant={isLarge && kcal <= MAX_KCAL_FOR_LARGE_TEXT ? 'title' : 'heading'}
        >
          {formatNumber(kcal)}
        </Text>
        <Text {...INNER_TEXT_PROPS} variant="footnote" color="muted" className="pb-2">
          {t('nutrition.ofTarget', { target: formatNumber(kcalTarget) })}
        </Text>
      </ProgressRing>
      <Text variant="detail" color="muted" className="text-center">
        {describeDifference()}
      </Text>
    </Touchable>
  );
}
