import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { SwipeableRow } from '@/components/ui/SwipeableRow';
import { useSheets } from '@/context/sheets';
import type { HealthSample } from '@/domain/health/samples';
import { useManualSampleActions } from '@/hooks/health/useManualSampleActions';

import { WeightSheet } from './body/WeightSheet';
import { WorkoutSheet } from './training/WorkoutSheet';

interface Props extends Pick<
  ComponentProps<typeof ListRow>,
  'title' | 'value' | 'unit' | 'leading'
> {
  sample: HealthSample;
  /** Joined into the subtitle. */
  details: string[];
}

/** A platform sample is read-only; a manual one is marked, and can be edited and deleted. */
export function SampleRow({ sample, details, ...rowProps }: Props): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const { deleteSample } = useManualSampleActions();
  if (!sample.isManual) return <ListRow {...rowProps} subtitle={details.join(' · ')} />;

  const EditSheet = sample.type === 'weight' ? WeightSheet : WorkoutSheet;
  return (
    <SwipeableRow onDelete={() => deleteSample(sample)}>
      <ListRow
        {...rowProps}
        subtitle={[...details, t('health.manual')].join(' · ')}
        onPress={() => openSheet(<EditSheet sample={sample} />)}
      />
    </SwipeableRow>
  );
}
