import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PeriodBar } from '@/components/navigation/PeriodBar';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { DateSheet } from '@/components/ui/sheets/DateTimeSheet';
import { useToday } from '@/context/selectedDate';
import { useSheets } from '@/context/sheets';
import { getAdjacentAnchorDate, PERIOD_LENGTHS } from '@/domain/periods';
import type { PeriodSelection } from '@/hooks/metrics/usePeriodSelection';
import { useFormatter } from '@/hooks/useFormatter';

export function PeriodControls({
  period,
  setLength,
  setAnchorDate,
}: PeriodSelection): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange, formatDatePart } = useFormatter();
  const { openSheet } = useSheets();
  const today = useToday();
  const monthRangeLabel = [period.startDate, period.endDate]
    .map((date) => formatDatePart(date, 'shortMonthAndYear'))
    .join(' – ');
  return (
    <>
      <SegmentedControl
        accessibilityLabel={t('metrics.period')}
        options={PERIOD_LENGTHS}
        getLabel={(length) => t(`metrics.periods.${length}`)}
        value={period.length}
        onChange={setLength}
      />
      <PeriodBar
        label={period.length === '12m' ? monthRangeLabel : formatDateRange(period)}
        previousLabel={t('metrics.previousPeriod')}
        nextLabel={t('metrics.nextPeriod')}
        isNextDisabled={period.endDate === today}
        onStep={(direction) => setAnchorDate(getAdjacentAnchorDate(period, direction))}
        onPressLabel={() =>
          openSheet(
            <DateSheet
              title={t('metrics.periodEnd')}
              value={period.endDate}
              maxDate={today}
              onChange={setAnchorDate}
            />,
          )
        }
      />
    </>
  );
}
