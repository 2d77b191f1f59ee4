import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SampleRow } from '@/components/health/SampleRow';
import { MetricDetailScreen } from '@/components/metrics/MetricDetailScreen';
import { IconButton } from '@/components/ui/IconButton';
import { useSheets } from '@/context/sheets';
import type { BodyValueType } from '@/domain/health/samples';
import { useBodyFormatter } from '@/hooks/health/useBodyFormatter';
import { useHealthSamples } from '@/hooks/health/useHealthSamples';
import { usePeriodSelection } from '@/hooks/metrics/usePeriodSelection';
import { useFormatter } from '@/hooks/useFormatter';

import { BodyDetailCards } from './BodyDetailCards';
import { WeightSheet } from './WeightSheet';

export function BodyScreen({ type }: { type: BodyValueType }): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const { formatRelativeDate, formatTime } = useFormatter();
  const { convertValue, formatValue } = useBodyFormatter(type);
  const selection = usePeriodSelection();
  const readings = useHealthSamples(type, selection.period);
  return (
    <MetricDetailScreen
      metric={type}
      selection={selection}
      actions={
        type === 'weight' && (
          <IconButton
            icon="add"
            variant="circle"
            accessibilityLabel={t('health.weight.add')}
            onPress={() => openSheet(<WeightSheet />)}
          />
        )
      }
      items={readings.toReversed()}
      getKey={(reading) => reading.id}
      renderRow={(reading) => (
        <SampleRow
          sample={reading}
          title={formatRelativeDate(reading.date)}
          details={reading.isManual ? [] : [formatTime(reading.start)]}
          value={formatValue(convertValue(reading.value))}
        />
      )}
    >
      <BodyDetailCards type={type} period={selection.period} />
    </MetricDetailScreen>
  );
}
