import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DailySeriesScreen } from '@/components/metrics/DailySeriesScreen';
import type { DailyTotalType } from '@/domain/health/samples';
import { useDailyTotalSeries } from '@/hooks/health/useHealthSeries';
import { usePeriodSelection } from '@/hooks/metrics/usePeriodSelection';

export function DailyTotalScreen({ type }: { type: DailyTotalType }): ReactElement {
  const { t } = useTranslation();
  const selection = usePeriodSelection();
  const series = useDailyTotalSeries(type, selection.period);
  const { getTarget } = series;
  return (
    <DailySeriesScreen
      series={series}
      selection={selection}
      getRowProps={(date, value) => ({
        subtitle: getTarget && value >= getTarget(date) ? t('health.targetMet') : undefined,
      })}
    />
  );
}
