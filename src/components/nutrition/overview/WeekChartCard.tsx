import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MetricBarChart } from '@/components/metrics/MetricBarChart';
import { openMetric } from '@/components/metrics/openMetric';
import { Card } from '@/components/ui/Card';
import { CardCaption } from '@/components/ui/CardCaption';
import { Figure } from '@/components/ui/Figure';
import { Touchable } from '@/components/ui/Touchable';
import { METRIC_STYLES } from '@/constants/metrics';
import { useToday } from '@/context/selectedDate';
import { summarizeSeries } from '@/domain/dailySeries';
import type { NutritionMetric } from '@/domain/nutrition';
import { getPeriod } from '@/domain/periods';
import { formatWithUnit } from '@/hooks/metrics/metricSeries';
import { useNutritionSeries } from '@/hooks/nutrition/useNutritionSeries';
import { useLayoutSize } from '@/hooks/useLayoutSize';

interface Props {
  metric: NutritionMetric;
  date: string;
}

/** The seven days that end with `date`. The chart takes the height that the pager leaves it. */
export function WeekChartCard({ metric, date }: Props): ReactElement {
  const { t } = useTranslation();
  const { height, onLayout } = useLayoutSize();
  const today = useToday();
  const period = getPeriod('7d', date, today);
  const series = useNutritionSeries(metric, period);
  const { average, averagedDayCount } = summarizeSeries(series, today);
  const title = t('nutrition.weekChart', { name: t(`metrics.names.${metric}`) });
  const value = formatWithUnit(series, average);
  const description =
    average === null
      ? t('nutrition.noAverage')
      : t('nutrition.averageOver', { count: averagedDayCount });
  return (
    <Card padding="none" className="grow">
      <Touchable
        accessibilityLabel={`${title}, ${value}, ${description}`}
        onPress={() => openMetric(metric, date)}
        className="grow gap-1 p-4"
      >
        <CardCaption {...METRIC_STYLES[metric]} label={title} />
        <Figure value={value} description={description} />
        <View className="min-h-24 grow" onLayout={onLayout}>
          <View className="absolute inset-0">
            {height > 0 && <MetricBarChart series={series} period={period} height={height} />}
          </View>
        </View>
      </Touchable>
    </Card>
  );
}
