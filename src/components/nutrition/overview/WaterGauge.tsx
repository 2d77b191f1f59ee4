import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useWaterProgress } from '@/hooks/nutrition/useWater';
import { useFormatter } from '@/hooks/useFormatter';

import { WaterBottle } from './WaterBottle';

interface Props {
  date: string;
  onPress: () => void;
}

export function WaterGauge({ date, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { value, target, unit } = useWaterProgress(date);
  const figures = { value: formatNumber(value, 1), target: `${formatNumber(target, 1)} ${unit}` };
  return (
    <Touchable
      accessibilityLabel={t('today.ringLabel', { name: t('metrics.names.water'), ...figures })}
      onPress={() => onPress()}
      className="flex-1 gap-2"
    >
      <WaterBottle progress={value / target} />
      <Text variant="detail" color="muted" className="text-center">
        {t('nutrition.valueOfTarget', figures)}
      </Text>
    </Touchable>
  );
}
