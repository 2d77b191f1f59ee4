import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncNotice } from '@/components/account/SyncNotice';
import { SpendingCard } from '@/components/finance/SpendingCard';
import { DueHabitsCard } from '@/components/habits/DueHabitsCard';
import { HealthSummaryCards } from '@/components/health/HealthSummaryCards';
import { DateBar } from '@/components/navigation/DateBar';
import { TabScreen } from '@/components/navigation/TabScreen';
import { PlanCard } from '@/components/plan/PlanCard';
import { QuickAddRow } from '@/components/today/QuickAddRow';
import { RingsCard } from '@/components/today/RingsCard';
import { IconButton } from '@/components/ui/IconButton';
import { useSelectedDate } from '@/context/selectedDate';

export default function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const { selectedDate } = useSelectedDate();
  return (
    <TabScreen
      title={t('tabs.today')}
      actions={
        <IconButton
          icon="settings-outline"
          variant="circle"
          accessibilityLabel={t('settings.title')}
          onPress={() => router.navigate('/settings')}
        />
      }
    >
      <DateBar />
      <SyncNotice />
      <RingsCard date={selectedDate} />
      <QuickAddRow date={selectedDate} />
      <PlanCard date={selectedDate} />
      <HealthSummaryCards date={selectedDate} />
      <SpendingCard date={selectedDate} />
      <DueHabitsCard date={selectedDate} />
    </TabScreen>
  );
}
