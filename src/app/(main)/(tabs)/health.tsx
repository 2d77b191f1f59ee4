import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { WeightSheet } from '@/components/health/body/WeightSheet';
import { ConnectionCard } from '@/components/health/connection/ConnectionCard';
import { ConnectionFooter } from '@/components/health/connection/ConnectionFooter';
import { HealthCards } from '@/components/health/HealthCards';
import { WorkoutSheet } from '@/components/health/training/WorkoutSheet';
import { TabScreen } from '@/components/navigation/TabScreen';
import { IconButton } from '@/components/ui/IconButton';
import { MenuSheet } from '@/components/ui/sheets/MenuSheet';
import { METRIC_STYLES } from '@/constants/metrics';
import { useColors } from '@/context/appearance';
import { useSheets } from '@/context/sheets';
import { useRefreshHealth } from '@/hooks/health/useHealthActions';

export default function HealthScreen(): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const { refreshHealth, isRefreshing } = useRefreshHealth();
  const colors = useColors();
  const menuItems = [
    {
      label: t('metrics.names.weight'),
      icon: METRIC_STYLES.weight.icon,
      onPress: () => openSheet(<WeightSheet />),
    },
    {
      label: t('health.workout.name'),
      icon: METRIC_STYLES.training.icon,
      onPress: () => openSheet(<WorkoutSheet />),
    },
  ];
  return (
    <TabScreen
      title={t('tabs.health')}
      actions={
        <IconButton
          icon="add"
          variant="circle"
          accessibilityLabel={t('health.addEntry')}
          onPress={() => openSheet(<MenuSheet title={t('health.addEntry')} items={menuItems} />)}
        />
      }
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshHealth}
          tintColor={colors.muted}
          colors={[colors.accent]}
          progressBackgroundColor={colors.surface}
        />
      }
    >
      <ConnectionCard />
      <HealthCards />
      <ConnectionFooter />
    </TabScreen>
  );
}
