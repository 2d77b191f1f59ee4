import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MetricRing } from '@/components/charts/MetricRing';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Metric } from '@/constants/metrics';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsCompact } from '@/hooks/useIsCompact';

interface Props {
  metric: Metric;
  /** In display units; null when unknown. */
  value: number | null;
  target: number;
  unit?: string;
  fractionDigits?: number;
  href: Href;
}

/** One of the small rings beside the calorie ring. */
export function RingRow({
  metric,
  value,
  target,
  unit = '',
  fractionDigits,
  href,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const isCompact = useIsCompact();
  const name = t(`metrics.names.${metric}`);
  const valueText = formatNumber(value, fractionDigits);
  const targetText = `${formatNumber(target, fractionDigits)} ${unit}`.trim();
  return (
    <Touchable
      accessibilityLabel={t('today.ringLabel', { name, value: valueText, target: targetText })}
      onPress={() => router.navigate(href)}
      className="flex-row items-center gap-2.5"
    >
      <MetricRing metric={metric} progress={(value ?? 0) / target} size={isCompact ? 40 : 48} />
      <View className="flex-1">
        <Text variant="detail" color="muted">
          {name}
        </Text>
        <View className="flex-row flex-wrap items-baseline gap-x-1">
          <Text weight="bold">{valueText}</Text>
          <Text variant="detail" color="muted">{`/ ${targetText}`}</Text>
        </View>
      </View>
    </Touchable>
  );
}
