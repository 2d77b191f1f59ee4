import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useToday } from '@/context/selectedDate';
import { getPeriod, type PeriodLength } from '@/domain/periods';
import { useShownHealthTypes } from '@/hooks/health/useHealthStatus';

import { DailyTotalCard } from './activity/DailyTotalCard';
import { BodyCard } from './body/BodyCard';
import { SleepCard } from './sleep/SleepCard';
import { TrainingCard } from './training/TrainingCard';

const TAB_PERIOD_LENGTHS: PeriodLength[] = ['7d', '30d'];

/** The Health tab's charts. Weight and training always show, because they take manual entries. */
export function HealthCards(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const shownTypes = useShownHealthTypes();
  const [length, setLength] = useState<PeriodLength>('7d');
  const period = getPeriod(length, today, today);
  return (
    <>
      <SegmentedControl
        accessibilityLabel={t('metrics.period')}
        options={TAB_PERIOD_LENGTHS}
        getLabel={(option) => t(`metrics.periods.${option}`)}
        value={length}
        onChange={setLength}
      />
      {shownTypes.includes('steps') && <DailyTotalCard type="steps" period={period} />}
      {shownTypes.includes('sleep') && <SleepCard period={period} />}
      <BodyCard type="weight" period={period} />
      <TrainingCard period={period} />
      {shownTypes.includes('activeEnergy') && (
        <DailyTotalCard type="activeEnergy" period={period} />
      )}
      {shownTypes.includes('bodyFat') && <BodyCard type="bodyFat" period={period} />}
    </>
  );
}
