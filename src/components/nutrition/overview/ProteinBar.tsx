import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '@/components/charts/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useNutrientTotals } from '@/hooks/nutrition/useFoodEntries';
import { useNutrientFormatter } from '@/hooks/nutrition/useNutrientFormatter';
import { useTargets } from '@/hooks/settings/useTargets';
import { useFormatter } from '@/hooks/useFormatter';

interface Props {
  date: string;
  onPress: () => void;
}

export function ProteinBar({ date, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { formatGrams } = useNutrientFormatter();
  const { proteinTargetG } = useTargets(date);
  const proteinG = Math.round(useNutrientTotals(date).proteinG);
  const name = t('metrics.names.protein');
  const figures = { value: formatNumber(proteinG), target: formatGrams(proteinTargetG) };
  return (
    <Touchable
      accessibilityLabel={t('today.ringLabel', { name, ...figures })}
      onPress={() => onPress()}
      className="justify-end gap-1"
    >
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <Text variant="label">{name}</Text>
        <Text variant="detail" color="muted">
          {t('nutrition.valueOfTarget', figures)}
        </Text>
      </View>
      <ProgressBar progress={proteinG / proteinTargetG} color="protein" />
    </Touchable>
  );
}
