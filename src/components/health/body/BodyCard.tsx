import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HealthCard } from '@/components/health/HealthCard';
import { AddButton } from '@/components/ui/AddButton';
import { useSheets } from '@/context/sheets';
import type { BodyValueType } from '@/domain/health/samples';
import type { Period } from '@/domain/periods';
import { useBodyDays, useLatestBodyDays } from '@/hooks/health/useBodyDays';
import { useBodyFormatter } from '@/hooks/health/useBodyFormatter';

import { BodyChart } from './BodyChart';
import { WeightSheet } from './WeightSheet';

export function BodyCard({ type, period }: { type: BodyValueType; period: Period }): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const { formatValue, describeDay } = useBodyFormatter(type);
  const days = useBodyDays(type, period);
  const latestDay = useLatestBodyDays(type, period.endDate).at(-1);
  return (
    <HealthCard
      metric={type}
      period={period}
      value={formatValue(latestDay?.value)}
      description={latestDay ? describeDay(latestDay) : t('health.body.noReading')}
      action={
        type === 'weight' && (
          <AddButton
            accessibilityLabel={t('health.weight.add')}
            onPress={() => openSheet(<WeightSheet />)}
          />
        )
      }
    >
      {days.length > 0 && <BodyChart type={type} period={period} days={days} height={130} />}
    </HealthCard>
  );
}
