import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { DividedList } from '@/components/ui/DividedList';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { METRIC_STYLES, type Metric } from '@/constants/metrics';
import { VOLUME_UNITS, WEIGHT_UNITS } from '@/domain/profile';
import { useProfile, useUpdateProfile } from '@/hooks/settings/useProfile';

interface UnitRowProps<Unit> {
  metric: Metric;
  options: readonly Unit[];
  value: Unit;
  onChange: (unit: Unit) => void;
}

function UnitRow<Unit extends string>({ metric, ...control }: UnitRowProps<Unit>): ReactElement {
  const { t } = useTranslation();
  const title = t(`metrics.names.${metric}`);
  return (
    <ListRow
      leading={<IconBadge {...METRIC_STYLES[metric]} />}
      title={title}
      trailing={
        <View className="w-28">
          <SegmentedControl accessibilityLabel={title} getLabel={(unit) => unit} {...control} />
        </View>
      }
    />
  );
}

export function UnitsCard(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  return (
    <Card padding="rows">
      <DividedList>
        <UnitRow
          metric="weight"
          options={WEIGHT_UNITS}
          value={profile.unitWeight}
          onChange={(unitWeight) => updateProfile({ unitWeight })}
        />
        <UnitRow
          metric="water"
          options={VOLUME_UNITS}
          value={profile.unitVolume}
          onChange={(unitVolume) => updateProfile({ unitVolume })}
        />
        <ListRow
          leading={<IconBadge icon="wallet" color="calories" />}
          title={t('settings.currency')}
          value={profile.currency}
          valueColor="muted"
          hasChevron
          onPress={() => router.navigate('/currency')}
        />
      </DividedList>
    </Card>
  );
}
