import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { DividedList } from '@/components/ui/DividedList';
import { Figure } from '@/components/ui/Figure';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { BodyValueType } from '@/domain/health/samples';
import { sumValues } from '@/domain/numbers';
import type { Period } from '@/domain/periods';
import { useBodyDays } from '@/hooks/health/useBodyDays';
import { useBodyFormatter } from '@/hooks/health/useBodyFormatter';
import { useFormatter } from '@/hooks/useFormatter';

import { BodyChart } from './BodyChart';

interface Props {
  type: BodyValueType;
  period: Period;
}

/** The touched or latest reading above its chart, then the period's average and range. */
export function BodyDetailCards({ type, period }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { formatRelativeDate, formatFixed } = useFormatter();
  const { formatValue, formatTrend } = useBodyFormatter(type);
  const [selectedDate, setSelectedDate] = useState<string>();
  const days = useBodyDays(type, period);
  const shownDay = days.find(({ date }) => date === selectedDate) ?? days.at(-1);
  if (!shownDay) return null;

  const values = days.map(({ value }) => value);
  return (
    <>
      <Card className="gap-2">
        <View accessible>
          <Text variant="detail" color="muted">
            {formatRelativeDate(shownDay.date)}
          </Text>
          <Figure
            variant="title"
            value={formatValue(shownDay.value)}
            description={formatTrend(shownDay)}
          />
        </View>
        <BodyChart
          type={type}
          period={period}
          days={days}
          height={200}
          selectedDate={selectedDate}
          onSelect={setSelectedDate}
        />
      </Card>
      {values.length > 1 && (
        <Card padding="rows">
          <DividedList>
            <ListRow
              title={t('health.body.average')}
              subtitle={t('metrics.averagedDays', { count: values.length })}
              value={formatValue(sumValues(values) / values.length)}
            />
            <ListRow
              title={t('health.body.range')}
              value={`${formatFixed(Math.min(...values), 1)} – ${formatValue(Math.max(...values))}`}
            />
          </DividedList>
        </Card>
      )}
    </>
  );
}
